import { formatNumber } from '../../utils/formatNumber';
import { COLLECTION_NAMES } from '../recordShapes';
import { checkRowCount, countOccurrences } from '../transfer/fileLimits';
import { mapItems, scaleProgress } from '../transfer/steps';
import { TransferError } from '../transfer/TransferError';
import { BACKUP_FORMAT, BACKUP_VERSION, countLogEntries } from './backupFormat';
import { cleanRecord, findUnusableField } from './restoredRecords';
import { restoreInvariants } from './restoreInvariants';

const FORMAT_SEARCH_LENGTH = 200;

/** Occurs once in each log entry, and never inside a JSON string, where quotes are escaped. */
const LOG_ENTRY_KEY = '"date":';

const RECORD_LABELS = {
  settings: 'settings record',
  vehicles: 'vehicle',
  chargeSessions: 'charging session',
  trips: 'trip',
  maintenanceItems: 'maintenance item',
  readingProgress: 'reading position',
  bookmarks: 'bookmark',
  quizAttempts: 'quiz score',
  roadmapChecks: 'roadmap step',
  achievements: 'achievement',
};

const FOREIGN_FILE_MESSAGE =
  'This is not an Ohmward backup. Look for a file whose name starts with "ohmward-backup".';

/**
 * Steps that validate the whole of a backup and return `{ createdAt, data }`, where `data` is a
 * complete user data object.
 *
 * @throws {TransferError} For a foreign, truncated, damaged, oversized or newer-version file.
 */
export function* readBackup(text) {
  checkRowCount(countOccurrences(text, LOG_ENTRY_KEY));
  const { createdAt, data: fileData } = parseEnvelope(text);
  const lists = { ...fileData, settings: [fileData.settings] };
  const missingName = COLLECTION_NAMES.find(
    name => !Array.isArray(lists[name]),
  );
  if (missingName) {
    throw createDamageError(`its ${RECORD_LABELS[missingName]}s are missing`);
  }
  checkRowCount(lists.chargeSessions.length + lists.trips.length);

  const totalCount = COLLECTION_NAMES.reduce(
    (sum, name) => sum + lists[name].length,
    0,
  );
  const data = {};
  let readCount = 0;
  for (const name of COLLECTION_NAMES) {
    const records = yield* scaleProgress(
      readCount / totalCount,
      (readCount + lists[name].length) / totalCount,
      readRecords(name, lists[name]),
    );
    data[name] = name === 'settings' ? records[0] : records;
    readCount += records.length;
  }
  checkRowCount(countLogEntries(data));
  return { createdAt, data };
}

function parseEnvelope(text) {
  const envelope = parseJson(text);
  if (envelope?.format !== BACKUP_FORMAT) {
    throw new TransferError(FOREIGN_FILE_MESSAGE);
  }
  if (envelope.version > BACKUP_VERSION) {
    throw new TransferError(
      'A newer version of Ohmward made this backup. Update the app, then try again.',
    );
  }
  if (
    envelope.version !== BACKUP_VERSION ||
    typeof envelope.createdAt !== 'string' ||
    Number.isNaN(Date.parse(envelope.createdAt)) ||
    !envelope.data
  ) {
    throw createDamageError('its version, date or data is missing');
  }
  return envelope;
}

function parseJson(text) {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') {
    throw new TransferError('The file is empty.');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new TransferError(
      json.slice(0, FORMAT_SEARCH_LENGTH).includes(BACKUP_FORMAT)
        ? 'This backup is incomplete or damaged. It may have been cut off while it was copied, so try copying it again.'
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

function* readRecords(collectionName, fileRecords) {
  let recordNumber = 0;
  const readRecord = record => {
    recordNumber += 1;
    const fieldName = findUnusableField(collectionName, record);
    if (fieldName) {
      throw createDamageError(
        `${RECORD_LABELS[collectionName]} ${formatNumber(recordNumber)} has no valid "${fieldName}"`,
      );
    }
    return cleanRecord(collectionName, record);
  };
  const records = yield* scaleProgress(
    0,
    0.8,
    mapItems(fileRecords, readRecord),
  );
  return yield* scaleProgress(
    0.8,
    1,
    restoreInvariants(collectionName, records),
  );
}

function createDamageError(cause) {
  return new TransferError(`This backup is damaged: ${cause}.`);
}
