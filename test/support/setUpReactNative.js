import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's own mock of AppState cannot emit a change.
beforeEach(() => {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  AppState.emitChange = appState => {
    AppState.currentState = appState;
    listeners.forEach(listener => listener(appState));
  };
});
