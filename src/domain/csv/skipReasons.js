import { EARLIEST_LOG_DATE, NUMBER_LIMITS } from '../../config/limits';
import { formatNumber } from '../../utils/formatNumber';

/** The user-facing reasons for which a row is not imported. */
export const SKIP_REASONS = {
  noDateColumn: 'Choose the column that holds the date of each session.',
  noEnergyColumn:
    'No column says that it holds energy. If one has the kWh of each session, choose it.',
  volumeColumn:
    'This column holds liters or gallons, which cannot be imported as kWh.',
  meterColumn:
    'This column holds meter readings. Also choose the column for "Meter at start", so that the difference is imported.',
  splitEnergy:
    'The energy is split over several columns, such as peak and off-peak. Add a column named "Total kWh" in your spreadsheet, or choose the one part to import.',
  extraCells: 'More cells than the header has',
  totalsRow: 'A total, not a session',
  noDate: 'No date',
  invalidDate: 'The date cannot be read',
  futureDate: 'The date is in the future',
  earlyDate: `The date is before ${EARLIEST_LOG_DATE.slice(0, 4)}`,
  otherVehicle: 'Another vehicle',
  otherCountry: 'Another country',
  otherCurrency: 'Another currency',
  fuel: 'Fuel, not electricity',
  noEnergy: 'No energy was charged',
  invalidEnergy: 'The energy is not a number of kWh',
  negativeEnergy: 'The energy is negative',
  excessiveEnergy: `More than ${formatNumber(NUMBER_LIMITS.energyKwh.max)} kWh`,
  invalidCost: 'The cost cannot be read',
  negativeCost: 'The cost is negative',
  excessiveCost: 'The cost is too large',
  duplicate: 'Already in your log',
};

export function describeUnmatchedFee(amount) {
  return `No energy, only a fee of ${formatNumber(amount, 2)}`;
}
