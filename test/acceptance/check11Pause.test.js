import { act, fireEvent, screen } from '@testing-library/react-native';
import { CHAIR_FRAME, PERSON_FRAME } from '../fakes/detections';
import { launchApp } from '../support/launchApp';
import { getDrawnBoxes, getScannerControl } from '../support/screenQueries';
import {
  advanceTime,
  doubleTapPreview,
  performScreenReaderAction,
  pressButton,
} from '../support/userActions';

async function launchPausedApp() {
  const adapters = await launchApp({ frame: CHAIR_FRAME });
  await doubleTapPreview();
  return adapters;
}

describe('Acceptance check 11: pause', () => {
  test('a double-tap speaks "Dijeda"', async () => {
    const { speech } = await launchPausedApp();

    expect(speech.getLastText()).toBe('Dijeda');
  });

  test('no result is spoken while paused', async () => {
    const { camera, speech } = await launchPausedApp();

    camera.showFrame(PERSON_FRAME);
    await advanceTime(15_000);

    expect(speech.getTexts()).toEqual(['Kamera aktif', '1 kursi', 'Dijeda']);
  });

  test('shows the paused badge', async () => {
    await launchPausedApp();

    expect(screen.getByText('Dijeda')).toBeOnTheScreen();
  });

  test('clears the boxes', async () => {
    await launchPausedApp();

    expect(getDrawnBoxes()).toEqual([]);
  });

  test('the next double-tap resumes', async () => {
    const { speech } = await launchPausedApp();

    await doubleTapPreview();
    await advanceTime(3000);

    expect(speech.getTexts().slice(-2)).toEqual(['Dilanjutkan', '1 kursi']);
  });

  test('a return from Settings says "Dijeda" again', async () => {
    const { speech } = await launchPausedApp();

    await pressButton('Pengaturan');
    await pressButton('Kembali');
    await advanceTime(5000);

    expect(speech.getTexts().slice(-2)).toEqual(['Dijeda', 'Dijeda']);
  });

  test('TalkBack activation pauses', async () => {
    await launchApp();

    await performScreenReaderAction(getScannerControl(), 'activate');

    expect(getScannerControl()).toHaveAccessibilityValue({ text: 'Dijeda' });
  });

  test('VoiceOver activation pauses', async () => {
    await launchApp();

    await act(async () => fireEvent(getScannerControl(), 'accessibilityTap'));

    expect(getScannerControl()).toHaveAccessibilityValue({ text: 'Dijeda' });
  });
});
