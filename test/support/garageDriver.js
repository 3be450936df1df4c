import { fillFields, launchApp, openTab, press } from './appDriver';
import { buildVehicle } from './records';
import { readStoredData } from './storedData';

export const VEHICLE_INPUT = {
  Make: 'Kia',
  Model: 'EV6',
  Year: '2024',
  'Usable battery': '75',
  'Rated range': '300',
  'AC limit': '11',
  'DC limit': '230',
};

/** Opens the detail screen of the vehicle of buildVehicle. */
export async function openVehicleDetail() {
  await openTab('Garage');
  await press('Bluebird');
}

/** Opens the active vehicle's charging log from Home. */
export function openChargingLog() {
  return press(/^Charging in/);
}

export async function launchWithSessions(chargeSessions = []) {
  const { storage } = await launchApp({
    vehicles: [buildVehicle()],
    chargeSessions,
  });
  return storage;
}

export async function readSessions(storage) {
  return (await readStoredData(storage)).chargeSessions;
}

export async function logCharge(textByLabel) {
  await press('Log a charge');
  await fillFields(textByLabel);
  await press('Save charge');
}
