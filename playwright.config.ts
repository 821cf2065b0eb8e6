import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { CONTRASTS, type Contrast } from './src/domain/settings';

const LIBRARY_PORT = 8765;
const PREVIEW_PORT = 8766;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const START_TIMEOUT_MILLISECONDS = 600_000;

export default defineConfig<{ appContrast: Contrast }>({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './test/e2e/support/build-preview.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('which chromium').toString().trim(),
    },
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e/flows' },
    ...CONTRASTS.map((contrast) => ({
      name: `screenshots-${contrast}`,
      testDir: 'test/e2e/screenshots',
      use: { appContrast: contrast },
    })),
  ],
  webServer: [
    {
      command: `tsx dev/serve-library.ts ${LIBRARY_PORT} ${PREVIEW_URL}`,
      port: LIBRARY_PORT,
      timeout: START_TIMEOUT_MILLISECONDS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo start dev --web --no-dev --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_LIBRARY_URL: `http://127.0.0.1:${LIBRARY_PORT}`, BROWSER: 'none' },
      port: PREVIEW_PORT,
      timeout: START_TIMEOUT_MILLISECONDS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
