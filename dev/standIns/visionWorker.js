// Runs in a Web Worker: as on the phone, inference never blocks the interface.
import { loadLiteRt } from '@litertjs/core';
import { prepareZXingModule } from 'zxing-wasm/reader';
import modelUrl from '../../src/assets/models/detector.tflite';
import { decodeQrTexts, loadPixelDetector } from '../pixels';

prepareZXingModule({ overrides: { locateFile: name => `/zxing/${name}` } });
// Emscripten's options for LiteRT. The defaults look for the .wasm file beside
// the worker script, and print informational lines with console.error.
self.Module = {
  locateFile: name => `/litert/${name}`,
  printErr: console.debug,
};
const runtimePromise = loadLiteRt('/litert/');
let detectorPromise = null;

async function fetchModel() {
  const response = await fetch(modelUrl);
  return new Uint8Array(await response.arrayBuffer());
}

function loadDetector() {
  detectorPromise ??= runtimePromise
    .then(fetchModel)
    .then(loadPixelDetector)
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
