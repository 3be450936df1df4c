import { getMonth } from '../utils/dates';
import { roundTo } from '../utils/formatNumber';
import { convertDistance } from './units';

const MIN_TRIP_COUNT_FOR_OFFER = 3;
const PLAUSIBLE_MILES_PER_KWH = { min: 0.8, max: 7.5 };
const TEMPERATURE_BOUNDS_C = [-Infinity, 0, 10, 20, 30, Infinity];

/** Returns the totals of `trips`. `efficiency` is total distance ÷ total kWh, or null without trips. */
export function sumTrips(trips) {
  let distance = 0;
  let kwhUsed = 0;
  for (const trip of trips) {
    distance += trip.distance;
    kwhUsed += trip.kwhUsed;
  }
  return {
    tripCount: trips.length,
    distance,
    kwhUsed,
    efficiency: trips.length > 0 ? distance / kwhUsed : null,
  };
}

/**
 * Groups newest-first `trips` into periods, newest first.
 *
 * @param getPeriodStart Returns the first local date of the period that contains a local date. It is
 *   called once per period, not once per trip.
 * @returns {{ startDate, trips, totals }[]}
 */
export function groupTripsByPeriod(trips, getPeriodStart) {
  const periods = [];
  let period;
  for (const trip of trips) {
    if (!period || trip.date < period.startDate) {
      period = { startDate: getPeriodStart(trip.date), trips: [] };
      periods.push(period);
    }
    period.trips.push(trip);
  }
  return periods.map(group => ({ ...group, totals: sumTrips(group.trips) }));
}

export function getMonthStart(localDate) {
  return `${getMonth(localDate)}-01`;
}

/**
 * Returns the totals of each temperature band that has trips, coldest first. A band includes `minC`
 * and excludes `maxC`; the outer bands have an infinite bound.
 *
 * @returns {{ minC, maxC, totals }[]}
 */
export function groupTripsByTemperature(trips) {
  return TEMPERATURE_BOUNDS_C.slice(1)
    .map((maxC, index) => {
      const minC = TEMPERATURE_BOUNDS_C[index];
      const bandTrips = trips.filter(
        ({ tempC }) => tempC !== null && tempC >= minC && tempC < maxC,
      );
      return { minC, maxC, totals: sumTrips(bandTrips) };
    })
    .filter(band => band.totals.tripCount > 0);
}

export function getTripEfficiency({ distance, kwhUsed }) {
  return distance / kwhUsed;
}

/** Returns whether an EV can reach `efficiency`, which is in `distanceUnit` per kWh. */
export function isPlausibleEfficiency(efficiency, distanceUnit) {
  const milesPerKwh = convertDistance(efficiency, distanceUnit, 'mi');
  return (
    milesPerKwh >= PLAUSIBLE_MILES_PER_KWH.min &&
    milesPerKwh <= PLAUSIBLE_MILES_PER_KWH.max
  );
}

/** Returns by how many whole percent `efficiency` is above the vehicle's figure; negative when below. */
export function getEfficiencyDifferencePct(efficiency, vehicle) {
  return roundTo((efficiency / vehicle.efficiency - 1) * 100, 0);
}

/** Returns whether to offer the measured average in `totals` as the vehicle's efficiency. */
export function shouldOfferMeasuredEfficiency(totals, vehicle, distanceUnit) {
  return (
    totals.tripCount >= MIN_TRIP_COUNT_FOR_OFFER &&
    isPlausibleEfficiency(totals.efficiency, distanceUnit) &&
    getEfficiencyDifferencePct(totals.efficiency, vehicle) !== 0
  );
}
