import { Platform } from 'react-native';

const ULTRA_WIDE = 'ultra-wide-angle-camera';
const WIDE = 'wide-angle-camera';
const TELEPHOTO = 'telephoto-camera';

// Android lists recording qualities only (CameraDeviceDetails.kt).
const VIDEO_SIZES = Platform.select({
  android: ['1920x1080', '1280x720', '720x480', '640x480'],
  ios: ['640x480', '1024x768', '1280x720', '1440x1080', '4032x3024'],
});

function createFormat(videoSize) {
  const [videoWidth, videoHeight] = videoSize.split('x').map(Number);
  return {
    videoWidth,
    videoHeight,
    photoWidth: 4032,
    photoHeight: 3024,
    minFps: 1,
    maxFps: 30,
    minISO: 50,
    maxISO: 3200,
    fieldOfView: 70,
    videoStabilizationModes: ['off'],
    autoFocusSystem: 'contrast-detection',
    supportsVideoHdr: false,
    supportsPhotoHdr: false,
    supportsDepthCapture: false,
  };
}

function createDevice(id, position, physicalDevices) {
  return {
    id,
    position,
    physicalDevices,
    hasTorch: position === 'back',
    hardwareLevel: 'full',
    formats: VIDEO_SIZES.map(createFormat),
  };
}

/** A multi-camera phone, in the order in which its platform lists devices. */
export const DEVICES = Platform.select({
  android: [
    createDevice('back-main', 'back', [WIDE, WIDE, ULTRA_WIDE, TELEPHOTO]),
    createDevice('front-main', 'front', [WIDE]),
    createDevice('back-macro', 'back', [WIDE]),
  ],
  ios: [
    createDevice('back-dual', 'back', [WIDE, TELEPHOTO]),
    createDevice('back-main', 'back', [WIDE]),
    createDevice('front-main', 'front', [WIDE]),
    createDevice('front-true-depth', 'front', [WIDE]),
    createDevice('back-ultra-wide', 'back', [ULTRA_WIDE]),
    createDevice('back-lidar', 'back', [WIDE]),
  ],
});
