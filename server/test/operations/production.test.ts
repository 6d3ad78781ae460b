import { once } from 'node:events';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../../../dev/support/api-client';
import { connectGoogle } from '../../../dev/support/connect-google';
import { createScratchDatabase } from '../../../dev/support/database';
import { postHit, sendFakeClick } from '../../../dev/support/hits';
import { runAdmin, spawnBuilt, startServerProcess } from '../../../dev/support/server-process';
import { findShardingObstacles } from '../../src/core/db/distribute';
import { migrate } from '../../src/core/db/migrate';
import { listShardedTables } from '../../src/core/db/sharded-tables';
import { select } from '../../src/core/db/sql';
import { createSecrets } from '../../src/core/secrets';
import { useStack } from '../support/use-stack';

const METRICS_TOKEN = 'a-token-for-prometheus';
const stack = await useStack({ settings: { METRICS_TOKEN } });
const { db } = stack.deps;

describe('the admin command', () => {
  it('creates a user and changes the plan', async () => {
    const [email, password] = ['Owner@Clickweir.example', 'a password with spaces '];
    expect((await runAdmin(stack.environment, ['user:create', email, '--plan', 'pro'], `${password}\n`)).code).toBe(0);
    const { token, user } = await stack.anonymous.call('login', { body: { email, password } });
    expect(user.plan).toBe('pro');
    await runAdmin(stack.environment, ['user:plan', email, 'enterprise']);
    expect((await apiClient(stack.url, token).call('getMe')).plan).toBe('enterprise');
  });

  it('has a doctor that names what is wrong', async () => {
    stack.mail.fault = 'throttle';
    const { code, output } = await runAdmin(
      { ...stack.environment, PUBLIC_URL: 'https://clickweir.example', TRUST_PROXY: '' },
      ['doctor'],
    );
    expect(code).toBe(1);
    expect(output).toMatch(/^ok +database/m);
    expect(output).toMatch(/^fault mail: .*Try again later/m);
    expect(output).toMatch(/^fault proxy: .*TRUST_PROXY/m);
    expect(output).toMatch(/^note +network data: .*no lists are loaded/m);
  });

  it('rotates the secret key', async () => {
    const user = await stack.addUser();
    const { connection } = await connectGoogle(user, stack.google, (await user.addDomain()).id);
    const [oldKey, newKey] = [stack.environment.SECRET_KEY, 'n'.repeat(32)];
    const rotate = (SECRET_KEY, PREVIOUS_SECRET_KEY) =>
      runAdmin({ ...stack.environment, SECRET_KEY, PREVIOUS_SECRET_KEY }, ['key:rotate']);
    expect((await rotate(newKey, oldKey)).code).toBe(0);
    const [{ sealed }] = await select(
      db,
      'select token_sealed as sealed from grants where id = (select grant_id from connections where id = $id)',
      {
        id: connection.id,
      },
    );
    expect([...stack.google.refreshTokens.keys()]).toContain(createSecrets(newKey).decrypt(sealed));
    await rotate(oldKey, newKey);
  });
});

it('shows metrics only to the holder of their token', async () => {
  const user = await stack.addUser();
  const domain = await user.addDomain();
  await connectGoogle(user, stack.google, domain.id);
  await sendFakeClick(stack.url, domain);
  await stack.runDueJobs();

  const scrape = (token) => fetch(`${stack.url}/metrics`, { headers: { Authorization: `Bearer ${token}` } });
  expect((await scrape(user.token)).status).toBe(401);
  const metrics = await (await scrape(METRICS_TOKEN)).text();
  for (const name of ['hits', 'queue_age', 'sync_delay', 'quota'])
    expect(metrics).toMatch(new RegExp(`^clickweir_\\w*${name}.* \\d`, 'm'));
  expect((await fetch(`${stack.url}/readyz`)).status).toBe(200);
});

describe('the schema', () => {
  it('can be sharded by domain', async () => {
    expect(await listShardedTables(db)).toEqual(
      expect.arrayContaining(['sessions', 'visitors', 'blocks', 'daily_totals']),
    );
    expect(await findShardingObstacles(db)).toEqual([]);

    await db.query('create table unfit (domain_id uuid primary key, name text unique)');
    expect(await findShardingObstacles(db)).toEqual(['the unique index unfit_name_key does not begin with domain_id']);
    await db.query('drop table unfit');
  });

  it('is refused by a server older than it', async () => {
    await db.query("insert into migrations values ('99-future')");
    await expect(migrate(stack.environment.DATABASE_URL)).rejects.toThrow('newer Clickweir');
    await db.query("delete from migrations where name = '99-future'");
  });

  // A database on Citus is migrated as it is made.
  it.skipIf(process.env.CITUS_WORKERS)(
    'survives a kill during migration, and two servers starting at once',
    async () => {
      const database = await createScratchDatabase('test');
      onTestFinished(() => database.drop());
      const environment = { ...stack.environment, DATABASE_URL: database.url, ROLES: 'api' };
      // An uncommitted table of the same name holds the migration up near its end.
      const obstacle = new pg.Client(database.url);
      await obstacle.connect();
      await obstacle.query('begin; create table notifications ()');
      const doomed = spawnBuilt('main', environment);
      const waiting = "select from pg_stat_activity where datname = $name and wait_event_type = 'Lock'";
      await expect.poll(() => select(db, waiting, { name: obstacle.database })).toHaveLength(1);
      doomed.kill('SIGKILL');
      await Promise.all([once(doomed, 'exit'), obstacle.end()]);

      const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
      const body = { email: 'nobody@clickweir.example', password: 'no such password' };
      const refusal = await apiClient(servers[0].url).refusal('login', { body });
      expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
      expect(refusal.code).toBe('invalid_credentials');
    },
  );
});

it('holds sign-in limits across processes', async () => {
  const other = await startServerProcess({ ...stack.environment, ROLES: 'api' });
  onTestFinished(() => void other.stop());
  const guess = {
    body: { email: 'victim@clickweir.example', password: 'a guess' },
    headers: { 'X-Forwarded-For': '192.0.2.66' },
  };
  for (let tries = 0; tries < 10; tries += 1) await stack.anonymous.refusal('login', guess);
  expect((await apiClient(other.url).refusal('login', guess)).status).toBe(429);
});

it('holds the limits of size, nesting and rate under a memory cap', async () => {
  const NODE_OPTIONS = '--max-old-space-size=256';
  const capped = await startServerProcess({ ...stack.environment, NODE_OPTIONS, SITE_HITS_PER_SECOND: '2' });
  onTestFinished(() => void capped.stop());
  const user = await stack.addUser();
  const domain = await user.addDomain();
  const query = { domainId: domain.id };
  const { call, refusal } = apiClient(capped.url, user.token);

  const refusals = await Promise.all([
    refusal('importBlocks', { query, body: `192.0.2.1,;|\t ${'\na'.repeat(500_000)}` }),
    refusal('importBlocks', { query, body: 'a'.repeat(20_000_000) }),
    refusal('createDomain', { body: `{"hostname":${'['.repeat(30_000)}${']'.repeat(30_000)}}` }),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([413, 413, 422]);
  const longest = await call('importBlocks', { query, body: `192.0.2.1${'\n1.2.3'.repeat(149_999)}` });
  expect([longest.added, longest.skipped.length]).toEqual([1, 149_999]);

  const hits = [{ referrer: 'a'.repeat(20_000) }, ...Array(60).fill({})];
  const answers = await Promise.all(hits.map((hit) => postHit(capped.url, domain, hit)));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([413, 204, 429]));
});
