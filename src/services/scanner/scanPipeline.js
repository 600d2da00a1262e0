import { phrases } from '../../constants/strings';
import { createDirectionTracker } from './directions';
import { createFrameExplainer } from './frameExplainer';
import { createFrameReader } from './frameReader';
import { createGuardedDetector } from './guardedDetector';
import { createRecentQrCode } from './recentQrCode';
import { createResultAnnouncer } from './resultAnnouncer';
import { createResultDisplay } from './resultDisplay';
import { createScanCycle } from './scanCycle';
import { createSearchFeedback } from './searchFeedback';

/** Connects the steps from a frame to speech and screen. It has no loop. */
export function createScanPipeline({
  adapters,
  store,
  cameraSession,
  settings,
  guidance,
  speaker,
  notices,
}) {
  function handleDetectorAvailability(isDetectorAvailable) {
    store.setState({ isDetectorAvailable });
    if (isDetectorAvailable) {
      notices.resetNotice(phrases.detectorUnavailable);
    } else {
      notices.addNotice(phrases.detectorUnavailable);
    }
  }

  const guardedDetector = createGuardedDetector(
    adapters.detector,
    handleDetectorAvailability,
  );
  const frameReader = createFrameReader({
    qrScanner: adapters.qrScanner,
    guardedDetector,
    cameraSession,
  });
  const display = createResultDisplay(store);
  const announcer = createResultAnnouncer({ store, speaker });
  const recentQrCode = createRecentQrCode(speaker);
  const sharedSteps = {
    frameReader,
    directionTracker: createDirectionTracker(),
    display,
    announcer,
    recentQrCode,
    speaker,
  };

  const { explainFrame } = createFrameExplainer(sharedSteps);
  const searchFeedback = createSearchFeedback({
    ...sharedSteps,
    vibration: adapters.vibration,
  });
  const { runCycle } = createScanCycle({
    ...sharedSteps,
    store,
    settings,
    guidance,
    cameraSession,
    searchFeedback,
  });

  return {
    loadModel: guardedDetector.loadModel,
    runCycle,
    explainFrame,
    clearResult: () => display.showResult(null),
    clearDisplay: display.clearDisplay,
    clearRepeatSuppression: announcer.clearRepeatSuppression,
    clearRecentQrText: recentQrCode.clearText,
    resetMissCount: searchFeedback.resetMissCount,
    dispose: guardedDetector.dispose,
  };
}
