import fc from 'fast-check';
import { convertRecords } from '../../src/domain/convertRecords';
import { getDefaultMaintenanceItems } from '../../src/domain/maintenanceDefaults';
import {
  assessMaintenanceItem,
  assessMaintenanceItems,
  getMaintenanceStatus,
} from '../../src/domain/maintenanceStatus';
import { addDaysToDate } from '../../src/utils/dates';
import {
  COMBINED_ITEM,
  DATE_ITEM,
  DISTANCE_ITEM,
} from '../support/maintenanceItems';
import { buildMaintenanceItem } from '../support/records';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };
const KM_PER_MILE = 1.609344;

describe('getMaintenanceStatus', () => {
  test.each([
    ['2026-12-10', 'ok'],
    ['2026-12-11', 'soon'],
    ['2027-01-09', 'soon'],
    ['2027-01-10', 'due'],
    ['2027-01-11', 'due'],
  ])(
    'on %s, an item that is due on 2027-01-10 is %s',
    (today, expectedStatus) => {
      expect(getMaintenanceStatus(DATE_ITEM, { today, odometer: 10000 })).toBe(
        expectedStatus,
      );
    },
  );

  test.each([
    [16749, 'ok'],
    [16750, 'soon'],
    [17499, 'soon'],
    [17500, 'due'],
    [17501, 'due'],
  ])(
    'at odometer %d, an item that is due at 17,500 is %s',
    (odometer, expectedStatus) => {
      expect(
        getMaintenanceStatus(DISTANCE_ITEM, { today: '2026-02-01', odometer }),
      ).toBe(expectedStatus);
    },
  );

  test.each([
    ['2026-02-01', 17500, 'due'],
    ['2027-01-10', 10000, 'due'],
    ['2027-01-01', 17500, 'due'],
    ['2027-01-10', 17000, 'due'],
    ['2026-02-01', 17000, 'soon'],
    ['2027-01-01', 10000, 'soon'],
  ])(
    'the worse of date %s and odometer %d gives %s',
    (today, odometer, expectedStatus) => {
      expect(getMaintenanceStatus(COMBINED_ITEM, { today, odometer })).toBe(
        expectedStatus,
      );
    },
  );

  test.each([
    ['2026-01-10', 'ok'],
    ['2026-02-02', 'ok'],
    ['2026-02-03', 'soon'],
  ])(
    'on %s, a one-month item that is due on 2026-02-10 is %s',
    (today, expectedStatus) => {
      const item = { ...DATE_ITEM, intervalMonths: 1 };
      expect(getMaintenanceStatus(item, { today, odometer: 10000 })).toBe(
        expectedStatus,
      );
    },
  );

  test('an item that has never been done is due', () => {
    expect(
      getMaintenanceStatus(buildMaintenanceItem(), {
        today: '2027-01-10',
        odometer: 0,
      }),
    ).toBe('due');
  });

  test('a service at odometer 0 counts as a record', () => {
    const item = { ...DISTANCE_ITEM, lastDoneOdometer: 0 };
    expect(
      getMaintenanceStatus(item, { today: '2026-02-01', odometer: 100 }),
    ).toBe('ok');
  });

  test('an item without a last reading or a history uses its date', () => {
    const item = {
      intervalMonths: 12,
      intervalDistance: 7500,
      lastDoneDate: '2026-01-10',
      lastDoneOdometer: null,
    };
    expect(
      getMaintenanceStatus(item, { today: '2026-02-01', odometer: 27000 }),
    ).toBe('ok');
  });

  test('an item done today at the current reading is ok for every interval', () => {
    fc.assert(
      fc.property(
        fc.nat(3650),
        fc.integer({ min: 1, max: 240 }),
        fc.double({ min: 0.01, max: 500000, noNaN: true }),
        fc.double({ min: 0, max: 5000000, noNaN: true }),
        (dayCount, intervalMonths, intervalDistance, odometer) => {
          const today = addDaysToDate('2020-01-01', dayCount);
          const item = {
            intervalMonths,
            intervalDistance,
            lastDoneDate: today,
            lastDoneOdometer: odometer,
          };
          expect(getMaintenanceStatus(item, { today, odometer })).toBe('ok');
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [6750, 'soon'],
    [7500, 'due'],
  ])(
    'exactly %d of 7,500 mi is still %s after a switch to km',
    (drivenMiles, expectedStatus) => {
      fc.assert(
        fc.property(fc.nat(500000), lastDoneOdometer => {
          const [item] = convertRecords(
            'maintenanceItems',
            [{ ...DISTANCE_ITEM, lastDoneOdometer }],
            'mi',
            'km',
          );
          const odometer = (lastDoneOdometer + drivenMiles) * KM_PER_MILE;
          expect(
            getMaintenanceStatus(item, { today: '2026-02-01', odometer }),
          ).toBe(expectedStatus);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

test('2026-08-31 plus 6 months is due on 2027-02-28', () => {
  const item = { ...DATE_ITEM, intervalMonths: 6, lastDoneDate: '2026-08-31' };

  const { deadlines } = assessMaintenanceItem(item, {
    today: '2027-01-10',
    odometer: 0,
  });

  expect(deadlines[0].dueAt).toBe('2027-02-28');
});

test('items sort as overdue, without a record, soon, then ok by the time left', () => {
  const items = [
    {
      ...DATE_ITEM,
      name: 'not driven',
      intervalMonths: null,
      intervalDistance: 5000,
      lastDoneOdometer: 13650,
    },
    { ...DATE_ITEM, name: '24 months left', intervalMonths: 36 },
    { ...DISTANCE_ITEM, name: '3,850 mi left at 10 mi a day' },
    { ...DATE_ITEM, name: '6 months left', intervalMonths: 18 },
    { ...DATE_ITEM, name: 'soon', lastDoneDate: '2026-01-20' },
    buildMaintenanceItem({ name: 'no record' }),
    { ...DATE_ITEM, name: 'overdue', intervalMonths: 6 },
  ];

  const assessments = assessMaintenanceItems(items, {
    today: '2027-01-10',
    odometer: 13650,
  });

  expect(assessments.map(({ item }) => item.name)).toEqual([
    'overdue',
    'no record',
    'soon',
    '6 months left',
    '3,850 mi left at 10 mi a day',
    '24 months left',
    'not driven',
  ]);
});

test.each([
  ['mi', 7500],
  ['km', 12000],
])(
  'the default items in %s rotate the tires every %d',
  (distanceUnit, tireDistance) => {
    const intervals = getDefaultMaintenanceItems(distanceUnit).map(item => [
      item.name,
      item.intervalMonths,
      item.intervalDistance,
    ]);

    expect(intervals).toEqual([
      ['Tire rotation', 12, tireDistance],
      ['Cabin air filter', 24, null],
      ['Brake fluid', 24, null],
      ['Wiper blades', 12, null],
      ['12V battery check', 12, null],
      ['Coolant check', 12, null],
    ]);
  },
);
