import { execSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const PREVIEW_PORT = Number(process.env.TEST_PREVIEW_PORT ?? 8083);

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim()
  );
}

/** The Playwright configuration that the journeys and the screenshots share. */
export const baseConfig = defineConfig({
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'build/playwright'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: `npx metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    cwd: ROOT_DIRECTORY,
    url: `http://127.0.0.1:${PREVIEW_PORT}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
