import { Platform } from 'react-native';
import {
  Camera,
  getCameraDevice,
  getCameraFormat,
} from 'react-native-vision-camera';
import { FACING_OPTIONS } from '../../services/settings/records';

// 4:3 has the widest field of view, and a 16:9 frame stretched to the model's
// square input is mislabelled.
const FRAME_SIZE = { width: 1280, height: 960 };

/** Returns the main wide-angle camera for `facing`, or undefined. */
export function selectDevice(facing) {
  const devices = Camera.getAvailableCameraDevices();
  if (Platform.OS === 'android') {
    // The main camera comes first. getCameraDevice() would rank a fixed-focus
    // macro or depth sensor above it, if the main one is a logical multi-camera.
    return devices.find(device => device.position === facing);
  }
  return getCameraDevice(devices, facing, {
    physicalDevices: ['wide-angle-camera'],
  });
}

export function selectFormat(device) {
  const { width, height } = FRAME_SIZE;
  if (Platform.OS === 'android') {
    // Android lists recording sizes only, but streams the supported size that
    // is nearest to any requested one. A device without a recording profile
    // lists no format, and CameraX then chooses the size.
    const [format] = device.formats;
    return format && { ...format, videoWidth: width, videoHeight: height };
  }
  return getCameraFormat(device, [
    { videoAspectRatio: width / height },
    { videoResolution: FRAME_SIZE },
  ]);
}

export function getLenses() {
  return FACING_OPTIONS.map(selectDevice)
    .filter(Boolean)
    .map(({ position, hasTorch }) => ({ facing: position, hasTorch }));
}

export function subscribeToLenses(listener) {
  const subscription = Camera.addCameraDevicesChangedListener(() => listener());
  return () => subscription.remove();
}
