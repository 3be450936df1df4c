import { createSelector } from '@reduxjs/toolkit';
import { sumTrips } from '../../domain/tripTotals';
import { selectTrips } from './dataSelectors';

/** Takes `(state, vehicleId)`. The trips are newest first. */
export const selectVehicleTrips = createSelector(
  [selectTrips, (state, vehicleId) => vehicleId],
  (trips, vehicleId) => trips.filter(trip => trip.vehicleId === vehicleId),
);

export const selectTripSummary = createSelector([selectVehicleTrips], sumTrips);
