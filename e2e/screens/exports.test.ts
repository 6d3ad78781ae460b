import { readFile } from 'node:fs/promises';
import { dayOf } from '@clickweir/contract';
import type { Locator, Page } from '@playwright/test';
import { map, max, sumBy } from 'lodash-es';
import Papa from 'papaparse';
import { connectGoogle } from '../../dev/support/connect-google';
import { sendFakeClick } from '../../dev/support/hits';
import { openApp } from '../support/app';
import { button, chip, expect, expectTiles, tile } from './fixtures';
import { test } from './seeded';

const dollars = (micros: number) => (micros / 1e6).toLocaleString('en', { style: 'currency', currency: 'USD' });
const rowsOf = (csv: string) => Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const row = (page: Page, label: string) =>
  page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });

async function download(control: Locator) {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await file.path(), 'utf8');
}

test('the Savings tile opens two sentences, the working behind them, and the holdout switch', async ({
  page,
  seeded,
}) => {
  const { user, domain } = seeded;
  const query = { ...seeded.query, range: '7d' } as const;
  const { savings, fakeSpend, working } = await user.call('getSavings', { query });
  expect(savings.expectedClicks).toBeGreaterThan(0);
  await openApp(page, user, '/dashboard', 'en');
  await expectTiles(page, { Savings: dollars(savings.micros) });

  await tile(page, 'Savings').filter({ hasText: 'Estimate · Google Ads' }).click();
  await expect(page.getByText(`Fake clicks cost you ${dollars(fakeSpend.micros)}.`)).toBeVisible();
  await expect(page.getByText(`Blocking saved you an estimated ${dollars(savings.micros)}.`)).toBeVisible();
  await expect(page.getByText(/^Not included: \d+ fake clicks? on Meta Ads, which cost \$/)).toBeVisible();

  const card = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(card('Savings')).toBeHidden();
  await button(page, 'How this is worked out').click();
  await expect(card('Savings')).toContainText(`${savings.clicks} clicks${dollars(savings.micros)}`);
  await expect(card('Expected clicks')).toContainText(`Estimate${savings.expectedClicks}We assume`);
  const [{ name, days }] = working;
  const { spentClicks, cpcMicros } = days.find((day) => day.spentClicks > 0);
  await card('Spend on fake clicks').getByRole('button', { name }).click();
  await expect(card('Spend on fake clicks')).toContainText(`${spentClicks} × ${dollars(cpcMicros)}`);

  const holdout = page.getByRole('switch', { name: 'Leave 1 in 10 offenders unblocked' });
  await expect(holdout).not.toBeChecked();
  await holdout.click();
  await expect.poll(() => user.call('getDomain', { params: { id: domain.id } })).toMatchObject({ holdout: true });
});

test('the ledger, the exports and the Dashboard agree to the click', async ({ page, seeded: { user, query } }) => {
  const { adClicks, fakeClicks } = (await user.call('getDashboard', { query: { ...query, range: '7d' } })).totals;
  const [all, fake] = [adClicks, fakeClicks].map((count) => count.toLocaleString('en'));
  await openApp(page, user, '/dashboard', 'en');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', `Total, Ad clicks ${all}, Fake ${fake}`);

  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('tab', { name: 'Evidence' }).click();
  await row(page, 'Exports').click();
  const clicks = rowsOf(await download(row(page, 'Clicks')));
  const fakes = clicks.filter(({ Verdict }) => Verdict === 'fake');
  expect([clicks.length, fakes.length]).toEqual([adClicks, fakeClicks]);
  const keywords = rowsOf(await download(row(page, 'Keywords')));
  const totalOf = (column: string) => sumBy(keywords, (keyword) => Number(keyword[column]));
  expect([totalOf('Ad clicks'), totalOf('Fake clicks')]).toEqual([adClicks, fakeClicks]);
  for (const table of ['Visitors', 'Blocks', 'Leads']) expect(rowsOf(await download(row(page, table)))).not.toEqual([]);

  await button(page, 'Back').click();
  await row(page, 'Click ledger').click();
  await expectTiles(page, { 'Ad clicks': all, 'Fake clicks': fake });
  await chip(page, 'Fake').click();
  expect(rowsOf(await download(button(page, 'Export these clicks as CSV')))).toHaveLength(fakeClicks);
  await page.getByTestId('click').first().filter({ hasText: fakes[0]['IP address'] }).click();
  await expect(page.getByRole('dialog')).toContainText(`Fake · Score ${fakes[0]['Risk score']} of 100`);
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`${fakes[0]['Click ID']}.*Why this score.*\\+\\d`));
  await button(page, 'Close').click();

  await page.getByRole('tab', { name: 'Never arrived' }).click();
  const [worst] = (await user.call('listCampaigns', { query: { ...query, range: '7d', sort: 'missingClicks' } })).items;
  await expect(page.getByTestId('campaign').first()).toContainText(`${worst.missingClicks} of ${worst.trackedClicks}`);
  await page.getByRole('tab', { name: 'Networks' }).click();
  await expect(page.getByRole('list', { name: 'By network' })).toContainText('Google Search');
  await expect(page.getByRole('list', { name: 'By site or placement' })).toContainText(/\d+ fake of \d+ ad clicks/);
});

