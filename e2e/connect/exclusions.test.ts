import { button, expect, test } from '../screens/fixtures';
import { accessibilityFaults, layoutFaults } from '../screens/inspect';
import { heading, openApp } from '../support/app';

test("a search in Blocked leads to an entry made elsewhere, which goes from Google's list", async ({ page, shop }) => {
  const { account, person } = await shop.connect();
  for (const value of ['203.0.113.0/24', '198.51.100.1', '198.51.100.2']) account.exclude(value);
  const search = page.getByRole('searchbox').filter({ visible: true });

  await openApp(page, shop.user, '/blocked');
  await search.fill('203.0.113.7');
  await expect(page.getByText('203.0.113.0/24 was excluded outside Clickweir')).toBeVisible();
  await button(page, 'Open list').click();
  await expect(heading(page, "Google's list")).toBeVisible();
  await expect(page.getByTestId('exclusion')).toHaveCount(1);
  await button(page, 'Remove 203.0.113.0/24').click();
  await button(page, 'Remove').click();
  await expect(page.getByText("203.0.113.0/24 was removed from Google's list")).toBeVisible();

  await search.fill('');
  await expect(page.getByText('2 added outside Clickweir', { exact: true })).toBeVisible();
  expect([...(await layoutFaults(page)), ...(await accessibilityFaults(page))]).toEqual([]);
  for (const [readOnly, answer] of [
    [true, 'This login can only read the ad account'],
    [false, 'Removed: 2'],
  ] as const) {
    person.readOnly = readOnly;
    await button(page.getByRole('main'), 'Remove them all').click();
    await button(page.getByRole('dialog'), 'Remove them all').click();
    await expect(page.getByText(answer).first()).toBeVisible();
  }
  expect(account.excluded()).toEqual([]);
});

test('a block, its visitor and the allowlist each say what keeps an address excluded', async ({
  page,
  stack,
  shop,
}) => {
  const { account } = await shop.connect();
  account.exclude('203.0.113.0/24');
  await shop.fakeClick({ ip: '203.0.113.9' });
  await expect.poll(() => account.excluded()).toHaveLength(2);
  const outside = page.getByText('203.0.113.0/24 was excluded outside Clickweir').filter({ visible: true });

  await openApp(page, shop.user, '/blocked');
  await page.getByTestId('block').click();
  await expect(outside).toHaveCount(1);
  await page.getByText('See the visitor').click();
  await expect(page.getByText('Why this score')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(outside).toHaveCount(1);

  stack.google.faults.push({ answer: 'internalError.INTERNAL_ERROR', on: 'mutate', account });
  await shop.user.call('createAllowlistEntry', { body: { domainId: shop.domainId, kind: 'ip', value: '203.0.113.9' } });
  await page.goto('/allowlist');
  await expect(page.getByText('203.0.113.9 stays excluded until Google Ads confirms its removal.')).toBeVisible();
  await expect(outside).toHaveCount(1);
});
