import { randomUUID } from 'node:crypto';
import type { VisitorListItem } from '@clickweir/contract';
import fc from 'fast-check';
import { map, orderBy, sortBy, sumBy, times, uniq } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { CHROME } from '../../../dev/support/hits';
import { DAY, HOUR, SECOND, shift } from '../../src/core/clock';
import { listShardedTables } from '../../src/core/db/sharded-tables';
import { select } from '../../src/core/db/sql';
import { ingest } from '../../src/protection/collect/ingest';
import { UNKNOWN_NETWORK } from '../../src/protection/network/facts';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const PLACES = {
  '203.0.113.9': { isp: 'Example Hosting', city: 'Frankfurt' },
  '203.0.113.90': { isp: 'Telefônica Brasil', city: 'São Paulo' },
  '198.51.100.7': { isp: '100% Fibra', city: 'São Luís' },
  '2001:db8:4f:12::a1': { isp: 'Example Relay', city: 'Austin' },
};
const placeOf = (ip) => PLACES[ip] ?? (ip.startsWith('3fff') && { city: `Town ${parseInt(ip.slice(6), 16)}` });
const network = { lookup: (ip) => ({ ...UNKNOWN_NETWORK, ...placeOf(ip) }), use() {} };
const stack = await useStack({ deps: { network } });
const { clock, deps } = stack;
const user = await stack.addUser();
const newSite = () => addSite(stack, user);

/** Each hit is an hour after the last, and so begins a session. */
function visitOften({ domain }, count: number, ipOf: (visit: number) => string) {
  const origin = `https://${domain.hostname}`;
  return ingest(
    deps,
    times(count, (visit) => ({
      hit: { site: domain.siteKey, id: randomUUID(), type: 'view', url: origin },
      ip: ipOf(visit),
      headers: { origin, 'user-agent': CHROME },
      at: shift(clock.now(), (visit - count) * HOUR),
    })),
  );
}

// Past a glance at the latest visitors, the search goes another way.
describe.each([0, 300])('the list, behind %i later visitors,', async (crowd) => {
  const site = await newSite();
  const [frankfurt, saoPaulo, saoLuis, austin] = Object.keys(PLACES);
  for (const ip of [frankfurt, saoPaulo, saoLuis, austin]) {
    clock.advance(SECOND);
    await (ip === frankfurt ? site.fakeClick : site.click)({ ip, device: ip });
  }
  clock.advance((crowd + 1) * HOUR);
  await visitOften(site, crowd, (visit) => `3fff::${visit + 1}`);
  const found = async (query: object) => (await site.visitors({ limit: 4, ...query })).map(({ ip }) => ip);

  test.each([
    ['a', [austin, saoLuis, saoPaulo, frankfurt]],
    [' 203.0.113.9 ', ['203.0.113.90', frankfurt]],
    ['203.0.1', [saoPaulo, frankfurt]],
    ['203.0.113.*', [saoPaulo, frankfurt]],
    ['203.0.113.64/26', [saoPaulo]],
    ['2001:DB8:4', [austin]],
    ['2001:0db8:004f:0012:0:0:0:a1', [austin]],
    ['SAO', [saoLuis, saoPaulo]],
    ['telefonica', [saoPaulo]],
    ['hosting', [frankfurt]],
    ['%', [saoLuis]],
    ["'); $text", []],
  ])('searched for "%s"', async (q, ips) => {
    expect(await found({ q })).toEqual(ips);
    expect(await found({ q, limit: 1 })).toEqual(ips.slice(0, 1));
  });

  test('is filtered to the flagged, and to those blocked by address, range or device', async () => {
    expect(await found({ filter: 'flagged' })).toEqual([frankfurt]);
    expect(await found({ filter: 'flagged', q: 'example' })).toEqual([frankfurt]);

    const { deviceFingerprint } = (await site.visitors({ q: saoLuis }))[0]!;
    expect(await found({ q: deviceFingerprint })).toEqual([saoLuis]);
    const block = (kind, value) => user.call('createBlock', { body: { domainId: site.domain.id, kind, value } });
    await block('device', deviceFingerprint);
    await block('range', '203.0.113.96/27');
    const range = await block('range', '2001:db8:4f:12::/64');
    expect(await found({ filter: 'blocked' })).toEqual([austin, saoLuis, frankfurt]);
    expect(await found({ filter: 'blocked', limit: 2 })).toEqual([austin, saoLuis]);
    expect(await found({ filter: 'blocked', q: 'são' })).toEqual([saoLuis]);
    const visitors = await site.visitors({ q: 'a' });
    expect(visitors.map(({ blocked }) => blocked)).toEqual([true, true, false, true]);
    expect(await site.visitor(visitors[0]!.id)).toMatchObject({ blocks: [{ id: range.id }] });

    await user.call('deleteBlock', { params: { id: range.id } });
    expect(await found({ filter: 'blocked' })).toEqual([saoLuis, frankfurt]);
  });
});

