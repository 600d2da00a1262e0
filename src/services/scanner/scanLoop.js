/**
 * The scanner's one thread of control. A restart stops speech and abandons the
 * previous run, then runs an opening step and, while scanning, the cycles.
 */
export function createScanLoop({
  speaker,
  notices,
  runCycle,
  isScanning,
  onError,
}) {
  let controller = new AbortController();

  async function runLoop(runOpeningStep, signal) {
    await runOpeningStep(signal);
    while (!signal.aborted && isScanning()) {
      await runCycle(signal);
      await notices.speakPendingNotices(signal);
    }
  }

  function restartLoop(runOpeningStep) {
    controller.abort();
    controller = new AbortController();
    speaker.stopSpeaking();
    runLoop(runOpeningStep, controller.signal).catch(onError);
  }

  function restartWithPhrases(texts) {
    restartLoop(async signal => {
      if (texts.length > 0) {
        await speaker.speakPhrases(texts, signal);
        await notices.speakPendingNotices(signal);
      }
    });
  }

  return { restartLoop, restartWithPhrases };
}
