import { createStore } from '../src/utils/createStore';

const MAX_TRANSCRIPT_LENGTH = 200;

/** What the app did to the simulated phone: stand-ins write, the panel reads. */
export function createOutputStore() {
  const store = createStore({
    isCameraOn: false,
    isTorchOn: false,
    isWakeLockHeld: false,
    vibrationCount: 0,
    backListeners: [],
    transcript: [],
  });
  let nextEntryId = 0;

  function addTranscriptEntry(text, detail) {
    const entry = { id: nextEntryId++, at: Date.now(), text, detail };
    const transcript = [entry, ...store.getState().transcript];
    store.setState({ transcript: transcript.slice(0, MAX_TRANSCRIPT_LENGTH) });
  }

  return { ...store, addTranscriptEntry };
}
