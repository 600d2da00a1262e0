import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS reports "inactive" under Control Center, where the camera keeps running.
function isAppInForeground() {
  return AppState.currentState !== 'background';
}

export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground,
  );
  return isFocused && isInForeground;
}
