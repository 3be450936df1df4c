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
