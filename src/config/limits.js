export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CURRENCY_LENGTH = 4;
export const EARLIEST_LOG_DATE = '1990-01-01';

/** The limits of a backup or CSV file, both for reading and for writing. */
export const MAX_FILE_BYTES = 100_000_000;
export const MAX_FILE_ROW_COUNT = 200_000;

/**
 * The accepted values of each kind of number. Without `min`, a value must be above 0.
 * `maxFractionDigits` of 2 or less makes "12,000" and "12.000" mean 12000 (see parseDecimal).
 */
export const NUMBER_LIMITS = {
  batteryKwh: { min: 5, max: 250, maxFractionDigits: 3 },
  powerKw: { min: 1, max: 400, maxFractionDigits: 3 },
  energyKwh: { max: 10_000, maxFractionDigits: 3 },
  percent: { min: 0, max: 100, maxFractionDigits: 0 },
  distance: { max: 500_000, maxFractionDigits: 2 },
  range: { max: 5_000, maxFractionDigits: 2 },
  odometer: { min: 0, max: 5_000_000, maxFractionDigits: 2 },
  efficiency: { max: 50, maxFractionDigits: 3 },
  gasEfficiency: { max: 500, maxFractionDigits: 2 },
  elecPrice: { min: 0, max: 100_000, maxFractionDigits: 4 },
  gasPrice: { max: 1_000_000, maxFractionDigits: 3 },
  cost: { min: 0, max: 1_000_000_000, maxFractionDigits: 2 },
  price: { max: 10_000_000_000, maxFractionDigits: 2 },
  modelYear: { min: 1990, max: 2100, maxFractionDigits: 0 },
  intervalMonths: { min: 1, max: 240, maxFractionDigits: 0 },
  temperatureC: { min: -60, max: 60, maxFractionDigits: 1 },
  temperatureF: { min: -76, max: 140, maxFractionDigits: 1 },
};
