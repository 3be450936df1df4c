import { formatDate } from '../utils/dates';
import { formatCount, formatMoney } from '../utils/formatNumber';
import { formatDistance } from './units';

/** Longer durations are shown in months. */
const MAX_DISPLAYED_DAY_COUNT = 60;
const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;

/** Describes the `deadlines` of an assessment: "Due in 4 months or 2,000 mi", "420 mi past due". */
export function describeRemaining(deadlines, distanceUnit) {
  if (deadlines.length === 0) {
    return 'No record yet';
  }
  const [mostUrgent] = deadlines;
  if (mostUrgent.status !== 'due') {
    const amounts = deadlines.map(deadline =>
      formatRemaining(deadline, distanceUnit),
    );
    return `Due in ${amounts.join(' or ')}`;
  }
  if (Math.round(mostUrgent.remaining) === 0) {
    return mostUrgent.kind === 'date' ? 'Due today' : 'Due now';
  }
  return `${formatRemaining(mostUrgent, distanceUnit)} past due`;
}

/** Returns "Every 12 months or 7,500 mi". */
export function describeInterval(
  { intervalMonths, intervalDistance },
  distanceUnit,
) {
  const intervals = [
    intervalMonths &&
      (intervalMonths === 1 ? 'month' : formatCount(intervalMonths, 'month')),
    intervalDistance && formatDistance(intervalDistance, distanceUnit),
  ];
  return `Every ${intervals.filter(Boolean).join(' or ')}`;
}

/** Returns the date or the odometer reading at which a deadline is reached. */
export function formatDueAt({ kind, dueAt }, distanceUnit) {
  return kind === 'date'
    ? formatDate(dueAt)
    : formatDistance(dueAt, distanceUnit);
}

/** Returns "3 records · $135.00 in total". The total is left out when no entry has a cost. */
export function summarizeHistory(history, currency) {
  const recordCount = formatCount(history.length, 'record');
  if (history.every(entry => entry.cost === null)) {
    return recordCount;
  }
  const totalCost = history.reduce((sum, entry) => sum + (entry.cost ?? 0), 0);
  return `${recordCount} · ${formatMoney(totalCost, currency)} in total`;
}

function formatRemaining({ kind, remaining }, distanceUnit) {
  const amount = Math.max(Math.abs(remaining), 1);
  if (kind === 'distance') {
    return formatDistance(amount, distanceUnit);
  }
  return amount <= MAX_DISPLAYED_DAY_COUNT
    ? formatCount(amount, 'day')
    : formatCount(Math.round(amount / AVERAGE_DAYS_PER_MONTH), 'month');
}
