import { CHAIR_FRAME, QR_FRAME } from '../../fakes/detections';
import { installFakeTimers } from '../../support/installFakeTimers';
import {
  advanceTime,
  CYCLE_MS,
  launchScanner,
  reopenScreen,
} from './launchScanner';

installFakeTimers();

function getGapMs([firstCall, secondCall]) {
  return secondCall.startedAt - firstCall.endedAt;
}

function launchSlowScanner(options) {
  return launchScanner({
    ...options,
    overrides: { detector: { durationMs: 4000 } },
  });
}

test('the first cycle starts when "Kamera aktif" ends', async () => {
  const { speech, detector } = await launchScanner();

  expect(detector.calls[0].startedAt).toBe(speech.utterances[0].finishedAt);
});

test('the interval counts from the end of a slow detection', async () => {
  const { detector } = await launchSlowScanner();

  await advanceTime(7000);

  expect(getGapMs(detector.calls)).toBe(3000);
});

test('a quick pause and resume does not start a cycle early', async () => {
  const { scanner, detector } = await launchScanner();

  scanner.togglePause();
  scanner.togglePause();
  await advanceTime(CYCLE_MS);

  expect(getGapMs(detector.calls)).toBe(3000);
});

test('after a long pause, a cycle starts when "Dilanjutkan" ends', async () => {
  const { scanner, detector, speech } = await launchScanner();
  scanner.togglePause();
  await advanceTime(10_000);

  scanner.togglePause();
  await advanceTime(1000);

  expect(detector.calls[1].startedAt).toBe(speech.utterances.at(-1).finishedAt);
});

test('a pause during inference is spoken at once', async () => {
  const { scanner, speech } = await launchSlowScanner();

  scanner.togglePause();
  await advanceTime(0);

  expect(speech.getLastText()).toBe('Dijeda');
});

test('a pause discards the cycle in flight', async () => {
  const { scanner, speech } = await launchSlowScanner({ frame: CHAIR_FRAME });

  scanner.togglePause();
  await advanceTime(5000);

  expect(speech.getTexts()).not.toContain('1 kursi');
});

test('leaving the screen stops speech', async () => {
  const { scanner, speech } = await launchScanner({ frame: QR_FRAME });

  scanner.setScreenActive(false);

  expect(speech.isSpeaking()).toBe(false);
});

test('"Kamera aktif" is not repeated on a return to the screen', async () => {
  const { scanner, speech } = await launchScanner();

  await reopenScreen(scanner);

  expect(speech.countText('Kamera aktif')).toBe(1);
});

test('setting the clock back does not delay the next cycle', async () => {
  const { scanner, detector } = await launchScanner();

  await reopenScreen(scanner, () => jest.setSystemTime(Date.now() - 3_600_000));

  expect(detector.calls).toHaveLength(2);
});

test('a code that appears during inference takes priority', async () => {
  const { camera, speech } = await launchSlowScanner({ frame: CHAIR_FRAME });

  camera.showFrame(QR_FRAME);
  await advanceTime(4000);

  expect(speech.getTexts()).toEqual(['Kamera aktif', 'QR code, Ruang rapat 2']);
});
