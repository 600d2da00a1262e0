import { createStore } from '../../utils/createStore';
import { createTimer } from '../../utils/timers';

const DISPLAY_AFTER_SPEECH_MS = 8000;

/**
 * Notices are shown and spoken once per fault. One that is interrupted stays
 * pending, because the user has not heard it.
 */
export function createNotices(speaker) {
  const store = createStore({ visibleText: null });
  const displayTimer = createTimer();
  const pendingTexts = new Set();
  const spokenTexts = new Set();

  function addNotice(text) {
    if (!spokenTexts.has(text)) {
      pendingTexts.add(text);
    }
  }

  function cancelNotice(text) {
    pendingTexts.delete(text);
  }

  /** Call when the fault has ended, so that a new fault is reported again. */
  function resetNotice(text) {
    cancelNotice(text);
    spokenTexts.delete(text);
  }

  function hideNotice() {
    displayTimer.cancel();
    store.setState({ visibleText: null });
  }

  async function speakPendingNotices(signal) {
    for (const text of pendingTexts) {
      await speaker.waitForPhraseEnd();
      if (signal.aborted) {
        return;
      }
      displayTimer.cancel();
      store.setState({ visibleText: text });
      if (!(await speaker.speakPhrase(text))) {
        hideNotice();
        return;
      }
      pendingTexts.delete(text);
      spokenTexts.add(text);
      displayTimer.start(DISPLAY_AFTER_SPEECH_MS, hideNotice);
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    addNotice,
    cancelNotice,
    resetNotice,
    speakPendingNotices,
    dispose: displayTimer.cancel,
  };
}
