import { createStore } from '../../utils/createStore';
import { createTimer } from '../../utils/timers';
import { selectLens } from './lenses';

export const RETRY_INTERVAL_MS = 5000;
const START_TIMEOUT_MS = 8000;
const FRAME_TIMEOUT_MS = 5000;
const FRAME_CHECK_INTERVAL_MS = 1000;

/**
 * Keeps the camera running while it is open. Each attempt has a new
 * `previewKey`, because only a remount restarts a failed camera. `hasFailed`
 * lasts for the whole outage, through retries and while the camera is closed.
 */
export function createCameraSession(camera) {
  const store = createStore({
    isOpen: false,
    isReady: false,
    hasFailed: false,
    isTorchOn: false,
    lens: null,
    previewKey: 0,
    frameAspectRatio: null,
    readyAt: 0,
  });
  // The start timeout, the frame check and the retry never run together.
  const timer = createTimer();
  let preferredFacing;
  let unsubscribeFromLenses;

  function findLens() {
    return selectLens(camera.getLenses(), preferredFacing);
  }

  function startAttempt() {
    const { hasFailed, previewKey } = store.getState();
    if (hasFailed) {
      timer.start(RETRY_INTERVAL_MS, startAttempt);
    } else {
      timer.start(START_TIMEOUT_MS, () =>
        handleError(new Error(`No first frame within ${START_TIMEOUT_MS} ms`)),
      );
    }
    store.setState({
      isOpen: true,
      isReady: false,
      isTorchOn: false,
      lens: findLens(),
      previewKey: previewKey + 1,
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

  function handleLensesChange() {
    if (findLens()?.facing !== store.getState().lens?.facing) {
      startAttempt();
    }
  }

  function handleReady({ frameAspectRatio }) {
    if (store.getState().isOpen) {
      timer.start(FRAME_CHECK_INTERVAL_MS, checkFrames);
      store.setState({
        isReady: true,
        hasFailed: false,
        frameAspectRatio,
        readyAt: Date.now(),
      });
    }
  }

  function handleError(error) {
    const { isOpen, hasFailed } = store.getState();
    if (isOpen && !hasFailed) {
      console.warn('The camera failed', error);
      timer.start(RETRY_INTERVAL_MS, startAttempt);
      store.setState({ isReady: false, hasFailed: true, isTorchOn: false });
    }
  }

  function openCamera(facing) {
    if (store.getState().isOpen && facing === preferredFacing) {
      return;
    }
    preferredFacing = facing;
    unsubscribeFromLenses ??= camera.subscribeToLenses(handleLensesChange);
    startAttempt();
  }

  function closeCamera() {
    timer.cancel();
    unsubscribeFromLenses?.();
    unsubscribeFromLenses = undefined;
    store.setState({ isOpen: false, isReady: false, isTorchOn: false });
  }

  function getPhase() {
    const { isOpen, hasFailed, isReady } = store.getState();
    if (!isOpen) {
      return 'closed';
    }
    if (hasFailed) {
      return 'failed';
    }
    return isReady ? 'ready' : 'starting';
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
