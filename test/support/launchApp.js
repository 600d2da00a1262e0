import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { advanceTime, pressButton } from './userActions';

/** Covers the camera start, "Kamera aktif", the first cycle and a short phrase. */
export const FIRST_CYCLE_MS = 2000;

async function launchAppWithAdapters(adapters) {
  render(<App adapters={adapters} />);
  await advanceTime(FIRST_CYCLE_MS);
  return adapters;
}

/** Takes the options of `createFakeAdapters`, and returns the fakes. */
export function launchApp(options) {
  return launchAppWithAdapters(createFakeAdapters(options));
}

export async function launchSettings(options) {
  const adapters = await launchApp(options);
  await pressButton('Pengaturan');
  return adapters;
}

/** Force-closes the app and opens it again. Only the phone's state survives. */
export function relaunchApp({ storage, cameraPermission }, options) {
  screen.unmount();
  return launchAppWithAdapters({
    ...createFakeAdapters(options),
    storage,
    cameraPermission,
  });
}
