import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { summarizeMonth } from '../../domain/chargeTotals';
import { splitByMonth } from '../../utils/splitByMonth';
import { selectChargeSessions } from './dataSelectors';

const selectSessionsByMonth = createSelector(
  [selectChargeSessions],
  splitByMonth,
);

/** Memoized per month, so that a save recomputes one month. Returns null when no session matches. */
const summarizeMatchingSessions = weakMapMemoize(
  (monthSessions, vehicleId, type) => {
    const sessions = monthSessions.filter(
      session =>
        session.vehicleId === vehicleId &&
        (type === null || session.type === type),
    );
    return sessions.length > 0 ? summarizeMonth(sessions) : null;
  },
);

/** `(state, vehicleId, type)`: the summary of each month, newest first. A null type selects all types. */
export const selectChargeMonths = createSelector(
  [
    selectSessionsByMonth,
    (state, vehicleId) => vehicleId,
    (state, vehicleId, type) => type,
  ],
  (months, vehicleId, type) =>
    months
      .map(sessions => summarizeMatchingSessions(sessions, vehicleId, type))
      .filter(Boolean),
);

/** `(state, vehicleId)`: the vehicle's sessions, newest first. */
export const selectVehicleSessions = createSelector(
  [(state, vehicleId) => selectChargeMonths(state, vehicleId, null)],
  months => [].concat(...months.map(month => month.sessions)),
);
