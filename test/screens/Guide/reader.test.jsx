import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { press } from '../../support/appDriver';
import {
  launchReader,
  pressText,
  pressTextTwice,
} from '../../support/guideDriver';
import { readStoredData } from '../../support/storedData';

test('a second press removes a bookmark', async () => {
  const storage = await launchReader();

  await press('Bookmark: Three speeds');
  await press('Remove bookmark: Three speeds');

  expect((await readStoredData(storage)).bookmarks).toEqual([]);
});

test('a term opens its definition, and a related term replaces it', async () => {
  await launchReader();

  await pressText('taper');
  expect(screen.getByRole('heading', { name: 'Taper' })).toBeOnTheScreen();
  await press('Charging curve');

  expect(
    screen.getByRole('heading', { name: 'Charging curve' }),
  ).toBeOnTheScreen();
});

test("the platform's back gesture closes the glossary sheet, not the Reader", async () => {
  await launchReader();
  await pressText('taper');

  await act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : screen.getByLabelText('Taper').props.onAccessibilityEscape(),
  );

  expect(screen.queryByText('Glossary')).toBeNull();
  expect(screen.getByText('Three speeds')).toBeOnTheScreen();
});

test('a section link opens its chapter above the current one', async () => {
  await launchReader();

  await pressText('cannot charge at home');
  expect(screen.getByText('Charging at home')).toBeOnTheScreen();
  await press('Back');

  expect(screen.getByText('Three speeds')).toBeOnTheScreen();
});

test('a double tap on a section link opens its chapter once', async () => {
  await launchReader();

  await pressTextTwice('cannot charge at home');
  await press('Back');

  expect(screen.getByText('Three speeds')).toBeOnTheScreen();
});

test('"Try it with your car" opens the calculator of the section', async () => {
  await launchReader();

  await pressText('Charging time calculator');

  expect(
    screen.getByRole('heading', { name: 'Charging time' }),
  ).toBeOnTheScreen();
});

test('a picture opens full screen', async () => {
  await launchReader();

  await press(/^Enlarge picture: The lower of the two limits/);

  expect(screen.queryByText('Three speeds')).toBeNull();
  expect(
    screen.getByText('The lower of the two limits sets your charging speed.'),
  ).toBeOnTheScreen();
});
