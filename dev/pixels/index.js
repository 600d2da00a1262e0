export { decodeQrTexts } from './decodeQrTexts';
export { APP_STAGES, createPixelDetector } from './pixelDetector';
