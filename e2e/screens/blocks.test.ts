import type { Fault } from '../../dev/stand-ins/google';
import { openApp } from '../support/app';
import { button, chip, expect, expectTiles, swipeLeft, test } from './fixtures';

test('acceptance check 4: auto-block sync', async ({ page, stack, shop }) => {
  const { account } = await shop.connect();
  // Google asks us to wait, so that the block can be seen before it is synced.
  const quota = { rateScope: 'ACCOUNT', retryDelay: '1s' } as const;
  const busy: Fault = { answer: 'quotaError.RESOURCE_TEMPORARILY_EXHAUSTED', on: 'mutate', account, quota };
  stack.google.faults.push(busy);
  await shop.fakeClick({ ip: '203.0.113.9' });

  await openApp(page, shop.user, '/blocked');
  const row = page.getByTestId('block');
  await expect(row).toHaveText(/^203\.0\.113\.9Auto · .*Pending$/);
  expect(account.excluded()).toEqual([]);

  busy.times = 0;
  await expect(row).toHaveText(/^203\.0\.113\.9Auto · .*Synced$/);
  expect(account.excluded()).toEqual(['203.0.113.9']);
});

test('acceptance check 5: range validation', async ({ page, shop }) => {
  await openApp(page, shop.user, '/blocked');
  await button(page, 'Add block').click();
  await page.getByRole('tab', { name: 'Range' }).click();
  await page.getByLabel('IP range').fill('198.51.100.0/16');
  await button(page, 'Block').click();

  await expect(page.getByRole('alert')).toContainText('/24');
  await expect(page.getByLabel('IP range')).toHaveAttribute('aria-invalid', 'true');
  expect(await shop.blocks()).toEqual([]);

  await page.getByLabel('IP range').fill(' 198.51.100.* ');
  await button(page, 'Block').click();
  await expect(page.getByTestId('block')).toHaveText(/^198\.51\.100\.0\/24Manual.*Waiting for a Google Ads account/);
  await chip(page, 'IPs').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('acceptance check 6: offline unblock', async ({ page, context, shop }) => {
  const { account } = await shop.connect();
  await shop.user.call('createBlock', { body: { domainId: shop.domainId, kind: 'ip', value: '203.0.113.9' } });
  await expect.poll(shop.blocks).toMatchObject([{ syncState: 'synced' }]);
  await openApp(page, shop.user, '/blocked');
  const row = page.getByTestId('block');
  await expect(row).toContainText('Synced');
  await expect(page.getByText('1 of 500')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/^Offline · as of /)).toBeVisible();
  await swipeLeft(row);
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Unblock').click();
  await expect(row).toContainText('Removing');
  await expect(page.getByText('1 change waiting')).toBeVisible();
  expect(account.excluded()).toEqual(['203.0.113.9']);

  await context.setOffline(false);
  await expect(page.getByText('Nothing is blocked')).toBeVisible();
  expect(account.excluded()).toEqual([]);
});

test('a new block is in view, though the list was filtered and scrolled', async ({ page, shop }) => {
  const ranges = Array.from({ length: 20 }, (_, index) => `2001:db8:${index}::/64`);
  await shop.user.call('importBlocks', { query: { domainId: shop.domainId }, body: ranges.join('\n') });
  await openApp(page, shop.user, '/blocked');
  const rows = page.getByTestId('block');
  await rows.first().waitFor();
  await chip(page, 'Ranges').click();
  await rows.first().hover();
  await page.mouse.wheel(0, 800);
  await expect(chip(page, 'Ranges')).not.toBeInViewport();

  await button(page, 'Add block').click();
  await page.getByLabel('IP address').fill('203.0.113.9');
  await button(page, 'Block').click();
  await expect(rows.filter({ hasText: '203.0.113.9' })).toBeInViewport();
});

test('a duplicate names the block in the way, and an auto one can be made permanent', async ({ page, shop }) => {
  await shop.fakeClick({ ip: '203.0.113.9' });
  await openApp(page, shop.user, '/blocked/add');
  await page.getByLabel('IP address').fill('203.0.113.9');
  await button(page, 'Block').click();
  await expect(page.getByText('The auto block 203.0.113.9 already covers this')).toBeVisible();

  await button(page, 'Make it permanent').click();
  await page.getByTestId('block').filter({ hasText: 'Manual' }).click();
  await expect(page.getByRole('dialog')).toContainText('When you unblock it');

  await button(page, 'Unblock').click();
  await expect.poll(shop.blocks).toEqual([]);
});

test('"Add my current address" keeps my own clicks from being blocked', async ({ page, shop }) => {
  await page.setExtraHTTPHeaders({ 'X-Forwarded-For': '198.51.100.77' });
  await openApp(page, shop.user, '/allowlist');
  await page.getByRole('button', { name: 'Add my current address' }).click();
  await expect(page.getByTestId('allowed')).toContainText('198.51.100.77');
  await shop.fakeClick({ ip: '198.51.100.77' });
  expect(await shop.blocks()).toEqual([]);

  await button(page, 'Add to allowlist').click();
  await page.getByLabel('IP address').fill('192.0.2.0/24');
  await page.getByLabel('Note (optional)').fill('The agency');
  await button(page, 'Always allow').click();
  await button(page, 'Remove 198.51.100.77').click();
  await button(page, 'Remove').click();
  await expect(page.getByTestId('allowed')).toHaveText([/^192\.0\.2\.0\/24The agency/]);
});

const importList = (shop, values: string[]) =>
  shop.user.call('importBlocks', { query: { domainId: shop.domainId }, body: values.join('\n') });

test('an import is previewed, names what does not fit, and can be undone', async ({ page, shop }) => {
  const { account } = await shop.connect();
  await shop.fakeClick({ ip: '203.0.113.9' });
  await openApp(page, shop.user, '/blocked/import');
  const list = Array.from({ length: 420 }, (_, index) => `deny 2001:db8::${index + 1};`);
  await page.getByLabel('Paste a list').fill([...list, 'allow 198.51.100.7;'].join('\n'));
  await button(page, 'Preview import').click();
  await expectTiles(page, { 'To add': '420', 'To skip': '1' });
  await expect(page.getByText('20 do not fit in Google Ads')).toBeVisible();
  expect(await shop.blocks()).toHaveLength(1);

  await button(page, 'Import 420 blocks').click();
  await expect.poll(() => account.excluded().length).toBe(401);
  await button(page, 'Undo import').click();
  await button(page, 'Undo').click();
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.9']);
});

test('several blocks are selected and removed at once, also offline', async ({ page, context, shop }) => {
  await importList(shop, ['203.0.113.1', '203.0.113.2', '203.0.113.3', '198.51.100.7']);
  await openApp(page, shop.user, '/blocked');
  await page.getByLabel('Search addresses and notes').fill('203.0.113.*');
  await expect(page.getByTestId('block')).toHaveCount(3);
  await context.setOffline(true);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: '203.0.113.2' }).click();
  await button(page, 'Unblock 2').click();
  await button(page.getByRole('dialog'), 'Unblock').click();
  await expect(page.getByTestId('block').filter({ hasText: 'Removing' })).toHaveCount(2);

  await context.setOffline(false);
  const values = async () => (await shop.blocks()).map(({ value }) => value).sort();
  await expect.poll(values).toEqual(['198.51.100.7', '203.0.113.2']);
});

