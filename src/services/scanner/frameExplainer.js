import { qrStrings } from '../../constants/qrStrings';
import { phrases } from '../../constants/strings';
import { explainQrText } from '../qr/explainQrText';
import { isFrameDark } from './darkness';
import { locateDetections, summarizeDirections } from './directions';
import { createScanResult } from './scanResult';

function describeScene(detections, observation) {
  if (detections.length > 0) {
    return summarizeDirections(locateDetections(detections, observation));
  }
  if (observation.hasDetectorFailed) {
    return phrases.detectorUnavailable;
  }
  return isFrameDark(observation) ? phrases.frameDark : phrases.nothingFound;
}

/** "Jelaskan": reads a frame on demand, and always answers. */
export function createFrameExplainer({
  frameReader,
  display,
  recentQrCode,
  speaker,
}) {
  function presentResult(result) {
    display.showResult(result);
    speaker.speakPhrase(result.spokenText);
  }

  function presentQrCode(qrText, phrasePrefix) {
    const explanation = explainQrText(qrText);
    const describeQr = () => phrasePrefix + explanation;
    display.showBanner(explanation);
    presentResult(createScanResult({ qrText }, { describeQr }));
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
      presentQrCode(observation.qrText, qrStrings.phrasePrefix);
      recentQrCode.rememberText(observation.qrText);
    } else if (recentQrText !== null) {
      presentQrCode(recentQrText, phrases.recentQrPrefix);
      // The next request then explains the scene instead.
      recentQrCode.clearText();
    } else {
      const describeObjects = detections =>
        describeScene(detections, observation);
      presentResult(createScanResult(observation, { describeObjects }));
    }
    await speaker.waitForPhraseEnd();
  }

  return { explainFrame };
}
