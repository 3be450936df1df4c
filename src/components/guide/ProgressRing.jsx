import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';
import { Typography } from '../common/Typography';

/** A decorative ring around `children`. The colors are token names; the defaults suit navy. */
export function ProgressRing({
  fraction,
  size = 64,
  strokeWidth = 7,
  color = 'action',
  trackColor = 'headerTrack',
  children,
}) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** Text inside a ring on navy. It does not scale, so the text beside the ring must repeat it. */
export function RingLabel({ variant = 'strong', children }) {
  return (
    <Typography variant={variant} color="onHeader" allowFontScaling={false}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
