import fc from 'fast-check';
import {
  CHAIR_FRAME,
  DARK_FRAME,
  PERSON_FRAME,
  QR_FRAME,
} from '../../fakes/detections';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { silenceConsole } from '../../support/silenceConsole';
import { startScanner } from '../../support/startScanner';
import { advanceTime } from './launchScanner';

silenceConsole('warn');

const PARAMETERS = { seed: 20270109, numRuns: 100 };
const RESULT_PATTERN = /^(\d|QR code)/;
const MAX_DETECTION_MS = 6000;

// Each entry is [the arbitrary value, the function that applies it].
const EVENTS = {
  doubleTap: [fc.constant(null), app => app.scanner.togglePause()],
  setForeground: [
    fc.boolean(),
    (app, isActive) => app.scanner.setScreenActive(isActive),
  ],
  changeSettings: [
    fc.record({
      intervalSeconds: fc.integer({ min: 1, max: 10 }),
      cameraFacing: fc.constantFrom('back', 'front'),
    }),
    (app, values) => {
      app.scanner.setScreenActive(false);
      app.settings.updateValues(values);
      app.scanner.setScreenActive(true);
    },
  ],
  failCamera: [
    fc.boolean(),
    (app, isPersistent) => {
      app.camera.isFailing = isPersistent;
      app.cameraSession.handleError(new Error('The camera was disconnected'));
    },
  ],
  setDetectionDuration: [
    fc.integer({ min: 0, max: MAX_DETECTION_MS }),
    (app, durationMs) => Object.assign(app.detector, { durationMs }),
  ],
  setSpeechMode: [
    fc.constantFrom('working', 'failing', 'silent'),
    (app, mode) => Object.assign(app.speech, { mode }),
  ],
  showFrame: [
    fc.constantFrom(CHAIR_FRAME, PERSON_FRAME, QR_FRAME, DARK_FRAME),
    (app, frame) => app.camera.showFrame(frame),
  ],
};

const eventSequences = fc.array(
  fc.oneof(
    ...Object.entries(EVENTS).map(([name, [value]]) =>
      fc.record({
        name: fc.constant(name),
        value,
        delayMs: fc.constantFrom(0, 1, 100, 900, 3000, 12_000),
      }),
    ),
  ),
  { maxLength: 25, size: 'max' },
);

/** Records what was true at the start of each cycle and each utterance. */
function observeScanner(app) {
  const cycleStarts = [];
  const utteranceStarts = [];
  const { readQrTexts } = app.qrScanner;
  const { speakText } = app.speech;
  const { detectObjects } = app.detector;
  let isDetecting = false;
  let isClosingRead = false;
  let lastCycleEndedAt = -Infinity;

  // A cycle starts with a QR read, and ends with it or with a second one.
  app.qrScanner.readQrTexts = () => {
    if (!isClosingRead) {
      const intervalMs = app.settings.getValues().intervalSeconds * 1000;
      const isEarly = Date.now() - lastCycleEndedAt < intervalMs;
      cycleStarts.push({ isEarly, isOverlapping: isDetecting });
    }
    isClosingRead = false;
    lastCycleEndedAt = Date.now();
    return readQrTexts();
  };
  app.detector.detectObjects = () => {
    isDetecting = true;
    return detectObjects().finally(() => {
      isDetecting = false;
      isClosingRead = true;
    });
  };
  app.speech.speakText = (text, options) => {
    const isOpen = app.cameraSession.getPhase() !== 'closed';
    utteranceStarts.push({ text, isOpen, ...app.scanner.getState() });
    speakText(text, options);
  };
  return { cycleStarts, utteranceStarts };
}

function checkEverySequence(checkApp) {
  const property = fc.asyncProperty(eventSequences, async events => {
    jest.useFakeTimers();
    const app = startScanner(createFakeAdapters({ frame: CHAIR_FRAME }));
    const observations = observeScanner(app);
    for (const { name, value, delayMs } of events) {
      await advanceTime(delayMs);
      const [, applyEvent] = EVENTS[name];
      applyEvent(app, value);
    }
    await advanceTime(0);
    await checkApp({ ...app, ...observations });
  });
  return fc.assert(property, PARAMETERS);
}

test('cycles never overlap', () =>
  checkEverySequence(({ cycleStarts }) => {
    expect(cycleStarts.filter(cycle => cycle.isOverlapping)).toEqual([]);
  }));

test('a cycle never comes early', () =>
  checkEverySequence(({ cycleStarts }) => {
    expect(cycleStarts.filter(cycle => cycle.isEarly)).toEqual([]);
  }));

test('a result is spoken only while scanning', () =>
  checkEverySequence(({ utteranceStarts }) => {
    const results = utteranceStarts.filter(({ text }) =>
      RESULT_PATTERN.test(text),
    );

    expect(results.filter(({ status }) => status !== 'scanning')).toEqual([]);
  }));

test('nothing is spoken while the screen is inactive', () =>
  checkEverySequence(({ utteranceStarts }) => {
    expect(utteranceStarts.filter(({ isOpen }) => !isOpen)).toEqual([]);
  }));

test('results are spoken again once every fault has ended', () =>
  checkEverySequence(async ({ camera, scanner, speech }) => {
    camera.isFailing = false;
    speech.mode = 'working';
    scanner.setScreenActive(true);
    await advanceTime(6000);
    if (scanner.getState().status === 'paused') {
      scanner.togglePause();
    }

    camera.showFrame({ qrTexts: ['Pintu keluar'] });
    await advanceTime(30_000);

    expect(speech.getTexts()).toContain('QR code, Pintu keluar');
  }));

test('no timer is left after disposal', () =>
  checkEverySequence(async ({ detector, dispose }) => {
    dispose();
    await advanceTime(0);

    const fakeTimerCount = detector.calls.filter(call => !call.endedAt).length;
    expect(jest.getTimerCount()).toBe(fakeTimerCount);
  }));
