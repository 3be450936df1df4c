import { createSelector } from '@reduxjs/toolkit';
import { CHAPTERS } from '../../content/guide';
import { selectQuizAttempts, selectReadingProgress } from './dataSelectors';

/** Less than this would show as 0%. */
const MIN_STARTED_FRACTION = 0.005;

export function selectChapterProgress(state, chapterId) {
  return selectReadingProgress(state).find(
    record => record.chapterId === chapterId,
  );
}

/** Each chapter with its furthest point, from 0 to 1, and its best quiz attempt, if any. */
export const selectChapterSummaries = createSelector(
  [selectReadingProgress, selectQuizAttempts],
  (progressRecords, attempts) =>
    CHAPTERS.map(chapter => {
      const progress = progressRecords.find(
        record => record.chapterId === chapter.id,
      );
      const [bestAttempt] = attempts
        .filter(attempt => attempt.quizId === chapter.quizId)
        .sort(
          (first, second) =>
            second.score / second.total - first.score / first.total,
        );
      return {
        chapter,
        readFraction: Math.min(progress?.scrollPct ?? 0, 1),
        isInProgress:
          progress?.scrollPct >= MIN_STARTED_FRACTION && !progress.completed,
        isCompleted: progress?.completed ?? false,
        updatedAt: progress?.updatedAt,
        bestAttempt,
      };
    }),
);
