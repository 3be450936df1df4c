import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { ListHeading } from '../../../components/common/ListHeading';
import { RowGroupSegment } from '../../../components/common/RowGroup';
import { SwipeToDelete } from '../../../components/common/SwipeToDelete';
import { Screen } from '../../../components/layout/Screen';
import { ScreenFooter } from '../../../components/layout/ScreenFooter';
import { VirtualList } from '../../../components/layout/VirtualList';
import { ItemOverview } from '../../../components/maintenance/ItemOverview';
import { ServiceEntryRow } from '../../../components/maintenance/ServiceEntryRow';
import { APP_IMAGES } from '../../../content/appImages';
import { summarizeHistory } from '../../../domain/maintenanceText';
import { useMaintenanceAssessment } from '../../../hooks/useMaintenance';
import { useMaintenanceActions } from '../../../hooks/useMaintenanceActions';
import { useSettings } from '../../../hooks/useSettings';
import { useVehicle } from '../../../hooks/useVehicle';

const TITLE = 'Maintenance item';

/** One item's status and service history. */
export function MaintenanceItemScreen({ navigation, route }) {
  const { vehicleId, itemId } = route.params;
  const { currency } = useSettings();
  const vehicle = useVehicle(vehicleId);
  const assessment = useMaintenanceAssessment(vehicleId, itemId);
  const { deleteItem, deleteServiceEntry } = useMaintenanceActions(vehicleId);

  if (!assessment) {
    return <Screen title={TITLE} />;
  }

  const { item } = assessment;
  const { history } = item;
  const openEntryForm = entryId =>
    navigation.navigate('ServiceEntryEdit', { vehicleId, itemId, entryId });

  async function deleteAndClose() {
    if ((await deleteItem(item)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const renderEntry = ({ item: entry, index }) => (
    <RowGroupSegment
      isFirst={index === 0}
      isLast={index === history.length - 1}
    >
      <SwipeToDelete
        recordId={entry.id}
        onDelete={() => deleteServiceEntry(itemId, entry)}
      >
        <ServiceEntryRow
          entry={entry}
          onPress={() => openEntryForm(entry.id)}
        />
      </SwipeToDelete>
    </RowGroupSegment>
  );

  return (
    <Screen
      title={TITLE}
      actions={
        <>
          <IconButton
            icon="delete-outline"
            label="Delete item"
            color="error"
            onPress={deleteAndClose}
          />
          <IconButton
            icon="pencil-outline"
            label="Edit item"
            onPress={() =>
              navigation.navigate('MaintenanceItemEdit', { vehicleId, itemId })
            }
          />
        </>
      }
    >
      <VirtualList
        data={history}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        ListEmptyComponent={
          <EmptyState
            image={APP_IMAGES.emptyMaintenance}
            title="No service history"
            message="Mark this item done with the date of its last service, and the countdown starts from there."
          />
        }
        ListHeaderComponent={
          <>
            <ItemOverview assessment={assessment} odometer={vehicle.odometer} />
            {history.length > 0 && (
              <ListHeading
                title="Service history"
                summary={summarizeHistory(history, currency)}
              />
            )}
          </>
        }
      />
      <ScreenFooter>
        <Button
          variant="action"
          icon="check"
          label="Mark done"
          onPress={() => openEntryForm()}
        />
      </ScreenFooter>
    </Screen>
  );
}
