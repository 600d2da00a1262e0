// Follows the Kotlin and Swift modules of expo-speech, -keep-awake and -asset.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { phone } from './phone';

const UTTERANCE_DURATION_MS = 500;
const ANDROID_MAX_TEXT_LENGTH = 4000;

function assertUtterance(text, voice) {
  if (Platform.OS === 'android' && text.length > ANDROID_MAX_TEXT_LENGTH) {
    throw new Error(`SpeechInputIsToLongException: ${text.length}`);
  }
  const isListed = phone.voices.some(({ identifier }) => identifier === voice);
  if (Platform.OS === 'ios' && voice && !isListed) {
    throw new Error(`InvalidVoiceException: ${voice}`);
  }
}

function createSpeechModule() {
  const emitter = new EventEmitter();
  let timeoutId;

  function emitEvent(name, id) {
    setTimeout(() => emitter.emit(`Exponent.speaking${name}`, { id }), 0);
  }

  function startNextUtterance() {
    emitEvent('Started', phone.queuedUtteranceIds[0]);
    timeoutId = setTimeout(() => {
      emitEvent('Done', phone.queuedUtteranceIds.shift());
      if (phone.queuedUtteranceIds.length > 0) {
        startNextUtterance();
      }
    }, UTTERANCE_DURATION_MS);
  }

  async function speak(id, text, { language, voice, rate }) {
    assertUtterance(text, voice);
    phone.utterances.push({ text, language, voice, rate });
    if (phone.speechEngine === 'working') {
      phone.queuedUtteranceIds.push(id);
      if (phone.queuedUtteranceIds.length === 1) {
        startNextUtterance();
      }
    } else if (phone.speechEngine === 'failing' && Platform.OS === 'android') {
      // iOS has no error event.
      emitEvent('Error', id);
    }
  }

  async function stop() {
    clearTimeout(timeoutId);
    phone.queuedUtteranceIds.forEach(id => emitEvent('Stopped', id));
    phone.queuedUtteranceIds = [];
  }

  return Object.assign(emitter, {
    speak,
    stop,
    getVoices: () => phone.getVoices(),
  });
}

export const speechModule = createSpeechModule();

export const keepAwakeModule = {
  activate: async tag => phone.wakeLockTags.add(tag),
  deactivate: async tag => phone.wakeLockTags.delete(tag),
};

export const assetModule = {
  downloadAsync: async (_url, hash, type) =>
    `file:///cache/ExponentAsset-${hash}.${type}`,
};
