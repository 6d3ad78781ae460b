import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { times } from 'lodash-es';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../../../dev/support/api-client';
import { connectGoogle } from '../../../dev/support/connect-google';
import { createScratchDatabase } from '../../../dev/support/database';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { runAdmin, spawnBuilt, startServerProcess } from '../../../dev/support/server-process';
import { connect, connectPool, openSession } from '../../src/core/db/connect';
import { migrate } from '../../src/core/db/migrate';
import { checkDatabase, checkRoomForConnections } from '../../src/core/db/preflight';
import { explainDatabaseFault } from '../../src/core/db/remedies';
import { select } from '../../src/core/db/sql';
import { withDefaultSslMode } from '../../src/core/db/ssl-mode';
import { useLiveStack } from '../support/use-stack';
import { OPENSSL, PGBOUNCER, usePgBouncers } from './pgbouncer';

const isInstalled = PGBOUNCER && OPENSSL;
if (!isInstalled) console.warn('Skipped the tests behind real PgBouncer, which need pgbouncer and openssl.');

const stack = await useLiveStack({ settings: { ROLES: 'api' } });
const direct = stack.environment.DATABASE_URL;
const bouncers = usePgBouncers();
const settingsFor = (DATABASE_URL: string) => ({ ...stack.environment, DATABASE_URL, ROLES: 'collector,api,worker' });

/** What start-up would print, or null if it would go on. */
const faultOf = (url: string) =>
  checkDatabase(url)
    .then((settled) => migrate(settled))
    .then(() => null, explainDatabaseFault);

async function expectRefusedByServerAndDoctor(url: string, cause: RegExp) {
  const server = spawnBuilt('main', settingsFor(url), [], 'pipe');
  onTestFinished(() => void server.kill());
  const [output, [code], doctor] = await Promise.all([
    text(server.stderr!),
    once(server, 'exit'),
    runAdmin(settingsFor(url), ['doctor']),
  ]);
  expect([{ code, output }, doctor]).toEqual(times(2, () => ({ code: 1, output: expect.stringMatching(cause) })));
}

async function emptyDatabase() {
  const database = await createScratchDatabase('test');
  onTestFinished(() => database.drop());
  return database.url;
}

