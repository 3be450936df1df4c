import { parseChargeSessionCsv } from '../../../src/domain/csv/parseChargeSessionCsv';
import { buildSession } from '../../support/records';

const parseRows = (rows, options) =>
  parseChargeSessionCsv(
    ['Date,kWh,Cost,Location', ...rows].join('\n'),
    options,
  );
const listCosts = ({ sessions }) => sessions.map(session => session.cost);

const buildLogged = fields =>
  buildSession({
    date: '2026-03-01',
    kwh: 30,
    cost: 6,
    location: 'Home',
    ...fields,
  });

test('two equal sessions on one day both stay', () => {
  expect(
    parseRows(['2026-03-01,30,6,Home', '2026-03-01,30,6,Home']).sessions,
  ).toHaveLength(2);
});

test('one logged session accounts for one of two equal rows', () => {
  const rows = ['2026-03-01,30,6,Home', '2026-03-01,30,6,Home'];

  expect(parseRows(rows, { loggedSessions: [buildLogged()] })).toMatchObject({
    sessions: [{ kwh: 30 }],
    skippedRows: [{ reason: 'Already in your log' }],
  });
});

test.each([
  ['its location was edited', '2026-03-01,30,6,Garage'],
  ['its cost was edited', '2026-03-01,30,7,Home'],
  ['its cost was filled in', '2026-03-01,30,,'],
])('a logged session is recognized after %s', (description, row) => {
  expect(
    parseRows([row], { loggedSessions: [buildLogged()] }).sessions,
  ).toEqual([]);
});

test('the same energy at another place and cost is a new session', () => {
  expect(
    listCosts(
      parseRows(['2026-03-01,30,15,Plaza'], {
        loggedSessions: [buildLogged()],
      }),
    ),
  ).toEqual([15]);
});

test('the exact match is the duplicate, wherever it is in the file', () => {
  const rows = ['2026-03-01,30,9,Home', '2026-03-01,30,6,Home'];

  expect(
    listCosts(parseRows(rows, { loggedSessions: [buildLogged()] })),
  ).toEqual([9]);
});
