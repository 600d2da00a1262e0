import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { loadPixelDetector } from '../../dev/pixels';

export const BUNDLED_MODEL_PATH = path.join(
  __dirname,
  '../../src/assets/models/detector.tflite',
);

const WASM_DIRECTORY = path.join(
  require.resolve('@litertjs/core'),
  '../../wasm',
);

/** Emscripten's loader is a classic script, which needs CommonJS names in Node. */
function importScripts(scriptPath) {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  global.ModuleFactory = runScript(require, WASM_DIRECTORY);
}

// LiteRT.js only logs a failed inference, and resolves with unwritten outputs.
const runtimeErrors = [];

function recordRuntimeMessage(message) {
  if (!/^(INFO|WARNING):/.test(message)) {
    runtimeErrors.push(message);
  }
}

function throwRuntimeError() {
  const [firstMessage] = runtimeErrors.splice(0);
  if (firstMessage) {
    throw new Error(`LiteRT cannot run the model: ${firstMessage}`);
  }
}

/** LiteRT.js supports only browsers, so Node supplies a web worker's globals. */
async function loadRuntime() {
  const Module = { printErr: recordRuntimeMessage };
  Object.assign(global, { self: global, importScripts, Module });
  // It also has no option to skip WebGPU, whose absence it logs with a stack.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}

/** Resolves the pixel detector for a .tflite file. */
export async function loadDetector(modelPath, stages) {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  try {
    const modelBytes = await readFile(modelPath);
    const detector = await loadPixelDetector(modelBytes, stages).finally(
      throwRuntimeError,
    );
    return {
      detectObjects: image =>
        detector.detectObjects(image).finally(throwRuntimeError),
    };
  } catch (error) {
    throw new Error(`Cannot load model ${modelPath}: ${error.message}`, {
      cause: error,
    });
  }
}
