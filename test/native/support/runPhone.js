import '../mocks/install';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { silenceConsole } from '../../support/silenceConsole';
import { deliverFrames } from '../mocks/cameraView';
import { phone, resetPhone } from '../mocks/phone';

export const FRAME_INTERVAL_MS = 100;

/** Advances the clock while each running camera delivers frames. */
export async function runPhone(durationMs) {
  const endsAt = Date.now() + durationMs;
  while (Date.now() < endsAt) {
    await act(async () => {
      deliverFrames();
      await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    });
  }
}

/** Runs the phone for `durationMs`, and returns the outcome of `promise`. */
export async function runUntilSettled(promise, durationMs = 1500) {
  promise.catch(() => {});
  await runPhone(durationMs);
  return Promise.race([promise, `pending after ${durationMs} ms`]);
}

export function setCameraDevices(devices) {
  phone.devices = devices;
  act(() => DeviceEventEmitter.emit('CameraDevicesChanged', devices));
}

/** Each inference blocks the camera thread while JavaScript's timers run. */
export function setInferenceDuration(durationMs) {
  phone.onInference = () => jest.advanceTimersByTime(durationMs);
}

export function failEachInference() {
  phone.onInference = () => {
    throw new Error('TFLite: Failed to run TFLite Model!');
  };
}

silenceConsole('warn');

beforeEach(async () => {
  jest.useFakeTimers();
  jest
    .spyOn(global.ErrorUtils, 'reportFatalError')
    .mockImplementation(() => {});
  jest.clearAllMocks();
  resetPhone();
  setCameraDevices(phone.devices);
  await AsyncStorage.clear();
});

afterEach(() => {
  // VisionCamera reports an error that leaves the frame processor here.
  expect(global.ErrorUtils.reportFatalError).not.toHaveBeenCalled();
});
