import { formatDistance, formatEfficiency } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatNumber';
import { ListHeading } from '../common/ListHeading';

export function TripMonthHeading({ startDate, totals }) {
  const { distanceUnit } = useSettings();
  const figures = [
    formatCount(totals.tripCount, 'trip'),
    formatDistance(totals.distance, distanceUnit),
    formatEfficiency(totals.efficiency, distanceUnit),
  ];
  return (
    <ListHeading
      title={formatDate(startDate, 'MMMM yyyy')}
      summary={figures.join(' · ')}
    />
  );
}
