import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/support/installation';
import { button, expect, expectTiles, test } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';

/** The next POST to this path takes effect, and its answer never arrives. */
function loseAnswer(page: Page, path: string) {
  let isLost = false;
  return page.route(`**/api${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.continue();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('Edit domain keeps what another device changed, and follows it', async ({ page, shop }) => {
  const params = { id: shop.domainId };
  const moveTo = (hostname: string) => shop.user.call('updateDomain', { params, body: { hostname } });
  await openApp(page, shop.user, `/domains/${shop.domainId}`);
  await field(page, 'Display name').fill('Renamed');
  await moveTo('second.example');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(field(page, 'Site address')).toHaveValue('second.example');

  await moveTo('third.example');
  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  expect((await sent).postDataJSON()).toEqual({ displayName: 'Renamed' });
  await expect(field(page, 'Site address')).toHaveValue('third.example');
  await expect(button(page, 'Save')).toBeHidden();
});

test('saving one rule keeps the rule that another device set', async ({ page, shop }) => {
  const params = { id: shop.domainId };
  await openApp(page, shop.user, '/rules');
  await page.getByRole('switch', { name: 'Treat VPNs as fake' }).click();
  await shop.user.call('updateDomain', { params, body: { rules: { countries: ['BR'] } } });
  await button(page, 'Review and save').click();
  await button(page, 'Save').click();
  const rules = { countries: ['BR'], vpnIsFake: true };
  await expect.poll(() => shop.user.call('getDomain', { params })).toMatchObject({ rules });
});

test('adding a country keeps the one that another device added', async ({ page, shop }) => {
  const params = { id: shop.domainId };
  const serve = (countries: string[]) => shop.user.call('updateDomain', { params, body: { rules: { countries } } });
  await serve(['BR']);
  await openApp(page, shop.user, '/rules');
  await page.getByRole('button', { name: /Brazil/ }).click();
  await page.getByRole('checkbox', { name: 'Argentina' }).click();
  await button(page, 'Done').click();
  await button(page, 'Review and save').click();
  await serve(['BR', 'PT']);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await shop.user.call('getDomain', { params })).rules.countries).toEqual(['AR', 'BR', 'PT']);
  await expect(page.getByText('Argentina, Brazil, Portugal')).toBeVisible();
});

test('a switch that is flipped and flipped back ends as it was, though the first call is slow', async ({
  page,
  shop,
}) => {
  await openApp(page, shop.user, '/settings');
  let answered = 0;
  await page.route(`**/api/domains/${shop.domainId}`, async (route) => {
    if (!route.request().postDataJSON().autoBlock) await sleep(800);
    await route.fulfill({ response: await route.fetch() });
    answered += 1;
  });
  await page.getByRole('switch', { name: 'Auto-block' }).dblclick({ delay: 60 });
  await expect.poll(() => answered).toBe(2);
  expect(await shop.user.call('getDomain', { params: { id: shop.domainId } })).toMatchObject({ autoBlock: true });
});

test('Add domain goes on after a lost answer', async ({ page, stack }) => {
  await loseAnswer(page, '/domains');
  await openApp(page, await stack.addUser());
  await button(page, 'Add your first domain').click();
  await field(page, 'Site address').fill('shop.example');
  await field(page, 'Display name').fill('Shop');
  await button(page, 'Continue').click();
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, 'Copy snippet')).toBeVisible();
});

test('an import reports what it added after a lost answer', async ({ page, shop }) => {
  await openApp(page, shop.user, '/blocked/import');
  await page.getByLabel('Paste a list').fill('203.0.113.1\n203.0.113.2');
  await button(page, 'Preview import').click();
  await button(page, 'Import 2 blocks').waitFor();
  await loseAnswer(page, '/blocks/import?*');
  await button(page, 'Import 2 blocks').click();
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible();
  await button(page, 'Import 2 blocks').click();
  await expectTiles(page, { Added: '2', Skipped: '0' });
});

test('Change password says that it took effect after a lost answer', async ({ page, shop }) => {
  await loseAnswer(page, '/me/password');
  await openApp(page, shop.user, '/change-password');
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'New password').fill('second password');
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(heading(page, 'Settings')).toBeVisible();
});
