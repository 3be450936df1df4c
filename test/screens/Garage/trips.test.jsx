import { fireEvent, screen } from '@testing-library/react-native';
import { addDaysToDate } from '../../../src/utils/dates';
import {
  chooseOption,
  fillFields,
  pickDate,
  press,
} from '../../support/appDriver';
import { TEST_TODAY } from '../../support/clock';
import { buildSession, buildTrip, buildVehicle } from '../../support/records';
import { readStoredData } from '../../support/storedData';
import { launchTripLog } from '../../support/upkeepDriver';

async function readTrips(storage) {
  return (await readStoredData(storage)).trips;
}

async function fillNewTrip(textByLabel, data) {
  const storage = await launchTripLog(data);
  await press('Log a trip');
  await fillFields({ Distance: '120', 'Energy used': '30', ...textByLabel });
  return storage;
}

describe('the log', () => {
  test('the lifetime average is total ÷ total, compared with the garage', async () => {
    await launchTripLog({
      trips: [
        buildTrip({ distance: 10, kwhUsed: 1 }),
        buildTrip({ distance: 300, kwhUsed: 100 }),
      ],
    });

    expect(screen.getByText('3.07 mi/kWh')).toBeOnTheScreen();
    expect(
      screen.getByText('23% below the 4.00 mi/kWh in your garage'),
    ).toBeOnTheScreen();
  });

  test("another vehicle's trips are left out", async () => {
    await launchTripLog({
      vehicles: [
        buildVehicle(),
        buildVehicle({ id: 'other', name: 'Wren', isActive: false }),
      ],
      trips: [buildTrip({ vehicleId: 'other' })],
    });

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  test('with km, a trip also shows kWh/100 km', async () => {
    await launchTripLog({
      settings: { distanceUnit: 'km' },
      trips: [buildTrip({ distance: 200, kwhUsed: 32 })],
    });

    expect(screen.getByText('16.0 kWh/100 km')).toBeOnTheScreen();
  });

  test('the trend chart has a text equivalent', async () => {
    await launchTripLog({
      trips: [buildTrip({ distance: 90 }), buildTrip({ date: '2026-12-24' })],
    });

    expect(
      screen.getByLabelText(
        'Efficiency by trip. Dec 24: 4.0 mi/kWh. Jan 10: 3.0 mi/kWh.',
      ),
    ).toBeOnTheScreen();
  });

  test('temperature bands are labeled in the chosen unit', async () => {
    await launchTripLog({
      trips: [
        buildTrip({ tempC: -5 }),
        buildTrip({ tempC: 21 }),
        buildTrip({ tempC: 25 }),
      ],
    });

    await chooseOption('By temperature');

    expect(screen.getByText('Below 32°F · 1 trip')).toBeOnTheScreen();
    expect(screen.getByText('68°F to 86°F · 2 trips')).toBeOnTheScreen();
  });

  test('the measured average and the past savings can both be updated', async () => {
    const storage = await launchTripLog({
      settings: { gasPrice: 3 },
      chargeSessions: [buildSession({ gasCostPerKwh: 0.4 })],
      trips: [60, 90, 120].map(distance => buildTrip({ distance })),
    });

    await press('Use this in my garage');
    await press('Update past sessions');

    expect(await readStoredData(storage)).toMatchObject({
      vehicles: [{ efficiency: 3 }],
      chargeSessions: [{ gasCostPerKwh: expect.closeTo(0.3) }],
    });
  });
});

describe('2,000 trips', () => {
  const trips = Array.from({ length: 2000 }, (_, index) =>
    buildTrip({
      date: addDaysToDate(TEST_TODAY, -index),
      distance: index % 2 === 0 ? 40 : 60,
      kwhUsed: 16,
    }),
  );

  test('only the visible rows are mounted', async () => {
    await launchTripLog({ trips });

    expect(screen.getAllByText('16 kWh').length).toBeLessThan(30);
  });

  test('the totals cover every trip', async () => {
    await launchTripLog({ trips });

    for (const text of ['2,000', '100,000 mi', '32,000', '3.13 mi/kWh']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('the form', () => {
  test('a temperature typed in °F is stored in °C', async () => {
    const storage = await fillNewTrip({ 'Outside temperature': '-4' });

    await press('Save trip');

    expect(await readTrips(storage)).toEqual([
      {
        id: expect.any(String),
        vehicleId: 'vehicle-1',
        date: TEST_TODAY,
        distance: 120,
        kwhUsed: 30,
        tempC: -20,
        note: null,
      },
    ]);
  });

  test('0 kWh is rejected', async () => {
    const storage = await fillNewTrip({ 'Energy used': '0' });

    await press('Save trip');

    expect(screen.getByText('Enter a number above 0')).toBeOnTheScreen();
    expect(await readTrips(storage)).toEqual([]);
  });

  test('a future date is rejected', async () => {
    await fillNewTrip();
    await pickDate('Date', '2027-01-11');

    await press('Save trip');

    expect(
      screen.getByText('The date cannot be in the future'),
    ).toBeOnTheScreen();
  });

  test('18 km/kWh gets a hint and can still be saved', async () => {
    const storage = await fillNewTrip(
      { Distance: '180', 'Energy used': '10' },
      { settings: { distanceUnit: 'km' } },
    );
    expect(screen.getByText(/unusual for an EV/)).toBeOnTheScreen();

    await press('Save trip');

    expect(await readTrips(storage)).toHaveLength(1);
  });

  test('a double tap on Save stores one trip', async () => {
    const storage = await fillNewTrip();

    fireEvent.press(screen.getByRole('button', { name: 'Save trip' }));
    await press('Save trip');

    expect(await readTrips(storage)).toHaveLength(1);
  });

  test('a failed write keeps the form open with its data', async () => {
    const storage = await fillNewTrip();
    storage.failNextWrite();

    await press('Save trip');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('120');
  });

  test('an edit keeps the unrounded value of each untouched field', async () => {
    const trip = buildTrip({ distance: 120.004567, tempC: 3.14159 });
    const storage = await launchTripLog({ trips: [trip] });
    await press('120 mi');

    await fillFields({ Note: 'Coast road' });
    await press('Save trip');

    expect(await readTrips(storage)).toEqual([{ ...trip, note: 'Coast road' }]);
  });

  test('a cleared temperature is stored as null', async () => {
    const storage = await launchTripLog({ trips: [buildTrip({ tempC: 5 })] });
    await press('120 mi');

    await fillFields({ 'Outside temperature': '' });
    await press('Save trip');

    expect((await readTrips(storage))[0].tempC).toBeNull();
  });
});

describe('deleting', () => {
  test('Delete trip removes the trip and closes the form', async () => {
    await launchTripLog({ trips: [buildTrip()] });
    await press('120 mi');

    await press('Delete trip');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  test('Undo restores the trip', async () => {
    const trips = [buildTrip({ tempC: 5, note: 'Coast road' })];
    const storage = await launchTripLog({ trips });
    await press('120 mi');
    await press('Delete trip');

    await press('Undo');

    expect(await readTrips(storage)).toEqual(trips);
  });
});
