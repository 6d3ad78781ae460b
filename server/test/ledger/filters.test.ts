import {
  addDays,
  dayOf,
  DEVICE_TYPES,
  NO_KEYWORD,
  NO_VALUE,
  percentage,
  startOfDay,
  SUMMARY_LISTS,
} from '@clickweir/contract';
import fc from 'fast-check';
import { chunk, filter, map, mapValues, omit, orderBy, pick, pickBy, reject, uniq } from 'lodash-es';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE, shift } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { flushTotals } from '../../src/protection/rollups/flush';
import { continuePacking } from '../../src/protection/rollups/pack-clicks';
import { addSessions, changeSessions, session } from '../rollups/store-sessions';
import { useStack } from '../support/use-stack';

const stack = await useStack({ now: '2027-04-10T12:00:00Z' });
const user = await stack.addUser();

const KEYWORDS = ['shoes', 'calçados 50%', "o'neill +wet_suit", null];
const VISITORS = [1, 2, 3].map((number) => `00000000-0000-4000-8000-00000000000${number}`);
const facts = {
  platform: fc.constantFrom('google', 'meta'),
  campaignId: fc.constantFrom('1', '22', null),
  keyword: fc.constantFrom(...KEYWORDS),
  adNetwork: fc.constantFrom('g', 'd', null),
  placement: fc.option(fc.nat(7).map((number) => `site-${number}.example`)),
  country: fc.constantFrom('BR', 'US', null),
  deviceType: fc.constantFrom(...DEVICE_TYPES),
  visitorIsp: fc.constantFrom('Claro', 'OVH', null),
  visitorId: fc.constantFrom(...VISITORS),
  ip: fc.constantFrom('203.0.113.9', '203.0.114.9', '2001:db8::1'),
  // One code holds another, and one is in the visitor's favour.
  reasons: fc.subarray(['vpn', 'rule_vpn', 'read'].map((code) => ({ code, points: 1, params: {} }))),
  fake: fc.boolean(),
  denied: fc.nat(7).map((number) => number === 0),
};
const SEARCHES = {
  CALCADOS: ({ keyword }) => keyword === KEYWORDS[1],
  '%': ({ keyword }) => keyword === KEYWORDS[1],
  'site-3': ({ placement }) => placement === 'site-3.example',
  '203.0.113.': ({ ip }) => ip === '203.0.113.9',
  '2001:db8::/64': ({ ip }) => ip.includes(':'),
};

/** Under which values of each filter a click is found. */
const valuesOf = (click) => ({
  ...mapValues(pick(click, 'platform', 'campaignId', 'placement', 'country', 'deviceType', 'visitorId'), (value) => [
    value ?? NO_VALUE,
  ]),
  verdict: [click.fake ? 'fake' : 'valid'],
  keyword: [click.keyword ?? NO_KEYWORD],
  network: [click.adNetwork ?? NO_VALUE],
  isp: [click.visitorIsp ?? NO_VALUE],
  reason: map(click.reasons, 'code'),
  q: Object.keys(SEARCHES).filter((q) => SEARCHES[q](click)),
});

function figuresOf(clicks) {
  const adClicks = reject(clicks, 'denied').length;
  const fakeClicks = filter(clicks, { fake: true, denied: false }).length;
  return { adClicks, fakeClicks, fraudRate: percentage(fakeClicks, adClicks) };
}

