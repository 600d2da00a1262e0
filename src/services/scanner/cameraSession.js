import { createStore } from '../../utils/createStore';
import { createTimer, getRemainingMs } from '../../utils/timers';
import { selectLens } from './lenses';

export const RETRY_INTERVAL_MS = 5000;
const START_TIMEOUT_MS = 8000;
// Every fourth retry gets the start timeout, so that a slow camera can recover.
const LONG_RETRY_PERIOD = 4;
const FRAME_TIMEOUT_MS = 5000;
const FRAME_CHECK_INTERVAL_MS = 1000;
// A retry that fails right after its first frame does not end the outage.
const RECOVERY_DELAY_MS = 500;

/**
 * Keeps the camera running while it is open. `phase` is 'closed', 'starting',
 * 'ready' or 'failed', and stays 'failed' through the retries. Each attempt has
 * a new `previewKey`, because only a remount restarts a failed camera.
 */
export function createCameraSession(camera) {
  const store = createStore({
    phase: 'closed',
    isTorchOn: false,
    lens: null,
    previewKey: 0,
    frameAspectRatio: null,
    readyAt: 0,
  });
  // The session waits for one thing at a time, so one timer serves every wait.
  const timer = createTimer();
  let retryIntervalStartedAt;
  let retryCount;
  let preferredFacing;
  let unsubscribeFromLenses;

  function getPhase() {
    return store.getState().phase;
  }

  function findLens() {
    return selectLens(camera.getLenses(), preferredFacing);
  }

  function startAttempt() {
    retryIntervalStartedAt = Date.now();
    const isRetry = getPhase() === 'failed';
    if (isRetry) {
      retryCount += 1;
      const isLongRetry = retryCount % LONG_RETRY_PERIOD === 0;
      timer.start(
        isLongRetry ? START_TIMEOUT_MS : RETRY_INTERVAL_MS,
        startAttempt,
      );
    } else {
      timer.start(START_TIMEOUT_MS, () =>
        handleError(new Error(`No first frame within ${START_TIMEOUT_MS} ms`)),
      );
    }
    store.setState({
      phase: isRetry ? 'failed' : 'starting',
      isTorchOn: false,
      lens: findLens(),
      previewKey: store.getState().previewKey + 1,
    });
  }

  function checkFrames() {
    const frameAgeMs = Date.now() - camera.getLastFrameAt();
    if (frameAgeMs > FRAME_TIMEOUT_MS) {
      handleError(new Error(`No frame for ${frameAgeMs} ms`));
    } else {
      timer.start(FRAME_CHECK_INTERVAL_MS, checkFrames);
    }
  }

  function markReady(frameAspectRatio) {
    timer.start(FRAME_CHECK_INTERVAL_MS, checkFrames);
    store.setState({ phase: 'ready', frameAspectRatio, readyAt: Date.now() });
  }

  function handleReady({ frameAspectRatio }) {
    if (getPhase() === 'starting') {
      markReady(frameAspectRatio);
    } else if (getPhase() === 'failed') {
      timer.start(RECOVERY_DELAY_MS, () => markReady(frameAspectRatio));
    }
  }

  function handleError(error) {
    if (getPhase() === 'failed') {
      timer.start(
        getRemainingMs(retryIntervalStartedAt, RETRY_INTERVAL_MS),
        startAttempt,
      );
    } else if (getPhase() !== 'closed') {
      console.warn('The camera failed', error);
      retryCount = 0;
      retryIntervalStartedAt = Date.now();
      timer.start(RETRY_INTERVAL_MS, startAttempt);
      store.setState({ phase: 'failed', isTorchOn: false });
    }
  }

  function handleLensesChange() {
    if (findLens()?.facing !== store.getState().lens?.facing) {
      startAttempt();
    }
  }

  function openCamera(facing) {
    if (facing !== preferredFacing) {
      closeCamera();
    }
    if (getPhase() === 'closed') {
      preferredFacing = facing;
      unsubscribeFromLenses = camera.subscribeToLenses(handleLensesChange);
      startAttempt();
    }
  }

  function closeCamera() {
    if (getPhase() !== 'closed') {
      timer.cancel();
      unsubscribeFromLenses();
      store.setState({ phase: 'closed', isTorchOn: false });
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getPhase,
    openCamera,
    closeCamera,
    handleReady,
    handleError,
    setTorch: isTorchOn => store.setState({ isTorchOn }),
  };
}
