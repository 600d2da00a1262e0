import { createStore } from '../../utils/createStore';

/** `status` is null until the first check has answered. */
export function createPermissionStore(cameraPermission) {
  const store = createStore({ status: null, isRequestPending: false });

  async function refreshStatus() {
    // The system dialog sends the app to the background and back. A check made
    // then could overwrite the request's answer with an older status.
    if (store.getState().isRequestPending) {
      return;
    }
    try {
      store.setState({ status: await cameraPermission.getPermissionStatus() });
    } catch (error) {
      console.warn('getPermissionStatus failed', error);
      store.setState({ status: store.getState().status ?? 'requestable' });
    }
  }

  async function requestAccess() {
    // The spoken prompt asks for a double-tap, which presses the button twice.
    if (store.getState().isRequestPending) {
      return;
    }
    store.setState({ isRequestPending: true });
    const wasBlocked = store.getState().status === 'blocked';
    try {
      // On Android a dismissed dialog also looks blocked, so always ask first.
      const status = await cameraPermission.requestCameraPermission();
      store.setState({ status });
      if (wasBlocked && status === 'blocked') {
        await cameraPermission.openSystemSettings();
      }
    } catch (error) {
      console.warn('requestCameraPermission failed', error);
    }
    store.setState({ isRequestPending: false });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refreshStatus,
    requestAccess,
  };
}
