import { MAX_FILE_BYTES, MAX_FILE_ROW_COUNT } from '../../config/limits';
import { formatNumber } from '../../utils/formatNumber';
import { TransferError } from './TransferError';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new TransferError(
      `The file is over the limit of ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
}

export function checkRowCount(rowCount) {
  if (rowCount > MAX_FILE_ROW_COUNT) {
    throw new TransferError(
      `The file is over the limit of ${formatNumber(MAX_FILE_ROW_COUNT)} rows.`,
    );
  }
}

/** Counts without parsing or allocating, so that a file with too many rows is refused at once. */
export function countOccurrences(text, searchText) {
  let count = 0;
  let index = text.indexOf(searchText);
  while (index !== -1) {
    count += 1;
    index = text.indexOf(searchText, index + searchText.length);
  }
  return count;
}

/** An import must leave the logs small enough for a backup. */
export function checkLogCapacity(entryCount) {
  if (entryCount > MAX_FILE_ROW_COUNT) {
    throw new TransferError(
      `Your logs would grow past ${formatNumber(MAX_FILE_ROW_COUNT)} entries, which is the most that a backup can hold.`,
    );
  }
}

/** Collects the text of a file, and throws as soon as it is too large to be read back. */
export function createTextBuilder() {
  const encoder = new TextEncoder();
  const parts = [];
  let buffer = new Uint8Array(0);
  let byteCount = 0;
  return {
    append(part) {
      // One reused buffer measures every part, where encode would allocate a copy of the file.
      const maxByteCount = part.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
      if (buffer.length < maxByteCount) {
        buffer = new Uint8Array(maxByteCount);
      }
      byteCount += encoder.encodeInto(part, buffer).written;
      checkFileSize(byteCount);
      parts.push(part);
    },
    getText: () => parts.join(''),
  };
}
