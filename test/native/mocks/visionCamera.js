import { Platform } from 'react-native';
import { DEVICES } from './cameraDevices';
import { phone } from './phone';
import { createResizePlugin } from './resizePlugin';
import { transferValue } from './workletRuntime';

/** getCameraPermissionStatus() for each value of `phone.permission`. */
const SYSTEM_STATUSES = Platform.select({
  android: {
    granted: 'granted',
    neverAsked: 'denied',
    deniedOnce: 'not-determined',
    deniedPermanently: 'denied',
    restricted: 'denied',
  },
  ios: {
    granted: 'granted',
    neverAsked: 'not-determined',
    deniedOnce: 'denied',
    deniedPermanently: 'denied',
    restricted: 'restricted',
  },
});

function getCameraPermissionStatus() {
  return SYSTEM_STATUSES[phone.permission];
}

async function requestCameraPermission() {
  const showsDialog =
    phone.permission === 'neverAsked' ||
    getCameraPermissionStatus() === 'not-determined';
  if (showsDialog) {
    phone.permission = phone.permissionAnswer;
  }
  return phone.permission === 'granted' ? 'granted' : 'denied';
}

export const cameraModules = {
  CameraView: {
    installFrameProcessorBindings: () => true,
    getCameraPermissionStatus,
    requestCameraPermission,
  },
  CameraDevices: {
    getConstants: () => ({ availableCameraDevices: DEVICES }),
    addListener: () => {},
    removeListeners: () => {},
  },
};

export const visionCameraProxy = {
  setFrameProcessor(viewTag, worklet) {
    const view = phone.cameraViews.find(({ tag }) => tag === viewTag);
    view.frameProcessor = transferValue(worklet);
    phone.frameProcessorCount += 1;
  },
  initFrameProcessorPlugin: name =>
    name === 'resize' ? createResizePlugin() : undefined,
};
