import { useTheme } from 'react-native-paper';
import { Rect } from 'react-native-svg';
import { ChartFrame } from './ChartFrame';

const MAX_BAR_WIDTH = 32;
const SEGMENT_GAP = 2;

/**
 * Stacked bars from zero. Positive values stack upward and negative values downward.
 *
 * @param bars `{ label, values }[]`, with one value for each of `seriesColors`.
 * @param seriesColors Names of color tokens, from the zero line outward.
 * Other props are those of ChartFrame.
 */
export function BarChart({ bars, seriesColors, ...frameProps }) {
  const { colors } = useTheme();
  const segments = bars.flatMap(stackValues);

  return (
    <ChartFrame
      xDomain={[-0.5, bars.length - 0.5]}
      xTicks={bars.map(({ label }, index) => ({ value: index, label }))}
      yValues={[0, ...segments.map(segment => segment.end)]}
      {...frameProps}
    >
      {({ scaleX, scaleY }) => {
        const barWidth = Math.min((scaleX(1) - scaleX(0)) * 0.6, MAX_BAR_WIDTH);
        return segments.map(({ barIndex, seriesIndex, start, end }) => (
          <Rect
            key={`${barIndex}-${seriesIndex}`}
            x={scaleX(barIndex) - barWidth / 2}
            y={scaleY(Math.max(start, end))}
            width={barWidth}
            height={Math.max(
              Math.abs(scaleY(start) - scaleY(end)) -
                (start === 0 ? 0 : SEGMENT_GAP),
              1,
            )}
            rx={4}
            fill={colors[seriesColors[seriesIndex]]}
          />
        ));
      }}
    </ChartFrame>
  );
}

function stackValues({ values }, barIndex) {
  const totalBySign = { 1: 0, '-1': 0 };
  return values.flatMap((value, seriesIndex) => {
    if (value === 0) {
      return [];
    }
    const start = totalBySign[Math.sign(value)];
    totalBySign[Math.sign(value)] += value;
    return { barIndex, seriesIndex, start, end: start + value };
  });
}
