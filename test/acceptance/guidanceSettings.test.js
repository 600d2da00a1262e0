import { screen } from '@testing-library/react-native';
import {
  CHAIR_FRAME,
  createDetection,
  DARK_FRAME,
  ROOM_FRAME,
} from '../fakes/detections';
import { launchApp, launchSettings, relaunchApp } from '../support/launchApp';
import {
  advanceTime,
  doubleTapPreview,
  pressButton,
  pressControl,
} from '../support/userActions';

const WIFI_FRAME = { qrTexts: ['WIFI:T:WPA;S:Kafe Senja;P:rahasia123;;'] };

async function scanWithSwitchOn(switchName, frame) {
  const adapters = await launchSettings();
  await pressControl('switch', switchName);
  adapters.camera.showFrame(frame);
  await pressButton('Kembali');
  await advanceTime(3000);
  return adapters;
}

describe('the three switches', () => {
  test('are off by default', async () => {
    await launchSettings();

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
  });

  test.each(['Sebutkan arah', 'Ringkas QR code', 'Senter otomatis'])(
    '"%s" is still on after a relaunch',
    async name => {
      const adapters = await launchSettings();
      await pressControl('switch', name);

      await relaunchApp(adapters);
      await pressButton('Pengaturan');

      expect(
        screen.getByRole('switch', { checked: true }),
      ).toHaveAccessibleName(name);
    },
  );

  test('leave the settings record alone', async () => {
    const { storage } = await launchSettings();
    const settingsText = storage.items.get('settings');

    await pressControl('switch', 'Sebutkan arah');

    expect(storage.items.get('settings')).toBe(settingsText);
  });

  test('are cleared by reset', async () => {
    await launchSettings({
      guidance: { isDirectionEnabled: true, isAutoTorchEnabled: true },
    });

    await pressButton('Kembalikan ke bawaan');
    await pressButton('Kembalikan');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
  });
});

describe('"Sebutkan arah"', () => {
  test('adds directions to automatic phrases', async () => {
    const { speech } = await scanWithSwitchOn('Sebutkan arah', ROOM_FRAME);

    expect(speech.getLastText()).toBe('2 orang di depan, 1 kursi di kiri');
  });

  test('does not flip for an object on a boundary', async () => {
    const { camera, speech } = await launchApp({
      guidance: { isDirectionEnabled: true },
    });

    for (const centerX of [0.27, 0.3, 0.27]) {
      camera.showFrame({ detections: [createDetection('chair', { centerX })] });
      await advanceTime(3200);
    }

    expect(speech.getTexts()).toEqual(['Kamera aktif', '1 kursi di kiri']);
  });
});

describe('"Ringkas QR code"', () => {
  test('speaks the explanation instead of the raw text', async () => {
    const { speech } = await scanWithSwitchOn('Ringkas QR code', WIFI_FRAME);

    expect(speech.getLastText()).toBe(
      'QR code, Wi-Fi, nama jaringan Kafe Senja',
    );
  });

  test('shows the explanation in the banner', async () => {
    await scanWithSwitchOn('Ringkas QR code', WIFI_FRAME);

    expect(
      screen.getByText('Wi-Fi, nama jaringan Kafe Senja'),
    ).toBeOnTheScreen();
  });

  test('is not cut by the next result', async () => {
    const { camera, speech } = await launchApp({
      frame: WIFI_FRAME,
      settings: { intervalSeconds: 1 },
      guidance: { isQrSummaryEnabled: true },
    });

    camera.showFrame(CHAIR_FRAME);
    await advanceTime(4000);

    expect(speech.utterances.slice(1)).toMatchObject([
      { finishedAt: expect.any(Number) },
      { text: '1 kursi' },
    ]);
  });

  test('when off, the raw text is spoken', async () => {
    const { speech } = await launchApp({ frame: WIFI_FRAME });

    expect(speech.getLastText()).toBe(`QR code, ${WIFI_FRAME.qrTexts[0]}`);
  });
});

describe('"Senter otomatis"', () => {
  test('turns the torch on in the dark', async () => {
    const { camera } = await scanWithSwitchOn('Senter otomatis', DARK_FRAME);

    expect(camera.activeProps.isTorchOn).toBe(true);
  });

  test('says so once', async () => {
    const { speech } = await scanWithSwitchOn('Senter otomatis', DARK_FRAME);

    await advanceTime(15_000);

    expect(speech.countText('Gelap, senter dinyalakan')).toBe(1);
  });

  test('keeps the torch on when it has lit the scene', async () => {
    const { camera } = await scanWithSwitchOn('Senter otomatis', DARK_FRAME);

    camera.showFrame(CHAIR_FRAME);
    await advanceTime(7000);

    expect(camera.activeProps.isTorchOn).toBe(true);
  });

  test('turns the torch off on pause', async () => {
    const { camera } = await scanWithSwitchOn('Senter otomatis', DARK_FRAME);

    await doubleTapPreview();

    expect(camera.activeProps.isTorchOn).toBe(false);
  });

  test('leaves the torch off in a lit room', async () => {
    const { camera } = await scanWithSwitchOn('Senter otomatis', CHAIR_FRAME);

    expect(camera.activeProps.isTorchOn).toBe(false);
  });

  test.each([
    ['when off', {}],
    [
      'without a torch',
      {
        guidance: { isAutoTorchEnabled: true },
        settings: { cameraFacing: 'front' },
      },
    ],
  ])('%s, the dark stays silent', async (_, options) => {
    const { speech } = await launchApp({ ...options, frame: DARK_FRAME });

    expect(speech.getTexts()).toEqual(['Kamera aktif']);
  });

  test('is "tidak tersedia" for a lens without a torch', async () => {
    await launchSettings();

    await pressButton('Depan');

    expect(
      screen.getByRole('switch', { name: 'Senter otomatis, tidak tersedia' }),
    ).toBeDisabled();
  });
});
