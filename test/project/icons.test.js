import sharp from 'sharp';
import { readXml, resolvePath } from './projectFiles';

const ANDROID_RESOURCES = 'android/app/src/main/res';

/** The diameter in pixels of the centered circle that contains every visible pixel. */
async function measureVisibleDiameter(file) {
  const { data, info } = await sharp(resolvePath(file))
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data.reduce((diameter, alpha, index) => {
    const x = (index % info.width) - info.width / 2;
    const y = Math.floor(index / info.width) - info.height / 2;
    return alpha > 0 ? Math.max(diameter, 2 * Math.hypot(x, y)) : diameter;
  }, 0);
}

// At mdpi, one pixel is one dp.
test.each([
  ['mipmap-mdpi/ic_launcher_foreground.png', 66],
  ['drawable-mdpi/splash_mark.png', 192],
])('%s fits its %i dp safe zone', async (file, safeDiameter) => {
  const diameter = await measureVisibleDiameter(`${ANDROID_RESOURCES}/${file}`);

  expect(diameter).toBeGreaterThan(safeDiameter / 2);
  expect(diameter).toBeLessThanOrEqual(safeDiameter);
});

test('the adaptive icon has a monochrome layer', () => {
  const icon = readXml(
    `${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
  );

  expect(icon['adaptive-icon']).toHaveProperty('monochrome');
});

test('the iOS icon meets the App Store format', async () => {
  const file = 'ios/Lensuara/Images.xcassets/AppIcon.appiconset/AppIcon.png';

  const metadata = await sharp(resolvePath(file)).metadata();

  expect(metadata).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
