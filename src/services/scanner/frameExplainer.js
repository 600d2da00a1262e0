import { qrStrings } from '../../constants/qrStrings';
import { phrases } from '../../constants/strings';
import { explainQrText } from '../qr/explainQrText';
import { describeFrameFault } from './frameFault';
import { createObjectResult, createQrResult } from './scanResult';
import { summarizeLeftToRight } from './summary';

/** "Jelaskan": reads a frame on demand, and always answers. */
export function createFrameExplainer({
  frameReader,
  directionTracker,
  display,
  announcer,
  recentQrCode,
  speaker,
}) {
  async function explainQrCode(qrText, phrasePrefix) {
    const explanation = explainQrText(qrText);
    const result = createQrResult(qrText, phrasePrefix + explanation);
    display.showResult(result);
    display.showBanner(explanation);
    if (await speaker.speakPhrase(result.spokenText)) {
      // Otherwise the raw text would follow its explanation at once.
      announcer.suppressRepeats(result);
    }
  }

  async function explainObjects(observation) {
    const detections = directionTracker.locateDetections(observation);
    const spokenText =
      detections.length > 0
        ? summarizeLeftToRight(detections)
        : (describeFrameFault(observation) ?? phrases.nothingFound);
    display.showResult(createObjectResult(detections, spokenText));
    await speaker.speakPhrase(spokenText);
  }

  /** Resolves when the explanation has been spoken or interrupted. */
  async function explainFrame(signal) {
    const recentQrText = recentQrCode.getText();
    const observation = await frameReader.readFrame({
      intervalMs: 0,
      isQrEnabled: true,
      signal,
    });
    if (signal.aborted) {
      return;
    }
    if (observation.qrText !== null) {
      const speech = explainQrCode(observation.qrText, qrStrings.phrasePrefix);
      recentQrCode.rememberText(observation.qrText);
      await speech;
    } else if (recentQrText !== null) {
      // The next request then explains the objects instead.
      recentQrCode.clearText();
      await explainQrCode(recentQrText, phrases.recentQrPrefix);
    } else {
      await explainObjects(observation);
    }
  }

  return { explainFrame };
}
