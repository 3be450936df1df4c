import fc from 'fast-check';
import { calculateChargingCost } from '../../../src/domain/calculators/chargingCost';
import { calculateEvVsGas } from '../../../src/domain/calculators/evVsGas';
import { calculateRoadTrip } from '../../../src/domain/calculators/roadTrip';
import { calculateTotalCost } from '../../../src/domain/calculators/totalCost';

const KM_PER_MILE = 1.609344;
const LITERS_PER_GALLON = 3.78541;

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

const usValuesArbitrary = fc.record({
  annualDistance: createRange(100, 100_000),
  tripDistance: createRange(1, 5000),
  efficiency: createRange(0.5, 8),
  usableBatteryKwh: createRange(5, 250),
  elecPrice: createRange(0, 2),
  publicPrice: createRange(0, 2),
  publicSharePct: fc.integer({ min: 0, max: 100 }),
  gasPrice: createRange(0.5, 15),
  gasEfficiency: createRange(5, 100),
  startPct: fc.integer({ min: 0, max: 99 }),
  yearCount: fc.integer({ min: 1, max: 15 }),
});

const FIXED_VALUES = {
  endPct: 100,
  chargingEfficiencyPct: 90,
  dcChargerKw: 150,
  maxDcKw: 150,
  purchasePrice: 40_000,
  gasCarPrice: 35_000,
};

/** Converts miles and gallons without the code under test. */
function convertValues(usValues, distanceUnit, volumeUnit) {
  const distanceScale = distanceUnit === 'km' ? KM_PER_MILE : 1;
  const literValues = {
    gasPrice: usValues.gasPrice / LITERS_PER_GALLON,
    gasEfficiency:
      (100 * LITERS_PER_GALLON) / (usValues.gasEfficiency * KM_PER_MILE),
  };
  return {
    ...FIXED_VALUES,
    ...usValues,
    ...(volumeUnit === 'L' && literValues),
    annualDistance: usValues.annualDistance * distanceScale,
    tripDistance: usValues.tripDistance * distanceScale,
    efficiency: usValues.efficiency * distanceScale,
    distanceUnit,
    volumeUnit,
  };
}

function calculateAmounts(values) {
  const { ev, gas } = calculateTotalCost(values);
  return [
    calculateChargingCost(values).cost,
    calculateRoadTrip(values).cost,
    calculateEvVsGas(values).yearlySaving,
    ev.total,
    gas.total,
  ];
}

test.each([
  ['mi', 'L'],
  ['km', 'gal'],
  ['km', 'L'],
])(
  '%s with %s gives the same money as mi with gal',
  (distanceUnit, volumeUnit) => {
    fc.assert(
      fc.property(usValuesArbitrary, usValues => {
        const expectedAmounts = calculateAmounts(
          convertValues(usValues, 'mi', 'gal'),
        );

        expect(
          calculateAmounts(convertValues(usValues, distanceUnit, volumeUnit)),
        ).toEqual(expectedAmounts.map(amount => expect.closeTo(amount, 3)));
      }),
      { seed: 3 },
    );
  },
);
