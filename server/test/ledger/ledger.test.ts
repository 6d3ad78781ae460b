import { OTHER_VALUES, type ClickFilter } from '@clickweir/contract';
import { map, range } from 'lodash-es';
import { expect, it } from 'vitest';
import { IPHONE, sendClick, sendFakeClick, sendHit } from '../../../dev/support/hits';
import { DAY, HOUR, SECOND, shift } from '../../src/core/clock';
import { clickPacks } from '../../src/protection/rollups/click-packs';
import { flushTotals } from '../../src/protection/rollups/flush';
import { continuePacking } from '../../src/protection/rollups/pack-clicks';
import { openShop } from '../figures/shop';
import { addSessions, session } from '../rollups/store-sessions';
import { tablesHolding } from '../support/tables';
import { useStack } from '../support/use-stack';

const stack = await useStack({ now: '2027-03-10T15:00:00Z' });
const { clock, deps, url } = stack;
const HETZNER = '95.216.7.1';

async function openLedger() {
  const shop = await openShop(stack);
  const query = { domainId: shop.domain.id, range: '30d' as const };
  const read = (filter: ClickFilter) => shop.user.call('listClicks', { query: { ...query, ...filter } });
  /** Gives how many clicks are packed. */
  async function pack() {
    await flushTotals(deps, shop.domain.id);
    while (await continuePacking(deps, shop.domain.id));
    return clickPacks(deps.db).sum('size', { where: { domainId: shop.domain.id } });
  }
  return { ...shop, query, read, pack, find: async (filter: ClickFilter) => map((await read(filter)).items, 'ip') };
}

it("finds a collected click by its visitor's facts, its reasons and any of its texts", async () => {
  const { user, domain, connect, visits, read, find, pack } = await openLedger();
  await connect({ campaigns: [{ id: '7001', name: 'Promoção de Verão' }] });
  await sendClick(url, domain, { ip: '203.0.113.9', userAgent: IPHONE });
  await sendHit(url, domain, { ip: '203.0.113.10', url: '/?fbclid=IwAR0x&utm_source=facebook&utm_medium=cpc' });
  await sendFakeClick(url, domain, { ip: HETZNER, keyword: 'Tênis', campaignId: '7001' });

  const [click] = (await read({ verdict: 'fake' })).items;
  expect(click).toMatchObject({ isp: expect.stringMatching(/hetzner/i), blocked: true });
  const { id: ids, visitorId, country, isp, clickId } = click;
  const searches = ['95.216', '95.216.7.0/24', 'HETZ', 'tenis', 'verao', '7001', clickId!, clickId!.slice(0, 12)];
  const filters = [{ ids }, { visitorId }, { country: country!.toLowerCase() }, { isp: isp! }, { reason: 'hosting' }];
  async function expectFound() {
    for (const filter of [...filters, { keyword: 'TÊNIS' }, ...searches.map((q) => ({ q }))]) {
      expect(await find(filter), JSON.stringify(filter)).toEqual([HETZNER]);
    }
    expect(await find({ deviceType: 'mobile' })).toEqual(['203.0.113.9']);
    expect(await find({ q: ' IwAR0x ' })).toEqual(['203.0.113.10']);
    expect(await find({ q: '_' })).toEqual([]);
  }
  await expectFound();

  await visits(100, { ip: '198.51.100.1', gclid: 'other' });
  clock.advance(2 * HOUR);
  expect(await pack()).toBe(103);
  await expectFound();

  await user.call('eraseVisitor', { params: { id: visitorId }, query: { domainId: domain.id } });
  expect(await find({ q: HETZNER })).toEqual([]);
  expect(await tablesHolding(deps.db, [HETZNER])).not.toContain('click_packs');
});

it('follows a verdict that a later hit changes, and counts a blocked device apart', async () => {
  const { user, domain, query, read, find } = await openLedger();
  const device = crypto.randomUUID();
  const view = await sendClick(url, domain, { device });
  expect(await find({ reason: 'no_input' })).toEqual([]);
  await sendHit(url, domain, { type: 'engagement', view, device, seconds: 1, interactions: 0, closing: true });
  expect(await find({ reason: 'no_input' })).toHaveLength(1);

  const [{ deviceFingerprint: value }] = (await user.call('listVisitors', { query })).items;
  await user.call('createBlock', { body: { domainId: domain.id, kind: 'device', value } });
  await sendClick(url, domain, { device });
  expect((await read({ keyword: 'shoes' })).totals).toMatchObject({ adClicks: 1, deniedClicks: 1 });
});

