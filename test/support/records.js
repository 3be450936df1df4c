/** Builders of valid stored records. Each takes the fields that a test cares about. */
import { TEST_TODAY } from './clock';

export const VEHICLE_ID = 'vehicle-1';

let recordCount = 0;

function createId(prefix) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function buildVehicle(fields) {
  return {
    id: VEHICLE_ID,
    name: 'Bluebird',
    make: 'Hyundai',
    model: 'Ioniq 5',
    year: 2024,
    usableBatteryKwh: 75,
    ratedRange: 300,
    efficiency: 4,
    onboardChargerKw: 11,
    maxDcKw: 150,
    hasLfpBattery: false,
    purchasePrice: null,
    odometer: 10000,
    isActive: true,
    createdAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  };
}

export function buildSession(fields) {
  return {
    id: createId('session'),
    vehicleId: VEHICLE_ID,
    date: TEST_TODAY,
    kwh: 30,
    cost: 6,
    type: 'L2',
    location: null,
    startPct: null,
    endPct: null,
    odometer: null,
    note: null,
    gasCostPerKwh: 0.4,
    ...fields,
  };
}

export function buildTrip(fields) {
  return {
    id: createId('trip'),
    vehicleId: VEHICLE_ID,
    date: TEST_TODAY,
    distance: 120,
    kwhUsed: 30,
    tempC: null,
    note: null,
    ...fields,
  };
}

export function buildMaintenanceItem(fields) {
  return {
    id: createId('item'),
    vehicleId: VEHICLE_ID,
    name: 'Wiper blades',
    intervalMonths: 12,
    intervalDistance: null,
    lastDoneDate: null,
    lastDoneOdometer: null,
    history: [],
    ...fields,
  };
}
