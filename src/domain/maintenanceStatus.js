import { addMonthsToDate, countDaysBetween } from '../utils/dates';

const SOON_DAY_COUNT = 30;
/** With SOON_DAY_COUNT, a one-month interval would be Soon on the day of the service. */
const ONE_MONTH_SOON_DAY_COUNT = 7;
const SOON_DISTANCE_FRACTION = 0.1;
/** Absorbs the floating-point error of a unit conversion. Inputs have a resolution of 0.01. */
const DISTANCE_TOLERANCE = 1e-6;
/** Stops one long drive just after a service from being taken as the daily distance. */
const MIN_AVERAGING_DAY_COUNT = 30;

/** The label and color tokens of each status. A lower `rank` is more urgent. */
export const MAINTENANCE_STATUSES = {
  due: { rank: 0, label: 'Due', tone: 'error', fillColor: 'errorFill' },
  soon: { rank: 1, label: 'Soon', tone: 'warning', fillColor: 'warningFill' },
  ok: { rank: 2, label: 'OK', tone: 'success', fillColor: 'successFill' },
};

/**
 * @param context `{ today, odometer }`, with `today` as YYYY-MM-DD.
 * @returns {'ok' | 'soon' | 'due'}
 */
export function getMaintenanceStatus(item, context) {
  return assessMaintenanceItem(item, context).status;
}

/**
 * Returns `{ item, status, deadlines }`. `deadlines` has one entry per interval, most urgent first,
 * and is empty for an item that has never been done.
 *
 * A deadline is `{ kind, status, dueAt, remaining, usedFraction, estimatedDayCount }`. `dueAt` and
 * `remaining` are a local date and days for the kind 'date', and distances for the kind 'distance'.
 */
export function assessMaintenanceItem(item, context) {
  const deadlines = [
    getDateDeadline(item, context),
    getDistanceDeadline(item, context),
  ]
    .filter(Boolean)
    .sort(compareUrgency);
  return { item, status: deadlines[0]?.status ?? 'due', deadlines };
}

/** Assesses `items` and sorts them most urgent first. Items without a record follow overdue ones. */
export function assessMaintenanceItems(items, context) {
  const getFirstDeadline = ({ status, deadlines }) =>
    deadlines[0] ?? { status, estimatedDayCount: 1 };
  return items
    .map(item => assessMaintenanceItem(item, context))
    .sort((first, second) =>
      compareUrgency(getFirstDeadline(first), getFirstDeadline(second)),
    );
}

function getDateDeadline({ intervalMonths, lastDoneDate }, { today }) {
  if (!intervalMonths || !lastDoneDate) {
    return null;
  }
  const dueAt = addMonthsToDate(lastDoneDate, intervalMonths);
  const remaining = countDaysBetween(today, dueAt);
  return {
    kind: 'date',
    status: classifyRemaining(
      remaining,
      intervalMonths === 1 ? ONE_MONTH_SOON_DAY_COUNT : SOON_DAY_COUNT,
    ),
    dueAt,
    remaining,
    usedFraction: 1 - remaining / countDaysBetween(lastDoneDate, dueAt),
    estimatedDayCount: remaining,
  };
}

function getDistanceDeadline(item, { today, odometer }) {
  const { intervalDistance, lastDoneOdometer, lastDoneDate } = item;
  if (!intervalDistance || !Number.isFinite(lastDoneOdometer)) {
    return null;
  }
  const drivenDistance = Math.max(odometer - lastDoneOdometer, 0);
  const remaining = intervalDistance - drivenDistance;
  const elapsedDayCount = countDaysBetween(lastDoneDate ?? today, today);
  const dailyDistance =
    drivenDistance / Math.max(elapsedDayCount, MIN_AVERAGING_DAY_COUNT);
  return {
    kind: 'distance',
    status: classifyRemaining(
      remaining - DISTANCE_TOLERANCE,
      intervalDistance * SOON_DISTANCE_FRACTION,
    ),
    dueAt: lastDoneOdometer + intervalDistance,
    remaining,
    usedFraction: drivenDistance / intervalDistance,
    estimatedDayCount:
      dailyDistance > 0 ? remaining / dailyDistance : Number.MAX_SAFE_INTEGER,
  };
}

function classifyRemaining(remaining, soonThreshold) {
  if (remaining <= 0) {
    return 'due';
  }
  return remaining <= soonThreshold ? 'soon' : 'ok';
}

function compareUrgency(first, second) {
  return (
    MAINTENANCE_STATUSES[first.status].rank -
      MAINTENANCE_STATUSES[second.status].rank ||
    first.estimatedDayCount - second.estimatedDayCount
  );
}
