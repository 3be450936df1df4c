import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../src/config/defaults';
import { convertRecords } from '../../../src/domain/convertRecords';
import { createSessionRecords } from '../../../src/domain/csv/completeSessions';
import {
  createServiceTable,
  createSessionTable,
  createTripTable,
} from '../../../src/domain/csv/exportTables';
import { parseChargeSessionCsv } from '../../../src/domain/csv/parseChargeSessionCsv';
import { writeCsv } from '../../../src/domain/csv/writeCsv';
import { runToCompletion } from '../../../src/domain/transfer/steps';
import {
  VEHICLE_ID,
  buildMaintenanceItem,
  buildSession,
  buildTrip,
} from '../../support/records';
import {
  sessionsArbitrary,
  settingsArbitrary,
} from '../../support/transferArbitraries';

const writeTable = (table, decimalSeparator) =>
  runToCompletion(writeCsv(table, decimalSeparator));
const writeSessions = (
  sessions,
  settings = DEFAULT_SETTINGS,
  decimalSeparator = '.',
) => writeTable(createSessionTable(sessions, settings), decimalSeparator);
const omitIds = sessions => sessions.map(session => ({ ...session, id: '' }));

test('sessions are written with a byte order mark, CRLF and units in the headers', () => {
  const session = buildSession({
    date: '2026-03-14',
    location: 'Plaza, east',
    startPct: 0,
    endPct: 80,
    odometer: 1200,
  });

  expect(writeSessions([session])).toBe(
    '\uFEFFDate,Energy (kWh),Cost ($),Type,Location,Start charge (%),End charge (%),Odometer (mi),Note,Gas cost per kWh ($)\r\n' +
      '2026-03-14,30,6,Level 2,"Plaza, east",0,80,1200,,0.4\r\n',
  );
});

test('trips are written in the units of the settings, with a plain negative temperature', () => {
  const trips = [
    buildTrip({ date: '2026-03-14', distance: 100, kwhUsed: 30, tempC: -20 }),
  ];

  expect(writeTable(createTripTable(trips, DEFAULT_SETTINGS))).toBe(
    '\uFEFFDate,Distance (mi),Energy used (kWh),Efficiency (mi/kWh),Temperature (°F),Note\r\n2026-03-14,100,30,3.33,-4,\r\n',
  );
});

test('the service history of all items is written newest first', () => {
  const buildEntry = (date, cost) => ({
    id: date,
    date,
    odometer: 900,
    cost,
    note: null,
  });
  const items = [
    buildMaintenanceItem({
      name: 'Wipers',
      history: [buildEntry('2026-01-05', null)],
    }),
    buildMaintenanceItem({
      name: 'Tires',
      history: [buildEntry('2026-03-14', 40.5)],
    }),
  ];

  expect(writeTable(createServiceTable(items, DEFAULT_SETTINGS), ',')).toBe(
    '\uFEFFDate;Service;Odometer (mi);Cost ($);Note\r\n2026-03-14;Tires;900;40,5;\r\n2026-01-05;Wipers;900;;\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@sum', "'=x"])(
  'the note %s is written as text',
  note => {
    expect(writeSessions([buildSession({ note })])).toContain(`,'${note},`);
  },
);

test('an export that could not be imported again is refused', () => {
  const sessions = new Array(200_001).fill(buildSession());

  expect(() => writeSessions(sessions)).toThrow('limit of 200,000 rows');
});

test('export then import returns equal sessions, across unit systems', () => {
  const property = fc.property(
    sessionsArbitrary,
    settingsArbitrary,
    fc.constantFrom('.', ','),
    fc.constantFrom('mi', 'km'),
    (sessions, settings, decimalSeparator, distanceUnit) => {
      const parsed = parseChargeSessionCsv(
        writeSessions(sessions, settings, decimalSeparator),
        {
          distanceUnit,
          logCurrency: settings.currency,
        },
      );
      const records = runToCompletion(
        createSessionRecords(
          parsed.sessions,
          { vehicleId: VEHICLE_ID, gasCostPerKwh: 99 },
          () => '',
        ),
      );

      expect(records).toEqual(
        omitIds(
          convertRecords(
            'chargeSessions',
            sessions,
            settings.distanceUnit,
            distanceUnit,
          ),
        ),
      );
    },
  );

  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('importing an export into the same log adds nothing', () => {
  const property = fc.property(sessionsArbitrary, loggedSessions => {
    const { summary } = parseChargeSessionCsv(writeSessions(loggedSessions), {
      loggedSessions,
    });

    expect(summary.duplicateCount).toBe(loggedSessions.length);
  });

  fc.assert(property, { seed: 7, numRuns: 50 });
});
