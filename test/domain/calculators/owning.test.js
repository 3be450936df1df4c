import { calculateBatteryDegradation } from '../../../src/domain/calculators/batteryDegradation';
import { calculateEvVsGas } from '../../../src/domain/calculators/evVsGas';
import { calculateLevel2Payback } from '../../../src/domain/calculators/level2Payback';
import { calculateTotalCost } from '../../../src/domain/calculators/totalCost';

const DRIVING = {
  annualDistance: 12_000,
  efficiency: 3.5,
  elecPrice: 0.18,
  gasPrice: 3.2,
  gasEfficiency: 30,
  distanceUnit: 'mi',
  volumeUnit: 'gal',
};

describe('calculateEvVsGas', () => {
  test('12,000 mi at 3.50/gal, 30 mpg, 4 mi/kWh and 0.15/kWh save 950', () => {
    expect(
      calculateEvVsGas({
        ...DRIVING,
        gasPrice: 3.5,
        efficiency: 4,
        elecPrice: 0.15,
      }).yearlySaving,
    ).toBeCloseTo(950);
  });

  test('L/100km is a reciprocal: 15,000 km at 6 L/100km save 870', () => {
    const values = {
      annualDistance: 15_000,
      gasEfficiency: 6,
      gasPrice: 1.8,
      efficiency: 6,
      elecPrice: 0.3,
      distanceUnit: 'km',
      volumeUnit: 'L',
    };

    expect(calculateEvVsGas(values).yearlySaving).toBeCloseTo(870);
  });

  test('a public share of 20% at 0.50 raises the average price to 0.244', () => {
    expect(
      calculateEvVsGas({ ...DRIVING, publicSharePct: 20, publicPrice: 0.5 }),
    ).toMatchObject({
      averagePrice: expect.closeTo(0.244, 6),
      yearlySaving: expect.closeTo(443.43),
    });
  });

  test('the saving is negative above the break-even price', () => {
    expect(calculateEvVsGas({ ...DRIVING, elecPrice: 0.5 })).toMatchObject({
      breakEvenPrice: expect.closeTo(0.373, 3),
      yearlySaving: expect.closeTo(-434.29),
    });
  });
});

describe('calculateTotalCost', () => {
  const ev = {
    ...DRIVING,
    yearCount: 5,
    purchasePrice: 40_000,
    maintenance: 700,
    insurance: 1800,
  };

  test('the total is the price plus energy, maintenance and insurance for each year', () => {
    expect(calculateTotalCost(ev).ev).toMatchObject({
      energy: expect.closeTo(3085.71),
      maintenance: 3500,
      insurance: 9000,
      total: expect.closeTo(55_585.71),
    });
  });

  test('the incentive is subtracted once', () => {
    expect(calculateTotalCost({ ...ev, incentive: 7500 }).ev.total).toBeCloseTo(
      48_085.71,
    );
  });

  test('blank running costs count as 0', () => {
    expect(
      calculateTotalCost({ ...ev, maintenance: null, insurance: null }).ev
        .total,
    ).toBeCloseTo(43_085.71);
  });

  test('there is no comparison without a gas car price', () => {
    expect(calculateTotalCost(ev)).toMatchObject({
      gas: null,
      comparison: null,
    });
  });

  test('the gas car has its own running costs', () => {
    const values = {
      ...ev,
      gasCarPrice: 35_000,
      gasMaintenance: 1200,
      gasInsurance: 1600,
    };

    expect(calculateTotalCost(values).gas.total).toBeCloseTo(55_400);
  });

  test.each([
    [5500, 1000, 'gas', 6],
    [5000, 1000, 'gas', 5],
    [15_001, 1000, 'gas', null],
    [5000, 0, 'gas', null],
    [5000, -100, 'gas', null],
    [-2500, -1000, 'ev', 3],
    [-2500, 1000, 'ev', null],
    [0, 1000, 'ev', null],
    [0, 0, null, null],
  ])(
    'an extra price of %d and a yearly saving of %d give initiallyCheaper %s and breakEvenYear %s',
    (extraPrice, yearlySaving, initiallyCheaper, breakEvenYear) => {
      // Energy and maintenance are 1,280 a year for both cars, so only insurance differs.
      const values = {
        ...ev,
        elecPrice: 0,
        maintenance: 1280,
        gasCarPrice: 40_000 - extraPrice,
        gasInsurance: 1800 + yearlySaving,
      };

      expect(calculateTotalCost(values).comparison).toEqual({
        initiallyCheaper,
        breakEvenYear,
      });
    },
  );
});

describe('calculateLevel2Payback', () => {
  const values = {
    installCost: 1500,
    monthlyKwh: 300,
    publicPrice: 0.5,
    elecPrice: 0.18,
  };

  test('a saving of 96 a month repays 1,500 in 15.625 months', () => {
    expect(calculateLevel2Payback(values)).toMatchObject({
      monthlySaving: expect.closeTo(96),
      monthCount: expect.closeTo(15.625, 6),
    });
  });

  test.each([0.18, 0.1])('a public price of %d has no payback', publicPrice => {
    expect(
      calculateLevel2Payback({ ...values, publicPrice }).monthCount,
    ).toBeNull();
  });
});

describe('calculateBatteryDegradation', () => {
  const values = { firstYearLossPct: 3, laterYearLossPct: 1.5, yearCount: 8 };

  test.each([
    [0, 100],
    [1, 97],
    [8, 87.3],
    [15, 78.5],
  ])('the capacity in year %d is %d', (year, expectedPct) => {
    expect(
      calculateBatteryDegradation(values).capacityPctByYear[year],
    ).toBeCloseTo(expectedPct, 1);
  });

  test('energy and range shrink with the capacity', () => {
    expect(
      calculateBatteryDegradation({
        ...values,
        usableBatteryKwh: 75,
        ratedRange: 300,
      }),
    ).toMatchObject({
      remainingKwh: expect.closeTo(65.4, 1),
      remainingRange: expect.closeTo(261.8, 1),
    });
  });
});
