import fc from 'fast-check';
import {
  GUIDANCE_RECORD,
  SETTINGS_RECORD,
} from '../../../src/services/settings/records';
import { createRecordStore } from '../../../src/services/settings/recordStore';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { installFakeTimers } from '../../support/installFakeTimers';
import { silenceConsole } from '../../support/silenceConsole';

installFakeTimers();
silenceConsole('warn');

const DEFAULTS = { intervalSeconds: 3, speechRate: 1, cameraFacing: 'back' };

// Released formats. Every later version must open these texts whole.
const SETTINGS_V1 =
  '{"intervalSeconds":2,"speechRate":1.5,"cameraFacing":"front","schemaVersion":1,"updatedAt":"2027-01-09T06:00:00.000Z"}';
const GUIDANCE_V1 =
  '{"isDirectionEnabled":true,"isQrSummaryEnabled":true,"isAutoTorchEnabled":true,"schemaVersion":1,"updatedAt":"2027-01-09T06:00:00.000Z"}';

async function loadStore(
  storedText,
  { record = SETTINGS_RECORD, ...storageChanges } = {},
) {
  const storage = Object.assign(createFakeStorage(), storageChanges);
  storage.items.set(record.key, storedText);
  const store = createRecordStore(storage, record);
  store.loadValues();
  await jest.runAllTimersAsync();
  return { storage, store };
}

async function updateInterval(store, intervalSeconds) {
  store.updateValues({ intervalSeconds });
  await jest.runAllTimersAsync();
}

function changeStoredText(changes) {
  return JSON.stringify({ ...JSON.parse(SETTINGS_V1), ...changes });
}

describe('loading', () => {
  test('opens settings of schemaVersion 1', async () => {
    const { store } = await loadStore(SETTINGS_V1);

    expect(store.getValues()).toEqual({
      intervalSeconds: 2,
      speechRate: 1.5,
      cameraFacing: 'front',
    });
  });

  test('opens guidance of schemaVersion 1', async () => {
    const { store } = await loadStore(GUIDANCE_V1, { record: GUIDANCE_RECORD });

    expect(store.getValues()).toEqual({
      isDirectionEnabled: true,
      isQrSummaryEnabled: true,
      isAutoTorchEnabled: true,
    });
  });

  test('does not rewrite a valid record', async () => {
    const { storage } = await loadStore(SETTINGS_V1);

    expect(storage.writeCount).toBe(0);
  });

  test.each([
    null,
    '{"intervalSeconds":',
    '[]',
    changeStoredText({ intervalSeconds: 0 }),
    changeStoredText({ intervalSeconds: 2.5 }),
    changeStoredText({ intervalSeconds: '2' }),
    changeStoredText({ speechRate: 2.25 }),
    changeStoredText({ cameraFacing: 'external' }),
    changeStoredText({ schemaVersion: 0 }),
    changeStoredText({ updatedAt: 'kemarin' }),
  ])('replaces %s with the five default fields', async storedText => {
    const { storage } = await loadStore(storedText);

    expect(storage.readRecord('settings')).toEqual({
      ...DEFAULTS,
      schemaVersion: 1,
      updatedAt: new Date().toISOString(),
    });
  });

  test('a failed read leaves the stored record alone', async () => {
    const { storage } = await loadStore(SETTINGS_V1, { isReadFailing: true });

    expect(storage.items.get('settings')).toBe(SETTINGS_V1);
  });

  test.each([
    ['fails', { isReadFailing: true }],
    ['never settles', { getItem: () => new Promise(() => {}) }],
  ])('a read that %s yields the defaults', async (_, storageChanges) => {
    const { store } = await loadStore(SETTINGS_V1, storageChanges);

    expect(store.getState()).toMatchObject({
      isLoaded: true,
      values: DEFAULTS,
    });
  });

  test('any stored string yields valid settings', async () => {
    const fieldNames = fc.constantFrom(
      ...Object.keys(JSON.parse(SETTINGS_V1)),
      'extra',
    );
    const fieldValues = fc.oneof(
      fc.jsonValue(),
      fc.integer({ min: -1, max: 12 }),
    );
    const storedTexts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      fc
        .dictionary(fieldNames, fieldValues, { maxKeys: 2 })
        .map(changeStoredText),
    );
    const property = fc.asyncProperty(storedTexts, async storedText => {
      const { store } = await loadStore(storedText);

      expect(JSON.stringify(store.getValues())).toMatch(
        /^{"intervalSeconds":([1-9]|10),"speechRate":(0\.7?5|1(\.[27]?5)?|2),"cameraFacing":"(back|front)"}$/,
      );
    });

    await fc.assert(property, { seed: 20270109, numRuns: 500 });
  });
});

describe('saving', () => {
  test('retries a failed write', async () => {
    const { storage, store } = await loadStore(SETTINGS_V1, {
      failingWriteCount: 1,
    });

    await updateInterval(store, 6);

    expect(storage.readRecord('settings').intervalSeconds).toBe(6);
  });

  test('retries only once', async () => {
    const { storage, store } = await loadStore(SETTINGS_V1, {
      failingWriteCount: Infinity,
    });

    await updateInterval(store, 6);

    expect(storage.writeCount).toBe(2);
  });

  test('keeps the value in memory when both writes fail', async () => {
    const { store } = await loadStore(SETTINGS_V1, { failingWriteCount: 2 });

    await updateInterval(store, 6);

    expect(store.getValues().intervalSeconds).toBe(6);
  });

  test('a change after a failed read keeps the other stored values', async () => {
    const { storage, store } = await loadStore(SETTINGS_V1, {
      isReadFailing: true,
    });

    storage.isReadFailing = false;
    await updateInterval(store, 6);

    expect(storage.readRecord('settings')).toMatchObject({
      intervalSeconds: 6,
      speechRate: 1.5,
      cameraFacing: 'front',
    });
  });

  test('a write that never settles counts as a failed save', async () => {
    const { store } = await loadStore(SETTINGS_V1, {
      setItem: () => new Promise(() => {}),
    });

    await updateInterval(store, 6);

    expect(store.getState().failedSaveCount).toBe(1);
  });

  test('the last change wins over an earlier retry', async () => {
    const { storage, store } = await loadStore(SETTINGS_V1, {
      failingWriteCount: 1,
    });

    store.updateValues({ intervalSeconds: 5 });
    await updateInterval(store, 6);

    expect(storage.readRecord('settings').intervalSeconds).toBe(6);
  });
});
