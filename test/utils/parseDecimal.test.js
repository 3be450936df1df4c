import fc from 'fast-check';
import { formatInputNumber, formatNumber } from '../../src/utils/formatNumber';
import { parseDecimal } from '../../src/utils/parseDecimal';

test.each([
  ['18,4', 3, 18.4],
  ['18.4', 2, 18.4],
  ['12,000', 2, 12000],
  ['12.000', 2, 12000],
  ['12,000', 0, 12000],
  ['7,125', 3, 7.125],
  ['0,125', 2, 0.125],
  ['1234,567', 2, 1234.567],
  ['1,234.5', 3, 1234.5],
  ['1.234,5', 3, 1234.5],
  ['1,234,567', 3, 1234567],
  ['12 000', 3, 12000],
  ["12'000.50", 2, 12000.5],
  [' 42 ', 2, 42],
  ['.5', 2, 0.5],
  ['5.', 2, 5],
  ['-10', 1, -10],
  ['\u221210', 1, -10],
  ['-0', 1, 0],
])(
  'reads "%s" with %d fraction digits as %d',
  (text, maxFractionDigits, expected) => {
    expect(parseDecimal(text, { maxFractionDigits })).toBe(expected);
  },
);

test.each([
  '',
  '  ',
  '1e3',
  '0x10',
  '12 kWh',
  '1.2.3',
  '1,23,4',
  '1,234,5',
  '.',
  '-',
  '1 2',
  'Infinity',
])('returns null for "%s"', text => {
  expect(parseDecimal(text, { maxFractionDigits: 2 })).toBeNull();
});

test.each([
  ['input text', value => formatInputNumber(value, 2)],
  ['grouped text', value => formatNumber(value, 2)],
])('reads back the %s of any amount', (_, format) => {
  fc.assert(
    fc.property(fc.nat(1e11), cents => {
      expect(parseDecimal(format(cents / 100), { maxFractionDigits: 2 })).toBe(
        cents / 100,
      );
    }),
    { seed: 1 },
  );
});
