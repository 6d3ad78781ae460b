import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { filter, map, times } from 'lodash-es';
import { DAY, shift } from '../../server/src/core/clock';
import { flushTotals } from '../../server/src/protection/rollups/flush';
import { addSessions, session } from '../../server/test/rollups/store-sessions';
import { openApp } from '../support/app';
import { button, expect, expectTiles, test } from './fixtures';

const filterChip = (page: Page, label: string) => button(page, `Remove filter ${label}`);
const link = (page: Page, name: string) => page.getByRole('link', { name });

for (const [size, device] of Object.entries({
  phone: {},
  desktop: { viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false },
})) {
  test.describe(`on a ${size}`, () => {
    test.use(device);

    test("a spike's cause is found and blocked within five taps of its alert", async ({ page, shop, stack }) => {
      const usual = times(200, (number) => session(shop.domainId, shift(new Date(), -3 * DAY), { fake: number < 6 }));
      await addSessions(stack.deps, usual);
      for (const ip of ['203.0.113.1', '203.0.113.2']) await shop.click({ ip });
      await shop.fakeClick({ ip: '198.51.100.7' });
      const attackers = times(12, (number) => `73.${number}.8.9`);
      for (const ip of attackers) await shop.fakeClick({ ip, url: `/?gclid=${ip}&cw_net=d&cw_plc=games.example` });
      // After a burst the totals may trail by three seconds, and the alerts are checked only once here.
      await flushTotals(stack.deps, shop.domainId);
      await stack.runJob('checkAlerts');
      await expect.poll(() => shop.user.call('getUnreadCount')).toEqual({ unread: 2 });

      await openApp(page, shop.user, '/notifications');
      await page.getByText('Most of the rise came from the placement “games.example”').click();
      await expectTiles(page, { 'Fake clicks': '13' });
      await button(page, 'games.example, 12 fake of 12 ad clicks').click();
      await expectTiles(page, { 'Fake clicks': '12' });
      await button(page, 'Select all').click();
      await button(page, 'Block').click();
      await button(page.getByRole('dialog', { name: 'Block 12 addresses?' }), 'Block').click();

      await expect(page.getByText('12 addresses added to your blocks.')).toBeVisible();
      expect(map(filter(await shop.blocks(), { source: 'manual' }), 'value').sort()).toEqual(attackers.sort());
    });
  });
}

test('rows and chart points open their clicks, whose filters combine and live in the address', async ({
  page,
  shop,
}) => {
  const keyword = 'red%20shoes & +hats (50%)';
  await shop.fakeClick({ ip: '95.216.7.1', keyword });
  await shop.click({ ip: '73.1.8.9', keyword });
  await shop.click({ ip: '73.2.8.9', url: '/?gclid=bare' });

  await openApp(page, shop.user, '/dashboard');
  await link(page, 'Finland').click();
  await expect(filterChip(page, 'Country: Finland')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('slider').press('ArrowRight');
  await link(page, 'See the clicks').click();
  await expectTiles(page, { 'Ad clicks': '0' });
  await button(page, 'Clear filters').click();
  await expectTiles(page, { 'Ad clicks': '3' });

  await page.goto('/keywords');
  await page
    .getByTestId('keyword')
    .filter({ hasText: /no keyword/i })
    .click();
  await expect(page.getByTestId('click')).toHaveText([/73\.2\.8\.9/]);
  await button(page, 'Back').click();
  await page.getByTestId('keyword').filter({ hasText: keyword }).click();
  await expectTiles(page, { 'Ad clicks': '2' });
  await page.getByTestId('click').filter({ hasText: '95.216.7.1' }).click();
  await link(page, 'ISP').click();
  await page.getByRole('searchbox').fill('95.216');
  await expect(page).toHaveURL(/q=95\.216/);

  await page.reload();
  await expect(filterChip(page, `Keyword: ${keyword}`)).toBeVisible();
  await expectTiles(page, { 'Ad clicks': '1' });
  await page.getByRole('button', { name: 'Remove filter ISP: Hetzner' }).click();
  await page.getByRole('searchbox').clear();
  await expectTiles(page, { 'Ad clicks': '2' });

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: '95.216.7.1' }).click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  const [, ...rows] = (await readFile(await file.path(), 'utf8')).trim().split('\n');
  expect(rows).toEqual([expect.stringContaining('95.216.7.1')]);
  await expect(page.getByText('Blocked now')).toBeVisible();
  await button(page, 'Allow').click();
  await button(page.getByRole('dialog'), 'Allow').click();
  await expect(page.getByText('1 address allowed.')).toBeVisible();
  await expect(page.getByText('Blocked now')).toBeHidden();
});
