import { createVoiceFallback } from './voiceFallback';

// Android rejects an utterance of 4,000 UTF-16 code units, and a code point
// takes up to two. The first alternative ends a chunk at a word boundary.
const CHUNK_PATTERN = /.{1,1900}(?=\s|$)|.{1,1900}/gsu;
// TalkBack flushes the shared engine whenever focus moves. A restarted phrase
// queues behind it. Long text would delay the user's own navigation.
const MAX_RESTART_COUNT = 2;
const MAX_RESTARTED_LENGTH = 150;

/** The app's one voice. A new phrase always stops the current one. */
export function createSpeaker(dependencies) {
  const voiceFallback = createVoiceFallback(dependencies);
  let controller = new AbortController();
  let currentPhrase = Promise.resolve();

  async function speakChunk(text, signal, restartCount = 0) {
    if (signal.aborted) {
      return false;
    }
    const outcome = await voiceFallback.speakText(text, signal);
    const canRestart =
      text.length <= MAX_RESTARTED_LENGTH && restartCount < MAX_RESTART_COUNT;
    if (outcome === 'stopped' && canRestart) {
      return speakChunk(text, signal, restartCount + 1);
    }
    return outcome === 'finished';
  }

  async function speakChunks(text, signal) {
    for (const chunk of text.match(CHUNK_PATTERN)) {
      if (!(await speakChunk(chunk, signal))) {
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
    dependencies.speech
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
