import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { listRecentMonths, sumMonths } from '../../domain/chargeTotals';
import { CHARGE_TYPE_OPTIONS } from '../../domain/chargeTypes';
import { describeSavings } from '../../domain/savingsText';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatKwh, formatMoney } from '../../utils/formatNumber';
import { BarChart } from '../charts/BarChart';
import { ChartCard } from '../charts/ChartCard';
import { FigureCard } from '../common/FigureCard';
import { SegmentedControl } from '../common/SegmentedControl';
import { Typography } from '../common/Typography';
import { FieldRow } from '../forms/FieldRow';

const TYPE_FILTER_OPTIONS = [
  { value: null, label: 'All' },
  ...CHARGE_TYPE_OPTIONS,
];

const SERIES = [
  { label: 'L1 and L2', color: 'chartSeries2' },
  { label: 'DC fast', color: 'accent' },
];

/** A longer total needs LONG_TOTAL_CARD_WIDTH, or it would break inside the number. */
const MAX_SHORT_TOTAL_LENGTH = 11;
const LONG_TOTAL_CARD_WIDTH = 165;

/** The type filter, and the chart and totals of the `months` that it selects. */
export function ChargingOverview({ months, currency, type, onTypeChange }) {
  const today = useToday();
  const year = today.slice(0, 4);
  const lifetimeTotals = sumMonths(months);
  const isTotalLong =
    formatMoney(lifetimeTotals.cost, currency).length > MAX_SHORT_TOTAL_LENGTH;

  return (
    <View style={styles.overview}>
      <SegmentedControl
        label="Charge type"
        options={TYPE_FILTER_OPTIONS}
        value={type}
        onChange={onTypeChange}
      />
      {months.length > 0 && (
        <>
          {/* The chart ends at the last charge, so that an older imported log does not look empty. */}
          <MonthlyCostChart
            months={listRecentMonths(months, months[0].month)}
            currency={currency}
          />
          <FieldRow
            minFieldWidth={isTotalLong ? LONG_TOTAL_CARD_WIDTH : undefined}
          >
            <TotalsCard
              label="This year"
              totals={sumMonths(
                months.filter(({ month }) => month.startsWith(year)),
              )}
              currency={currency}
            />
            <TotalsCard
              label="Lifetime"
              totals={lifetimeTotals}
              currency={currency}
            />
          </FieldRow>
        </>
      )}
    </View>
  );
}

function MonthlyCostChart({ months, currency }) {
  const description = months.map(
    ({ month, totals }) =>
      `${formatDate(month, 'MMMM yyyy')}: ${formatMoney(totals.cost, currency)}, of which DC fast ${formatMoney(totals.dcCost, currency)}`,
  );
  return (
    <ChartCard title="Cost by month" legend={SERIES}>
      <BarChart
        description={`Cost by month. ${description.join('. ')}`}
        seriesColors={SERIES.map(series => series.color)}
        bars={months.map(({ month, totals }) => ({
          label: formatDate(month, 'MMM'),
          values: [totals.cost - totals.dcCost, totals.dcCost],
        }))}
        formatY={cost =>
          formatMoney(cost, currency, Number.isInteger(cost) ? 0 : 2)
        }
      />
    </ChartCard>
  );
}

function TotalsCard({ label, totals, currency }) {
  const savings = describeSavings(totals.savings, currency);
  return (
    <FigureCard label={label} value={formatMoney(totals.cost, currency)}>
      <Typography variant="caption" color="onSurfaceVariant">
        {formatKwh(totals.kwh)}
      </Typography>
      <Typography
        variant="badge"
        color={savings.isNegative ? 'warning' : 'success'}
      >
        {savings.text}
      </Typography>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
