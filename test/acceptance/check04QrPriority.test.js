import { PERSON_FRAME, QR_FRAME } from '../fakes/detections';
import { launchApp } from '../support/launchApp';

const frame = { ...PERSON_FRAME, ...QR_FRAME };

describe('Acceptance check 4: QR priority', () => {
  test('speaks only the QR phrase for a code and a person', async () => {
    const { speech } = await launchApp({ frame });

    expect(speech.getTexts()).toEqual([
      'Kamera aktif',
      'QR code, Ruang rapat 2',
    ]);
  });

  test('runs no detection while a code is visible', async () => {
    const { detector } = await launchApp({ frame });

    expect(detector.calls).toEqual([]);
  });
});
