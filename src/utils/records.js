/**
 * Immutable operations on arrays of records. Unchanged records keep their identity, which is how
 * the repository detects what to rewrite. Each result is frozen shallowly, which stops Immer from
 * traversing every record of a long log.
 */

export function removeWhere(records, isRemoved) {
  return Object.freeze(records.filter(record => !isRemoved(record)));
}

export function removeById(records, id) {
  return removeWhere(records, record => record.id === id);
}

/** Returns `records` itself when `transform` changes no record. */
export function mapChanged(records, transform) {
  const mapped = records.map(transform);
  return mapped.some((record, index) => record !== records[index])
    ? Object.freeze(mapped)
    : records;
}

/** Returns whether `records` contains the same objects as `sequence`, in order, from `startIndex` on. */
export function appearsAt(sequence, records, startIndex) {
  for (let offset = 0; offset < sequence.length; offset += 1) {
    if (sequence[offset] !== records[startIndex + offset]) {
      return false;
    }
  }
  return true;
}

/** Sorts by date, newest first. Records of the same date keep their order. */
export function sortByDate(records) {
  return Object.freeze([...records].sort(compareDatesDescending));
}

/** Inserts into newest-first `records`, before other records of the same date. */
export function insertByDate(records, newRecord) {
  const index = records.findIndex(record => record.date <= newRecord.date);
  const result = [...records];
  result.splice(index === -1 ? records.length : index, 0, newRecord);
  return Object.freeze(result);
}

/** Applies `changes` to one record of newest-first `records`, and moves it if its date changed. */
export function updateDatedRecord(records, id, changes) {
  const index = records.findIndex(record => record.id === id);
  if (index === -1) {
    return records;
  }
  const updatedRecord = { ...records[index], ...changes };
  const result = [...records];
  if (updatedRecord.date === records[index].date) {
    result[index] = updatedRecord;
    return Object.freeze(result);
  }
  result.splice(index, 1);
  return insertByDate(result, updatedRecord);
}

function compareDatesDescending(first, second) {
  if (first.date === second.date) {
    return 0;
  }
  return first.date < second.date ? 1 : -1;
}
