import { Socket } from 'node:net';
import pg from 'pg';
import { ConnectionError, Sequelize, type Transaction } from 'sequelize';
import { SECOND } from '../clock';

// Counts and micros stay far below 2^53, and platform ids are stored as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Without the timeouts, a connection that stalls would hold its caller, and its locks, for ever.
const CLIENT_OPTIONS = { connectionTimeoutMillis: 10 * SECOND, query_timeout: 30 * SECOND };
const TIMEOUTS = "set statement_timeout = '25s'; set idle_in_transaction_session_timeout = '30s'";
const PING_AFTER = 5 * SECOND;

export const READ_ONLY = 'PostgreSQL is read-only';

/** Refuses a session that begins read-only, because it would stay so after the database has recovered. */
async function startSession(client: pg.ClientBase): Promise<void> {
  // Compiling a plan takes longer than any of our statements runs.
  await client.query(`${TIMEOUTS}; set jit = off`);
  const { rows } = await client.query<{ transaction_read_only: string }>('show transaction_read_only');
  if (rows[0]?.transaction_read_only === 'on') throw new Error(READ_ONLY);
}

/** Gives pg the options that Sequelize does not pass on, and closes itself when PostgreSQL stops answering. */
class Client extends pg.Client {
  constructor(
    config: pg.ClientConfig = {},
    readonly socket = new Socket(),
  ) {
    super({ ...config, ...CLIENT_OPTIONS, pipeline: true, stream: () => socket });
    // A connection can fail before its pool listens to it, and an error without a listener ends the process.
    this.on('error', () => undefined);
    // After a failover, open connections may never answer again. Pings find them all at once, not one use at a time.
    socket.setTimeout(PING_AFTER).on('timeout', () => void this.query('').catch(() => socket.destroy()));
  }
}

const clients = new WeakMap<Transaction, Client>();

/** The connection that a transaction runs on. */
export const clientOf = (transaction: Transaction): Client => clients.get(transaction) as Client;

export function connect(url: string, poolSize: number): Sequelize {
  return new Sequelize(url, {
    dialectModule: { ...pg, Client },
    logging: false,
    pool: { max: poolSize, acquire: 10 * SECOND, idle: 60 * SECOND },
    hooks: {
      beforeQuery({ transaction }, { connection }) {
        if (transaction) clients.set(transaction, connection as Client);
      },
      afterConnect: (client) =>
        startSession(client as pg.Client).catch((error: Error) => {
          void (client as pg.Client).end();
          throw new ConnectionError(error);
        }),
    },
  });
}

/** A pool of the same kind of connections, for a library that needs pg itself. */
export function connectPool(url: string, size: number): pg.Pool {
  return new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CLIENT_OPTIONS.connectionTimeoutMillis,
    Client,
    onConnect: startSession,
  });
}

/** One connection without time limits, for changes to the schema. */
export async function withMaintenanceConnection<Result>(
  url: string,
  work: (db: Sequelize) => Promise<Result>,
): Promise<Result> {
  const { connectionTimeoutMillis } = CLIENT_OPTIONS;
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
