/** Opens the trip log and the maintenance list of the vehicle that buildVehicle returns. */
import { screen, within } from '@testing-library/react-native';
import { launchApp, openTab, press } from './appDriver';
import { buildMaintenanceItem, buildVehicle } from './records';
import { readStoredData } from './storedData';

/** `services` is `[date, odometer][]`, newest first. */
export function buildServicedItem(services, fields) {
  const history = services.map(([date, odometer]) => ({
    id: `entry-${date}`,
    date,
    odometer,
    cost: null,
    note: null,
  }));
  return buildMaintenanceItem({
    history,
    lastDoneDate: history[0].date,
    lastDoneOdometer: history[0].odometer,
    ...fields,
  });
}

export const TIRE_ITEM = buildServicedItem([['2026-10-01', 9000]], {
  name: 'Tire rotation',
  intervalDistance: 7500,
});

export async function readItems(storage) {
  return (await readStoredData(storage)).maintenanceItems;
}

export async function readOdometer(storage) {
  return (await readStoredData(storage)).vehicles[0].odometer;
}

export async function openTripLog() {
  await openTab('Garage');
  await press(/^Bluebird/);
  await press('Trip log');
}

/** Returns the storage. */
export async function launchTripLog(data) {
  const { storage } = await launchApp({ vehicles: [buildVehicle()], ...data });
  await openTripLog();
  return storage;
}

/** Returns the storage. */
export async function launchMaintenance(data) {
  const { storage } = await launchApp({
    vehicles: [buildVehicle()],
    maintenanceItems: [buildMaintenanceItem()],
    ...data,
  });
  await press('Maintenance');
  return storage;
}

/** Returns the text of the status badge of the item `name` in the maintenance list. */
export function getItemStatus(name) {
  const card = within(screen.getByRole('button', { name }));
  return card.getByText(/^(OK|Soon|Due)$/).props.children;
}
