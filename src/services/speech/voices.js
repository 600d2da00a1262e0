const LANGUAGE = 'id-ID';
// Android can report Indonesian as the legacy ISO 639 code "in".
const INDONESIAN_PATTERN = /^(id|in|ind)([-_]|$)/i;
const US_ENGLISH_PATTERN = /^en[-_]US/i;

/** Until the engine lists its voices, it is asked for the language only. */
export const UNLISTED_VOICES = [{ language: LANGUAGE }];

export function isIndonesianVoice({ language = '' }) {
  return INDONESIAN_PATTERN.test(language);
}

// A network voice would send QR text to the engine's servers.
function isOfflineVoice({ identifier }) {
  return !/network/i.test(identifier);
}

function selectLocalVoice(voices) {
  return voices.find(voice => voice.identifier.endsWith('-local')) ?? voices[0];
}

/**
 * The voices to try in order, as `speakText` options: an offline Indonesian
 * voice if one is listed, then the fallback.
 */
export function selectVoices(listedVoices) {
  const offlineVoices = listedVoices.filter(isOfflineVoice);
  const selectedVoices = [];

  const indonesianVoice = selectLocalVoice(
    offlineVoices.filter(isIndonesianVoice),
  );
  if (indonesianVoice) {
    selectedVoices.push({
      voiceId: indonesianVoice.identifier,
      language: LANGUAGE,
    });
  }

  if (offlineVoices.length === listedVoices.length) {
    const defaultVoice = {};
    selectedVoices.push(defaultVoice);
  } else if (offlineVoices.length > 0) {
    // This engine's default can be a network voice, so name an offline one.
    // It lists voices that are not downloaded; US English comes preinstalled.
    const fallbackVoice =
      selectLocalVoice(
        offlineVoices.filter(voice => US_ENGLISH_PATTERN.test(voice.language)),
      ) ?? selectLocalVoice(offlineVoices);
    selectedVoices.push({ voiceId: fallbackVoice.identifier });
  }
  return selectedVoices;
}
