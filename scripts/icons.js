// Renders every launcher icon and splash image from src/assets/mark.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PROJECT_ROOT = path.join(__dirname, '..');
const MARK_PATH = path.join(PROJECT_ROOT, 'src/assets/mark.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Lensuara/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const SPLASH_MARK_SIZE_DP = 112;

const BACKGROUND_COLOR = '#0D1117';
const SQUARE = `<rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>`;
const CIRCLE = `<circle cx="50%" cy="50%" r="46%" fill="${BACKGROUND_COLOR}"/>`;

function listAndroidImages([density, scale]) {
  return [
    {
      file: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      canvasSize: 48 * scale,
      markSize: 28 * scale,
      background: CIRCLE,
    },
    // A launcher's mask can clip anything outside the central 66 dp circle.
    {
      file: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      canvasSize: 108 * scale,
      markSize: 44 * scale,
    },
    // Android 12 clips the splash icon to the central 192 dp circle.
    {
      file: `${ANDROID_RESOURCES}/drawable-${density}/splash_mark.png`,
      canvasSize: 288 * scale,
      markSize: SPLASH_MARK_SIZE_DP * scale,
    },
  ];
}

function listImages() {
  return [
    { file: 'src/assets/mark.png', canvasSize: 384, markSize: 384 },
    ...Object.entries(ANDROID_SCALES).flatMap(listAndroidImages),
    // App Store Connect rejects an icon that has an alpha channel.
    {
      file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
      canvasSize: 1024,
      markSize: 640,
      background: SQUARE,
      isOpaque: true,
    },
    ...IOS_SCALES.map(scale => ({
      file: `${IOS_ASSETS}/SplashMark.imageset/SplashMark@${scale}x.png`,
      canvasSize: SPLASH_MARK_SIZE_DP * scale,
      markSize: SPLASH_MARK_SIZE_DP * scale,
    })),
  ];
}

async function renderImage({
  canvasSize,
  markSize,
  background = '',
  isOpaque,
}) {
  const canvas = `<svg width="${canvasSize}" height="${canvasSize}">${background}</svg>`;
  const mark = await sharp(MARK_PATH).resize(markSize).toBuffer();
  const image = sharp(Buffer.from(canvas)).composite([{ input: mark }]);
  return isOpaque ? image.removeAlpha() : image;
}

async function writeImages() {
  for (const { file, ...layout } of listImages()) {
    const outputPath = path.join(PROJECT_ROOT, file);
    await mkdir(path.dirname(outputPath), { recursive: true });
    const image = await renderImage(layout);
    await image.png({ compressionLevel: 9 }).toFile(outputPath);
    console.log(file);
  }
}

writeImages();
