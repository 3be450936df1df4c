import {
  chargeSessionAdded,
  chargeSessionEdited,
} from '../../src/store/slices/chargeSessionsSlice';
import { vehicleActivated } from '../../src/store/slices/garageSlice';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import {
  vehicleCreated,
  vehicleDeleted,
} from '../../src/store/slices/vehicleEvents';
import { launchStore } from '../support/launchStore';
import {
  VEHICLE_ID,
  buildMaintenanceItem,
  buildSession,
  buildTrip,
  buildVehicle,
} from '../support/records';
import { createStorageWith, readStoredData } from '../support/storedData';

async function launchWith(data) {
  const storage = await createStorageWith({
    vehicles: [buildVehicle()],
    ...data,
  });
  return { storage, ...(await launchStore(storage)) };
}

test('20 concurrent saves store 20 records', async () => {
  const { storage, commit } = await launchWith();

  await Promise.all(
    Array.from({ length: 20 }, () =>
      commit(chargeSessionAdded(buildSession())),
    ),
  );

  expect((await readStoredData(storage)).chargeSessions).toHaveLength(20);
});

test('a failed write leaves the state unchanged', async () => {
  const { storage, commit, getData } = await launchWith();
  const initialData = getData();
  storage.failNextWrite();

  await expect(commit(chargeSessionAdded(buildSession()))).rejects.toThrow(
    'Injected write failure',
  );

  expect(getData()).toBe(initialData);
});

test('a failed achievement write does not fail the save that earned it', async () => {
  const { storage, commit } = await launchWith();
  storage.failNextWrite(1);

  await commit(chargeSessionAdded(buildSession()));

  expect(await readStoredData(storage)).toMatchObject({
    chargeSessions: [{ kwh: 30 }],
    achievements: [],
  });
});

test('an achievement whose write failed unlocks with the next save', async () => {
  const { storage, commit } = await launchWith();
  storage.failNextWrite(1);
  await commit(chargeSessionAdded(buildSession()));

  expect(await commit(chargeSessionAdded(buildSession()))).toMatchObject([
    { id: 'first-charge' },
  ]);
});

test.each([
  [
    'creating a vehicle',
    vehicleCreated({
      vehicle: buildVehicle({ id: 'second' }),
      maintenanceItems: [buildMaintenanceItem()],
    }),
    ['vehicles', 'maintenanceItems'],
  ],
  [
    'deleting a vehicle',
    vehicleDeleted(VEHICLE_ID),
    ['vehicles', 'chargeSessions', 'trips', 'maintenanceItems'],
  ],
  [
    'switching units',
    settingsChanged({ distanceUnit: 'km' }),
    ['settings', 'vehicles', 'trips'],
  ],
])('%s is one write', async (_, action, collectionNames) => {
  const { storage, commit } = await launchWith({ trips: [buildTrip()] });
  storage.writtenKeyLists.length = 0;

  await commit(action);

  expect(storage.writtenKeyLists).toEqual([
    collectionNames.map(name => `ohmward:${name}`),
  ]);
});

test('a unit switch converts every stored distance, unrounded', async () => {
  const entry = {
    id: 'entry',
    date: '2026-05-01',
    odometer: 1000,
    cost: null,
    note: null,
  };
  const { storage, commit } = await launchWith({
    vehicles: [
      buildVehicle({ ratedRange: 1000, efficiency: 1, odometer: 1000 }),
    ],
    chargeSessions: [buildSession({ odometer: 1000 })],
    trips: [buildTrip({ distance: 1000 })],
    maintenanceItems: [
      buildMaintenanceItem({
        intervalDistance: 1000,
        lastDoneDate: entry.date,
        lastDoneOdometer: 1000,
        history: [entry],
      }),
    ],
  });

  await commit(settingsChanged({ distanceUnit: 'km' }));

  const km = expect.closeTo(1609.344, 9);
  expect(await readStoredData(storage)).toMatchObject({
    vehicles: [{ ratedRange: km, efficiency: 1.609344, odometer: km }],
    chargeSessions: [{ odometer: km }],
    trips: [{ distance: km }],
    maintenanceItems: [
      {
        intervalDistance: km,
        lastDoneOdometer: km,
        history: [{ odometer: km }],
      },
    ],
  });
});

describe('the active vehicle', () => {
  const vehicles = ['first', 'second', 'third'].map(id =>
    buildVehicle({ id, isActive: id === 'first' }),
  );

  test.each([
    ['activating another', vehicleActivated('second'), 'second'],
    ['deleting it', vehicleDeleted('first'), 'third'],
    ['deleting another', vehicleDeleted('third'), 'first'],
    [
      'creating another',
      vehicleCreated({
        vehicle: buildVehicle({ id: 'fourth' }),
        maintenanceItems: [],
      }),
      'first',
    ],
  ])('after %s', async (_, action, expectedId) => {
    const { commit, getData } = await launchWith({ vehicles });

    await commit(action);

    expect(
      getData().vehicles.filter(vehicle => vehicle.isActive),
    ).toMatchObject([{ id: expectedId }]);
  });
});

describe('an odometer of 10,000', () => {
  test.each([
    [12000, 12000],
    [9000, 10000],
    [null, 10000],
  ])('after a session reading of %p is %d', async (odometer, expected) => {
    const { commit, getData } = await launchWith();

    await commit(chargeSessionAdded(buildSession({ odometer })));

    expect(getData().vehicles[0].odometer).toBe(expected);
  });

  test('is not raised by an edit that leaves a mistyped reading untouched', async () => {
    const session = buildSession({ odometer: 100000 });
    const { commit, getData } = await launchWith({ chargeSessions: [session] });

    await commit(
      chargeSessionEdited({
        id: session.id,
        vehicleId: VEHICLE_ID,
        changes: { cost: 7 },
      }),
    );

    expect(getData().vehicles[0].odometer).toBe(10000);
  });
});

test('a session whose date is edited moves to its position in the log', async () => {
  const chargeSessions = ['2026-03-01', '2026-02-01', '2026-01-01'].map(date =>
    buildSession({ id: date, date }),
  );
  const { commit, getData } = await launchWith({ chargeSessions });

  await commit(
    chargeSessionEdited({
      id: '2026-03-01',
      vehicleId: VEHICLE_ID,
      changes: { date: '2026-01-15' },
    }),
  );

  expect(getData().chargeSessions.map(session => session.date)).toEqual([
    '2026-02-01',
    '2026-01-15',
    '2026-01-01',
  ]);
});
