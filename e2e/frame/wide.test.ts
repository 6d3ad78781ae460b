import { range } from 'lodash-es';
import { moveTo } from '../../dev/support/browse-app';
import { sendClick } from '../../dev/support/hits';
import { button, expect, test } from '../screens/fixtures';
import { accessibilityFaults } from '../screens/inspect';
import { field, heading, openApp } from '../support/app';

const DESKTOP = { width: 1440, height: 900 };

test.use({ viewport: DESKTOP, isMobile: false, hasTouch: false });

test('twelve clients fit a desktop, and are sorted and opened by keyboard', async ({ page, stack }) => {
  const user = await stack.addUser({ plan: 'enterprise' });
  for (const client of range(1, 13)) {
    const domain = await user.addDomain({ hostname: `client${client}.example`, displayName: `Client ${client}` });
    const clicks = { 7: 3, 4: 2 }[client] ?? 1;
    await Promise.all(range(clicks).map((host) => sendClick(stack.url, domain, { ip: `198.51.100.${host + 1}` })));
  }
  await openApp(page, user, '/domains');

  const rows = page.getByRole('table', { name: 'Domains' }).getByRole('rowgroup').getByRole('row');
  await expect(
    rows.filter({ hasText: 'No Google Ads account' }).getByRole('img', { name: /^Ad clicks a day/ }),
  ).toHaveCount(12);
  await expect(rows.last()).toBeInViewport({ ratio: 1 });
  expect(await accessibilityFaults(page)).toEqual([]);

  const adClicks = page.getByRole('columnheader', { name: 'Ad clicks' });
  await adClicks.getByRole('button').focus();
  await page.keyboard.press('Enter');
  await expect(adClicks).toHaveAttribute('aria-sort', 'descending');
  await expect(rows.first()).toContainText('Client 7');
  await page.keyboard.press('Space');
  await expect(adClicks).toHaveAttribute('aria-sort', 'ascending');

  await page.getByRole('searchbox').fill('client');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.setViewportSize({ width: 1023, height: 900 });
  await expect(page.getByLabel('Shortcuts')).toHaveCount(0);
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('table')).toHaveCount(0);
  await page.setViewportSize(DESKTOP);
  await expect(page.getByRole('searchbox')).toHaveValue('client');

  await button(page, 'Savings').focus();
  for (const key of ['Tab', 'End', 'ArrowUp', 'Enter']) await page.keyboard.press(key);
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(button(page, 'client4.example, switch domain')).toBeVisible();
});

test('a long table sorts all its rows and mounts few, beside the rail', async ({ page, shop }) => {
  await Promise.all(range(100, 300).map((n) => shop.click({ ip: `2001:db8:${n}::1`, keyword: `keys ${n}` })));
  // A busy page is never idle, and must mount further rows all the same.
  await page.addInitScript('requestIdleCallback = () => 1');
  await openApp(page, shop.user, '/keywords');
  const rows = page.getByTestId('keyword');

  await button(page, 'Keyword').click();
  await expect(rows.first()).toContainText('keys 100');
  await button(page, 'Keyword').click();
  await button(page, 'keys 299').focus();
  const pressEnd = () => page.keyboard.press('End').then(() => page.locator(':focus').textContent());
  await expect.poll(pressEnd, { intervals: [0] }).toBe('keys 100');
  await expect.poll(() => rows.count()).toBeLessThan(120);

  await page.getByRole('tab', { name: 'Visitors' }).click();
  await expect(page).toHaveURL('/visitors');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('link', { name: 'Domains' }).click();
  await button(page, 'Edit shop.example').click();
  await field(page, 'Display name').fill('Not saved');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Reports')).toBeVisible();
});

test('the rail marks where a screen belongs, however it was reached', async ({ page, shop }) => {
  const marked = page.getByRole('navigation').locator('[aria-selected=true], [aria-current=page]');
  await openApp(page, shop.user, '/client-report');
  await expect(marked).toHaveText(['Reports']);
  await page.getByRole('tab', { name: 'Ads' }).click();
  await expect(marked).toHaveText(['Ads']);
  await moveTo(page, '/exports');
  await expect(marked).toHaveText(['Reports']);
});
