const PERMISSION_DIALOG_MS = 300;

export function createFakeCameraPermission(initialStatus) {
  const permission = {
    status: initialStatus,
    /** The status after the user answers the system dialog. */
    answer: 'granted',
    dialogCount: 0,
    systemSettingsCount: 0,

    getPermissionStatus: async () => permission.status,
    async requestCameraPermission() {
      if (permission.status === 'requestable') {
        permission.dialogCount += 1;
        await new Promise(resolve => setTimeout(resolve, PERMISSION_DIALOG_MS));
        permission.status = permission.answer;
      }
      return permission.status;
    },
    async openSystemSettings() {
      permission.systemSettingsCount += 1;
    },
  };
  return permission;
}

export function createFakeAccessibility() {
  const accessibility = {
    isScreenReaderOn: false,
    fontScale: 1,
    announcements: [],
    focusedElements: [],

    isScreenReaderEnabled: async () => accessibility.isScreenReaderOn,
    announceText: text => accessibility.announcements.push(text),
    focusElement: element => accessibility.focusedElements.push(element),
    useFontScale: () => accessibility.fontScale,
  };
  return accessibility;
}

export function createFakeBackButton() {
  const backButton = {
    listener: null,
    subscribeToPress(listener) {
      backButton.listener = listener;
      return () => {
        backButton.listener = null;
      };
    },
  };
  return backButton;
}

export function createFakeVibration() {
  const vibration = {
    vibrationCount: 0,
    vibrateOnce() {
      vibration.vibrationCount += 1;
    },
  };
  return vibration;
}

export function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    async acquireLock() {
      wakeLock.isHeld = true;
    },
    async releaseLock() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}
