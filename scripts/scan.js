import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { prepareZXingModule } from 'zxing-wasm/reader';
import { decodeQrTexts } from '../dev/pixels';
import { scanFrame } from '../src/services/scanner/scanFrame';
import { createScanResult } from '../src/services/scanner/scanResult';
import { BUNDLED_MODEL_PATH, loadDetector } from './lib/loadDetector';
import { readImage } from './lib/readImage';
import { runCommand } from './lib/runCommand';

// A 12-megapixel photo is decoded at full size, so that small codes are found.
const QR_SHORT_SIDE_PIXELS = 3072;

async function loadQrDecoder() {
  const wasmBinary = await readFile(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  await prepareZXingModule({
    overrides: { wasmBinary },
    fireImmediately: true,
  });
}

async function scanImage(imagePath, pixelDetector) {
  const qrTexts = await decodeQrTexts(
    await readImage(imagePath, QR_SHORT_SIDE_PIXELS),
  );
  const observation = await scanFrame({
    qrScanner: { readQrTexts: async () => qrTexts },
    detector: {
      detectObjects: async () =>
        pixelDetector.detectObjects(await readImage(imagePath)),
    },
  });
  return createScanResult(observation);
}

function printJson(record) {
  console.log(JSON.stringify(record));
}

function printText({ file, spokenText, error }) {
  if (error) {
    console.error(`error: ${error}`);
    return;
  }
  // QR text can contain line breaks and terminal escape sequences.
  const line = spokenText.replace(/\p{Cc}+/gu, ' ');
  console.log(`${file}: ${line || '(nothing is spoken)'}`);
}

async function scanImages(imagePaths, { json, model = BUNDLED_MODEL_PATH }) {
  const printRecord = json ? printJson : printText;
  const pixelDetector = await loadDetector(model);
  await loadQrDecoder();
  for (const file of imagePaths) {
    try {
      printRecord({ file, ...(await scanImage(file, pixelDetector)) });
    } catch (error) {
      printRecord({ file, error: error.message });
      process.exitCode = 1;
    }
  }
}

runCommand(
  program
    .name('npm run -s scan --')
    .description('Prints what the app would say for each image.')
    .argument('<IMAGE...>', 'image files')
    .option('--json', 'print one JSON line per image')
    .option('--model <FILE>', 'a .tflite detector instead of the bundled one')
    .action(scanImages),
);
