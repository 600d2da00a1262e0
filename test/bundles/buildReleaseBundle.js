import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { main } from '../../package.json';

const PROJECT_ROOT = path.join(__dirname, '../..');
const HERMESC_EXECUTABLES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = require.resolve(
  `hermes-compiler/hermesc/${HERMESC_EXECUTABLES[process.platform]}`,
);

function runCommand(executable, commandArguments) {
  return promisify(execFile)(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Jest sets NODE_ENV to "test", which changes Babel's output.
      NODE_ENV: 'production',
    },
  });
}

/** Runs the bundler and compiler commands of the Gradle and Xcode release builds. */
export async function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = path.join(outputDirectory, 'bundle.js.map');
  const bytecodePath = path.join(outputDirectory, 'bundle.hbc');
  const assetDirectory = path.join(outputDirectory, 'assets');

  await runCommand(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', main],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', assetDirectory],
  ]);
  await runCommand(HERMESC_PATH, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath],
    bundlePath,
  ]);

  return { assetDirectory, bytecodePath, sourceMapPath };
}
