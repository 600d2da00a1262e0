import { getScannerControl } from '../support/screenQueries';
import { setAppState } from '../support/userActions';
import { DEVICES } from './mocks/cameraDevices';
import { emitViewEvent, getActiveViews } from './mocks/cameraView';
import { phone } from './mocks/phone';
import {
  CYCLE_MS,
  getSpokenTexts,
  LAUNCH_MS,
  launchPhoneApp,
} from './support/launchPhoneApp';
import {
  failEachInference,
  runPhone,
  setCameraDevices,
  setInferenceDuration,
} from './support/runPhone';

const RETRY_INTERVAL_MS = 5000;
// The frame timeout, plus the interval at which it is checked.
const OUTAGE_DETECTION_MS = 6500;

test('scanning starts when an empty camera list fills', async () => {
  setCameraDevices([]);
  await launchPhoneApp();

  setCameraDevices(DEVICES);
  await runPhone(LAUNCH_MS);

  expect(getSpokenTexts()).toEqual(['Kamera aktif', '1 kursi']);
});

describe.each([
  ['reports an error', { cameraErrorCode: 'device/camera-already-in-use' }],
  ['stops delivering frames', { isCameraStalled: true }],
])('a camera that %s', (_name, fault) => {
  beforeEach(async () => {
    await launchPhoneApp();
    Object.assign(phone, fault, { utterances: [] });
    await runPhone(OUTAGE_DETECTION_MS);
  });

  test('sets the error status', () => {
    expect(getScannerControl()).toHaveAccessibilityValue({
      text: 'Kamera tidak dapat dibuka',
    });
  });

  test('is announced once', async () => {
    await runPhone(3 * RETRY_INTERVAL_MS);

    expect(getSpokenTexts()).toEqual(['Kamera tidak dapat dibuka']);
  });

  test('is remounted by each retry', async () => {
    const viewCount = phone.cameraViews.length;

    await runPhone(3 * RETRY_INTERVAL_MS);

    expect(phone.cameraViews.length).toBe(viewCount + 3);
  });

  test('scans again after it recovers', async () => {
    Object.assign(phone, { cameraErrorCode: null, isCameraStalled: false });

    await runPhone(RETRY_INTERVAL_MS + LAUNCH_MS);

    expect(getSpokenTexts().slice(1)).toEqual(['Kamera aktif', '1 kursi']);
  });
});

describe('a camera that disconnects in the background', () => {
  async function disconnectInBackground() {
    const [view] = getActiveViews();
    await setAppState('background');
    emitViewEvent(view, 'onError', { code: 'device/fatal-error', message: '' });
    await runPhone(2 * RETRY_INTERVAL_MS);
    await setAppState('active');
  }

  test('is not announced as a failure', async () => {
    await launchPhoneApp();

    await disconnectInBackground();
    await runPhone(LAUNCH_MS);

    expect(getSpokenTexts()).toEqual(['Kamera aktif', '1 kursi', '1 kursi']);
  });

  test('gets exactly one scan loop on return', async () => {
    await launchPhoneApp();
    const inferencesPerCycle = phone.modelInputs.length;

    await disconnectInBackground();
    phone.modelInputs = [];
    await runPhone(LAUNCH_MS + 2 * CYCLE_MS);

    expect(phone.modelInputs.length / inferencesPerCycle).toBe(3);
  });
});

describe.each([
  ['a frame processor that throws', failEachInference],
  [
    'a detection whose model load never settles',
    () => Object.assign(phone, { modelLoadDurationMs: 3_600_000 }),
  ],
])('%s', (_name, injectFault) => {
  beforeEach(async () => {
    injectFault();
    await launchPhoneApp();
  });

  test('is announced once', async () => {
    await runPhone(12 * CYCLE_MS);

    expect(getSpokenTexts()).toEqual([
      'Kamera aktif',
      'Pengenalan benda tidak tersedia',
    ]);
  });

  test('leaves QR codes readable', async () => {
    phone.qrValues = ['Meja 2'];

    await runPhone(2 * CYCLE_MS);

    expect(getSpokenTexts()).toContain('QR code, Meja 2');
  });
});

test('inferences that together exceed the frame timeout are no camera failure', async () => {
  setInferenceDuration(1700);

  await launchPhoneApp();
  await runPhone(CYCLE_MS);

  expect(getSpokenTexts()).toEqual(['Kamera aktif', '1 kursi']);
});

test('a code without a value is not spoken', async () => {
  phone.qrValues = [null];

  await launchPhoneApp();

  expect(getSpokenTexts()).toEqual(['Kamera aktif', '1 kursi']);
});

test('trailing NUL characters of a code are not spoken', async () => {
  phone.qrValues = ['Meja 2\0\0\0'];

  await launchPhoneApp();

  expect(getSpokenTexts()).toEqual(['Kamera aktif', 'QR code, Meja 2']);
});
