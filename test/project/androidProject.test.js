import { readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const buildScript = readText('android/app/build.gradle');
const { application } = readXml(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
).manifest;

function readResources(file) {
  return readXml(`${MAIN_DIRECTORY}/res/${file}`).resources;
}

function readStyle(directory, styleName) {
  const { style } = readResources(`${directory}/styles.xml`);
  return style.find(({ name }) => name === styleName);
}

test('is named Lensuara', () => {
  expect(application['android:label']).toBe('@string/app_name');
  expect(readResources('values/strings.xml').string).toEqual({
    name: 'app_name',
    text: 'Lensuara',
  });
});

test('has the application id id.lensuara.app', () => {
  expect(buildScript).toContain('applicationId "id.lensuara.app"');
});

test('starts the component that registerRootComponent registers', () => {
  const activity = readText(
    `${MAIN_DIRECTORY}/java/id/lensuara/app/MainActivity.kt`,
  );

  expect(activity).toContain('getMainComponentName(): String = "main"');
});

test('is locked to portrait', () => {
  expect(application.activity['android:screenOrientation']).toBe('portrait');
});

test('requires Android 8, the first version that can load LiteRT', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^android\.minSdkVersion=26$/m,
  );
});

test('bundles the QR model', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^VisionCamera_enableCodeScanner=true$/m,
  );
});

describe('release signing', () => {
  test('never uses the debug key', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('reads both passwords from Gradle properties', () => {
    expect(buildScript.match(/\w+Password .+/g)).toEqual([
      'storePassword LENSUARA_STORE_PASSWORD',
      'keyPassword LENSUARA_KEY_PASSWORD',
    ]);
  });

  test('has no value in the committed Gradle properties', () => {
    expect(readText('android/gradle.properties')).not.toContain('LENSUARA_');
  });
});

describe('theme', () => {
  test('follows the system color scheme', () => {
    expect(readStyle('values', 'AppTheme').parent).toContain('DayNight');
  });

  test('launches with the splash theme', () => {
    expect(application.activity['android:theme']).toBe('@style/SplashTheme');
  });

  test('defines a dark brand background', () => {
    expect(readResources('values/colors.xml').color).toEqual({
      name: 'brand_background',
      text: '#0D1117',
    });
  });

  test('draws the splash as the window background before Android 12', () => {
    expect(readStyle('values', 'SplashTheme').item).toContainEqual({
      name: 'android:windowBackground',
      text: '@drawable/splash_screen',
    });
  });

  test('gives the Android 12 splash the brand background', () => {
    expect(readStyle('values-v31', 'SplashTheme').item).toContainEqual({
      name: 'android:windowSplashScreenBackground',
      text: '@color/brand_background',
    });
  });

  test("keeps the brand background until React's first frame", () => {
    expect(readStyle('values', 'AppTheme').item).toContainEqual({
      name: 'android:windowBackground',
      text: '@color/brand_background',
    });
  });
});
