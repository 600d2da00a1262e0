import { Platform } from 'react-native';
import { DEVICES } from './mocks/cameraDevices';
import { getActiveViews } from './mocks/cameraView';
import { createFrame } from './mocks/cameraOutput';
import { phone } from './mocks/phone';
import { mountCamera, startCamera } from './support/mountCamera';
import {
  FRAME_INTERVAL_MS,
  runPhone,
  setCameraDevices,
} from './support/runPhone';

describe('lenses', () => {
  test('lists one lens per facing', () => {
    expect(mountCamera().camera.getLenses()).toEqual([
      { facing: 'back', hasTorch: true },
      { facing: 'front', hasTorch: false },
    ]);
  });

  test('a listener reads the changed list', () => {
    const { camera } = mountCamera();
    const readLenses = jest.fn(camera.getLenses);
    const unsubscribe = camera.subscribeToLenses(readLenses);

    setCameraDevices(DEVICES.filter(device => device.position === 'back'));
    unsubscribe();

    expect(readLenses).toHaveLastReturnedWith([
      { facing: 'back', hasTorch: true },
    ]);
  });

  test('an unsubscribed listener is not called', () => {
    const listener = jest.fn();
    const unsubscribe = mountCamera().camera.subscribeToLenses(listener);

    unsubscribe();
    setCameraDevices([]);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['back', 'front'])('opens the main %s camera', facing => {
    mountCamera({ facing });

    expect(getActiveViews()[0].props.cameraId).toBe(`${facing}-main`);
  });

  test('a mounted preview outlives the removal of its device', () => {
    const { updateProps } = mountCamera();

    setCameraDevices([]);

    expect(() => updateProps({ isActive: false })).not.toThrow();
  });
});

describe('configuration', () => {
  test('requests a 4:3 format near 1280×960', () => {
    mountCamera();

    expect(getActiveViews()[0].props.format).toMatchObject(
      Platform.select({
        android: { videoWidth: 1280, videoHeight: 960 },
        ios: { videoWidth: 1440, videoHeight: 1080 },
      }),
    );
  });

  test('turns the torch on', async () => {
    const { updateProps } = await startCamera();

    updateProps({ isTorchOn: true });

    expect(getActiveViews()[0].props.torch).toBe('on');
  });

  test('a lens without a torch ignores isTorchOn', async () => {
    const { props } = await startCamera({ facing: 'front', isTorchOn: true });

    expect(props.onError).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('starts a device that lists no formats', async () => {
      setCameraDevices([{ ...DEVICES[0], formats: [] }]);

      const { props } = await startCamera();

      expect(props.onReady).toHaveBeenCalled();
    });
  }
});

describe('events', () => {
  test.each([0, 90, 180, 270])(
    'onReady reports the portrait ratio once for a buffer rotated by %i°',
    async rotationDegrees => {
      phone.bufferRotationDegrees = rotationDegrees;

      const { props } = await startCamera();

      expect(props.onReady.mock.calls).toEqual([[{ frameAspectRatio: 0.75 }]]);
    },
  );

  test('onReady waits for a frame', async () => {
    phone.isCameraStalled = true;

    const { props } = await startCamera();

    expect(props.onReady).not.toHaveBeenCalled();
  });

  test('the latest onReady prop is the one called', async () => {
    const onReady = jest.fn();
    mountCamera().updateProps({ onReady });

    await runPhone(500);

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('a late frame of the replaced camera does not make the next ready', async () => {
    const { updateProps } = await startCamera();
    const [replacedView] = getActiveViews();
    const onReady = jest.fn();
    phone.isCameraStalled = true;

    updateProps({ key: 'second', onReady });
    replacedView.frameProcessor(createFrame(replacedView));
    await runPhone(500);

    expect(onReady).not.toHaveBeenCalled();
  });

  test('onError receives a camera failure', async () => {
    phone.cameraErrorCode = 'device/camera-already-in-use';

    const { props } = await startCamera();

    expect(props.onError.mock.lastCall[0].code).toBe(phone.cameraErrorCode);
  });
});

describe('getLastFrameAt', () => {
  test('is 0 before the first frame', () => {
    expect(mountCamera().camera.getLastFrameAt()).toBe(0);
  });

  test('follows every frame', async () => {
    const { camera } = await startCamera();

    expect(camera.getLastFrameAt()).toBe(Date.now() - FRAME_INTERVAL_MS);
  });
});
