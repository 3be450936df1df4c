import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  chooseOption,
  launchApp,
  openTab,
  press,
  waitUntilSettled,
} from '../../support/appDriver';
import {
  buildProgress,
  getRequestedOffset,
  launchReader,
  layOutReader,
  pressText,
  scrollReaderTo,
} from '../../support/guideDriver';
import { readStoredData } from '../../support/storedData';

const SAVE_INTERVAL_MS = 2000;

async function readProgress(storage) {
  return (await readStoredData(storage)).readingProgress;
}

async function jumpFromContents(heading) {
  await press('Contents');
  await press(heading);
  await scrollReaderTo(getRequestedOffset());
}

describe('saving progress', () => {
  test('many scroll events within the interval make one write', async () => {
    const storage = await launchReader();
    const initialWriteCount = storage.writtenKeyLists.length;

    for (const offset of [200, 400, 600, 1650]) {
      await scrollReaderTo(offset);
    }
    await advanceTime(SAVE_INTERVAL_MS);

    expect(storage.writtenKeyLists).toHaveLength(initialWriteCount + 1);
    expect(await readProgress(storage)).toMatchObject([{ scrollPct: 0.25 }]);
  });

  test('leaving saves at once', async () => {
    const storage = await launchReader();
    await scrollReaderTo(3300);

    await press('Back');

    expect(await readProgress(storage)).toMatchObject([{ scrollPct: 0.5 }]);
  });

  test('entering the background saves at once', async () => {
    const storage = await launchReader();
    await scrollReaderTo(3300);
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

    await act(async () => onAppStateChange('background'));
    await waitUntilSettled();

    expect(await readProgress(storage)).toMatchObject([{ scrollPct: 0.5 }]);
  });

  test('scrolling back moves the resume position and keeps the furthest point', async () => {
    const storage = await launchReader();

    await scrollReaderTo(3300);
    await scrollReaderTo(1500);
    await press('Back');

    expect(await readProgress(storage)).toMatchObject([
      {
        scrollPct: 0.5,
        maxSectionIndex: 3,
        lastSectionId: 'charging-levels',
        lastSectionFraction: 0.5,
      },
    ]);
  });

  test('reaching the end of the text completes the chapter', async () => {
    await launchReader();

    await scrollReaderTo(6200);

    expect(screen.getByText('Chapter read')).toBeOnTheScreen();
  });

  test('a completed chapter stays completed when it is read again', async () => {
    const storage = await launchReader({
      readingProgress: [buildProgress({ completed: true, scrollPct: 1 })],
    });

    await scrollReaderTo(500);
    await press('Back');

    expect(await readProgress(storage)).toMatchObject([
      { completed: true, scrollPct: 1, lastSectionId: 'ac-and-dc' },
    ]);
  });

  test('repeated write failures show one toast', async () => {
    const storage = await launchReader();

    for (const offset of [500, 1000]) {
      storage.failNextWrite();
      await scrollReaderTo(offset);
      await advanceTime(SAVE_INTERVAL_MS);
    }

    expect(screen.getAllByText('Could not save')).toHaveLength(1);
  });

  test('the save after a failed one includes its furthest point', async () => {
    const storage = await launchReader();
    storage.failNextWrite();
    await scrollReaderTo(3300);
    await advanceTime(SAVE_INTERVAL_MS);

    await scrollReaderTo(1000);
    await press('Back');

    expect(await readProgress(storage)).toMatchObject([{ scrollPct: 0.5 }]);
  });

  test('scrolling and saving do not re-render the text', async () => {
    const getParagraphProps = () =>
      screen.getByText(/^North America sorts charging/).props;
    await launchReader();
    const initialProps = getParagraphProps();

    await scrollReaderTo(3300);
    await advanceTime(SAVE_INTERVAL_MS);

    expect(getParagraphProps()).toBe(initialProps);
  });
});

describe('position', () => {
  test('reading resumes inside the saved section', async () => {
    await launchReader({ readingProgress: [buildProgress()] });

    expect(getRequestedOffset()).toBe(3300);
  });

  test('a change of text size keeps the same point of the same section in view', async () => {
    await launchReader();
    await scrollReaderTo(2500);

    await press('Text size');
    await chooseOption('Text size 5');
    await press('Close');
    await layOutReader(2000);

    expect(getRequestedOffset()).toBe(5000);
  });

  test('a scroll event caused by shrinking content does not complete the chapter', async () => {
    const storage = await launchReader({ readingProgress: [buildProgress()] });

    await scrollReaderTo(2200, 3000);
    await press('Back');

    expect(await readProgress(storage)).toEqual([buildProgress()]);
  });
});

describe('jumps', () => {
  test('opening a bookmark shows its section and does not count as reading', async () => {
    const { storage } = await launchApp({
      bookmarks: [
        {
          id: 'bookmark-1',
          sectionId: 'charging-cost',
          createdAt: '2027-01-05T12:00:00.000Z',
        },
      ],
    });
    await openTab('More');
    await press('Bookmarks');

    await pressText('What a charge costs');
    await layOutReader();
    expect(getRequestedOffset()).toBe(5000);
    await scrollReaderTo(5000);
    await press('Back');

    expect(await readProgress(storage)).toEqual([]);
  });

  test('scrolling to the end after a jump over unread sections changes nothing', async () => {
    const storage = await launchReader({ readingProgress: [buildProgress()] });

    await jumpFromContents('What a charge costs');
    await scrollReaderTo(6600);
    await press('Back');

    expect(await readProgress(storage)).toEqual([buildProgress()]);
  });

  test('scrolling after a jump to the next section counts as reading', async () => {
    const storage = await launchReader({ readingProgress: [buildProgress()] });

    await jumpFromContents('Plugs and adapters');
    await scrollReaderTo(4950);
    await press('Back');

    expect(await readProgress(storage)).toMatchObject([{ scrollPct: 0.75 }]);
  });

  test('"Mark as read" completes a chapter that was skipped through', async () => {
    const storage = await launchReader();

    await pressText('Mark as read');

    expect(await readProgress(storage)).toMatchObject([
      { completed: true, scrollPct: 1 },
    ]);
  });
});
