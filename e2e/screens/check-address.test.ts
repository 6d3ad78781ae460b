import { field, openApp } from '../support/app';
import { button, expect, test, textsFromTop } from './fixtures';

test('the keenest clicker is found and blocked with a note, and a check of its address lets it back in', async ({
  page,
  shop,
}) => {
  const { account } = await shop.connect();
  for (const ip of ['203.0.113.9', '203.0.113.9', '198.51.100.7']) await shop.click({ ip });

  await openApp(page, shop.user, '/visitors');
  await page.getByRole('tab', { name: 'Most ad clicks' }).click();
  const rows = page.getByTestId('visitor');
  await expect.poll(async () => (await textsFromTop(rows))[0]).toMatch(/203\.0\.113\.9.*2 ad clicks/);
  await button(page, 'Select').click();
  await rows.filter({ hasText: '203.0.113.9' }).click();
  await button(page, 'Block').click();
  await field(page, 'Note (optional)').fill('Perhaps a rival');
  await button(page.getByRole('dialog'), 'Block').click();
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.9']);
  account.exclude('203.0.113.0/24');

  await page.getByText('Check an address').click();
  await field(page, 'Their IP address').fill('My IP is 203.0.113.9.');
  await button(page, 'Check').click();
  await expect(page.getByText('203.0.113.9 cannot see your Google ads')).toBeVisible();
  await expect(page.getByTestId('block')).toContainText('Perhaps a rival');
  await button(page, 'Allow').click();
  await expect(page.getByTestId('exclusion')).toHaveText([/Added outside Clickweir/]);
  await button(page, 'Remove 203.0.113.0/24').click();
  await button(page, 'Remove').click();
  await expect(page.getByText("Nothing on Google's list covers 203.0.113.9")).toBeVisible();
  expect(account.excluded()).toEqual([]);
});
