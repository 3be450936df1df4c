import { useState } from 'react';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Typography } from '../../../components/common/Typography';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ItemList } from '../../../components/maintenance/ItemList';
import { ServiceReadingFields } from '../../../components/maintenance/ServiceReadingFields';
import { scheduleStartSchema } from '../../../domain/schemas/maintenanceSchemas';
import { useItemsWithoutRecord } from '../../../hooks/useMaintenance';
import { useMaintenanceActions } from '../../../hooks/useMaintenanceActions';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useToday } from '../../../hooks/useToday';
import { useVehicle } from '../../../hooks/useVehicle';

/** Records one service for every item that has no record. */
export function ScheduleStartScreen({ route }) {
  const { vehicleId } = route.params;
  const today = useToday();
  const vehicle = useVehicle(vehicleId);
  // Held in state so that the list is unchanged while the screen closes after the save.
  const [items] = useState(useItemsWithoutRecord(vehicleId));
  const { recordService } = useMaintenanceActions(vehicleId);
  const form = useRecordForm({
    schema: scheduleStartSchema,
    initialValues: { date: today, odometer: vehicle.odometer },
    onSave: ({ date }, changes) =>
      recordService(items, {
        date,
        odometer: changes.odometer ?? vehicle.odometer,
      }),
  });

  return (
    <FormScreen
      form={form}
      title="New or just serviced"
      saveLabel="Start schedule"
    >
      <Typography color="onSurfaceVariant">
        Choose the day the car was delivered new, or the day of its last full
        service.
      </Typography>
      <ServiceReadingFields vehicle={vehicle} />
      <SectionHeading>These count from that day</SectionHeading>
      <ItemList items={items} />
    </FormScreen>
  );
}
