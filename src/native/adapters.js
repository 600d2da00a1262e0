import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  AccessibilityInfo,
  BackHandler,
  useWindowDimensions,
  Vibration,
} from 'react-native';
import { createCameraAdapters } from './camera/cameraAdapters';
import { createCameraPermission } from './cameraPermission';
import { speech } from './speech';

// Expo's development tools hold the default tag.
const WAKE_LOCK_TAG = 'scanner';
// iOS ignores the duration.
const VIBRATION_DURATION_MS = 150;

const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
};

const wakeLock = {
  acquireLock: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  releaseLock: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};

const vibration = {
  vibrateOnce: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};

const backButton = {
  subscribeToPress(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

const accessibility = {
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announceText: text => AccessibilityInfo.announceForAccessibility(text),
  focusElement: hostInstance =>
    AccessibilityInfo.sendAccessibilityEvent(hostInstance, 'focus'),
  useFontScale: () => useWindowDimensions().fontScale,
};

/** Call once per process: the resize plugin's native buffers are never freed. */
export function createNativeAdapters() {
  return {
    ...createCameraAdapters(),
    cameraPermission: createCameraPermission(storage),
    speech,
    storage,
    wakeLock,
    vibration,
    backButton,
    accessibility,
  };
}
