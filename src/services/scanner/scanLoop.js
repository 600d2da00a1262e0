/** The scanner's one sequence of speech and cycles. */
export function createScanLoop({
  speaker,
  notices,
  runCycle,
  isScanning,
  onError,
}) {
  let controller = new AbortController();

  async function runLoop(statusPhrases, runExtraStep, signal) {
    if (statusPhrases.length > 0) {
      await speaker.speakPhrases(statusPhrases, signal);
      await notices.speakPendingNotices(signal);
    }
    await runExtraStep?.(signal);
    while (!signal.aborted && isScanning()) {
      await runCycle(signal);
      await notices.speakPendingNotices(signal);
    }
  }

  /** Stops speech, and aborts the previous run with its cycle in flight. */
  function restartLoop(statusPhrases, runExtraStep) {
    controller.abort();
    controller = new AbortController();
    speaker.stopSpeaking();
    runLoop(statusPhrases, runExtraStep, controller.signal).catch(onError);
  }

  return { restartLoop };
}
