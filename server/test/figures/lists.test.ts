import { KEYWORD_SORTS, NO_KEYWORD, NO_VALUE, type KeywordStat } from '@clickweir/contract';
import { map, orderBy, range, sumBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { sendClick } from '../../../dev/support/hits';
import { addSessions, ORGANIC, session } from '../rollups/store-sessions';
import { useStack } from '../support/use-stack';
import { openShop } from './shop';

const [TODAY, YESTERDAY] = ['2027-03-10', '2027-03-09'];
const NOW = `${TODAY}T15:00:00Z`;
const stack = await useStack({ now: NOW });

const campaigns = [
  { id: '1', name: 'Brand' },
  { id: '2', name: 'agency test' },
];
const FAKE = { fake: true };
const BLOCKED = { fake: true, underBlock: true, excluded: true };

describe('the lists', () => {
  it('page through keywords in every order, and add up to the totals', async () => {
    const { user, domain, connect, during } = await openShop(stack);
    await connect({
      campaigns,
      keywordDays: [{ campaignId: '1', date: TODAY, keyword: 'word 701', clicks: 1, costMicros: 9 }],
    });
    const clicks = range(710).flatMap((word) =>
      range(1 + (word % 3)).map((click) =>
        session(domain.id, click ? YESTERDAY : NOW, {
          keyword: word ? `word ${word}` : null,
          fake: (word + click) % 4 === 0,
        }),
      ),
    );
    await addSessions(stack.deps, clicks);

    for (const sort of KEYWORD_SORTS) {
      for (const order of ['asc', 'desc'] as const) {
        const rows: KeywordStat[] = [];
        let cursor: string | undefined;
        do {
          const page = await user.call('listKeywords', during('7d', { sort, order, cursor, limit: 150 }));
          rows.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect(new Set(map(rows, 'keyword')).size).toBe(710);
        expect(sumBy(rows, 'adClicks')).toBe(clicks.length);
        expect(map(rows, sort)).toEqual(map(orderBy(rows, sort, order), sort));
      }
    }
    const search = async (q: string) => (await user.call('listKeywords', during('7d', { q }))).items;
    expect(await search(' Word 701')).toMatchObject([{ keyword: 'word 701', adClicks: 3, costMicros: 9 }]);
    expect(await search('(no')).toMatchObject([{ keyword: NO_KEYWORD, costMicros: null }]);
    expect(await search('%')).toEqual([]);
    expect(await user.refusal('listKeywords', during('7d', { cursor: 'e30' }))).toMatchObject({ status: 422 });
  });

  it('break traffic down by UTM, referrer, page, country, device, network and placement', async () => {
    const { user, visits, during } = await openShop(stack);
    const ad = {
      utmSource: 'google',
      utmMedium: 'cpc',
      utmCampaign: 'sale',
      referrer: 'google.com',
      landingPath: '/a',
    };
    await visits(2, {
      ...ad,
      ...FAKE,
      country: 'DE',
      deviceType: 'mobile',
      adNetwork: 'd',
      placement: 'games.example',
    });
    await visits(3, ORGANIC);

    const expected = { source: 'google', medium: 'cpc', campaign: 'sale', referrer: 'google.com', page: '/a' };
    for (const [by, value] of Object.entries(expected)) {
      expect((await user.call('listUtm', during('today', { by }))).items).toEqual([
        { value: by === 'page' ? '/' : NO_VALUE, visits: 3, adClicks: 0, fakeClicks: 0, fraudRate: null },
        { value, visits: 2, adClicks: 2, fakeClicks: 2, fraudRate: 100 },
      ]);
    }
    for (const [by, value] of Object.entries({
      country: 'DE',
      device: 'mobile',
      network: 'd',
      placement: 'games.example',
    })) {
      expect((await user.call('listBreakdown', during('today', { by }))).items).toMatchObject([
        { value, fakeClicks: 2 },
      ]);
    }
  });

  it('show the chosen campaigns, with the clicks that never reached the site since it was tracked', async () => {
    const { user, connect, visits, during } = await openShop(stack);
    const { connection } = await connect({
      campaigns: [...campaigns, { id: '3', name: 'Old', status: 'REMOVED' }],
      campaignDays: [
        ...['2027-03-07', '2027-03-08', YESTERDAY].map((date) => ({ campaignId: '1', date, clicks: 10 })),
        { campaignId: '2', date: YESTERDAY, clicks: 4 },
      ],
    });
    await visits(1, { campaignId: '1' }, '2027-03-08T23:00:00Z');
    await visits(6, { ...FAKE, campaignId: '1' }, YESTERDAY);
    await visits(1, { adClick: false, denied: true, campaignId: '1' }, YESTERDAY);
    await visits(5, { campaignId: '1' });
    await visits(2, FAKE);

    expect(await user.call('listCampaigns', during('7d'))).toMatchObject({
      items: [
        { name: 'Brand', clicks: 30, adClicks: 12, fraudRate: 50, missingClicks: 3 },
        { externalId: null, adClicks: 2, missingClicks: 0 },
        { name: 'agency test', fraudRate: null, missingClicks: 4 },
      ],
      totals: { clicks: 34, adClicks: 14, missingClicks: 7 },
    });
    const first = await user.call('listCampaigns', during('7d', { sort: 'name', limit: 1 }));
    const second = await user.call('listCampaigns', during('7d', { sort: 'name', cursor: first.nextCursor }));
    expect(map([...first.items, ...second.items], 'name')).toEqual(['agency test', 'Brand', null]);

    await user.call('chooseCampaigns', { params: { id: connection.id }, body: { campaignIds: ['1'] } });
    expect(map((await user.call('listCampaigns', during('7d'))).items, 'name')).toEqual(['Brand', null]);
    expect((await user.call('getDashboard', during('7d'))).totals.clicks).toBe(30);
  });

  it('take no click for missing that arrived without naming its campaign', async () => {
    const { user, connect, visits, during } = await openShop(stack);
    const campaignDays = [30, 10].map((clicks, index) => ({ campaignId: `${index + 1}`, date: TODAY, clicks }));
    await connect({ campaigns, campaignDays });
    await visits(1, ORGANIC, YESTERDAY);
    const missing = async () =>
      map((await user.call('listCampaigns', during('7d', { sort: 'missingClicks' }))).items, 'missingClicks');
    await visits(36);
    expect(await missing()).toEqual([3, 1, 0]);
    await visits(5);
    expect(await missing()).toEqual([0, 0, 0]);
  });
});

describe('the overview', () => {
  it("lists the user's own domains with trouble first, each in its zone and currency", async () => {
    const { user, connect, visits } = await openShop(stack);
    const campaignDays = [{ campaignId: '1', date: '2027-03-11', clicks: 2, costMicros: 8e6 }];
    await connect({ currency: 'NZD', timeZone: 'Pacific/Auckland', campaigns, campaignDays });
    await visits(1, { ...BLOCKED, campaignId: '1' });
    await visits(7, FAKE, `${TODAY}T10:00:00Z`);
    const [shop] = (await user.call('listDomains')).items;
    await sendClick(stack.url, shop!);
    await user.addDomain({ hostname: 'new.example' });
    await sendClick(stack.url, await user.addDomain({ hostname: 'proxied.example' }), { ip: '10.0.0.1' });

    expect((await user.call('getOverview', { query: { range: 'today' } })).items).toMatchObject([
      { hostname: 'proxied.example', health: 'trouble', troubles: ['proxyMisconfigured', 'notConnected'], adClicks: 1 },
      { hostname: 'new.example', health: 'attention', troubles: ['unverified', 'notConnected'], fraudRate: null },
      { hostname: 'shop.example', health: 'good', troubles: [], currency: 'NZD', fraudRate: 50, savingsMicros: 4e6 },
    ]);
    expect(await (await stack.addUser()).call('getOverview')).toEqual({ items: [] });
  });

  it('gives a trend with a count for every day, of a week at least', async () => {
    const { user, visits } = await openShop(stack);
    await visits(2, FAKE, '2027-03-04');
    await visits(3, {}, '2027-03-04');
    await visits(1, FAKE, '2027-03-01');
    await visits(4, {});

    expect((await user.call('getOverview', { query: { range: 'today' } })).items).toMatchObject([
      {
        adClicks: 4,
        trend: { from: '2027-03-04', adClicks: [5, 0, 0, 0, 0, 0, 4], fakeClicks: [2, 0, 0, 0, 0, 0, 0] },
      },
    ]);
    expect((await user.call('getOverview', { query: { range: 'month' } })).items).toMatchObject([
      { adClicks: 10, trend: { from: '2027-03-01', adClicks: [1, 0, 0, 5, 0, 0, 0, 0, 0, 4] } },
    ]);
  });
});
