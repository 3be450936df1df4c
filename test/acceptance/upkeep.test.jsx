import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  fillFields,
  openSettings,
  openTab,
  pickDate,
  press,
} from '../support/appDriver';
import {
  getItemStatus,
  launchMaintenance,
  launchTripLog,
} from '../support/upkeepDriver';

test('check 6: a 12-month item done 11.5 months ago is Soon, and done today is OK', async () => {
  await launchMaintenance();

  await press('Mark done: Wiper blades');
  await pickDate('Date', '2026-01-25');
  await press('Save record');
  expect(getItemStatus('Wiper blades')).toBe('Soon');

  await press('Mark done: Wiper blades');
  await press('Save record');
  expect(getItemStatus('Wiper blades')).toBe('OK');
});

test('check 7: 120 mi on 30 kWh shows 4.0 mi/kWh, and 6.4 km/kWh after a switch to km', async () => {
  await launchTripLog();

  await press('Log a trip');
  await fillFields({ Distance: '120', 'Energy used': '30' });
  await press('Save trip');
  expect(screen.getByText('4.0 mi/kWh')).toBeOnTheScreen();

  await press('Back');
  await openSettings();
  await chooseOption('Kilometers');
  await press('Back');
  await openTab('Garage');
  await press('Trip log');
  expect(screen.getByText('6.4 km/kWh')).toBeOnTheScreen();
});
