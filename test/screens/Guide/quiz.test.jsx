import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press } from '../../support/appDriver';
import {
  QUESTIONS,
  answerAllQuestions,
  answerQuestion,
  launchReader,
  pressText,
  pressTextTwice,
} from '../../support/guideDriver';
import { readStoredData } from '../../support/storedData';

async function launchQuiz() {
  const storage = await launchReader();
  await pressText('Take quiz');
  return storage;
}

async function readAttempts(storage) {
  return (await readStoredData(storage)).quizAttempts;
}

test('an incorrect answer shows the correct one and the explanation', async () => {
  await launchQuiz();

  await answerQuestion(QUESTIONS[0], false);

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      "B. It bypasses the car's small converter, correct answer",
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(QUESTIONS[0].explanation)).toBeOnTheScreen();
});

test('an answer cannot be changed', async () => {
  await launchQuiz();
  await answerQuestion(QUESTIONS[0], false);

  await answerQuestion(QUESTIONS[0], true);
  await pressText('Next question');

  expect(screen.getByText('2 of 8')).toBeOnTheScreen();
  expect(screen.queryByText('Next question')).toBeNull();
});

test('a tap right after "Next question" chooses no answer', async () => {
  await launchQuiz();
  await answerQuestion(QUESTIONS[0], true);

  await pressText('Next question');
  await pressText(QUESTIONS[1].options[3]);

  expect(screen.queryByText(QUESTIONS[1].explanation)).toBeNull();
});

test('the quiz continues after reading the section again', async () => {
  await launchQuiz();
  await answerQuestion(QUESTIONS[0], true);

  await pressText('Read this section again');
  expect(screen.getByText('Two ways into the battery')).toBeOnTheScreen();
  await press('Back');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('an abandoned quiz asks first and saves nothing', async () => {
  const storage = await launchQuiz();
  await answerAllQuestions();

  await press('Close');
  await press('Leave');

  expect(screen.getByText('Take quiz')).toBeOnTheScreen();
  expect(await readAttempts(storage)).toEqual([]);
});

test('the result shows the score and only the missed questions', async () => {
  await launchQuiz();

  await answerAllQuestions(2);
  await pressText('See your score');

  expect(screen.getByText('You got 6 of 8 right.')).toBeOnTheScreen();
  expect(QUESTIONS.filter(({ prompt }) => screen.queryByText(prompt))).toEqual(
    QUESTIONS.slice(0, 2),
  );
});

test('a double tap on "See your score" saves one attempt', async () => {
  const storage = await launchQuiz();
  await answerAllQuestions(1);

  await pressTextTwice('See your score');

  expect(await readAttempts(storage)).toMatchObject([{ score: 7, total: 8 }]);
});

test('a score whose write failed can be saved again', async () => {
  const storage = await launchQuiz();
  await answerAllQuestions(1);
  storage.failNextWrite();
  await pressText('See your score');
  expect(await readAttempts(storage)).toEqual([]);

  await pressText('Save score');

  expect(await readAttempts(storage)).toMatchObject([{ score: 7, total: 8 }]);
});

test('"Next chapter" on the result opens that chapter', async () => {
  await launchQuiz();
  await answerAllQuestions();
  await pressText('See your score');

  await pressText('Next chapter');

  expect(screen.getByText('Start with the outlet you have')).toBeOnTheScreen();
});

test('the Guide tab shows the best score, not the latest', async () => {
  await launchApp({
    quizAttempts: [5, 7, 6].map(score => ({
      id: `attempt-${score}`,
      quizId: 'charging-basics',
      score,
      total: 8,
      at: '2027-01-05T12:00:00.000Z',
    })),
  });

  await openTab('Guide');

  expect(screen.getByText('Quiz 7/8')).toBeOnTheScreen();
});
