import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { useRetainedHeight } from '../../hooks/useRetainedHeight';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { BrandSurface } from '../layout/BrandSurface';

/** The bar shares a small screen with the keyboard and an input, so it scales less than other text. */
const MAX_BAR_FONT_SCALE = 1.4;

/** A longer figure in the largest type would wrap between its digits on a narrow phone. */
const MAX_LARGE_FIGURE_LENGTH = 12;

const STATUS_PROPS = {
  accessible: true,
  role: 'status',
  'aria-live': 'polite',
};

const NOTE_STYLES = {
  positive: { icon: 'check-circle', color: 'onHeaderPositive' },
  warning: { icon: 'alert', color: 'onHeaderWarning' },
  neutral: { icon: 'information', color: 'onHeaderVariant' },
};

/** The full result: a `headline` of `{ label, value }` above `children`. */
export function ResultCard({ headline, hasResult, children }) {
  const { height, recordHeight } = useRetainedHeight(hasResult);
  const figureVariant =
    headline.value.length > MAX_LARGE_FIGURE_LENGTH ? 'title' : 'result';
  return (
    <ResultSurface
      onLayout={recordHeight}
      style={!hasResult && { minHeight: height }}
    >
      <View {...STATUS_PROPS}>
        <Typography variant="caption" color="onHeaderVariant">
          {headline.label}
        </Typography>
        <Typography
          variant={hasResult ? figureVariant : 'heading'}
          color="onHeader"
        >
          {headline.value}
        </Typography>
      </View>
      {children}
    </ResultSurface>
  );
}

/** The `headline` alone, on one line. */
export function ResultBar({ headline, hasResult }) {
  return (
    <BrandSurface {...STATUS_PROPS} style={styles.bar}>
      <Typography
        variant="caption"
        color="onHeaderVariant"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.barLabel}
      >
        {headline.label}
      </Typography>
      <Typography
        variant={hasResult ? 'subtitle' : 'label'}
        color="onHeader"
        numberOfLines={hasResult ? 1 : 2}
        adjustsFontSizeToFit={hasResult}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.barValue}
      >
        {headline.value}
      </Typography>
    </BrandSurface>
  );
}

export function ResultSurface({ style, ...viewProps }) {
  return <BrandSurface style={[styles.card, style]} {...viewProps} />;
}

/** One sentence on a ResultSurface. `tone` is 'positive', 'warning' or 'neutral'. */
export function ResultNote({ tone = 'neutral', children }) {
  const { icon, color } = NOTE_STYLES[tone];
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Typography variant="caption" color={color} style={styles.noteText}>
        {children}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.lg, borderRadius: RADII.result },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  barLabel: { flex: 1 },
  barValue: { maxWidth: '66%', textAlign: 'right' },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
