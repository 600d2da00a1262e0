import { useStore } from '../../src/hooks/useStore';
import { getFontScale } from '../textScaling';
import { createCamera } from './camera';
import { createCameraPermission } from './cameraPermission';
import { createFrameStream } from './frameStream';
import { createSpeech } from './speech';
import { createVision } from './vision';

/** A browser implementation of every adapter in docs/adapters.md. */
export function createStandIns({ controls, outputs }) {
  const frameStream = createFrameStream();

  async function setItem(key, text) {
    if (controls.getState().storageFailure) {
      throw new Error('The storageFailure control is on');
    }
    localStorage.setItem(key, text);
  }

  function vibrateOnce() {
    outputs.setState({ vibrationCount: outputs.getState().vibrationCount + 1 });
  }

  function subscribeToPress(listener) {
    const getListeners = () => outputs.getState().backListeners;
    outputs.setState({ backListeners: [...getListeners(), listener] });
    return () => {
      const backListeners = getListeners().filter(item => item !== listener);
      outputs.setState({ backListeners });
    };
  }

  return {
    ...createVision({ controls, frameStream }),
    camera: createCamera({ controls, outputs, frameStream }),
    cameraPermission: createCameraPermission({ controls }),
    speech: createSpeech({ controls, outputs }),
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem,
    },
    wakeLock: {
      acquireLock: async () => outputs.setState({ isWakeLockHeld: true }),
      releaseLock: async () => outputs.setState({ isWakeLockHeld: false }),
    },
    vibration: { vibrateOnce },
    backButton: { subscribeToPress },
    accessibility: {
      // A web page cannot detect a screen reader.
      isScreenReaderEnabled: async () => false,
      announceText: text => outputs.addTranscriptEntry(text, 'screen reader'),
      focusElement: element =>
        element.focus({ focusVisible: false, preventScroll: true }),
      useFontScale: () => getFontScale(useStore(controls)),
    },
  };
}
