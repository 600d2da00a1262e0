import { screen } from '@testing-library/react-native';
import {
  CHAIR_FRAME,
  DARK_FRAME,
  PERSON_FRAME,
  ROOM_FRAME,
} from '../fakes/detections';
import { launchApp } from '../support/launchApp';
import { getScannerControl } from '../support/screenQueries';
import { silenceConsole } from '../support/silenceConsole';
import {
  advanceTime,
  doubleTapPreview,
  longPressPreview,
  performScreenReaderAction,
  setAppState,
} from '../support/userActions';

silenceConsole('warn');

const LINK_FRAME = {
  qrTexts: [`https://bank.co.id@example.com/${'a'.repeat(200)}`],
};

async function requestExplanation() {
  await longPressPreview();
  await advanceTime(500);
}

async function explainAtLaunch(options) {
  const { speech } = await launchApp(options);
  await requestExplanation();
  return speech.getLastText();
}

describe('objects', () => {
  test('a long press speaks each object with its direction', async () => {
    expect(await explainAtLaunch({ frame: ROOM_FRAME })).toBe(
      '1 kursi di kiri, 2 orang di depan',
    );
  });

  test('the screen-reader action "Jelaskan" does the same', async () => {
    const { speech } = await launchApp({ frame: ROOM_FRAME });

    await performScreenReaderAction(getScannerControl(), 'Jelaskan');
    await advanceTime(500);

    expect(speech.getLastText()).toBe('1 kursi di kiri, 2 orang di depan');
  });

  test('the front lens swaps left and right', async () => {
    const settings = { cameraFacing: 'front' };

    expect(await explainAtLaunch({ frame: ROOM_FRAME, settings })).toBe(
      '2 orang di depan, 1 kursi di kanan',
    );
  });

  test('a phone held upside down swaps left and right', async () => {
    const frame = { ...ROOM_FRAME, deviceRotation: 180 };

    expect(await explainAtLaunch({ frame })).toBe(
      '2 orang di depan, 1 kursi di kanan',
    );
  });

  test('the next cycle waits for the explanation to end', async () => {
    const { detector, speech } = await launchApp({
      frame: ROOM_FRAME,
      settings: { intervalSeconds: 1 },
    });
    await requestExplanation();
    const explanation = speech.utterances.at(-1);
    const callCount = detector.calls.length;

    await advanceTime(3000);

    expect(detector.calls[callCount].startedAt).toBe(explanation.finishedAt);
  });

  test('a request made while the camera starts is answered when it is ready', async () => {
    const { speech } = await launchApp({ frame: CHAIR_FRAME });
    await setAppState('background');
    await setAppState('active');

    await longPressPreview();
    await advanceTime(1000);

    expect(speech.getLastText()).toBe('1 kursi di depan');
  });

  test('while paused, one frame is explained and scanning stays off', async () => {
    const { camera, speech } = await launchApp();
    await doubleTapPreview();
    camera.showFrame(CHAIR_FRAME);

    await requestExplanation();
    await advanceTime(15_000);

    expect(speech.getTexts()).toEqual([
      'Kamera aktif',
      'Dijeda',
      '1 kursi di depan',
    ]);
  });
});

describe('a QR code', () => {
  test('takes priority over objects', async () => {
    const frame = { ...PERSON_FRAME, ...LINK_FRAME };

    expect(await explainAtLaunch({ frame })).toBe(
      'QR code, Tautan ke example.com',
    );
  });

  test('is explained in the banner too', async () => {
    await explainAtLaunch({ frame: LINK_FRAME });

    expect(screen.getByText('Tautan ke example.com')).toBeOnTheScreen();
  });

  test('is not followed at once by its raw text', async () => {
    const { speech } = await launchApp({ frame: LINK_FRAME });
    await advanceTime(12_000);

    await requestExplanation();
    await advanceTime(9000);

    expect(speech.getLastText()).toBe('QR code, Tautan ke example.com');
  });

  test('with plain text is read in full', async () => {
    const text = 'kata '.repeat(100) + 'akhir';

    expect(await explainAtLaunch({ frame: { qrTexts: [text] } })).toBe(
      `QR code, ${text}`,
    );
  });
});

describe('a QR code that has left the frame', () => {
  async function moveAwayFromCode(durationMs) {
    const { camera, speech } = await launchApp({ frame: LINK_FRAME });
    camera.showFrame({});
    await advanceTime(durationMs);
    return speech;
  }

  test('is explained while it is still being spoken', async () => {
    const speech = await moveAwayFromCode(12_000);

    await requestExplanation();

    expect(speech.getLastText()).toBe('Terakhir dibaca, Tautan ke example.com');
  });

  test('expires soon after its phrase ends', async () => {
    const speech = await moveAwayFromCode(22_000);

    await requestExplanation();

    expect(speech.getLastText()).toBe('Tidak ada benda yang dikenali');
  });

  test('is explained only once', async () => {
    const speech = await moveAwayFromCode(0);

    await requestExplanation();
    await requestExplanation();

    expect(speech.getLastText()).toBe('Tidak ada benda yang dikenali');
  });
});

test.each([
  ['an empty frame', {}, 'Tidak ada benda yang dikenali'],
  [
    'a dark frame',
    { frame: DARK_FRAME },
    'Tidak ada benda yang dikenali. Terlalu gelap atau lensa tertutup.',
  ],
  [
    'a failing detector',
    { overrides: { detector: { isFailing: true } } },
    'Pengenalan benda tidak tersedia',
  ],
  [
    'a camera that is starting',
    { overrides: { camera: { stalledAt: 0 } } },
    'Membuka kamera',
  ],
])('%s gets an answer, not silence', async (_, options, expectedText) => {
  expect(await explainAtLaunch(options)).toBe(expectedText);
});
