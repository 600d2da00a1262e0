export { decodeQrTexts } from './decodeQrTexts';
export { APP_STAGES, loadPixelDetector } from './pixelDetector';
