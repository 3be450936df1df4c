import { useWatch } from 'react-hook-form';
import { serviceEntrySchema } from '../../domain/schemas/maintenanceSchemas';
import { formatDistance } from '../../domain/units';
import { useParsedField } from '../../hooks/useParsedField';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { DateField } from '../forms/DateField';
import { NumberField } from '../forms/NumberField';

/** The `date` and `odometer` fields of a service. The hint says how the reading affects `vehicle`. */
export function ServiceReadingFields({ vehicle }) {
  const { distanceUnit } = useSettings();
  const today = useToday();
  const date = useWatch({ name: 'date' });
  const reading =
    useParsedField(serviceEntrySchema, 'odometer') ?? vehicle.odometer;
  const difference = Math.round(reading - vehicle.odometer);
  const currentText = formatDistance(vehicle.odometer, distanceUnit);

  function getHint() {
    if (difference > 0) {
      return `Also moves your odometer up from ${currentText}.`;
    }
    if (difference < 0) {
      return `Your odometer shows ${currentText}, so ${formatDistance(-difference, distanceUnit)} count as driven since.`;
    }
    return date === today
      ? 'Your last saved reading. Change it if you have driven since.'
      : 'Enter the reading on that date. An estimate is fine.';
  }

  return (
    <>
      <DateField name="date" label="Date" />
      <NumberField
        name="odometer"
        label="Odometer"
        unit={distanceUnit}
        hint={getHint()}
      />
    </>
  );
}
