import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Typography } from '../common/Typography';

/** Horizontal bars on one scale, on a navy surface. Each is `{ label, amount, text, color }`. */
export function ComparisonBars({ bars }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxAmount = Math.max(...bars.map(bar => bar.amount));

  return bars.map(({ label, amount, text, color }) => (
    <View key={label} accessible style={styles.bar}>
      <View style={styles.labelRow}>
        <Typography variant="caption" color="onHeaderVariant">
          {label}
        </Typography>
        <Typography variant="label" color="onHeader">
          {text}
        </Typography>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            {
              width: `${amount === 0 ? 0 : (amount / maxAmount) * 100}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: 2 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  track: { borderRadius: RADII.pill, backgroundColor: colors.headerSurface },
  fill: { height: 8, borderRadius: RADII.pill },
}));
