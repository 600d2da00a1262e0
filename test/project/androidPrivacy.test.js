import { existsSync } from 'node:fs';
import { readXml } from './projectFiles';
import { runAutolinking } from './runAutolinking';

function readAppManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
}

/** Covers node_modules only: Maven dependencies need a Gradle build. */
function readLibraryManifests() {
  const { reactNativeModules, expoModules } = runAutolinking('android');
  return [
    ...reactNativeModules.map(({ platforms }) => platforms.android),
    ...expoModules.flatMap(({ projects }) => projects),
  ]
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(file => readXml(file).manifest);
}

/** Merges like Gradle. `manifests` is ordered from lowest to highest priority. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap(
    manifest => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set();
  for (const element of elements) {
    if (element['tools:node'] === 'remove') {
      permissions.delete(element['android:name']);
    } else {
      permissions.add(element['android:name']);
    }
  }
  return [...permissions].sort();
}

test('merges to only CAMERA and VIBRATE in a release build', () => {
  const permissions = mergePermissions([
    ...readLibraryManifests(),
    readAppManifest('main'),
    readAppManifest('release'),
  ]);

  expect(permissions).toEqual([
    'android.permission.CAMERA',
    'android.permission.VIBRATE',
  ]);
});

test.each([
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_PHONE_STATE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
])('removes %s in the release manifest', permission => {
  expect(readAppManifest('release')['uses-permission']).toContainEqual({
    'android:name': `android.permission.${permission}`,
    'tools:node': 'remove',
  });
});

test.each(['debug', 'debugOptimized'])(
  'gives a %s build INTERNET, to reach Metro',
  buildType => {
    const manifest = readAppManifest(buildType);

    const permissions = mergePermissions([readAppManifest('main'), manifest]);

    expect(permissions).toContain('android.permission.INTERNET');
  },
);

test.each(['debug', 'debugOptimized'])(
  'allows cleartext HTTP in a %s build',
  buildType => {
    const { application } = readAppManifest(buildType);

    expect(application['android:usesCleartextTraffic']).toBe('true');
  },
);

test('disables cloud backup', () => {
  const { application } = readAppManifest('main');

  expect(application['android:allowBackup']).toBe('false');
});

test("excludes AsyncStorage's database from device-to-device transfer", () => {
  const { application } = readAppManifest('main');
  const resource = application['android:dataExtractionRules'].replace('@', '');

  const rules = readXml(`android/app/src/main/res/${resource}.xml`);

  expect(
    rules['data-extraction-rules']['device-transfer'].exclude,
  ).toContainEqual({ domain: 'database', path: '.' });
});
