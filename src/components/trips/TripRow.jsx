import { StyleSheet, View } from 'react-native';
import { getTripEfficiency } from '../../domain/tripTotals';
import {
  formatConsumption,
  formatDistance,
  formatEfficiency,
  formatTemperature,
} from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatKwh } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { Typography } from '../common/Typography';
import { DateTile } from './DateTile';

export function TripRow({ trip, onPress }) {
  const { distanceUnit, temperatureUnit } = useSettings();
  const efficiency = getTripEfficiency(trip);
  const consumption = formatConsumption(efficiency, distanceUnit);
  const details = [
    formatKwh(trip.kwhUsed),
    trip.tempC !== null && formatTemperature(trip.tempC, temperatureUnit),
  ];

  return (
    <ListRow
      leading={<DateTile date={trip.date} />}
      title={formatDistance(trip.distance, distanceUnit, 1)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.figures}>
          <Typography variant="strong" style={styles.figure}>
            {formatEfficiency(efficiency, distanceUnit)}
          </Typography>
          {consumption && (
            <Typography
              variant="caption"
              color="onSurfaceVariant"
              style={styles.figure}
            >
              {consumption}
            </Typography>
          )}
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    >
      {trip.note && (
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {trip.note}
        </Typography>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '45%' },
  figure: { textAlign: 'right' },
});
