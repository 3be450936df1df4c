import { screen, within } from '@testing-library/react-native';
import {
  fillFields,
  launchApp,
  openSettings,
  openTab,
  press,
  restartApp,
} from '../support/appDriver';
import {
  VEHICLE_INPUT,
  logCharge,
  openChargingLog,
  openVehicleDetail,
} from '../support/garageDriver';
import { buildSession, buildVehicle } from '../support/records';
import { readStoredData } from '../support/storedData';

test('check 2: a new active vehicle fills the charging cost calculator, marked "from garage"', async () => {
  await launchApp();
  await press('Add your EV');
  await fillFields(VEHICLE_INPUT);
  await press('Save vehicle');
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await openTab('Tools');
  await press('Charging cost');

  expect(screen.getByLabelText('Usable battery')).toHaveDisplayValue('75');
  const markCount = screen.getAllByText('from garage').length;
  await fillFields({ 'Usable battery': '60' });
  expect(screen.getAllByText('from garage')).toHaveLength(markCount - 1);
});

test('check 4: two sessions in one month total 50 kWh and $10.00', async () => {
  await launchApp({ vehicles: [buildVehicle()] });
  await openChargingLog();

  await logCharge({ Energy: '30', Cost: '6' });
  await logCharge({ Energy: '20', Cost: '4' });

  const monthRow = within(
    screen.getByRole('heading', { name: 'January 2027' }),
  );
  expect(monthRow.getByText(/^50 kWh/)).toBeOnTheScreen();
  expect(monthRow.getByText('$10.00')).toBeOnTheScreen();
});

test('check 5: an end % below the start % blocks saving with an inline error', async () => {
  const { storage } = await launchApp({ vehicles: [buildVehicle()] });

  await logCharge({ Energy: '30', Start: '60', End: '40' });

  expect(screen.getByText('End must be above start')).toBeOnTheScreen();
  expect((await readStoredData(storage)).chargeSessions).toEqual([]);
});

test('check 10: deleting a vehicle names its 3 sessions and removes them', async () => {
  const { storage } = await launchApp({
    vehicles: [buildVehicle()],
    chargeSessions: [buildSession(), buildSession(), buildSession()],
  });
  await openVehicleDetail();
  await press('Edit vehicle');

  await press('Delete vehicle');
  expect(
    screen.getByText(/3 sessions, 0 trips and 0 maintenance items/),
  ).toBeOnTheScreen();
  await press('Delete everything');

  expect(screen.getByText('No car yet')).toBeOnTheScreen();
  expect((await readStoredData(storage)).chargeSessions).toEqual([]);
});

test('check 12: a reset returns the app to its empty state and keeps the guide', async () => {
  const { storage } = await launchApp({
    settings: { theme: 'dark' },
    vehicles: [buildVehicle()],
    chargeSessions: [buildSession()],
  });
  await openSettings();

  await press('Reset all my data');
  await press('Reset everything');

  expect(screen.getByRole('button', { name: 'Add your EV' })).toBeOnTheScreen();
  expect(storage.values.size).toBe(0);
  await restartApp();
  await openTab('Guide');
  expect(screen.getAllByText(/^Chapter \d+/)).toHaveLength(12);
});
