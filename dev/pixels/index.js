export { decodeQrTexts } from './decodeQrTexts';
export { createPixelDetector } from './pixelDetector';
