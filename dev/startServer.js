const { spawn } = require('node:child_process');
const { cpSync } = require('node:fs');
const path = require('node:path');
const { InvalidArgumentError, program } = require('commander');

const PROJECT_ROOT = path.join(__dirname, '..');
const PUBLIC_SOURCES = {
  '.': 'dev/public',
  litert: 'node_modules/@litertjs/core/wasm',
  zxing: 'node_modules/zxing-wasm/dist/reader',
};

function parsePort(text) {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new InvalidArgumentError('Expected an integer from 1 to 65535.');
  }
  return port;
}

/** Expo serves one static directory, so this merges the sources into it. */
function copyPublicFiles(publicDirectory) {
  for (const [target, source] of Object.entries(PUBLIC_SOURCES)) {
    cpSync(source, path.join(publicDirectory, target), { recursive: true });
  }
}

const { port } = program
  .name('npm run dev --')
  .description('Start Metro for a phone build and for the browser preview.')
  .option('--port <number>', 'port of the server', parsePort, 8081)
  .parse()
  .opts();

process.chdir(PROJECT_ROOT);
// One directory per port, so that a test run never rewrites a file in use.
const publicDirectory = `.expo/preview-${port}`;
copyPublicFiles(publicDirectory);

console.log(`\nBrowser preview: http://localhost:${port}/preview.html\n`);

// The app handles no links. Without a scheme, Expo advises `expo prebuild`,
// which would overwrite android/ and ios/.
const expoOptions = ['--dev-client', '--scheme', 'lensuara', '--port', port];
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...expoOptions],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_FOLDER: publicDirectory,
    },
  },
);
expo.on('exit', exitCode => process.exit(exitCode ?? 1));
process.on('SIGTERM', () => expo.kill());
