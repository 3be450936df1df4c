import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pickDate, press } from '../../support/appDriver';
import {
  TIRE_ITEM,
  buildServicedItem,
  launchMaintenance,
  readItems,
  readOdometer,
} from '../../support/upkeepDriver';

describe('service history', () => {
  const item = buildServicedItem([
    ['2027-01-05', 9900],
    ['2026-01-20', 1000],
  ]);

  async function openNewestEntry() {
    const storage = await launchMaintenance({ maintenanceItems: [item] });
    await press('Wiper blades');
    await press('Jan 5, 2027');
    return storage;
  }

  test('deleting the newest entry restores the one before', async () => {
    await openNewestEntry();

    await press('Delete record');

    expect(screen.getByText('Due in 10 days')).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry', async () => {
    const storage = await openNewestEntry();
    await press('Delete record');

    await press('Undo');

    expect(await readItems(storage)).toEqual([item]);
  });

  test('an entry edited to an earlier date is no longer the last service', async () => {
    const storage = await openNewestEntry();

    await pickDate('Date', '2026-01-05');
    await press('Save record');

    expect((await readItems(storage))[0]).toMatchObject({
      lastDoneDate: '2026-01-20',
      lastDoneOdometer: 1000,
    });
  });

  test('an entry edited to a higher reading raises the odometer', async () => {
    const storage = await openNewestEntry();

    await fillFields({ Odometer: '10900' });
    await press('Save record');

    expect(await readOdometer(storage)).toBe(10900);
  });
});

describe('items', () => {
  const INTERVAL_ERROR = 'Enter months, a distance or both';

  async function fillNewItem(textByLabel) {
    await launchMaintenance({ maintenanceItems: [] });
    await press('Add an item');
    await fillFields({ Name: 'Wheel alignment', ...textByLabel });
  }

  test('a new item needs only one interval', async () => {
    await fillNewItem({ 'Distance interval': '15,000' });

    await press('Save item');

    expect(screen.getByText('Every 15,000 mi')).toBeOnTheScreen();
  });

  test('an item without an interval is rejected', async () => {
    await fillNewItem();

    await press('Save item');

    expect(screen.getByText(INTERVAL_ERROR)).toBeOnTheScreen();
  });

  test('entering months clears the missing-interval error', async () => {
    await fillNewItem();
    await press('Save item');

    await press('2 years');

    expect(screen.queryByText(INTERVAL_ERROR)).not.toBeOnTheScreen();
  });

  test('leaving the months blank shows no error before the distance is visited', async () => {
    await fillNewItem({ 'Time interval': '' });

    expect(screen.queryByText(INTERVAL_ERROR)).not.toBeOnTheScreen();
  });

  test('an edit keeps the history and the unrounded distance', async () => {
    const item = { ...TIRE_ITEM, intervalDistance: 7456.454306848 };
    const storage = await launchMaintenance({ maintenanceItems: [item] });
    await press('Tire rotation');
    await press('Edit item');

    await fillFields({ 'Time interval': '6' });
    await press('Save item');

    expect(await readItems(storage)).toEqual([{ ...item, intervalMonths: 6 }]);
  });

  test('deleting an item returns to the list without it', async () => {
    await launchMaintenance();
    await press('Wiper blades');

    await press('Delete item');

    expect(screen.getByText('Nothing to track yet')).toBeOnTheScreen();
  });

  test('Undo restores a deleted item with its history', async () => {
    const storage = await launchMaintenance({ maintenanceItems: [TIRE_ITEM] });
    await press('Tire rotation');
    await press('Delete item');

    await press('Undo');

    expect(await readItems(storage)).toEqual([TIRE_ITEM]);
  });

  test('a double tap on Delete offers one Undo', async () => {
    await launchMaintenance();
    await press('Wiper blades');

    fireEvent.press(screen.getByRole('button', { name: 'Delete item' }));
    await press('Delete item');

    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
  });
});
