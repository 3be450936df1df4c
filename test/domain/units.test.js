import {
  convertDistance,
  convertGasSettings,
  convertTemperature,
  formatConsumption,
  getGasCostPerDistance,
} from '../../src/domain/units';

const US_GAS = { volumeUnit: 'gal', gasPrice: 3.5, gasEfficiency: 30 };

test('a price per gallon converts to a price per liter', () => {
  expect(convertGasSettings(US_GAS, 'L').gasPrice).toBeCloseTo(0.925, 3);
});

test('mpg converts to its reciprocal in L/100km', () => {
  expect(convertGasSettings(US_GAS, 'L').gasEfficiency).toBeCloseTo(7.84, 2);
});

test.each([
  ['mi', 'gal'],
  ['mi', 'L'],
  ['km', 'gal'],
  ['km', 'L'],
])(
  '12,000 miles of gas cost 1,400 in %s and %s',
  (distanceUnit, volumeUnit) => {
    const costPerDistance = getGasCostPerDistance({
      ...convertGasSettings(US_GAS, volumeUnit),
      distanceUnit,
      volumeUnit,
    });
    expect(
      costPerDistance * convertDistance(12000, 'mi', distanceUnit),
    ).toBeCloseTo(1400, 6);
  },
);

test.each([
  [14, 'F', 'C', -10],
  [20, 'C', 'F', 68],
])('%d °%s in °%s is %d', (value, fromUnit, toUnit, expected) => {
  expect(convertTemperature(value, fromUnit, toUnit)).toBeCloseTo(expected);
});

test.each([
  ['km', '15.6 kWh/100 km'],
  ['mi', null],
])('the consumption text for 6.4 %s/kWh is %p', (distanceUnit, expected) => {
  expect(formatConsumption(6.4, distanceUnit)).toBe(expected);
});
