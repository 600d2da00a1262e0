import '../mocks/install';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { serializeRecord } from '../../fakes/fakeStorage';
import { phone } from '../mocks/phone';
import { runPhone } from './runPhone';

/** Covers the camera's warm-up, the first cycle and its phrase. */
export const LAUNCH_MS = 2500;
/** Covers the default interval and one cycle. */
export const CYCLE_MS = 4000;

// A release build has no such wrapper, which holds its own wake lock.
jest.mock('expo/src/launch/withDevTools', () => ({
  withDevTools: component => component,
}));

// Each launch evaluates index.js again, as a new process would. Its imports keep
// their instances, so that React and React Native load once.
for (const moduleName of [
  'expo',
  'react-native/Libraries/ReactNative/AppRegistry',
  '../../../App',
  '../../../src/native/adapters',
]) {
  const moduleExports = jest.requireActual(moduleName);
  jest.doMock(moduleName, () => moduleExports);
}

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Renders the component that index.js registers, and runs its first cycle. */
export async function launchPhoneApp() {
  jest.isolateModules(() => require('../../../index'));
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
  await runPhone(LAUNCH_MS);
}

export function storeRecord(record, values) {
  return AsyncStorage.setItem(record.key, serializeRecord(record, values));
}

/** Every text that has reached expo-speech's native module. */
export function getSpokenTexts() {
  return phone.utterances.map(({ text }) => text);
}
