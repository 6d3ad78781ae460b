import { button, chip, expect, expectTiles, test } from '../screens/fixtures';
import { heading, openApp } from '../support/app';

test('after a restart a cached screen draws without the network, and says "as of" once calls time out', async ({
  page,
  shop,
}) => {
  await shop.fakeClick({ ip: '203.0.113.9' });
  await page.clock.install();
  await openApp(page, shop.user, '/dashboard');
  await expectTiles(page, { 'Fraud rate': '100.0%' });

  await expect(page).toHaveURL('/dashboard');
  await page.route('**/api/**', () => undefined);
  await Promise.all([page.waitForRequest('**/api/dashboard?*'), page.reload()]);
  await expectTiles(page, { 'Fraud rate': '100.0%' });
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('status').filter({ hasText: /^Offline · as of/ })).toBeVisible();

  await chip(page, 'Today').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('The server took too long to answer.')).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(25_000);
  await expectTiles(page, { 'Fraud rate': '100.0%' });
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('a queued block survives a restart, and is undone with the reason when refused', async ({ page, shop }) => {
  await openApp(page, shop.user, '/blocked');
  await button(page, 'Add block').first().click();
  await page.route('**/api/blocks', (route) => route.abort());
  await page.getByRole('textbox', { name: 'IP address' }).fill('203.0.113.50');
  await page.getByRole('textbox', { name: 'IP address' }).press('Enter');
  await expect(page).toHaveURL('/blocked');
  await page.reload();
  await expect(page.getByText('203.0.113.50', { exact: true })).toBeVisible();

  await shop.user.call('createAllowlistEntry', {
    body: { domainId: shop.domainId, kind: 'ip', value: '203.0.113.50' },
  });
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('dialog')).toContainText(/203\.0\.113\.50 was not added.*on your allowlist/);
  await button(page, 'OK').click();
  await expect(page.getByText('203.0.113.50')).toHaveCount(0);
});

test('a failed save moves its switch back, and a 401 returns to Sign in', async ({ page, context, shop }) => {
  await openApp(page, shop.user, '/settings');
  const autoBlock = page.getByRole('switch', { name: 'Auto-block' });
  await expect(autoBlock).toBeChecked();
  await context.setOffline(true);
  await autoBlock.click();
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await expect(autoBlock).toBeChecked();

  await shop.user.call('logout');
  await context.setOffline(false);
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
});
