import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { resolvePath } from './projectFiles';
import { runAutolinking } from './runAutolinking';

function hasNativeCode(packageName) {
  return existsSync(resolvePath(`node_modules/${packageName}/ios`));
}

test.each(['android', 'ios'])('links every native library on %s', platform => {
  const nativeLibraries = Object.keys(dependencies).filter(hasNativeCode);

  const { reactNativeModules, expoModules } = runAutolinking(platform);

  expect(nativeLibraries).toContain('react-native-vision-camera');
  expect([
    ...reactNativeModules.map(({ name }) => name),
    ...expoModules.map(({ packageName }) => packageName),
  ]).toEqual(expect.arrayContaining(nativeLibraries));
});

test('builds expo-speech from its patched source, not from the prebuilt AAR', () => {
  const { configuration } = runAutolinking('android');

  expect(configuration.buildFromSource).toContain('expo-speech');
});
