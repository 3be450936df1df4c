import { useMemo, useState } from 'react';
import { ChargeSessionRow } from '../../../components/charging/ChargeSessionRow';
import { ChargingOverview } from '../../../components/charging/ChargingOverview';
import { MonthHeader } from '../../../components/charging/MonthHeader';
import { AddButton } from '../../../components/common/AddButton';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { RowGroupSegment } from '../../../components/common/RowGroup';
import { SwipeToDelete } from '../../../components/common/SwipeToDelete';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { VirtualList } from '../../../components/layout/VirtualList';
import { APP_IMAGES } from '../../../content/appImages';
import { CHARGE_TYPES } from '../../../domain/chargeTypes';
import {
  useChargeMonths,
  useChargeSessionActions,
  useVehicleSessions,
} from '../../../hooks/useChargeLog';
import { useSettings } from '../../../hooks/useSettings';

/** A row of the list is a month or a session. */
const getRowType = row => (row?.id === undefined ? 'month' : 'session');
const getRowKey = row => row.id ?? row.month;

export function ChargingLogScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const hasSessions = useVehicleSessions(vehicleId).length > 0;
  const openSessionForm = sessionId =>
    navigation.navigate('ChargeSessionEdit', { vehicleId, sessionId });

  return (
    <Screen
      title="Charging log"
      actions={
        <IconButton
          icon="swap-vertical"
          label="Import and export"
          onPress={() => navigation.navigate('Backup', { vehicleId })}
        />
      }
    >
      {hasSessions ? (
        <>
          <SessionList vehicleId={vehicleId} onOpenSession={openSessionForm} />
          <AddButton label="Log a charge" onPress={() => openSessionForm()} />
        </>
      ) : (
        <ScrollBody>
          <EmptyState
            image={APP_IMAGES.emptyCharging}
            title="No charges yet"
            message="Log each charge to see what a month costs and what you save against gas."
            action={{
              label: 'Log a charge',
              icon: 'plus',
              onPress: () => openSessionForm(),
            }}
          >
            <Button
              variant="text"
              label="Import a CSV file"
              onPress={() => navigation.navigate('CsvImport', { vehicleId })}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}

function SessionList({ vehicleId, onOpenSession }) {
  const { currency } = useSettings();
  const { deleteChargeSession } = useChargeSessionActions();
  const [type, setType] = useState(null);
  const months = useChargeMonths(vehicleId, type);
  const rows = useMemo(
    () => [].concat(...months.flatMap(month => [month, month.sessions])),
    [months],
  );

  function renderRow({ item, index }) {
    if (getRowType(item) === 'month') {
      return (
        <MonthHeader
          month={item.month}
          totals={item.totals}
          currency={currency}
        />
      );
    }
    return (
      <RowGroupSegment
        isFirst={getRowType(rows[index - 1]) === 'month'}
        isLast={getRowType(rows[index + 1]) === 'month'}
      >
        <SwipeToDelete
          recordId={item.id}
          onDelete={() => deleteChargeSession(item)}
        >
          <ChargeSessionRow
            session={item}
            currency={currency}
            onPress={() => onOpenSession(item.id)}
          />
        </SwipeToDelete>
      </RowGroupSegment>
    );
  }

  return (
    <VirtualList
      hasAddButton
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={
        <ChargingOverview
          months={months}
          currency={currency}
          type={type}
          onTypeChange={setType}
        />
      }
      ListEmptyComponent={
        <EmptyState
          image={APP_IMAGES.emptySearch}
          title={`No ${CHARGE_TYPES[type]?.label} charges`}
          message="Choose another type, or All, to see the rest of your log."
        />
      }
    />
  );
}
