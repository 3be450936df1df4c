import { DEFAULT_SETTINGS } from '../config/defaults';
import { convertRecords } from '../domain/convertRecords';
import { COLLECTION_NAMES } from '../domain/recordShapes';
import {
  KEY_PREFIX,
  NewerVersionError,
  decodeCollection,
  encodeCollection,
  getCollectionKey,
  isKeyOfCollection,
} from './storedFormat';

const EMPTY_COLLECTION = {
  records: [],
  distanceUnit: DEFAULT_SETTINGS.distanceUnit,
  chunks: [],
};

/** Thrown for a write that would overwrite a collection whose stored records were not loaded. */
export class CollectionLockedError extends Error {
  constructor(collectionName, problem) {
    super(`Collection ${collectionName} is locked: ${problem}`);
    this.name = 'CollectionLockedError';
    this.collectionName = collectionName;
    this.problem = problem;
  }
}

/**
 * Reads and writes the user's collections. Calls must not overlap; the write queue ensures that.
 *
 * @param storage An AsyncStorage instance, or any object with its getAllKeys, getMany, setMany and
 *   removeMany methods.
 */
export function createRepository(storage) {
  let chunksByCollection = {};
  let problems = {};

  /**
   * Never rejects. A collection that cannot be loaded is empty in `data`, and `problems` maps its
   * name to 'corrupt', 'unreadable' or 'newerVersion'. The last two lock it against writes.
   */
  async function load() {
    const allKeys = storage.getAllKeys();
    const collections = await Promise.all(
      COLLECTION_NAMES.map(name => loadCollection(name, allKeys)),
    );
    const settings =
      collections[COLLECTION_NAMES.indexOf('settings')].records[0] ??
      DEFAULT_SETTINGS;

    const data = {};
    problems = {};
    COLLECTION_NAMES.forEach((name, index) => {
      const { records, distanceUnit, chunks, problem } = collections[index];
      data[name] =
        name === 'settings'
          ? settings
          : convertRecords(name, records, distanceUnit, settings.distanceUnit);
      chunksByCollection[name] = chunks;
      if (problem) {
        problems[name] = problem;
      }
    });
    return { data, problems };
  }

  async function loadCollection(name, allKeys) {
    try {
      const keys = (await allKeys).filter(key => isKeyOfCollection(key, name));
      if (keys.length === 0) {
        return EMPTY_COLLECTION;
      }
      return await decodeOrRecover(name, await storage.getMany(keys));
    } catch {
      return { ...EMPTY_COLLECTION, problem: 'unreadable' };
    }
  }

  async function decodeOrRecover(name, entries) {
    try {
      return decodeCollection(name, entries);
    } catch (error) {
      if (error instanceof NewerVersionError) {
        return { ...EMPTY_COLLECTION, problem: 'newerVersion' };
      }
      await moveToRecoveryKeys(name, entries);
      return { ...EMPTY_COLLECTION, problem: 'corrupt' };
    }
  }

  /** Copies the raw text and empties the collection in one transaction. */
  function moveToRecoveryKeys(name, entries) {
    const recoveryPrefix = `${KEY_PREFIX}recovery:${Date.now()}:`;
    const copies = Object.entries(entries).map(([key, text]) => [
      key.replace(KEY_PREFIX, recoveryPrefix),
      text,
    ]);
    const emptyHead = encodeCollection(name, EMPTY_COLLECTION, []).entries[
      getCollectionKey(name)
    ];
    return storage.setMany({
      ...Object.fromEntries(copies),
      [getCollectionKey(name)]: emptyHead,
    });
  }

  /** Writes `changedData`, a map of collection name to its complete new value, in one transaction. */
  async function save(changedData, distanceUnit) {
    const entries = {};
    const savedChunks = {};
    for (const [name, value] of Object.entries(changedData)) {
      if (problems[name] && problems[name] !== 'corrupt') {
        throw new CollectionLockedError(name, problems[name]);
      }
      const records = name === 'settings' ? [value] : value;
      const encoded = encodeCollection(
        name,
        { records, distanceUnit },
        chunksByCollection[name] ?? [],
      );
      Object.assign(entries, encoded.entries);
      savedChunks[name] = encoded.chunks;
    }
    await storage.setMany(entries);
    Object.assign(chunksByCollection, savedChunks);
  }

  /** Removes every key of the app, recovery keys included. */
  async function clear() {
    const allKeys = await storage.getAllKeys();
    await storage.removeMany(allKeys.filter(key => key.startsWith(KEY_PREFIX)));
    chunksByCollection = {};
    problems = {};
  }

  return { load, save, clear };
}
