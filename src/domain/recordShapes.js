/**
 * The shape of each stored record, as one predicate per field. These run on every record at launch
 * and on restore, where a yup schema would be too slow.
 */
import { TEXT_SIZE_STEPS } from '../config/typography';
import { isLocalDate } from '../utils/dates';
import { CHARGE_TYPES } from './chargeTypes';

const isText = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isNumber = Number.isFinite;
const isPositive = value => Number.isFinite(value) && value > 0;
const isNonNegative = value => Number.isFinite(value) && value >= 0;
const isTimestamp = value => isText(value) && !Number.isNaN(Date.parse(value));
const allowNull = isValid => value => value === null || isValid(value);
const allowOnly = allowedValues => value => allowedValues.includes(value);

/** Returns the name of the first invalid field of `record`, or undefined when all are valid. */
export function findInvalidField(record, shape) {
  for (const fieldName in shape) {
    if (!shape[fieldName](record?.[fieldName])) {
      return fieldName;
    }
  }
  return undefined;
}

const SERVICE_ENTRY_SHAPE = {
  id: isText,
  date: isLocalDate,
  odometer: isNonNegative,
  cost: allowNull(isNonNegative),
  note: allowNull(isText),
};

export const RECORD_SHAPES = {
  settings: {
    theme: allowOnly(['system', 'light', 'dark']),
    distanceUnit: allowOnly(['mi', 'km']),
    volumeUnit: allowOnly(['gal', 'L']),
    temperatureUnit: allowOnly(['F', 'C']),
    currency: isText,
    elecPrice: isNonNegative,
    gasPrice: isPositive,
    gasEfficiency: isPositive,
    textSizeStep: allowOnly(TEXT_SIZE_STEPS),
    lastBackupAt: allowNull(isTimestamp),
  },
  vehicles: {
    id: isText,
    name: isText,
    make: isText,
    model: isText,
    year: isPositive,
    usableBatteryKwh: isPositive,
    ratedRange: isPositive,
    efficiency: isPositive,
    onboardChargerKw: isPositive,
    maxDcKw: isPositive,
    hasLfpBattery: isBoolean,
    purchasePrice: allowNull(isPositive),
    odometer: isNonNegative,
    isActive: isBoolean,
    createdAt: isTimestamp,
  },
  chargeSessions: {
    id: isText,
    vehicleId: isText,
    date: isLocalDate,
    kwh: isPositive,
    cost: isNonNegative,
    type: allowOnly(Object.keys(CHARGE_TYPES)),
    location: allowNull(isText),
    startPct: allowNull(isNonNegative),
    endPct: allowNull(isNonNegative),
    odometer: allowNull(isNonNegative),
    note: allowNull(isText),
    gasCostPerKwh: isNonNegative,
  },
  trips: {
    id: isText,
    vehicleId: isText,
    date: isLocalDate,
    distance: isPositive,
    kwhUsed: isPositive,
    tempC: allowNull(isNumber),
    note: allowNull(isText),
  },
  maintenanceItems: {
    id: isText,
    vehicleId: isText,
    name: isText,
    intervalMonths: allowNull(isPositive),
    intervalDistance: allowNull(isPositive),
    lastDoneDate: allowNull(isLocalDate),
    lastDoneOdometer: allowNull(isNonNegative),
    history: entries =>
      Array.isArray(entries) &&
      entries.every(entry => !findInvalidField(entry, SERVICE_ENTRY_SHAPE)),
  },
  readingProgress: {
    chapterId: isText,
    maxSectionIndex: isNonNegative,
    scrollPct: isNonNegative,
    completed: isBoolean,
    lastSectionId: isText,
    lastSectionFraction: isNonNegative,
    updatedAt: isTimestamp,
  },
  bookmarks: { id: isText, sectionId: isText, createdAt: isTimestamp },
  quizAttempts: {
    id: isText,
    quizId: isText,
    score: isNonNegative,
    total: isPositive,
    at: isTimestamp,
  },
  roadmapChecks: { stepId: isText, checkedAt: isTimestamp },
  achievements: { id: isText, unlockedAt: isTimestamp },
};

export const COLLECTION_NAMES = Object.keys(RECORD_SHAPES);
