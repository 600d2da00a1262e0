import { clamp } from './clamp';

export function getRemainingMs(startedAt, durationMs) {
  // The upper bound applies when the system clock has been set back.
  return clamp(startedAt + durationMs - Date.now(), 0, durationMs);
}

/** A single timeout: starting it again cancels the pending callback. */
export function createTimer() {
  let timeoutId;

  function cancel() {
    clearTimeout(timeoutId);
  }

  function start(delayMs, callback) {
    cancel();
    timeoutId = setTimeout(callback, delayMs);
  }

  return { start, cancel };
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs, signal) {
  if (delayMs <= 0 || signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timeoutId = setTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);

    function finishWait() {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

/** Rejects if `promise` is pending after `timeoutMs`, or when `signal` aborts. */
export function applyTimeout(promise, { name, timeoutMs, signal }) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => rejectWait(`${name} did not settle within ${timeoutMs} ms`),
      timeoutMs,
    );
    const handleAbort = () => rejectWait(`${name} was aborted`);
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(releaseTimeout);

    function releaseTimeout() {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', handleAbort);
    }

    function rejectWait(message) {
      releaseTimeout();
      reject(new Error(message));
    }
  });
}
