import * as modelSpec from '../../src/services/detection/modelSpec';
import { deliverFrames } from './mocks/cameraView';
import { phone } from './mocks/phone';
import { startCamera } from './support/mountCamera';
import {
  failEachInference,
  runPhone,
  runUntilSettled,
} from './support/runPhone';

describe('loadModel', () => {
  test('concurrent and later calls share one load', async () => {
    const { detector } = await startCamera();

    await runUntilSettled(
      Promise.all([detector.loadModel(), detector.loadModel()]),
    );
    await runUntilSettled(detector.loadModel());

    expect(phone.modelLoadCount).toBe(1);
  });

  test('a call after a failed load tries again', async () => {
    const { detector } = await startCamera();
    phone.modelLoadError = new Error('ENOSPC');
    await expect(runUntilSettled(detector.loadModel())).rejects.toThrow(
      'ENOSPC',
    );

    phone.modelLoadError = null;

    await expect(
      runUntilSettled(detector.loadModel()),
    ).resolves.toBeUndefined();
  });

  test('names the mismatch of an incompatible model', async () => {
    phone.inputDataType = 'float32';
    const { detector } = await startCamera();

    await expect(runUntilSettled(detector.loadModel())).rejects.toThrow(
      'float32, expected uint8',
    );
  });
});

describe('detectObjects', () => {
  /** Leaves a response on its way to the JavaScript thread. */
  async function inferWithoutResponse(detector) {
    detector.detectObjects().catch(() => {});
    await jest.advanceTimersByTimeAsync(0);
    deliverFrames();
    expect(phone.modelInputs).not.toHaveLength(0);
  }

  test('measures the luminance of the frame', async () => {
    Object.assign(phone, { markerOffset: null, backgroundLevel: 51 });
    const { detector } = await startCamera();

    const { luminance } = await runUntilSettled(detector.detectObjects());

    expect(luminance).toBeCloseTo(0.2);
  });

  test('a request is not answered twice while its response is in transit', async () => {
    const { detector } = await startCamera();
    await inferWithoutResponse(detector);
    const inferenceCount = phone.modelInputs.length;

    deliverFrames();

    expect(phone.modelInputs).toHaveLength(inferenceCount);
  });

  test('ignores the late response to an abandoned call', async () => {
    const { detector } = await startCamera();
    await inferWithoutResponse(detector);

    phone.markerOffset = null;
    const { detections } = await runUntilSettled(detector.detectObjects());

    expect(detections).toEqual([]);
  });

  test('a newer call rejects the pending one', async () => {
    const { detector } = await startCamera();
    const pendingCall = detector.detectObjects();

    detector.detectObjects();

    await expect(runUntilSettled(pendingCall)).rejects.toThrow('a newer call');
  });

  test('rejects with the error of a failed inference', async () => {
    failEachInference();
    const { detector } = await startCamera();

    await expect(runUntilSettled(detector.detectObjects())).rejects.toThrow(
      'Failed to run TFLite Model',
    );
  });

  test('rejects an input whose byte length the model would ignore', async () => {
    jest.spyOn(modelSpec, 'readModelSpec').mockReturnValueOnce({
      inputWidth: 10,
      inputHeight: 10,
      inputByteLength: 400,
    });
    const { detector } = await startCamera();

    await expect(runUntilSettled(detector.detectObjects())).rejects.toThrow(
      'input.byteLength is 300, expected 400',
    );
  });

  test.each([
    ['released', { isActive: false }],
    ['replaced', { key: 'second' }],
  ])('rejects when the camera is %s first', async (_name, changes) => {
    const { detector, updateProps } = await startCamera();
    phone.isCameraStalled = true;
    const detection = detector.detectObjects();
    await runPhone(500);

    updateProps(changes);

    await expect(runUntilSettled(detection)).rejects.toThrow('cancelled');
  });

  test('rejects when the camera is replaced while the model loads', async () => {
    phone.modelLoadDurationMs = 1000;
    const { detector, updateProps } = await startCamera();
    const detection = detector.detectObjects();

    updateProps({ key: 'second' });

    await expect(runUntilSettled(detection)).rejects.toThrow('cancelled');
  });

  test('rejects without an active camera', async () => {
    const { detector, updateProps } = await startCamera();

    updateProps({ isActive: false });

    await expect(runUntilSettled(detector.detectObjects())).rejects.toThrow(
      'cancelled',
    );
  });
});

describe('a phone that lies flat', () => {
  async function readDeviceRotation(detector) {
    return (await runUntilSettled(detector.detectObjects())).deviceRotation;
  }

  test('counts as portrait when the camera starts', async () => {
    phone.isLyingFlat = true;
    const { detector } = await startCamera();

    expect(await readDeviceRotation(detector)).toBe(0);
  });

  test('keeps the orientation in which it was last held', async () => {
    phone.turnDegrees = 90;
    const { detector } = await startCamera();

    phone.isLyingFlat = true;

    expect(await readDeviceRotation(detector)).toBe(90);
  });

  test('does not inherit the orientation of an earlier mount', async () => {
    phone.turnDegrees = 90;
    const { detector, updateProps } = await startCamera();

    phone.isLyingFlat = true;
    updateProps({ key: 'second' });

    expect(await readDeviceRotation(detector)).toBe(0);
  });
});
