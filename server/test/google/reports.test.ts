import { addDays, listDays } from '@clickweir/contract';
import { beforeEach, expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { HEADLESS_CHROME, sendHit } from '../../../dev/support/hits';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { CLICKS_WITH_SESSIONS } from '../../src/protection/traffic/clicks';
import { useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, owner, clock, deps, addConnectedSite, wait, callsTo } = stack;
const TODAY = '2027-03-10';
beforeEach(() => clock.set(`${TODAY}T15:00:00Z`));

const totalsOf = async ({ domainId }, range = '30d') =>
  (await owner.call('getDashboard', { query: { domainId, range } })).totals;
const rowsOf = (table: string, { domainId }, order = 'day') =>
  select(deps.db, `select * from ${table} where domain_id = $domainId order by ${order}`, { domainId });
const clicksOn = (daysAgo: number, clicks: number, campaignId = '9') => ({
  campaignId,
  date: addDays(TODAY, -daysAgo),
  clicks,
});

test.each([
  ['as expected', LIKELY_BEHAVIOURS],
  ['the other way', CONTRARY_BEHAVIOURS],
])('connecting fetches 62 days, with Google behaving %s', async (_, behaviours) => {
  Object.assign(google, { behaviours, pageSize: 25 });
  const today = { campaignId: '9', date: TODAY };
  const account = google.addAccount({
    campaigns: [
      { id: '9', name: 'Shoes' },
      { id: '12345678901234567', name: 'Never shown', status: 'PAUSED' },
    ],
    campaignDays: [
      ...listDays({ from: addDays(TODAY, -70), to: addDays(TODAY, -1) }).map((date) => ({
        ...today,
        date,
        impressions: 1,
      })),
      { ...today, clicks: 200, impressions: 10_000, conversions: 1.5, costMicros: 5_200_000_000, invalidClicks: 20 },
    ],
    keywordDays: [
      { ...today, keyword: 'Red  Shoes', clicks: 30, costMicros: 3_000_000_000 },
      { ...today, keyword: 'red shoes', clicks: 10 },
    ],
  });
  const site = await addConnectedSite({ account });

  const days = await rowsOf('metric_days', site);
  expect([days.length, days[0]]).toMatchObject([62, { day: addDays(TODAY, -61), clicks: 0, invalid_clicks: 0 }]);
  expect(await rowsOf('keyword_days', site)).toMatchObject([
    { keyword: 'red shoes', clicks: 40, cost_micros: 3_000_000_000 },
  ]);
  expect(await rowsOf('campaigns', site, 'name')).toMatchObject([
    { external_id: '12345678901234567', status: 'PAUSED' },
    { name: 'Shoes' },
  ]);

  google.calls = [];
  expect(await totalsOf(site, 'today')).toMatchObject({
    ctr: 2,
    invalidRate: 10,
    conversions: 1.5,
    costMicros: 5_200_000_000,
  });
  expect(google.calls).toEqual([]);
});

test('restated days replace stored ones: recent days at the next refresh, and the month overnight', async () => {
  const account = google.addAccount({ campaignDays: [clicksOn(0, 1), clicksOn(1, 20), clicksOn(20, 300)] });
  const site = await addConnectedSite({ account });
  account.campaignDays = [clicksOn(0, 5), clicksOn(20, 100)];
  await site.refresh(HOUR);
  expect((await totalsOf(site)).clicks).toBe(305);
  await site.refresh(12 * HOUR);
  expect((await totalsOf(site)).clicks).toBe(105);
});

test.each([
  ['São Paulo, late in the evening', 'America/Sao_Paulo', '2027-03-11T02:50:00Z', '2027-03-09', '2027-03-10'],
  ['Kolkata, just before midnight', 'Asia/Calcutta', '2027-03-10T18:25:00Z', '2027-03-09', '2027-03-10'],
  ['Kolkata, just after', 'Asia/Kolkata', '2027-03-10T18:31:00Z', '2027-03-10', '2027-03-11'],
  ['New York, after a day of 23 hours', 'America/New_York', '2027-03-15T04:10:00Z', '2027-03-14', '2027-03-15'],
  ['Auckland, on the first of the month', 'Pacific/Auckland', '2027-03-31T11:10:00Z', '2027-03-31', '2027-04-01'],
])('days are those of the account: %s', async (_, timeZone, now, yesterday, today) => {
  clock.set(now);
  const site = await addConnectedSite({ account: google.addAccount({ timeZone }) });
  site.account.campaignDays = [yesterday, today, addDays(today, 1)].map((date, index) => ({
    campaignId: '9',
    date,
    clicks: 10 ** index,
  }));
  await site.refresh();
  expect(callsTo(site.account, 'search').at(-1).query).toContain(`BETWEEN '${yesterday}' AND '${today}'`);
  const clicks = await Promise.all(
    ['yesterday', 'today', 'month'].map(async (range) => (await totalsOf(site, range)).clicks),
  );
  expect(clicks).toEqual([1, 10, today.endsWith('-01') ? 10 : 11]);
});

test('a failed or senseless refresh keeps the figures, and is soon tried again', async () => {
  const site = await addConnectedSite({ account: google.addAccount({ campaignDays: [clicksOn(0, 7)] }) });
  site.account.campaignDays = [clicksOn(0, 9)];
  const row = { campaign: { id: '9' }, segments: { date: TODAY }, metrics: { clicks: 'many' } };
  for (const body of ['<html>', JSON.stringify({ results: [row] }), '{"nextPageToken":"again"}']) {
    google.faults = [{ answer: { body } }];
    await site.refresh();
    expect((await totalsOf(site)).clicks).toBe(7);
  }
  google.faults = [];
  clock.advance(5 * MINUTE);
  await stack.runJob('scheduleGoogleReports');
  await wait();
  expect((await totalsOf(site)).clicks).toBe(9);
});

test('domains that share an account each count the campaigns chosen for them', async () => {
  const account = google.addAccount({ campaignDays: [clicksOn(0, 1, '1'), clicksOn(0, 20, '2')] });
  const [shoes, all] = [await addConnectedSite({ account }), await addConnectedSite({ account })];
  const params = { id: shoes.connection.id };
  expect(await owner.refusal('chooseCampaigns', { params, body: { campaignIds: ['7'] } })).toMatchObject({
    status: 422,
  });
  await owner.call('chooseCampaigns', { params, body: { campaignIds: ['2'] } });

  account.campaignDays.push(clicksOn(0, 300, '3'));
  for (const site of [shoes, all]) await site.refresh();
  expect([(await totalsOf(shoes)).clicks, (await totalsOf(all)).clicks]).toEqual([20, 321]);
  await owner.call('chooseCampaigns', { params, body: { campaignIds: null } });
  expect((await totalsOf(shoes)).clicks).toBe(321);
});

test('the campaigns that two devices choose at once are all kept', async () => {
  const campaignDays = [clicksOn(0, 1, '1'), clicksOn(0, 20, '2'), clicksOn(0, 300, '3')];
  const site = await addConnectedSite({ account: google.addAccount({ campaignDays }) });
  const choose = (id: string) =>
    owner.call('chooseCampaigns', {
      params: { id: site.connection.id },
      body: { campaignIds: [id], previousCampaignIds: null },
    });
  await Promise.all(['1', '3'].map(choose));
  expect((await totalsOf(site)).clicks).toBe(301);
});

test("the click report fills in a click's campaign and keyword, and confirms it and its block", async () => {
  const site = await addConnectedSite();
  for (const [gclid, ip] of [
    ['Real', '203.0.113.1'],
    ['real', '203.0.113.2'],
    ['Late', '203.0.113.3'],
  ]) {
    await sendHit(stack.url, site.domain, { url: `/?gclid=${gclid}`, ip, userAgent: HEADLESS_CHROME });
  }
  site.account.clicks.push({ gclid: 'Real', date: TODAY, campaignId: '9', keyword: 'Red Shoes' });
  await site.refresh(HOUR);
  const unknown = { confirmed: false, keyword: null };
  expect(await rowsOf(CLICKS_WITH_SESSIONS, site, 'ip')).toMatchObject([
    { confirmed: true, keyword: 'red shoes', campaign_id: '9' },
    unknown,
    unknown,
  ]);
  expect((await site.blocks()).map(({ confirmed }) => confirmed)).toEqual([true, false, false]);

  await site.refresh(DAY);
  site.account.clicks.push({ gclid: 'Late', date: TODAY, campaignId: '9', keyword: 'red shoes' });
  await site.refresh(DAY);
  const { items } = await owner.call('listKeywords', { query: { domainId: site.domainId, range: '7d' } });
  expect(items).toMatchObject([{ keyword: 'red shoes', adClicks: 2 }, { adClicks: 1 }]);
});

test('after a week without a refresh, the click report is read for that whole week', async () => {
  const site = await addConnectedSite();
  await sendHit(stack.url, site.domain, { url: '/?gclid=Meanwhile' });
  site.account.clicks.push({ gclid: 'Meanwhile', date: TODAY, campaignId: '9' });
  await site.refresh(7 * DAY);
  expect(await rowsOf(CLICKS_WITH_SESSIONS, site, 'ip')).toMatchObject([{ confirmed: true }]);
});

test("a click just before midnight is found in that day's report", async () => {
  const site = await addConnectedSite();
  clock.set('2027-03-11T00:00:02Z');
  await sendHit(stack.url, site.domain, { url: '/?gclid=Midnight' });
  site.account.clicks.push({ gclid: 'Midnight', date: TODAY, campaignId: '9' });
  await site.refresh(HOUR);
  expect(await rowsOf(CLICKS_WITH_SESSIONS, site, 'ip')).toMatchObject([{ confirmed: true, campaign_id: '9' }]);
});
