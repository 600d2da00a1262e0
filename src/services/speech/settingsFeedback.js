import { createTimer } from '../../utils/timers';

const SCREEN_READER_DELAY_MS = 1500;

/**
 * Speaks the response to a change in Settings, after a screen reader has had
 * time to announce the new value. A newer response replaces a waiting one.
 */
export function createSettingsFeedback({ accessibility, speaker }) {
  const timer = createTimer();

  function cancelFeedback() {
    timer.cancel();
    speaker.stopSpeaking();
  }

  async function speakFeedback(text) {
    if (await accessibility.isScreenReaderEnabled()) {
      cancelFeedback();
      timer.start(SCREEN_READER_DELAY_MS, () => speaker.speakPhrase(text));
    } else {
      speaker.speakPhrase(text);
    }
  }

  return { speakFeedback, cancelFeedback };
}
