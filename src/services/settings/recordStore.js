import * as v from 'valibot';
import { createStore } from '../../utils/createStore';
import { applyTimeout } from '../../utils/timers';

const STORAGE_TIMEOUT_MS = 3000;

/**
 * One validated JSON record under a storage key. The values in memory are the
 * source of truth, so the app keeps working when storage fails.
 */
export function createRecordStore(storage, definition, signal) {
  const { key, schemaVersion, fields, defaults } = definition;
  const store = createStore({
    values: defaults,
    isLoaded: false,
    failedSaveCount: 0,
  });
  const storedTextSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.looseObject({
      schemaVersion: v.literal(schemaVersion),
      updatedAt: v.pipe(v.string(), v.isoTimestamp()),
    }),
    v.object(fields),
  );
  let changesSinceLaunch = {};
  let hasReadRecord = false;
  let writeQueue = Promise.resolve();

  function applyStorageTimeout(name, promise) {
    return applyTimeout(promise, {
      name,
      timeoutMs: STORAGE_TIMEOUT_MS,
      signal,
    });
  }

  /** Resolves whether the stored record is valid. */
  async function readRecord() {
    const { success, output } = v.safeParse(
      storedTextSchema,
      await storage.getItem(key),
    );
    hasReadRecord = true;
    if (success) {
      store.setState({ values: { ...output, ...changesSinceLaunch } });
    }
    return success;
  }

  async function writeRecord() {
    try {
      // An unread record may be valid, so the defaults must not replace it.
      if (!hasReadRecord) {
        await applyStorageTimeout('getItem', readRecord());
      }
      const updatedAt = new Date().toISOString();
      const text = JSON.stringify({ ...getValues(), schemaVersion, updatedAt });
      const writeText = () =>
        applyStorageTimeout('setItem', storage.setItem(key, text));
      await writeText().catch(writeText);
      store.setState({ failedSaveCount: 0 });
    } catch (error) {
      console.warn(`Cannot save the record with key "${key}"`, error);
      store.setState({ failedSaveCount: store.getState().failedSaveCount + 1 });
    }
  }

  function getValues() {
    return store.getState().values;
  }

  function updateValues(changes) {
    changesSinceLaunch = { ...changesSinceLaunch, ...changes };
    store.setState({ values: { ...getValues(), ...changes } });
    // Writes run in order, so a retry cannot overwrite a later change.
    writeQueue = writeQueue.then(writeRecord);
  }

  function resetValues() {
    updateValues(defaults);
  }

  async function loadValues() {
    try {
      const isValid = await applyStorageTimeout('getItem', readRecord());
      if (!isValid) {
        resetValues();
      }
    } catch (error) {
      console.warn(`Cannot read the record with key "${key}"`, error);
    }
    store.setState({ isLoaded: true });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getValues,
    loadValues,
    updateValues,
    resetValues,
  };
}
