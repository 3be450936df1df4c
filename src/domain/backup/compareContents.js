import { countServiceEntries } from './backupFormat';

const COUNTERS = {
  Vehicles: data => data.vehicles.length,
  'Charging sessions': data => data.chargeSessions.length,
  Trips: data => data.trips.length,
  'Maintenance items': data => data.maintenanceItems.length,
  'Service records': data => countServiceEntries(data.maintenanceItems),
  'Chapters started': data => data.readingProgress.length,
  Bookmarks: data => data.bookmarks.length,
  'Quiz scores': data => data.quizAttempts.length,
  'Roadmap steps': data => data.roadmapChecks.length,
  Achievements: data => data.achievements.length,
};

/** Returns `{ label, currentCount, backupCount }` for each kind of record that either side holds. */
export function compareContents(currentData, backupData) {
  return Object.entries(COUNTERS)
    .map(([label, countRecords]) => ({
      label,
      currentCount: countRecords(currentData),
      backupCount: countRecords(backupData),
    }))
    .filter(({ currentCount, backupCount }) => currentCount + backupCount > 0);
}
