import type { BrowserContext, Page } from '@playwright/test';
import { moveTo } from '../../dev/support/browse-app';
import { test as base, button, expect } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';

/** `tabs` are two tabs of one browser on the Blocked list, which has then gone offline. */
const test = base.extend<{ tabs: [Page, Page] }>({
  tabs: async ({ page, context, shop }, provide) => {
    await openApp(page, shop.user, '/blocked');
    const other = await context.newPage();
    await other.goto('/blocked');
    for (const tab of [page, other]) await tab.getByText('Nothing is blocked').waitFor();
    await context.setOffline(true);
    await provide([page, other]);
  },
});

async function block(tab: Page, address: string) {
  // A tab behind another draws one frame a second, and every click waits for two.
  await tab.bringToFront();
  await button(tab, 'Add block').first().click();
  await field(tab, 'IP address').fill(address);
  await button(tab, 'Block').click();
  await tab.getByTestId('block').filter({ hasText: address }).waitFor();
}

/** Collects the values of the new blocks that reach the server, from any tab. */
function watchSentBlocks(context: BrowserContext) {
  const sent: string[] = [];
  context.on('response', (response) => {
    const request = response.request();
    if (request.method() === 'POST' && request.url().endsWith('/api/blocks')) sent.push(request.postDataJSON().value);
  });
  return sent;
}

test('changes made offline in two tabs outlive both, and go out in order', async ({ tabs, context, shop }) => {
  const sent = watchSentBlocks(context);
  await block(tabs[0], '203.0.113.1');
  await block(tabs[1], '203.0.113.2');
  await block(tabs[0], '203.0.113.3');
  for (const tab of tabs) await tab.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect.poll(() => sent).toEqual(['203.0.113.1', '203.0.113.2', '203.0.113.3']);
  expect(await shop.blocks()).toHaveLength(3);
});

test('a tab sends what a closed one left, and can undo it', async ({ tabs: [closed, open], context, shop }) => {
  await block(closed, '203.0.113.1');
  await block(closed, '203.0.113.2');
  await closed.close();
  await open.getByTestId('block').filter({ hasText: '203.0.113.1' }).click();
  await button(open, 'Unblock').click();

  await context.setOffline(false);
  await expect.poll(shop.blocks).toMatchObject([{ value: '203.0.113.2' }]);
});

test('two open tabs apply each change once, and both tell of a refusal', async ({ tabs, context, shop }) => {
  await block(tabs[0], '203.0.113.1');
  await block(tabs[1], '203.0.113.2');
  await block(tabs[0], '203.0.113.3');
  await shop.user.call('createAllowlistEntry', { body: { domainId: shop.domainId, kind: 'ip', value: '203.0.113.3' } });

  await context.setOffline(false);
  for (const tab of tabs) {
    await expect(tab.getByRole('dialog').getByText(/was not added/)).toHaveText([/203\.0\.113\.3/]);
  }
  await tabs[1].bringToFront();
  await button(tabs[1], 'OK').click();
  for (const tab of tabs) {
    await expect(tab.getByRole('dialog')).toBeHidden();
    await expect(tab.getByTestId('block')).toHaveCount(2);
  }
  expect(await shop.blocks()).toHaveLength(2);
});

test("signing out in one tab drops every tab's changes", async ({ tabs: [leaving, other] }) => {
  await block(leaving, '203.0.113.1');
  await block(other, '203.0.113.2');
  await leaving.bringToFront();
  await moveTo(leaving, '/settings');
  await button(leaving, 'Sign out').click();
  await expect(leaving.getByRole('dialog')).toContainText('2 changes');
  await button(leaving.getByRole('dialog'), 'Sign out').click();

  await expect(heading(leaving, 'Welcome back')).toBeVisible();
  await expect(other.getByTestId('block')).toHaveCount(0);
  expect(await other.evaluate(() => JSON.stringify(localStorage))).not.toContain('203.0.113.');
});
