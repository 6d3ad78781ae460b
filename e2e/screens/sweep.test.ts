import type { Page } from '@playwright/test';
import { moveTo, untilLoaded } from '../../dev/support/browse-app';
import { openApp } from '../support/app';
import { screensOf } from '../support/screens';
import { expect } from './fixtures';
import { accessibilityFaults, layoutFaults } from './inspect';
import { everyScreenOf, test } from './seeded';

const SMALL_PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1280, height: 800 };
/** Rows that open a sheet. */
const OPENERS = /^(block|click|session)$/;

const SIGNED_IN = screensOf('(signed-in)');
const WITHOUT_ID = SIGNED_IN.filter((path) => !path.includes('[id]'));
const LAST = SIGNED_IN.findLast((path) => WITHOUT_ID.includes(path))!;

/** Inspects each screen, each of its segments and its rows' sheet, and gives what was wrong where. */
async function sweep(page: Page, paths: string[], inspect: (page: Page) => Promise<string[]>) {
  const faults: string[] = [];
  const note = (fault: string) => faults.push(`${new URL(page.url()).pathname}: ${fault}`);
  page.on('console', (message) => message.type() === 'error' && note(message.text()));
  page.on('pageerror', (error) => note(error.message));

  async function look() {
    await untilLoaded(page);
    (await inspect(page)).forEach(note);
  }

  for (const path of paths) {
    await moveTo(page, path);
    await look();
    expect(page.url()).toContain(path);
    if (await page.getByTestId(OPENERS).count()) {
      await page.getByTestId(OPENERS).first().click();
      await look();
      await page.keyboard.press('Escape');
    }
    for (const segment of (await page.getByRole('main').getByRole('tab').all()).slice(1)) {
      await segment.click();
      await look();
    }
  }
  return faults;
}

async function atBothWidths(page: Page) {
  const faults = [...(await layoutFaults(page)), ...(await accessibilityFaults(page))];
  await page.setViewportSize(DESKTOP);
  await untilLoaded(page);
  const wide = await layoutFaults(page);
  await page.setViewportSize(SMALL_PHONE);
  return [...faults, ...wide.map((fault) => `on a desktop, ${fault}`)];
}

test.use({ viewport: SMALL_PHONE, locale: 'pt-BR' });
test.slow();

test('every full screen holds in Portuguese at 320 px and on a desktop', async ({ page, seeded }) => {
  await openApp(page, seeded.user, LAST, 'pt-BR');
  expect(await sweep(page, await everyScreenOf(seeded), atBothWidths)).toEqual([]);
});

test('so does every screen before signing in', async ({ page }) => {
  await page.goto('/sign-up');
  expect(await sweep(page, [...screensOf('(auth)'), '/reset-password?token=unused'], atBothWidths)).toEqual([]);
});

test('every empty screen holds in English at 320 px', async ({ page, shop }) => {
  await openApp(page, shop.user, LAST, 'en');
  const paths = WITHOUT_ID.filter((path) => path !== '/connect/accounts');
  expect(await sweep(page, paths, layoutFaults)).toEqual([]);
});

test('a screen that could not load says so, and offers Retry', async ({ page, shop }) => {
  await page.route('**/api/visitors?*', (route) => route.fulfill({ status: 503 }));
  await openApp(page, shop.user, '/visitors', 'pt-BR');
  await expect(page.getByRole('heading', { name: 'Não foi possível carregar' })).toBeVisible();
  expect(await atBothWidths(page)).toEqual([]);
  await expect(page.getByRole('button', { name: 'Tentar de novo' })).toBeVisible();
});

test('the sweep sees what it looks for', async ({ page }) => {
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <p style="width: 30px; overflow: hidden">Dashboard</p>
    <p style="width: 30px; overflow-wrap: break-word; color: #ddd">Visitors</p>
    <p role="button">Block</p>`);
  expect(await layoutFaults(page)).toEqual(['clipped: Dashboard', 'split: Visitors', 'too small: Block']);
  expect(await accessibilityFaults(page)).toEqual([expect.stringContaining('color-contrast')]);
});
