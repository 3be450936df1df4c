import fc from 'fast-check';
import { readBackup } from '../../../src/domain/backup/readBackup';
import { writeBackup } from '../../../src/domain/backup/writeBackup';
import { runToCompletion } from '../../../src/domain/transfer/steps';
import { createRepository } from '../../../src/services/repository';
import { createAppStore } from '../../../src/store/createAppStore';
import {
  clearUserData,
  commitChange,
  loadUserData,
} from '../../../src/store/storageThunks';
import { backupRestored } from '../../../src/store/userDataReducer';
import { readFixture } from '../../support/fixtures';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  buildMaintenanceItem,
  buildSession,
  buildVehicle,
} from '../../support/records';
import { createStorageWith, readStoredData } from '../../support/storedData';
import {
  sessionsArbitrary,
  settingsArbitrary,
  tripsArbitrary,
} from '../../support/transferArbitraries';

const BACKUP_TEXT = readFixture('backup-version-1.json');
const BACKUP = JSON.parse(BACKUP_TEXT);

const readText = text => runToCompletion(readBackup(text));
const writeText = data => runToCompletion(writeBackup(data, BACKUP.createdAt));
const editBackup = collections =>
  JSON.stringify({ ...BACKUP, data: { ...BACKUP.data, ...collections } });
const restoreWith = collections => readText(editBackup(collections)).data;

describe('frozen files', () => {
  test('a backup of version 1 opens whole', () => {
    expect(readText(BACKUP_TEXT)).toMatchObject({
      createdAt: '2027-01-10T09:30:00.000Z',
      data: BACKUP.data,
    });
  });

  test('storage entries of format 1 load whole', async () => {
    const storage = createMemoryStorage({
      entries: JSON.parse(readFixture('storage-format-1.json')),
    });

    const { data, problems } = await createRepository(storage).load();

    expect(problems).toEqual({});
    expect(data).toMatchObject(BACKUP.data);
  });
});

test('backup, reset and restore return equal data', async () => {
  const property = fc.asyncProperty(
    settingsArbitrary,
    sessionsArbitrary,
    tripsArbitrary,
    async (settings, chargeSessions, trips) => {
      const data = { ...BACKUP.data, settings, chargeSessions, trips };
      const storage = await createStorageWith(data);
      const store = createAppStore(storage);
      await store.dispatch(loadUserData());

      const text = writeText(store.getState().data);
      await store.dispatch(clearUserData());
      await store.dispatch(commitChange(backupRestored(readText(text).data)));

      // The generated logs can earn achievements on top of the restored ones.
      expect(await readStoredData(storage)).toEqual({
        ...data,
        achievements: expect.arrayContaining(data.achievements),
      });
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 50 });
});

test('a log that spans several batches is written whole', () => {
  const chargeSessions = Array.from({ length: 1001 }, () => buildSession());

  expect(
    readText(writeText({ ...BACKUP.data, chargeSessions })).data.chargeSessions,
  ).toEqual(chargeSessions);
});

