const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./test/browser/support/findChromium');

const port = process.env.PREVIEW_PORT ?? '8181';
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  // Generous limits, because inference shares as few as two cores with Metro.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL,
    actionTimeout: 60_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'browser',
      testDir: 'test/browser',
      use: { viewport: { width: 1024, height: 900 } },
    },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.states.js',
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: 2,
        viewport: { width: 390, height: 844 },
      },
    },
    { name: 'timing', testDir: 'scripts/cost', testMatch: '*.timing.js' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Waiting for the bundle keeps Metro's cold build out of the first test.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true&lazy=true`,
    timeout: 300_000,
    // No reload on file changes, and no download of React Native DevTools.
    env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
