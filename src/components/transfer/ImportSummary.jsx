import { isBarePriceHeader } from '../../domain/csv/columnRules';
import { formatDistance } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../utils/dates';
import { formatCount, formatKwh, formatMoney } from '../../utils/formatNumber';
import { Notice } from '../common/Notice';
import { SummarySurface } from './SummarySurface';

/** Charging losses take a session above the battery's size, but not this far. */
const IMPLAUSIBLE_BATTERY_MULTIPLE = 1.5;

/** The totals of an import, and its side effects. `pricePerKwh` is null while its input is invalid. */
export function ImportSummary({ analysis, vehicle, pricePerKwh }) {
  const { currency, distanceUnit } = useSettings();
  const { sessions, skippedRows, summary, columns } = analysis;

  if (sessions.length === 0) {
    return summary.duplicateCount > 0 ? (
      <Notice
        tone="success"
        icon="check-circle-outline"
        title="Nothing new to import"
        message={`Your log already has the ${formatCount(summary.duplicateCount, 'session')} in this file.`}
      />
    ) : (
      <Notice
        tone="warning"
        icon="alert-outline"
        title="No sessions to import"
        message="No row has both a date and an amount of energy. Check the columns below, or choose another file."
      />
    );
  }

  const isCostKnown = summary.unpricedCount === 0 || pricePerKwh !== null;
  const cost = summary.knownCost + summary.unpricedKwh * (pricePerKwh ?? 0);
  const isCostAmbiguous =
    summary.knownCost > 0 &&
    !columns.unitPrice &&
    isBarePriceHeader(columns.cost.normalizedHeader);
  const remarks = [
    isCostAmbiguous &&
      `"${columns.cost.header}" is read as the total for each session. If it is per kWh, choose it as the "Price per kWh" column below.`,
    summary.mergedFeeCount > 0 &&
      `The costs include ${formatCount(summary.mergedFeeCount, 'separate fee')}, such as for parking.`,
    summary.maxOdometer > vehicle.odometer &&
      `Your odometer goes up to ${formatDistance(summary.maxOdometer, distanceUnit)}.`,
    summary.maxKwh > vehicle.usableBatteryKwh * IMPLAUSIBLE_BATTERY_MULTIPLE &&
      `The largest session is ${formatKwh(summary.maxKwh)}, far more than your battery holds. Check the energy column.`,
  ].filter(Boolean);

  return (
    <>
      <SummarySurface
        overline={`New for ${vehicle.name}`}
        title={formatCount(sessions.length, 'session')}
        caption={[...new Set([summary.firstDate, summary.lastDate])]
          .map(date => formatDate(date))
          .join(' to ')}
        figures={[
          { label: 'Energy', value: formatKwh(summary.kwh) },
          {
            label: 'Cost',
            value: isCostKnown ? formatMoney(cost, currency) : 'Needs a price',
          },
          {
            label: 'Skipped',
            value: formatCount(skippedRows.length, 'row'),
            color: skippedRows.length > 0 ? 'onHeaderWarning' : undefined,
          },
        ]}
      />
      {remarks.length > 0 && <Notice message={remarks.join(' ')} />}
    </>
  );
}
