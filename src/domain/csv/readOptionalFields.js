/** The fields that never cause a row to be skipped. A value that is unusable becomes null. */
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  NUMBER_LIMITS,
} from '../../config/limits';
import { convertDistance } from '../units';
import { findDistanceUnit } from './headerText';
import { resolveNumber } from './numberCells';
import { getCell } from './readEntries';
import { parseChargeType, parseTextCell } from './textCells';

const UNIT_PATTERNS = {
  startPct: /^%?$/,
  endPct: /^%?$/,
  odometer: /^(?:km|mi|miles)?$/,
  gasCostPerKwh: /^$/,
};

/** Returns a function that adds the optional fields of an entry to its `{ date, kwh, cost }`. */
export function createSessionBuilder(columns, separatorByRole, options) {
  const { distanceUnit } = options;
  const headerDistanceUnit = findDistanceUnit(
    columns.odometer?.normalizedHeader ?? '',
  );
  const typeByCell = new Map();

  function readNumber(entry, role) {
    const reading = entry[role];
    return reading &&
      reading.value >= 0 &&
      UNIT_PATTERNS[role].test(reading.unit)
      ? resolveNumber(reading, separatorByRole[role])
      : null;
  }

  function readType({ row }) {
    const cell = getCell(row, columns.type);
    if (!typeByCell.has(cell)) {
      typeByCell.set(cell, parseChargeType(cell));
    }
    return typeByCell.get(cell);
  }

  /** A value between 0 and 1 may be a fraction or a percentage, so it is not used. */
  function readPercent(entry, role) {
    const value = readNumber(entry, role);
    const isUsable =
      value !== null && value <= 100 && (value === 0 || value >= 1);
    return isUsable ? Math.round(value) : null;
  }

  function readOdometer(entry) {
    const value = readNumber(entry, 'odometer');
    if (value === null) {
      return null;
    }
    const { unit } = entry.odometer;
    const fileUnit = (unit && findDistanceUnit(unit)) || headerDistanceUnit;
    // The limit is compared in miles, because a switch to km can take a stored value above it.
    const miles = convertDistance(value, fileUnit ?? 'mi', 'mi');
    if (Math.round(miles) > NUMBER_LIMITS.odometer.max) {
      return null;
    }
    return fileUnit && distanceUnit
      ? convertDistance(value, fileUnit, distanceUnit)
      : value;
  }

  return function buildSession(entry, { date, kwh, cost }) {
    const endPct = readPercent(entry, 'endPct');
    const startPct = readPercent(entry, 'startPct');
    const hasValidPercents =
      entry.startPct && entry.endPct
        ? startPct !== null && endPct !== null && endPct > startPct
        : true;
    return {
      date,
      kwh,
      cost,
      type: readType(entry),
      location: parseTextCell(
        getCell(entry.row, columns.location),
        MAX_NAME_LENGTH,
      ),
      startPct: hasValidPercents ? startPct : null,
      endPct: hasValidPercents ? endPct : null,
      odometer: readOdometer(entry),
      note: parseTextCell(getCell(entry.row, columns.note), MAX_NOTE_LENGTH),
      gasCostPerKwh: readNumber(entry, 'gasCostPerKwh'),
    };
  };
}
