import { addSessions, session } from '../../server/test/rollups/store-sessions';
import { openApp } from '../support/app';
import { button, chip, expect, test } from './fixtures';

test('a country that drops onto the next page is listed once, and is gone from another period', async ({
  page,
  stack,
  shop,
}) => {
  const click = (country: string, fake: boolean) => session(shop.domainId, new Date(), { country, fake });
  await addSessions(
    stack.deps,
    ['DE', 'DE', 'FR', 'IT', 'ES', 'PT', 'BR', 'JP'].map((country) => click(country, true)),
  );
  await openApp(page, shop.user, '/countries');
  await button(page, 'Sort by: Fake clicks').click();
  const sorted = page.waitForResponse(/by=country.*sort=fraudRate/);
  await chip(page, 'Fraud rate').click();
  await sorted;
  const germany = page.getByRole('listitem').filter({ hasText: 'Germany' });
  await expect(germany).toContainText('100.0%');

  await addSessions(stack.deps, [click('DE', false), click('DE', false)]);
  await button(page, 'Show more').click();
  await expect(germany).toHaveText([/50\.0%/]);
  await chip(page, 'Yesterday').click();
  await expect(germany).toHaveCount(0);
});

test('Ads says what a rate divides, keeps long amounts readable, and keeps its sort offline', async ({
  page,
  context,
  shop,
}) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await shop.connect({ clicks: 100, impressions: 1000, costMicros: 123_456_789e6 });
  await shop.fakeClick({});
  await shop.click({ ip: '2001:db8:1::1' });
  await shop.click({ ip: '2001:db8:2::1', campaignId: '9' });
  await openApp(page, shop.user, '/ads');
  await expect(page.getByRole('group', { name: 'Locks and keys' })).toContainText(
    'Fraud rate50.0%1 fake of 2 ad clicks',
  );
  const unreadable = (amounts: HTMLElement[]) =>
    amounts.map((amount) => {
      const { fontSize, lineHeight } = getComputedStyle(amount);
      return parseFloat(fontSize) < 13 || amount.offsetHeight > parseFloat(lineHeight);
    });
  await expect.poll(() => page.getByText('$123,456,789.00').evaluateAll(unreadable)).toEqual([false, false]);

  await context.setOffline(true);
  await button(page, 'Highest first').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Lowest first').click();
  await expect(page.getByRole('group', { name: 'Locks and keys' })).toBeVisible();
});

test('a period chosen on one tab is in sight on the next', async ({ page, shop }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, shop.user, '/reports');
  for (const period of ['This Month', 'Today']) {
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await chip(page, period).click();
    await page.getByRole('tab', { name: 'Reports' }).click();
    await expect(chip(page, period)).toBeInViewport({ ratio: 1 });
  }
});

test('figures that wait for a hanging call say how old they are', async ({ page, shop }) => {
  await openApp(page, shop.user, '/reports');
  await expect(page.getByRole('group', { name: 'Site visits' })).toBeVisible();
  await page.getByRole('tab', { name: 'Visitors' }).click();
  let answer = (): void => undefined;
  const hanging = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/\/api\/reports/, (route) => hanging.then(() => route.continue()));

  await page.getByRole('tab', { name: 'Reports' }).click();
  const strip = page
    .getByText(/^Refreshing · as of \d/)
    .filter({ visible: true })
    .last();
  await expect(strip).toBeVisible({ timeout: 8000 });
  answer();
  await expect(strip).toBeHidden();
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'Europe/Lisbon' });

  test('a click has one time, its zone is named, and its site reads as people write it', async ({ page, shop }) => {
    await shop.fakeClick({ ip: '203.0.113.9' });
    const body = { timeZone: 'America/Sao_Paulo', hostname: 'açaí.com.br' };
    await shop.user.call('updateDomain', { params: { id: shop.domainId }, body });
    await openApp(page, shop.user, '/ledger');
    await expect(button(page, 'açaí.com.br, switch domain')).toBeVisible();
    await expect(page.getByText('Time zone: Sao Paulo (GMT-3)')).toBeVisible();

    const click = page.getByTestId('click');
    const [time] = /\d+:\d\d\s[AP]M GMT-3/.exec(await click.innerText())!;
    await click.click();
    await button(page, 'See the visitor').click();
    await expect(page.getByTestId('session')).toContainText(time);
  });
});
