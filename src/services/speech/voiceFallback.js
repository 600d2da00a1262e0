import { speakUtterance } from './utterance';

const MAX_UNSTARTED_COUNT = 3;

/** Gets text to the user: by each voice in turn, or else by the screen reader. */
export function createVoiceFallback({
  speech,
  accessibility,
  voiceList,
  getRate,
}) {
  // Utterances requested since the engine last started one.
  let unstartedCount = 0;

  function speakWithVoice(text, voice, signal) {
    unstartedCount += 1;
    const onStart = () => {
      unstartedCount = 0;
    };
    return speakUtterance(speech, text, {
      voice,
      rate: getRate(),
      signal,
      onStart,
    });
  }

  async function tryVoices(text, signal) {
    const voices = voiceList.getVoices();
    // The preferred voice gets a second try, so one fault does not demote it.
    for (const voice of [...voices.slice(0, 1), ...voices]) {
      const outcome = await speakWithVoice(text, voice, signal);
      if (outcome === 'finished') {
        voiceList.preferVoice(voice);
      }
      if (outcome !== 'failed') {
        return outcome;
      }
    }
    // The engine's list can arrive while the first phrase is failing.
    return voiceList.getVoices() === voices
      ? 'failed'
      : tryVoices(text, signal);
  }

  /** Resolves the outcome of `speakUtterance`, but never 'failed'. */
  async function speakText(text, signal) {
    // A dead engine takes longer than an interval to time out, so each result
    // would be aborted by the next before it reached the screen reader.
    const isEngineUnresponsive = unstartedCount >= MAX_UNSTARTED_COUNT;
    if (isEngineUnresponsive) {
      accessibility.announceText(text);
    }
    const outcome = await tryVoices(text, signal);
    if (outcome !== 'failed') {
      return outcome;
    }
    if (!isEngineUnresponsive) {
      accessibility.announceText(text);
    }
    return 'finished';
  }

  return { speakText };
}
