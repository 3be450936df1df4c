/** Converts one collection to and from storage entries. docs/data-formats.md describes the format. */
import { RECORD_SHAPES, findInvalidField } from '../domain/recordShapes';
import { splitIntoChunks } from './chunks';

const STORED_FORMAT_VERSION = 1;
const MAX_VALUE_BYTES = 512 * 1024;
const EMPTY_CHUNK_TEXT = '[]';

export const KEY_PREFIX = 'ohmward:';

export class NewerVersionError extends Error {}

export function getCollectionKey(collectionName) {
  return `${KEY_PREFIX}${collectionName}`;
}

function getChunkKey(collectionName, chunkNumber) {
  return `${getCollectionKey(collectionName)}:${chunkNumber}`;
}

export function isKeyOfCollection(key, collectionName) {
  const collectionKey = getCollectionKey(collectionName);
  return key === collectionKey || key.startsWith(`${collectionKey}:`);
}

/**
 * @param entries The text of every stored key of the collection.
 * @returns {{ records, distanceUnit, chunks }}
 * @throws {NewerVersionError} For a version above STORED_FORMAT_VERSION. Any other error means
 *   that the stored text is corrupt.
 */
export function decodeCollection(collectionName, entries) {
  const head = JSON.parse(entries[getCollectionKey(collectionName)]);
  if (head.version > STORED_FORMAT_VERSION) {
    throw new NewerVersionError(
      `${collectionName} has version ${head.version}`,
    );
  }
  if (
    head.version !== STORED_FORMAT_VERSION ||
    !RECORD_SHAPES.settings.distanceUnit(head.distanceUnit)
  ) {
    throw new Error(`${collectionName} has an invalid version or distanceUnit`);
  }

  const chunks = head.chunkNumbers.map(number => {
    const text = entries[getChunkKey(collectionName, number)];
    return { number, records: JSON.parse(text), length: text.length };
  });
  const records = head.records.concat(...chunks.map(chunk => chunk.records));
  assertValidRecords(collectionName, records);
  return {
    records: Object.freeze(records),
    distanceUnit: head.distanceUnit,
    chunks,
  };
}

function assertValidRecords(collectionName, records) {
  const shape = RECORD_SHAPES[collectionName];
  for (const record of records) {
    const fieldName = findInvalidField(record, shape);
    if (fieldName) {
      throw new Error(
        `A record of ${collectionName} has an invalid ${fieldName}`,
      );
    }
  }
}

/**
 * @param storedChunks The chunks that storage holds for the collection now.
 * @returns {{ entries, chunks }} The entries to write, and the chunks that storage holds afterwards.
 */
export function encodeCollection(
  collectionName,
  { records, distanceUnit },
  storedChunks,
) {
  const encodeHead = (headRecords, chunkNumbers) =>
    JSON.stringify({
      version: STORED_FORMAT_VERSION,
      distanceUnit,
      records: headRecords,
      chunkNumbers,
    });
  const collectionKey = getCollectionKey(collectionName);

  const chunks = splitIntoChunks(records, storedChunks);
  // One invalid record would make the whole collection corrupt at the next load.
  chunks
    .filter(chunk => chunk.number === undefined)
    .forEach(chunk => assertValidRecords(collectionName, chunk.records));

  const totalLength = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (totalLength <= MAX_VALUE_BYTES) {
    const headText = encodeHead(records, []);
    if (new TextEncoder().encode(headText).length <= MAX_VALUE_BYTES) {
      const { entries } = encodeChunks(collectionName, [], storedChunks);
      return { entries: { ...entries, [collectionKey]: headText }, chunks: [] };
    }
  }

  const encoded = encodeChunks(collectionName, chunks, storedChunks);
  const headText = encodeHead(
    [],
    encoded.chunks.map(chunk => chunk.number),
  );
  return {
    entries: { ...encoded.entries, [collectionKey]: headText },
    chunks: encoded.chunks,
  };
}

/**
 * Gives each new chunk the lowest unused number. A key that is no longer needed is emptied instead
 * of removed, because a removal would be a second transaction.
 */
function encodeChunks(collectionName, chunks, storedChunks) {
  const usedNumbers = new Set(chunks.map(chunk => chunk.number));
  const entries = {};
  for (const { number } of storedChunks) {
    if (!usedNumbers.has(number)) {
      entries[getChunkKey(collectionName, number)] = EMPTY_CHUNK_TEXT;
    }
  }

  let nextNumber = 1;
  const numberedChunks = chunks.map(chunk => {
    if (chunk.number !== undefined) {
      return chunk;
    }
    while (usedNumbers.has(nextNumber)) {
      nextNumber += 1;
    }
    usedNumbers.add(nextNumber);
    entries[getChunkKey(collectionName, nextNumber)] = chunk.text;
    return { number: nextNumber, records: chunk.records, length: chunk.length };
  });
  return { entries, chunks: numberedChunks };
}
