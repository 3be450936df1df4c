import { screen } from '@testing-library/react-native';
import { CHAPTERS } from '../../src/content/guide';
import {
  advanceTime,
  chooseOption,
  launchApp,
  openSettings,
  openTab,
  press,
  restartApp,
} from '../support/appDriver';
import {
  answerAllQuestions,
  openChapter,
  pressText,
  scrollReaderTo,
} from '../support/guideDriver';
import { readStoredData } from '../support/storedData';

const TOAST_DURATION_MS = 4000;

test('check 1: all 12 chapters and their images load on a fresh install', async () => {
  await launchApp();
  await openTab('Guide');
  await press(/^Chapter 1: /);

  expect(CHAPTERS).toHaveLength(12);
  for (const { order, sections } of CHAPTERS) {
    sections.forEach(({ heading }) =>
      expect(screen.getByText(heading)).toBeOnTheScreen(),
    );
    expect(screen.queryByText(/\*\*|\]\(|\|/)).toBeNull();
    const imageSources = screen
      .getAllByRole('img')
      .map(image =>
        image.findByType('Image').props.source.testUri.split('/').pop(),
      );
    expect(imageSources).toEqual(
      sections.flatMap(({ imageIds }) => imageIds.map(id => `${id}.png`)),
    );
    await pressText(order < 12 ? 'Next chapter' : 'End of the guide');
  }
});

test('check 8: a perfect quiz is saved and unlocks its achievement once', async () => {
  const { storage } = await launchApp();
  await openChapter();
  await pressText('Take quiz');

  await answerAllQuestions();
  await pressText('See your score');
  expect(screen.getByText('Perfect quiz')).toBeOnTheScreen();

  await advanceTime(TOAST_DURATION_MS);
  await pressText('Try again');
  await answerAllQuestions();
  await pressText('See your score');
  expect(screen.queryByText('Perfect quiz')).toBeNull();

  expect(await readStoredData(storage)).toMatchObject({
    quizAttempts: [
      { quizId: 'charging-basics', score: 8, total: 8 },
      { quizId: 'charging-basics', score: 8, total: 8 },
    ],
    achievements: [{ id: 'perfect-quiz' }],
  });
});

test('check 9: a bookmark and halfway progress survive a restart', async () => {
  await launchApp();
  await openChapter();
  await press('Bookmark: Three speeds');
  await scrollReaderTo(3300);

  await restartApp();

  await openTab('Guide');
  expect(screen.getByLabelText(/^Chapter 2: .*, 50% read$/)).toBeOnTheScreen();
  await openTab('More');
  await press('Bookmarks');
  expect(screen.getByText('Three speeds')).toBeOnTheScreen();
});

test('check 11: the dark theme and text size 5 apply to the Reader after a restart', async () => {
  const getParagraph = () => screen.getByText(/^North America sorts charging/);
  await launchApp();
  await openChapter();
  expect(getParagraph()).toHaveStyle({ fontSize: 17, color: '#000C29' });
  await press('Back');
  await openSettings();
  await chooseOption('Dark');
  await chooseOption('Text size 5');

  await restartApp();

  await openChapter();
  expect(getParagraph()).toHaveStyle({ fontSize: 25, color: '#EEF2FF' });
});
