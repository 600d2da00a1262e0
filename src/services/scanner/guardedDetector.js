import { applyTimeout } from '../../utils/timers';

// Longer than the frame timeout, so that a stalled camera is reported as such.
const DETECTION_TIMEOUT_MS = 8000;
const MAX_CONSECUTIVE_FAILURES = 3;

/** A detector that never rejects or hangs: a failure sets `hasDetectorFailed`. */
export function createGuardedDetector(detector, onAvailabilityChange) {
  const disposeController = new AbortController();
  let failureCount = 0;

  async function loadModel() {
    try {
      await detector.loadModel();
    } catch (error) {
      console.warn('loadModel failed', error);
      onAvailabilityChange(false);
    }
  }

  async function detectObjects(cycleSignal) {
    try {
      const detectorOutput = await applyTimeout(detector.detectObjects(), {
        name: 'detectObjects',
        timeoutMs: DETECTION_TIMEOUT_MS,
        signal: disposeController.signal,
      });
      failureCount = 0;
      onAvailabilityChange(true);
      return detectorOutput;
    } catch (error) {
      // Stopping releases the camera, which rejects the detection in flight.
      if (!cycleSignal.aborted) {
        recordFailure(error);
      }
      return { detections: [], hasDetectorFailed: true };
    }
  }

  function recordFailure(error) {
    failureCount += 1;
    console.warn(`detectObjects failed, failureCount ${failureCount}`, error);
    if (failureCount >= MAX_CONSECUTIVE_FAILURES) {
      onAvailabilityChange(false);
    }
  }

  return { loadModel, detectObjects, dispose: () => disposeController.abort() };
}
