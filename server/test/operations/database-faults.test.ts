import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { times } from 'lodash-es';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { databaseUrl } from '../../../dev/support/database';
import { HEADLESS_CHROME, postHit } from '../../../dev/support/hits';
import { runAdmin, startServerProcess } from '../../../dev/support/server-process';
import { startTcpProxy } from '../collect/tcp-proxy';
import { useLiveStack } from '../support/use-stack';

const stack = await useLiveStack({ settings: { ROLES: 'collector,api' } });
const user = await stack.addUser();
const domain = await user.addDomain();
const { account } = await connectGoogle(user, stack.google, domain.id);
const proxy = await startTcpProxy(stack.deps.settings.DATABASE_URL);
const PGAPPNAME = randomUUID();
const server = await startServerProcess({
  ...stack.environment,
  DATABASE_URL: proxy.url,
  PGAPPNAME,
  ROLES: 'collector,api,worker',
  LOG_LEVEL: 'silent',
});
const operator = new pg.Client(databaseUrl());
await operator.connect();
afterAll(async () => {
  await Promise.all([server.stop('SIGKILL'), operator.end()]);
  proxy.stop();
});

const database = new URL(proxy.url).pathname.slice(1);
const endSessions = () =>
  operator.query('select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1', [PGAPPNAME]);
const statusOf = async (path: string, init?: RequestInit) => (await fetch(server.url + path, init)).status;
const hit = async () => (await postHit(server.url, domain)).status;
const rename = () =>
  statusOf(`/api/domains/${domain.id}`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ displayName: randomUUID() }),
  });
const statuses = () => Promise.all([hit(), rename(), statusOf('/readyz')]);

async function expectBotExcluded(ip: string) {
  await postHit(stack.url, domain, { ip, url: `/?gclid=${randomUUID()}`, userAgent: HEADLESS_CHROME });
  await expect.poll(() => account.excluded(), { timeout: 90_000 }).toContain(ip);
}

test('a read-only database gives 503, is reported, and leaves no session read-only', async () => {
  await operator.query(`alter database ${database} set default_transaction_read_only = on`);
  await endSessions();
  for (let round = 0; round < 5; round += 1) expect(await statuses()).toEqual([503, 503, 503]);
  const doctor = await runAdmin(stack.environment, ['doctor']);
  expect(doctor).toEqual({ code: 1, output: expect.stringContaining('read-only') });

  await operator.query(`alter database ${database} reset default_transaction_read_only`);
  await expect.poll(statuses).toEqual([204, 200, 200]);
  for (let round = 0; round < 5; round += 1) expect(await statuses()).toEqual([204, 200, 200]);
  await expectBotExcluded('203.0.113.1');
});

test('sessions that are ended again and again cost some 503s, and nothing else', async () => {
  const seen = new Set<number>();
  let ended = 0;
  const traffic = times(3, async () => {
    while (ended < 150) for (const status of await statuses()) seen.add(status);
  });
  for (let round = 0; ended < 150 && server.process.exitCode === null; round += 1) {
    ended += (await endSessions()).rowCount!;
    await sleep(round % 20);
  }
  await Promise.all(traffic);
  expect([...seen].filter((status) => status >= 300)).toEqual([503]);
  await expect.poll(statuses).toEqual([204, 200, 200]);
  await expectBotExcluded('203.0.113.2');
});

test('when open connections go silent the server is not ready, and then goes on with new ones', async () => {
  await statuses();
  proxy.silenceOpenConnections();
  expect(await Promise.all(times(10, () => statusOf('/readyz')))).toContain(503);
  await expectBotExcluded('203.0.113.3');
  await expect.poll(statuses).toEqual([204, 200, 200]);
});
