import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { combinedLine } from '../../dev/support/access-log';
import { apiClient } from '../../dev/support/api-client';
import { button, expect, expectTiles, test } from '../screens/fixtures';
import { field, openApp } from '../support/app';

const click = (ip: string, userAgent?: string) =>
  combinedLine({ at: new Date(Date.now() - 10 * 86_400_000), ip, target: `/?gclid=${crypto.randomUUID()}`, userAgent });
const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a log file').click();
  await (await chooser).setFiles({ name: 'access.log', mimeType: 'application/octet-stream', buffer });
}

test('a newcomer starts from a server log, and opens its fake clicks', async ({ page, stack }) => {
  const user = await stack.addUser();
  const domain = await user.addDomain();
  await openApp(page, user, `/setup?domainId=${domain.id}&step=snippet`);
  await row(page, 'Start from a server log').click();
  await choose(page, Buffer.from('day,clicks'));
  await expect(page.getByText(/not an access log.*nginx/)).toBeVisible();

  await choose(page, gzipSync([click('203.0.113.9', 'curl/8.5.0'), 'broken', click('198.51.100.7')].join('\n')));
  await expect(page.getByText('1 line could not be read: line 2.')).toBeVisible();
  await button(page, 'See the fake clicks').click();
  await expect(page.getByText('203.0.113.9')).toBeVisible();
  await expect(page.getByText('198.51.100.7')).toBeHidden();

  await page.goto('/dashboard');
  await expect(page.getByText('These figures come from the server log.')).toBeVisible();
  await expectTiles(page, { 'Fraud rate': '50.0%' });
});

test("a domain's page names a CDN, makes a server key, and shows when the log was heard", async ({
  page,
  stack,
  shop,
}) => {
  await openApp(page, shop.user, `/domains/${shop.domainId}`);
  await expect(row(page, 'Server log')).toContainText('Not heard from yet');
  await row(page, 'Proxy or CDN').click();
  await page.getByRole('switch', { name: 'Cloudflare' }).click();
  await field(page, "Other proxies' addresses").fill('my proxy');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter one address or range on each line')).toBeVisible();
  await field(page, "Other proxies' addresses").fill('192.0.2.0/24');
  await button(page, 'Save').click();
  await expect(row(page, 'Proxy or CDN')).toContainText('Cloudflare, 192.0.2.0/24');

  await row(page, 'Server key').click();
  await button(page, 'Create key').click();
  const server = apiClient(stack.url, await page.getByText(/^cw_server_/).innerText());
  const body = `${click('162.158.1.2', 'curl/8.5.0')} "203.0.113.9"`;
  await server.call('importLog', { query: { domainId: shop.domainId }, body });
  expect(await shop.blocks()).toMatchObject([{ value: '203.0.113.9' }]);
  await page.reload();
  await expect(row(page, 'Server log')).toContainText('Last heard from');
});
