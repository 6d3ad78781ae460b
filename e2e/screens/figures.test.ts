import { connections } from '../../server/src/protection/connections/model';
import { openApp } from '../support/app';
import { button, chip, expect, expectTiles, test, tile } from './fixtures';

const TODAY = { clicks: 150, impressions: 9000, invalidClicks: 18, costMicros: 300e6, conversions: 6 };
const YESTERDAY = { clicks: 50, impressions: 1000, invalidClicks: 2, costMicros: 50e6, conversions: 1.5 };

test('acceptance check 2: derived metrics', async ({ page, shop }) => {
  await shop.connect(TODAY, YESTERDAY);
  await openApp(page, shop.user, '/dashboard');

  await chip(page, '7 Days').click();
  await expectTiles(page, { Clicks: '200', Impressions: '10,000', 'Invalid clicks': '20', Conversions: '7.5' });
  await expectTiles(page, { CTR: '2.00%', 'Invalid rate': '10.00%', CPC: '$1.75', 'Fraud rate': '—' });
  await expect(page.getByText('Protected:')).toBeVisible();

  await tile(page, 'CTR').click();
  await expect(page.getByRole('dialog')).toContainText('200 ÷ 10,000 × 100 = 2.00%');
});

test('acceptance check 3: range switch', async ({ page, shop }) => {
  await shop.connect(TODAY, YESTERDAY, { clicks: 40, impressions: 1000, costMicros: 80e6 });
  await shop.fakeClick({ keyword: 'emergency locksmith' });
  await openApp(page, shop.user, '/dashboard');
  await expectTiles(page, { Clicks: '240', 'Fraud rate': '100.0%' });
  await expect(page.getByRole('link', { name: 'emergency locksmith' })).toBeVisible();

  await chip(page, 'Today').click();
  await expect(tile(page, 'Clicks'), 'an unfinished day shows no change').toHaveText('Clicks150');
  await expect(page.getByText(/^Google Ads · Shop · as of /)).toBeVisible();

  await chip(page, 'Yesterday').click();
  await expectTiles(page, { Clicks: '50', Impressions: '1,000', Conversions: '1.5', CTR: '5.00%', CPC: '$1.00' });
  await expectTiles(page, { 'Invalid clicks': '2', 'Invalid rate': '4.00%', 'Fraud rate': '—', Savings: '$0.00' });
  await expect(tile(page, 'Clicks')).toContainText('▲ 25%');
  await expect(tile(page, 'CPC')).toContainText('▼ 50%');
  await expect(page.getByText('No fake clicks in this period.')).toHaveCount(3);

  await page.getByRole('tab', { name: 'Ads' }).click();
  await expect(chip(page, 'Yesterday')).toBeChecked();
  await expect(page.getByRole('group', { name: 'Locks and keys' })).toContainText('$50.00');
});

test('acceptance check 7: keyword fraud rate', async ({ page, shop }) => {
  for (let host = 1; host <= 30; host += 1) await shop.click({ keyword: 'locksmith', ip: `2001:db8:${host}::1` });
  for (let host = 1; host <= 10; host += 1) await shop.fakeClick({ keyword: 'locksmith', ip: `203.0.113.${host}` });
  await shop.fakeClick({ keyword: 'spare key' });
  await openApp(page, shop.user, '/dashboard');

  await page.getByRole('link', { name: 'locksmith' }).click();
  const rows = page.getByTestId('keyword');
  await expect(rows.filter({ hasText: 'locksmith' })).toHaveText(/^locksmith25\.0%10 fake of 40 ad clicks$/);
  await expect(rows).toHaveText([/locksmith/, /spare key/]);

  await button(page, 'Sort by: Fake clicks').click();
  await chip(page, 'Fraud rate').click();
  await expect(rows).toHaveText([/spare key100\.0%/, /locksmith/]);
});

test('acceptance check 8: Meta locked', async ({ page, shop }) => {
  await shop.connect(TODAY);
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await openApp(page, shop.user, '/dashboard');

  await page.getByRole('tab', { name: 'Ads' }).click();
  await page.getByRole('tab', { name: 'Meta Ads' }).click();
  await expect(page.getByRole('heading', { name: 'Meta Ads is part of Enterprise' })).toBeVisible();

  await page.getByRole('tab', { name: 'Google Ads' }).click();
  await expect(page.getByRole('heading', { name: 'Locks and keys' })).toBeVisible();
  expect(asked).toContainEqual(expect.stringMatching(/\/api\/campaigns.*platform=google/));
  expect(asked.filter((url) => /\/api\/.*(meta|lead)/.test(url))).toEqual([]);
});

test('acceptance check 11: expired Google token', async ({ page, stack, shop }) => {
  const { person } = await shop.connect(TODAY, YESTERDAY);
  stack.google.revoke(person);
  // The server learns of it with its next call to Google.
  await shop.fakeClick({});
  await expect.poll(shop.blocks).toMatchObject([{ syncReason: 'connection_expired' }]);

  await openApp(page, shop.user, '/dashboard');
  await expect(page.getByRole('alert')).toContainText(/Google Ads access expired · as of .*\d:\d\d/);
  await expectTiles(page, { Clicks: '200', CTR: '2.00%' });
  await expect(page.getByText('Protected:')).toBeHidden();

  await button(page, 'Reconnect').click();
  await expect(page).toHaveURL('/connect');
});

test('figures that Google has not sent show as missing', async ({ page, stack, shop }) => {
  await shop.connect();
  await connections(stack.deps.db).update({ lastSyncAt: null }, { where: { domainId: shop.domainId } });
  await shop.fakeClick({});
  await openApp(page, shop.user, '/dashboard');
  await expectTiles(page, { Clicks: '—', Impressions: '—', 'Fraud rate': '100.0%' });
  await expect(page.getByText('Google Ads · Shop · no figures yet')).toBeVisible();

  await tile(page, 'Savings').click();
  await expect(page.getByText('What fake clicks cost you is not known yet.')).toBeVisible();
});

test('an unverified domain shows how to install, and one without ads asks for Google', async ({ page, shop }) => {
  const { siteKey } = await shop.user.addDomain({ hostname: 'new.example', displayName: 'New' });
  await openApp(page, shop.user, '/dashboard');
  await expect(button(page, 'Connect Google Ads')).toBeVisible();

  await button(page, 'shop.example, switch domain').click();
  await page.getByRole('radio', { name: 'new.example' }).click();
  await expect(page.getByText('No visit has arrived from new.example yet.')).toBeVisible();
  await expect(page.getByText(siteKey)).toBeVisible();
});

test('a touch on a chart shows the values there, and a single day goes by hour', async ({ page, shop }) => {
  await shop.fakeClick({});
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await openApp(page, shop.user, '/reports');
  const card = page.getByRole('group', { name: 'Site visits' });
  const chart = card.getByRole('slider');
  await expect(card).toContainText('Visits 2');

  await chart.tap({ position: { x: 60, y: 60 } });
  await expect(card).toContainText('Visits 0');
  await chart.tap({ position: { x: (await chart.boundingBox())!.width - 20, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^[A-Z][a-z]{2} \d+, Visits 2$/);

  await chip(page, 'Yesterday').click();
  await expect(card).toContainText('Visits 0');
  await chart.tap({ position: { x: 20, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^12:00\sAM, Visits 0$/);
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /^1:00\sAM/);
  expect(errors).toEqual([]);
});
