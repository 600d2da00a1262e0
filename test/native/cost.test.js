import { doubleTapPreview, setAppState } from '../support/userActions';
import { getActiveViews } from './mocks/cameraView';
import { phone } from './mocks/phone';
import {
  CYCLE_MS,
  getSpokenTexts,
  launchPhoneApp,
} from './support/launchPhoneApp';
import { runPhone } from './support/runPhone';

const DEFAULT_INTERVAL_MS = 3000;

/** Lets the model finish loading, then produces an object and a QR result. */
async function runToLaterResults() {
  await runPhone(CYCLE_MS);
  phone.qrValues = ['Meja 2'];
  await runPhone(CYCLE_MS);
  expect(getSpokenTexts()).toEqual([
    'Kamera aktif',
    '1 kursi',
    'QR code, Meja 2',
  ]);
}

describe('inferences', () => {
  test('a cycle runs at most 4', async () => {
    await launchPhoneApp();

    expect(getSpokenTexts()).toContain('1 kursi');
    expect(phone.modelInputs.length).toBeLessThanOrEqual(4);
  });

  test('none runs between cycles', async () => {
    const inferenceTimes = new Set();
    phone.onInference = () => inferenceTimes.add(Date.now());

    await launchPhoneApp();
    await runPhone(CYCLE_MS);

    const [firstTime, secondTime] = inferenceTimes;
    expect(secondTime - firstTime).toBeGreaterThanOrEqual(DEFAULT_INTERVAL_MS);
  });

  test('none runs while paused', async () => {
    await launchPhoneApp();
    phone.modelInputs = [];

    await doubleTapPreview();
    await runPhone(2 * CYCLE_MS);

    expect(phone.modelInputs.length).toBe(0);
  });

  test('none runs while a QR code is visible', async () => {
    phone.qrValues = ['Meja 2'];

    await launchPhoneApp();
    await runPhone(2 * CYCLE_MS);

    expect(phone.modelInputs.length).toBe(0);
  });

  test('none runs on a return to a QR code that the scanner reports late', async () => {
    Object.assign(phone, { qrValues: ['Meja 2'], codeEventDelayMs: 950 });
    await launchPhoneApp();
    await setAppState('background');
    await runPhone(CYCLE_MS);

    await setAppState('active');
    await runPhone(CYCLE_MS);

    expect(phone.modelInputs.length).toBe(0);
  });
});

describe('with a model that is slow to load', () => {
  beforeEach(() => {
    phone.modelLoadDurationMs = 4000;
  });

  test('the camera starts during the load', async () => {
    await launchPhoneApp();

    expect(getSpokenTexts()).toEqual(['Kamera aktif']);
  });

  test('the load starts before the first frame', async () => {
    phone.isCameraStalled = true;

    await launchPhoneApp();

    expect(phone.modelLoadCount).toBe(1);
  });

  test('neither the load nor a result re-renders the camera', async () => {
    await launchPhoneApp();

    await runToLaterResults();

    expect(getActiveViews()[0].renderCount).toBe(1);
  });

  test('neither the load nor a result rebuilds the frame processor', async () => {
    await launchPhoneApp();

    await runToLaterResults();

    expect(phone.frameProcessorCount).toBe(1);
  });
});

test('the model loads once across camera restarts', async () => {
  await launchPhoneApp();

  await setAppState('background');
  await setAppState('active');
  await runPhone(2 * CYCLE_MS);

  expect(phone.modelLoadCount).toBe(1);
});
