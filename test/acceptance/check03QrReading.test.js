import { screen } from '@testing-library/react-native';
import { QR_FRAME } from '../fakes/detections';
import { launchApp } from '../support/launchApp';
import { advanceTime } from '../support/userActions';

async function waitAfterReading(durationMs) {
  const { camera, speech } = await launchApp({ frame: QR_FRAME });
  camera.showFrame({});
  await advanceTime(speech.utterances.at(-1).at + durationMs - Date.now());
}

describe('Acceptance check 3: QR reading', () => {
  test('speaks "QR code, Ruang rapat 2"', async () => {
    const { camera, speech } = await launchApp();

    camera.showFrame(QR_FRAME);
    await advanceTime(3000);

    expect(speech.getLastText()).toBe('QR code, Ruang rapat 2');
  });

  test('the banner shows the text for 5 s', async () => {
    await waitAfterReading(4900);

    expect(screen.getByText('Ruang rapat 2')).toBeOnTheScreen();
  });

  test('the banner is gone after 5 s', async () => {
    await waitAfterReading(5000);

    expect(screen.queryByText('Ruang rapat 2')).not.toBeOnTheScreen();
  });

  test('cuts a text longer than 300 characters', async () => {
    const { speech } = await launchApp({
      frame: { qrTexts: ['a'.repeat(301)] },
    });

    expect(speech.getLastText()).toBe(
      `QR code, ${'a'.repeat(300)}… teks terpotong`,
    );
  });
});
