import { createTimer } from '../../utils/timers';

const START_TIMEOUT_MS = 4000;
const BASE_DURATION_MS = 2000;
// Digits are the slowest text, at about 250 ms each.
const DURATION_PER_CHARACTER_MS = 300;

/**
 * Stops the engine, then speaks `text` with `voice`. Always resolves, even if
 * the engine never calls back: 'finished', 'failed', 'aborted' (by `signal`) or
 * 'stopped' (by another app).
 */
export function speakUtterance(speech, text, { voice, rate, signal, onStart }) {
  return new Promise(resolve => {
    const timer = createTimer();
    let isSettled = false;

    function settleOutcome(outcome) {
      isSettled = true;
      timer.cancel();
      resolve(outcome);
    }

    function handleStart() {
      onStart();
      if (!isSettled) {
        const durationMs = (text.length * DURATION_PER_CHARACTER_MS) / rate;
        timer.start(BASE_DURATION_MS + durationMs, () =>
          settleOutcome('finished'),
        );
      }
    }

    function handleError(error) {
      console.warn(`Speech failed with voiceId ${voice.voiceId}`, error);
      settleOutcome('failed');
    }

    async function startSpeech() {
      await speech.stopSpeech();
      if (!isSettled) {
        speech.speakText(text, {
          ...voice,
          rate,
          onStart: handleStart,
          onDone: () => settleOutcome('finished'),
          onStopped: () => settleOutcome('stopped'),
          onError: handleError,
        });
      }
    }

    if (signal.aborted) {
      settleOutcome('aborted');
      return;
    }
    signal.addEventListener('abort', () => settleOutcome('aborted'));
    timer.start(START_TIMEOUT_MS, () =>
      handleError(new Error(`No onStart within ${START_TIMEOUT_MS} ms`)),
    );
    startSpeech().catch(handleError);
  });
}
