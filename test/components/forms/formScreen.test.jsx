import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  fillFields,
  launchApp,
  openSettings,
  press,
} from '../../support/appDriver';

beforeEach(async () => {
  await launchApp();
  await openSettings();
  await press('Prices and currency');
});

describe('the confirm dialog', () => {
  beforeEach(() => fillFields({ 'Gas price': '4' }));

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await press('Close');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('hides the screen under it from screen readers', async () => {
    await press('Close');

    expect(screen.queryByRole('button', { name: 'Save prices' })).toBeNull();
  });
});

describe('a number input', () => {
  const getInput = () => screen.getByLabelText('Gas price');

  test('does not select its text again while it is focused', () => {
    fireEvent(getInput(), 'focus');

    expect(getInput()).toHaveProp('selectTextOnFocus', false);
  });

  test('selects its text on the focus after a blur', async () => {
    fireEvent(getInput(), 'focus');

    await fillFields({ 'Gas price': '4' });

    expect(getInput()).toHaveProp('selectTextOnFocus', true);
  });

  test('gives its unit and error to screen readers', async () => {
    await fillFields({ 'Gas price': '' });

    expect(getInput()).toHaveProp('accessibilityHint', '$/gal. Enter a number');
  });
});
