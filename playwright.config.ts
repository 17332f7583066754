import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { EXPO_ENVIRONMENT } from './dev/scripts/expoEnvironment';
import { API_URL, IS_REUSING_DEV, PORT_OFFSET, PREVIEW_URL } from './e2e/support/environment';

// A cold Go or Metro build takes minutes on a small machine.
const BUILD_TIMEOUT_MS = 15 * 60_000;
// The headless shell is the lightest.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium(): string {
  try {
    const command = CHROMIUM_NAMES.map((name) => `command -v ${name}`).join(' || ');
    return execSync(command).toString().trim();
  } catch {
    throw new Error('The browser tests need `chromium` on PATH, or its path in CHROMIUM_PATH');
  }
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    // A browser hit-tests a tap again for its click, which misses a button on a sliding sheet.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: IS_REUSING_DEV
    ? undefined
    : [
        {
          name: 'server',
          command: 'go -C server run ./dev -temporary-database',
          cwd: __dirname,
          env: { DEV_PORT_OFFSET: String(PORT_OFFSET) },
          url: `${API_URL}/readyz`,
          timeout: BUILD_TIMEOUT_MS,
          // The server drops its database when it exits on a signal.
          gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
        },
        {
          name: 'app',
          command: 'npx expo export dev --platform web && npx tsx e2e/support/serveExport.ts',
          cwd: __dirname,
          env: EXPO_ENVIRONMENT,
          url: PREVIEW_URL,
          timeout: BUILD_TIMEOUT_MS,
        },
      ],
});
