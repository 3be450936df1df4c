import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { maintenanceItemSchema } from '../../../domain/schemas/maintenanceSchemas';
import { useMaintenanceAssessment } from '../../../hooks/useMaintenance';
import { useMaintenanceActions } from '../../../hooks/useMaintenanceActions';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSettings } from '../../../hooks/useSettings';

const MONTH_SUGGESTIONS = [
  { label: '6 months', value: '6' },
  { label: '1 year', value: '12' },
  { label: '2 years', value: '24' },
];

/** Adds an item, or edits the one with the route's `itemId`. */
export function MaintenanceItemEditScreen({ route }) {
  const { vehicleId, itemId } = route.params;
  const { distanceUnit } = useSettings();
  const item = useMaintenanceAssessment(vehicleId, itemId)?.item;
  const { addItem, editItem } = useMaintenanceActions(vehicleId);
  const form = useRecordForm({
    schema: maintenanceItemSchema,
    initialValues: item ?? {},
    onSave: (values, changes) =>
      item ? editItem(item.id, changes) : addItem(values),
  });
  // Months clear the "at least one interval" error, but do not raise it before the distance is visited.
  const hasDistanceError = 'intervalDistance' in form.methods.formState.errors;

  return (
    <FormScreen
      form={form}
      title={item ? 'Edit item' : 'New item'}
      saveLabel="Save item"
    >
      <TextField
        name="name"
        label="Name"
        placeholder="Such as wheel alignment"
        autoFocus={!item}
      />
      <NumberField
        name="intervalMonths"
        label="Time interval"
        unit="months"
        isInteger
        suggestions={MONTH_SUGGESTIONS}
        dependentFields={hasDistanceError ? ['intervalDistance'] : []}
      />
      <NumberField
        name="intervalDistance"
        label="Distance interval"
        unit={distanceUnit}
        hint="Use the intervals in your owner's manual. With both set, the item is due at whichever comes first."
      />
    </FormScreen>
  );
}
