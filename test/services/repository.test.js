import fc from 'fast-check';
import { createRepository } from '../../src/services/repository';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildSession, buildTrip, buildVehicle } from '../support/records';
import { createStorageWith, readStoredData } from '../support/storedData';

const MAX_VALUE_BYTES = 512 * 1024;
const TRIPS_KEY = 'ohmward:trips';

async function loadRepository(storage) {
  const repository = createRepository(storage);
  return { repository, ...(await repository.load()) };
}

function buildSessions(count, fields) {
  return Array.from({ length: count }, () => buildSession(fields));
}

test('a short collection is one versioned value under its own key', async () => {
  const trip = buildTrip();

  const storage = await createStorageWith({ trips: [trip] });

  expect(JSON.parse(storage.values.get(TRIPS_KEY))).toEqual({
    version: 1,
    distanceUnit: 'mi',
    records: [trip],
    chunkNumbers: [],
  });
});

test('a collection that missed a unit switch is converted when it loads', async () => {
  const storage = await createStorageWith({
    trips: [buildTrip({ distance: 100 })],
  });
  const { repository, data } = await loadRepository(storage);
  await repository.save(
    { settings: { ...data.settings, distanceUnit: 'km' } },
    'km',
  );

  expect((await readStoredData(storage)).trips[0].distance).toBeCloseTo(
    160.9344,
    9,
  );
});

describe.each([
  ['truncated JSON', '{"version":1,"records":[{"id":'],
  ['another shape', '[1,2]'],
  [
    'an invalid record',
    '{"version":1,"distanceUnit":"mi","records":[null],"chunkNumbers":[]}',
  ],
  [
    'a missing chunk',
    '{"version":1,"distanceUnit":"mi","records":[],"chunkNumbers":[1]}',
  ],
])('a collection with %s', (_, rawText) => {
  const createStorage = () =>
    createMemoryStorage({ entries: { [TRIPS_KEY]: rawText } });

  test('starts empty and is reported as corrupt', async () => {
    expect(await loadRepository(createStorage())).toMatchObject({
      data: { trips: [] },
      problems: { trips: 'corrupt' },
    });
  });

  test('is still recoverable after the next save', async () => {
    const storage = createStorage();
    const { repository } = await loadRepository(storage);

    await repository.save({ trips: [buildTrip()] }, 'mi');

    expect([...storage.values]).toContainEqual([
      expect.stringMatching(/^ohmward:recovery:\d+:trips$/),
      rawText,
    ]);
  });

  test('is locked when its recovery copy cannot be written', async () => {
    const storage = createStorage();
    storage.failNextWrite();
    const { repository } = await loadRepository(storage);

    await expect(repository.save({ trips: [] }, 'mi')).rejects.toThrow(
      'trips is locked',
    );
  });
});

describe('after a failed read', () => {
  async function loadWithFailedRead(key) {
    const storage = await createStorageWith({
      vehicles: [buildVehicle()],
      trips: [buildTrip()],
    });
    storage.failNextRead(key);
    return { storage, ...(await loadRepository(storage)) };
  }

  test('a write to that collection is refused', async () => {
    const { repository } = await loadWithFailedRead(TRIPS_KEY);
    await expect(repository.save({ trips: [] }, 'mi')).rejects.toMatchObject({
      collectionName: 'trips',
      problem: 'unreadable',
    });
  });

  test('a second load returns the records', async () => {
    const { repository } = await loadWithFailedRead(TRIPS_KEY);
    expect((await repository.load()).data.trips).toHaveLength(1);
  });

  test('records of a vehicle that did not load are kept', async () => {
    const { data } = await loadWithFailedRead('ohmward:vehicles');
    expect(data.trips).toHaveLength(1);
  });
});

test('a record that could not be loaded again is never written', async () => {
  const { repository } = await loadRepository(createMemoryStorage());

  await expect(
    repository.save({ trips: [buildTrip({ distance: NaN })] }, 'mi'),
  ).rejects.toThrow('invalid distance');
});

