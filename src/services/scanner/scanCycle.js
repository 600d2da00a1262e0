import { phrases } from '../../constants/strings';
import { explainQrText } from '../qr/explainQrText';
import { formatQrPhrase } from '../qr/qrText';
import { isFrameDark } from './darkness';
import { locateDetections, summarizeDirections } from './directions';
import { createScanResult } from './scanResult';
import { filterDetections, summarizeDetections } from './summary';

const SEARCH_INTERVAL_MS = 1000;

/** One automatic cycle: wait for the interval, read a frame, show and speak it. */
export function createScanCycle({
  store,
  settings,
  guidance,
  cameraSession,
  frameReader,
  display,
  announcer,
  recentQrCode,
  speaker,
  vibration,
}) {
  function presentQrCode(observation) {
    const text = guidance.getValues().isQrSummaryEnabled
      ? explainQrText(observation.qrText)
      : observation.qrText;
    const result = createScanResult(observation, {
      describeQr: () => formatQrPhrase(text),
    });
    display.showResult(result);
    display.showBanner(text);
    announcer.announceResult(result);
    recentQrCode.rememberText(result.qrText);
  }

  function presentObjects(observation) {
    const { targetLabel, result: previousResult } = store.getState();
    const detections = locateDetections(
      filterDetections(observation.detections).filter(
        detection => !targetLabel || detection.label === targetLabel,
      ),
      observation,
      previousResult?.detections,
    );
    const hasDirections =
      targetLabel || guidance.getValues().isDirectionEnabled;
    const result = createScanResult(
      { ...observation, detections },
      {
        describeObjects: hasDirections
          ? summarizeDirections
          : summarizeDetections,
      },
    );
    display.showResult(result);
    announcer.announceResult(result);
    if (targetLabel) {
      signalSearchProgress(detections);
    }
  }

  function signalSearchProgress(detections) {
    if (detections.length === 0) {
      // A target that comes back into view is news, not a repeat.
      announcer.clearRepeatSuppression();
    } else if (detections.some(({ direction }) => direction === 'center')) {
      vibration.vibrateOnce();
    }
  }

  function needsTorch(observation) {
    const { lens, isTorchOn } = cameraSession.getState();
    return (
      guidance.getValues().isAutoTorchEnabled &&
      lens.hasTorch &&
      !isTorchOn &&
      isFrameDark(observation)
    );
  }

  async function runCycle(signal) {
    const { targetLabel } = store.getState();
    const observation = await frameReader.readFrame({
      intervalMs: targetLabel
        ? SEARCH_INTERVAL_MS
        : settings.getValues().intervalSeconds * 1000,
      isQrEnabled: !targetLabel,
      signal,
    });
    if (signal.aborted) {
      return;
    }
    if (observation.qrText !== null) {
      presentQrCode(observation);
    } else if (needsTorch(observation)) {
      cameraSession.setTorch(true);
      display.showResult(null);
      await speaker.speakPhrase(phrases.torchOn);
    } else {
      presentObjects(observation);
    }
  }

  return { runCycle };
}
