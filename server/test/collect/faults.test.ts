import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { HEADLESS_CHROME, postHit, type HitChoices } from '../../../dev/support/hits';
import { startServerProcess } from '../../../dev/support/server-process';
import { useLiveStack } from '../support/use-stack';
import { addSite } from './site';
import { startTcpProxy } from './tcp-proxy';

const stack = await useLiveStack({ settings: { ROLES: 'api,worker' } });
const user = await stack.addUser();
const proxy = await startTcpProxy(stack.parts.settings.DATABASE_URL);
const startCollector = () =>
  startServerProcess({ ...stack.environment, DATABASE_URL: proxy.url, ROLES: 'collector', LOG_LEVEL: 'silent' });
let collector = await startCollector();
afterAll(async () => {
  await collector.stop('SIGKILL');
  proxy.stop();
});

/** Sends clicks, one in ten of them fake, and keeps those that got no 2xx to resend them as the tracker does. */
async function newSender() {
  const site = await addSite(stack, user);
  const { account } = await connectGoogle(user, stack.google, site.domain.id);
  const answered: HitChoices[] = [];
  const unanswered: HitChoices[] = [];
  const post = (hit: HitChoices) =>
    postHit(collector.url, site.domain, hit).then(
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
      await expect.poll(() => account.excluded().sort()).toEqual(offenders.sort());
    },
  };
}

test('a collector that is killed under load loses no answered hit, and counts no resend twice', async () => {
  const sender = await newSender();
  await sender.sendUntilStruck(() => collector.stop('SIGKILL'));
  collector = await startCollector();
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
