import { addDays, listDays, routes } from '@clickweir/contract';
import { filter, map } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY } from '../../src/core/clock';
import { sampleInput } from '../support/sample-input';
import { useStack } from '../support/use-stack';
import { openShop } from './shop';

const NOW = '2027-01-09T15:00:00Z';
const stack = await useStack({ now: NOW });
beforeEach(() => stack.clock.set(NOW));

const reader =
  ({ user, domain }) =>
  (route, dates) =>
    user.call(route, { query: { domainId: domain.id, ...dates } });

describe('every route that takes a range', async () => {
  const { user, domain, visits } = await openShop(stack, { plan: 'enterprise', timeZone: 'America/Sao_Paulo' });
  await visits(1, { fake: true }, '2026-12-01T02:59:00Z');
  await visits(2, { fake: true }, '2026-12-01T03:00:00Z');
  await visits(4, {}, '2027-01-01T02:59:00Z');
  await visits(8, {}, '2027-01-01T03:00:00Z');
  await visits(16, {}, '2025-12-09T13:30:00Z');
  const read = reader({ user, domain });
  const names = Object.keys(routes).filter((name) => routes[name].query?.properties.range);
  const inputOf = (name, dates) => ({
    query: { ...sampleInput(routes[name], { domains: domain.id }).query, range: undefined, ...dates },
  });

  it.each(names)('%s answers for two dates as for last month, and refuses wrong ones', async (name) => {
    const [byName, byDays] = [
      await user.send(name, inputOf(name, { range: 'last_month' })),
      await user.send(name, inputOf(name, { from: '2026-12-01', to: '2026-12-31' })),
    ];
    expect([byDays.status, await byDays.text()]).toEqual([200, await byName.text()]);
    expect(await user.refusal(name, inputOf(name, { from: '2026-12-02', to: '2026-12-01' }))).toMatchObject({
      status: 422,
      errors: [{ field: 'to', code: 'before_start' }],
    });
  });

  it.each([
    [{}, 'range', 'required'],
    [{ from: '2026-12-01' }, 'to', 'required'],
    [{ to: '2026-12-01' }, 'from', 'required'],
    [{ range: '7d', from: '2026-12-01', to: '2026-12-02' }, 'range', 'range_and_days'],
    [{ from: '2027-01-01', to: '2027-01-10' }, 'to', 'in_future'],
    [{ from: '2025-12-08', to: '2027-01-09' }, 'from', 'too_many_days'],
    [{ from: '2026-02-30', to: '2026-03-01' }, 'from', 'invalid'],
    [{ from: '0026-12-01', to: '0026-12-31' }, 'from', 'no_longer_kept'],
  ])('refuses %j', async (dates, field, code) => {
    expect((await user.refusal('getDashboard', inputOf('getDashboard', dates))).errors).toEqual([{ field, code }]);
  });

  it("counts last month in the domain's zone, and 13 months at once", async () => {
    expect((await read('getReports', { range: 'last_month' })).totals).toMatchObject({ adClicks: 6, fakeClicks: 2 });
    expect((await read('getDashboard', { from: '2025-12-09', to: '2027-01-09' })).totals.adClicks).toBe(31);
  });

  it('charts any single day by hour', async () => {
    const { series } = await read('getReports', { from: '2025-12-09', to: '2025-12-09' });
    expect([series.points.length, filter(series.points, 'adClicks')]).toMatchObject([24, [{ hour: 10, adClicks: 16 }]]);
  });

  it('says where the figures and the single clicks end', async () => {
    expect(await read('getReportDays', { range: 'last_month' })).toMatchObject({
      firstDay: '2025-12-09',
      clicksSince: addDays('2027-01-09', 1 - stack.deps.settings.RETENTION_DAYS),
    });
  });
});

it("the overview takes a day that has begun in one domain's zone only", async () => {
  const { user } = await openShop(stack, { timeZone: 'UTC' });
  await user.addDomain({ hostname: 'far.example', timeZone: 'Pacific/Auckland' });
  expect((await user.call('getOverview', { query: { from: '2027-01-10', to: '2027-01-10' } })).items).toHaveLength(2);
});

describe("Google's figures", () => {
  async function connectedShop() {
    const shop = await openShop(stack);
    const days = listDays({ from: '2025-01-01', to: '2027-06-01' });
    await shop.connect({
      timeZone: 'UTC',
      campaignDays: days.map((date) => ({ campaignId: '9', date, clicks: 1, costMicros: 2e6 })),
    });
    return { ...shop, read: reader(shop) };
  }

  async function refreshAfter(days: number) {
    stack.clock.advance(days * DAY);
    await stack.runJob('scheduleGoogleReports');
    await stack.runDueJobs();
  }

  it('cover last month at once, and older days are missing until the nights have fetched 13 months', async () => {
    const { read, visits } = await connectedShop();
    await visits(3, { fake: true, campaignId: '9' }, '2025-12-20T12:00:00Z');
    const old = { from: '2025-12-20', to: '2025-12-21' };
    expect(await read('getDashboard', { range: 'last_month' })).toMatchObject({
      totals: { clicks: 31 },
      previous: { clicks: null, cpcMicros: null },
      comparison: null,
    });
    expect((await read('getDashboard', old)).totals).toMatchObject({ clicks: null, fakeSpendMicros: null });
    const edge = await read('getDashboard', { from: '2026-11-08', to: '2026-11-09' });
    expect(map(edge.days, 'clicks')).toEqual([null, 1]);
    expect((await read('getReportDays', old)).accounts).toEqual([{ platform: 'google', figuresSince: '2026-11-09' }]);

    for (let night = 0; night < 6; night++) await refreshAfter(1);
    expect((await read('getDashboard', old)).totals).toMatchObject({ clicks: 2, fakeSpendMicros: 6e6 });
    expect((await read('getDashboard', { range: 'last_month' })).comparison.earlier.clicks).toBe(31);
  });

  it('of days that a long outage skipped are missing, and then fetched', async () => {
    const { read } = await connectedShop();
    const skipped = { from: '2027-01-12', to: '2027-01-13' };
    // A sign-in lapses after 30 days without use.
    for (let step = 0; step < 5; step++) {
      stack.clock.advance(27 * DAY);
      await read('getReportDays', { range: 'today' });
    }
    await refreshAfter(0);
    expect((await read('listCampaigns', skipped)).totals.clicks).toBeNull();
    for (let night = 0; night < 2; night++) await refreshAfter(1);
    expect((await read('listCampaigns', skipped)).totals.clicks).toBe(2);
  });
});
