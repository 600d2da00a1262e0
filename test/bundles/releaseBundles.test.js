import { createHash } from 'node:crypto';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildReleaseBundle } from './buildReleaseBundle';

const BUILD_TIMEOUT_MS = 600_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_BYTECODE_BYTES = 3_600_000;
const MODEL_DIRECTORY = path.join(__dirname, '../../src/assets/models');

function hashModels(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(file => file.endsWith('.tflite'))
    .map(file => readFileSync(path.join(directory, file)))
    .map(content => createHash('sha256').update(content).digest('hex'));
}

describe.each(['android', 'ios'])('%s release bundle', platform => {
  let outputDirectory;
  let bundle;

  beforeAll(async () => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'lensuara-bundle-'));
    bundle = await buildReleaseBundle(platform, outputDirectory);
  }, BUILD_TIMEOUT_MS);

  afterAll(() => {
    rmSync(outputDirectory, { recursive: true });
  });

  test('compiles to Hermes bytecode', () => {
    const bytecode = readFileSync(bundle.bytecodePath);

    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('includes the model', () => {
    const [modelHash] = hashModels(MODEL_DIRECTORY);

    expect(hashModels(bundle.assetDirectory)).toStrictEqual([modelHash]);
  });

  test('includes no module from dev/, scripts/ or test/', () => {
    const { sources } = JSON.parse(readFileSync(bundle.sourceMapPath, 'utf8'));

    const toolingSources = sources.filter(source =>
      /^\/(dev|scripts|test)\//.test(source),
    );

    // The pattern above relies on paths that start at the project root.
    expect(sources).toContain('/App.js');
    expect(toolingSources).toEqual([]);
  });

  test('has at most 3.6 MB of bytecode', () => {
    const { size } = statSync(bundle.bytecodePath);
    process.stdout.write(`${platform} bytecode: ${size} bytes\n`);

    expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});
