import { CHAPTERS } from '../src/content/guide';
import ROADMAP_PHASES from '../src/content/roadmap.json';
import { getGasCostPerKwh } from '../src/domain/chargeTotals';
import { NO_SERVICE_RECORD } from '../src/domain/maintenanceDefaults';
import { selectNewlyEarnedAchievements } from '../src/store/selectors/achievementSelectors';
import { settingsChanged } from '../src/store/slices/settingsSlice';
import { EMPTY_USER_DATA, reduceUserData } from '../src/store/userDataReducer';
import { addDaysToDate, toLocalDate } from '../src/utils/dates';
import { roundTo } from '../src/utils/formatNumber';

const LONG_NAME =
  'The extraordinarily long name that someone typed all the way to the limit of one hundred characters';

const CHARGING_SITES = [
  { location: 'Home', type: 'L2', price: 0.16 },
  { location: 'Home', type: 'L2', price: 0.16 },
  { location: 'Home', type: 'L2', price: 0.16 },
  { location: 'Home', type: 'L2', price: 0.16 },
  { location: 'Library', type: 'L2', price: 0 },
  { location: 'Highway plaza', type: 'DCFC', price: 0.48 },
  { location: 'Mountain pass', type: 'DCFC', price: 0.6 },
  { location: 'Cabin', type: 'L1', price: 0.15 },
];

/** `[name, intervalMonths, intervalDistance, days since the last service]`. */
const SERVICE_STATES = [
  ['Tire rotation', 12, 7500, 220],
  ['Cabin air filter', 24, null, 715],
  ['Brake fluid', 24, null, 300],
  ['Wiper blades', 12, null, 240],
  ['12V battery check', 12, null, 150],
  ['Coolant check', 12, null, 150],
];

/**
 * Returns the user data of an owner. The same options give the same data on the same day.
 *
 * @param dayCount The number of days that the logs span, ending today.
 * @param isOversized Uses names at the length limit and amounts 1,000 times as large.
 * @param settings Changes to the default settings. Records are converted to the chosen units.
 */
export function createDemoData({
  sessionCount = 132,
  tripCount = 41,
  maintenanceItemCount = SERVICE_STATES.length,
  hasServiceHistory = true,
  dayCount = 365,
  isOversized = false,
  settings = {},
  seed = 1,
} = {}) {
  const today = toLocalDate(new Date());
  const dates = Array.from({ length: dayCount + 1 }, (_, index) =>
    addDaysToDate(today, -index),
  );
  const context = {
    today,
    dates,
    isOversized,
    getRandom: createRandomSource(seed),
    timestamp: new Date().toISOString(),
  };
  const vehicle = createVehicle(context);

  const data = {
    ...EMPTY_USER_DATA,
    ...createLearningData(context),
    vehicles: [vehicle],
    chargeSessions: Array.from({ length: sessionCount }, (_, index) =>
      createSession(context, vehicle, index, sessionCount),
    ),
    trips: Array.from({ length: tripCount }, (_, index) =>
      createTrip(context, vehicle, index, tripCount),
    ),
    maintenanceItems: SERVICE_STATES.slice(0, maintenanceItemCount).map(
      (state, index) => ({
        ...createMaintenanceItem(context, vehicle, state, index),
        ...(!hasServiceHistory && NO_SERVICE_RECORD),
      }),
    ),
  };
  data.achievements = selectNewlyEarnedAchievements({ data }).map(({ id }) => ({
    id,
    unlockedAt: context.timestamp,
  }));
  return reduceUserData(data, settingsChanged(settings));
}

