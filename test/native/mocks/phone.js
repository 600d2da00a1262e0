import { Platform } from 'react-native';
import { DEVICES } from './cameraDevices';

const VOICES = Platform.select({
  android: [
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    { identifier: 'id-id-x-dfz-network', language: 'in-ID' },
    { identifier: 'id-id-x-dfz-local', language: 'in-ID' },
  ],
  ios: [
    { identifier: 'com.apple.voice.compact.en-US.Samantha', language: 'en-US' },
    {
      identifier: 'com.apple.voice.compact.id-ID.Damayanti',
      language: 'id-ID',
    },
  ],
});

function createConditions() {
  return {
    // Clockwise, as seen from the screen side.
    turnDegrees: 0,
    isLyingFlat: false,
    // The marker's top left corner, in scene pixels from the center. No
    // rotation or mirror maps this position to itself.
    markerOffset: { x: -5, y: -7 },
    backgroundLevel: 128,
    qrValues: [],

    permission: 'granted',
    permissionAnswer: 'granted',
    devices: DEVICES,
    // Null selects the rotation that is typical for the platform and the lens.
    bufferRotationDegrees: null,
    cameraErrorCode: null,
    isCameraStalled: false,
    codeEventDelayMs: 20,

    inputSize: 96,
    inputDataType: 'uint8',
    boxCount: 20,
    modelLoadDurationMs: 0,
    modelLoadError: null,
    onInference: () => {},

    voices: VOICES,
    getVoices: async () => phone.voices,
    // 'working', 'failing' or 'unresponsive'
    speechEngine: 'working',
  };
}

function createRecords() {
  return {
    cameraViews: [],
    frameProcessorCount: 0,
    modelLoadCount: 0,
    modelInputs: [],
    utterances: [],
    queuedUtteranceIds: [],
    wakeLockTags: new Set(),
  };
}

/** The simulated phone: the conditions that a test sets, and what it records. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, createConditions(), createRecords());
}

resetPhone();
