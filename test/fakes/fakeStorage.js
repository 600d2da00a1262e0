/** The stored text of a record with `values` merged over its defaults. */
export function serializeRecord({ schemaVersion, defaults }, values) {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  return JSON.stringify({ ...defaults, schemaVersion, updatedAt, ...values });
}

/** An in-memory map that can hold corrupt text, and fail reads or writes. */
export function createFakeStorage() {
  const storage = {
    items: new Map(),
    isReadFailing: false,
    /** The number of upcoming writes that fail. */
    failingWriteCount: 0,
    writeCount: 0,

    async getItem(key) {
      if (storage.isReadFailing) {
        throw new Error(`Cannot read key "${key}"`);
      }
      return storage.items.get(key) ?? null;
    },

    async setItem(key, text) {
      storage.writeCount += 1;
      if (storage.failingWriteCount > 0) {
        storage.failingWriteCount -= 1;
        throw new Error(`Cannot write key "${key}"`);
      }
      storage.items.set(key, text);
    },

    readRecord: key => JSON.parse(storage.items.get(key)),
  };
  return storage;
}