it('opens the rows that gather what a full list, or the account, has no name for', async () => {
  const { user, domain, connect, query, read, pack } = await openLedger();
  await connect({ campaigns: [{ id: '1', name: 'Brand' }] });
  for (const daysAgo of [1, 0]) {
    const at = shift(clock.now(), -daysAgo * DAY);
    const facts = range(205).map((number) => ({ adNetwork: `n${number}`, campaignId: ['1', '99', null][number % 3] }));
    await addSessions(
      deps,
      facts.map((given) => session(domain.id, at, given)),
    );
    await flushTotals(deps, domain.id);
  }
  expect(await pack()).toBe(205);
  const [network] = (await user.call('listBreakdown', { query: { ...query, by: 'network' } })).items;
  expect(network).toMatchObject({ value: OTHER_VALUES, adClicks: 10 });
  expect((await read({ network: OTHER_VALUES })).totals.adClicks).toBe(10);

  const campaigns = (await user.call('listCampaigns', { query })).items;
  expect(campaigns).toContainEqual(expect.objectContaining({ externalId: null, adClicks: 272 }));
  expect((await read({ platform: 'google', campaignId: OTHER_VALUES })).totals.adClicks).toBe(272);
  expect((await user.call('summarizeClicks', { query })).campaignId).toMatchObject([{ name: 'Brand' }, { name: null }]);
});

it.each([false, true])('finds rare clicks behind thousands of newer ones, page by page (packed: %s)', async (packs) => {
  const { user, domain, query, pack } = await openLedger();
  const all = range(5200).map((age) =>
    session(domain.id, shift(clock.now(), -age * SECOND), { keyword: age === 0 || age > 5150 ? 'rare' : 'shoes' }),
  );
  await addSessions(deps, all);
  if (packs) expect(await pack()).toBeGreaterThan(49);
  const rare = { ...query, keyword: 'rare', limit: 30 };
  const first = await user.call('listClicks', { query: rare });
  const second = await user.call('listClicks', { query: { ...rare, cursor: first.nextCursor! } });
  expect(map([...first.items, ...second.items], 'id')).toEqual(map([all[0], ...all.slice(5151)], 'id'));
  expect([first.totals.adClicks, second.nextCursor]).toEqual([50, null]);
});

it.each([{ ids: 'a,b' }, { hour: '2027-03-09T23:59:60Z' }, { deviceType: 'fridge' }])('refuses %o', async (filter) => {
  const { user, query } = await openLedger();
  const { errors } = await user.refusal('exportClicks', { query: { ...query, ...(filter as object) } });
  expect(map(errors, 'field')).toEqual(Object.keys(filter));
});

it("tells a day's packed clicks apart by the ad account that they came under", async () => {
  const { user, connect, visits, read, pack } = await openLedger();
  const { connection } = await connect();
  await visits(70);
  clock.advance(SECOND);
  await user.call('disconnect', { params: { id: connection.id } });
  await stack.runDueJobs();
  await connect();
  await visits(40);
  clock.advance(2 * HOUR);
  expect(await pack()).toBe(110);
  expect((await read({ campaignId: OTHER_VALUES })).totals.adClicks).toBe(40);
});

it('keeps one pack for a day that goes on, and none past retention', async () => {
  const { domain, visits } = await openLedger();
  async function sizesAfter(wait: number) {
    await flushTotals(deps, domain.id);
    clock.advance(wait);
    await stack.runJob('packClicks');
    return map(await clickPacks(deps.db).findAll({ where: { domainId: domain.id } }), 'size').filter(Boolean);
  }
  await visits(100);
  expect(await sizesAfter(HOUR / 2)).toEqual([]);
  expect(await sizesAfter(HOUR)).toEqual([100]);
  await visits(1);
  expect(await sizesAfter(2 * HOUR)).toEqual([101]);
  expect(await sizesAfter(deps.settings.RETENTION_DAYS * DAY)).toEqual([]);
});
