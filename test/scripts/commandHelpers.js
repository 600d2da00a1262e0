import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { declareOutputShapes } from '../../dev/pixels/declareOutputShapes';

const PROJECT_ROOT = path.join(__dirname, '../..');
// declareOutputShapes appends four shape vectors of this total length.
const SHAPES_BYTE_LENGTH = 48;

export const MODEL_PATH = path.join(
  PROJECT_ROOT,
  'src/assets/models/detector.tflite',
);

export function getScenePath(fileName) {
  return path.join(PROJECT_ROOT, 'dev/scenes', fileName);
}

export function runScript(name, scriptArguments) {
  return spawnSync('npm', ['run', '-s', name, '--', ...scriptArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

/** Creates a directory that is removed after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'lensuara-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** The bundled model as TensorFlow exports one: with empty output shapes. */
export function readModelWithoutShapes() {
  const bytes = declareOutputShapes(readFileSync(MODEL_PATH));
  return bytes.fill(0, bytes.length - SHAPES_BYTE_LENGTH);
}
