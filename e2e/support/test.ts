import { test as base } from '@playwright/test';
import puppeteer, { type Browser } from 'puppeteer-core';
import { CHROMIUM_ARGS, puppeteerOptions } from '../../dev/support/puppeteer';
import { startStack, type Stack } from '../../dev/support/stack';

export { expect } from '@playwright/test';

// Unlike a name under .localhost, this one is plain HTTP to the browser, without the features that need HTTPS.
const args = CHROMIUM_ARGS.map((arg) =>
  arg.replace('-rules=', '-rules=MAP shop.example 127.0.0.1, MAP *.translate.goog 127.0.0.1, '),
);

/**
 * Each worker has one installation: the real server and web build, and the stand-ins. Tests add users of their own.
 * Declare every worker fixture here. For a file with other ones, Playwright starts new workers, which load the server again.
 */
export const test = base.extend<object, { stack: Stack; chromium: Browser }>({
  stack: [
    async ({ browserName: _browserName }, provide) => {
      const stack = await startStack({ settings: { GOOGLE_DAILY_OPERATIONS: '1000000' } });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  chromium: [
    async ({ browserName: _browserName }, provide) => {
      const browser = await puppeteer.launch(puppeteerOptions([...args, '--disable-gpu', '--disable-3d-apis']));
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, provide) => provide(stack.url),
});
