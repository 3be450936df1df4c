import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { odometerSchema } from '../../domain/schemas/garageSchemas';
import { useGarageActions } from '../../hooks/useGarageActions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSettings } from '../../hooks/useSettings';
import { useVehicle } from '../../hooks/useVehicle';

export function OdometerEditScreen({ route }) {
  const vehicle = useVehicle(route.params.vehicleId);
  const { distanceUnit } = useSettings();
  const { editVehicle } = useGarageActions();
  const form = useRecordForm({
    schema: odometerSchema,
    initialValues: vehicle,
    onSave: (values, changes) => editVehicle(vehicle, changes),
  });

  return (
    <FormScreen form={form} title="Update odometer" saveLabel="Save odometer">
      <NumberField
        name="odometer"
        label="Odometer"
        unit={distanceUnit}
        hint="Maintenance status follows this reading. Enter a lower one to correct a typo."
        autoFocus
      />
    </FormScreen>
  );
}
