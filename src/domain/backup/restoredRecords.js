import {
  MAX_CURRENCY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  NUMBER_LIMITS,
} from '../../config/limits';
import { RECORD_SHAPES, findInvalidField } from '../recordShapes';
import { limitText } from '../transfer/limitText';

const MAX_LENGTH_BY_FIELD = {
  currency: MAX_CURRENCY_LENGTH,
  name: MAX_NAME_LENGTH,
  make: MAX_NAME_LENGTH,
  model: MAX_NAME_LENGTH,
  location: MAX_NAME_LENGTH,
  note: MAX_NOTE_LENGTH,
};

/** Upper limits of the fields that no unit switch changes. RECORD_SHAPES has only lower limits. */
const MAX_VALUE_BY_FIELD = {
  kwh: NUMBER_LIMITS.energyKwh.max,
  kwhUsed: NUMBER_LIMITS.energyKwh.max,
  cost: NUMBER_LIMITS.cost.max,
  startPct: NUMBER_LIMITS.percent.max,
  endPct: NUMBER_LIMITS.percent.max,
  intervalMonths: NUMBER_LIMITS.intervalMonths.max,
  usableBatteryKwh: NUMBER_LIMITS.batteryKwh.max,
};

/** Returns the name of the first field that is invalid or above its limit, or undefined. */
export function findUnusableField(collectionName, record) {
  const shape = RECORD_SHAPES[collectionName];
  return (
    findInvalidField(record, shape) ??
    Object.keys(MAX_VALUE_BY_FIELD).find(
      name => name in shape && record[name] > MAX_VALUE_BY_FIELD[name],
    )
  );
}

/** Returns a copy of a valid record with only its known fields, and with text within its limit. */
export function cleanRecord(collectionName, record) {
  const copy = {};
  for (const name in RECORD_SHAPES[collectionName]) {
    copy[name] = cleanField(name, record[name]);
  }
  return copy;
}

function cleanField(name, value) {
  if (name === 'history') {
    return value.map(({ id, date, odometer, cost, note }) => ({
      id,
      date,
      odometer,
      cost,
      note: cleanField('note', note),
    }));
  }
  const maxLength = MAX_LENGTH_BY_FIELD[name];
  return maxLength && value !== null ? limitText(value, maxLength) : value;
}
