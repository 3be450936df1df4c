import { View, useWindowDimensions } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { describeSavings } from '../../domain/savingsText';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../utils/dates';
import { formatKwh, formatMoney } from '../../utils/formatNumber';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 6;

/** At a font scale of 1. A longer amount takes the width of the bars. */
const MAX_COST_LENGTH_WITH_BARS = 9;

/** The translucent card on Home. The last of `recentMonths` is the current month. */
export function MonthSummary({ recentMonths, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { currency } = useSettings();
  const { month, totals } = recentMonths.at(-1);
  const costText = formatMoney(totals.cost, currency);
  const savings = describeSavings(totals.savings, currency, 'saved vs gas');

  return (
    <Touchable
      accessibilityHint="Opens the charging log"
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.topRow}>
        <View style={styles.text}>
          <Typography variant="caption" color="onHeaderVariant">
            {`Charging in ${formatDate(month, 'MMMM')}`}
          </Typography>
          <Typography
            variant="result"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {costText}
          </Typography>
        </View>
        {costText.length * fontScale <= MAX_COST_LENGTH_WITH_BARS && (
          <CostBars recentMonths={recentMonths} />
        )}
      </View>
      <Typography variant="caption" color="onHeaderVariant">
        {totals.sessionCount === 0 ? (
          'No charges logged this month'
        ) : (
          <>
            {`${formatKwh(totals.kwh)} · `}
            <Typography
              variant="label"
              color={
                savings.isNegative ? 'onHeaderWarning' : 'onHeaderPositive'
              }
            >
              {savings.text}
            </Typography>
          </>
        )}
      </Typography>
    </Touchable>
  );
}

function CostBars({ recentMonths }) {
  const styles = useStyles();
  const maxCost =
    Math.max(...recentMonths.map(({ totals }) => totals.cost)) || 1;
  return (
    <View aria-hidden style={styles.bars}>
      {recentMonths.map(({ month, totals }, index) => (
        <View
          key={month}
          style={[
            styles.bar,
            index === recentMonths.length - 1 && styles.currentBar,
            {
              height: Math.max(
                (totals.cost / maxCost) * MAX_BAR_HEIGHT,
                MIN_BAR_HEIGHT,
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 2,
    padding: SPACING.lg,
    borderRadius: RADII.result,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    backgroundColor: colors.headerSurface,
  },
  topRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  text: { flex: 1 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    paddingBottom: SPACING.sm,
  },
  bar: {
    width: 10,
    borderRadius: SPACING.xs,
    backgroundColor: colors.headerTrack,
  },
  currentBar: { backgroundColor: colors.action },
}));
