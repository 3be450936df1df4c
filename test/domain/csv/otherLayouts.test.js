import { parseChargeSessionCsv } from '../../../src/domain/csv/parseChargeSessionCsv';
import { readFixture } from '../../support/fixtures';

const parseFixture = (name, options) =>
  parseChargeSessionCsv(readFixture(`csv/${name}.csv`), options);
const listValues = ({ sessions }, fieldName) =>
  sessions.map(session => session[fieldName]);

describe.each([
  ['station-report', [12.345, 40.125], [2.47, 18.06]],
  ['vehicle-logger', [30.1, 38.5], [9.9, 18]],
  ['network-receipts', [45.2, 30], [25, 11.45]],
  ['wall-unit', [30.1, 22], [7.53, 5.5]],
  ['sheet-accounting', [29.4, 14, 24], [2.21, 0, 18.96]],
  ['sheet-running-totals', [30, 20, 25, 10], [6, 4, 5, 2]],
  ['sheet-monthly-totals', [30.5, 40], [9.76, 23.6]],
  ['sheet-meter', [30, 44], [9.75, 14.3]],
  ['sheet-battery-energy', [40, 45], [null, null]],
])('%s.csv', (name, expectedEnergies, expectedCosts) => {
  test('gives the energy of each session', () => {
    expect(listValues(parseFixture(name), 'kwh')).toEqual(expectedEnergies);
  });

  test('gives the cost of each session', () => {
    expect(listValues(parseFixture(name), 'cost')).toEqual(expectedCosts);
  });
});

test('a "Fast" charger of up to 22 kW is Level 2', () => {
  expect(listValues(parseFixture('sheet-accounting'), 'type')).toEqual([
    'L2',
    'L2',
    'DCFC',
  ]);
});

test('a running total is not proposed in a file that starts with its newest row', () => {
  const result = parseChargeSessionCsv(
    'Date,kWh,Total kWh\n2026-03-12,25,75\n2026-03-09,20,50\n2026-03-04,30,30',
  );

  expect(listValues(result, 'kwh')).toEqual([25, 20, 30]);
});

describe('energy that is split over several columns', () => {
  test('is not imported automatically', () => {
    expect(parseFixture('sheet-tariff-periods')).toMatchObject({
      sessions: [],
      columnProblem: {
        role: 'energy',
        message: expect.stringMatching('split'),
      },
    });
  });

  test('is imported from the part that the user chooses', () => {
    const result = parseFixture('sheet-tariff-periods', {
      columns: { energy: 2 },
    });

    expect(listValues(result, 'kwh')).toEqual([30, 41]);
  });

  test('is imported from a column with the sum', () => {
    const result = parseChargeSessionCsv(
      'Date,Peak kWh,Off-peak kWh,Total kWh\n2026-03-04,2.5,30,32.5',
    );

    expect(listValues(result, 'kwh')).toEqual([32.5]);
  });
});

test('the cost of one tariff period is not taken as the whole cost', () => {
  const result = parseChargeSessionCsv(
    'Date,kWh,Peak cost,Off-peak cost\n2026-03-04,32.5,0.75,2.10',
  );

  expect(listValues(result, 'cost')).toEqual([null]);
});

test('"Fast" alone leaves the type to the user', () => {
  const { sessions } = parseChargeSessionCsv(
    'Date,kWh,Type\n2026-03-02,20,Fast',
  );

  expect(sessions).toMatchObject([{ type: null }]);
});

test.each([
  ['Total March', 0],
  ['Total 2026', 0],
  ['Total Marseille', 1],
])('a dated row at "%s" gives %d sessions', (location, sessionCount) => {
  const { sessions } = parseChargeSessionCsv(
    `Date,Location,kWh\n2026-03-31,${location},20`,
  );

  expect(sessions).toHaveLength(sessionCount);
});

test.each([
  [[20, 45, 61, 90], 0],
  [[20, 45, 31, 50], 4],
])(
  'a lone "Total kWh" column of %j gives %d sessions',
  (values, sessionCount) => {
    const rows = values.map((kwh, index) => `2026-03-1${index},${kwh}`);

    const { sessions } = parseChargeSessionCsv(
      ['Date,Total kWh', ...rows].join('\n'),
    );

    expect(sessions).toHaveLength(sessionCount);
  },
);
