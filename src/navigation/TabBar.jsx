import { useEffect } from 'react';
import { Platform, View, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { Typography } from '../components/common/Typography';
import { CONTENT_COLUMN, RADII, SPACING } from '../config/layout';
import { createThemedStyles } from '../hooks/createThemedStyles';

const CIRCLE_SIZE = 60;

/** Five labels share one row, so they scale less than other text. iOS shows a large copy on long press. */
const MAX_LABEL_SCALE = 1.3;

/** VoiceOver has no tab trait for a custom view. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A rounded tab bar whose active icon is raised in a circle that springs between tabs. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const rowWidth = Math.min(
    useWindowDimensions().width,
    CONTENT_COLUMN.maxWidth,
  );
  const tabWidth = rowWidth / state.routes.length;
  const circleIndex = useSharedValue(state.index);
  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (circleIndex.value + 0.5) * tabWidth - CIRCLE_SIZE / 2 },
    ],
  }));

  useEffect(() => {
    circleIndex.value = withSpring(state.index, {
      duration: 350,
      dampingRatio: 0.75,
    });
  }, [circleIndex, state.index]);

  function selectTab(route) {
    // The tab's stack listens to this event, and returns to its first screen when already focused.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[styles.row, { width: rowWidth }]}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={`${title} tab`}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={icon} />
              <Typography
                variant="badge"
                color={isActive ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
              </Typography>
            </Touchable>
          );
        })}
        <Animated.View style={[styles.circle, circleStyle]}>
          <Icon
            name={descriptors[state.routes[state.index].key].options.icon}
            color="onPrimary"
          />
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    // The bar overlaps the screen so that content shows behind its rounded corners.
    marginTop: -SPACING.lg,
    borderTopLeftRadius: RADII.result,
    borderTopRightRadius: RADII.result,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 14,
    paddingBottom: SPACING.sm,
  },
  circle: {
    position: 'absolute',
    top: -18,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
