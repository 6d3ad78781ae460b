import { randomUUID } from 'node:crypto';
import { pick, sortBy, times } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../../dev/support/api-client';
import { connectGoogle } from '../../../dev/support/connect-google';
import { HEADLESS_CHROME, sendHit, type HitChoices } from '../../../dev/support/hits';
import { startServerProcess } from '../../../dev/support/server-process';
import { select } from '../../src/core/db/sql';
import { useLiveStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useLiveStack({ settings: { ROLES: 'collector,api' } });
const user = await stack.addUser();
const startTwo = (ROLES: string) =>
  Promise.all(times(2, () => startServerProcess({ ...stack.environment, ROLES, DATABASE_POOL_SIZE: '4' })));
const [collectors, apis, workers] = await Promise.all([startTwo('collector'), startTwo('api'), startTwo('worker')]);
afterAll(() => Promise.all([...collectors, ...apis, ...workers].map((server) => server.stop('SIGKILL'))));

function visit(visitor: HitChoices, ending: HitChoices, url = `/?gclid=${randomUUID()}`): HitChoices[] {
  const view = randomUUID();
  return [
    { ...visitor, url, id: view },
    { ...visitor, url, id: randomUUID(), view, type: 'engagement', closing: true, ...ending },
  ];
}
const [bounce, reading] = [
  { seconds: 0, interactions: 0 },
  { seconds: 45, interactions: 9 },
];
const hitsByVisitor = [
  times(8, () => visit({ ip: '203.0.113.9', device: 'competitor' }, bounce)).flat(),
  times(2, () => visit({ ip: '198.51.100.7', userAgent: HEADLESS_CHROME }, bounce)).flat(),
  times(4, () => visit({ ip: '192.0.2.3', device: 'reloader' }, reading, '/?gclid=once')).flat(),
  times(4, () => visit({ ip: '2001:db8::1', device: 'iphone' }, reading, '/?gbraid=shared')).flat(),
];

/** Each hit goes to every collector at once, so that they race for it. */
async function resultThrough(urls: string[]) {
  const site = await addSite(stack, user);
  const { account } = await connectGoogle(user, stack.google, site.domain.id);
  await Promise.all(
    hitsByVisitor.map(async (hits) => {
      for (const hit of hits) await Promise.all(urls.reverse().map((url) => sendHit(url, site.domain, hit)));
    }),
  );
  await expect.poll(async () => (await site.blocks()).every(({ syncState }) => syncState === 'synced')).toBe(true);
  const summary = (rows: object[], ...fields: string[]) => sortBy(rows, fields[0]!).map((row) => pick(row, fields));
  return {
    totals: pick(await site.totals(), 'adClicks', 'fakeClicks'),
    sessions: summary(await site.sessions(), 'ip', 'gclid', 'pageViews', 'durationSec', 'fake', 'underBlock'),
    visitors: summary(await site.visitors(), 'ip', 'sessionCount', 'adClicks', 'fakeClicks', 'riskScore'),
    blocks: summary(await site.blocks(), 'value', 'source'),
    excluded: account.excluded().sort(),
  };
}

test('two processes of each role give the same counts, verdicts and blocks as one', async () => {
  const alone = await resultThrough([stack.url]);
  expect(alone).toMatchObject({ totals: { adClicks: 12 }, excluded: ['198.51.100.7', '203.0.113.9'] });
  expect(await resultThrough(collectors.map(({ url }) => url))).toEqual(alone);
});

test('each job runs once, whichever process queued it', async () => {
  const emails = (await Promise.all(times(6, () => stack.addUser()))).map(({ user }) => user.email);
  await Promise.all(emails.map((email, n) => apiClient(apis[n % 2]!.url).call('requestLink', { body: { email } })));
  await Promise.all(emails.map((email) => stack.mail.next(email)));
  const due = 'select task_identifier from graphile_worker.jobs where run_at <= now()';
  await expect.poll(() => select(stack.deps.db, due)).toEqual([]);
  expect(stack.mail.mails.map(({ to }) => to).sort()).toEqual(emails.sort());
});
