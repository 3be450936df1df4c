import { formatDistance } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { Typography } from '../common/Typography';

export function ServiceEntryRow({
  entry: { date, odometer, cost, note },
  onPress,
}) {
  const { distanceUnit, currency } = useSettings();
  const details = [
    formatDistance(odometer, distanceUnit),
    cost !== null && formatMoney(cost, currency),
  ];
  return (
    <ListRow
      icon="calendar-check"
      title={formatDate(date)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      {note && (
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={2}
        >
          {note}
        </Typography>
      )}
    </ListRow>
  );
}