describe.each([
  ['Europe/Lisbon', 'go forward', '2027-03-28'],
  ['America/Santiago', 'go back at midnight', '2027-04-03'],
  ['Australia/Lord_Howe', 'go back by half an hour', '2027-04-04'],
  ['Asia/Kathmandu', 'stay', '2027-04-01'],
])('in %s, where the clocks %s on %s', async (timeZone, _change, day) => {
  const { id: domainId } = await user.addDomain({ timeZone, hostname: `${day}.example` });
  // Clicks lie on the half hours and just before them, so many share a time and many are at an edge.
  const time = fc
    .tuple(fc.integer({ min: -50, max: 100 }), fc.constantFrom(0, -1))
    .map(([halfHours, edge]) => shift(startOfDay(day, timeZone), halfHours * 30 * MINUTE + edge));
  const [clicks, spare] = chunk(
    fc
      .sample(fc.noBias(fc.tuple(time, fc.record(facts))), 420)
      .map(([at, given]) => ({ ...session(domainId, at, given), day: dayOf(at, timeZone), values: valuesOf(given) })),
    400,
  );
  await addSessions(stack.deps, clicks);

  const anySpan = fc
    .array(fc.integer({ min: -1, max: 1 }), { minLength: 1, maxLength: 2 })
    .map((ends) => ({ from: addDays(day, Math.min(...ends)), to: addDays(day, Math.max(...ends)) }));
  const anyFilter = fc.oneof(
    ...Object.keys(clicks[0].values).map((name) =>
      fc.tuple(fc.constant(name), fc.constantFrom(...uniq(clicks.flatMap(({ values }) => values[name])))),
    ),
  );
  const anyFilters = fc.array(anyFilter, { maxLength: 3 }).map((pairs) => Object.fromEntries(pairs));
  const passing = (among: typeof clicks, filters: object) =>
    among.filter(({ values }) => Object.entries(filters).every(([name, value]) => values[name].includes(value)));

  const expectRecount = (numRuns: number) =>
    fc.assert(
      fc.asyncProperty(anySpan, anyFilters, fc.constantFrom('desc', 'asc'), async (span, filters, order) => {
        const query = { domainId, ...span, ...filters };
        const inSpan = clicks.filter((click) => click.day >= span.from && click.day <= span.to);
        const expected = orderBy(passing(inSpan, filters), ['startedAt', 'id'], [order, order]);

        const listed: string[] = [];
        for (let cursor: string | null | undefined; cursor !== null;) {
          const limit = 1 + Math.floor(expected.length / 3);
          const page = await user.call('listClicks', { query: { ...query, order, limit, cursor } });
          expect(page.totals).toEqual({ ...figuresOf(expected), deniedClicks: filter(expected, 'denied').length });
          listed.push(...map(page.items, 'id'));
          cursor = page.nextCursor;
        }
        expect(listed).toEqual(map(expected, 'id'));

        const csv = await (await user.send('exportClicks', { query })).text();
        const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
        if (order === 'asc') rows.reverse();
        expect(map(rows, 'Click ID')).toEqual(map(expected, 'gclid'));

        const summary = await user.call('summarizeClicks', { query });
        for (const list of SUMMARY_LISTS) {
          const all = uniq(reject(expected, 'denied').flatMap(({ values }) => values[list]))
            .filter((value) => value !== NO_VALUE && value !== 'read')
            .map((value) => ({ value, name: null, ...figuresOf(passing(expected, { [list]: value })) }));
          expect(summary[list]).toEqual(orderBy(all, ['adClicks', 'value'], ['desc', 'asc']).slice(0, 5));
        }
      }),
      { numRuns, unbiased: true },
    );

  async function pack(clicksPerPack?: number) {
    await flushTotals(stack.deps, domainId);
    while (await continuePacking(stack.deps, domainId, clicksPerPack));
    const sql = 'select sum(size) from click_packs where domain_id = $domainId';
    expect((await select(stack.deps.db, sql, { domainId }))[0].sum).toBeGreaterThan(200);
  }

  describe('every total, page, summary and export equals a recount of the clicks', () => {
    it('before they are packed', () => expectRecount(10));

    it('once they are packed', async () => {
      await pack(50);
      await expectRecount(15);
    });

    it('when packed clicks change, go, or get a late neighbour', async () => {
      const [gone] = clicks.splice(-1, 1, spare[0]);
      const changes = Object.keys(facts).map((fact, index) => {
        const after = { ...clicks[index], [fact]: spare[index][fact] };
        return { before: clicks.splice(index, 1, { ...after, values: valuesOf(after) })[0], after };
      });
      for (const change of [{ before: gone, after: null }, { before: null, after: spare[0] }, ...changes]) {
        await pack();
        await changeSessions(stack.deps, [change]);
        const { values, day: on } = change.after ?? change.before;
        const own = mapValues(pickBy(omit(change.after ? valuesOf(change.after) : values, 'visitorId'), 'length'), '0');
        const expected = passing(filter(clicks, { day: on }), own);
        const { totals } = await user.call('listClicks', { query: { domainId, from: on, to: on, ...own } });
        expect(totals).toEqual({ ...figuresOf(expected), deniedClicks: filter(expected, 'denied').length });
      }
      await expectRecount(3);
    });
  });

  it('each row of a list, and each point of a chart, opens on its own figures', async () => {
    const query = { domainId, from: day, to: day };
    const opened = (await user.call('listKeywords', { query })).items.map((row) => [
      row,
      pick(row, 'keyword'),
    ]) as object[][];
    for (const by of ['country', 'device', 'network', 'placement'] as const) {
      const { items } = await user.call('listBreakdown', { query: { ...query, by } });
      opened.push(...items.map((row) => [row, { [by === 'device' ? 'deviceType' : by]: row.value }]));
    }
    const { points } = (await user.call('getReports', { query })).series;
    opened.push(
      ...points.map((row, hours) => [row, { hour: shift(startOfDay(day, timeZone), hours * HOUR).toISOString() }]),
    );

    expect(opened.length).toBeGreaterThan(40);
    for (const [row, filters] of opened) {
      const { totals } = await user.call('listClicks', { query: { ...query, ...filters, limit: 1 } });
      expect(totals, JSON.stringify(filters)).toMatchObject(pick(row, 'adClicks', 'fakeClicks'));
    }
  });
});
