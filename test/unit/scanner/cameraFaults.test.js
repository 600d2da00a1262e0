import { CHAIR_FRAME } from '../../fakes/detections';
import { BACK_LENS, FRONT_LENS } from '../../fakes/fakeCamera';
import { installFakeTimers } from '../../support/installFakeTimers';
import { silenceConsole } from '../../support/silenceConsole';
import { advanceTime, launchScanner, reopenScreen } from './launchScanner';

installFakeTimers();
silenceConsole('warn');

const CAMERA_ERROR = 'Kamera tidak dapat dibuka';

function launchWithFailingCamera() {
  return launchScanner({ overrides: { camera: { isFailing: true } } });
}

test('a camera failure sets status and errorMessage', async () => {
  const { scanner } = await launchWithFailingCamera();

  expect(scanner.getState()).toMatchObject({
    status: 'error',
    errorMessage: CAMERA_ERROR,
  });
});

test('the camera is remounted every 5 s during an outage', async () => {
  const { camera } = await launchWithFailingCamera();

  await advanceTime(15_000);

  expect(camera.mountCount).toBe(4);
});

test('the error is spoken once per outage', async () => {
  const { speech } = await launchWithFailingCamera();

  await advanceTime(30_000);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR]);
});

test('there is no retry while the screen is inactive', async () => {
  const { camera, scanner } = await launchWithFailingCamera();

  scanner.setScreenActive(false);
  await advanceTime(30_000);

  expect(camera.mountCount).toBe(1);
});

test('a double-tap during an outage repeats the error', async () => {
  const { scanner, speech } = await launchWithFailingCamera();

  scanner.togglePause();
  await advanceTime(0);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR, CAMERA_ERROR]);
});

test('a return to the screen during an outage repeats the error', async () => {
  const { scanner, speech } = await launchWithFailingCamera();

  await reopenScreen(scanner);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR, CAMERA_ERROR]);
});

test('a successful retry says "Kamera aktif"', async () => {
  const { camera, speech } = await launchWithFailingCamera();

  camera.isFailing = false;
  await advanceTime(5000);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR, 'Kamera aktif']);
});

test('a paused scanner says "Dijeda" again after a recovery', async () => {
  const { cameraSession, scanner, speech } = await launchScanner();
  scanner.togglePause();

  cameraSession.handleError(new Error('The camera was disconnected'));
  await advanceTime(10_000);

  expect(speech.getTexts().slice(-3)).toEqual([
    CAMERA_ERROR,
    'Kamera aktif',
    'Dijeda',
  ]);
});

test('a retry that fails right after its first frame is the same outage', async () => {
  const { cameraSession, speech } = await launchWithFailingCamera();

  cameraSession.handleReady({ frameAspectRatio: 3 / 4 });
  await advanceTime(100);
  cameraSession.handleError(new Error('The code scanner failed'));
  await advanceTime(2000);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR]);
});

test('an outage that ended in the background is not announced on return', async () => {
  const { camera, scanner, speech } = await launchWithFailingCamera();

  camera.isFailing = false;
  await reopenScreen(scanner);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR, 'Kamera aktif']);
});

test('a camera that takes 6 s to start recovers', async () => {
  const { camera, speech } = await launchWithFailingCamera();

  Object.assign(camera, { isFailing: false, startDurationMs: 6000 });
  await advanceTime(30_000);

  expect(speech.getLastText()).toBe('Kamera aktif');
});

test('a lens that is listed late cancels the notice that it is missing', async () => {
  const { camera, speech } = await launchScanner({
    settings: { cameraFacing: 'front' },
    overrides: { camera: { lenses: [BACK_LENS] } },
  });
  speech.utterances = [];

  camera.setLenses([BACK_LENS, FRONT_LENS]);
  await advanceTime(10_000);

  expect(speech.getTexts()).toEqual([]);
});

test('frames that stop without an error are a failure', async () => {
  const { camera, speech } = await launchScanner();

  camera.stalledAt = Date.now();
  await advanceTime(6000);

  expect(speech.getLastText()).toBe(CAMERA_ERROR);
});

test('a camera that never delivers a first frame is a failure', async () => {
  const { speech } = await launchScanner({
    overrides: { camera: { stalledAt: 0 } },
  });

  await advanceTime(7000);

  expect(speech.getTexts()).toEqual([CAMERA_ERROR]);
});

test('scanning starts when an empty lens list fills', async () => {
  const { camera, speech } = await launchScanner({
    frame: CHAIR_FRAME,
    overrides: { camera: { lenses: [] } },
  });

  camera.setLenses([BACK_LENS]);
  await advanceTime(2000);

  expect(speech.getTexts()).toEqual(['Kamera aktif', '1 kursi']);
});

test('a missing stored lens is replaced by the other, and named', async () => {
  const { speech } = await launchScanner({
    settings: { cameraFacing: 'front' },
    overrides: { camera: { lenses: [BACK_LENS] } },
  });

  expect(speech.getTexts()).toEqual([
    'Kamera aktif',
    'Kamera depan tidak tersedia, memakai kamera belakang',
  ]);
});
