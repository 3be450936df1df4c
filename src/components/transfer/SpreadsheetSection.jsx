import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countServiceEntries } from '../../domain/backup/backupFormat';
import { useTransferRecords } from '../../hooks/useFileExport';
import { useActiveVehicle, useVehicleList } from '../../hooks/useVehicle';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../common/Card';
import { FilterChips } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame } from '../forms/FieldFrame';

const EXPORT_ROWS = [
  {
    collectionName: 'chargeSessions',
    icon: 'ev-station',
    title: 'Export charging sessions',
    noun: 'session',
    countRows: sessions => sessions.length,
  },
  {
    collectionName: 'trips',
    icon: 'road-variant',
    title: 'Export trips',
    noun: 'trip',
    countRows: trips => trips.length,
  },
  {
    collectionName: 'maintenanceItems',
    icon: 'wrench',
    title: 'Export service history',
    noun: 'service record',
    countRows: countServiceEntries,
  },
];

const DECIMAL_SEPARATOR_OPTIONS = [
  { value: '.', label: '12.5', accessibilityLabel: '12.5, decimal point' },
  { value: ',', label: '12,5', accessibilityLabel: '12,5, decimal comma' },
];

/** The CSV import and exports of one vehicle, which is the active one unless the user changes it. */
export function SpreadsheetSection({ initialVehicleId, onExport }) {
  const navigation = useNavigation();
  const vehicles = useVehicleList();
  const activeVehicle = useActiveVehicle();
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const [decimalSeparator, setDecimalSeparator] = useState('.');
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? activeVehicle;
  const records = useTransferRecords(vehicle?.id);

  if (!vehicle) {
    return (
      <Notice
        icon="car-electric"
        message="Add a vehicle to import its charging history or export its logs."
        action={{
          label: 'Add your EV',
          onPress: () => navigation.navigate('VehicleEdit'),
        }}
      />
    );
  }

  return (
    <>
      {vehicles.length > 1 && (
        <FilterChips
          label="Vehicle"
          options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={vehicle.id}
          onChange={setVehicleId}
        />
      )}
      <RowGroup>
        <ListRow
          icon="file-import"
          tone="success"
          title="Import charging history"
          subtitle={`From a CSV file, into ${vehicle.name}`}
          onPress={() =>
            navigation.navigate('CsvImport', { vehicleId: vehicle.id })
          }
        />
      </RowGroup>
      <RowGroup>
        {EXPORT_ROWS.map(({ collectionName, icon, title, noun, countRows }) => {
          const rowCount = countRows(records[collectionName]);
          const exportProps = rowCount > 0 && {
            subtitle: formatCount(rowCount, noun),
            trailing: <Icon name="tray-arrow-down" size={22} color="accent" />,
            onPress: () => onExport(collectionName, vehicle, decimalSeparator),
          };
          return (
            <ListRow
              key={collectionName}
              icon={icon}
              title={title}
              subtitle={`No ${noun}s yet`}
              hasChevron={false}
              {...exportProps}
            />
          );
        })}
      </RowGroup>
      <Card>
        <FieldFrame
          label="Numbers in exports"
          hint="Choose the way your spreadsheet writes decimals."
        >
          <SegmentedControl
            label="Numbers in exports"
            options={DECIMAL_SEPARATOR_OPTIONS}
            value={decimalSeparator}
            onChange={setDecimalSeparator}
          />
        </FieldFrame>
      </Card>
    </>
  );
}
