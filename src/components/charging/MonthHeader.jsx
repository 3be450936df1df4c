import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { describeSavings } from '../../domain/savingsText';
import { formatDate } from '../../utils/dates';
import {
  formatKwh,
  formatMoney,
  formatUnitPrice,
} from '../../utils/formatNumber';
import { Badge } from '../common/Badge';
import { Typography } from '../common/Typography';

export function MonthHeader({ month, totals, currency }) {
  const savings = describeSavings(totals.savings, currency);
  return (
    <View accessible role="heading" style={styles.header}>
      <View style={styles.line}>
        <Typography variant="heading">
          {formatDate(month, 'MMMM yyyy')}
        </Typography>
        <Typography variant="heading">
          {formatMoney(totals.cost, currency)}
        </Typography>
      </View>
      <View style={styles.line}>
        <Typography variant="caption" color="onSurfaceVariant">
          {`${formatKwh(totals.kwh)} · ${formatUnitPrice(totals.cost / totals.kwh, currency)}/kWh`}
        </Typography>
        <Badge
          label={savings.text}
          tone={savings.isNegative ? 'warning' : 'success'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
