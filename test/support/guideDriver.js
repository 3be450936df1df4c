/** Drives the Reader and the quiz. Jest has no layout, so the driver sends the layout events. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { findChapter } from '../../src/content/guide';
import { getQuizQuestions } from '../../src/content/quizzes';
import {
  advanceTime,
  launchApp,
  openTab,
  press,
  waitUntilSettled,
} from './appDriver';

/** This chapter has 7 sections. At the default section height, its largest offset is 6,600. */
const CHAPTER = findChapter('charging-basics');
export const QUESTIONS = getQuizQuestions('charging-basics');

const VIEWPORT_HEIGHT = 800;
const ENDING_HEIGHT = 400;
const QUESTION_READING_TIME_MS = 500;

let contentHeight;

export function buildProgress(fields) {
  return {
    chapterId: CHAPTER.id,
    maxSectionIndex: 3,
    scrollPct: 0.5,
    completed: false,
    lastSectionId: 'charging-curve',
    lastSectionFraction: 0.3,
    updatedAt: '2027-01-05T12:00:00.000Z',
    ...fields,
  };
}

export async function openChapter() {
  await openTab('Guide');
  await press(/^Chapter 2: /);
  await layOutReader();
}

/** Returns the storage. */
export async function launchReader(data) {
  const { storage } = await launchApp(data);
  await openChapter();
  return storage;
}

export async function layOutReader(sectionHeight = 1000) {
  const sendLayout = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
  const scrollView = screen.getByTestId('reader-scroll-view');
  contentHeight = CHAPTER.sections.length * sectionHeight + ENDING_HEIGHT;

  CHAPTER.sections.forEach(({ heading }) =>
    sendLayout(screen.getByText(heading), sectionHeight),
  );
  sendLayout(screen.getByText('Take quiz'), ENDING_HEIGHT);
  sendLayout(scrollView, VIEWPORT_HEIGHT);
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight);
  await waitUntilSettled();
}

/** Returns the offset of the app's latest `scrollTo` call. */
export function getRequestedOffset() {
  return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
}

export async function scrollReaderTo(
  offset,
  reportedContentHeight = contentHeight,
) {
  fireEvent.scroll(screen.getByTestId('reader-scroll-view'), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: reportedContentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
  await waitUntilSettled();
}

/** Presses the first visible match. A query by role is slow in a rendered chapter. */
export async function pressText(text) {
  fireEvent.press(screen.getAllByText(text)[0]);
  await waitUntilSettled();
}

/** Sends both presses before the next render, as a double tap does while JavaScript is busy. */
export async function pressTextTwice(text) {
  const element = screen.getByText(text);
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await waitUntilSettled();
}

export async function answerQuestion({ options, correctIndex }, isCorrect) {
  await advanceTime(QUESTION_READING_TIME_MS);
  await pressText(
    options[(correctIndex + (isCorrect ? 0 : 1)) % options.length],
  );
}

/** Answers the first `incorrectCount` questions incorrectly, and stops before "See your score". */
export async function answerAllQuestions(incorrectCount = 0) {
  for (const [index, question] of QUESTIONS.entries()) {
    await answerQuestion(question, index >= incorrectCount);
    if (index < QUESTIONS.length - 1) {
      await pressText('Next question');
    }
  }
}
