import { Fragment, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Text } from 'react-native-svg';
import { TEXT_VARIANTS } from '../../config/typography';
import { createLinearScale, getAxisTicks } from '../../utils/chartScale';

const HEIGHT = 168;
const INITIAL_WIDTH = 318;
const MARGIN = { top: 12, right: 10, bottom: 24, left: 4 };
const LABEL_GAP = 8;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_DRAG_DISTANCE = 8;

/** SVG text is laid out without measurement, so this estimates its width. */
export function estimateLabelWidth(label) {
  return label.length * LABEL_CHARACTER_WIDTH;
}

export function ChartLabel({ color = 'onSurfaceVariant', ...textProps }) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.badge;
  return (
    <Text
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
      {...textProps}
    />
  );
}

/**
 * The axes, grid and text equivalent that all charts share.
 *
 * @param description What a screen reader says instead of the drawing.
 * @param xTicks `{ value, label }[]`.
 * @param yValues The values that the vertical axis must enclose.
 * @param onTouchX Called with the x value under a touch or a drag.
 * @param children `({ scaleX, scaleY, plot })`, returning the SVG marks.
 */
export function ChartFrame({
  description,
  xDomain,
  xTicks,
  yValues,
  formatY,
  onTouchX,
  children,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const touchStartRef = useRef(null);

  const yTicks = getAxisTicks(yValues).map(value => ({
    value,
    label: formatY(value),
  }));
  const plot = {
    left:
      MARGIN.left +
      Math.max(...yTicks.map(tick => estimateLabelWidth(tick.label))) +
      LABEL_GAP,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: HEIGHT - MARGIN.bottom,
  };
  const scaleX = createLinearScale(xDomain, [plot.left, plot.right]);
  const scaleY = createLinearScale(
    [yTicks[0].value, yTicks.at(-1).value],
    [plot.bottom, plot.top],
  );

  const handleTouch = ({ nativeEvent }) =>
    onTouchX(
      createLinearScale(
        [plot.left, plot.right],
        xDomain,
      )(nativeEvent.locationX),
    );
  // A vertical drag scrolls the screen, and must not select a value before the ScrollView claims it.
  function handleDrag(event) {
    const { pageX, pageY } = event.nativeEvent;
    const start = touchStartRef.current;
    const verticalDistance = Math.abs(pageY - start.pageY);
    if (
      Math.abs(pageX - start.pageX) >
      Math.max(verticalDistance, MIN_DRAG_DISTANCE)
    ) {
      handleTouch(event);
    }
  }
  const responderProps = onTouchX && {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      touchStartRef.current = { pageX, pageY };
    },
    onResponderMove: handleDrag,
    onResponderRelease: handleTouch,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || INITIAL_WIDTH)
      }
      style={styles.frame}
      {...responderProps}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={HEIGHT}>
          {yTicks.map(({ value, label }) => (
            <Fragment key={value}>
              <Line
                x1={plot.left}
                x2={plot.right}
                y1={scaleY(value)}
                y2={scaleY(value)}
                stroke={colors.outlineVariant}
              />
              <ChartLabel
                x={plot.left - LABEL_GAP}
                y={scaleY(value) + 4}
                textAnchor="end"
              >
                {label}
              </ChartLabel>
            </Fragment>
          ))}
          {xTicks.map(({ value, label }) => (
            <ChartLabel
              key={value}
              x={Math.min(scaleX(value), width - estimateLabelWidth(label) / 2)}
              y={HEIGHT - 5}
            >
              {label}
            </ChartLabel>
          ))}
          {children({ scaleX, scaleY, plot })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
