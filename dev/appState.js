import { subscribeToControls } from './controls';

const SYSTEM_SETTINGS_DURATION_MS = 300;

/**
 * Makes the `background` control change AppState, which react-native-web reads
 * from `document.visibilityState`. A hidden tab is still the background.
 */
export function startAppStateSimulation(controls) {
  Object.defineProperty(document, 'visibilityState', {
    get: () =>
      controls.getState().background || document.hidden ? 'hidden' : 'visible',
  });
  subscribeToControls(controls, ['background'], () => {
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** The user leaves the app, sets `permission` in system settings and returns. */
export function setPermissionInSystemSettings(controls, permission) {
  controls.setState({ background: true, permission });
  setTimeout(
    () => controls.setState({ background: false }),
    SYSTEM_SETTINGS_DURATION_MS,
  );
}
