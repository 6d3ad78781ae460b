import pg from 'pg';
import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';
import { SECOND } from '../clock';
import { PreparingClient } from './prepared';

// Counts and micros stay far below 2^53, and platform ids are stored as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Without these, a connection that stalls would hold its caller, and its locks, for ever. */
export const CONNECTION_TIMEOUTS = {
  keepAlive: true,
  connectionTimeoutMillis: 10 * SECOND,
  statement_timeout: 25 * SECOND,
  query_timeout: 30 * SECOND,
  idle_in_transaction_session_timeout: 30 * SECOND,
};

export function connect(url: string, poolSize: number): Sequelize {
  return new Sequelize(url, {
    dialectModule: { ...pg, Client: PreparingClient },
    // Compiling a plan takes longer than any of our statements runs.
    dialectOptions: { ...CONNECTION_TIMEOUTS, options: '-c jit=off' },
    logging: false,
    pool: { max: poolSize, acquire: 10 * SECOND, idle: 60 * SECOND },
  });
}

/** One connection without time limits, for changes to the schema. */
export async function withMaintenanceConnection<Result>(
  url: string,
  work: (db: Sequelize) => Promise<Result>,
): Promise<Result> {
  const { connectionTimeoutMillis } = CONNECTION_TIMEOUTS;
  const db = new Sequelize(url, {
    dialectModule: pg,
    dialectOptions: { connectionTimeoutMillis },
    logging: false,
    pool: { max: 1 },
  });
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** True when PostgreSQL is away or overloaded, so that the same request may work later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // An error that PostgreSQL did not send is the socket's. The classes are connection, resources and intervention.
  return !(error.parent instanceof pg.DatabaseError) || /^(08|53|57)/.test(error.parent.code ?? '');
}
