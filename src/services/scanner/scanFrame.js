import { selectQrText } from '../qr/qrText';

/**
 * Resolves an observation of the current frame: `qrText`, plus the detector's
 * output. A visible QR code skips the detector.
 */
export async function scanFrame({
  qrScanner,
  detector,
  previousQrText = null,
}) {
  async function readQrText() {
    return selectQrText(await qrScanner.readQrTexts(), previousQrText);
  }

  const qrText = await readQrText();
  if (qrText !== null) {
    return { qrText, detections: [] };
  }
  const detectorOutput = await detector.detectObjects();
  // A code that enters the frame during inference still takes priority.
  return { ...detectorOutput, qrText: await readQrText() };
}
