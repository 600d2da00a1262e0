// Each function follows the steps of the VisionCamera source that it names.
import { Platform } from 'react-native';
import { phone } from './phone';
import { drawBuffer } from './scene';
import { markAsHost } from './workletRuntime';

const DEFAULT_FORMAT = { videoWidth: 640, videoHeight: 480 };

/** Orientation.fromRotationDegrees (Kotlin) and Orientation(degrees:) (Swift) */
const ORIENTATION_BY_DEGREES = {
  0: 'portrait',
  90: 'landscape-left',
  180: 'portrait-upside-down',
  270: 'landscape-right',
};

/** Orientation.fromSurfaceRotation */
const ORIENTATION_BY_SURFACE_ROTATION = {
  0: 'portrait',
  90: 'landscape-right',
  180: 'portrait-upside-down',
  270: 'landscape-left',
};

function negateDegrees(degrees) {
  return (360 - degrees) % 360;
}

/** OrientationManager.kt. OrientationEventListener reports the clockwise turn. */
function getAndroidOutputOrientation() {
  return ORIENTATION_BY_SURFACE_ROTATION[negateDegrees(phone.turnDegrees)];
}

/** CMAccelerometerData+deviceOrientation.swift, as Orientation.degrees. */
function getIosDeviceDegrees() {
  // Gravity, with x toward the screen's right edge and y toward its top edge.
  const radians = (phone.turnDegrees * Math.PI) / 180;
  const x = Math.sin(radians);
  const y = -Math.cos(radians);
  if (Math.abs(x) > Math.abs(y)) {
    return x > 0 ? 270 : 90;
  }
  return y > 0 ? 180 : 0;
}

/** OrientationManager.swift: portrait.relativeTo(deviceOrientation) */
function getIosOutputOrientation() {
  return ORIENTATION_BY_DEGREES[negateDegrees(getIosDeviceDegrees())];
}

export const getOutputOrientation = Platform.select({
  android: getAndroidOutputOrientation,
  ios: getIosOutputOrientation,
});

function getTypicalRotationDegrees(facing) {
  return Platform.OS === 'android' && facing === 'front' ? 270 : 90;
}

/** Frame.java and Frame.m. `readImage` stands for the native pixel buffer. */
export function createFrame({ device, props }) {
  const facing = device.position;
  const { videoWidth, videoHeight } = props.format ?? DEFAULT_FORMAT;
  const rotationDegrees =
    phone.bufferRotationDegrees ?? getTypicalRotationDegrees(facing);
  const isMirrored = Platform.OS === 'ios' && props.isMirrored;

  return markAsHost({
    width: videoWidth,
    height: videoHeight,
    orientation: ORIENTATION_BY_DEGREES[negateDegrees(rotationDegrees)],
    isMirrored,
    incrementRefCount: () => {},
    decrementRefCount: () => {},
    readImage: () => drawBuffer({ facing, isMirrored, rotationDegrees }),
    // The scene is 3:4 on the screen, so such a buffer is taller than wide.
    ...(rotationDegrees % 180 === 0 && {
      width: videoHeight,
      height: videoWidth,
    }),
  });
}
