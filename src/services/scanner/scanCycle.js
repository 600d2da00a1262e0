import { phrases } from '../../constants/strings';
import { explainQrText } from '../qr/explainQrText';
import { formatQrPhrase } from '../qr/qrText';
import { isFrameDark } from './darkness';
import { createObjectResult, createQrResult } from './scanResult';
import { summarizeDetections, summarizeDirections } from './summary';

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
  directionTracker,
  searchFeedback,
}) {
  async function presentQrCode(qrText) {
    const text = guidance.getValues().isQrSummaryEnabled
      ? explainQrText(qrText)
      : qrText;
    const result = createQrResult(qrText, formatQrPhrase(text));
    display.showResult(result);
    display.showBanner(text);
    const announcement = announcer.announceResult(result);
    recentQrCode.rememberText(qrText);
    // A summary is short and ends with the amount, so no cycle interrupts it.
    if (text !== qrText) {
      await announcement;
    }
  }

  function presentObjects(observation) {
    const detections = directionTracker.locateDetections(observation);
    const spokenText = guidance.getValues().isDirectionEnabled
      ? summarizeDirections(detections)
      : summarizeDetections(detections);
    const result = createObjectResult(detections, spokenText);
    display.showResult(result);
    announcer.announceResult(result);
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
      await presentQrCode(observation.qrText);
    } else if (needsTorch(observation)) {
      cameraSession.setTorch(true);
      display.showResult(null);
      await speaker.speakPhrase(phrases.torchOn);
    } else if (targetLabel) {
      await searchFeedback.presentTarget(observation, targetLabel);
    } else {
      presentObjects(observation);
    }
  }

  return { runCycle };
}
