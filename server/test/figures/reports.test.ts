import { map } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { ORGANIC } from '../rollups/store-sessions';
import { useStack } from '../support/use-stack';
import { openShop } from './shop';

const [TODAY, YESTERDAY] = ['2027-03-10', '2027-03-09'];
const NOW = `${TODAY}T15:00:00Z`;
const stack = await useStack({ now: NOW });
beforeEach(() => stack.clock.set(NOW));

const campaigns = [
  { id: '1', name: 'Brand' },
  { id: '2', name: 'agency test' },
];
const FAKE = { fake: true };
const BLOCKED = { fake: true, underBlock: true, excluded: true };

describe('the Dashboard', () => {
  it('derives its tiles from the account, beside the previous period', async () => {
    const { user, connect, visits, during } = await openShop(stack);
    await connect({
      currency: 'BRL',
      campaigns,
      campaignDays: [
        { campaignId: '1', date: TODAY, clicks: 150, impressions: 4000, conversions: 0.1, costMicros: 300e6 },
        { campaignId: '2', date: '2027-03-04', clicks: 50, impressions: 6000, conversions: 0.2, invalidClicks: 20 },
        { campaignId: '1', date: '2027-03-03', clicks: 7, impressions: 70 },
      ],
    });
    await visits(30);
    await visits(10, FAKE);
    await visits(5, ORGANIC);
    await visits(2, { adClick: false, denied: true });
    await visits(1, FAKE, '2027-02-25T00:00:00Z');

    const dashboard = await user.call('getDashboard', during('7d'));
    expect(dashboard).toMatchObject({
      period: { from: '2027-03-04', to: TODAY },
      currency: 'BRL',
      account: { platform: 'google', status: 'connected' },
      totals: { clicks: 200, impressions: 10_000, conversions: 0.3, ctr: 2, cpcMicros: 1.5e6, invalidRate: 10 },
      previous: { clicks: 7, ctr: 10, adClicks: 1, fraudRate: 100 },
      wouldHaveBlocked: null,
    });
    expect(dashboard.totals).toMatchObject({ invalidClicks: 20, adClicks: 40, fakeClicks: 10, deniedClicks: 2 });
    expect(map(dashboard.days, 'clicks')).toEqual([50, 0, 0, 0, 0, 0, 150]);
    expect(dashboard.topKeywords).toEqual([{ keyword: 'shoes', adClicks: 40, fakeClicks: 10, fraudRate: 25 }]);
    expect(dashboard.topCountries).toMatchObject([{ value: 'BR', fakeClicks: 10, fraudRate: 25 }]);

    expect(await user.call('getDashboard', during('yesterday'))).toMatchObject({
      totals: { clicks: 0, ctr: null, cpcMicros: null, invalidRate: null, adClicks: 0, fraudRate: null },
      topKeywords: [],
      topDevices: [],
    });
  });

  it("prices each fake click at its campaign's CPC that day, or an unknown campaign's at the account's", async () => {
    const { user, domain, connect, visits, during } = await openShop(stack);
    await connect({
      campaigns,
      campaignDays: [
        { campaignId: '1', date: TODAY, clicks: 10, costMicros: 20e6 },
        { campaignId: '2', date: TODAY, clicks: 30, costMicros: 180e6 },
        { campaignId: '1', date: YESTERDAY, clicks: 3, costMicros: 1e6 },
      ],
    });
    await visits(2, { ...BLOCKED, campaignId: '1' });
    await visits(1, { ...FAKE, campaignId: '2' });
    await visits(1, { underBlock: true, campaignId: '2' });
    await visits(1, { ...BLOCKED, campaignId: '1' }, YESTERDAY);
    await visits(1, BLOCKED);
    await visits(1, { ...FAKE, campaignId: 'constructor' });
    await visits(1, BLOCKED, '2027-03-08');
    await user.call('updateDomain', { params: { id: domain.id }, body: { autoBlock: false } });

    const savings = { clicks: 5, micros: 2 * 2e6 + 333_333 + 5e6 };
    expect(await user.call('getDashboard', during('7d'))).toMatchObject({
      savings,
      totals: { savingsMicros: savings.micros, fakeSpendMicros: 11e6 },
      wouldHaveBlocked: { clicks: 2, micros: 11e6 },
    });
    expect((await user.call('getOverview')).items).toMatchObject([
      { savingsMicros: savings.micros, fakeSpendMicros: 11e6 },
    ]);
    expect(await user.call('getSavings', during('7d'))).toMatchObject({
      savings,
      fakeSpend: { clicks: 2, micros: 11e6 },
      unpricedClicks: 1,
      working: [
        { externalId: '2', cpcMicros: 6e6, savings: { clicks: 0, micros: 0 } },
        { externalId: null, cpcMicros: 5e6, savings: { clicks: 2, micros: 5e6 }, fakeSpend: { clicks: 1 } },
        { name: 'Brand', savings: { clicks: 3, micros: 4_333_333 } },
      ],
    });
  });

  it("shows Meta's account only when it is alone and in the plan, and never adds currencies", async () => {
    const { user, connect, visits, during, storeMetaAccount } = await openShop(stack, { plan: 'enterprise' });
    await storeMetaAccount(TODAY);
    await visits(2, { ...BLOCKED, platform: 'meta', campaignId: '7' });
    await visits(1, { ...BLOCKED, campaignId: '1' });
    const meta = {
      currency: 'EUR',
      totals: { clicks: 10, invalidClicks: null, invalidRate: null, savingsMicros: 0, fakeSpendMicros: 1e6 },
    };
    expect(await user.call('getDashboard', during('today'))).toMatchObject(meta);

    await connect({ campaigns, campaignDays: [{ campaignId: '1', date: TODAY, clicks: 1, costMicros: 3e6 }] });
    expect(await user.call('getDashboard', during('today'))).toMatchObject({
      currency: 'USD',
      totals: { clicks: 1, fakeClicks: 3, savingsMicros: 3e6 },
    });
    expect(await user.call('listCampaigns', during('today', { platform: 'meta' }))).toMatchObject({
      ...meta,
      items: [{ name: 'Stories', fakeClicks: 2 }],
    });

    const pro = await openShop(stack);
    await pro.storeMetaAccount(TODAY);
    expect(await pro.user.call('getDashboard', pro.during('today'))).toMatchObject({
      account: null,
      totals: { clicks: 0 },
    });
    expect(await pro.user.refusal('listCampaigns', pro.during('today', { platform: 'meta' }))).toMatchObject({
      status: 403,
    });
  });

  it('counts a real click, its keyword and its block as soon as the collector has answered', async () => {
    const { user, domain, during } = await openShop(stack);
    await sendClick(stack.url, domain, { ip: '203.0.113.1' });
    await sendFakeClick(stack.url, domain, { ip: '203.0.113.2' });
    expect((await user.call('listKeywords', during('today'))).items).toMatchObject([{ adClicks: 2, fraudRate: 50 }]);
    expect((await user.call('listCampaigns', during('today'))).totals).toMatchObject({ blockedVisitors: 1 });

    const [block] = (await user.call('listBlocks', { query: { domainId: domain.id } })).items;
    await user.call('deleteBlock', { params: { id: block!.id } });
    await stack.runDueJobs();
    for (const name of ['today', '7d'] as const) {
      const { totals, series } = await user.call('getReports', during(name));
      expect(totals).toEqual({ visits: 2, adClicks: 2, fakeClicks: 1, blockedIps: 1 });
      expect(series.points.at(-1)).toMatchObject({ date: TODAY, ...totals });
    }
  });
});

