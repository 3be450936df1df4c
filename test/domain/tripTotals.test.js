import {
  groupTripsByTemperature,
  shouldOfferMeasuredEfficiency,
  sumTrips,
} from '../../src/domain/tripTotals';
import { getEfficiencyTrend } from '../../src/domain/tripTrend';
import { addDaysToDate } from '../../src/utils/dates';
import { buildTrip, buildVehicle } from '../support/records';

/** Returns trips newest first, `dayStep` days apart, from 2027-01-10 back. */
function buildTripSeries(tripCount, dayStep) {
  return Array.from({ length: tripCount }, (_, index) =>
    buildTrip({
      date: addDaysToDate('2027-01-10', -Math.floor(index * dayStep)),
    }),
  );
}

test('10 mi on 1 kWh and 300 mi on 100 kWh average 3.07 mi/kWh', () => {
  const totals = sumTrips([
    buildTrip({ distance: 10, kwhUsed: 1 }),
    buildTrip({ distance: 300, kwhUsed: 100 }),
  ]);

  expect(totals).toEqual({
    tripCount: 2,
    distance: 310,
    kwhUsed: 101,
    efficiency: expect.closeTo(3.07, 2),
  });
});

test('the efficiency of no trips is null', () => {
  expect(sumTrips([]).efficiency).toBeNull();
});

describe('groupTripsByTemperature', () => {
  test('a temperature on a bound belongs to the warmer band', () => {
    const trips = [-0.1, 0, 9.9, 30].map(tempC => buildTrip({ tempC }));

    expect(
      groupTripsByTemperature(trips).map(band => [
        band.minC,
        band.maxC,
        band.totals.tripCount,
      ]),
    ).toEqual([
      [-Infinity, 0, 1],
      [0, 10, 2],
      [30, Infinity, 1],
    ]);
  });

  test('a trip without a temperature is in no band', () => {
    expect(groupTripsByTemperature([buildTrip({ tempC: null })])).toEqual([]);
  });
});

test.each([
  ['is offered after three trips', { tripCount: 3, efficiency: 3.5 }, true],
  ['is not offered after two trips', { tripCount: 2, efficiency: 3.5 }, false],
  [
    'is not offered when it equals the saved one',
    { tripCount: 3, efficiency: 4.01 },
    false,
  ],
  [
    'is not offered when it is implausible',
    { tripCount: 3, efficiency: 40 },
    false,
  ],
])('the measured efficiency %s', (description, totals, isExpected) => {
  expect(
    shouldOfferMeasuredEfficiency(
      totals,
      buildVehicle({ efficiency: 4 }),
      'mi',
    ),
  ).toBe(isExpected);
});

describe('getEfficiencyTrend', () => {
  test('a short log has one point per trip, oldest first', () => {
    const trips = [
      buildTrip({ date: '2027-01-10', distance: 90, kwhUsed: 30 }),
      buildTrip({ date: '2026-06-01', distance: 120, kwhUsed: 30 }),
    ];

    expect(getEfficiencyTrend(trips)).toEqual({
      period: 'trip',
      points: [
        { date: '2026-06-01', efficiency: 4 },
        { date: '2027-01-10', efficiency: 3 },
      ],
    });
  });

  test.each([
    [0.1, 'day', 10, '2027-01-10'],
    [1, 'week', 15, '2027-01-04'],
    [5, 'month', 17, '2027-01-01'],
    [20, 'quarter', 23, '2027-01-01'],
    [50, 'year', 15, '2027-01-01'],
  ])(
    '100 trips %d days apart are aggregated by %s into %d points',
    (dayStep, expectedPeriod, pointCount, lastDate) => {
      const { period, points } = getEfficiencyTrend(
        buildTripSeries(100, dayStep),
      );

      expect([period, points.length, points.at(-1).date]).toEqual([
        expectedPeriod,
        pointCount,
        lastDate,
      ]);
    },
  );

  test('an aggregated point is total distance ÷ total kWh', () => {
    const trips = [
      buildTrip({ distance: 400, kwhUsed: 200 }),
      ...buildTripSeries(30, 0),
    ];

    expect(getEfficiencyTrend(trips).points).toEqual([
      { date: '2027-01-10', efficiency: 4000 / 1100 },
    ]);
  });
});
