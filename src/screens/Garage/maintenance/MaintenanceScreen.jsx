import { AddButton } from '../../../components/common/AddButton';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { MaintenanceItemCard } from '../../../components/maintenance/MaintenanceItemCard';
import { OdometerCard } from '../../../components/maintenance/OdometerCard';
import { ScheduleStartCard } from '../../../components/maintenance/ScheduleStartCard';
import { APP_IMAGES } from '../../../content/appImages';
import {
  useItemsWithoutRecord,
  useMaintenanceAssessments,
} from '../../../hooks/useMaintenance';
import { useVehicle } from '../../../hooks/useVehicle';

export function MaintenanceScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const assessments = useMaintenanceAssessments(vehicleId);
  const itemsWithoutRecord = useItemsWithoutRecord(vehicleId);
  const openRoute = (name, itemId) =>
    navigation.navigate(name, { vehicleId, itemId });
  const addAction = {
    label: 'Add an item',
    onPress: () => openRoute('MaintenanceItemEdit'),
  };

  if (assessments.length === 0) {
    return (
      <Screen title="Maintenance">
        <ScrollBody>
          <EmptyState
            image={APP_IMAGES.emptyMaintenance}
            title="Nothing to track yet"
            message="Add a service from your owner's manual to see when it is next due."
            action={{ ...addAction, icon: 'plus' }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen title="Maintenance">
      <ScrollBody hasAddButton>
        <OdometerCard
          odometer={vehicle.odometer}
          onUpdate={() => openRoute('OdometerEdit')}
        />
        {itemsWithoutRecord.length > 1 && (
          <ScheduleStartCard
            itemCount={itemsWithoutRecord.length}
            onStart={() => openRoute('ScheduleStart')}
          />
        )}
        {assessments.map(assessment => (
          <MaintenanceItemCard
            key={assessment.item.id}
            assessment={assessment}
            onOpen={() => openRoute('MaintenanceItem', assessment.item.id)}
            onMarkDone={() => openRoute('ServiceEntryEdit', assessment.item.id)}
          />
        ))}
      </ScrollBody>
      <AddButton {...addAction} />
    </Screen>
  );
}