describe('day boundaries', () => {
  it.each([
    ['America/Sao_Paulo', NOW, '2027-03-10T03:00:00Z'],
    ['Asia/Kolkata', NOW, '2027-03-09T18:30:00Z'],
    ['America/New_York', '2027-03-15T12:00:00Z', '2027-03-15T04:00:00Z'],
  ])("follow the account's zone in %s", async (timeZone, now, midnight) => {
    stack.clock.set(now);
    const { user, connect, visits, during } = await openShop(stack);
    await visits(1, { keyword: 'late' }, new Date(Date.parse(midnight) - 1));
    await visits(2, { keyword: 'early' }, midnight);
    await user.call('getReports', during('today'));
    await connect({ timeZone });

    expect(map((await user.call('listKeywords', during('today'))).items, 'keyword')).toEqual(['early']);
    expect(map((await user.call('listKeywords', during('yesterday'))).items, 'keyword')).toEqual(['late']);
    expect((await user.call('listClicks', during('today'))).items).toHaveLength(2);
    expect((await user.call('getReports', during('today'))).series.points[0]).toMatchObject({ hour: 0, visits: 2 });
    const yesterday = await user.call('getReports', during('yesterday'));
    expect(yesterday.series.points.at(-1)).toMatchObject({ hour: 23, visits: 1 });
    expect(yesterday.totals.visits).toBe(1);
  });

  it.each([
    ['2027-03-15T12:00:00Z', '2027-03-14T07:30:00Z', [0, 1, 3, 4], 23],
    ['2027-11-08T12:00:00Z', '2027-11-07T06:30:00Z', [0, 1, 1, 2], 25],
  ])('give the day before %s its own hours when the clocks change', async (now, inThirdHour, firstHours, hours) => {
    stack.clock.set(now);
    const { user, visits, during } = await openShop(stack, { timeZone: 'America/New_York' });
    await visits(1, {}, inThirdHour);
    const { points } = (await user.call('getReports', during('yesterday'))).series;
    expect(points).toHaveLength(hours);
    expect(map(points.slice(0, 4), 'hour')).toEqual(firstHours);
    expect(map(points.slice(0, 4), 'visits')).toEqual([0, 0, 1, 0]);
  });

  it('start the month anew on the first, and hold all 31 days until then', async () => {
    stack.clock.set('2027-04-01T02:59:00Z');
    const { user, visits, during } = await openShop(stack, { timeZone: 'America/Sao_Paulo' });
    for (const at of ['2027-03-01T02:59:00Z', '2027-03-01T03:00:00Z', '2027-04-01T02:58:00Z'])
      await visits(1, FAKE, at);
    expect(await user.call('getDashboard', during('month'))).toMatchObject({
      period: { from: '2027-03-01', to: '2027-03-31' },
      totals: { fakeClicks: 2 },
      topKeywords: [{ fakeClicks: 2 }],
    });

    stack.clock.set('2027-04-01T03:00:00Z');
    await visits(3, FAKE);
    expect(await user.call('getDashboard', during('month'))).toMatchObject({
      period: { from: '2027-04-01', to: '2027-04-01' },
      previous: { fakeClicks: 1 },
      series: { interval: 'hour', points: [{ hour: 0, fakeClicks: 3 }] },
      topKeywords: [{ fakeClicks: 3 }],
    });
  });
});
