import { defineConfig } from '@playwright/test';
import { findOnPath } from '../scripts/project.js';

/** Without one on PATH, Playwright uses its own. */
const executablePath = findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable');

export default defineConfig({
  testMatch: '**/*.spec.ts',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 60_000, toPass: { timeout: 90_000 } },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    actionTimeout: 60_000,
    launchOptions: { executablePath },
  },
});
