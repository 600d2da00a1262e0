import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { getFocusedName, getScannerControl } from '../support/screenQueries';
import { advanceTime, pressButton } from '../support/userActions';

const FRESH_INSTALL = { permissionStatus: 'requestable' };

async function answerDialog() {
  await pressButton('Izinkan kamera');
  await advanceTime(1000);
}

describe('Acceptance check 1: fresh install', () => {
  test('"Izinkan kamera" is the only button', async () => {
    await launchApp(FRESH_INSTALL);

    expect(screen.getByRole('button')).toHaveAccessibleName('Izinkan kamera');
  });

  test('speaks the prompt', async () => {
    const { speech } = await launchApp(FRESH_INSTALL);

    expect(speech.getTexts()).toEqual([
      'Aplikasi membutuhkan izin kamera. Ketuk dua kali tombol di tengah layar.',
    ]);
  });

  test('the button takes screen-reader focus', async () => {
    const { accessibility } = await launchApp(FRESH_INSTALL);

    expect(getFocusedName(accessibility)).toBe('Izinkan kamera');
  });

  test('a double-tap on the button opens one system dialog', async () => {
    const { cameraPermission } = await launchApp(FRESH_INSTALL);

    await pressButton('Izinkan kamera');
    await pressButton('Izinkan kamera');

    expect(cameraPermission.dialogCount).toBe(1);
  });

  test('granting access opens the Camera screen', async () => {
    await launchApp(FRESH_INSTALL);

    await answerDialog();

    expect(getScannerControl()).toHaveAccessibilityValue({
      text: 'Sedang memindai',
    });
  });

  test('granting access speaks "Kamera aktif"', async () => {
    const { speech } = await launchApp(FRESH_INSTALL);

    await answerDialog();

    expect(speech.getLastText()).toBe('Kamera aktif');
  });

  test('after a denial, the button asks again', async () => {
    const { cameraPermission } = await launchApp(FRESH_INSTALL);
    cameraPermission.answer = 'requestable';

    await answerDialog();
    await answerDialog();

    expect(cameraPermission.dialogCount).toBe(2);
  });
});
