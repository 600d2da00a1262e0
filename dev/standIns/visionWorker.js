// Runs in a Web Worker: as on the phone, inference never blocks the interface.
import { loadAndCompile, loadLiteRt } from '@litertjs/core';
import { prepareZXingModule } from 'zxing-wasm/reader';
import modelUrl from '../../src/assets/models/detector.tflite';
import { createPixelDetector, decodeQrTexts } from '../pixels';

prepareZXingModule({ overrides: { locateFile: name => `/zxing/${name}` } });
// Emscripten's options for LiteRT. The defaults look for the .wasm file beside
// the worker script, and print informational lines with console.error.
self.Module = {
  locateFile: name => `/litert/${name}`,
  printErr: console.debug,
};
const runtimePromise = loadLiteRt('/litert/');
let detectorPromise = null;

function loadDetector() {
  detectorPromise ??= runtimePromise
    .then(() => loadAndCompile(modelUrl, { accelerator: 'wasm' }))
    .then(createPixelDetector)
    .catch(error => {
      detectorPromise = null;
      throw error;
    });
  return detectorPromise;
}

const METHODS = {
  async loadModel() {
    await loadDetector();
  },
  async detectObjects({ image, deviceRotation }) {
    const detector = await loadDetector();
    return detector.detectObjects(image, deviceRotation);
  },
  readQrTexts: ({ image }) => decodeQrTexts(image),
};

self.onmessage = async ({ data: { method, frame }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await METHODS[method](frame) });
  } catch (error) {
    replyPort.postMessage({ error });
  }
};
