import { CHAIR_FRAME, QR_FRAME } from '../../fakes/detections';
import { installFakeTimers } from '../../support/installFakeTimers';
import { silenceConsole } from '../../support/silenceConsole';
import { advanceTime, CYCLE_MS, launchScanner } from './launchScanner';

installFakeTimers();
silenceConsole('warn');

const NOTICE = 'Pengenalan benda tidak tersedia';

describe.each([
  ['cannot load', { canLoad: false }],
  ['keeps failing', { isFailing: true }],
  ['never answers', { durationMs: Infinity }],
])('a detector that %s', (_, fault) => {
  async function launchWithFault() {
    const app = await launchScanner({ overrides: { detector: fault } });
    await advanceTime(60_000);
    return app;
  }

  test('is reported once', async () => {
    const { speech } = await launchWithFault();

    expect(speech.getTexts()).toEqual(['Kamera aktif', NOTICE]);
  });

  test('does not stop QR reading', async () => {
    const { camera, speech } = await launchWithFault();

    camera.showFrame(QR_FRAME);
    await advanceTime(9000);

    expect(speech.getLastText()).toBe('QR code, Ruang rapat 2');
  });
});

test('one failed detection is not reported', async () => {
  const { detector, speech } = await launchScanner();

  detector.isFailing = true;
  await advanceTime(CYCLE_MS);
  detector.isFailing = false;
  await advanceTime(5 * CYCLE_MS);

  expect(speech.getTexts()).not.toContain(NOTICE);
});

test('objects are spoken again when the detector recovers', async () => {
  const { detector, speech } = await launchScanner({
    frame: CHAIR_FRAME,
    overrides: { detector: { canLoad: false } },
  });

  detector.canLoad = true;
  await advanceTime(CYCLE_MS);

  expect(speech.getLastText()).toBe('1 kursi');
});

test('a second outage is reported again', async () => {
  const { detector, speech } = await launchScanner();

  for (const isFailing of [true, false, true]) {
    detector.isFailing = isFailing;
    await advanceTime(5 * CYCLE_MS);
  }

  expect(speech.countText(NOTICE)).toBe(2);
});
