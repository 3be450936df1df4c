import { getMonth, listMonthsUpTo } from '../utils/dates';
import { getGasCostPerDistance } from './units';

const RECENT_MONTH_COUNT = 6;

const EMPTY_CHARGE_TOTALS = {
  sessionCount: 0,
  kwh: 0,
  cost: 0,
  dcCost: 0,
  savings: 0,
};

/** Returns the cost of the gas that covers the distance that `vehicle` covers on one kWh. */
export function getGasCostPerKwh(vehicle, settings) {
  return vehicle.efficiency * getGasCostPerDistance(settings);
}

/** Returns `{ month, sessions, totals }` for the non-empty `sessions` of one calendar month. */
export function summarizeMonth(sessions) {
  return {
    month: getMonth(sessions[0].date),
    sessions,
    totals: sumSessions(sessions),
  };
}

function sumSessions(sessions) {
  let kwh = 0;
  let cost = 0;
  let dcCost = 0;
  let gasCost = 0;
  for (const session of sessions) {
    kwh += session.kwh;
    cost += session.cost;
    dcCost += session.type === 'DCFC' ? session.cost : 0;
    gasCost += session.kwh * session.gasCostPerKwh;
  }
  return {
    sessionCount: sessions.length,
    kwh,
    cost,
    dcCost,
    savings: gasCost - cost,
  };
}

export function sumMonths(months) {
  const sum = { ...EMPTY_CHARGE_TOTALS };
  for (const { totals } of months) {
    for (const name in sum) {
      sum[name] += totals[name];
    }
  }
  return sum;
}

/** Returns `{ month, totals }` for the six months up to `lastMonth`, oldest first, gaps included. */
export function listRecentMonths(months, lastMonth) {
  return listMonthsUpTo(lastMonth, RECENT_MONTH_COUNT).map(month => ({
    month,
    totals:
      months.find(candidate => candidate.month === month)?.totals ??
      EMPTY_CHARGE_TOTALS,
  }));
}
