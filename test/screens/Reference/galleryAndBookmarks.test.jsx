import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceTime, press, waitUntilSettled } from '../../support/appDriver';
import { readStoredData } from '../../support/storedData';
import { openFromMore, queryHeading } from './referenceDriver';

const ANIMATION_TIME_MS = 400;

describe('image viewer', () => {
  async function performGesture(testId, events) {
    fireGestureHandler(getByGestureTestId(testId), events);
    await advanceTime(ANIMATION_TIME_MS);
    await waitUntilSettled();
  }

  const flickLeft = () =>
    performGesture('image-pan', [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: -100 },
      { state: State.END, velocityX: -3000 },
    ]);

  const doubleTap = () =>
    performGesture('image-double-tap', [{ x: 100, y: 100 }]);

  beforeEach(async () => {
    await openFromMore('Gallery');
    await press('Kilowatts and kilowatt-hours');
  });

  test('a thumbnail opens its picture with the caption', () => {
    expect(queryHeading(/^2 of/)).toBeOnTheScreen();
    expect(screen.getByText(/^kW is the flow from the tap/)).toBeOnTheScreen();
  });

  test('the next button shows the next picture', async () => {
    await press('Next picture');

    expect(screen.getByRole('img', { name: /^Small cells/ })).toBeOnTheScreen();
  });

  test('the first picture has no previous one', async () => {
    await press('Previous picture');

    expect(
      screen.getByRole('button', { name: 'Previous picture' }),
    ).toBeDisabled();
  });

  test('a swipe turns the page', async () => {
    await flickLeft();

    expect(queryHeading(/^3 of/)).toBeOnTheScreen();
  });

  test('a double tap zooms in', async () => {
    await doubleTap();

    expect(screen.getByLabelText('Zoom out')).toBeOnTheScreen();
  });

  test('a swipe does not turn a zoomed page', async () => {
    await doubleTap();

    await flickLeft();

    expect(queryHeading(/^2 of/)).toBeOnTheScreen();
  });

  test('the next picture starts without zoom', async () => {
    await doubleTap();

    await press('Next picture');
    await advanceTime(ANIMATION_TIME_MS);

    expect(screen.getByLabelText('Zoom in')).toBeOnTheScreen();
  });

  test('the link opens the chapter of the picture', async () => {
    await press('Read in the guide');

    expect(queryHeading('Kilowatts and kilowatt-hours')).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  const bookmarks = [
    {
      id: 'bookmark-1',
      sectionId: 'stuck-cable',
      createdAt: '2027-01-02T12:00:00.000Z',
    },
  ];

  test('the empty list leads to the guide', async () => {
    await openFromMore('Bookmarks');

    await press('Find a section to save');

    expect(queryHeading('Guide')).toBeOnTheScreen();
  });

  test('a bookmark opens its section', async () => {
    await openFromMore('Bookmarks', { bookmarks });

    await press('The cable is stuck');

    expect(screen.getByText('Push, then pull.')).toBeOnTheScreen();
  });

  test('the visible button removes a bookmark', async () => {
    const { storage } = await openFromMore('Bookmarks', { bookmarks });

    await press('Remove bookmark: The cable is stuck');

    expect(queryHeading('No bookmarks yet')).toBeOnTheScreen();
    expect((await readStoredData(storage)).bookmarks).toEqual([]);
  });

  test('Undo restores a removed bookmark unchanged', async () => {
    const { storage } = await openFromMore('Bookmarks', { bookmarks });
    await press('Remove bookmark: The cable is stuck');

    await press('Undo');

    expect(screen.getByText('The cable is stuck')).toBeOnTheScreen();
    expect((await readStoredData(storage)).bookmarks).toEqual(bookmarks);
  });
});

test.each(['Roadmap', 'Achievements'])('the More tab opens %s', async title => {
  await openFromMore(title);

  expect(
    screen.getByRole('heading', { name: new RegExp(title, 'i') }),
  ).toBeOnTheScreen();
});
