import { install } from '@sinonjs/fake-timers';
import { createFakeAdapters } from '../../test/fakes/fakeAdapters';
import { startScanner } from '../../test/support/startScanner';

/**
 * Runs the app's services on a simulated clock, so that elapsed real time is
 * JavaScript work only. Takes the options of `createFakeAdapters`.
 */
export function simulateScanner(options) {
  const clock = install({
    now: Date.now(),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
  const app = startScanner(
    createFakeAdapters({ settings: { intervalSeconds: 1 }, ...options }),
  );

  async function runCycle() {
    const previousResult = app.scanner.getState().result;
    while (app.scanner.getState().result === previousResult) {
      await clock.nextAsync();
    }
    // The fakes' own records would count as the app's memory.
    app.speech.utterances = [];
  }

  async function runCycles(cycleCount) {
    for (let index = 0; index < cycleCount; index += 1) {
      await runCycle();
    }
  }

  function dispose() {
    app.dispose();
    clock.uninstall();
  }

  return { runCycles, countTimers: clock.countTimers, dispose };
}
