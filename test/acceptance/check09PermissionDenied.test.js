import { act, screen } from '@testing-library/react-native';
import { launchApp, launchSettings, relaunchApp } from '../support/launchApp';
import { silenceConsole } from '../support/silenceConsole';
import { advanceTime, pressButton, setAppState } from '../support/userActions';

silenceConsole('warn');

async function denyPermissionPermanently() {
  const adapters = await launchApp({ permissionStatus: 'requestable' });
  adapters.cameraPermission.answer = 'blocked';
  await pressButton('Izinkan kamera');
  await advanceTime(1000);
  return adapters;
}

async function changeInSystemSettings(cameraPermission, status) {
  await setAppState('background');
  cameraPermission.status = status;
  await setAppState('active');
  await advanceTime(1000);
}

describe('Acceptance check 9: permission denied', () => {
  test('the denial itself does not open the system settings', async () => {
    const { cameraPermission } = await denyPermissionPermanently();

    expect(cameraPermission.systemSettingsCount).toBe(0);
  });

  test('after reopening, the button reads "Buka pengaturan"', async () => {
    await relaunchApp(await denyPermissionPermanently());

    expect(screen.getByRole('button')).toHaveAccessibleName('Buka pengaturan');
  });

  test('the prompt is followed by what to do in the system settings', async () => {
    const { speech } = await relaunchApp(await denyPermissionPermanently());

    await advanceTime(4000);

    expect(speech.getLastText()).toMatch(/^Izin kamera ditolak/);
  });

  test('the button opens the system settings', async () => {
    const { cameraPermission } = await relaunchApp(
      await denyPermissionPermanently(),
    );

    await pressButton('Buka pengaturan');

    expect(cameraPermission.systemSettingsCount).toBe(1);
  });

  test('the camera starts after access is allowed there', async () => {
    const { cameraPermission, speech } = await relaunchApp(
      await denyPermissionPermanently(),
    );

    await changeInSystemSettings(cameraPermission, 'granted');

    expect(speech.getLastText()).toBe('Kamera aktif');
  });

  test.each([
    ['Camera', launchApp],
    ['Settings', launchSettings],
  ])(
    'permission lost on the %s screen leads back to the prompt',
    async (_, launchScreen) => {
      const { cameraPermission, speech } = await launchScreen();

      await changeInSystemSettings(cameraPermission, 'requestable');

      expect(speech.getLastText()).toMatch(/^Aplikasi membutuhkan izin kamera/);
    },
  );

  test('a camera error caused by lost permission leads back too', async () => {
    const { camera, cameraPermission } = await launchApp();

    cameraPermission.status = 'requestable';
    await act(async () => camera.activeProps.onError(new Error('Denied')));

    expect(screen.getByRole('button')).toHaveAccessibleName('Izinkan kamera');
  });
});
