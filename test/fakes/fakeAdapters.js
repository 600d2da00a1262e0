import {
  GUIDANCE_RECORD,
  SETTINGS_RECORD,
} from '../../src/services/settings/records';
import { createFakeCamera } from './fakeCamera';
import { createFakeDetector } from './fakeDetector';
import { createFakeQrScanner } from './fakeQrScanner';
import { createFakeSpeech } from './fakeSpeech';
import { createFakeStorage, serializeRecord } from './fakeStorage';
import {
  createFakeAccessibility,
  createFakeBackButton,
  createFakeCameraPermission,
  createFakeVibration,
  createFakeWakeLock,
} from './fakeSystem';

/**
 * `settings` and `guidance` are stored records, merged over the defaults.
 * `overrides` overrides members of the fakes: `{ camera: { isFailing: true } }`.
 */
export function createFakeAdapters({
  frame,
  settings,
  guidance,
  permissionStatus = 'granted',
  overrides = {},
} = {}) {
  const camera = createFakeCamera();
  const storage = createFakeStorage();
  camera.showFrame(frame);
  if (settings) {
    storage.items.set(
      SETTINGS_RECORD.key,
      serializeRecord(SETTINGS_RECORD, settings),
    );
  }
  if (guidance) {
    storage.items.set(
      GUIDANCE_RECORD.key,
      serializeRecord(GUIDANCE_RECORD, guidance),
    );
  }
  const adapters = {
    camera,
    storage,
    detector: createFakeDetector(camera),
    qrScanner: createFakeQrScanner(camera),
    speech: createFakeSpeech(),
    cameraPermission: createFakeCameraPermission(permissionStatus),
    accessibility: createFakeAccessibility(),
    backButton: createFakeBackButton(),
    vibration: createFakeVibration(),
    wakeLock: createFakeWakeLock(),
  };
  for (const [adapterName, members] of Object.entries(overrides)) {
    Object.assign(adapters[adapterName], members);
  }
  return adapters;
}
