import { availableParallelism } from 'node:os';
import { defineConfig, devices } from '@playwright/test';
import { findChromium, QUIET_BROWSER_ARGS } from './dev/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: Math.min(3, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...devices['Pixel 7'],
    // Software rendering at the phone's real density would take most of the run.
    deviceScaleFactor: 1,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: [...QUIET_BROWSER_ARGS, '--disable-gpu'] },
  },
});
