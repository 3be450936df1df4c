import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { countDaysBetween, parseLocalDate, toLocalDate } from '../utils/dates';
import {
  getMonthStart,
  getTripEfficiency,
  groupTripsByPeriod,
} from './tripTotals';

const MAX_UNAGGREGATED_TRIP_COUNT = 30;

/** A long log uses the first period whose `maxDayCount` covers its span, which limits the point count. */
const PERIODS = [
  { name: 'day', maxDayCount: 31, getStart: date => date },
  {
    name: 'week',
    maxDayCount: 183,
    getStart: date => toLocalDate(startOfISOWeek(parseLocalDate(date))),
  },
  { name: 'month', maxDayCount: 3 * 365, getStart: getMonthStart },
  {
    name: 'quarter',
    maxDayCount: 9 * 365,
    getStart: date => toLocalDate(startOfQuarter(parseLocalDate(date))),
  },
  {
    name: 'year',
    maxDayCount: Infinity,
    getStart: date => `${date.slice(0, 4)}-01-01`,
  },
];

/**
 * Returns the efficiency of newest-first `trips` over time, oldest first.
 *
 * @returns {{ period, points: { date, efficiency }[] }} `period` is what one point covers: 'trip',
 *   or the name of one of PERIODS.
 */
export function getEfficiencyTrend(trips) {
  if (trips.length <= MAX_UNAGGREGATED_TRIP_COUNT) {
    return {
      period: 'trip',
      points: trips
        .map(trip => ({ date: trip.date, efficiency: getTripEfficiency(trip) }))
        .reverse(),
    };
  }
  const dayCount = countDaysBetween(trips.at(-1).date, trips[0].date);
  const { name, getStart } = PERIODS.find(
    ({ maxDayCount }) => dayCount <= maxDayCount,
  );
  return {
    period: name,
    points: groupTripsByPeriod(trips, getStart)
      .map(({ startDate, totals }) => ({
        date: startDate,
        efficiency: totals.efficiency,
      }))
      .reverse(),
  };
}
