import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press } from '../../support/appDriver';
import { buildVehicle } from '../../support/records';

/** Without `data`, the garage has the vehicle of buildVehicle: 75 kWh, 4 mi/kWh, 11 kW AC, 150 kW DC. */
export async function openCalculator(
  title,
  data = { vehicles: [buildVehicle()] },
) {
  const { storage } = await launchApp(data);
  await openTab('Tools');
  await press(title);
  return storage;
}

/** Returns the element that has the main figure and its label. */
export function getHeadline() {
  return screen.getByRole('status');
}
