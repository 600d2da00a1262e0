import { LABEL_MAP } from '../../constants/labelMap';
import { phrases } from '../../constants/strings';
import { createStore } from '../../utils/createStore';
import { createScanLoop } from './scanLoop';
import { createScanPipeline } from './scanPipeline';

/** The scanner's states, and the status phrase of each transition. */
export function createScanner(dependencies) {
  const { cameraSession, permission, settings, speaker, notices } =
    dependencies;
  const store = createStore({
    status: 'needsPermission',
    lastSpokenText: '',
    lastSpokenAt: 0,
    errorMessage: null,
    result: null,
    bannerText: null,
    targetLabel: null,
    isDetectorAvailable: true,
    fatalError: null,
  });
  const pipeline = createScanPipeline({ ...dependencies, store });
  const loop = createScanLoop({
    speaker,
    notices,
    runCycle: pipeline.runCycle,
    isScanning: () => getStatus() === 'scanning',
    onError: fatalError => store.setState({ fatalError }),
  });
  let isScreenActive = false;
  let isPaused = false;
  let isExplanationPending = false;
  let hasAnnouncedCamera = false;
  let previousPhase = cameraSession.getPhase();
  let previousFacing = null;

  function hasPermission() {
    return permission.getState().status === 'granted';
  }

  function getStatus() {
    const phase = cameraSession.getPhase();
    if (!hasPermission()) {
      return 'needsPermission';
    }
    if (phase === 'failed') {
      return 'error';
    }
    if (phase !== 'ready') {
      return 'starting';
    }
    return isPaused ? 'paused' : 'scanning';
  }

  function applyTransition(statusPhrases, runExtraStep = null) {
    const status = getStatus();
    const errorMessage = status === 'error' ? phrases.cameraError : null;
    store.setState({ status, errorMessage });
    pipeline.clearDisplay();
    loop.restartLoop(statusPhrases, runExtraStep);
  }

  function getReadyPhrases() {
    const { targetLabel } = store.getState();
    return [
      !hasAnnouncedCamera && phrases.cameraActive,
      targetLabel && phrases.formatSearchTarget(LABEL_MAP[targetLabel]),
      isPaused && phrases.paused,
    ].filter(Boolean);
  }

  function handleCameraReady() {
    const { facing } = cameraSession.getState().lens;
    if (facing !== previousFacing) {
      previousFacing = facing;
      pipeline.clearRepeatSuppression();
      pipeline.clearRecentQrText();
      Object.values(phrases.fallbackLens).forEach(notices.resetNotice);
    }
    if (facing !== settings.getValues().cameraFacing) {
      notices.addNotice(phrases.fallbackLens[facing]);
    }
    applyTransition(
      getReadyPhrases(),
      isExplanationPending ? runExplanation : null,
    );
    hasAnnouncedCamera = true;
  }

  function handleCameraFailure() {
    hasAnnouncedCamera = false;
    applyTransition([phrases.cameraError]);
    // A revoked permission also shows up as a camera failure.
    permission.refreshStatus();
  }

  function handleCameraChange() {
    const phase = cameraSession.getPhase();
    if (phase === previousPhase) {
      return;
    }
    previousPhase = phase;
    if (phase === 'ready') {
      handleCameraReady();
    } else if (phase === 'failed') {
      handleCameraFailure();
    } else {
      applyTransition([]);
    }
    isExplanationPending = false;
  }

  function syncCamera() {
    if (isScreenActive && hasPermission()) {
      cameraSession.openCamera(settings.getValues().cameraFacing);
    } else {
      cameraSession.closeCamera();
    }
  }

  function handlePermissionChange() {
    hasAnnouncedCamera = false;
    store.setState({ status: getStatus() });
    syncCamera();
  }

  /** True while the Camera screen is focused and the app is in the foreground. */
  function setScreenActive(isActive) {
    isScreenActive = isActive;
    syncCamera();
  }

  function togglePause() {
    const phase = cameraSession.getPhase();
    if (phase === 'failed') {
      applyTransition([phrases.cameraError]);
    } else if (phase === 'ready') {
      isPaused = !isPaused;
      cameraSession.setTorch(false);
      pipeline.clearRepeatSuppression();
      applyTransition([isPaused ? phrases.paused : phrases.resumed]);
    }
  }

  async function runExplanation(signal) {
    await pipeline.explainFrame(signal);
    if (isPaused && !signal.aborted) {
      pipeline.clearResult();
    }
  }

  function explainFrame() {
    const phase = cameraSession.getPhase();
    if (phase === 'ready') {
      loop.restartLoop([], runExplanation);
    } else if (phase === 'failed') {
      applyTransition([phrases.cameraError]);
    } else if (phase === 'starting') {
      isExplanationPending = true;
      applyTransition([phrases.cameraStarting]);
    }
  }

  /** Called under another screen. The target is spoken on return to the camera. */
  function startSearch(targetLabel) {
    isPaused = false;
    store.setState({ targetLabel });
    pipeline.resetMissCount();
    pipeline.clearRepeatSuppression();
  }

  function stopSearch() {
    store.setState({ targetLabel: null });
    pipeline.clearRepeatSuppression();
    applyTransition([
      phrases.searchEnded,
      ...(isPaused ? [phrases.paused] : []),
    ]);
  }

  function dispose() {
    setScreenActive(false);
    pipeline.dispose();
  }

  cameraSession.subscribe(handleCameraChange);
  permission.subscribe(handlePermissionChange);
  // The stored lens can arrive after launch, when storage is slow.
  settings.subscribe(syncCamera);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadModel: pipeline.loadModel,
    setScreenActive,
    togglePause,
    explainFrame,
    startSearch,
    stopSearch,
    dispose,
  };
}
