import { useState } from 'react';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { ItemList } from '../../../components/maintenance/ItemList';
import { ServiceReadingFields } from '../../../components/maintenance/ServiceReadingFields';
import { serviceEntrySchema } from '../../../domain/schemas/maintenanceSchemas';
import { useMaintenanceAssessment } from '../../../hooks/useMaintenance';
import { useMaintenanceActions } from '../../../hooks/useMaintenanceActions';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useVehicle } from '../../../hooks/useVehicle';

/** Marks an item done, or edits the history entry with the route's `entryId`. */
export function ServiceEntryEditScreen({ route }) {
  const { vehicleId, itemId, entryId } = route.params;
  const { currency } = useSettings();
  const today = useToday();
  const vehicle = useVehicle(vehicleId);
  const { item } = useMaintenanceAssessment(vehicleId, itemId);
  // Held in state so that the screen is unchanged while it closes after a deletion.
  const [entry] = useState(item.history.find(({ id }) => id === entryId));
  const { recordService, editServiceEntry, deleteServiceEntry } =
    useMaintenanceActions(vehicleId);
  const form = useRecordForm({
    schema: serviceEntrySchema,
    initialValues: entry ?? { date: today, odometer: vehicle.odometer },
    onSave: (values, changes) =>
      entry
        ? editServiceEntry(itemId, entry.id, changes)
        : recordService([item], {
            ...values,
            odometer: changes.odometer ?? vehicle.odometer,
          }),
  });

  return (
    <FormScreen
      form={form}
      title={entry ? 'Edit service record' : 'Mark done'}
      saveLabel="Save record"
      deleteLabel="Delete record"
      onDelete={entry && (() => deleteServiceEntry(itemId, entry))}
    >
      <ItemList items={[item]} />
      <ServiceReadingFields vehicle={vehicle} />
      <NumberField name="cost" label="Cost" unit={currency} isOptional />
      <TextField
        name="note"
        label="Note"
        placeholder="Shop, parts or findings"
        isOptional
        multiline
      />
    </FormScreen>
  );
}
