/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { summarizeMonth } from '../../src/domain/chargeTotals';
import { getMaintenanceStatus } from '../../src/domain/maintenanceStatus';
import {
  addMonthsToDate,
  countDaysBetween,
  formatDate,
  isLocalDate,
  listMonthsUpTo,
  toLocalDate,
} from '../../src/utils/dates';
import { buildMaintenanceItem, buildSession } from '../support/records';

const SAVE_TIME = new Date('2026-04-30T21:30:00-05:00');

test.each([
  ['America/Chicago', '2026-04-30'],
  ['Pacific/Auckland', '2026-05-01'],
])('the local date of an instant in %s is %s', (timeZone, expected) => {
  global.setTimeZone(timeZone);
  expect(toLocalDate(SAVE_TIME)).toBe(expected);
});

test('a session saved at 21:30 in Chicago stays in April in Auckland', () => {
  global.setTimeZone('America/Chicago');
  const session = buildSession({ date: toLocalDate(SAVE_TIME) });

  global.setTimeZone('Pacific/Auckland');

  const { month } = summarizeMonth([session]);
  expect([formatDate(session.date), formatDate(month, 'MMMM')]).toEqual([
    'Apr 30, 2026',
    'April',
  ]);
});

describe.each(['America/Chicago', 'America/Santiago', 'Pacific/Auckland'])(
  'in %s',
  timeZone => {
    beforeEach(() => global.setTimeZone(timeZone));

    test('the first of a month is formatted as that day', () => {
      expect(formatDate('2026-03-01')).toBe('Mar 1, 2026');
    });

    test('adding months clamps to the end of the month', () => {
      expect(addMonthsToDate('2026-08-31', 6)).toBe('2027-02-28');
    });

    test('days are counted across daylight saving changes', () => {
      expect(countDaysBetween('2026-01-01', '2026-07-01')).toBe(181);
    });

    test('recent months continue across the new year', () => {
      expect(listMonthsUpTo('2027-01', 3)).toEqual([
        '2026-11',
        '2026-12',
        '2027-01',
      ]);
    });

    test.each([
      ['2027-01-28', 'ok'],
      ['2027-01-29', 'soon'],
      ['2027-02-28', 'due'],
    ])('on %s an item due on 2027-02-28 is %s', (today, expected) => {
      const item = buildMaintenanceItem({
        intervalMonths: 6,
        lastDoneDate: '2026-08-31',
      });
      expect(getMaintenanceStatus(item, { today, odometer: 0 })).toBe(expected);
    });
  },
);

test.each(['2027-02-29', '2026-04-31', '2026-13-01', '2026-1-5', 20260105])(
  '%p is not a local date',
  value => {
    expect(isLocalDate(value)).toBe(false);
  },
);
