import { createSelector } from '@reduxjs/toolkit';
import {
  getMonthStart,
  groupTripsByPeriod,
  groupTripsByTemperature,
  sumTrips,
} from '../../domain/tripTotals';
import { getEfficiencyTrend } from '../../domain/tripTrend';
import { selectTrips } from './dataSelectors';

/** Takes `(state, vehicleId)`. The trips are newest first. */
const selectVehicleTrips = createSelector(
  [selectTrips, (state, vehicleId) => vehicleId],
  (trips, vehicleId) => trips.filter(trip => trip.vehicleId === vehicleId),
);

export const selectTripSummary = createSelector([selectVehicleTrips], sumTrips);

/** `rows` has one heading per month, followed by that month's trips. */
export const selectTripLog = createSelector([selectVehicleTrips], trips => ({
  rows: groupTripsByPeriod(trips, getMonthStart).flatMap(toMonthRows),
  trend: getEfficiencyTrend(trips),
  temperatureBands: groupTripsByTemperature(trips),
}));

export function selectTrip(state, tripId) {
  return selectTrips(state).find(trip => trip.id === tripId);
}

function toMonthRows({ startDate, trips, totals }) {
  return [
    { type: 'month', key: startDate, startDate, totals },
    ...trips.map((trip, index) => ({
      type: 'trip',
      key: trip.id,
      trip,
      isFirst: index === 0,
      isLast: index === trips.length - 1,
    })),
  ];
}
