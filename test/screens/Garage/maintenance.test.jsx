import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getDefaultMaintenanceItems } from '../../../src/domain/maintenanceDefaults';
import {
  fillFields,
  launchApp,
  pickDate,
  press,
} from '../../support/appDriver';
import { TEST_TODAY } from '../../support/clock';
import { buildMaintenanceItem, buildVehicle } from '../../support/records';
import {
  TIRE_ITEM,
  buildServicedItem,
  getItemStatus,
  launchMaintenance,
  readItems,
  readOdometer,
} from '../../support/upkeepDriver';

async function updateOdometer(text) {
  await press('Update odometer');
  await fillFields({ Odometer: text });
  await press('Save odometer');
}

async function markDone(textByLabel) {
  await press('Mark done: Wiper blades');
  await fillFields(textByLabel);
  await press('Save record');
}

describe('status', () => {
  test('the Home row counts Due and Soon items and names the most urgent', async () => {
    await launchApp({
      vehicles: [buildVehicle()],
      maintenanceItems: [
        TIRE_ITEM,
        buildServicedItem([['2026-01-20', 0]]),
        buildServicedItem([['2025-06-01', 0]], { name: 'Brake fluid' }),
      ],
    });

    expect(
      screen.getByRole('button', { name: 'Maintenance' }),
    ).toHaveTextContent(/Brake fluid.*1 Due1 Soon/);
  });

  test('an item that has never been done is Due with "No record yet"', async () => {
    await launchMaintenance();

    expect(getItemStatus('Wiper blades')).toBe('Due');
    expect(screen.getByText('No record yet')).toBeOnTheScreen();
  });

  test('it is recomputed on return to the foreground', async () => {
    const listeners = new Set();
    AppState.addEventListener.mockImplementation((type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    await launchMaintenance({ maintenanceItems: [TIRE_ITEM] });
    expect(getItemStatus('Tire rotation')).toBe('OK');

    jest.setSystemTime(new Date('2027-09-15T12:00:00'));
    await act(async () => listeners.forEach(listener => listener('active')));

    expect(getItemStatus('Tire rotation')).toBe('Soon');
  });

  test('it is recomputed when the odometer rises', async () => {
    await launchMaintenance({ maintenanceItems: [TIRE_ITEM] });

    await updateOdometer('16,920');

    expect(screen.getByText('420 mi past due')).toBeOnTheScreen();
  });

  test('it follows an odometer corrected from 250,000 to 25,000', async () => {
    await launchMaintenance({
      vehicles: [buildVehicle({ odometer: 250000 })],
      maintenanceItems: [
        buildServicedItem([['2026-10-01', 24000]], { intervalDistance: 7500 }),
      ],
    });
    expect(getItemStatus('Wiper blades')).toBe('Due');

    await updateOdometer('25,000');

    expect(getItemStatus('Wiper blades')).toBe('OK');
  });

  test('a last reading above the odometer is pointed out', async () => {
    await launchMaintenance({
      maintenanceItems: [
        buildServicedItem([['2026-10-01', 90000]], { intervalDistance: 7500 }),
      ],
    });

    await press('Wiper blades');

    expect(screen.getByText('Check the last reading')).toBeOnTheScreen();
  });
});

describe('marking done', () => {
  test('the entry keeps its date, reading, cost and note', async () => {
    const storage = await launchMaintenance();

    await markDone({ Cost: '24,50', Note: 'Front pair' });

    expect((await readItems(storage))[0].history).toEqual([
      {
        id: expect.any(String),
        date: TEST_TODAY,
        odometer: 10000,
        cost: 24.5,
        note: 'Front pair',
      },
    ]);
  });

  test.each([
    ['10,400', 10400],
    ['9,000', 10000],
  ])(
    'a reading of %s leaves an odometer of 10,000 at %d',
    async (text, expectedOdometer) => {
      const storage = await launchMaintenance();

      await markDone({ Odometer: text });

      expect(await readOdometer(storage)).toBe(expectedOdometer);
    },
  );

  test('an item with the shortest intervals is OK when done today', async () => {
    await launchMaintenance({
      vehicles: [buildVehicle({ odometer: 16093.444 })],
      maintenanceItems: [
        buildMaintenanceItem({ intervalMonths: 1, intervalDistance: 1 }),
      ],
    });

    await markDone({});

    expect(getItemStatus('Wiper blades')).toBe('OK');
  });

  test('an older service does not replace the latest one', async () => {
    const storage = await launchMaintenance({ maintenanceItems: [TIRE_ITEM] });
    await press('Tire rotation');
    await press('Mark done');

    await pickDate('Date', '2026-02-01');
    await fillFields({ Odometer: '2000' });
    await press('Save record');

    expect((await readItems(storage))[0]).toMatchObject({
      lastDoneDate: '2026-10-01',
      lastDoneOdometer: 9000,
      history: { length: 2 },
    });
  });

  test('"New or just serviced" starts every item that has no record', async () => {
    const [, ...otherDefaults] = getDefaultMaintenanceItems('mi');
    const storage = await launchMaintenance({
      maintenanceItems: [
        TIRE_ITEM,
        ...otherDefaults.map(item => buildMaintenanceItem(item)),
      ],
    });

    await press('New or just serviced');
    await pickDate('Date', '2026-12-01');
    await press('Start schedule');

    expect((await readItems(storage)).map(item => item.lastDoneDate)).toEqual([
      '2026-10-01',
      ...Array(5).fill('2026-12-01'),
    ]);
  });
});
