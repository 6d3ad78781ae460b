import { Socket } from 'node:net';
import pTimeout from 'p-timeout';
import pg from 'pg';
import { ConnectionError, Sequelize, type Transaction } from 'sequelize';
import { SECOND } from '../clock';
import { connectionStringOf } from './ssl-mode';

// Counts and micros stay far below 2^53, and platform ids are stored as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Without the timeouts, a connection that stalls would hold its caller, and its locks, for ever.
const CLIENT_OPTIONS = { connectionTimeoutMillis: 10 * SECOND, query_timeout: 30 * SECOND };
const TIMEOUTS = "set statement_timeout = '25s'; set idle_in_transaction_session_timeout = '30s'";
const PING_AFTER = 5 * SECOND;
const FIRST_ANSWER_WITHIN = 7 * SECOND;

export const READ_ONLY = 'PostgreSQL is read-only';
export const POOL_REMEDY =
  "Raise the pooler's size (in PgBouncer, default_pool_size and max_client_conn) to fit every process, or lower DATABASE_POOL_SIZE.";
const UNANSWERED = `a new connection got no answer, as behind a pooler that is full or cannot reach PostgreSQL. ${POOL_REMEDY}`;

/** In the words of PgBouncer and of Supabase's pooler. */
const NO_ROOM = /no more connections allowed|max client(s| connections) reached/i;

export const isPoolerFull = ({ message }: Error): boolean => message === UNANSWERED || NO_ROOM.test(message);

/** Refuses a session that begins read-only, because it would stay so after the database has recovered. */
async function startSession(client: pg.ClientBase): Promise<void> {
  // PgBouncer refuses these as startup parameters. Compiling a plan takes longer than any of our statements runs.
  await client.query(`${TIMEOUTS}; set jit = off`);
  const { rows } = await client.query<{ transaction_read_only: string }>('show transaction_read_only');
  if (rows[0]?.transaction_read_only === 'on') throw new Error(READ_ONLY);
}

/** Gives pg the options that Sequelize does not pass on, and closes itself when PostgreSQL stops answering. */
export class Client extends pg.Client {
  constructor(
    config: pg.ClientConfig = {},
    readonly socket = new Socket(),
  ) {
    super({ ...config, ...CLIENT_OPTIONS, pipeline: true, stream: () => socket });
    // A connection can fail before its pool listens to it, and an error without a listener ends the process.
    this.on('error', () => undefined);
    // After a failover, open connections may never answer again. Pings find them all at once, not one use at a time.
    socket.setTimeout(PING_AFTER).on('timeout', () => void this.query('').catch(() => socket.destroy()));
    // A full pooler lets a connection in, and then holds its first query for minutes.
    this.once('connect', () => {
      const fallback = (): unknown => socket.destroy(new ConnectionError(new Error(UNANSWERED)));
      pTimeout(this.query(''), { milliseconds: FIRST_ANSWER_WITHIN, fallback }).catch(() => undefined);
    });
  }
}

const clients = new WeakMap<Transaction, Client>();

/** The connection that a transaction runs on. */
export const clientOf = (transaction: Transaction): Client => clients.get(transaction) as Client;

export function connect(url: string, poolSize: number): Sequelize {
  return new Sequelize(connectionStringOf(url), {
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
    connectionString: connectionStringOf(url),
    max: size,
    connectionTimeoutMillis: CLIENT_OPTIONS.connectionTimeoutMillis,
    Client,
    onConnect: startSession,
  });
}

/** One connection of the same kind, which the caller ends. */
export async function openSession(url: string): Promise<Client> {
  const client = new Client({ connectionString: connectionStringOf(url) });
  try {
    await client.connect();
    await startSession(client);
    return client;
  } catch (error) {
    client.socket.destroy();
    throw error;
  }
}

/** One connection without time limits, for changes to the schema. */
export async function withMaintenanceConnection<Result>(
  url: string,
  work: (db: Sequelize) => Promise<Result>,
): Promise<Result> {
  const { connectionTimeoutMillis } = CLIENT_OPTIONS;
  const db = new Sequelize(connectionStringOf(url), {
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
