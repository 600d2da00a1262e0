import { Linking, Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { applyTimeout } from '../utils/timers';

const BLOCKED_FLAG_KEY = 'isCameraPermissionBlocked';
const READ_TIMEOUT_MS = 3000;
const STATUS_BY_SYSTEM_STATUS = {
  granted: 'granted',
  'not-determined': 'requestable',
  denied: 'blocked',
  restricted: 'blocked',
};

function readSystemStatus() {
  return STATUS_BY_SYSTEM_STATUS[Camera.getCameraPermissionStatus()];
}

async function requestSystemPermission() {
  // The request resolves 'denied' whether or not the system will ask again.
  await Camera.requestCameraPermission();
  return readSystemStatus();
}

/**
 * Android reports 'denied' before the first request as well as after a
 * permanent denial. A stored flag tells the two apart.
 */
function createAndroidPermission(storage) {
  // Takes precedence over storage once set, in case the write fails.
  let isBlocked;

  function recordStatus(status) {
    isBlocked = status === 'blocked';
    storage
      .setItem(BLOCKED_FLAG_KEY, String(isBlocked))
      .catch(error => warnStorageFailure('setItem', error));
    return status;
  }

  async function getPermissionStatus() {
    const status = readSystemStatus();
    if (status !== 'blocked') {
      return recordStatus(status);
    }
    return (isBlocked ?? (await readBlockedFlag())) ? 'blocked' : 'requestable';
  }

  async function readBlockedFlag() {
    const text = await applyTimeout(storage.getItem(BLOCKED_FLAG_KEY), {
      name: 'getItem',
      timeoutMs: READ_TIMEOUT_MS,
    }).catch(error => warnStorageFailure('getItem', error));
    return text === 'true';
  }

  return {
    getPermissionStatus,
    requestCameraPermission: () => requestSystemPermission().then(recordStatus),
  };
}

function warnStorageFailure(methodName, error) {
  console.warn(`${methodName} failed for key "${BLOCKED_FLAG_KEY}"`, error);
}

const iosPermission = {
  getPermissionStatus: async () => readSystemStatus(),
  requestCameraPermission: requestSystemPermission,
};

export function createCameraPermission(storage) {
  const permission =
    Platform.OS === 'android'
      ? createAndroidPermission(storage)
      : iosPermission;
  return { ...permission, openSystemSettings: () => Linking.openSettings() };
}
