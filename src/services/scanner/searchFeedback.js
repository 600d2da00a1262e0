import { LABEL_MAP } from '../../constants/labelMap';
import { phrases } from '../../constants/strings';
import { describeFrameFault } from './frameFault';
import { createObjectResult } from './scanResult';
import { summarizeDirections } from './summary';

// About 10 s. Longer silence would not tell a miss from a fault.
const MISS_COUNT_PER_REMINDER = 8;

/** "Cari benda": presents only the target of an observation. */
export function createSearchFeedback({
  directionTracker,
  display,
  announcer,
  speaker,
  vibration,
}) {
  let missCount = 0;

  function resetMissCount() {
    missCount = 0;
  }

  function handleMiss(observation, targetLabel) {
    // A target that comes back into view is spoken again at once.
    announcer.clearRepeatSuppression();
    missCount += 1;
    if (missCount % MISS_COUNT_PER_REMINDER === 0) {
      speaker.speakPhrase(
        describeFrameFault(observation) ??
          phrases.formatTargetNotFound(LABEL_MAP[targetLabel]),
      );
    }
  }

  async function presentTarget(observation, targetLabel) {
    const detections = directionTracker
      .locateDetections(observation)
      .filter(({ label }) => label === targetLabel);
    const result = createObjectResult(
      detections,
      summarizeDirections(detections),
    );
    display.showResult(result);
    if (detections.length === 0) {
      handleMiss(observation, targetLabel);
      return;
    }
    resetMissCount();
    if (detections.some(({ direction }) => direction === 'center')) {
      vibration.vibrateOnce();
    }
    // The direction comes last, so the next cycle must not cut the phrase.
    await announcer.announceResult(result);
  }

  return { presentTarget, resetMissCount };
}
