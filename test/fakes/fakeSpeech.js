export const INDONESIAN_VOICE = { identifier: 'damayanti', language: 'id-ID' };
export const ENGLISH_VOICE = { identifier: 'samantha', language: 'en-US' };

const DURATION_PER_CHARACTER_MS = 70;

/** Records each utterance, and takes a plausible time to speak it. */
export function createFakeSpeech() {
  let stopUtterance = null;

  const speech = {
    voices: [ENGLISH_VOICE, INDONESIAN_VOICE],
    /** 'working', 'failing' (calls onError) or 'silent' (never calls back). */
    mode: 'working',
    failingVoiceIds: [],
    /** `{ text, at, rate, voiceId, language, finishedAt }`, oldest first. */
    utterances: [],

    getVoices: async () => speech.voices,

    speakText(text, { onStart, onDone, onStopped, onError, ...options }) {
      const utterance = { text, at: Date.now(), ...options, finishedAt: null };
      speech.utterances.push(utterance);
      if (speech.mode === 'silent') {
        return;
      }
      if (
        speech.mode === 'failing' ||
        speech.failingVoiceIds.includes(options.voiceId)
      ) {
        onError(new Error('Synthesis failed'));
        return;
      }
      const durationMs =
        (text.length * DURATION_PER_CHARACTER_MS) / options.rate;
      const timeoutId = setTimeout(() => {
        stopUtterance = null;
        utterance.finishedAt = Date.now();
        onDone();
      }, durationMs);
      stopUtterance = () => {
        clearTimeout(timeoutId);
        onStopped();
      };
      onStart();
    },

    async stopSpeech() {
      stopUtterance?.();
      stopUtterance = null;
    },

    isSpeaking: () => stopUtterance !== null,
    getTexts: () => speech.utterances.map(utterance => utterance.text),
    getLastText: () => speech.getTexts().at(-1),
    countText: text => speech.getTexts().filter(other => other === text).length,
  };
  return speech;
}
