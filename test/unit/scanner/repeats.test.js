import {
  CHAIR_FRAME,
  createDetection,
  PERSON_FRAME,
} from '../../fakes/detections';
import { installFakeTimers } from '../../support/installFakeTimers';
import {
  advanceTime,
  CYCLE_MS,
  launchScanner,
  reopenScreen,
} from './launchScanner';

installFakeTimers();

// The fake engine takes 21 s to speak this code.
const LONG_QR_FRAME = { qrTexts: ['a'.repeat(300)] };

function createChairAndPersonFrame(chairScore) {
  const chair = createDetection('chair', { score: chairScore });
  return { detections: [chair, createDetection('person', { score: 0.8 })] };
}

test('an unchanged result is spoken again after 10 s', async () => {
  const { speech } = await launchScanner({ frame: CHAIR_FRAME });

  await advanceTime(4 * CYCLE_MS);

  expect(speech.countText('1 kursi')).toBe(2);
});

test('the same labels in another score order are a repeat', async () => {
  const { camera, speech } = await launchScanner({
    frame: createChairAndPersonFrame(0.9),
  });

  camera.showFrame(createChairAndPersonFrame(0.7));
  await advanceTime(CYCLE_MS);

  expect(speech.getTexts()).toEqual(['Kamera aktif', '1 kursi, 1 orang']);
});

test.each([
  ['an empty', {}],
  ['a suppressed', CHAIR_FRAME],
])('%s cycle keeps lastSpokenText and lastSpokenAt', async (_, frame) => {
  const { camera, scanner } = await launchScanner({ frame: CHAIR_FRAME });
  const { lastSpokenAt } = scanner.getState();

  camera.showFrame(frame);
  await advanceTime(CYCLE_MS);

  expect(scanner.getState()).toMatchObject({
    lastSpokenText: '1 kursi',
    lastSpokenAt,
  });
});

test('an identical result does not restart a phrase in progress', async () => {
  const { speech } = await launchScanner({ frame: LONG_QR_FRAME });

  await advanceTime(18_000);

  expect(speech.utterances).toHaveLength(2);
});

test('a different result interrupts a phrase in progress', async () => {
  const { camera, speech } = await launchScanner({ frame: LONG_QR_FRAME });

  camera.showFrame(PERSON_FRAME);
  await advanceTime(CYCLE_MS);

  expect(speech.utterances.slice(1)).toMatchObject([
    { finishedAt: null },
    { text: '1 orang' },
  ]);
});

test('an interrupted result is spoken again in the next cycle', async () => {
  const { scanner, speech } = await launchScanner({ frame: LONG_QR_FRAME });

  await reopenScreen(scanner);

  expect(speech.utterances).toHaveLength(3);
});

test('resuming clears repeat suppression', async () => {
  const { scanner, speech } = await launchScanner({ frame: CHAIR_FRAME });

  scanner.togglePause();
  scanner.togglePause();
  await advanceTime(CYCLE_MS);

  expect(speech.countText('1 kursi')).toBe(2);
});

test('a lens change clears repeat suppression', async () => {
  const { scanner, settings, speech } = await launchScanner({
    frame: CHAIR_FRAME,
  });

  await reopenScreen(scanner, () =>
    settings.updateValues({ cameraFacing: 'front' }),
  );

  expect(speech.countText('1 kursi')).toBe(2);
});

test('with several codes, the previous one is kept while visible', async () => {
  const { camera, speech } = await launchScanner({
    frame: { qrTexts: ['A', 'B'] },
  });

  camera.showFrame({ qrTexts: ['B', 'A'] });
  await advanceTime(CYCLE_MS);

  expect(speech.getLastText()).toBe('QR code, A');
});
