import { getRemainingMs, waitForDelay } from '../../utils/timers';
import { scanFrame } from './scanFrame';

// A camera's first frames are dark and blurred, until exposure and focus settle.
const CAMERA_WARM_UP_MS = 500;
const NO_QR_SCANNER = { readQrTexts: async () => [] };
const NO_DETECTIONS = { detections: [] };

/** Reads frames one at a time, each a given interval after the last one ended. */
export function createFrameReader({
  qrScanner,
  guardedDetector,
  cameraSession,
}) {
  let currentScan = Promise.resolve();
  let lastScanEndedAt = -Infinity;
  let previousQrText = null;

  async function runScan({ isQrEnabled, signal }) {
    const { facing } = cameraSession.getState().lens;
    const observation = await scanFrame({
      qrScanner: isQrEnabled ? qrScanner : NO_QR_SCANNER,
      detector: {
        detectObjects: () =>
          signal.aborted
            ? NO_DETECTIONS
            : guardedDetector.detectObjects(signal),
      },
      previousQrText,
    });
    lastScanEndedAt = Date.now();
    previousQrText = observation.qrText;
    return { ...observation, facing };
  }

  /**
   * Resolves the observation and its lens `facing`. The caller discards it if
   * `signal` has aborted.
   */
  async function readFrame({ intervalMs, isQrEnabled, signal }) {
    // Inference cannot be cancelled, so a discarded scan can still be running.
    await currentScan;
    const delayMs = Math.max(
      getRemainingMs(lastScanEndedAt, intervalMs),
      getRemainingMs(cameraSession.getState().readyAt, CAMERA_WARM_UP_MS),
    );
    await waitForDelay(delayMs, signal);
    if (signal.aborted) {
      return null;
    }
    currentScan = runScan({ isQrEnabled, signal });
    return currentScan;
  }

  return { readFrame };
}
