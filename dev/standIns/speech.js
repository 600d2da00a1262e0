const ENGLISH_VOICE = { identifier: 'preview-en-local', language: 'en-US' };
const INDONESIAN_VOICE = { identifier: 'preview-id-local', language: 'id-ID' };
const CHARACTER_DURATION_MS = 65;

/** Never returns a network voice, which would send the text off the machine. */
function findBrowserVoice() {
  const voices = speechSynthesis
    .getVoices()
    .filter(voice => voice.localService);
  return voices.find(voice => voice.lang.startsWith('id')) ?? voices[0];
}

/** Returns a function that cancels the playback without calling `onEnd`. */
function playAloud({ text, rate }, voice, onEnd) {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.voice = voice;
  utterance.rate = rate;
  utterance.onend = () => onEnd();
  utterance.onerror = ({ error }) =>
    onEnd(new Error(`speechSynthesis failed with "${error}"`));
  speechSynthesis.speak(utterance);
  return () => {
    utterance.onend = null;
    utterance.onerror = null;
    speechSynthesis.cancel();
  };
}

function playSilently({ text, rate }, onEnd) {
  const timer = setTimeout(onEnd, (text.length * CHARACTER_DURATION_MS) / rate);
  return () => clearTimeout(timer);
}

export function createSpeech({ controls, outputs }) {
  const queue = [];
  let cancelPlayback = null;

  function startUtterance(utterance) {
    // Browsers refuse to speak before the first click on the page.
    const isAudible =
      !controls.getState().muted && navigator.userActivation.hasBeenActive;
    const voice = isAudible && findBrowserVoice();
    cancelPlayback = voice
      ? playAloud(utterance, voice, finishUtterance)
      : playSilently(utterance, finishUtterance);
    outputs.addTranscriptEntry(utterance.text, `${utterance.rate}×`);
    utterance.onStart?.();
  }

  function finishUtterance(error) {
    const utterance = queue.shift();
    if (queue.length > 0) {
      startUtterance(queue[0]);
    }
    if (error) {
      utterance.onError?.(error);
    } else {
      utterance.onDone?.();
    }
  }

  function speakText(text, options) {
    queue.push({ text, rate: 1, ...options });
    if (queue.length === 1) {
      startUtterance(queue[0]);
    }
  }

  async function stopSpeech() {
    cancelPlayback?.();
    queue.splice(0).forEach(utterance => utterance.onStopped?.());
  }

  async function getVoices() {
    return controls.getState().missingVoice
      ? [ENGLISH_VOICE]
      : [ENGLISH_VOICE, INDONESIAN_VOICE];
  }

  return { getVoices, speakText, stopSpeech };
}
