import { OTHER_VALUES, type ClickFilter } from '@clickweir/contract';
import { map, range } from 'lodash-es';
import { expect, it } from 'vitest';
import { IPHONE, sendClick, sendFakeClick, sendHit } from '../../../dev/support/hits';
import { DAY, SECOND, shift } from '../../src/core/clock';
import { flushTotals } from '../../src/protection/rollups/flush';
import { openShop } from '../figures/shop';
import { addSessions, session } from '../rollups/store-sessions';
import { useStack } from '../support/use-stack';

const stack = await useStack({ now: '2027-03-10T15:00:00Z' });
const { clock, deps, url } = stack;
const HETZNER = '95.216.7.1';

async function openLedger() {
  const shop = await openShop(stack);
  const query = { domainId: shop.domain.id, range: '30d' as const };
  const read = (filter: ClickFilter) => shop.user.call('listClicks', { query: { ...query, ...filter } });
  return { ...shop, query, read, find: async (filter: ClickFilter) => map((await read(filter)).items, 'ip') };
}

it("finds a collected click by its visitor's facts, its reasons and any of its texts", async () => {
  const { domain, connect, read, find } = await openLedger();
  await connect({ campaigns: [{ id: '7001', name: 'Promoção de Verão' }] });
  await sendClick(url, domain, { ip: '203.0.113.9', userAgent: IPHONE });
  await sendHit(url, domain, { ip: '203.0.113.10', url: '/?fbclid=IwAR0x&utm_source=facebook&utm_medium=cpc' });
  await sendFakeClick(url, domain, { ip: HETZNER, keyword: 'Tênis', campaignId: '7001' });

  const [click] = (await read({ verdict: 'fake' })).items;
  expect(click).toMatchObject({ isp: expect.stringMatching(/hetzner/i), blocked: true });
  const { id: ids, visitorId, country, isp, clickId } = click;
  const searches = ['95.216', '95.216.7.0/24', 'HETZ', 'tenis', 'verao', '7001', clickId!, clickId!.slice(0, 12)];
  const filters = [{ ids }, { visitorId }, { country: country!.toLowerCase() }, { isp: isp! }, { reason: 'hosting' }];
  for (const filter of [...filters, { keyword: 'TÊNIS' }, ...searches.map((q) => ({ q }))]) {
    expect(await find(filter), JSON.stringify(filter)).toEqual([HETZNER]);
  }
  expect(await find({ deviceType: 'mobile' })).toEqual(['203.0.113.9']);
  expect(await find({ q: ' IwAR0x ' })).toEqual(['203.0.113.10']);
  expect(await find({ q: '_' })).toEqual([]);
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
  const { user, domain, connect, query, read } = await openLedger();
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
  const [network] = (await user.call('listBreakdown', { query: { ...query, by: 'network' } })).items;
  expect(network).toMatchObject({ value: OTHER_VALUES, adClicks: 10 });
  expect((await read({ network: OTHER_VALUES })).totals.adClicks).toBe(10);

  const campaigns = (await user.call('listCampaigns', { query })).items;
  expect(campaigns).toContainEqual(expect.objectContaining({ externalId: null, adClicks: 272 }));
  expect((await read({ platform: 'google', campaignId: OTHER_VALUES })).totals.adClicks).toBe(272);
  expect((await user.call('summarizeClicks', { query })).campaignId).toMatchObject([{ name: 'Brand' }, { name: null }]);
});

it('finds rare clicks behind thousands of newer ones, page by page', async () => {
  const { user, domain, query } = await openLedger();
  const all = range(5200).map((age) =>
    session(domain.id, shift(clock.now(), -age * SECOND), { keyword: age === 0 || age > 5150 ? 'rare' : 'shoes' }),
  );
  await addSessions(deps, all);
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
