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

/**
 * Groups newest-first `sessions` by calendar month, newest first.
 *
 * @returns {{ month, sessions, totals }[]}
 */
export function groupSessionsByMonth(sessions) {
  const months = [];
  let startIndex = 0;
  while (startIndex < sessions.length) {
    const month = getMonth(sessions[startIndex].date);
    let endIndex = startIndex + 1;
    // Every date of a month sorts after the month itself, and every earlier date before it.
    while (endIndex < sessions.length && sessions[endIndex].date > month) {
      endIndex += 1;
    }
    const monthSessions = sessions.slice(startIndex, endIndex);
    months.push({
      month,
      sessions: monthSessions,
      totals: sumSessions(monthSessions),
    });
    startIndex = endIndex;
  }
  return months;
}

export function sumSessions(sessions) {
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
