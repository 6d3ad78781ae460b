import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadEnvironment } from '../../server/src/environment';

const DEFAULT_SERVER = 'postgres://postgres:postgres@localhost:5432';

export interface OwnDatabase {
  url: string;
  drop(): Promise<void>;
}

export class NoPostgresError extends Error {}

/** The address of a database on the PostgreSQL server that development, tests and benchmarks use. */
export function databaseUrl(name?: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL || DEFAULT_SERVER);
  url.pathname = name ?? (url.pathname.slice(1) || 'postgres');
  return url.href;
}

async function administer(...statements: string[]): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new NoPostgresError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): set DATABASE_URL, in the environment or in .env, to a server where you may create databases, such as ${DEFAULT_SERVER}.`,
    );
  });
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Makes an empty database of that name, in place of any that had it. */
export async function recreateDatabase(name: `clickweir_${string}`): Promise<OwnDatabase> {
  const drop = `drop database if exists ${pg.escapeIdentifier(name)} with (force)`;
  await administer(drop, `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  return { url: databaseUrl(name), drop: () => administer(drop) };
}

export function createScratchDatabase(purpose: 'test' | 'bench'): Promise<OwnDatabase> {
  return recreateDatabase(`clickweir_${purpose}_${randomBytes(6).toString('hex')}`);
}
