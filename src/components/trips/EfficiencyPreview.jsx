import {
  getTripEfficiency,
  isPlausibleEfficiency,
} from '../../domain/tripTotals';
import { formatConsumption, formatEfficiency } from '../../domain/units';
import { useParsedField } from '../../hooks/useParsedField';
import { useSettings } from '../../hooks/useSettings';
import { Notice } from '../common/Notice';

/** The efficiency of the values in the enclosing trip form, with a hint when it is implausible. */
export function EfficiencyPreview({ schema, vehicle }) {
  const { distanceUnit } = useSettings();
  const distance = useParsedField(schema, 'distance');
  const kwhUsed = useParsedField(schema, 'kwhUsed');

  if (distance === null || kwhUsed === null) {
    return (
      <Notice
        icon="speedometer"
        title="Efficiency"
        message="Copy both numbers from your car's trip meter to see it here."
      />
    );
  }

  const efficiency = getTripEfficiency({ distance, kwhUsed });
  const title = [
    formatEfficiency(efficiency, distanceUnit),
    formatConsumption(efficiency, distanceUnit),
  ]
    .filter(Boolean)
    .join(' · ');
  return isPlausibleEfficiency(efficiency, distanceUnit) ? (
    <Notice
      icon="speedometer"
      tone="success"
      title={title}
      message={`The figure in your garage is ${formatEfficiency(vehicle.efficiency, distanceUnit)}.`}
    />
  ) : (
    <Notice
      icon="alert-outline"
      tone="warning"
      title={title}
      message="That is unusual for an EV. Check both numbers, or save it as it is."
    />
  );
}
