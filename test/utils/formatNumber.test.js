import {
  formatCount,
  formatMoney,
  formatTrimmedNumber,
  formatUnitPrice,
} from '../../src/utils/formatNumber';

test.each([
  [1234.5, '$', '$1,234.50'],
  [-3, '€', '-€3.00'],
  [-0.004, '$', '$0.00'],
  [1.005, '$', '$1.01'],
  [7.5, 'CHF', 'CHF\u00A07.50'],
  [7.5, 'A$', 'A$7.50'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [100, '100'],
  [42.5, '42.5'],
  [999.96, '1,000'],
])('trims %d to %s', (value, expected) => {
  expect(formatTrimmedNumber(value)).toBe(expected);
});

test.each([
  [0.2, '$0.20'],
  [0.2244, '$0.224'],
])('formats the unit price %d as %s', (price, expected) => {
  expect(formatUnitPrice(price, '$')).toBe(expected);
});

test('a count of one has a singular noun', () => {
  expect([1, 3].map(count => formatCount(count, 'session'))).toEqual([
    '1 session',
    '3 sessions',
  ]);
});
