/** Opens the trip log and the maintenance list of the vehicle that buildVehicle returns. */
import { screen, within } from '@testing-library/react-native';
import { launchApp, openTab, press } from './appDriver';
import { buildMaintenanceItem, buildVehicle } from './records';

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
