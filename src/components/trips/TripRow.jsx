import { getTripEfficiency } from '../../domain/tripTotals';
import {
  formatConsumption,
  formatDistance,
  formatEfficiency,
  formatTemperature,
} from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatKwh } from '../../utils/formatNumber';
import { LogRow } from '../common/LogRow';
import { DateTile } from './DateTile';

export function TripRow({ trip, onPress }) {
  const { distanceUnit, temperatureUnit } = useSettings();
  const efficiency = getTripEfficiency(trip);
  const details = [
    formatKwh(trip.kwhUsed),
    trip.tempC !== null && formatTemperature(trip.tempC, temperatureUnit),
  ];

  return (
    <LogRow
      leading={<DateTile date={trip.date} />}
      title={formatDistance(trip.distance, distanceUnit, 1)}
      subtitle={details.filter(Boolean).join(' · ')}
      figure={formatEfficiency(efficiency, distanceUnit)}
      figureCaption={formatConsumption(efficiency, distanceUnit)}
      note={trip.note}
      onPress={onPress}
    />
  );
}
