import { CHAIR_FRAME } from '../fakes/detections';
import { createFakeQrScanner } from '../fakes/fakeQrScanner';
import { FIRST_CYCLE_MS, launchApp } from '../support/launchApp';
import { getFocusedName } from '../support/screenQueries';
import { silenceConsole } from '../support/silenceConsole';
import { advanceTime, pressButton } from '../support/userActions';

silenceConsole('error');

function throwError() {
  throw new Error('Unexpected failure');
}

const RENDER_ERROR = { overrides: { camera: { CameraPreview: throwError } } };
const SCAN_LOOP_ERROR = {
  overrides: { qrScanner: { readQrTexts: throwError } },
};

test.each([
  ['rendering', RENDER_ERROR],
  ['the scan loop', SCAN_LOOP_ERROR],
])('an error in %s is spoken to the end', async (_, options) => {
  const { speech } = await launchApp(options);

  await advanceTime(6000);

  expect(speech.utterances.at(-1)).toMatchObject({
    text: expect.stringMatching(/^Terjadi kesalahan/),
    finishedAt: expect.any(Number),
  });
});

test('the restart button takes screen-reader focus', async () => {
  const { accessibility } = await launchApp(RENDER_ERROR);

  expect(getFocusedName(accessibility)).toBe('Mulai ulang');
});

test('the restart button starts scanning again', async () => {
  const { camera, qrScanner, speech } = await launchApp({
    ...SCAN_LOOP_ERROR,
    frame: CHAIR_FRAME,
  });
  Object.assign(qrScanner, createFakeQrScanner(camera));

  await pressButton('Mulai ulang');
  await advanceTime(FIRST_CYCLE_MS);

  expect(speech.getTexts().slice(-2)).toEqual(['Kamera aktif', '1 kursi']);
});
