import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  pickDate,
  press,
  waitUntilSettled,
} from '../../support/appDriver';
import { TEST_TODAY } from '../../support/clock';
import {
  launchWithSessions,
  logCharge,
  openChargingLog,
  readSessions,
} from '../../support/garageDriver';
import { buildSession } from '../../support/records';

test('saves a routine charge from one number', async () => {
  const storage = await launchWithSessions([
    buildSession({
      date: '2027-01-02',
      type: 'L1',
      location: 'Home',
      kwh: 10,
      cost: 1.5,
    }),
  ]);

  await logCharge({ Energy: '18,4' });

  expect((await readSessions(storage))[0]).toMatchObject({
    date: TEST_TODAY,
    type: 'L1',
    location: 'Home',
    kwh: 18.4,
    cost: 2.76,
  });
});

test('stops filling the cost once the user types one', async () => {
  await launchWithSessions();
  await press('Log a charge');

  await fillFields({ Cost: '0', Energy: '20' });

  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('0');
});

test('takes the type and price of a recent location', async () => {
  await launchWithSessions([
    buildSession({ location: 'Home' }),
    buildSession({ location: 'Plaza', type: 'DCFC', kwh: 10, cost: 5 }),
  ]);
  await press('Log a charge');
  await fillFields({ Energy: '20' });

  await press('Plaza');

  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('10.00');
});

test('offers an energy estimate from start and end %', async () => {
  await launchWithSessions();
  await press('Log a charge');
  await fillFields({ Start: '20', End: '80' });

  await press('Use 50 kWh');

  expect(screen.getByLabelText('Energy')).toHaveDisplayValue('50');
});

test('hints at implausible energy and still saves it', async () => {
  const storage = await launchWithSessions();
  await press('Log a charge');
  await fillFields({ Energy: '420' });
  expect(
    screen.getByText(/far more than your 75 kWh battery/),
  ).toBeOnTheScreen();

  await press('Save charge');

  expect(await readSessions(storage)).toMatchObject([{ kwh: 420 }]);
});

test('refuses 0 kWh', async () => {
  await launchWithSessions();

  await logCharge({ Energy: '0' });

  expect(screen.getByText('Enter a number above 0')).toBeOnTheScreen();
});

test('refuses a future date', async () => {
  await launchWithSessions();
  await press('Log a charge');
  await fillFields({ Energy: '20' });

  await pickDate('Date', '2027-01-11');
  await press('Save charge');

  expect(
    screen.getByText('The date cannot be in the future'),
  ).toBeOnTheScreen();
});

test('stores one record for a double tap on Save', async () => {
  const storage = await launchWithSessions();
  await press('Log a charge');
  await fillFields({ Energy: '20' });

  const saveButton = screen.getByRole('button', { name: 'Save charge' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilSettled();

  expect(await readSessions(storage)).toHaveLength(1);
});

test('stays open with its data, and shows a toast, after a failed write', async () => {
  const storage = await launchWithSessions();
  storage.failNextWrite();

  await logCharge({ Energy: '20' });

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Energy')).toHaveDisplayValue('20');
});

test('saves on a second try after a failed write', async () => {
  const storage = await launchWithSessions();
  storage.failNextWrite();
  await logCharge({ Energy: '20' });

  await press('Save charge');

  expect(await readSessions(storage)).toHaveLength(1);
});

test('changes only the edited field of a saved session', async () => {
  const session = buildSession({
    location: 'Home',
    kwh: 35.12549,
    cost: 10.5375,
  });
  const storage = await launchWithSessions([session]);
  await openChargingLog();
  await press('Home');

  await fillFields({ Note: 'Cold night' });
  await press('Save charge');

  expect(await readSessions(storage)).toEqual([
    { ...session, note: 'Cold night' },
  ]);
});
