import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function Toast({ toast: { title, message, icon, action }, onDismiss }) {
  const styles = useStyles();
  const dismiss = useEffectEvent(onDismiss);
  const entrance = useSharedValue(0);
  const toastStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.value) * 32 }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: entrance.value },
      { rotate: `${(1 - entrance.value) * -90}deg` },
    ],
  }));

  useEffect(() => {
    entrance.value = withSpring(1, { duration: 450, dampingRatio: 0.55 });
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(
        title ? `${title}. ${message}` : message,
      );
    }
    const timer = setTimeout(
      () => dismiss(),
      action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [action, entrance, message, title]);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      style={[styles.toast, !action && styles.passive, toastStyle]}
    >
      {icon && (
        <Animated.View style={iconStyle}>
          <Icon name={icon} size={28} color="inversePrimary" />
        </Animated.View>
      )}
      <View style={styles.text}>
        {title && (
          <Typography variant="overline" color="inversePrimary">
            {title}
          </Typography>
        )}
        <Typography variant="label" color="inverseOnSurface">
          {message}
        </Typography>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={runAction}
          style={styles.action}
        >
          <Typography variant="strong" color="inversePrimary">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 16px ${colors.raisedShadow}`,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: SPACING.lg },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
