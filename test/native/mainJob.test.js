import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressButton, setAppState } from '../support/userActions';
import { getActiveViews } from './mocks/cameraView';
import { phone } from './mocks/phone';
import {
  CYCLE_MS,
  getSpokenTexts,
  LAUNCH_MS,
  launchPhoneApp,
} from './support/launchPhoneApp';
import { runPhone } from './support/runPhone';

test('a frame and then a code reach expo-speech as phrases', async () => {
  await launchPhoneApp();

  phone.qrValues = ['Ruang rapat 2'];
  await runPhone(CYCLE_MS);

  expect(getSpokenTexts()).toEqual([
    'Kamera aktif',
    '1 kursi',
    'QR code, Ruang rapat 2',
  ]);
});

test('a result is spoken with the offline Indonesian voice', async () => {
  await launchPhoneApp();

  expect(phone.utterances.at(-1)).toMatchObject({
    text: '1 kursi',
    voice: Platform.select({
      android: 'id-id-x-dfz-local',
      ios: 'com.apple.voice.compact.id-ID.Damayanti',
    }),
  });
});

test('a working phone logs no warning', async () => {
  await launchPhoneApp();

  await runPhone(2 * CYCLE_MS);

  expect(console.warn).not.toHaveBeenCalled();
});

test('a code that appears during a slow inference takes priority', async () => {
  phone.onInference = () => {
    phone.qrValues = ['Ruang rapat 2'];
    jest.advanceTimersByTime(1200);
  };

  await launchPhoneApp();
  await runPhone(CYCLE_MS);

  expect(getSpokenTexts()).toEqual(['Kamera aktif', 'QR code, Ruang rapat 2']);
});

describe.each([
  ['in the background', () => setAppState('background')],
  ['under Settings', () => pressButton('Pengaturan')],
])('%s', (_name, leaveCamera) => {
  test('the camera is released', async () => {
    await launchPhoneApp();
    expect(getActiveViews()).toHaveLength(1);

    await leaveCamera();

    expect(getActiveViews()).toHaveLength(0);
  });

  test('the wake lock is released', async () => {
    await launchPhoneApp();
    expect(phone.wakeLockTags.size).toBe(1);

    await leaveCamera();

    expect(phone.wakeLockTags.size).toBe(0);
  });
});

// The patched Android view stops with the Activity, and never restarts.
test('an immediate return from the background mounts a new camera', async () => {
  await launchPhoneApp();

  await setAppState('background');
  await setAppState('active');

  expect(phone.cameraViews.map(view => view.isMounted)).toEqual([false, true]);
});

describe('on a fresh install', () => {
  async function answerPermissionDialog(answer) {
    Object.assign(phone, {
      permission: 'neverAsked',
      permissionAnswer: answer,
    });
    await launchPhoneApp();
    await pressButton('Izinkan kamera');
  }

  test('allowing the camera starts scanning', async () => {
    await answerPermissionDialog('granted');

    await runPhone(LAUNCH_MS);

    expect(getSpokenTexts().slice(-2)).toEqual(['Kamera aktif', '1 kursi']);
  });

  test('a permanent denial leads to the system settings after a relaunch', async () => {
    await answerPermissionDialog('deniedPermanently');
    screen.unmount();
    await launchPhoneApp();

    await pressButton('Buka pengaturan');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('allowing the camera in the system settings starts scanning', async () => {
    await answerPermissionDialog('deniedPermanently');
    await setAppState('background');

    phone.permission = 'granted';
    await setAppState('active');
    await runPhone(LAUNCH_MS);

    expect(getSpokenTexts().slice(-2)).toEqual(['Kamera aktif', '1 kursi']);
  });
});
