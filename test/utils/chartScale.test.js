import fc from 'fast-check';
import { createLinearScale, getAxisTicks } from '../../src/utils/chartScale';

describe('getAxisTicks', () => {
  test.each([
    ['a range', [78.5, 100], [70, 80, 90, 100]],
    ['one value', [50], [45, 50, 55]],
    ['equal values', [50, 50], [45, 50, 55]],
    ['only zeros', [0, 0], [0, 0.5, 1]],
    ['negative values', [-28, -3], [-30, -20, -10, 0]],
    ['both signs', [-864, 1500], [-1000, 0, 1000, 2000]],
    ['fractions', [0.1, 0.4], [0.1, 0.2, 0.3, 0.4]],
  ])('encloses %s in round ticks', (description, values, expectedTicks) => {
    expect(getAxisTicks(values)).toEqual(expectedTicks);
  });

  test('any amounts give 2 to 5 ascending ticks that enclose them', () => {
    const amount = fc.integer().map(cents => cents / 100);
    fc.assert(
      fc.property(fc.array(amount, { minLength: 1 }), values => {
        const ticks = getAxisTicks(values);

        expect([2, 3, 4, 5]).toContain(ticks.length);
        expect(ticks.slice(1).every((tick, index) => tick > ticks[index])).toBe(
          true,
        );
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
      }),
      { seed: 3 },
    );
  });
});

describe('createLinearScale', () => {
  test('maps a domain with negative values to a descending range', () => {
    expect([-10, 0, 30].map(createLinearScale([-10, 30], [100, 0]))).toEqual([
      100, 75, 0,
    ]);
  });

  test('maps a domain of one value to the middle of the range', () => {
    expect(createLinearScale([5, 5], [0, 100])(5)).toBe(50);
  });
});
