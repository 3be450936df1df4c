import { readBackup } from '../../../src/domain/backup/readBackup';
import { readCsvTable } from '../../../src/domain/csv/readCsvTable';
import {
  checkFileSize,
  checkLogCapacity,
  checkRowCount,
} from '../../../src/domain/transfer/fileLimits';

describe.each([
  ['checkFileSize', checkFileSize, 100_000_000, '100 MB'],
  ['checkRowCount', checkRowCount, 200_000, '200,000 rows'],
  ['checkLogCapacity', checkLogCapacity, 200_000, '200,000 entries'],
])('%s', (name, checkLimit, limit, limitText) => {
  test('accepts the limit itself', () => {
    expect(() => checkLimit(limit)).not.toThrow();
  });

  test('names the limit above it', () => {
    expect(() => checkLimit(limit + 1)).toThrow(limitText);
  });
});

describe('the first step of reading', () => {
  const ROW = '2026-03-14,1\n';

  test('refuses a CSV file of 200,001 rows', () => {
    const steps = readCsvTable(`Date,kWh\n${ROW.repeat(200_001)}`);

    expect(() => steps.next()).toThrow('200,000 rows');
  });

  test.each([
    ['a title', `My log\nDate,kWh\n${ROW.repeat(200_000)}`],
    ['blank rows', `Date,kWh\n${ROW}${'"",\r\n'.repeat(200_001)}`],
    [
      'line breaks in a note',
      `Date,kWh,Note\n${'2026-03-14,1,"a\nb"\n'.repeat(100_001)}`,
    ],
  ])('does not count %s toward the row limit', (description, text) => {
    expect(() => readCsvTable(text).next()).not.toThrow();
  });

  test('refuses a backup of 200,001 entries without parsing it', () => {
    const truncatedText = `{"format":"ohmward-backup","data":{"trips":[${'{"date":"2026-03-14"},'.repeat(200_001)}`;

    expect(() => readBackup(truncatedText).next()).toThrow('200,000 rows');
  });
});
