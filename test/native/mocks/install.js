// Installs the mocks where native code meets each library's real JavaScript.
// Import this module before any module that imports one of those libraries.
import { NativeModules } from 'react-native';
import { CameraView } from './cameraView';
import { nitroModulesProxy } from './nitroModules';
import { cameraModules, visionCameraProxy } from './visionCamera';
import { workletsApi } from './workletRuntime';

jest.mock('react-native-worklets-core/lib/commonjs/NativeWorklets', () => ({
  Worklets: global.Worklets,
}));
jest.mock(
  'expo-speech/build/ExponentSpeech',
  () => require('./expoModules').speechModule,
);
jest.mock(
  '../../../node_modules/expo-keep-awake/src/ExpoKeepAwake',
  () => require('./expoModules').keepAwakeModule,
);
jest.mock(
  '../../../node_modules/expo-asset/build/ExpoAsset',
  () => require('./expoModules').assetModule,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Metro replaces an asset module with its id in the asset registry.
jest.mock('../../../src/assets/models/detector.tflite', () => 1);

jest
  .spyOn(require('react-native'), 'requireNativeComponent', 'get')
  .mockReturnValue(name => (name === 'CameraView' ? CameraView : name));
Object.assign(NativeModules, cameraModules);
Object.assign(global, {
  Worklets: workletsApi,
  VisionCameraProxy: visionCameraProxy,
  NitroModulesProxy: nitroModulesProxy,
});