test('a search that matches many places finds the latest visitors of them all', async () => {
  const site = await newSite();
  await visitOften(site, 300, (visit) => (visit < 80 ? `3fff::${(visit + 1).toString(16)}` : `2001:db8::${visit}`));
  expect(await site.visitors({ q: 'town', limit: 2 })).toMatchObject([{ city: 'Town 80' }, { city: 'Town 79' }]);
});

test('pages hold each visitor once, also when they were seen in the same instant', async () => {
  const site = await newSite();
  await Promise.all(times(7, (n) => site.send({ ip: `192.0.2.${n}` })));
  const seen = [];
  let cursor;
  do {
    const page = await user.call('listVisitors', { query: { domainId: site.domain.id, q: '192', limit: 3, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toHaveLength(7);
  expect(seen).toEqual(await site.visitors());
});

test('sorted by ad clicks, every search and filter pages through the same visitors, the most clicks first', async () => {
  const site = await newSite();
  const domainId = site.domain.id;
  const origin = `https://${site.domain.hostname}`;
  const crowd = times(330, (n) => `3fff:${(n + 1).toString(16)}::1`);
  const hits = [...Object.keys(PLACES), ...crowd].flatMap((ip, n) =>
    times(Math.max(1, (n + 2) % 4), (visit) => ({
      hit: {
        site: site.domain.siteKey,
        id: randomUUID(),
        type: 'view' as const,
        url: (n + 2) % 4 ? `${origin}/?gclid=${randomUUID()}` : origin,
      },
      ip,
      headers: { origin, 'user-agent': CHROME },
      at: shift(clock.now(), (visit - 4) * 2 * DAY + Math.floor(n / 8) * SECOND),
    })),
  );
  await ingest(deps, sortBy(hits, 'at'));
  await site.fakeClick({ ip: '203.0.113.200', device: 'bot' });
  await user.call('createBlock', { body: { domainId, kind: 'range', value: '203.0.113.0/25' } });

  async function walk(query: object) {
    const visitors: VisitorListItem[] = [];
    let cursor: string | undefined;
    do {
      const page = await user.call('listVisitors', { query: { domainId, ...query, cursor } });
      visitors.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return visitors;
  }
  const rare = [
    { q: 'são' },
    { q: '203.0.' },
    { filter: 'flagged' },
    { filter: 'blocked' },
    { filter: 'blocked', q: 'a' },
  ];
  for (const query of [{ limit: 37 }, { q: '3fff:', limit: 90 }, ...rare.map((each) => ({ ...each, limit: 1 }))]) {
    const expected = orderBy(await walk({ ...query, limit: 200 }), 'adClicks', 'desc');
    expect(expected).not.toEqual([]);
    expect(map(await walk({ ...query, sort: 'adClicks' }), 'id'), JSON.stringify(query)).toEqual(map(expected, 'id'));
  }
  expect(uniq(map(await walk({ sort: 'adClicks', limit: 200 }), 'adClicks'))).toEqual([3, 2, 1, 0]);

  const { nextCursor } = await user.call('listVisitors', { query: { domainId } });
  const mixed = await user.send('listVisitors', { query: { domainId, sort: 'adClicks', cursor: nextCursor! } });
  expect(mixed.status).toBe(422);
});

test('the blocked visitors are those of the whole list, whether they came before their block or after it', async () => {
  const ip = fc.constantFrom('192.0.2.1', '192.0.2.2', '192.0.2.3', '198.51.100.1');
  const action = fc.constantFrom('visit', 'visit', 'visit', 'fakeClick', 'ip', 'range', 'device', 'allow');
  const step = fc.record({ action, ip, device: fc.constantFrom('a', 'b', 'c') });
  const began = clock.now();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 20 }), async (steps) => {
      const site = await newSite();
      const domainId = site.domain.id;
      // These stay the latest, so that a glance finds nothing.
      clock.advance(10 * DAY);
      await visitOften(site, 101, (visit) => `2001:db8::${visit + 1}`);
      clock.advance(-10 * DAY);
      for (const { action, ip, device } of steps) {
        clock.advance(2 * HOUR);
        const [latest] = await site.visitors({ q: ip });
        const values = { ip, range: '192.0.2.0/24', device: latest?.deviceFingerprint };
        // Some of these are refused, as duplicates or for the allowlist.
        if (action === 'visit') await site.send({ ip, device });
        else if (action === 'fakeClick') await site.fakeClick({ ip, device });
        else if (action === 'allow')
          await user.send('createAllowlistEntry', { body: { domainId, kind: 'device', value: values.device } });
        else await user.send('createBlock', { body: { domainId, kind: action, value: values[action] } });

        const blocked = (await site.visitors({ q: '19' })).filter(({ blocked }) => blocked);
        expect(await site.visitors({ filter: 'blocked', limit: 1 })).toEqual(blocked.slice(0, 1));
      }
      clock.advance(began.getTime() - clock.now().getTime());
    }),
    { numRuns: 8, endOnFailure: true },
  );
});

test('a visitor who came after a block had run out is listed once that block is made permanent', async () => {
  const site = await newSite();
  await site.change({ blockDays: 1 });
  await site.fakeClick({ ip: '192.0.2.1' });
  const [{ id }] = await site.blocks();
  clock.advance(3 * HOUR);
  for (const ip of ['192.0.2.2', '192.0.2.3']) await site.fakeClick({ ip });
  clock.advance(22 * HOUR);
  await site.send({ ip: '192.0.2.1', device: 'newcomer' });
  await user.call('makeBlockPermanent', { params: { id } });
  clock.advance(5 * DAY);
  await visitOften(site, 101, (visit) => `2001:db8::${visit + 1}`);
  expect(await site.visitors({ filter: 'blocked', limit: 1 })).toMatchObject([{ ip: '192.0.2.1', fakeClicks: 0 }]);
});

test("a visitor's score and reasons are those of its worst recent session", async () => {
  const site = await newSite();
  await site.click({ browser: { webdriver: true } });
  clock.advance(DAY);
  await site.send({ url: '/blog' });
  const { id } = (await site.visitors())[0]!;
  const visitor = await site.visitor(id);
  expect(visitor.sessions).toMatchObject([{ landingPath: '/blog' }, { fake: true, keyword: 'shoes' }]);
  expect(visitor.riskScore).toBe(visitor.sessions[1]!.riskScore);
  expect(sumBy(visitor.reasons, 'points')).toBe(visitor.riskScore);

  clock.advance(60 * DAY);
  await site.send();
  clock.advance(-60 * DAY);
  expect(await site.visitor(id)).toMatchObject({ riskScore: 0, sessionCount: 3, fakeClicks: 1 });

  await user.call('createAllowlistEntry', {
    body: { domainId: site.domain.id, kind: 'range', value: '203.0.113.0/28' },
  });
  expect(await site.visitor(id)).toMatchObject({ allowlistEntry: { value: '203.0.113.0/28' } });
  const elsewhere = { params: { id }, query: { domainId: (await newSite()).domain.id } };
  expect(await user.refusal('getVisitor', elsewhere)).toMatchObject({ status: 404 });
});

test('erasing a visitor leaves nothing of it, however many sessions it had, and the others as they were', async () => {
  const site = await newSite();
  await site.change({ autoBlock: false });
  await visitOften(site, 1001, () => '203.0.113.9');
  const view = await site.click({ browser: { webdriver: true } });
  const visitor = await site.visitor((await site.visitors())[0]!.id);
  await site.click({ ip: '198.51.100.7' });
  const input = { params: { id: visitor.id }, query: { domainId: site.domain.id } };
  const older = await user.call('listVisitorSessions', {
    ...input,
    query: { ...input.query, cursor: visitor.sessionsCursor! },
  });
  expect(Date.parse(older.items[0]!.startedAt)).toBe(Date.parse(visitor.sessions.at(-1)!.startedAt) - HOUR);

  await user.call('eraseVisitor', input);
  await stack.runDueJobs();
  await site.send({ type: 'engagement', view, seconds: 9 });

  expect(await site.visitors()).toMatchObject([{ ip: '198.51.100.7' }]);
  expect(await site.totals()).toMatchObject({ adClicks: 1, fakeClicks: 0 });
  const traces = [visitor.id, visitor.ip, visitor.deviceFingerprint].join('|');
  for (const table of await listShardedTables(deps.db)) {
    const sql = `select from ${table} row where domain_id = $domainId and row::text ~ $traces`;
    expect(await select(deps.db, sql, { domainId: site.domain.id, traces }), table).toEqual([]);
  }
});

test('retention deletes what is over 90 days old, and keeps the totals', async () => {
  const site = await newSite();
  await visitOften(site, 2100, (visit) => `2001:db8::${(visit + 1).toString(16)}`);
  await site.click();
  const totals = await site.totals();

  const today = clock.now();
  clock.advance(89 * DAY);
  const view = await site.send();
  clock.advance(2 * DAY);
  await stack.runJob('expireTraffic');
  await stack.runDueJobs();
  clock.set(today);

  expect(await site.sessions()).toMatchObject([{ adClick: false }]);
  expect(await site.visitors()).toMatchObject([{ ip: '203.0.113.9' }]);
  const views = await select(deps.db, 'select id from views where domain_id = $id', { id: site.domain.id });
  expect(views).toEqual([{ id: view }]);
  expect(await site.totals()).toEqual(totals);
});
