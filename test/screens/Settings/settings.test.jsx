import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  fillFields,
  launchApp,
  openSettings,
  press,
} from '../../support/appDriver';
import { buildSession, buildVehicle } from '../../support/records';
import { readStoredData } from '../../support/storedData';

async function openPrices(data) {
  const { storage } = await launchApp(data);
  await openSettings();
  await press('Prices and currency');
  return storage;
}

test('the theme setting also applies to native dialogs', async () => {
  const { setNativeColorScheme } = await launchApp();
  await openSettings();

  await chooseOption('Dark');

  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a switch to liters converts the gas price and the gas efficiency', async () => {
  await launchApp({ settings: { gasPrice: 3.5, gasEfficiency: 30 } });
  await openSettings();

  await chooseOption('Liters');

  expect(
    screen.getByText('$0.18/kWh · $0.925/L · 7.84 L/100km'),
  ).toBeOnTheScreen();
});

test('a new currency symbol relabels prices without converting them', async () => {
  await openPrices();

  await press('CHF');
  await press('Save prices');

  expect(
    screen.getByText('CHF 0.18/kWh · CHF 3.20/gal · 30 mpg'),
  ).toBeOnTheScreen();
});

test('saving prices keeps the unrounded value of an untouched field', async () => {
  const storage = await openPrices({ settings: { gasPrice: 0.924602619 } });

  await fillFields({ 'Electricity price': '0,21' });
  await press('Save prices');

  expect((await readStoredData(storage)).settings).toMatchObject({
    elecPrice: 0.21,
    gasPrice: 0.924602619,
  });
});

test('leaving a changed form asks first', async () => {
  await openPrices();
  await fillFields({ 'Gas price': '4' });

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Gas price')).toHaveDisplayValue('4');
});

test('discarding a changed form closes it without saving', async () => {
  await openPrices();
  await fillFields({ 'Gas price': '4' });

  await press('Close');
  await press('Discard');

  expect(screen.getByText('$0.18/kWh · $3.20/gal · 30 mpg')).toBeOnTheScreen();
});

describe('a new gas price with past sessions', () => {
  const data = {
    settings: { gasPrice: 3 },
    vehicles: [buildVehicle()],
    chargeSessions: [buildSession({ gasCostPerKwh: 0.4 })],
  };

  test.each([
    ['Only from now on', 0.4],
    ['Update past sessions', 0.6],
  ])('"%s" stores a gasCostPerKwh of %d', async (answer, expectedGasCost) => {
    const storage = await openPrices(data);
    await fillFields({ 'Gas price': '4.50' });
    await press('Save prices');

    await press(answer);

    expect(
      (await readStoredData(storage)).chargeSessions[0].gasCostPerKwh,
    ).toBeCloseTo(expectedGasCost);
  });
});
