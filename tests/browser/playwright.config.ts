import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export default defineConfig({
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results/browser',
  reporter: 'list',
  fullyParallel: true,
  workers: 4,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Moscow',
    // The page is fulfilled by the test, so Chromium treats its loopback frames and images as remote.
    permissions: ['local-network-access'],
    reducedMotion: 'reduce',
    launchOptions: { executablePath },
  },
});
