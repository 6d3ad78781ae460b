import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { HEADLESS_CHROME, postHit, type HitChoices } from '../../../dev/support/hits';
import { startServerProcess } from '../../../dev/support/server-process';
import { select } from '../../src/core/db/sql';
import { enqueue } from '../../src/core/jobs/job';
import { expireTraffic } from '../../src/protection/erasure/retention';
import { useLiveStack } from '../support/use-stack';
import { addSite } from './site';
import { startTcpProxy } from './tcp-proxy';

const PATIENTLY = { interval: 300, timeout: 60_000 };

const stack = await useLiveStack({ settings: { ROLES: 'api' } });
const { db } = stack.deps;
const user = await stack.addUser();
const proxy = await startTcpProxy(stack.deps.settings.DATABASE_URL);
const startServer = () =>
  startServerProcess({ ...stack.environment, DATABASE_URL: proxy.url, ROLES: 'collector,worker', LOG_LEVEL: 'silent' });
let server = await startServer();
afterAll(async () => {
  await server.stop('SIGKILL');
  proxy.stop();
});

/** Spares a test the twenty seconds after which the jobs of a silent worker are freed. */
const ageLocks = () =>
  db.query(`delete from worker_heartbeats where seen_at < (select max(seen_at) from worker_heartbeats);
    update graphile_worker._private_jobs set locked_at = now() - interval '1 minute'
     where locked_at < now() - interval '1 second'`);

/** Sends clicks, one in ten of them fake, and keeps those that got no 2xx to resend them as the tracker does. */
async function newSender() {
  const site = await addSite(stack, user);
  const { account } = await connectGoogle(user, stack.google, site.domain.id);
  const answered: HitChoices[] = [];
  const unanswered: HitChoices[] = [];
  const post = (hit: HitChoices) =>
    postHit(server.url, site.domain, hit).then(
      ({ status }) => status,
      () => 0,
    );
  let count = 0;

  async function send() {
    const [id, n] = [randomUUID(), (count += 1)];
    const hit = {
      id,
      url: `/?gclid=${id}`,
      ip: `2001:db8:${n}::1`,
      ...(n % 10 === 0 && { userAgent: HEADLESS_CHROME }),
    };
    const status = await post(hit);
    (status === 204 ? answered : unanswered).push(hit);
    return status;
  }
  return {
    send,
    /** Keeps 16 connections busy, strikes in their midst, and gives the status with which each ended. */
    sendUntilStruck(strike: () => unknown) {
      const sendOn = async (): Promise<number> => {
        if (count === 100) setTimeout(strike, 5);
        const status = await send();
        return status === 204 ? sendOn() : status;
      };
      return Promise.all(times(16, sendOn));
    },
    async expectEachCountedOnce() {
      const storedIds = async () => (await site.sessions()).map(({ gclid }) => gclid).sort();
      expect(await storedIds()).toEqual(expect.arrayContaining(answered.map(({ id }) => id)));

      for (const hit of [...unanswered, ...answered.slice(-5)]) await expect.poll(() => post(hit)).toBe(204);
      const all = [...answered, ...unanswered];
      const offenders = all.filter(({ userAgent }) => userAgent).map(({ ip }) => ip);
      expect(await storedIds()).toEqual(all.map(({ id }) => id).sort());
      expect(await site.totals()).toMatchObject({ adClicks: all.length, fakeClicks: offenders.length });
      await expect.poll(() => ageLocks().then(() => account.excluded().sort()), PATIENTLY).toEqual(offenders.sort());
    },
  };
}

test('a server that is killed under load loses no answered hit, and counts no resend twice', async () => {
  const sender = await newSender();
  await sender.sendUntilStruck(() => server.stop('SIGKILL'));
  server = await startServer();
  await sender.expectEachCountedOnce();
});

test('when the connection to PostgreSQL drops the collector answers 503, and recovers by itself', async () => {
  const sender = await newSender();
  expect(new Set(await sender.sendUntilStruck(() => proxy.become('down')))).toEqual(new Set([503]));
  expect(await sender.send()).toBe(503);
  proxy.become('open');
  await sender.expectEachCountedOnce();
});

test('when the connection to PostgreSQL stalls the collector answers 503, and recovers by itself', async () => {
  const sender = await newSender();
  expect(new Set(await sender.sendUntilStruck(() => proxy.become('stalled')))).toEqual(new Set([503]));
  proxy.become('open');
  await sender.expectEachCountedOnce();
});

test('a job whose fetch was committed, but never reached the worker, is run all the same', async () => {
  await db.transaction(async (transaction) => {
    await enqueue(stack.deps, expireTraffic, {}, { key: 'lost', transaction });
    await db.query(
      `update graphile_worker._private_jobs
          set locked_at = now(), locked_by = (select pool_id from worker_heartbeats order by seen_at desc limit 1)
        where key = 'expireTraffic:lost'`,
      { transaction },
    );
  });
  const waiting = () => select(db, "select from graphile_worker.jobs where key = 'expireTraffic:lost'");
  expect(await waiting()).toHaveLength(1);
  await expect.poll(() => ageLocks().then(waiting), PATIENTLY).toEqual([]);
});
