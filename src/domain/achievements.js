/** An achievement is earned when the count named by `countName` reaches `target`. */
const ACHIEVEMENTS = [
  {
    id: 'first-chapter',
    title: 'First chapter',
    rule: 'Read a chapter to the end',
    icon: 'book-open-page-variant',
    countName: 'completedChapters',
    target: 1,
  },
  {
    id: 'all-chapters',
    title: 'Cover to cover',
    rule: 'Read all 12 chapters',
    icon: 'school',
    countName: 'completedChapters',
    target: 12,
  },
  {
    id: 'perfect-quiz',
    title: 'Perfect quiz',
    rule: 'Answer every question in a quiz correctly',
    icon: 'star-circle',
    countName: 'perfectQuizzes',
    target: 1,
  },
  {
    id: 'all-quizzes',
    title: 'Fully tested',
    rule: 'Finish all 12 quizzes',
    icon: 'head-question',
    countName: 'finishedQuizzes',
    target: 12,
  },
  {
    id: 'five-bookmarks',
    title: 'Dog-eared',
    rule: 'Bookmark 5 sections',
    icon: 'bookmark-multiple',
    countName: 'bookmarks',
    target: 5,
  },
  {
    id: 'first-charge',
    title: 'Plugged in',
    rule: 'Log your first charge',
    icon: 'power-plug',
    countName: 'chargeSessions',
    target: 1,
  },
  {
    id: 'ten-charges',
    title: 'Creature of habit',
    rule: 'Log 10 charges',
    icon: 'battery-charging-high',
    countName: 'chargeSessions',
    target: 10,
  },
  {
    id: 'hundred-charges',
    title: 'Century',
    rule: 'Log 100 charges',
    icon: 'lightning-bolt-circle',
    countName: 'chargeSessions',
    target: 100,
  },
  {
    id: 'three-trips',
    title: 'Know your numbers',
    rule: 'Log 3 trips',
    icon: 'road-variant',
    countName: 'trips',
    target: 3,
  },
  {
    id: 'first-service',
    title: 'Well kept',
    rule: 'Mark a maintenance item done',
    icon: 'wrench',
    countName: 'servicedItems',
    target: 1,
  },
  {
    id: 'roadmap-phase',
    title: 'Milestone',
    rule: 'Complete a roadmap phase',
    icon: 'flag-checkered',
    countName: 'completedPhases',
    target: 1,
  },
  {
    id: 'roadmap-complete',
    title: 'At home in your EV',
    rule: 'Complete all 5 roadmap phases',
    icon: 'trophy',
    countName: 'completedPhases',
    target: 5,
  },
];

/**
 * Returns every achievement with its `count` toward `target` and its `unlockedAt`, null when locked.
 *
 * @param counts The value of each `countName`.
 * @param unlockRecords The stored achievements collection.
 */
export function getAchievementProgress(counts, unlockRecords) {
  return ACHIEVEMENTS.map(achievement => ({
    ...achievement,
    count: Math.min(counts[achievement.countName], achievement.target),
    unlockedAt:
      unlockRecords.find(record => record.id === achievement.id)?.unlockedAt ??
      null,
  }));
}
