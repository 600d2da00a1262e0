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

function printRuntimeMessage(message) {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

/** LiteRT.js supports only browsers, so Node supplies a web worker's globals. */
async function loadRuntime() {
  const Module = { printErr: printRuntimeMessage };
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
    return await loadPixelDetector(await readFile(modelPath), stages);
  } catch (error) {
    throw new Error(`Cannot load model ${modelPath}: ${error.message}`, {
      cause: error,
    });
  }
}
