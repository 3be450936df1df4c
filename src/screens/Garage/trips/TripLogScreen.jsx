import { AddButton } from '../../../components/common/AddButton';
import { EmptyState } from '../../../components/common/EmptyState';
import { RowGroupSegment } from '../../../components/common/RowGroup';
import { SwipeToDelete } from '../../../components/common/SwipeToDelete';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { VirtualList } from '../../../components/layout/VirtualList';
import { TripInsights } from '../../../components/trips/TripInsights';
import { TripMonthHeading } from '../../../components/trips/TripMonthHeading';
import { TripRow } from '../../../components/trips/TripRow';
import { APP_IMAGES } from '../../../content/appImages';
import { useTripActions } from '../../../hooks/useTripActions';
import { useTripLog } from '../../../hooks/useTrips';
import { useVehicle } from '../../../hooks/useVehicle';

const getRowKey = row => row.key;
const getRowType = row => row.type;

export function TripLogScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const { rows, trend, temperatureBands } = useTripLog(vehicleId);
  const { deleteTrip } = useTripActions();
  const openForm = tripId =>
    navigation.navigate('TripEdit', { vehicleId, tripId });
  const addAction = { label: 'Log a trip', onPress: () => openForm() };

  const renderRow = ({ item: row }) =>
    row.type === 'month' ? (
      <TripMonthHeading startDate={row.startDate} totals={row.totals} />
    ) : (
      <RowGroupSegment isFirst={row.isFirst} isLast={row.isLast}>
        <SwipeToDelete
          recordId={row.trip.id}
          onDelete={() => deleteTrip(row.trip)}
        >
          <TripRow trip={row.trip} onPress={() => openForm(row.trip.id)} />
        </SwipeToDelete>
      </RowGroupSegment>
    );

  if (rows.length === 0) {
    return (
      <Screen title="Trip log">
        <ScrollBody>
          <EmptyState
            image={APP_IMAGES.emptyTrips}
            title="No trips yet"
            message="Log the distance and energy of a drive to learn how far your car really goes on a kWh."
            action={{ ...addAction, icon: 'plus' }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen title="Trip log">
      <VirtualList
        hasAddButton
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={
          <TripInsights
            vehicle={vehicle}
            trend={trend}
            temperatureBands={temperatureBands}
          />
        }
      />
      <AddButton {...addAction} />
    </Screen>
  );
}
