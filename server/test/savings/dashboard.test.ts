import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { sendClick, sendHit } from '../../../dev/support/hits';
import { DAY, HOUR } from '../../src/core/clock';
import { dollars, FIRST_DAY, useMoneyStack } from './site';

const stack = await useMoneyStack();
const UNKNOWN = { clicks: null, impressions: null, conversions: null, costMicros: null, invalidClicks: null };

test('figures that Google has not delivered are unknown, and are compared with nothing', async () => {
  const site = await stack.openSite();
  stack.google.faults.push({ on: 'search', answer: 'internalError.INTERNAL_ERROR' });
  await site.passDays(2);
  await site.fakeClicks(1, '203.0.113.7');

  expect(await site.read('getDashboard', 'yesterday')).toMatchObject({ totals: UNKNOWN, comparison: null });
  expect((await site.read('listCampaigns', 'today')).totals).toMatchObject({ ...UNKNOWN, missingClicks: null });
  expect((await site.read('getSavings', 'today')).fakeSpend).toEqual({ clicks: 1, micros: null });
  expect((await site.user.call('getOverview', { query: { range: 'today' } })).items).toMatchObject([
    { fakeSpendMicros: null },
  ]);

  const week = await site.read('getDashboard', '7d');
  expect(map(week.days, 'clicks')).toEqual([20, 20, 20, 20, 20, null, null]);
  expect(week.comparison).toMatchObject({
    current: { from: '2027-03-06', to: '2027-03-09', clicks: 80 },
    earlier: { from: '2027-02-27', to: '2027-03-02', clicks: 80 },
  });
});

test('so are they until the first fetch has worked', async () => {
  const [first, second] = [stack.google.addAccount(), stack.google.addAccount()];
  const site = await stack.openSite({ account: first, person: stack.google.addPerson({ accounts: [first, second] }) });
  await site.user.call('chooseAdAccount', {
    params: { id: site.connection.id },
    body: { externalAccountId: second.id },
  });
  stack.google.faults.push({ on: 'search', answer: 'internalError.INTERNAL_ERROR' });
  await stack.wait();
  expect(await site.read('getDashboard')).toMatchObject({ totals: UNKNOWN, previous: UNKNOWN, comparison: null });
});

test('a day that has just begun is compared with no whole one', async () => {
  const site = await stack.openSite();
  await site.refresh(11 * HOUR);
  expect((await site.read('getDashboard', 'today')).comparison).toBeNull();
  expect((await site.read('getDashboard', '7d')).comparison).toMatchObject({
    current: { to: FIRST_DAY, clicks: 120 },
    earlier: { clicks: 120 },
  });
});

test('only clicks that came while auto-block was off would have been blocked', async () => {
  const site = await stack.openSite();
  await site.fakeClicks(2, '203.0.113.7');
  await site.change({ autoBlock: false });
  expect((await site.read('getDashboard')).wouldHaveBlocked).toEqual({ clicks: 0, micros: 0 });

  await site.fakeClicks(1, '203.0.113.7');
  await site.fakeClicks(2, '198.51.100.7');
  expect((await site.read('getDashboard')).wouldHaveBlocked).toEqual({ clicks: 2, micros: dollars(20) });
});

test('clicks that never arrived are out of those since the tracker was installed', async () => {
  const site = await stack.openSite();
  await sendHit(stack.url, site.domain);
  await site.refresh(DAY);
  for (const ip of ['73.1.1.1', '73.2.2.2']) await sendClick(stack.url, site.domain, { ip, campaignId: '1' });
  const { items } = await site.read('listCampaigns');
  expect(items).toContainEqual(
    expect.objectContaining({ name: 'Dear', clicks: 220, missingClicks: 8, trackedClicks: 10 }),
  );
});

test('a click is out of the click report only once it was looked for there', async () => {
  const site = await stack.openSite();
  site.account.clicks.push({ campaignId: '1', date: FIRST_DAY, gclid: await site.fakeClicks(2, '203.0.113.7') });
  await site.fakeClicks(1, '198.51.100.7', { url: '/?gbraid=shared' });
  await site.refresh();
  await site.fakeClicks(1, '192.0.2.7');
  expect(map((await site.read('listClicks')).items, 'confirmed').reverse()).toEqual([false, true, null, null]);
});
