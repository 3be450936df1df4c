import { calculateChargeLimit } from '../../../src/domain/calculators/chargeLimit';
import { calculateChargingCost } from '../../../src/domain/calculators/chargingCost';
import { calculateChargingTime } from '../../../src/domain/calculators/chargingTime';
import { estimateTaperedChargeHours } from '../../../src/domain/calculators/dcTaper';
import { describeFinishTime } from '../../../src/domain/calculators/finishTime';

describe('calculateChargingCost', () => {
  const values = {
    usableBatteryKwh: 75,
    startPct: 20,
    endPct: 80,
    elecPrice: 0.15,
    chargingEfficiencyPct: 90,
  };

  test('45 kWh into the battery takes 50 kWh from the wall', () => {
    expect(calculateChargingCost(values)).toMatchObject({
      batteryEnergyKwh: 45,
      wallEnergyKwh: 50,
    });
  });

  test('the price applies to the energy from the wall', () => {
    expect(calculateChargingCost(values).cost).toBeCloseTo(7.5);
  });

  test('range comes from the energy into the battery', () => {
    expect(calculateChargingCost({ ...values, efficiency: 3.6 })).toMatchObject(
      {
        rangeAdded: expect.closeTo(162),
        costPerDistance: expect.closeTo(0.0463, 4),
      },
    );
  });

  test('there is no range without an efficiency', () => {
    expect(calculateChargingCost(values)).toMatchObject({
      rangeAdded: null,
      costPerDistance: null,
    });
  });
});

describe('calculateChargingTime', () => {
  const ac = {
    current: 'AC',
    usableBatteryKwh: 75,
    startPct: 20,
    endPct: 80,
    onboardChargerKw: 11,
    acChargerKw: 11,
  };
  const dc = {
    ...ac,
    current: 'DC',
    startPct: 10,
    maxDcKw: 150,
    dcChargerKw: 150,
  };

  test.each([
    [7.4, 6.757, 'charger'],
    [11, 4.545, 'both'],
    [22, 4.545, 'car'],
  ])(
    'an 11 kW car at %d kW takes %d hours, limited by %s',
    (acChargerKw, expectedHours, limitedBy) => {
      expect(calculateChargingTime({ ...ac, acChargerKw })).toMatchObject({
        hours: expect.closeTo(expectedHours, 3),
        limitedBy,
      });
    },
  );

  test('AC does not slow down above 80%', () => {
    expect(
      calculateChargingTime({ ...ac, startPct: 80, endPct: 100 }).hours,
    ).toBeCloseTo(1.515, 3);
  });

  test.each([
    [10, 80, 23.33],
    [10, 100, 34.44],
    [90, 100, 5.56],
  ])(
    'DC at 150 kW from %d to %d percent takes %d minutes',
    (startPct, endPct, expectedMinutes) => {
      expect(
        calculateChargingTime({ ...dc, startPct, endPct }).hours * 60,
      ).toBeCloseTo(expectedMinutes);
    },
  );

  test('DC power ignores the AC limit', () => {
    expect(calculateChargingTime({ ...dc, dcChargerKw: 350 }).powerKw).toBe(
      150,
    );
  });

  test('a 250 kW car takes 14 minutes by the formula and has an allowance of 20', () => {
    const { hours, allowanceHours } = calculateChargingTime({
      ...dc,
      maxDcKw: 250,
      dcChargerKw: 350,
    });

    expect([hours * 60, allowanceHours * 60]).toEqual([
      expect.closeTo(14, 1),
      expect.closeTo(20, 1),
    ]);
  });

  test('there is no allowance when the curve is faster than the formula', () => {
    expect(
      calculateChargingTime({ ...dc, dcChargerKw: 50 }).allowanceHours,
    ).toBeNull();
  });
});

describe('estimateTaperedChargeHours', () => {
  const charge = {
    batteryKwh: 75,
    maxDcKw: 250,
    chargerKw: 50,
    startPct: 10,
    endPct: 80,
  };

  test('a charger below the whole curve gives constant power at 95% efficiency', () => {
    expect(estimateTaperedChargeHours(charge)).toBeCloseTo(52.5 / 47.5, 6);
  });

  test('power that falls linearly from 41 to 19 kW gives the closed-form integral', () => {
    const expectedHours = (10 * Math.log(41 / 19)) / (41 - 19) / 0.95;

    expect(
      estimateTaperedChargeHours({
        batteryKwh: 100,
        maxDcKw: 100,
        chargerKw: 350,
        startPct: 90,
        endPct: 100,
      }),
    ).toBeCloseTo(expectedHours, 3);
  });

  test.each([10, 5])('a charge from 10 to %d percent takes no time', endPct => {
    expect(estimateTaperedChargeHours({ ...charge, endPct })).toBe(0);
  });
});

test.each([
  [0.5, { time: '10:30 PM', day: 'today' }],
  [4.55, { time: '2:33 AM', day: 'tomorrow' }],
  [35, { time: '9:00 AM', day: 'Jan 12' }],
])(
  'describeFinishTime %d hours after 10 PM on January 10 is %j',
  (hours, expectedFinish) => {
    expect(describeFinishTime(new Date(2027, 0, 10, 22), hours)).toEqual(
      expectedFinish,
    );
  },
);

describe('calculateChargeLimit', () => {
  const car = { usableBatteryKwh: 75, efficiency: 3.5, hasLfpBattery: false };

  test('42 miles use 16% and allow 4 days between charges', () => {
    expect(calculateChargeLimit({ ...car, dailyDistance: 42 })).toMatchObject({
      dailyPct: expect.closeTo(16),
      dayCount: 4,
      rangeAboveReserve: 183.75,
    });
  });

  test.each([
    [183.75, 'withReserve'],
    [184, 'withoutReserve'],
    [210, 'withoutReserve'],
    [211, 'aboveLimit'],
    [262.5, 'aboveLimit'],
    [263, 'aboveFullCharge'],
  ])('%d of 262.5 miles is %s', (dailyDistance, expectedFit) => {
    expect(calculateChargeLimit({ ...car, dailyDistance }).fit).toBe(
      expectedFit,
    );
  });

  test('an LFP battery has a limit of 100%', () => {
    expect(
      calculateChargeLimit({ ...car, hasLfpBattery: true, dailyDistance: 230 }),
    ).toMatchObject({
      limitPct: 100,
      fit: 'withReserve',
    });
  });
});