/** A Lehmer generator of numbers from 0 to 1. */
function createRandomSource(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Has the length of a UUID, so that stored sizes are realistic. */
function createId(prefix, index) {
  return `${prefix}-${index}`.padEnd(36, '_');
}

function getDate({ dates }, index, count) {
  return dates[Math.floor((index / count) * dates.length)];
}

function createVehicle({ isOversized, timestamp }) {
  return {
    id: createId('vehicle', 0),
    name: isOversized ? LONG_NAME : 'Bluebird',
    make: 'Hyundai',
    model: 'Ioniq 5',
    year: 2024,
    usableBatteryKwh: 75,
    ratedRange: 270,
    efficiency: 3.6,
    onboardChargerKw: 11,
    maxDcKw: 230,
    hasLfpBattery: false,
    purchasePrice: 44000,
    odometer: isOversized ? 1_842_000 : 18420,
    isActive: true,
    createdAt: timestamp,
  };
}

function createSession(context, vehicle, index, count) {
  const { getRandom, isOversized } = context;
  const { location, type, price } =
    CHARGING_SITES[Math.floor(getRandom() * CHARGING_SITES.length)];
  const kwh = roundTo(14 + getRandom() * 34, 1);
  const startPct = getRandom() < 0.5 ? 10 + Math.round(getRandom() * 25) : null;
  return {
    id: createId('session', index),
    vehicleId: vehicle.id,
    date: getDate(context, index, count),
    kwh,
    cost: roundTo(kwh * price * (isOversized ? 1000 : 1), 2),
    type,
    location: isOversized ? LONG_NAME : location,
    startPct,
    endPct:
      startPct === null
        ? null
        : startPct + Math.round((kwh * 90) / vehicle.usableBatteryKwh),
    odometer: null,
    note: null,
    gasCostPerKwh: getGasCostPerKwh(vehicle, EMPTY_USER_DATA.settings),
  };
}

function createTrip(context, vehicle, index, count) {
  const { getRandom, isOversized } = context;
  const date = getDate(context, index, count);
  const tempC = Math.round(
    12 -
      16 * Math.cos(((Number(date.slice(5, 7)) - 1) / 6) * Math.PI) +
      getRandom() * 4,
  );
  const distance = Math.round(20 + getRandom() * 120);
  const efficiency = 3 + Math.min(tempC, 22) * 0.03 + getRandom() * 0.3;
  return {
    id: createId('trip', index),
    vehicleId: vehicle.id,
    date,
    distance,
    kwhUsed: roundTo(distance / efficiency, 1),
    tempC,
    note: isOversized ? LONG_NAME : null,
  };
}

function createMaintenanceItem({ today, isOversized }, vehicle, state, index) {
  const [name, intervalMonths, intervalDistance, daysSinceService] = state;
  const date = addDaysToDate(today, -daysSinceService);
  const odometer = Math.max(vehicle.odometer - daysSinceService * 36, 0);
  return {
    id: createId('item', index),
    vehicleId: vehicle.id,
    name: isOversized && index === 0 ? LONG_NAME : name,
    intervalMonths,
    intervalDistance,
    lastDoneDate: date,
    lastDoneOdometer: odometer,
    history: [
      {
        id: createId('service', index),
        date,
        odometer,
        cost: isOversized ? 45000 : 45,
        note: null,
      },
    ],
  };
}

function createLearningData({ timestamp }) {
  const startedChapters = CHAPTERS.slice(0, 5);
  const checkedSteps = ROADMAP_PHASES.flatMap(phase => phase.steps).slice(
    0,
    17,
  );
  return {
    readingProgress: startedChapters.map((chapter, index) => {
      const completed = index < startedChapters.length - 1;
      const sectionIndex = completed ? chapter.sections.length - 1 : 3;
      return {
        chapterId: chapter.id,
        maxSectionIndex: sectionIndex,
        scrollPct: completed ? 1 : 0.48,
        completed,
        lastSectionId: chapter.sections[sectionIndex].id,
        lastSectionFraction: 0,
        updatedAt: new Date(
          Date.parse(timestamp) + index - startedChapters.length,
        ).toISOString(),
      };
    }),
    bookmarks: startedChapters.slice(1, 4).map((chapter, index) => ({
      id: createId('bookmark', index),
      sectionId: chapter.sections[index].id,
      createdAt: timestamp,
    })),
    quizAttempts: [8, 7, 8].map((score, index) => ({
      id: createId('attempt', index),
      quizId: CHAPTERS[index].quizId,
      score,
      total: 8,
      at: timestamp,
    })),
    roadmapChecks: checkedSteps.map(step => ({
      stepId: step.id,
      checkedAt: timestamp,
    })),
  };
}
