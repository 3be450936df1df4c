import { parseChargeSessionCsv } from '../../../src/domain/csv/parseChargeSessionCsv';
import { readFixture } from '../../support/fixtures';

function listSessions(text, options) {
  return parseChargeSessionCsv(text, options).sessions.map(
    ({ date, kwh, cost }) => [date, kwh, cost],
  );
}

test.each([
  [
    'evcc-english.csv',
    [
      ['2026-11-30', 30.625, 8.575],
      ['2026-11-19', 14.5, 2.03],
      ['2026-11-08', 6, null],
    ],
  ],
  [
    'evcc-german.csv',
    [
      ['2026-05-22', 28.5, 9.12],
      ['2026-04-30', 11.375, 3.64],
    ],
  ],
  [
    'go-e.csv',
    [
      ['2026-06-02', 19.204, null],
      ['2026-06-09', 37.25, null],
    ],
  ],
  [
    'tesla.csv',
    [
      ['2026-10-31', 36.25, 19.95],
      ['2026-10-04', 20, 7.6],
    ],
  ],
])('%s is read without any choice', (fileName, expectedSessions) => {
  expect(listSessions(readFixture(`csv/${fileName}`))).toEqual(
    expectedSessions,
  );
});

test('the evcc layout also gives the location, the percentages and the odometer', () => {
  const { sessions } = parseChargeSessionCsv(
    readFixture('csv/evcc-english.csv'),
  );

  expect(sessions[0]).toMatchObject({
    location: 'Carport',
    startPct: 28,
    endPct: 72,
    odometer: 21430,
  });
});

test.each(['spritmonitor.csv', 'lubelogger.csv', 'fuelio-petrol.csv'])(
  '%s gets no energy column automatically',
  fileName => {
    const result = parseChargeSessionCsv(readFixture(`csv/${fileName}`));

    expect(result).toMatchObject({
      sessions: [],
      columnProblem: { role: 'energy' },
    });
  },
);

test('the LubeLogger layout is read once its energy column is chosen', () => {
  expect(
    listSessions(readFixture('csv/lubelogger.csv'), { columns: { energy: 2 } }),
  ).toEqual([
    ['2026-02-03', 27.5, 8.25],
    ['2026-02-11', 44, 25.96],
  ]);
});

test('the Spritmonitor layout gives its electricity rows and not its petrol row', () => {
  expect(
    listSessions(readFixture('csv/spritmonitor.csv'), {
      columns: { energy: 3 },
    }),
  ).toEqual([
    ['2026-07-21', 52.3, 30.86],
    ['2026-07-05', 33.45, 10.04],
  ]);
});

test('a column of liters imports nothing even when it is chosen', () => {
  const result = parseChargeSessionCsv(readFixture('csv/fuelio-petrol.csv'), {
    columns: { energy: 2 },
  });

  expect(result.sessions).toEqual([]);
  expect(result.columnProblem.message).toMatch('liters');
});

test.each([
  [
    'watt-hours',
    'Plugged in,Energy Charged (Wh),Cost (£),Savings (£)\n14 Sep 2026,24310,1.70,4.9',
    24.31,
    1.7,
  ],
  [
    'pence',
    'Consumption (kwh), Cost Inc. Tax (p), Standing Charge Inc. Tax (p), Start\n3.5, 24.5, 1.0, 2026-09-14T00:30:00+01:00',
    3.5,
    0.245,
  ],
  [
    'net and gross amounts',
    'Rechnungsdatum;Ladebeginn;Energie in kWh;Betrag netto;Betrag brutto\n01.10.2026;14.09.2026, 14:02 Uhr;45,1;22,37 €;26,62 €',
    45.1,
    26.62,
  ],
  ['a price per kWh', 'Date,kWh,Price per kWh\n2026-09-14,30,0.25', 30, 7.5],
  ['a price in cents per kWh', 'Datum;kWh;ct/kWh\n14.09.2026;30;32', 30, 9.6],
  ['a "Price" that is per kWh', 'Date,kWh,Price\n2026-09-14,30,0.25', 30, 7.5],
  [
    'two meter readings',
    'Datum;Zählerstand alt (kWh);Zählerstand neu (kWh)\n14.09.2026;1.000,1;1.030,4',
    30.3,
    null,
  ],
  [
    'an end date first',
    'End,Start,Energy\n2026-09-15 06:00,2026-09-14 22:00,30',
    30,
    null,
  ],
  [
    'a start time without a date',
    'Start time,Date,kWh\n18:00,2026-09-14,30',
    30,
    null,
  ],
])('a file with %s is read', (description, text, kwh, cost) => {
  expect(listSessions(text)).toEqual([['2026-09-14', kwh, cost]]);
});

test.each([
  'Amount',
  'Verbrauch',
  'Power (kW)',
  'kWh/100km',
  'Price/kWh',
  'Meter reading (kWh)',
  'Battery capacity (kWh)',
])('a column named "%s" is not proposed as the energy', header => {
  expect(
    parseChargeSessionCsv(`Date,${header}\n2026-09-14,30`).columns.energy,
  ).toBeUndefined();
});

test('a chosen column of meter readings asks for the reading at the start', () => {
  const result = parseChargeSessionCsv('Date,Meter (kWh)\n2026-09-14,1030', {
    columns: { energy: 1 },
  });

  expect(result).toMatchObject({
    sessions: [],
    columnProblem: { role: 'meterStart' },
  });
});

test('a proposed column can be turned off', () => {
  expect(
    listSessions('Date,kWh,Cost\n2026-09-14,30,6', { columns: { cost: null } }),
  ).toEqual([['2026-09-14', 30, null]]);
});

test('a file without a header is read once its energy column is chosen', () => {
  expect(
    listSessions('2026-09-14;12,5\n2026-09-15;8', { columns: { energy: 1 } }),
  ).toEqual([
    ['2026-09-14', 12.5, null],
    ['2026-09-15', 8, null],
  ]);
});