test('a collection of a newer version is not overwritten', async () => {
  const { repository } = await loadRepository(
    createMemoryStorage({ entries: { [TRIPS_KEY]: '{"version":2}' } }),
  );
  await expect(repository.save({ trips: [] }, 'mi')).rejects.toMatchObject({
    problem: 'newerVersion',
  });
});

test('clear removes recovery keys too, and no key of another owner', async () => {
  const storage = createMemoryStorage({
    entries: { [TRIPS_KEY]: 'corrupt', other: 'value' },
  });
  const { repository } = await loadRepository(storage);

  await repository.clear();

  expect([...storage.values.keys()]).toEqual(['other']);
});

describe('a long collection', () => {
  test.each([
    ['16,000 sessions', () => buildSessions(16_000)],
    [
      'notes of three bytes a character',
      () => buildSessions(600, { note: '電'.repeat(500) }),
    ],
  ])(
    'with %s loads whole from values of at most 512 KiB',
    async (_, createSessions) => {
      const chargeSessions = createSessions();

      const storage = await createStorageWith(
        { chargeSessions },
        { maxValueBytes: MAX_VALUE_BYTES },
      );

      expect(
        JSON.stringify((await readStoredData(storage)).chargeSessions),
      ).toBe(JSON.stringify(chargeSessions));
    },
  );

  test.each([
    ['an insert', sessions => [buildSession(), ...sessions]],
    ['an edit', sessions => sessions.with(3000, buildSession())],
    ['a delete', sessions => sessions.toSpliced(3000, 1)],
  ])('rewrites only its head and one chunk for %s', async (_, change) => {
    const storage = await createStorageWith({
      chargeSessions: buildSessions(6000),
    });
    const { repository, data } = await loadRepository(storage);

    await repository.save(
      { chargeSessions: change(data.chargeSessions) },
      'mi',
    );

    expect(storage.writtenKeyLists.at(-1)).toHaveLength(2);
  });

  test('does not gain a key for each added record', async () => {
    const storage = await createStorageWith({
      chargeSessions: buildSessions(6000),
    });
    const { repository, data } = await loadRepository(storage);
    const initialKeyCount = storage.values.size;

    let sessions = data.chargeSessions;
    for (const session of buildSessions(50)) {
      sessions = [session, ...sessions];
      await repository.save({ chargeSessions: sessions }, 'mi');
    }

    expect(storage.values.size).toBe(initialKeyCount + 1);
  });

  test('leaves no deleted record in storage when it shrinks', async () => {
    const storage = await createStorageWith({
      chargeSessions: buildSessions(6000, { note: 'private' }),
    });
    const { repository } = await loadRepository(storage);

    await repository.save({ chargeSessions: [] }, 'mi');

    expect(
      [...storage.values.values()].filter(text => text.includes('private')),
    ).toEqual([]);
  });

  test('loads in order after any sequence of splices', async () => {
    const splice = fc.record({
      index: fc.nat(1200),
      deleteCount: fc.nat(400),
      insertCount: fc.nat(300),
    });
    const note = 'x'.repeat(500);
    await fc.assert(
      fc.asyncProperty(
        fc.array(splice, { minLength: 3, maxLength: 8 }),
        async splices => {
          const storage = await createStorageWith({
            chargeSessions: buildSessions(1200, { note }),
          });
          const { repository, data } = await loadRepository(storage);
          let sessions = data.chargeSessions;
          for (const { index, deleteCount, insertCount } of splices) {
            sessions = sessions.toSpliced(
              index,
              deleteCount,
              ...buildSessions(insertCount, { note }),
            );
            await repository.save({ chargeSessions: sessions }, 'mi');
          }
          const { chargeSessions } = await readStoredData(storage);
          expect(chargeSessions.map(({ id }) => id)).toEqual(
            sessions.map(({ id }) => id),
          );
        },
      ),
      { seed: 7, numRuns: 25 },
    );
  });
});