describe.skipIf(!isInstalled)('behind PgBouncer', () => {
  const hosted = { url: '', authority: '', stranger: '' };
  beforeAll(async () => {
    const authority = bouncers.certify('authority');
    const { cert, key } = bouncers.certify('localhost', authority);
    const tls = { client_tls_sslmode: 'require', client_tls_cert_file: cert, client_tls_key_file: key };
    hosted.url = (await bouncers.start(direct, tls)).replace('127.0.0.1', 'localhost');
    Object.assign(hosted, { authority: authority.cert, stranger: bouncers.certify('stranger').cert });
  });

  it('names transaction mode at start-up and in doctor', async () => {
    const url = await bouncers.start(direct, { pool_mode: 'transaction' });
    await expectRefusedByServerAndDoctor(url, /transaction or statement mode.* pool_mode to session/);
  });

  it.each(['transaction', 'statement'])('finds %s mode every time', async (pool_mode) => {
    const url = await bouncers.start(direct, { pool_mode });
    for (let round = 0; round < 20; round += 1) expect(await faultOf(url)).toContain('pool_mode');
  });

  it('names a pool that is too small, at start-up, in doctor and when it fills later', async () => {
    const small = await bouncers.start(await emptyDatabase(), { default_pool_size: 12 });
    const full = await bouncers.start(direct, { default_pool_size: 1 });
    const [holder, db] = [await openSession(full), connect(full, 1)];
    onTestFinished(async () => void (await Promise.all([holder.end(), db.close()])));
    await Promise.all([
      expectRefusedByServerAndDoctor(small, /default_pool_size.* DATABASE_POOL_SIZE/),
      expect(select(db, 'select 1')).rejects.toThrow('default_pool_size'),
    ]);
  });

  it("has doctor ask for a server's connections, and not for its own few", async () => {
    const { output } = await runAdmin(settingsFor(await bouncers.start(direct)), ['doctor']);
    expect(output).toMatch(/ok +connections.* a server's 17/);
  });

  it('migrates an empty database, and keeps the settings of each session', async () => {
    const url = await bouncers.start(await emptyDatabase());
    await migrate(await checkDatabase(url));
    const [db, pool] = [connect(url, 1), connectPool(url, 1)];
    const sql = `select current_setting('statement_timeout') as statement, current_setting('jit') as jit,
                        current_setting('idle_in_transaction_session_timeout') as idle, count(*) as users from users`;
    const found = [...(await select(db, sql)), ...(await pool.query(sql)).rows];
    await Promise.all([db.close(), pool.end()]);
    expect(found).toEqual(times(2, () => ({ statement: '25s', jit: 'off', idle: '30s', users: 0 })));
  });

  it('excludes a bot and runs admin commands beside a busy server, with sslmode=require', async () => {
    const settings = settingsFor(`${hosted.url}?sslmode=require`);
    const server = await startServerProcess(settings);
    onTestFinished(() => void server.stop());
    const user = await stack.addUser();
    const domain = await user.addDomain();
    const { account } = await connectGoogle(user, stack.google, domain.id);

    const { call } = apiClient(server.url, user.token);
    await Promise.all(times(40, () => call('listVisitors', { query: { domainId: domain.id } })));
    await Promise.all(times(20, (host) => sendClick(server.url, domain, { ip: `198.51.100.${host}` })));
    await sendFakeClick(server.url, domain, { ip: '203.0.113.9' });
    await expect.poll(() => account.excluded()).toContain('203.0.113.9');
    expect(await runAdmin(settings, ['doctor'])).toEqual({ code: 0, output: expect.stringMatching(/ok +connections/) });
    expect(await runAdmin(settings, ['totals:rebuild'])).toMatchObject({ code: 0 });
    expect(await server.stop()).toBe(0);
  });

  const withTls = (query: string, host = 'localhost') =>
    `${hosted.url.replace('localhost', host)}?${query.replace(/authority|stranger/, (name) => hosted[name])}`;

  it.each([
    ['sslmode=allow'],
    ['sslmode=prefer'],
    ['sslmode=no-verify'],
    ['sslmode=require&channel_binding=require&sslrootcert=authority'],
    ['sslmode=verify-full&sslrootcert=authority'],
    ['sslmode=verify-ca&sslrootcert=authority', '127.0.0.1'],
  ])('connects with %s', async (query, host = 'localhost') => {
    await expect(migrate(await checkDatabase(withTls(query, host)))).resolves.toBeUndefined();
  });

  it.each([
    ['', /SSL required.* sslmode=require/],
    ['sslmode=disable', /SSL required.* sslmode=require/],
    ['sslmode=required', /sslmode in DATABASE_URL must be one of/],
    ['sslmode=verify-full', /not trusted. Set sslrootcert/],
    ['sslmode=require&channel_binding=require', /not trusted. Set sslrootcert/],
    ['sslrootcert=system', /not trusted. Set sslrootcert/],
    ['sslmode=require&sslrootcert=stranger', /not trusted. Set sslrootcert/],
    ['sslmode=verify-ca&sslrootcert=stranger', /not trusted. Set sslrootcert/],
    ['sslmode=verify-ca', /requires specifying a CA with sslrootcert/],
    ['sslmode=verify-full&sslrootcert=missing.crt', /missing\.crt.* sslrootcert/],
    ['sslmode=verify-full&sslrootcert=authority', /a hostname that the server's certificate names/, '127.0.0.1'],
    ['sslmode=require&statement_timeout=5000', /statement_timeout.* ignore_startup_parameters/],
  ])('explains why "%s" fails', async (query, cause, host = 'localhost') => {
    expect(await faultOf(withTls(query, host))).toMatch(cause);
  });

  it('does without TLS only where sslmode allows it', async () => {
    const url = await bouncers.start(direct);
    expect(await faultOf(`${url}?sslmode=require`)).toMatch(/does not support SSL.* sslmode=disable/);
    expect(await checkDatabase(`${url}?sslmode=prefer`)).toContain('sslmode=disable');
  });
});

it.each([
  ['db.example/shop', '?sslmode=prefer'],
  ['db.example/shop?application_name=a', '&sslmode=prefer'],
  ['db.example/shop?sslmode=disable', ''],
  ['db.example/shop?ssl=true', ''],
  ['localhost/shop', ''],
  ['/shop?host=/run/postgresql', ''],
])('prefers TLS to another machine, unless the address says otherwise: %s', (address, added) => {
  expect(withDefaultSslMode(`postgres://user@${address}`)).toBe(`postgres://user@${address}${added}`);
});

it('names a read-only database', async () => {
  const url = new URL(direct);
  url.searchParams.set('options', '-cdefault_transaction_read_only=on');
  expect(await faultOf(url.href)).toMatch(/read-only.* not a replica's/);
});

// A database on Citus is migrated as it is made.
it.skipIf(process.env.CITUS_WORKERS)('names the rights and connections that a role lacks', async (context) => {
  const { db } = stack.deps;
  const [isSuperuser] = await select(db, "select where current_setting('is_superuser') = 'on'");
  context.skip(!isSuperuser, 'only a superuser can make the role');
  const role = new URL(direct).pathname.slice(1);
  await db.query(`create role ${role} login password '${role}'`);
  onTestFinished(async () => void (await db.query(`drop role ${role}`)));
  const [fresh, restored] = [await emptyDatabase(), await emptyDatabase()];
  const asRole = (url: string) => Object.assign(new URL(url), { username: role, password: role }).href;

  expect(await faultOf(asRole(fresh))).toMatch(/permission denied.* must own the database/);
  await db.query(`alter database ${new URL(fresh).pathname.slice(1)} owner to ${role}`);
  await expect(migrate(await checkDatabase(asRole(fresh)))).resolves.toBeUndefined();
  await expect(checkDatabase(asRole(fresh))).resolves.toContain(role);

  await db.query(`alter role ${role} connection limit 12`);
  await expect(checkRoomForConnections(asRole(fresh), 17)).rejects.toThrow(/12 of the 17.* DATABASE_POOL_SIZE/);

  await migrate(restored);
  expect(await faultOf(asRole(restored))).toMatch(/must own Clickweir's tables.* --no-owner/);
});
