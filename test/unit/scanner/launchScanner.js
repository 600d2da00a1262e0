import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { startScanner } from '../../support/startScanner';

export const advanceTime = jest.advanceTimersByTimeAsync;

/** The default interval plus the fake detector's duration. */
export const CYCLE_MS = 3200;

/** Takes the options of `createFakeAdapters`, and runs the first cycle. */
export async function launchScanner(options) {
  const app = startScanner(createFakeAdapters(options));
  await advanceTime(2000);
  return app;
}

/** Leaves the Camera screen, runs `runWhileInactive`, and returns to the screen. */
export async function reopenScreen(scanner, runWhileInactive = () => {}) {
  scanner.setScreenActive(false);
  runWhileInactive();
  await advanceTime(100);
  scanner.setScreenActive(true);
  await advanceTime(CYCLE_MS);
}
