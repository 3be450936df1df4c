/**
 * A model-based test. The model is plain objects that change only when the store acknowledges an
 * operation, and it shares no code with the reducers.
 */
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/config/defaults';
import {
  chargeSessionAdded,
  chargeSessionDeleted,
  chargeSessionEdited,
} from '../../src/store/slices/chargeSessionsSlice';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { tripAdded, tripDeleted } from '../../src/store/slices/tripsSlice';
import {
  EMPTY_USER_DATA,
  backupRestored,
} from '../../src/store/userDataReducer';
import { launchStore } from '../support/launchStore';
import {
  VEHICLE_ID,
  buildSession,
  buildTrip,
  buildVehicle,
} from '../support/records';
import { createStorageWith } from '../support/storedData';

const OPERATION_COUNT = 2500;
const KM_PER_MILE = 1.609344;

/** With these notes, about 700 sessions pass the size at which a collection is split into chunks. */
const LONG_NOTE = 'x'.repeat(500);

const createDate = number => `2026-0${(number % 9) + 1}-1${number % 10}`;
const pickKey = (map, number) => [...map.keys()][number % map.size];

/** Each takes the model and a random number, and returns the action and its effect on the model. */
const OPERATIONS = {
  addSession(model, number) {
    const session = buildSession({
      date: createDate(number),
      kwh: number + 1,
      note: LONG_NOTE,
    });
    return [
      chargeSessionAdded(session),
      () =>
        model.sessions.set(session.id, {
          date: session.date,
          kwh: session.kwh,
        }),
    ];
  },
  editSession(model, number) {
    const id = pickKey(model.sessions, number);
    const changes = { date: createDate(number), kwh: number + 0.5 };
    return [
      chargeSessionEdited({ id, vehicleId: VEHICLE_ID, changes }),
      () => id && model.sessions.set(id, changes),
    ];
  },
  deleteSession(model, number) {
    const id = pickKey(model.sessions, number);
    return [chargeSessionDeleted(id), () => model.sessions.delete(id)];
  },
  addTrip(model, number) {
    const trip = buildTrip({ distance: number + 1 });
    const miles =
      model.distanceUnit === 'km' ? trip.distance / KM_PER_MILE : trip.distance;
    return [tripAdded(trip), () => model.tripMiles.set(trip.id, miles)];
  },
  deleteTrip(model, number) {
    const id = pickKey(model.tripMiles, number);
    return [tripDeleted(id), () => model.tripMiles.delete(id)];
  },
  switchUnits(model) {
    const distanceUnit = model.distanceUnit === 'mi' ? 'km' : 'mi';
    return [
      settingsChanged({ distanceUnit }),
      () => Object.assign(model, { distanceUnit }),
    ];
  },
  restore(model, number) {
    const chargeSessions = Array.from({ length: 600 + (number % 400) }, () =>
      buildSession({ note: LONG_NOTE }),
    );
    const data = {
      ...EMPTY_USER_DATA,
      settings: { ...DEFAULT_SETTINGS },
      vehicles: [buildVehicle()],
      chargeSessions,
      trips: [],
    };
    const sessions = new Map(
      chargeSessions.map(({ id, date, kwh }) => [id, { date, kwh }]),
    );
    return [
      backupRestored(data),
      () =>
        Object.assign(model, {
          distanceUnit: 'mi',
          sessions,
          tripMiles: new Map(),
        }),
    ];
  },
};

const WEIGHTS = {
  addSession: 30,
  editSession: 15,
  deleteSession: 15,
  addTrip: 15,
  deleteTrip: 8,
  switchUnits: 8,
  restore: 2,
  restart: 7,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  number: fc.nat(9999),
  // 0 fails the operation's own write. 1 fails the write after it: an achievement or the next operation.
  successesBeforeFailure: fc.constantFrom(
    0,
    1,
    null,
    null,
    null,
    null,
    null,
    null,
  ),
});

function expectDataToMatchModel(data, model) {
  const distancePerMile = model.distanceUnit === 'km' ? KM_PER_MILE : 1;
  expect({
    distanceUnit: data.settings.distanceUnit,
    sessions: data.chargeSessions
      .map(({ id, date, kwh }) => `${id} ${date} ${kwh}`)
      .sort(),
    trips: data.trips
      .map(
        ({ id, distance }) =>
          `${id} ${(distance / distancePerMile).toFixed(4)}`,
      )
      .sort(),
  }).toEqual({
    distanceUnit: model.distanceUnit,
    sessions: [...model.sessions]
      .map(([id, { date, kwh }]) => `${id} ${date} ${kwh}`)
      .sort(),
    trips: [...model.tripMiles]
      .map(([id, miles]) => `${id} ${miles.toFixed(4)}`)
      .sort(),
  });
}

test('after each restart, storage holds exactly the acknowledged changes', async () => {
  const storage = await createStorageWith(
    { vehicles: [buildVehicle()] },
    { maxValueBytes: 512 * 1024 },
  );
  const model = {
    distanceUnit: 'mi',
    sessions: new Map(),
    tripMiles: new Map(),
  };
  const steps = fc.sample(stepArbitrary, {
    seed: 2027,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  });
  let store = await launchStore(storage);
  const failureMessages = new Set();

  for (const { name, number, successesBeforeFailure } of [
    ...steps,
    { name: 'restart' },
  ]) {
    if (name === 'restart') {
      store = await launchStore(storage);
      expectDataToMatchModel(store.getData(), model);
      continue;
    }
    if (successesBeforeFailure !== null) {
      storage.failNextWrite(successesBeforeFailure);
    }
    const [action, applyToModel] = OPERATIONS[name](model, number);
    await store
      .commit(action)
      .then(applyToModel, error => failureMessages.add(error.message));
  }

  expect([...failureMessages]).toEqual(['Injected write failure']);
});
