import { existsSync } from 'node:fs';
import xcode from 'xcode';
import { version } from '../../package.json';
import { readPlist, readText, readXml, resolvePath } from './projectFiles';

const infoPlist = readPlist('ios/Lensuara/Info.plist');
const appDelegate = readText('ios/Lensuara/AppDelegate.swift');
const project = xcode
  .project(resolvePath('ios/Lensuara.xcodeproj/project.pbxproj'))
  .parseSync();

test('is named Lensuara', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Lensuara');
});

test('has Indonesian as its development region', () => {
  expect(infoPlist.CFBundleDevelopmentRegion).toBe('id');
  expect(project.getFirstProject().firstProject.developmentRegion).toBe('id');
});

test('starts the component that registerRootComponent registers', () => {
  expect(appDelegate).toContain('withModuleName: "main"');
});

test('is locked to portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('sets the audio category that ignores the silent switch', () => {
  expect(appDelegate).toMatch(/^ +configureAudioSession\(\)$/m);
  expect(appDelegate).toContain('sharedInstance().setCategory(.playback,');
});

test('references only files that exist', () => {
  const files = Object.values(project.pbxFileReferenceSection())
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(({ path }) => `ios/${path.replaceAll('"', '')}`);

  expect(files).toContain('ios/Lensuara/AppDelegate.swift');
  expect(files.filter(file => !existsSync(resolvePath(file)))).toEqual([]);
});

describe.each(['Debug', 'Release'])('%s configuration', configuration => {
  function getBuildSetting(name) {
    return project.getBuildProperty(name, configuration, 'Lensuara');
  }

  test('has the bundle identifier id.lensuara.app', () => {
    expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      'id.lensuara.app',
    );
  });

  test('has the version in package.json', () => {
    expect(getBuildSetting('MARKETING_VERSION')).toBe(version);
  });
});

describe('privacy', () => {
  test('asks only for the camera', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSCameraUsageDescription']);
  });

  test('explains the camera in Indonesian', () => {
    expect(infoPlist.NSCameraUsageDescription).toMatch(
      /^Lensuara memakai kamera untuk/,
    );
  });

  test('compiles VisionCamera without location', () => {
    expect(readText('ios/Podfile')).toMatch(/^\$VCEnableLocation = false$/m);
  });

  test('declares no data collection and no tracking', () => {
    expect(readPlist('ios/Lensuara/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('copies the privacy manifest into the app', () => {
    const { files } = project.pbxResourcesBuildPhaseObj();

    expect(files.map(({ comment }) => comment)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });
});

describe('appearance', () => {
  test('follows the system color scheme', () => {
    expect(Object.keys(infoPlist)).not.toContain('UIUserInterfaceStyle');
  });

  test('defines one dark brand background for both schemes', () => {
    const { colors } = JSON.parse(
      readText(
        'ios/Lensuara/Images.xcassets/BrandBackground.colorset/Contents.json',
      ),
    );

    expect(colors.map(({ color }) => color.components)).toEqual([
      { red: '0x0D', green: '0x11', blue: '0x17', alpha: '1.000' },
    ]);
  });

  test('launches with the mark on the brand background', () => {
    const storyboard = readXml(
      `ios/Lensuara/${infoPlist.UILaunchStoryboardName}.storyboard`,
    );

    const { view } = storyboard.document.scenes.scene.objects.viewController;

    expect(view).toMatchObject({
      color: { key: 'backgroundColor', name: 'BrandBackground' },
      subviews: { imageView: { image: 'SplashMark' } },
    });
  });

  test("keeps the brand background until React's first frame", () => {
    expect(appDelegate).toContain(
      'rootView.backgroundColor = UIColor(named: "BrandBackground")',
    );
  });
});