test('the refund pack downloads its summary and clicks, for 60 days or chosen dates', async ({ page, seeded }) => {
  const { fakeClicks } = await seeded.user.call('getRefundPack', { query: seeded.query });
  await openApp(page, seeded.user, '/refund-pack', 'en');
  await expect(page.getByText('not a promise of a refund')).toBeVisible();
  const summary = await download(row(page, 'Printable summary'));
  expect(summary).toContain('<svg');
  expect(summary.replaceAll('-', '')).toContain(seeded.account.id);
  const clicks = rowsOf(await download(row(page, 'Fake clicks (CSV)')));
  expect(clicks).toHaveLength(fakeClicks);

  const from = max(map(clicks, 'Account day'));
  const recent = clicks.filter((click) => click['Account day'] >= from);
  expect(recent.length).toBeLessThan(fakeClicks);
  await chip(page, 'Choose dates').click();
  await page.getByLabel('From').fill(from);
  await expectTiles(page, { 'Fake clicks': String(recent.length) });
  expect(rowsOf(await download(row(page, 'Fake clicks (CSV)')))).toHaveLength(recent.length);
});

test('the refund pack of an account that the domain has left keeps its cost', async ({ page, stack }) => {
  const user = await stack.addUser();
  const domain = await user.addDomain();
  const campaignDays = [{ campaignId: '1', date: dayOf(new Date(), 'UTC'), clicks: 1, costMicros: 7e6 }];
  const campaigns = [{ id: '1', name: 'Shoes' }];
  const account = stack.google.addAccount({ name: 'Old shop', timeZone: 'UTC', campaigns, campaignDays });
  const next = stack.google.addAccount({ name: 'New shop', timeZone: 'UTC', currency: 'JPY' });
  const person = stack.google.addPerson({ accounts: [account, next] });
  const { connection } = await connectGoogle(user, stack.google, domain.id, { account, person });
  await sendFakeClick(stack.url, domain, { ip: '192.0.2.70' });
  const readPack = () => user.call('getRefundPack', { query: { domainId: domain.id } });
  await expect.poll(readPack).toMatchObject({ fakeSpendMicros: 7e6 });
  await user.call('chooseAdAccount', { params: { id: connection.id }, body: { externalAccountId: next.id } });

  await openApp(page, user, '/refund-pack', 'en');
  await expect(page.getByText('Nothing to claim')).toBeVisible();
  await chip(page, 'Old shop').click();
  await expect(page.getByText('$7.00')).toBeVisible();
});

test('with auto-block off, the Dashboard shows what would have been blocked', async ({ page, stack, seeded }) => {
  const { user, domain } = seeded;
  await user.call('updateDomain', { params: { id: domain.id }, body: { autoBlock: false } });
  for (const ip of ['192.0.2.71', '192.0.2.72']) await sendFakeClick(stack.url, domain, { ip });
  await openApp(page, user, '/dashboard', 'en');
  const sentence = page.getByText(/^2 fake clicks would have been blocked. That is about \$[\d.]+ of your Google Ads/);
  await expect(sentence).toBeVisible();

  await button(page, 'Turn on auto-block').click();
  await expect(sentence).toBeHidden();
  expect(await user.call('getDomain', { params: { id: domain.id } })).toMatchObject({ autoBlock: true });
});

test('an import, pasted or picked, shows what was added and why each line was skipped', async ({ page, seeded }) => {
  await openApp(page, seeded.user, '/blocked/import', 'en');
  await page.getByLabel('Paste a list').fill('IP address\n203.0.113.50\n\n10.0.0.1\n198.51.0.0/16\n203.0.113.50');
  await button(page, 'Preview import').click();
  await button(page, 'Import 1 block').click();
  await expectTiles(page, { Added: '1', Skipped: '3' });
  await expect(page.getByRole('main')).toContainText(
    /10\.0\.0\.1Line 4A private address.*Line 5Wider than \/24.*Line 6Already among.*Added to your blocks203\.0\.113\.50/,
  );
  await button(page, 'Done').click();

  async function pick(buffer: Buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
    await chooser.setFiles({ name: 'exclusões.csv', mimeType: 'text/csv', buffer });
  }
  await button(page, 'Import blocks').click();
  await pick(Buffer.alloc(1024 * 1024 + 1, '1'));
  await expect(page.getByRole('alert')).toContainText('over 1 MB');

  await pick(Buffer.from('\uFEFFServidor\tEndereço\n192.0.2.7\t203.0.113.60\n192.0.2.8\t203.0.113.61\n', 'utf16le'));
  await button(page, 'Preview import').click();
  await expect(row(page, 'Servidor')).toBeVisible();
  await row(page, 'Endereço').click();
  await button(page, 'Import 2 blocks').click();
  await expectTiles(page, { Added: '2', Skipped: '0' });
  await expect.poll(() => seeded.account.excluded()).toEqual(expect.arrayContaining(['203.0.113.50', '203.0.113.61']));
});
