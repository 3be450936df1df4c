import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Typography } from '../common/Typography';
import { BrandSurface } from './BrandSurface';
import { FocusedStatusBar } from './FocusedStatusBar';

const STATUS_BAR_FADE_DISTANCE = 16;

/** A screen above the tab bar: a navy `header` that scrolls with one column of content. */
export function BrandScreen({ header, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const statusBarStyle = useAnimatedStyle(() => ({
    opacity: Math.min(
      Math.max(scrollOffset.value / STATUS_BAR_FADE_DISTANCE, 0),
      1,
    ),
  }));

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={styles.overscrollFill} />
        <BrandSurface
          style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}
        >
          <View style={styles.column}>{header}</View>
        </BrandSurface>
        <View style={[styles.column, styles.content]}>{children}</View>
      </Animated.ScrollView>
      <Animated.View
        style={[styles.statusBarFill, { height: insets.top }, statusBarStyle]}
      />
    </View>
  );
}

/** The title row of a BrandScreen header. `children` are placed at its end. */
export function BrandTitle({ title, overline, subtitle, children }) {
  return (
    <View style={titleStyles.row}>
      <View style={titleStyles.text}>
        {overline && (
          <Typography variant="caption" color="onHeaderVariant">
            {overline}
          </Typography>
        )}
        <Typography
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={3}
        >
          {title}
        </Typography>
        {subtitle && (
          <Typography variant="caption" color="onHeaderVariant">
            {subtitle}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const titleStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    width: '100%',
    backgroundColor: colors.header,
  },
  statusBarFill: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.header,
  },
  header: {
    paddingBottom: SPACING.screen,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  column: { ...CONTENT_COLUMN, gap: SPACING.md },
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.xxl + SPACING.lg },
}));
