import { DEFAULT_SETTINGS } from '../../../src/config/defaults';
import { createFormatters } from '../../../src/domain/calculators/formatters';

const format = createFormatters(DEFAULT_SETTINGS);

test.each([
  [0, '0 min'],
  [0.001, '1 min'],
  [0.389, '23 min'],
  [1.999, '2 hr'],
  [4.545, '4 hr 33 min'],
])('a duration of %d hours is "%s"', (hours, expectedText) => {
  expect(format.duration(hours)).toBe(expectedText);
});

test.each([
  [0, '$0'],
  [500, '$500'],
  [2500, '$2.5k'],
  [-40_000, '-$40k'],
  [100_000_000, '$100M'],
])('an axis amount of %d is "%s"', (amount, expectedText) => {
  expect(format.axisMoney(amount)).toBe(expectedText);
});
