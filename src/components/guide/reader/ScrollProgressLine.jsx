import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

/** `fraction` is a shared value from 0 to 1, so the line moves without a render. */
export function ScrollProgressLine({ fraction }) {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: fraction.value }],
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, scaleStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 3, backgroundColor: colors.surfaceVariant },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
}));
