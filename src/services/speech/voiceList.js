import { createStore } from '../../utils/createStore';
import { createTimer } from '../../utils/timers';
import { isIndonesianVoice, selectVoices, UNLISTED_VOICES } from './voices';

const RETRY_DELAY_MS = 2000;
const MAX_ATTEMPTS = 15;

/** Holds the voices to try, in order. Loading never delays speech. */
export function createVoiceList(speech) {
  const store = createStore({ voices: UNLISTED_VOICES });
  const retryTimer = createTimer();

  // An engine that is still starting answers with an empty list, or never.
  async function loadVoices(attempt = 1) {
    if (attempt < MAX_ATTEMPTS) {
      retryTimer.start(RETRY_DELAY_MS, () => loadVoices(attempt + 1));
    }
    try {
      const listedVoices = await speech.getVoices();
      if (listedVoices.length > 0) {
        retryTimer.cancel();
        store.setState({ voices: selectVoices(listedVoices) });
      }
    } catch (error) {
      console.warn(`getVoices failed on attempt ${attempt}`, error);
    }
  }

  function getVoices() {
    return store.getState().voices;
  }

  /** Moves a voice that has worked ahead of the voices that failed. */
  function preferVoice(voice) {
    const voices = getVoices();
    if (voices.indexOf(voice) > 0) {
      const otherVoices = voices.filter(other => other !== voice);
      store.setState({ voices: [voice, ...otherVoices] });
    }
  }

  function isIndonesianMissing() {
    const [preferredVoice] = getVoices();
    return !preferredVoice || !isIndonesianVoice(preferredVoice);
  }

  return {
    subscribe: store.subscribe,
    loadVoices,
    getVoices,
    preferVoice,
    isIndonesianMissing,
    dispose: retryTimer.cancel,
  };
}
