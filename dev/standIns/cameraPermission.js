import { setPermissionInSystemSettings } from '../appState';

export function createCameraPermission({ controls }) {
  async function getPermissionStatus() {
    return controls.getState().permission;
  }

  async function requestCameraPermission() {
    const { permission, permissionAnswer } = controls.getState();
    if (permission === 'requestable') {
      controls.setState({ permission: permissionAnswer });
    }
    return getPermissionStatus();
  }

  async function openSystemSettings() {
    // eslint-disable-next-line no-alert -- A phone-sized window has no panel.
    const isAllowed = confirm('System settings: allow the camera?');
    setPermissionInSystemSettings(controls, isAllowed ? 'granted' : 'blocked');
  }

  return { getPermissionStatus, openSystemSettings, requestCameraPermission };
}
