import { calculateRealRange } from '../../../src/domain/calculators/realRange';
import { calculateRoadTrip } from '../../../src/domain/calculators/roadTrip';

describe('calculateRealRange', () => {
  const values = {
    usableBatteryKwh: 75,
    efficiency: 3.5,
    temperature: 20,
    temperatureUnit: 'C',
    speed: 55,
    distanceUnit: 'mi',
  };

  test.each([
    [40, 1],
    [20, 1],
    [5, 0.825],
    [-10, 0.65],
    [-40, 0.65],
  ])('the temperature factor at %d °C is %d', (temperature, expectedFactor) => {
    expect(
      calculateRealRange({ ...values, temperature }).temperatureFactor,
    ).toBeCloseTo(expectedFactor, 6);
  });

  test.each([
    [30, 'mi', 1],
    [55, 'mi', 1],
    [100, 'mi', 0.55],
    [110, 'km', 0.87],
  ])(
    'the speed factor at %d %s/h is %d',
    (speed, distanceUnit, expectedFactor) => {
      expect(
        calculateRealRange({ ...values, speed, distanceUnit }).speedFactor,
      ).toBeCloseTo(expectedFactor);
    },
  );

  test('the factors multiply: 32 °F at 70 mph leaves 171 of 262.5 miles', () => {
    expect(
      calculateRealRange({
        ...values,
        temperature: 32,
        temperatureUnit: 'F',
        speed: 70,
      }).range,
    ).toBeCloseTo(171.06);
  });

  test.each([
    [13, 'cold'],
    [14, null],
    [89.6, null],
    [90, 'heat'],
  ])('the extreme at %d °F is %s', (temperature, expectedExtreme) => {
    expect(
      calculateRealRange({ ...values, temperature, temperatureUnit: 'F' })
        .extreme,
    ).toBe(expectedExtreme);
  });
});

describe('calculateRoadTrip', () => {
  /** The range is 240, the first leg 216 and later legs 168. */
  const trip = {
    tripDistance: 500,
    startPct: 100,
    usableBatteryKwh: 75,
    efficiency: 3.2,
    dcChargerKw: 150,
    maxDcKw: 150,
    publicPrice: 0.5,
  };

  test('500 miles add 88.75 kWh in 2 stops, with charging loss in the cost and the time', () => {
    expect(calculateRoadTrip(trip)).toMatchObject({
      stopCount: 2,
      energyKwh: expect.closeTo(88.75),
      cost: expect.closeTo(49.31),
      hours: expect.closeTo(0.657, 3),
    });
  });

  test('the last stop charges only what the last leg needs', () => {
    expect(calculateRoadTrip(trip).stops).toMatchObject([
      { position: 216, arrivalPct: 10, departurePct: expect.closeTo(80) },
      { position: 384, arrivalPct: 10, departurePct: expect.closeTo(58.33) },
    ]);
  });

  test('floating-point error adds no stop: 272 with a range of 170 is 1 stop', () => {
    expect(
      calculateRoadTrip({
        ...trip,
        usableBatteryKwh: 50,
        efficiency: 3.4,
        tripDistance: 272,
      }).stopCount,
    ).toBe(1);
  });

  test('a short trip has no stops and no cost', () => {
    expect(calculateRoadTrip({ ...trip, tripDistance: 24 })).toMatchObject({
      stopCount: 0,
      stops: [],
      cost: 0,
      hours: 0,
      arrivalPct: 90,
    });
  });

  test('a start below the reserve charges before the first leg', () => {
    expect(
      calculateRoadTrip({ ...trip, startPct: 4, tripDistance: 120 }).stops,
    ).toMatchObject([{ position: 0, arrivalPct: 4, departurePct: 60 }]);
  });

  test('the time uses the lower of the two powers', () => {
    expect(calculateRoadTrip({ ...trip, maxDcKw: 50 }).hours).toBeCloseTo(
      1.972,
      3,
    );
  });

  test('the allowance sums the curve time of each stop', () => {
    const twoFullStops = {
      ...trip,
      tripDistance: 552,
      maxDcKw: 250,
      dcChargerKw: 350,
    };

    expect(calculateRoadTrip(twoFullStops).allowanceHours * 60).toBeCloseTo(
      40,
      0,
    );
  });

  describe('with a range of 10 and a distance of 70,009', () => {
    const longTrip = {
      ...trip,
      usableBatteryKwh: 5,
      efficiency: 2,
      tripDistance: 70_009,
    };

    test('the identical stops share one entry', () => {
      expect(calculateRoadTrip(longTrip).stops.map(stop => stop.count)).toEqual(
        [1, 9998, 1],
      );
    });

    test('the totals include every stop', () => {
      expect(calculateRoadTrip(longTrip).energyKwh).toBeCloseTo(35_000);
    });
  });
});
