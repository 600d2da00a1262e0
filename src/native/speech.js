import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// Android passes the value to Locale(String), which takes no region.
function getEngineLanguage(languageTag) {
  return Platform.OS === 'android' ? languageTag?.split('-')[0] : languageTag;
}

export const speech = {
  getVoices: () => Speech.getAvailableVoicesAsync(),
  speakText: (text, { voiceId, language, ...options }) =>
    Speech.speak(text, {
      ...options,
      voice: voiceId,
      language: getEngineLanguage(language),
    }),
  stopSpeech: () => Speech.stop(),
};
