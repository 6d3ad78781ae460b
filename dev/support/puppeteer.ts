import type { LaunchOptions } from 'puppeteer-core';
import { findChromium, QUIET_BROWSER_ARGS } from './chromium';

/** As under Playwright, the sandbox is off: it cannot start as root or in most containers. */
export const CHROMIUM_ARGS = [...QUIET_BROWSER_ARGS, '--no-sandbox'];

export function puppeteerOptions(args: string[] = CHROMIUM_ARGS): LaunchOptions {
  return { executablePath: findChromium(), args: [...args] };
}
