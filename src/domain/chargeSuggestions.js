/** What the session form fills in or offers. `sessions` are one vehicle's, newest first. */
import { DEFAULT_CHARGING_EFFICIENCY } from '../config/defaults';
import { roundTo } from '../utils/formatNumber';

const MAX_RECENT_LOCATION_COUNT = 4;

/** Older sessions are not searched, which keeps each keystroke independent of the log's length. */
const MAX_SEARCHED_SESSION_COUNT = 1000;

/** Charging loss and cabin heating can explain up to this multiple of the usable capacity. */
const MAX_PLAUSIBLE_BATTERY_MULTIPLE = 1.35;

function normalizeLocation(location) {
  return location?.trim().toLowerCase() ?? '';
}

/** Returns the newest session at each of the most recent locations. */
export function getRecentLocationSessions(sessions) {
  const sessionByLocation = new Map();
  for (const session of sessions.slice(0, MAX_SEARCHED_SESSION_COUNT)) {
    const key = normalizeLocation(session.location);
    if (key !== '' && !sessionByLocation.has(key)) {
      sessionByLocation.set(key, session);
    }
    if (sessionByLocation.size === MAX_RECENT_LOCATION_COUNT) {
      break;
    }
  }
  return [...sessionByLocation.values()];
}

/**
 * Returns `{ price, source }`: the last price per kWh of this type at this location, else of this
 * type anywhere, else `defaultPrice`. `source` is 'location', 'type' or 'settings'.
 */
export function suggestPrice(sessions, { type, location }, defaultPrice) {
  const key = normalizeLocation(location);
  const typeSessions = sessions
    .slice(0, MAX_SEARCHED_SESSION_COUNT)
    .filter(session => session.type === type);
  const locationSession =
    key === ''
      ? undefined
      : typeSessions.find(
          session => normalizeLocation(session.location) === key,
        );
  const session = locationSession ?? typeSessions[0];
  if (!session) {
    return { price: defaultPrice, source: 'settings' };
  }
  return {
    price: getSessionPrice(session),
    source: locationSession ? 'location' : 'type',
  };
}

/**
 * Returns the price with the fewest digits that gives the session's rounded cost. The exact
 * quotient would drift from the real rate as each suggestion builds on the one before.
 */
function getSessionPrice({ kwh, cost }) {
  const exactPrice = cost / kwh;
  const roundedPrices = [2, 3, 4].map(fractionDigits =>
    roundTo(exactPrice, fractionDigits),
  );
  return (
    roundedPrices.find(price => roundTo(kwh * price, 2) === cost) ?? exactPrice
  );
}

/** Returns the kWh from the wall between two charge levels, or null without a valid pair of them. */
export function estimateSessionKwh(vehicle, startPct, endPct) {
  if (startPct === null || endPct === null || endPct <= startPct) {
    return null;
  }
  return (
    (vehicle.usableBatteryKwh * (endPct - startPct)) /
    100 /
    DEFAULT_CHARGING_EFFICIENCY
  );
}

export function isImplausibleSessionKwh(vehicle, kwh) {
  return kwh > vehicle.usableBatteryKwh * MAX_PLAUSIBLE_BATTERY_MULTIPLE;
}
