import { createSelector } from '@reduxjs/toolkit';
import { CHAPTERS } from '../../content/guide';
import { selectQuizAttempts, selectReadingProgress } from './dataSelectors';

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
        isCompleted: progress?.completed ?? false,
        updatedAt: progress?.updatedAt,
        bestAttempt,
      };
    }),
);
