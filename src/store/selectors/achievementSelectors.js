import { createSelector } from '@reduxjs/toolkit';
import { getAchievementProgress } from '../../domain/achievements';
import { selectUnlockedAchievements, selectUserData } from './dataSelectors';
import { selectRoadmapPhases } from './roadmapSelectors';

const selectAchievementCounts = createSelector(
  [selectUserData, selectRoadmapPhases],
  (data, phases) => ({
    completedChapters: data.readingProgress.filter(
      progress => progress.completed,
    ).length,
    perfectQuizzes: data.quizAttempts.filter(
      attempt => attempt.score === attempt.total,
    ).length,
    finishedQuizzes: new Set(data.quizAttempts.map(attempt => attempt.quizId))
      .size,
    bookmarks: data.bookmarks.length,
    chargeSessions: data.chargeSessions.length,
    trips: data.trips.length,
    servicedItems: data.maintenanceItems.filter(
      item => item.lastDoneDate !== null,
    ).length,
    completedPhases: phases.filter(phase => phase.completedFraction === 1)
      .length,
  }),
);

export const selectAchievements = createSelector(
  [selectAchievementCounts, selectUnlockedAchievements],
  getAchievementProgress,
);

export function selectNewlyEarnedAchievements(state) {
  return selectAchievements(state).filter(
    ({ count, target, unlockedAt }) => count === target && unlockedAt === null,
  );
}
