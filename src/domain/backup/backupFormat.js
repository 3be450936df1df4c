/** docs/data-formats.md describes the backup format. */
export const BACKUP_FORMAT = 'ohmward-backup';
export const BACKUP_VERSION = 1;

export function countServiceEntries(maintenanceItems) {
  return maintenanceItems.reduce((sum, item) => sum + item.history.length, 0);
}

/** Returns the number of records that count toward the row limit of a backup. */
export function countLogEntries({ chargeSessions, trips, maintenanceItems }) {
  return (
    chargeSessions.length + trips.length + countServiceEntries(maintenanceItems)
  );
}
