import * as v from 'valibot';
import { createStore } from '../../utils/createStore';
import { applyTimeout } from '../../utils/timers';

const READ_TIMEOUT_MS = 3000;

/**
 * One validated JSON record under a storage key. The values in memory are the
 * source of truth, so the app keeps working when storage fails.
 */
export function createRecordStore(storage, definition) {
  const { key, schemaVersion, fields, defaults } = definition;
  const store = createStore({
    values: defaults,
    isLoaded: false,
    hasSaveFailed: false,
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
  let writeQueue = Promise.resolve();

  async function writeText(text) {
    try {
      await storage.setItem(key, text).catch(() => storage.setItem(key, text));
      store.setState({ hasSaveFailed: false });
    } catch (error) {
      console.warn(`setItem failed twice for key "${key}"`, error);
      store.setState({ hasSaveFailed: true });
    }
  }

  function updateValues(changes) {
    const values = { ...store.getState().values, ...changes };
    const updatedAt = new Date().toISOString();
    const text = JSON.stringify({ ...values, schemaVersion, updatedAt });
    store.setState({ values });
    // Writes run in order, so a retry cannot overwrite a later change.
    writeQueue = writeQueue.then(() => writeText(text));
  }

  function resetValues() {
    updateValues(defaults);
  }

  async function loadValues(signal) {
    try {
      const text = await applyTimeout(storage.getItem(key), {
        name: 'getItem',
        timeoutMs: READ_TIMEOUT_MS,
        signal,
      });
      const { success, output } = v.safeParse(storedTextSchema, text);
      if (success) {
        store.setState({ values: output });
      } else {
        resetValues();
      }
    } catch (error) {
      // The stored record may be valid, so the defaults are not written back.
      console.warn(`getItem failed for key "${key}"`, error);
    }
    store.setState({ isLoaded: true });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getValues: () => store.getState().values,
    loadValues,
    updateValues,
    resetValues,
  };
}
