import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { estimateLabelWidth } from '../charts/ChartFrame';
import { Typography } from '../common/Typography';

const INITIAL_WIDTH = 318;

/**
 * A battery from 0% to 100%, on a navy surface.
 *
 * @param segments `{ pct, color, labels, labelColor? }[]` from left to right. A segment shows the
 *   first of its `labels` that fits its width.
 * @param limitPct Draws a vertical line at this level.
 * @param description What a screen reader says instead of the drawing.
 */
export function BatteryBar({ segments, limitPct, description }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const findFittingLabel = (labels, pct) =>
    labels.find(
      label =>
        estimateLabelWidth(label) * fontScale + SPACING.sm <=
        (width * pct) / 100,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.track}>
        {segments.map(({ pct, color, labels, labelColor }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { width: `${pct}%`, backgroundColor: colors[color] },
            ]}
          >
            <Typography
              variant="badge"
              color={labelColor ?? 'onAction'}
              numberOfLines={1}
            >
              {findFittingLabel(labels, pct) ?? ' '}
            </Typography>
          </View>
        ))}
      </View>
      {limitPct && <View style={[styles.limit, { left: `${limitPct}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: colors.headerSurface,
  },
  segment: { alignItems: 'center', overflow: 'hidden', paddingVertical: 5 },
  limit: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 3,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.onHeader,
  },
}));
