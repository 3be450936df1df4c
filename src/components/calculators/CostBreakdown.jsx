import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/layout';
import { ChartCard } from '../charts/ChartCard';
import { Typography } from '../common/Typography';
import { CostTable } from './CostTable';

const COST_PARTS = [
  { key: 'netPrice', label: 'Net price', color: 'accent' },
  { key: 'energy', label: 'Energy', color: 'successFill' },
  { key: 'maintenance', label: 'Maintenance', color: 'warningFill' },
  { key: 'insurance', label: 'Insurance', color: 'outline' },
];

/** Stacked bars and a table for `cars`, each `{ label, cost }` with a cost from calculateTotalCost. */
export function CostBreakdown({ title, cars, format }) {
  const { colors } = useTheme();
  const maxTotal = Math.max(...cars.map(car => car.cost.total));
  const listCells = key => cars.map(car => format.wholeMoney(car.cost[key]));

  return (
    <ChartCard title={title}>
      <View aria-hidden style={styles.bars}>
        {cars.map(({ label, cost }) => (
          <View key={label}>
            {cars.length > 1 && (
              <Typography variant="caption" color="onSurfaceVariant">
                {label}
              </Typography>
            )}
            <View style={styles.bar}>
              {COST_PARTS.filter(({ key }) => cost[key] > 0).map(
                ({ key, color }) => (
                  <View
                    key={key}
                    style={[
                      styles.segment,
                      {
                        width: `${(cost[key] / maxTotal) * 100}%`,
                        backgroundColor: colors[color],
                      },
                    ]}
                  />
                ),
              )}
            </View>
          </View>
        ))}
      </View>
      <CostTable
        columns={cars.map(car => car.label)}
        rows={[
          ...COST_PARTS.map(({ key, label, color }) => ({
            label,
            color,
            cells: listCells(key),
          })),
          { label: 'Total', cells: listCells('total'), isTotal: true },
        ]}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.sm },
  bar: { flexDirection: 'row', gap: 2, height: 20 },
  segment: { flexShrink: 1, borderRadius: SPACING.xs },
});