test('a byte order mark from a text editor is accepted', () => {
  expect(readText(`\uFEFF${BACKUP_TEXT}`).data.vehicles).toHaveLength(2);
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'The file is empty'],
    ['a truncated backup', BACKUP_TEXT.slice(0, -20), 'incomplete'],
    ['a CSV file', 'Date,kWh\n2026-03-14,30', 'not an Ohmward backup'],
    ['foreign JSON', '{"version":1,"data":{}}', 'not an Ohmward backup'],
    ['JSON null', 'null', 'not an Ohmward backup'],
    [
      'a newer version',
      JSON.stringify({ ...BACKUP, version: 2 }),
      'newer version',
    ],
    [
      'a backup without data',
      JSON.stringify({ ...BACKUP, data: null }),
      'damaged',
    ],
    [
      'a missing collection',
      editBackup({ trips: undefined }),
      'its trips are missing',
    ],
    [
      'missing settings',
      editBackup({ settings: undefined }),
      'settings record',
    ],
    [
      'an invalid record',
      editBackup({
        chargeSessions: [buildSession(), buildSession({ kwh: '30' })],
      }),
      'charging session 2 has no valid "kwh"',
    ],
    [
      'a value above its limit',
      editBackup({ chargeSessions: [buildSession({ endPct: 140 })] }),
      '"endPct"',
    ],
    [
      'too many entries',
      editBackup({ trips: new Array(200_001).fill(0) }),
      'limit of 200,000 rows',
    ],
  ])('%s is refused with its cause', (description, text, message) => {
    expect(() => readText(text)).toThrow(message);
  });

  test('a backup with too many entries is not written', () => {
    const chargeSessions = new Array(200_000).fill(buildSession());

    expect(() => writeText({ ...BACKUP.data, chargeSessions })).toThrow(
      'limit of 200,000 rows',
    );
  });

  test('a backup is measured in bytes, not characters, before it is written', () => {
    const chargeSessions = new Array(60_000).fill(
      buildSession({ note: '€'.repeat(500) }),
    );

    expect(() => writeText({ ...BACKUP.data, chargeSessions })).toThrow(
      'limit of 100 MB',
    );
  });
});

test('a log of several batches is written whole', () => {
  const chargeSessions = Array.from({ length: 600 }, (_, index) =>
    buildSession({ id: `session-${index}` }),
  );

  const text = writeText({ ...BACKUP.data, chargeSessions });

  expect(JSON.parse(text).data.chargeSessions).toEqual(chargeSessions);
});

describe('an edited backup', () => {
  test('has its logs sorted newest first', () => {
    const { trips } = restoreWith({ trips: [...BACKUP.data.trips].reverse() });

    expect(trips).toEqual(BACKUP.data.trips);
  });

  test('keeps records with a repeated ID, under distinct IDs', () => {
    const { chargeSessions } = restoreWith({
      chargeSessions: ['a', 'a', 'a-1'].map(id => buildSession({ id })),
    });

    expect(new Set(chargeSessions.map(session => session.id)).size).toBe(3);
  });

  test('keeps one bookmark of a section', () => {
    const [bookmark] = BACKUP.data.bookmarks;

    expect(
      restoreWith({ bookmarks: [bookmark, { ...bookmark, id: 'other' }] })
        .bookmarks,
    ).toEqual([bookmark]);
  });

  test.each([
    [true, [true, false]],
    [false, [false, true]],
  ])(
    'has one active vehicle when every isActive is %s',
    (isActive, expectedFlags) => {
      const { vehicles } = restoreWith({
        vehicles: ['a', 'b'].map(id => buildVehicle({ id, isActive })),
      });

      expect(vehicles.map(vehicle => vehicle.isActive)).toEqual(expectedFlags);
    },
  );

  test('takes the last service from the newest history entry', () => {
    const history = [...BACKUP.data.maintenanceItems[0].history].reverse();

    const { maintenanceItems } = restoreWith({
      maintenanceItems: [buildMaintenanceItem({ history })],
    });

    expect(maintenanceItems).toMatchObject([
      { lastDoneDate: '2026-11-02', lastDoneOdometer: 28900 },
    ]);
  });

  test('has long text cut to its limit', () => {
    const { chargeSessions } = restoreWith({
      chargeSessions: [buildSession({ note: 'x'.repeat(501) })],
    });

    expect(chargeSessions[0].note).toHaveLength(500);
  });

  test('loses unknown fields', () => {
    const { vehicles } = restoreWith({
      vehicles: [buildVehicle({ photo: 'data' })],
    });

    expect(vehicles).toEqual([buildVehicle()]);
  });

  test('keeps records whose vehicle is missing', () => {
    expect(restoreWith({ vehicles: [] }).chargeSessions).toEqual(
      BACKUP.data.chargeSessions,
    );
  });
});
