import pg from 'pg';
import { ConnectionError, DatabaseError, type Sequelize } from 'sequelize';
import { READ_ONLY } from './connect';
import { select } from './sql';

/** Connection faults, a lack of resources, an operator's intervention, and a write to a read-only database. */
const PASSING_FAULT = /^(08|53|57|25006)/;
const LOST_CONNECTION = /Connection terminated|is not queryable|Query read timeout|ECONNRESET|EPIPE/;

/** True when PostgreSQL is away, overloaded or read-only, so that the same request may work later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  const cause = error instanceof DatabaseError ? error.parent : error;
  if (cause instanceof pg.DatabaseError) return PASSING_FAULT.test(cause.code ?? '');
  // An error that PostgreSQL did not send is the socket's. While Sequelize opens a connection, it passes those on as they are.
  return error instanceof DatabaseError || LOST_CONNECTION.test(String(error));
}

export const isLockTimeout = (error: unknown): boolean =>
  error instanceof DatabaseError && error.parent instanceof pg.DatabaseError && error.parent.code === '55P03';

export async function checkWritable(db: Sequelize): Promise<void> {
  const [writable] = await select(db, "select 1 where current_setting('transaction_read_only') = 'off'");
  if (!writable) throw new Error(READ_ONLY);
}
