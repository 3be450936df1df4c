import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  fillFields,
  launchApp,
  openTab,
  press,
} from '../../support/appDriver';
import {
  VEHICLE_INPUT,
  logCharge,
  openVehicleDetail,
} from '../../support/garageDriver';
import { buildSession, buildVehicle } from '../../support/records';
import { readStoredData } from '../../support/storedData';

async function openNewVehicleForm() {
  const { storage } = await launchApp();
  await press('Add your EV');
  return storage;
}

async function pickCatalogueBolt() {
  await press('Find your EV');
  await fillFields({ 'Make, model and year': '2023 bolt' });
  await press('Bolt EV');
}

describe('a new vehicle', () => {
  test('takes its name from the model and its efficiency from range and battery', async () => {
    const storage = await openNewVehicleForm();

    await fillFields(VEHICLE_INPUT);
    await press('Save vehicle');

    expect((await readStoredData(storage)).vehicles).toMatchObject([
      { name: 'EV6', efficiency: 4, isActive: true },
    ]);
  });

  test('keeps an efficiency that the user typed', async () => {
    await openNewVehicleForm();

    await fillFields({ Efficiency: '3,2', ...VEHICLE_INPUT });

    expect(screen.getByLabelText('Efficiency')).toHaveDisplayValue('3,2');
  });

  test('gets the six maintenance items', async () => {
    const storage = await openNewVehicleForm();

    await fillFields(VEHICLE_INPUT);
    await press('Save vehicle');

    expect((await readStoredData(storage)).maintenanceItems).toHaveLength(6);
  });

  test('is refused with a battery outside 5 to 250 kWh', async () => {
    await openNewVehicleForm();

    await fillFields({ ...VEHICLE_INPUT, 'Usable battery': '251' });
    await press('Save vehicle');

    expect(screen.getByText('Enter 5 to 250')).toBeOnTheScreen();
  });

  test('can set the units and the currency when it is the first', async () => {
    const storage = await openNewVehicleForm();

    await chooseOption('Kilometers and liters');
    await chooseOption('€');

    expect((await readStoredData(storage)).settings).toMatchObject({
      distanceUnit: 'km',
      volumeUnit: 'L',
      currency: '€',
    });
  });
});

describe('Find your EV', () => {
  test('fills the form with labeled EPA figures', async () => {
    await openNewVehicleForm();

    await pickCatalogueBolt();

    expect(screen.getByLabelText('Rated range')).toHaveDisplayValue('259');
    expect(screen.getByText('US EPA')).toBeOnTheScreen();
  });

  test('converts its figures when the units change afterwards', async () => {
    const storage = await openNewVehicleForm();
    await pickCatalogueBolt();

    await chooseOption('Kilometers and liters');
    await press('11 kW');
    await press('50 kW');
    await press('Save vehicle');

    const [vehicle] = (await readStoredData(storage)).vehicles;
    expect([
      vehicle.ratedRange,
      vehicle.efficiency * vehicle.usableBatteryKwh,
    ]).toEqual([417, expect.closeTo(417, 1)]);
  });

  test('offers manual entry when nothing matches', async () => {
    await openNewVehicleForm();
    await press('Find your EV');
    await fillFields({ 'Make, model and year': 'zzz' });

    await press('Enter it myself');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('');
  });
});

test('Home shows the vehicle that was set as active', async () => {
  await launchApp({
    vehicles: [
      buildVehicle(),
      buildVehicle({ id: 'second', name: 'Sparky', isActive: false }),
    ],
  });
  await openTab('Garage');

  await press('Set as active: Sparky');
  await openTab('Home');

  expect(screen.getByRole('heading', { name: 'Sparky' })).toBeOnTheScreen();
});

test('an edit keeps the stored value of each untouched field', async () => {
  const vehicle = buildVehicle({ ratedRange: 482.8032, efficiency: 6.437376 });
  const { storage } = await launchApp({ vehicles: [vehicle] });
  await openVehicleDetail();
  await press('Edit vehicle');

  await fillFields({ Name: 'Robin' });
  await press('Save vehicle');

  expect((await readStoredData(storage)).vehicles).toEqual([
    { ...vehicle, name: 'Robin' },
  ]);
});

test('a new efficiency can be applied to past sessions', async () => {
  const { storage } = await launchApp({
    settings: { gasPrice: 3 },
    vehicles: [buildVehicle()],
    chargeSessions: [buildSession()],
  });
  await openVehicleDetail();
  await press('Edit vehicle');
  await fillFields({ Efficiency: '3' });
  await press('Save vehicle');

  await press('Update past sessions');

  expect(
    (await readStoredData(storage)).chargeSessions[0].gasCostPerKwh,
  ).toBeCloseTo(0.3);
});

test('a canceled delete keeps the vehicle', async () => {
  const { storage } = await launchApp({ vehicles: [buildVehicle()] });
  await openVehicleDetail();
  await press('Edit vehicle');

  await press('Delete vehicle');
  await press('Cancel');

  expect((await readStoredData(storage)).vehicles).toHaveLength(1);
});

test('the odometer can be lowered to correct a typo', async () => {
  await launchApp({ vehicles: [buildVehicle({ odometer: 250000 })] });
  await openVehicleDetail();
  await press('Update odometer');

  await fillFields({ Odometer: '25,000' });
  await press('Save odometer');

  expect(
    screen.getByText('2024 Hyundai Ioniq 5 · 25,000 mi'),
  ).toBeOnTheScreen();
});

test('the Garage shows the charge that was just logged', async () => {
  await launchApp({ vehicles: [buildVehicle()] });
  await openTab('Garage');

  await logCharge({ Energy: '42' });

  expect(screen.getByText('Last: 42 kWh on Jan 10, 2027')).toBeOnTheScreen();
});
