import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const environment: Record<string, string | undefined> = process.env;

const PREVIEW_URL = 'http://localhost:8081';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is none, which selects Playwright's own Chromium. */
function findChromiumPath(): string | undefined {
  const directories = (environment.PATH ?? '').split(path.delimiter);
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((candidatePath) => existsSync(candidatePath));
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: environment.CI !== undefined,
  workers: 1,
  reporter: 'list',
  // The first page load waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 1280, height: 900 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: environment.CHROMIUM_PATH ?? findChromiumPath() },
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 120_000,
    // Headless mode skips the download of React Native DevTools.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
