import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { CHAIR_FRAME, createDetection, QR_FRAME } from '../fakes/detections';
import { ENGLISH_VOICE } from '../fakes/fakeSpeech';
import { launchApp, launchSettings } from '../support/launchApp';
import {
  getDrawnBoxes,
  getFocusedName,
  SCREEN_SIZE,
} from '../support/screenQueries';
import { silenceConsole } from '../support/silenceConsole';
import { advanceTime, pressButton, setAppState } from '../support/userActions';

silenceConsole('warn');

function isStatusBarHidden() {
  return screen.UNSAFE_queryAllByType(StatusBar).some(bar => bar.props.hidden);
}

describe('while active', () => {
  test('the screen stays awake', async () => {
    const { wakeLock } = await launchApp();

    expect(wakeLock.isHeld).toBe(true);
  });

  test('the status bar is hidden', async () => {
    await launchApp();

    expect(isStatusBarHidden()).toBe(true);
  });

  test('iOS\'s "inactive" state keeps the camera running', async () => {
    const { camera } = await launchApp();

    await setAppState('inactive');

    expect(camera.activeProps).not.toBeNull();
  });

  test('a result does not re-render the camera preview', async () => {
    const { camera } = await launchApp({ frame: CHAIR_FRAME });
    const { renderCount } = camera;

    camera.showFrame(QR_FRAME);
    await advanceTime(7000);

    expect(camera.renderCount).toBe(renderCount);
  });

  test('the caption follows the system font scale', async () => {
    await launchApp({
      frame: CHAIR_FRAME,
      overrides: { accessibility: { fontScale: 2 } },
    });

    expect(screen.getByText('1 kursi')).toHaveStyle({ fontSize: 36 });
  });

  test('the front camera mirrors the boxes', async () => {
    await launchApp({
      settings: { cameraFacing: 'front' },
      frame: { detections: [createDetection('chair', { centerX: 0.3 })] },
    });

    expect(getDrawnBoxes()[0].x).toBeGreaterThan(SCREEN_SIZE.width / 2);
  });
});

describe.each([
  ['under Settings', () => pressButton('Pengaturan')],
  ['in the background', () => setAppState('background')],
])('%s', (_, leaveScreen) => {
  test('the camera is released', async () => {
    const { camera } = await launchApp();

    await leaveScreen();

    expect(camera.activeProps).toBeNull();
  });

  test('the wake lock is released', async () => {
    const { wakeLock } = await launchApp();

    await leaveScreen();

    expect(wakeLock.isHeld).toBe(false);
  });

  test('the status bar is shown', async () => {
    await launchApp();

    await leaveScreen();

    expect(isStatusBarHidden()).toBe(false);
  });
});

test('the preview takes screen-reader focus on a return', async () => {
  const { accessibility } = await launchSettings();
  accessibility.focusedElements = [];

  await pressButton('Kembali');
  await advanceTime(500);

  expect(getFocusedName(accessibility)).toBe('Pemindai');
});

test('no timer is left after unmount', async () => {
  await launchApp({ frame: QR_FRAME });

  screen.unmount();
  await advanceTime(100);

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['Membuka kamera', 'camera', { stalledAt: 0 }],
  ['Kamera tidak dapat dibuka', 'camera', { isFailing: true }],
  ['Pengenalan benda tidak tersedia', 'detector', { canLoad: false }],
  [
    /^Suara Bahasa Indonesia tidak tersedia/,
    'speech',
    { voices: [ENGLISH_VOICE] },
  ],
])('shows "%s" for a %s with %j', async (text, adapterName, fault) => {
  await launchApp({ overrides: { [adapterName]: fault } });

  expect(screen.getByText(text)).toBeOnTheScreen();
});
