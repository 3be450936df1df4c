import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';
import {
  chooseOption,
  fillFields,
  press,
  waitUntilSettled,
} from '../../support/appDriver';
import { buildVehicle } from '../../support/records';
import { getHeadline, openCalculator } from './calculatorDriver';

const queryMark = name => screen.queryByRole('note', { name });

/** Types without leaving the input. */
async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

describe('prefill', () => {
  test('a field from the active vehicle is marked', async () => {
    await openCalculator('Charging cost');

    expect(screen.getByLabelText('Usable battery')).toHaveDisplayValue('75');
    expect(queryMark('Usable battery: from garage')).toBeOnTheScreen();
  });

  test('the mark leaves only the edited field', async () => {
    await openCalculator('Charging cost');

    await fillFields({ 'Usable battery': '60' });

    expect(queryMark('Usable battery: from garage')).toBeNull();
    expect(queryMark('Electricity price: from garage')).toBeOnTheScreen();
  });

  test('editing a field writes nothing to storage', async () => {
    const storage = await openCalculator('Charging cost');
    const expectedValues = new Map(storage.values);

    await fillFields({ 'Usable battery': '60', 'Electricity price': '1' });

    expect(storage.values).toEqual(expectedValues);
  });

  test('an untouched field uses the unrounded stored value', async () => {
    await openCalculator('EV vs gas', {
      vehicles: [buildVehicle()],
      settings: {
        volumeUnit: 'L',
        gasPrice: 0.924602619,
        gasEfficiency: 7.840482,
        elecPrice: 0.15,
      },
    });

    expect(screen.getByLabelText('Gas price')).toHaveDisplayValue('0.925');
    expect(getHeadline()).toHaveTextContent(/\$950\.00$/);
  });

  test('reset restores the garage values and the result', async () => {
    await openCalculator('Charging cost');
    await fillFields({ 'Usable battery': 'abc', Target: '90' });

    await press('Reset to garage values');

    expect(getHeadline()).toHaveTextContent(/\$9\.00$/);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('with no vehicle', () => {
  test('a vehicle field is empty and has a hint', async () => {
    await openCalculator('Charging cost', {});

    expect(screen.getByLabelText('Usable battery')).toHaveDisplayValue('');
    expect(screen.getByText('Most EVs hold 50 to 100 kWh.')).toBeOnTheScreen();
  });

  test('the result lists the shown fields that are still needed', async () => {
    await openCalculator('Charging time', {});

    expect(getHeadline()).toHaveTextContent(
      'Still neededUsable battery, Car’s AC limit',
    );
  });

  test('a blank hidden field does not affect the result', async () => {
    await openCalculator('Charging time', {});

    await fillFields({ 'Usable battery': '67,5', 'Car’s AC limit': '4,5' });

    expect(getHeadline()).toHaveTextContent(/about10 hr$/);
  });
});

describe('typing', () => {
  test('the result changes in the same render as the text', async () => {
    await openCalculator('Charging cost');

    fireEvent.changeText(screen.getByLabelText('Target'), '50');

    expect(getHeadline()).toHaveTextContent(/\$4\.50$/);
    await waitUntilSettled();
  });

  test('invalid text replaces the result', async () => {
    await openCalculator('Charging cost');

    await typeText('Usable battery', '251');

    expect(getHeadline()).toHaveTextContent(
      'Check “Usable battery”Enter 5 to 250',
    );
  });

  test('a target below the start has an inline error', async () => {
    await openCalculator('Charging cost');

    await fillFields({ Start: '90' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter more than the start',
    );
  });

  test('correcting the start clears the error of the target before blur', async () => {
    await openCalculator('Charging cost');
    await fillFields({ Target: '15' });

    await typeText('Start', '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a catalogue car', () => {
  async function pickBolt() {
    await press(/Try another car/);
    await typeText('Make, model and year', '2023 bolt ev');
    fireEvent.press(screen.getAllByRole('button', { name: /Bolt EV\b/ })[0]);
    await waitUntilSettled();
  }

  test('fills fields that are marked as estimates', async () => {
    await openCalculator('Real range');

    await pickBolt();

    expect(screen.getByLabelText('Rated range')).toHaveDisplayValue('259');
    expect(queryMark('Rated range: EPA estimate')).toBeOnTheScreen();
  });

  test('does not inherit the power of the garage vehicle', async () => {
    await openCalculator('Charging time');

    await pickBolt();

    expect(getHeadline()).toHaveTextContent('Still neededCar’s AC limit');
  });

  test('keeps the inputs that do not describe the car', async () => {
    await openCalculator('Charging time');
    await chooseOption('DC fast');
    await fillFields({ Target: '90' });

    await pickBolt();

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('90');
    expect(screen.getByRole('radio', { name: 'DC fast' })).toBeChecked();
  });

  test('is replaced by the garage vehicle on reset', async () => {
    await openCalculator('Real range');
    await pickBolt();

    await press('Reset to garage values');

    expect(queryMark('Rated range: from garage')).toBeOnTheScreen();
  });
});

describe('with little space', () => {
  const initialWindow = Dimensions.get('window');
  const setWindow = size =>
    act(() => Dimensions.set({ window: { ...initialWindow, ...size } }));

  afterEach(() => {
    jest.spyOn(Keyboard, 'isVisible').mockRestore();
    setWindow({});
  });

  test('only the headline stays pinned above the keyboard', async () => {
    setWindow({ height: 844, fontScale: 1 });
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

    await openCalculator('Charging cost');

    expect(getHeadline()).toHaveTextContent(/\$9\.00$/);
    expect(screen.queryByText('from the wall')).toBeNull();
  });

  test('a short window has a one-line headline and keeps the other figures', async () => {
    setWindow({ height: 568, fontScale: 2 });

    await openCalculator('Charging cost');

    expect(screen.getByText('$9.00')).toHaveProp('numberOfLines', 1);
    expect(screen.getByText('from the wall')).toBeOnTheScreen();
  });
});

test('the working shows the numbers that were entered', async () => {
  await openCalculator('Charging cost');
  await fillFields({ 'Electricity price': '0,15' });

  await press('How this is worked out');

  expect(screen.getByText('50 kWh × $0.15/kWh = $7.50')).toBeOnTheScreen();
});

test('the guide link opens the section of the calculator', async () => {
  await openCalculator('Charging cost');

  await press('What a charge costs');

  expect(
    screen.getByRole('heading', { name: 'What a charge costs' }),
  ).toBeOnTheScreen();
});
