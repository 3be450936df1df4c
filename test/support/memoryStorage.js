/** The size above which Android cannot read a value. */
const DEFAULT_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory stand-in for the AsyncStorage methods that the repository uses. A write applies all
 * of its entries or none, after the caller has yielded.
 */
export function createMemoryStorage({
  entries = {},
  maxValueBytes = DEFAULT_MAX_VALUE_BYTES,
} = {}) {
  const values = new Map(Object.entries(entries));
  const writtenKeyLists = [];
  let writesUntilFailure = Infinity;
  let unreadableKey = null;

  async function beginWrite() {
    await Promise.resolve();
    writesUntilFailure -= 1;
    if (writesUntilFailure === 0) {
      throw new Error('Injected write failure');
    }
  }

  return {
    /** The stored text by key. */
    values,
    /** The keys of each successful setMany call. */
    writtenKeyLists,

    /** Makes one write fail, after `successCount` more writes have succeeded. */
    failNextWrite(successCount = 0) {
      writesUntilFailure = successCount + 1;
    },
    /** Makes the next read of `key` fail. */
    failNextRead(key) {
      unreadableKey = key;
    },

    async getAllKeys() {
      return [...values.keys()];
    },
    async getMany(keys) {
      if (keys.includes(unreadableKey)) {
        unreadableKey = null;
        throw new Error('Injected read failure');
      }
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(newEntries) {
      await beginWrite();
      for (const [key, text] of Object.entries(newEntries)) {
        if (Buffer.byteLength(text) > maxValueBytes) {
          throw new Error(
            `The value of ${key} exceeds maxValueBytes ${maxValueBytes}`,
          );
        }
      }
      Object.entries(newEntries).forEach(([key, text]) =>
        values.set(key, text),
      );
      writtenKeyLists.push(Object.keys(newEntries));
    },
    async removeMany(keys) {
      await beginWrite();
      keys.forEach(key => values.delete(key));
    },
  };
}
