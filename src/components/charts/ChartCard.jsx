import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { Card } from '../common/Card';
import { Typography } from '../common/Typography';

/** A card with a title and a `legend` of `{ label, color }[]` above a chart. */
export function ChartCard({ title, legend = [], children }) {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.header}>
        <Typography role="heading" variant="strong" style={styles.title}>
          {title}
        </Typography>
        {legend.length > 0 && (
          <View style={styles.legend}>
            {legend.map(({ label, color }) => (
              <View key={label} style={styles.legendEntry}>
                <View
                  style={[styles.swatch, { backgroundColor: colors[color] }]}
                />
                <Typography variant="caption" color="onSurfaceVariant">
                  {label}
                </Typography>
              </View>
            ))}
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    maxWidth: '100%',
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
