import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Typography } from '../common/Typography';

const PIN_LABELS = {
  power: 'Power',
  signal: 'Signal',
  ground: 'Ground',
  empty: 'Empty',
};

/** The key to the pin colors of the connector drawings. */
export function PinLegend() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="In the drawings, power pins are lime, signal pins pale blue, ground pins white and empty positions dashed."
      style={styles.legend}
    >
      {Object.entries(PIN_LABELS).map(([pinType, label]) => (
        <View key={pinType} style={styles.entry}>
          <View style={[styles.pin, styles[pinType]]} />
          <Typography variant="caption" color="onHeader">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.header,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pin: { width: 14, height: 14, borderWidth: 4, borderRadius: RADII.pill },
  power: { borderColor: colors.action },
  signal: {
    width: 11,
    height: 11,
    borderWidth: 3,
    borderColor: colors.headerSeries,
  },
  ground: { borderColor: colors.onHeader },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.headerSeries,
  },
}));
