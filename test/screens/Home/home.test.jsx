import { fireEvent, screen } from '@testing-library/react-native';
import * as chargeTotals from '../../../src/domain/chargeTotals';
import {
  advanceTime,
  launchApp,
  press,
  waitUntilSettled,
} from '../../support/appDriver';
import { logCharge } from '../../support/garageDriver';
import { createMemoryStorage } from '../../support/memoryStorage';
import { buildSession, buildVehicle } from '../../support/records';
import { createStorageWith } from '../../support/storedData';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

test("shows this month's charging of the active vehicle only", async () => {
  await launchApp({
    vehicles: [buildVehicle(), buildVehicle({ id: 'other', isActive: false })],
    chargeSessions: [
      buildSession({ kwh: 30, cost: 6 }),
      buildSession({ vehicleId: 'other' }),
      buildSession({ date: '2026-12-31' }),
    ],
  });

  expect(
    screen.getByRole('button', { name: 'Charging in January' }),
  ).toHaveTextContent(/\$6\.0030 kWh · \$6\.00 saved vs gas/);
});

test('moves to the next day at midnight', async () => {
  await launchApp({ vehicles: [buildVehicle()] });

  await advanceTime(ONE_DAY_MS);

  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
});

test.each(['Guide', 'Tools', 'Garage', 'More'])(
  'has a shortcut to %s',
  async title => {
    await launchApp();

    fireEvent.press(screen.getByLabelText(title));
    await waitUntilSettled();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('tells the user about a corrupt collection', async () => {
  await launchApp(
    {},
    { storage: createMemoryStorage({ entries: { 'ohmward:trips': '{' } }) },
  );

  expect(
    screen.getByText(/Damaged data was found in your trip log/),
  ).toBeOnTheScreen();
});

describe('after a failed read of the charging log', () => {
  beforeEach(async () => {
    const storage = await createStorageWith({
      vehicles: [buildVehicle()],
      chargeSessions: [buildSession({ cost: 6 })],
    });
    storage.failNextRead('ohmward:chargeSessions');
    await launchApp({}, { storage });
  });

  test('"Try again" loads it', async () => {
    await press('Try again');

    expect(screen.getByText('$6.00')).toBeOnTheScreen();
  });

  test('a save is refused until a retry, and then adds to the stored records', async () => {
    await logCharge({ Energy: '10', Cost: '2' });
    expect(
      screen.getByText(/could not read your charging log/),
    ).toBeOnTheScreen();

    await press('Retry');
    await press('Save charge');

    expect(screen.getByText('$8.00')).toBeOnTheScreen();
  });
});

test('a render error shows a recovery screen that leads back to Home', async () => {
  // React logs the error that a boundary catches.
  console.error.mockImplementation(() => {});
  const failingFunction = jest
    .spyOn(chargeTotals, 'listRecentMonths')
    .mockImplementation(() => {
      throw new Error('Injected render error');
    });
  await launchApp({ vehicles: [buildVehicle()] });
  failingFunction.mockRestore();

  await press('Back to Home');

  expect(screen.getByRole('heading', { name: 'Bluebird' })).toBeOnTheScreen();
});
