/** fast-check arbitraries of user data as the app's forms and unit switches can leave it. */
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/config/defaults';
import { addDaysToDate } from '../../src/utils/dates';
import { sortByDate } from '../../src/utils/records';
import { buildSession, buildTrip } from './records';

const TEXT_PARTS = [
  ',',
  ';',
  '"',
  '\n',
  '\r\n',
  '\t',
  "'",
  '=',
  '+',
  '-',
  '@',
  '1',
  ' ',
  'é',
  '\u{1F50C}',
  'Total',
  'N/A',
];

const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_PARTS), { maxLength: 8 })
  .map(parts => parts.join('').trim() || null);

const dateArbitrary = fc
  .nat(3000)
  .map(dayCount => addDaysToDate('2018-01-01', dayCount));

/** Covers short decimals, which can look like grouped thousands, and full-precision values. */
function createNumberArbitrary(min, max) {
  return fc.oneof(
    fc
      .integer({ min: Math.ceil(min * 1000), max: max * 1000 })
      .map(value => value / 1000),
    fc.double({ min: Math.max(min, 1e-9), max, noNaN: true }),
  );
}

const percentsArbitrary = fc.record({
  startPct: fc.option(fc.integer({ min: 0, max: 49 })),
  endPct: fc.option(fc.integer({ min: 50, max: 100 })),
});

const sessionArbitrary = fc
  .tuple(
    percentsArbitrary,
    fc.record({
      date: dateArbitrary,
      kwh: createNumberArbitrary(0.001, 500),
      cost: createNumberArbitrary(0, 2000),
      type: fc.constantFrom('L1', 'L2', 'DCFC'),
      location: textArbitrary,
      odometer: fc.option(createNumberArbitrary(0, 900_000)),
      note: textArbitrary,
      gasCostPerKwh: createNumberArbitrary(0, 5),
    }),
  )
  .map(([percents, fields]) => buildSession({ ...percents, ...fields }));

const tripArbitrary = fc
  .record({
    date: dateArbitrary,
    distance: createNumberArbitrary(0.1, 2000),
    kwhUsed: createNumberArbitrary(0.1, 500),
    tempC: fc.option(fc.integer({ min: -40, max: 50 })),
    note: textArbitrary,
  })
  .map(buildTrip);

export const sessionsArbitrary = fc
  .array(sessionArbitrary, { minLength: 1 })
  .map(sortByDate);

export const tripsArbitrary = fc.array(tripArbitrary).map(sortByDate);

export const settingsArbitrary = fc
  .record({
    distanceUnit: fc.constantFrom('mi', 'km'),
    volumeUnit: fc.constantFrom('gal', 'L'),
    temperatureUnit: fc.constantFrom('F', 'C'),
    currency: fc.constantFrom('$', '€', 'CHF', 'kr', 'P', 'EUR', 'лв', '=;"'),
  })
  .map(fields => ({ ...DEFAULT_SETTINGS, ...fields }));
