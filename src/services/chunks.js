/**
 * Splits a long collection into chunks, so that a save serializes only the chunks that changed.
 * A chunk is `{ records, length }`, plus `text` until it is written and `number` once it has a key.
 */
import { appearsAt } from '../utils/records';

/** In UTF-16 code units. One code unit takes at most 3 bytes in UTF-8, so a chunk is under 512 KiB. */
const MAX_CHUNK_LENGTH = 128 * 1024;

/** Typical records fit MAX_CHUNK_LENGTH at this count, so that most are serialized only once. */
const MAX_CHUNK_RECORD_COUNT = 480;

/**
 * Returns the chunks of `records` in order. A stored chunk is reused when its records appear again,
 * consecutively and with the same identity. A short chunk next to a change is merged into it, which
 * prevents one chunk per added record.
 */
export function splitIntoChunks(records, storedChunks) {
  const chunkByFirstRecord = new Map(
    storedChunks.map(chunk => [chunk.records[0], chunk]),
  );
  const chunks = [];
  let changedRecords = [];

  const packChangedRecords = () => {
    if (changedRecords.length > 0) {
      const precedingRecords =
        chunks.length > 0 && isShort(chunks.at(-1)) ? chunks.pop().records : [];
      chunks.push(...packRecords(precedingRecords.concat(changedRecords)));
      changedRecords = [];
    }
  };

  let index = 0;
  while (index < records.length) {
    const chunk = chunkByFirstRecord.get(records[index]);
    const isReusable =
      chunk &&
      appearsAt(chunk.records, records, index) &&
      !(changedRecords.length > 0 && isShort(chunk));
    if (isReusable) {
      packChangedRecords();
      chunks.push(chunk);
      index += chunk.records.length;
    } else {
      changedRecords.push(records[index]);
      index += 1;
    }
  }
  packChangedRecords();
  return chunks;
}

function isShort(chunk) {
  return chunk.length < MAX_CHUNK_LENGTH / 4;
}

/** Serializes `records` into chunks, halving them until each part is within both limits. */
function packRecords(records) {
  if (records.length <= MAX_CHUNK_RECORD_COUNT) {
    const text = JSON.stringify(records);
    if (text.length <= MAX_CHUNK_LENGTH || records.length === 1) {
      return [{ records, length: text.length, text }];
    }
  }
  const middleIndex = Math.ceil(records.length / 2);
  return [
    ...packRecords(records.slice(0, middleIndex)),
    ...packRecords(records.slice(middleIndex)),
  ];
}
