import { CHAPTERS } from '../../src/content/guide';
import { getQuizQuestions } from '../../src/content/quizzes';

const listCorrectIndexes = ({ quizId }) =>
  getQuizQuestions(quizId).map(question => question.correctIndex);

describe.each(CHAPTERS)('the quiz of $id', chapter => {
  const questions = getQuizQuestions(chapter.quizId);

  test('has 8 questions, numbered after the quiz', () => {
    expect(questions.map(({ id }) => id)).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8].map(number => `${chapter.quizId}-${number}`),
    );
  });

  test('gives each question a prompt, 4 distinct options and an explanation', () => {
    const isComplete = ({ prompt, options, explanation }) =>
      prompt &&
      explanation &&
      options.length === 4 &&
      new Set(options).size === 4;

    expect(questions.filter(question => !isComplete(question))).toEqual([]);
  });

  test('links each question to a section of its chapter', () => {
    expect(chapter.sections.map(({ id }) => id)).toEqual(
      expect.arrayContaining(questions.map(({ sectionId }) => sectionId)),
    );
  });

  test('has the answer at each index twice', () => {
    expect(listCorrectIndexes(chapter).sort()).toEqual([
      0, 0, 1, 1, 2, 2, 3, 3,
    ]);
  });

  test.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('has the answer as the %s option at most twice', (_, pickLength) => {
    const revealingQuestions = questions.filter(({ options, correctIndex }) => {
      const lengths = options.map(option => option.length);
      const extremeLength = pickLength(...lengths);
      return (
        lengths.indexOf(extremeLength) === correctIndex &&
        lengths.lastIndexOf(extremeLength) === correctIndex
      );
    });

    expect(revealingQuestions.length).toBeLessThanOrEqual(2);
  });
});

test('no two quizzes share a sequence of answer indexes', () => {
  expect(
    new Set(CHAPTERS.map(chapter => listCorrectIndexes(chapter).join())).size,
  ).toBe(CHAPTERS.length);
});
