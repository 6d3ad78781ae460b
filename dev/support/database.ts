import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { withMaintenanceConnection } from '../../server/src/core/db/connect';
import { distribute } from '../../server/src/core/db/distribute';
import { migrate } from '../../server/src/core/db/migrate';
import { connectionStringOf } from '../../server/src/core/db/ssl-mode';
import { loadEnvironment } from '../../server/src/core/environment';
import { splitList } from '../../server/src/core/settings';

const DEFAULT_SERVER = 'postgres://postgres:postgres@localhost:5432';

export interface OwnDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The address of a database on the PostgreSQL server that development, tests and benchmarks use. */
export function databaseUrl(name?: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL || DEFAULT_SERVER);
  url.pathname = name ?? (url.pathname.slice(1) || 'postgres');
  return url.href;
}

async function withClient(url: string, work: (client: pg.Client) => Promise<void>): Promise<void> {
  const client = new pg.Client({ connectionString: connectionStringOf(url), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): set DATABASE_URL, in the environment or in .env, to a server where you may create databases, such as ${DEFAULT_SERVER}.`,
    );
  });
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

function administer(url: string, ...statements: string[]): Promise<void> {
  return withClient(url, async (client) => {
    for (const statement of statements) await client.query(statement);
  });
}

/** Fails with advice when the PostgreSQL server cannot be used. */
export function checkPostgres(): Promise<void> {
  return administer(databaseUrl());
}

/** The same database on each worker that `CITUS_WORKERS` lists as `host:port`. */
function onWorkers(url: string): URL[] {
  return splitList(loadEnvironment().CITUS_WORKERS ?? '').map((host) => Object.assign(new URL(url), { host }));
}

export const hasCitusWorkers = (): boolean => onWorkers(databaseUrl()).length > 0;

/** Does for a new database what a Citus operator would. */
async function joinCluster(url: string, lastMigration?: string): Promise<void> {
  const node = ({ hostname, port }: URL): string => `${pg.escapeLiteral(hostname)}, ${Number(port || 5432)}`;
  for (const worker of onWorkers(url)) await administer(worker.href, 'create extension citus');
  await administer(url, 'create extension citus', `select citus_set_coordinator_host(${node(new URL(url))})`);
  // Adding a worker rewrites its roles, which all databases share, so two at once fail.
  await withClient(databaseUrl(), async (turn) => {
    await turn.query("select pg_advisory_lock(hashtext('citus_add_node'))");
    await administer(url, ...onWorkers(url).map((worker) => `select citus_add_node(${node(worker)})`));
  });
  await migrate(url, lastMigration);
  await withMaintenanceConnection(url, (db) => distribute(db, () => undefined));
}

export type Purpose = 'dev' | 'test' | 'bench';

const unique = (prefix: string): string => `${prefix}_${randomBytes(6).toString('hex')}`;
const nameFor = (purpose: Purpose): string => (purpose === 'dev' ? 'clickweir_dev' : unique(`clickweir_${purpose}`));

const dropping = (name: string): string => `drop database if exists ${pg.escapeIdentifier(name)} with (force)`;

async function createOn(servers: string[], name: string, template = 'template0'): Promise<OwnDatabase> {
  const onEach = async (statement: string): Promise<void> => {
    for (const server of servers) await administer(server, statement);
  };
  const drop = (): Promise<void> => onEach(dropping(name));
  await drop();
  await onEach(
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
  );
  return { url: databaseUrl(name), drop };
}

/**
 * Makes a new database, with an earlier schema if `lastMigration` is given. Development's always has the same name, and
 * replaces the last.
 */
export async function createScratchDatabase(
  purpose: Purpose,
  lastMigration?: string,
  { distributed } = { distributed: true },
): Promise<OwnDatabase> {
  const servers = [databaseUrl(), ...(distributed ? onWorkers(databaseUrl()) : []).map(String)];
  const database = await createOn(servers, nameFor(purpose));
  if (servers.length > 1) await joinCluster(database.url, lastMigration);
  else if (lastMigration) await migrate(database.url, lastMigration);
  return database;
}

/** Makes a new database with today's schema. */
export async function createMigratedDatabase(purpose: Purpose): Promise<OwnDatabase> {
  const template = process.env.CLICKWEIR_TEST_TEMPLATE;
  if (template) {
    const { url, drop } = await createOn([databaseUrl()], unique(template), template);
    // Dropping waits for a checkpoint, so the next file does not wait for it. The end of the run drops what is left.
    return { url, drop: async () => void drop().catch(() => undefined) };
  }
  const database = await createScratchDatabase(purpose);
  try {
    await migrate(database.url);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/**
 * Migrates one database for the processes of this test run to copy, which is quicker than migrating each.
 * Gives the function that drops it and its copies. A distributed database cannot be copied.
 */
export async function shareTemplate(): Promise<OwnDatabase['drop'] | undefined> {
  if (hasCitusWorkers()) return undefined;
  const template = new URL((await createMigratedDatabase('test')).url).pathname.slice(1);
  process.env.CLICKWEIR_TEST_TEMPLATE = template;
  return () =>
    withClient(databaseUrl(), async (client) => {
      const ofThisRun = 'select datname from pg_database where starts_with(datname, $1)';
      const { rows } = await client.query<{ datname: string }>(ofThisRun, [template]);
      for (const { datname } of rows) await client.query(dropping(datname));
    });
}
