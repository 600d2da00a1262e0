import { startServices } from '../../src/services/startServices';

/**
 * Runs the app's services on fake adapters without React: it mounts the fake
 * preview as the Camera screen would, and opens that screen.
 */
export function startScanner(adapters) {
  const services = startServices(adapters);
  const { cameraSession, scanner, settings } = services;
  let mountedKey = null;
  let stopPreview = () => {};

  cameraSession.subscribe(() => {
    const { previewKey, lens } = cameraSession.getState();
    if (lens && previewKey !== mountedKey) {
      mountedKey = previewKey;
      stopPreview();
      stopPreview = adapters.camera.startPreview({
        onReady: cameraSession.handleReady,
        onError: cameraSession.handleError,
      });
    }
  });
  const unsubscribeFromSettings = settings.subscribe(() => {
    if (settings.getState().isLoaded) {
      unsubscribeFromSettings();
      scanner.setScreenActive(true);
    }
  });

  function dispose() {
    stopPreview();
    services.dispose();
  }

  return { ...adapters, ...services, dispose };
}
