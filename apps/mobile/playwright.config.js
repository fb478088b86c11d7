const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const previewPort = process.env.PREVIEW_PORT ?? '8091';
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
    encoding: 'utf8',
  }).trim();

module.exports = defineConfig({
  globalSetup: './tests/e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: `expo export dev --platform web && expo serve dev/dist --port ${previewPort}`,
    url: `http://localhost:${previewPort}`,
    // With PREVIEW_PORT set to a running `expo start dev`, tests use it and skip the export.
    reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
    { name: 'bench', testDir: 'tests/bench', timeout: 600_000 },
  ],
});
