import { MAX_FILE_BYTES, MAX_FILE_ROW_COUNT } from '../../config/limits';
import { formatNumber } from '../../utils/formatNumber';
import { TransferError } from './TransferError';

const BYTES_PER_MEGABYTE = 1_000_000;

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
  let byteCount = 0;
  return {
    append(part) {
      byteCount += encoder.encode(part).length;
      checkFileSize(byteCount);
      parts.push(part);
    },
    getText: () => parts.join(''),
  };
}
