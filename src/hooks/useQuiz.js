import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { getQuizQuestions } from '../content/quizzes';
import { quizFinished } from '../store/slices/quizAttemptsSlice';
import { useCommit } from './useCommit';

/** `status` is 'answering', then 'saving', then 'saved' or 'unsaved'. */
const NEW_ATTEMPT = {
  questionIndex: 0,
  chosenIndexes: [],
  status: 'answering',
};

/** The state of one attempt at a quiz. Nothing is saved before `finishQuiz`. */
export function useQuiz(quizId) {
  const commit = useCommit();
  const [{ questionIndex, chosenIndexes, status }, setAttempt] =
    useState(NEW_ATTEMPT);
  const isSavingRef = useRef(false);
  const updateAttempt = changes =>
    setAttempt(attempt => ({ ...attempt, ...changes }));

  const questions = getQuizQuestions(quizId);
  const missedQuestions = questions
    .map((question, index) => ({
      ...question,
      chosenIndex: chosenIndexes[index],
    }))
    .filter(({ chosenIndex, correctIndex }) => chosenIndex !== correctIndex);
  const score = questions.length - missedQuestions.length;

  async function finishQuiz() {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    updateAttempt({ status: 'saving' });
    const isSaved = await commit(
      quizFinished({
        id: createUuid(),
        quizId,
        score,
        total: questions.length,
        at: new Date().toISOString(),
      }),
    );
    updateAttempt({ status: isSaved ? 'saved' : 'unsaved' });
    isSavingRef.current = false;
  }

  return {
    status,
    questions,
    questionIndex,
    chosenIndexes,
    score,
    missedQuestions,
    chooseOption: optionIndex =>
      updateAttempt({ chosenIndexes: [...chosenIndexes, optionIndex] }),
    showNextQuestion: () =>
      updateAttempt({ questionIndex: chosenIndexes.length }),
    finishQuiz,
    restartQuiz: () => setAttempt(NEW_ATTEMPT),
  };
}
