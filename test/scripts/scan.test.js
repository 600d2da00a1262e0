import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {
  createTemporaryDirectory,
  getScenePath,
  MODEL_PATH,
  readModelWithoutShapes,
  runScript,
} from './commandHelpers';

const CHAIR_PATH = getScenePath('chair.jpg');
const QR_PATH = getScenePath('qr-person.jpg');
const directory = createTemporaryDirectory();

function writeFixture(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function scanAsJson(scanArguments) {
  const result = runScript('scan', ['--json', ...scanArguments]);
  const lines = result.stdout.trimEnd().split('\n');
  return { ...result, records: lines.map(line => JSON.parse(line)) };
}

/** Black everywhere, with the picture in the alpha channel only. */
async function createTransparentImage(imagePath) {
  const alpha = await sharp(imagePath)
    .negate()
    .toColourspace('b-w')
    .png()
    .toBuffer();
  const { width, height } = await sharp(alpha).metadata();
  const create = { width, height, channels: 3, background: 'black' };
  return sharp({ create }).joinChannel(alpha);
}

describe('readable files', () => {
  let result;

  function findRecord(fileName) {
    return result.records.find(({ file }) => path.basename(file) === fileName);
  }

  beforeAll(async () => {
    const readChair = () => sharp(CHAIR_PATH).resize(480);
    const imagesByFileName = {
      'exif-rotated.jpg': readChair()
        .rotate(270)
        .withMetadata({ orientation: 6 }),
      'grayscale.png': readChair().toColourspace('b-w'),
      'cmyk.jpg': readChair().toColourspace('cmyk'),
      '16-bit.png': readChair().toColourspace('rgb16'),
      'large.jpg': sharp(CHAIR_PATH).resize(3600),
      '9-to-16.jpg': readChair().extend({
        top: 107,
        bottom: 106,
        extendWith: 'copy',
      }),
      'panorama.jpg': readChair().extend({
        left: 2700,
        right: 660,
        extendWith: 'copy',
      }),
      'one-pixel.png': sharp(CHAIR_PATH).resize(1, 1),
      'transparent.png': await createTransparentImage(QR_PATH),
    };
    const imagePaths = [CHAIR_PATH, QR_PATH];
    for (const [fileName, image] of Object.entries(imagesByFileName)) {
      const imagePath = path.join(directory, fileName);
      await image.toFile(imagePath);
      imagePaths.push(imagePath);
    }
    result = scanAsJson(imagePaths);
  });

  test('exits with status 0 and nothing on stderr', () => {
    expect(result).toMatchObject({ status: 0, stderr: '' });
  });

  test('prints the file and the ScanResult fields', () => {
    expect(findRecord('chair.jpg')).toEqual({
      file: CHAIR_PATH,
      kind: 'objects',
      qrText: null,
      detections: [expect.objectContaining({ label: 'chair' })],
      spokenText: '1 kursi',
      at: expect.any(Number),
    });
  });

  test('gives a QR code priority over a person', () => {
    expect(findRecord('qr-person.jpg').spokenText).toBe(
      'QR code, Ruang rapat 2',
    );
  });

  test.each([
    'exif-rotated.jpg',
    'grayscale.png',
    'cmyk.jpg',
    '16-bit.png',
    'large.jpg',
    '9-to-16.jpg',
    'panorama.jpg',
  ])('finds one chair in %s', fileName => {
    expect(findRecord(fileName).spokenText).toBe('1 kursi');
  });

  test('reads a QR code on a transparent background', () => {
    expect(findRecord('transparent.png').qrText).toBe('Ruang rapat 2');
  });

  test('finds nothing in a single pixel', () => {
    expect(findRecord('one-pixel.png').kind).toBe('none');
  });
});

describe('unreadable files', () => {
  const unreadablePaths = [
    path.join(directory, 'missing.jpg'),
    writeFixture('text.jpg', 'not an image'),
    writeFixture('truncated.jpg', readFileSync(CHAIR_PATH).subarray(0, 4000)),
    directory,
  ];
  let result;

  beforeAll(() => {
    result = scanAsJson([...unreadablePaths, CHAIR_PATH]);
  });

  test('prints an error that names each file', () => {
    expect(result.records.slice(0, -1)).toEqual(
      unreadablePaths.map(file => ({
        file,
        error: expect.stringContaining(file),
      })),
    );
  });

  test('still scans the other files', () => {
    expect(result.records.at(-1).spokenText).toBe('1 kursi');
  });

  test('exits with status 1', () => {
    expect(result.status).toBe(1);
  });
});

test('prints the file and the phrase without --json', () => {
  expect(runScript('scan', [CHAIR_PATH]).stdout).toBe(
    `${CHAIR_PATH}: 1 kursi\n`,
  );
});

test('runs a --model that does not declare its output shapes', () => {
  const modelPath = writeFixture('exported.tflite', readModelWithoutShapes());

  const { records } = scanAsJson(['--model', modelPath, CHAIR_PATH]);

  expect(records[0].spokenText).toBe('1 kursi');
});

test('rejects a --model that is not a TensorFlow Lite file', () => {
  expect(runScript('scan', ['--model', QR_PATH, CHAIR_PATH])).toMatchObject({
    status: 1,
    stderr: `error: Cannot load model ${QR_PATH}: The file is not a TensorFlow Lite model\n`,
  });
});

test('rejects a truncated --model', () => {
  const modelBytes = readFileSync(MODEL_PATH).subarray(0, 100_000);
  const modelPath = writeFixture('truncated.tflite', modelBytes);

  expect(runScript('scan', ['--model', modelPath, CHAIR_PATH])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('The file is truncated or corrupt'),
  });
});

test('names an operator of a --model that the runtime lacks', () => {
  const modelText = readFileSync(MODEL_PATH, 'latin1').replaceAll(
    'TFLite_Detection',
    'Custom_Detection',
  );
  const modelPath = writeFixture(
    'custom.tflite',
    Buffer.from(modelText, 'latin1'),
  );

  expect(runScript('scan', ['--model', modelPath, CHAIR_PATH])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('unresolved custom op: Custom_Detection'),
  });
});
