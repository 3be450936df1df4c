import { useState } from 'react';
import { formatEfficiency } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../utils/dates';
import { formatNumber, formatTrimmedNumber } from '../../utils/formatNumber';
import { ChartCard } from '../charts/ChartCard';
import { LineChart } from '../charts/LineChart';

/** The date-fns pattern of a point's date, by the period that the point covers. */
const DATE_PATTERNS = {
  trip: 'MMM d',
  day: 'MMM d',
  week: 'MMM d',
  month: 'MMM yyyy',
  quarter: 'QQQ yyyy',
  year: 'yyyy',
};

const LEGEND = [{ label: 'Garage figure', color: 'outline' }];

/** Plots a `trend` from getEfficiencyTrend. The newest point is marked until another is touched. */
export function EfficiencyTrendChart({
  trend: { period, points },
  garageEfficiency,
}) {
  const { distanceUnit } = useSettings();
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const lastIndex = points.length - 1;
  const markedIndex = Math.min(Math.max(touchedIndex, 0), lastIndex);
  const markedPoint = points[markedIndex];
  const tickIndexes = new Set([0, Math.floor(lastIndex / 2), lastIndex]);
  const title = `Efficiency by ${period}`;

  const formatPointDate = point =>
    formatDate(point.date, DATE_PATTERNS[period]);
  const describePoint = point =>
    `${formatPointDate(point)}: ${formatEfficiency(point.efficiency, distanceUnit)}`;

  return (
    <ChartCard title={title} legend={LEGEND}>
      <LineChart
        description={`${title}. ${points.map(describePoint).join('. ')}.`}
        series={[
          {
            points: [0, lastIndex].map(x => ({ x, y: garageEfficiency })),
            color: 'outline',
            isDashed: true,
          },
          {
            points: points.map((point, x) => ({ x, y: point.efficiency })),
            color: 'accent',
            hasArea: true,
          },
        ]}
        marker={{
          x: markedIndex,
          y: markedPoint.efficiency,
          label: `${formatPointDate(markedPoint)}: ${formatNumber(markedPoint.efficiency, 1)}`,
        }}
        xTicks={[...tickIndexes].map(index => ({
          value: index,
          label: formatPointDate(points[index]),
        }))}
        formatY={value => formatTrimmedNumber(value, 3)}
        onTouchX={x => setTouchedIndex(Math.round(x))}
      />
    </ChartCard>
  );
}
