/** Each function returns `{ headers, records, getCells(record) }`. A cell is text, a number or null. */
import { roundTo } from '../../utils/formatNumber';
import { sortByDate } from '../../utils/records';
import { CHARGE_TYPES } from '../chargeTypes';
import { convertTemperature } from '../units';

/** Numbers are unrounded, because this table can be imported again. */
export function createSessionTable(sessions, { currency, distanceUnit }) {
  return {
    headers: [
      'Date',
      'Energy (kWh)',
      `Cost (${currency})`,
      'Type',
      'Location',
      'Start charge (%)',
      'End charge (%)',
      `Odometer (${distanceUnit})`,
      'Note',
      `Gas cost per kWh (${currency})`,
    ],
    records: sessions,
    getCells: session => [
      session.date,
      session.kwh,
      session.cost,
      CHARGE_TYPES[session.type].label,
      session.location,
      session.startPct,
      session.endPct,
      session.odometer,
      session.note,
      session.gasCostPerKwh,
    ],
  };
}

export function createTripTable(trips, { distanceUnit, temperatureUnit }) {
  return {
    headers: [
      'Date',
      `Distance (${distanceUnit})`,
      'Energy used (kWh)',
      `Efficiency (${distanceUnit}/kWh)`,
      `Temperature (°${temperatureUnit})`,
      'Note',
    ],
    records: trips,
    getCells: trip => [
      trip.date,
      roundTo(trip.distance, 2),
      trip.kwhUsed,
      roundTo(trip.distance / trip.kwhUsed, 2),
      trip.tempC === null
        ? null
        : roundTo(convertTemperature(trip.tempC, 'C', temperatureUnit), 1),
      trip.note,
    ],
  };
}

export function createServiceTable(items, { currency, distanceUnit }) {
  const entries = items.flatMap(({ name, history }) =>
    history.map(entry => ({ ...entry, name })),
  );
  return {
    headers: [
      'Date',
      'Service',
      `Odometer (${distanceUnit})`,
      `Cost (${currency})`,
      'Note',
    ],
    records: sortByDate(entries),
    getCells: entry => [
      entry.date,
      entry.name,
      roundTo(entry.odometer, 2),
      entry.cost,
      entry.note,
    ],
  };
}
