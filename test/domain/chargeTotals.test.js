import {
  getGasCostPerKwh,
  listRecentMonths,
  sumMonths,
  summarizeMonth,
} from '../../src/domain/chargeTotals';
import { splitByMonth } from '../../src/utils/splitByMonth';
import { buildSession, buildVehicle } from '../support/records';

const groupSessionsByMonth = sessions =>
  splitByMonth(sessions).map(summarizeMonth);

test('30 kWh for 6.00 saves 6.00 at 4 mi/kWh, 30 mpg and 3.00/gal', () => {
  const settings = {
    distanceUnit: 'mi',
    volumeUnit: 'gal',
    gasPrice: 3,
    gasEfficiency: 30,
  };
  const gasCostPerKwh = getGasCostPerKwh(
    buildVehicle({ efficiency: 4 }),
    settings,
  );

  const [{ totals }] = groupSessionsByMonth([
    buildSession({ kwh: 30, cost: 6, gasCostPerKwh }),
  ]);

  expect(totals.savings).toBeCloseTo(6);
});

test('sessions are grouped by calendar month', () => {
  const sessions = ['2027-01-01', '2026-12-31', '2026-12-01', '2025-12-15'].map(
    date => buildSession({ date }),
  );

  const months = groupSessionsByMonth(sessions);

  expect(
    months.map(({ month, totals }) => [month, totals.sessionCount]),
  ).toEqual([
    ['2027-01', 1],
    ['2026-12', 2],
    ['2025-12', 1],
  ]);
});

test('lifetime totals add up the months', () => {
  const months = groupSessionsByMonth([
    buildSession({
      date: '2027-01-05',
      kwh: 40,
      cost: 20,
      type: 'DCFC',
      gasCostPerKwh: 0.25,
    }),
    buildSession({ date: '2026-12-05', kwh: 10, cost: 2, gasCostPerKwh: 0.5 }),
  ]);

  expect(sumMonths(months)).toEqual({
    sessionCount: 2,
    kwh: 50,
    cost: 22,
    dcCost: 20,
    savings: -7,
  });
});

test('recent months include those without a session', () => {
  const months = groupSessionsByMonth([
    buildSession({ date: '2026-11-05', cost: 9 }),
  ]);

  expect(
    listRecentMonths(months, '2027-01').map(({ totals }) => totals.cost),
  ).toEqual([0, 0, 0, 9, 0, 0]);
});
