import pTimeout from 'p-timeout';
import pg from 'pg';
import { ConnectionError, DatabaseError, type Sequelize } from 'sequelize';
import { SECOND } from '../clock';
import { repeat } from '../repeat';
import type { Service } from '../subject';
import { dropConnections, READ_ONLY } from './connect';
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

export async function checkWritable(db: Sequelize): Promise<void> {
  const [writable] = await select(db, "select 1 where current_setting('transaction_read_only') = 'off'");
  if (!writable) throw new Error(READ_ONLY);
}

/** Longer than the wait for a free connection, so that a busy pool is not taken for a silent one. */
const SILENCE = 15 * SECOND;

/**
 * After a failover or a firewall's restart, open connections may never answer again. When one is found silent all are
 * dropped, which is far quicker than letting each time out.
 */
export const connectionWatchdog: Service = {
  roles: ['collector', 'api', 'worker'],
  start: ({ db, log }) => ({
    ...repeat(log, 'the database check', 2 * SECOND, () =>
      pTimeout(db.authenticate(), {
        milliseconds: SILENCE,
        fallback() {
          log.warn('a database connection went silent, so all are opened anew');
          dropConnections(db);
        },
      }),
    ),
    checkReady: () => checkWritable(db),
  }),
};
