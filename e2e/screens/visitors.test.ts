import { execute } from '../../server/src/core/db/sql';
import { openApp } from '../support/app';
import { button, chip, expect, test } from './fixtures';

test('a visitor is found, explained, unblocked, blocked by device, allowed and erased', async ({ page, shop }) => {
  const { account } = await shop.connect({ clicks: 10, costMicros: 20e6 });
  await shop.fakeClick({ ip: '203.0.113.9', keyword: 'locksmith' });
  await openApp(page, shop.user, '/visitors');
  const rows = page.getByTestId('visitor');

  await page.getByRole('searchbox').fill('192.0');
  await expect(rows).toHaveText([/192\.0\.2\.1/]);
  await button(page, 'Clear').click();
  await chip(page, 'Flagged').click();
  await expect(rows).toHaveText([/203\.0\.113\.9.*Blocked/]);

  await rows.click();
  for (const text of ['High risk', '1 ad click cost about $2.00', 'Excluded in Google Ads']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByText(/^(Proxy|VPN|Tor|Relay|Anonymous|Hosting|Satellite): (no|unknown)$/)).toHaveCount(7);
  await page.getByTestId('session').click();
  await expect(page.getByRole('dialog')).toContainText(/locksmith.*Why this score.*\+\d+/);
  await button(page, 'Close').click();

  await button(page, 'Unblock').click();
  await expect.poll(() => account.excluded()).toEqual([]);
  await button(page, 'Block').click();
  await expect(page.getByRole('button', { name: 'By range' })).toContainText('203.0.113.0/24');
  await page.getByRole('button', { name: /^By device/ }).click();
  await expect(page.getByText('Device blocked')).toBeVisible();
  await expect.poll(shop.blocks).toMatchObject([{ kind: 'device', source: 'manual' }]);

  await page.getByRole('button', { name: 'Always allow' }).click();
  await expect(page.getByText('203.0.113.9 is on your allowlist.')).toBeVisible();

  await page.getByRole('button', { name: "Erase this visitor's data" }).click();
  await expect(page.getByRole('dialog')).toContainText('Its clicks leave your totals, the ledger and the refund pack.');
  await button(page, 'Erase').click();
  await expect(page.getByText('No one is flagged')).toBeVisible();
});

test('Visitors scrolls through 10,000 rows with a bounded number mounted', async ({ page, stack, shop }) => {
  // Copies of the shop's one visitor, each at an address of its own and a second older than the last.
  await execute(
    stack.deps.db,
    `insert into visitors (domain_id, id, ip, device_fingerprint, device_type, flags, risk_score, first_seen, last_seen)
     select domain_id, gen_random_uuid(), '2001:db8::'::inet + n, device_fingerprint, device_type, flags, n % 100,
            first_seen - n * interval '1 second', last_seen - n * interval '1 second'
       from visitors, generate_series(1, 10000) n
      where domain_id = $domainId`,
    { domainId: shop.domainId },
  );
  await openApp(page, shop.user, '/visitors');
  const rows = page.getByTestId('visitor');
  const lastAddress = `2001:db8::${(10_000).toString(16)}`;

  const { mostMounted, rowsHigh } = await rows.first().evaluate(async (row, last) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    const rowHeight = row.clientHeight;
    let most = 0;
    while (!list.textContent.includes(last)) {
      list.scrollTop = list.scrollHeight;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, list.querySelectorAll('[data-testid="visitor"]').length);
    }
    return { mostMounted: most, rowsHigh: list.scrollHeight / rowHeight };
  }, lastAddress);

  await expect(rows.filter({ hasText: lastAddress })).toBeVisible();
  expect(rowsHigh).toBeGreaterThan(10_000);
  expect(mostMounted).toBeGreaterThan(5);
  expect(mostMounted).toBeLessThan(60);
});
