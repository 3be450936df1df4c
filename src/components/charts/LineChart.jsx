import { useTheme } from 'react-native-paper';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { ChartFrame, ChartLabel, estimateLabelWidth } from './ChartFrame';

const TOOLTIP = { height: 24, padding: 10, gap: 12 };

/**
 * @param series `{ points: { x, y }[], color, hasArea?, isDashed? }[]`; `color` is a color token.
 * @param marker `{ x, y, label }`: one highlighted point.
 * @param extraYValues More values for the vertical axis to enclose, such as 0.
 * Other props are those of ChartFrame.
 */
export function LineChart({
  series,
  marker,
  extraYValues = [],
  ...frameProps
}) {
  const { colors } = useTheme();
  const points = series.flatMap(line => line.points);
  const xValues = points.map(point => point.x);

  return (
    <ChartFrame
      xDomain={[Math.min(...xValues), Math.max(...xValues)]}
      yValues={[...points.map(point => point.y), ...extraYValues]}
      {...frameProps}
    >
      {({ scaleX, scaleY, plot }) => (
        <>
          {series.map((line, index) => (
            <Series
              key={index}
              {...line}
              color={colors[line.color]}
              points={line.points.map(({ x, y }) => ({
                x: scaleX(x),
                y: scaleY(y),
              }))}
              baselineY={plot.bottom}
            />
          ))}
          {marker && (
            <Marker
              x={scaleX(marker.x)}
              y={scaleY(marker.y)}
              label={marker.label}
              plot={plot}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}

function Series({ points, color, hasArea, isDashed, baselineY }) {
  if (points.length === 1) {
    return <Circle cx={points[0].x} cy={points[0].y} r={4} fill={color} />;
  }
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      {hasArea && (
        <Path
          d={`${linePath}V${baselineY}H${points[0].x.toFixed(1)}Z`}
          fill={color}
          fillOpacity={0.16}
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 2 : 3}
        strokeDasharray={isDashed ? '4 6' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function Marker({ x, y, label, plot }) {
  const { colors } = useTheme();
  const width = estimateLabelWidth(label) + TOOLTIP.padding;
  const left = Math.min(Math.max(x - width / 2, plot.left), plot.right - width);
  const topAbove = y - TOOLTIP.gap - TOOLTIP.height;
  const top = topAbove >= 0 ? topAbove : y + TOOLTIP.gap;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={y}
        y2={plot.bottom}
        stroke={colors.outline}
        strokeDasharray="3 3"
      />
      <Circle
        cx={x}
        cy={y}
        r={6}
        fill={colors.action}
        stroke={colors.onAction}
        strokeWidth={2}
      />
      <Rect
        x={left}
        y={top}
        width={width}
        height={TOOLTIP.height}
        rx={8}
        fill={colors.primary}
      />
      <ChartLabel x={left + width / 2} y={top + 16} color="onPrimary">
        {label}
      </ChartLabel>
    </>
  );
}