test('a link opens its block, however far down the list it is', async ({ page, shop }) => {
  await shop.fakeClick({ ip: '203.0.113.9' });
  const [{ id }] = await shop.blocks();
  await importList(
    shop,
    Array.from({ length: 250 }, (_, host) => `198.51.100.${host}`),
  );
  await openApp(page, shop.user, `/blocked?blockId=${id}&state=pending`);
  await expect(page.getByRole('dialog')).toContainText('203.0.113.9');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(chip(page, 'Pending')).toBeChecked();
});

test('allowing one address of a blocked /64 asks first', async ({ page, shop }) => {
  await importList(shop, ['2001:db8::/64']);
  await openApp(page, shop.user, '/allowlist');
  await button(page, 'Add to allowlist').click();
  await page.getByLabel('IP address').fill('2001:db8::7');
  await button(page, 'Always allow').click();
  await expect(page.getByText('takes 64 slots')).toBeVisible();
  expect(await shop.blocks()).toHaveLength(1);
  await button(page, 'Split and allow').click();
  await expect(page.getByTestId('allowed')).toContainText('2001:db8::7');
});

test('unblocking a visitor asks about a permanent block, and offline its row stops saying Blocked', async ({
  page,
  context,
  shop,
}) => {
  await shop.connect();
  await shop.fakeClick({ ip: '203.0.113.9' });
  const [visitor] = (await shop.user.call('listVisitors', { query: { domainId: shop.domainId, q: '203.0.113.9' } }))
    .items;
  await importList(shop, [visitor.ip, visitor.deviceFingerprint]);
  await expect.poll(shop.blocks).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
  await openApp(page, shop.user, '/visitors');
  const row = page.getByTestId('visitor').filter({ hasText: visitor.ip });
  await expect(row).toContainText('Blocked');
  await row.click();
  await button(page, 'Unblock').click();
  await expect(page.getByRole('dialog')).toContainText('your permanent block of 203.0.113.9');
  await expect(page.getByRole('dialog')).toContainText('the block on its device');

  await context.setOffline(true);
  await button(page.getByRole('dialog'), 'Unblock').click();
  await button(page, 'Back').click();
  await expect(row).toContainText('Unblocking');
  await expect(row).not.toContainText('Blocked');
});
