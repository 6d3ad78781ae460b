import { sendHit } from '../../dev/support/hits';
import { button, expect, test } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';

test('acceptance check 1: first domain', async ({ page, context, stack }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await stack.addUser();
  await openApp(page, user);
  await button(page, 'Add your first domain').click();

  await field(page, 'Site address').fill('my shop');
  await field(page, 'Display name').fill('Shop');
  await button(page, 'Continue').click();
  await expect(field(page, 'Site address')).toHaveAccessibleDescription(/Enter your site's address/);
  await field(page, 'Site address').fill('shop.example');
  await button(page, 'Continue').click();

  await button(page, 'Copy snippet').click();
  const [domain] = (await user.call('listDomains')).items;
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(domain.snippet);
  await page.getByRole('radio', { name: 'Tag Manager' }).click();
  await button(page, 'Copy snippet').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(`?site=${domain.siteKey}`);
  await button(page, 'Verify').click();
  await expect(page.getByText('Waiting for the first visit')).toBeVisible();

  await sendHit(stack.url, domain);
  await expect(page.getByText('shop.example is verified')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Connect Google Ads')).toBeVisible();
  await button(page, 'Open Dashboard').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page).toHaveURL('/dashboard');
});

test('Domains shows every domain at a glance, trouble first, and switches between them', async ({ page, shop }) => {
  await shop.connect({ clicks: 4, impressions: 100, costMicros: 8_000_000 });
  await Promise.all([1, 2, 3].map((host) => shop.click({ ip: `198.51.100.${host}` })));
  await shop.fakeClick({ ip: '203.0.113.9' });
  await shop.user.addDomain({ hostname: 'new.example', displayName: 'New client' });
  await openApp(page, shop.user, '/domains');

  const cards = page.getByRole('group', { name: /\.example$/ });
  await expect(cards).toHaveText([/New client.*Not verified/, /Shop.*All good.*Fraud rate25\.0%Spent on fakes\$2\.00/]);
  await page.getByRole('switch', { name: 'Protection of shop.example' }).click();
  await expect(cards.filter({ hasText: 'shop.example' })).toContainText('Protection off');

  await page.getByRole('button', { name: /New client/ }).click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page.getByRole('button', { name: /new\.example/ })).toBeVisible();
});

test('a domain is edited and deleted, and typed text is not lost without a question', async ({ page, shop }) => {
  await shop.user.addDomain({ hostname: 'other.example', displayName: 'Other' });
  await openApp(page, shop.user, '/domains');
  await button(page, 'Edit other.example').click();
  await field(page, 'Site address').fill('https://WWW.Shop.Example/path ');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('You have already added this domain.');

  await field(page, 'Site address').fill('https://WWW.Outlet.Example/');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('são paulo');
  await page.getByRole('radio', { name: 'America/Sao Paulo' }).click();
  await button(page, 'Save').click();
  await expect(field(page, 'Site address')).toHaveValue('outlet.example');
  expect((await shop.user.call('listDomains')).items[1].timeZone).toBe('America/Sao_Paulo');

  await button(page, 'Delete domain').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('group', { name: /\.example$/ })).toHaveText([/shop\.example/]);
});

test('deleting a domain whose connection is dead shows what would be left behind', async ({ page, stack, shop }) => {
  const google = await shop.connect();
  await shop.fakeClick({ ip: '203.0.113.9' });
  await expect.poll(shop.blocks).toMatchObject([{ syncState: 'synced' }]);
  stack.google.revoke(google.person);
  await shop.fakeClick({ ip: '198.51.100.9' });
  await expect.poll(shop.blocks).toMatchObject([{ syncReason: 'connection_expired' }, {}]);

  await openApp(page, shop.user, `/domains/${shop.domainId}`);
  await button(page, 'Delete domain').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Some changes would stay' })).toContainText('203.0.113.9');
  await button(page, 'Delete anyway').click();
  await expect(button(page, 'Add your first domain')).toBeVisible();
});
