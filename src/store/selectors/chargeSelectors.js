import { createSelector } from '@reduxjs/toolkit';
import { groupSessionsByMonth } from '../../domain/chargeTotals';
import { selectChargeSessions } from './dataSelectors';

/** `(state, vehicleId)`: the vehicle's sessions, newest first. */
export const selectVehicleSessions = createSelector(
  [selectChargeSessions, (state, vehicleId) => vehicleId],
  (sessions, vehicleId) =>
    sessions.filter(session => session.vehicleId === vehicleId),
);

/** `(state, vehicleId, type)`: the result of groupSessionsByMonth. A null type selects all types. */
export const selectChargeMonths = createSelector(
  [selectVehicleSessions, (state, vehicleId, type) => type],
  (sessions, type) =>
    groupSessionsByMonth(
      type ? sessions.filter(session => session.type === type) : sessions,
    ),
);
