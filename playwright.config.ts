import { defineConfig, devices } from '@playwright/test';
import { findChromium, QUIET_BROWSER_ARGS } from './dev/support/chromium';

const DISABLED_FEATURES = [
  // Each test opens a new window, for which these start two renderers that cost as much as the app's own.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last such list, so this one repeats what these tests need of Playwright's.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];
const args = [...QUIET_BROWSER_ARGS, '--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`];

export default defineConfig({
  testDir: 'e2e',
  // Also on two cores, since a test waits much of its time for frames and jobs.
  workers: 3,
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
    launchOptions: { executablePath: findChromium(), args },
  },
});
