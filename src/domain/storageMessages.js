const COLLECTION_LABELS = {
  settings: 'settings',
  vehicles: 'garage',
  chargeSessions: 'charging log',
  trips: 'trip log',
  maintenanceItems: 'maintenance records',
  readingProgress: 'reading progress',
  bookmarks: 'bookmarks',
  quizAttempts: 'quiz scores',
  roadmapChecks: 'roadmap',
  achievements: 'achievements',
};

const MESSAGE_BY_PROBLEM = {
  corrupt: labels =>
    `Damaged data was found in your ${labels}, so Ohmward started over there. The damaged copy is kept on this phone. If you have a backup, restore it in Settings.`,
  unreadable: labels =>
    `Ohmward could not read your ${labels}. Nothing was erased, and changes there are paused until it can.`,
  newerVersion: labels =>
    `A newer version of Ohmward saved your ${labels}. Update the app to see it and make changes.`,
};

/** Returns the user-facing text for a repository `problem` that affects `collectionNames`. */
export function describeStorageProblem(problem, collectionNames) {
  const isEverything =
    collectionNames.length === Object.keys(COLLECTION_LABELS).length;
  const labels = isEverything
    ? 'data'
    : collectionNames.map(name => COLLECTION_LABELS[name]).join(', ');
  return MESSAGE_BY_PROBLEM[problem](labels);
}
