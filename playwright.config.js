const {defineConfig} = require('@playwright/test');
const {
  CHROMIUM_ARGS,
  findChromium,
} = require('./test/acceptance/support/chromium');

// Runs with different values of TEST_PORT can share one checkout.
const port = Number(process.env.TEST_PORT ?? 4310);
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  outputDir: `test-results/${port}`,
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    baseURL,
    // Every screen size fits unscaled in both rotations.
    viewport: {width: 1780, height: 1420},
    // An emulated color scheme would override the phone's dark mode.
    colorScheme: null,
    locale: 'en-GB',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGS,
    },
  },
  projects: [
    {name: 'acceptance', testDir: 'test/acceptance'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: {
    command: 'node dev/serve.mjs --static',
    url: baseURL,
    env: {PREVIEW_PORT: String(port), LIMITS_PORT: '0'},
    timeout: 120000,
  },
});
