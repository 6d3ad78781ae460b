import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { countBy, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { lockDomain } from '../../src/accounts/domains/model';
import { select } from '../../src/core/db/sql';
import { BatchWriter, MAX_WAITING_PER_SITE } from '../../src/protection/collect/batch-writer';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack({ settings: { SITE_HITS_PER_SECOND: '10' } });
const { deps } = stack;
const user = await stack.addUser();

const twoSites = () => Promise.all([addSite(stack, user), addSite(stack, user)]);

function viewOf({ domain }) {
  const origin = `https://${domain.hostname}`;
  const hit = { site: domain.siteKey, id: randomUUID(), type: 'view' as const, url: origin };
  return { hit, ip: '203.0.113.9', headers: { origin }, at: stack.clock.now() };
}

test('past its rate a site gets 429, and the others are served', async () => {
  const [flooded, other] = await twoSites();
  const began = Date.now();
  const statuses = countBy(await Promise.all(times(100, () => flooded.post())), 'status');
  expect(Object.keys(statuses)).toEqual(['204', '429']);
  expect(statuses[204]).toBeGreaterThanOrEqual(10);
  expect(statuses[204]).toBeLessThanOrEqual(10 * Math.ceil((Date.now() - began + 1) / 1000));
  expect((await other.post()).status).toBe(204);
});

test("a flood holds a bounded share of the queue, and another site's hit goes ahead of it", async () => {
  const [flooded, other] = await twoSites();
  const writer = new BatchWriter(deps);
  const store = async (site) => (await writer.store(viewOf(site))).outcome;

  const flood = Promise.all(times(3 * MAX_WAITING_PER_SITE, () => store(flooded)));
  expect(writer.queue.size).toBe(MAX_WAITING_PER_SITE);
  expect(await Promise.race([store(other), flood])).toBe('stored');
  expect(countBy(await flood)).toEqual({ stored: MAX_WAITING_PER_SITE, unavailable: 2 * MAX_WAITING_PER_SITE });
  expect(await flooded.sessions()).toMatchObject([{ pageViews: MAX_WAITING_PER_SITE }]);
});

function untilSomeoneWaits() {
  const waiters = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return expect.poll(() => select(deps.db, waiters), { interval: 2 }).not.toHaveLength(0);
}

test('a hit counts though its sender hangs up while a batch is under way', async () => {
  const site = await addSite(stack, user);
  const body = JSON.stringify(viewOf(site).hit);
  const headers = `Host: any\r\nOrigin: https://${site.domain.hostname}\r\nX-Forwarded-For: 198.51.100.7`;
  const { held } = await deps.db.transaction(async (transaction) => {
    await deps.db.query('lock table click_histories', { transaction });
    const held = site.send();
    await untilSomeoneWaits();
    const { hostname, port } = new URL(stack.url);
    const socket = connect(Number(port), hostname).resume();
    await once(socket.end(`POST /t HTTP/1.1\r\n${headers}\r\nContent-Length: ${body.length}\r\n\r\n${body}`), 'close');
    return { held };
  });
  await held;
  await expect.poll(site.sessions).toContainEqual(expect.objectContaining({ ip: '198.51.100.7' }));
});

test('the hits of a locked domain wait for it, and hold up no other', async () => {
  const [locked, other] = await twoSites();
  const { waiting } = await deps.db.transaction(async (transaction) => {
    await lockDomain(deps.db, locked.domain.id, transaction);
    const waiting = locked.post();
    await untilSomeoneWaits();
    expect((await other.post()).status).toBe(204);
    return { waiting };
  });
  expect((await waiting).status).toBe(204);
});

test('a domain that is locked briefly does not wait for one that stays locked', async () => {
  const [long, brief] = await twoSites();
  const postWhileLocked = async (site, transaction) => {
    await lockDomain(deps.db, site.domain.id, transaction);
    const response = site.post();
    await untilSomeoneWaits();
    return { response };
  };
  const held = await deps.db.transaction(async (outer) => {
    const held = await postWhileLocked(long, outer);
    const { response } = await deps.db.transaction((inner) => postWhileLocked(brief, inner));
    expect((await response).status).toBe(204);
    return held;
  });
  expect((await held.response).status).toBe(204);
});

test('a column that is added under a running server changes nothing', async () => {
  const site = await addSite(stack, user);
  await site.fakeClick({ ip: '198.51.100.1' });
  for (const table of ['sessions', 'visitors', 'views', 'blocks', 'domains']) {
    await deps.db.query(`alter table ${table} add later integer not null default 7`);
  }
  for (const last of [2, 3, 1]) await site.fakeClick({ ip: `198.51.100.${last}` });
  expect(await site.totals()).toMatchObject({ fakeClicks: 4 });
});

/** Senders who each go on for as long as their hits are stored. Gives the outcomes at which they stopped. */
function startFlood(site) {
  const writer = new BatchWriter(deps);
  let answered = 0;
  const sendOn = async () => {
    const { outcome } = await writer.store(viewOf(site));
    return outcome === 'stored' && ++answered < 50_000 ? sendOn() : outcome;
  };
  return {
    store: async (arrival) => (await writer.store(arrival)).outcome,
    ended: Promise.all(times(200, sendOn)).then((outcomes) => [...new Set(outcomes)]),
    goesOn: () => expect.poll(() => answered).toBeGreaterThan(answered + 1000),
  };
}

test('the hits of a flood go by their domain as it is now', async () => {
  const site = await addSite(stack, user);
  const flood = startFlood(site);
  await flood.goesOn();
  await user.call('deleteDomain', { params: { id: site.domain.id } });
  expect(await flood.ended).toEqual(['unknown_site']);
});

test('a flood that has once met a lock does not stay among the hits that wait for one', async () => {
  const [flooded, other] = await twoSites();
  const flood = startFlood(flooded);
  await deps.db.transaction(async (transaction) => {
    await lockDomain(deps.db, flooded.domain.id, transaction);
    await untilSomeoneWaits();
  });
  await flood.goesOn();
  const { waiting } = await deps.db.transaction(async (transaction) => {
    await lockDomain(deps.db, other.domain.id, transaction);
    const waiting = flood.store(viewOf(other));
    await untilSomeoneWaits();
    await flood.goesOn();
    return { waiting };
  });
  expect(await waiting).toBe('stored');
  await user.call('deleteDomain', { params: { id: flooded.domain.id } });
  expect(await flood.ended).toEqual(['unknown_site']);
});

test('two collectors that are flooded for one domain both get their turns', async () => {
  const site = await addSite(stack, user);
  const floods = [startFlood(site), startFlood(site)];
  for (const flood of [...floods, ...floods]) await flood.goesOn();
  await user.call('deleteDomain', { params: { id: site.domain.id } });
  for (const flood of floods) expect(await flood.ended).toEqual(['unknown_site']);
});
