import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { formatEfficiency, formatTemperature } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatCount } from '../../utils/formatNumber';
import { ChartCard } from '../charts/ChartCard';
import { ProgressBar } from '../common/ProgressBar';
import { Typography } from '../common/Typography';

/** One bar for each of `bands`, from groupTripsByTemperature, scaled to the most efficient band. */
export function TemperatureBandsCard({ bands }) {
  const { distanceUnit, temperatureUnit } = useSettings();
  const bestEfficiency = Math.max(...bands.map(band => band.totals.efficiency));

  return (
    <ChartCard title="Efficiency by temperature">
      {bands.map(band => {
        const { tripCount, efficiency } = band.totals;
        const label = describeBand(band, temperatureUnit);
        return (
          <View key={label} style={styles.band}>
            <View accessible style={styles.labels}>
              <Typography variant="label">
                {label}
                <Typography variant="caption" color="onSurfaceVariant">
                  {` · ${formatCount(tripCount, 'trip')}`}
                </Typography>
              </Typography>
              <Typography variant="label">
                {formatEfficiency(efficiency, distanceUnit)}
              </Typography>
            </View>
            <ProgressBar
              fraction={efficiency / bestEfficiency}
              label={`${label}, compared with your best`}
            />
          </View>
        );
      })}
    </ChartCard>
  );
}

function describeBand({ minC, maxC }, temperatureUnit) {
  const formatBound = tempC => formatTemperature(tempC, temperatureUnit);
  if (minC === -Infinity) {
    return `Below ${formatBound(maxC)}`;
  }
  return maxC === Infinity
    ? `${formatBound(minC)} and up`
    : `${formatBound(minC)} to ${formatBound(maxC)}`;
}

const styles = StyleSheet.create({
  band: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
