import { speakUtterance } from './utterance';

// Android rejects an utterance of 4,000 UTF-16 code units, and a code point
// takes up to two. The first alternative ends a chunk at a word boundary.
const CHUNK_PATTERN = /.{1,1900}(?=\s|$)|.{1,1900}/gsu;

/** The app's one voice. A new phrase always stops the current one. */
export function createSpeaker({ speech, accessibility, voiceList, getRate }) {
  let controller = new AbortController();
  let currentPhrase = Promise.resolve();
  let isEngineFailing = false;

  async function tryVoices(text, signal) {
    for (const voice of voiceList.getVoices()) {
      const options = { voice, rate: getRate(), signal };
      const outcome = await speakUtterance(speech, text, options);
      if (signal.aborted) {
        return 'interrupted';
      }
      if (outcome === 'finished') {
        voiceList.preferVoice(voice);
      }
      if (outcome !== 'failed') {
        return outcome;
      }
    }
    return 'failed';
  }

  async function speakChunk(text, signal) {
    // A silent engine takes longer than an interval to time out, so the next
    // result would interrupt this one before the screen reader received it.
    const isAnnouncedFirst = isEngineFailing;
    if (isAnnouncedFirst) {
      accessibility.announceText(text);
    }
    const outcome = await tryVoices(text, signal);
    if (outcome === 'interrupted') {
      return false;
    }
    isEngineFailing = outcome === 'failed';
    if (isEngineFailing && !isAnnouncedFirst) {
      accessibility.announceText(text);
    }
    return true;
  }

  async function speakChunks(text, signal) {
    for (const chunk of text.match(CHUNK_PATTERN)) {
      if (signal.aborted || !(await speakChunk(chunk, signal))) {
        return false;
      }
    }
    return true;
  }

  /** Resolves true if `text` was spoken to the end, and false if interrupted. */
  function speakPhrase(text) {
    controller.abort();
    controller = new AbortController();
    currentPhrase = speakChunks(text, controller.signal);
    return currentPhrase;
  }

  /** Speaks each of `texts` to its end, and skips the rest if `signal` aborts. */
  async function speakPhrases(texts, signal) {
    for (const text of texts) {
      if (!signal.aborted) {
        await speakPhrase(text);
      }
    }
  }

  function stopSpeaking() {
    controller.abort();
    speech
      .stopSpeech()
      .catch(error => console.warn('stopSpeech failed', error));
  }

  return {
    speakPhrase,
    speakPhrases,
    stopSpeaking,
    waitForPhraseEnd: () => currentPhrase,
  };
}
