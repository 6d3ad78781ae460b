/** Checks at start-up for what would otherwise fail only now and then, or hang. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pTimeout from 'p-timeout';
import pg from 'pg';
import { ConnectionError } from 'sequelize';
import { SECOND } from '../clock';
import { isPoolerFull, openSession, POOL_REMEDY, type Client } from './connect';
import { isTlsMismatch, LIMIT_REMEDY } from './remedies';
import { connectionStringsOf, withDefaultSslMode } from './ssl-mode';

type Open = (url: string) => Promise<Client>;

/** Closes all that the check opened, and reports what it throws as a fault of the connection. */
async function withSessions<Result>(check: (open: Open) => Promise<Result>): Promise<Result> {
  const opened: Client[] = [];
  try {
    return await check(async (url) => {
      const client = await openSession(url);
      opened.push(client);
      return client;
    });
  } catch (error) {
    throw new ConnectionError(error as Error);
  } finally {
    await Promise.all(opened.map((client) => client.end()));
  }
}

/**
 * Only a connection that keeps its session hears a notification while it is idle. In transaction or statement mode the
 * listening session has gone back to the pooler, which mostly hands it to the sender next.
 */
async function checkSessionIsKept(listener: Client, sender: Client): Promise<void> {
  const channel = pg.escapeIdentifier(randomUUID());
  await listener.query(`listen ${channel}`);
  const heard = Promise.race([listener, sender].map((client) => once(client, 'notification').then(() => client)));
  const [hearer] = await Promise.all([
    pTimeout(heard, { milliseconds: 10 * SECOND, message: false }),
    sender.query(`notify ${channel}`),
  ]);
  await listener.query(`unlisten ${channel}`);
  if (hearer === listener) return;
  throw new Error(
    'a connection pooler is in transaction or statement mode, where jobs and prepared statements cannot work. ' +
      "Set its pool_mode to session, or use PostgreSQL's own port.",
  );
}

/** Grants are not enough: row security hides the job queue from all but its owner, and upgrades alter the tables. */
async function checkOwnsTables(client: Client): Promise<void> {
  const { rows } = await client.query<{ name: string; owner: string }>(`
    select relname as name, pg_get_userbyid(relowner) as owner
      from pg_class, unnest(array['select', 'insert', 'update', 'delete']) needed
     where relkind = 'r' and relnamespace::regnamespace::text in (current_schema(), 'graphile_worker')
       and relowner = (select relowner from pg_class where oid = to_regclass('migrations'))
       and not (pg_has_role(relowner, 'usage') and has_table_privilege(oid, needed))
     order by 1 limit 1`);
  if (!rows[0]) return;
  throw new Error(
    `its role must own Clickweir's tables, and lacks permission for ${rows[0].name}, which ${rows[0].owner} owns. ` +
      "Connect as that role, or restore a dump as Clickweir's role with pg_restore --no-owner --no-privileges.",
  );
}

/** Throws unless Clickweir can work on this database. Gives its address, with `sslmode` settled if that left a choice. */
export function checkDatabase(typedUrl: string): Promise<string> {
  return withSessions(async (open) => {
    const [firstChoice, secondChoice] = connectionStringsOf(withDefaultSslMode(typedUrl));
    let url = firstChoice;
    const client = await open(url).catch((error: Error) => {
      if (!secondChoice || !isTlsMismatch(error)) throw error;
      url = secondChoice;
      return open(url);
    });
    await checkSessionIsKept(client, await open(url));
    await checkOwnsTables(client);
    return url;
  });
}

/** PostgreSQL sees this very socket, so no pooler stands between. */
async function isDirect(client: Client): Promise<boolean> {
  const { rows } = await client.query<{ port: number | null }>('select inet_client_port() as port');
  return rows[0]?.port === client.socket.localPort;
}

/** A limit of -1 is none, and only `max_connections` binds a superuser. */
async function checkConnectionLimits(client: Client, needed: number): Promise<void> {
  const { rows } = await client.query<{ room: number }>(`
    select case when rolsuper then total else least(total - reserved, nullif(rolconnlimit, -1), nullif(datconnlimit, -1)) end as room
      from pg_roles, pg_database, cast(current_setting('max_connections') as int) total,
           cast(current_setting('superuser_reserved_connections') as int) reserved
     where rolname = session_user and datname = current_database()`);
  const room = rows[0]?.room ?? needed;
  if (room >= needed) return;
  throw new Error(`it allows ${room} of the ${needed} connections that a server needs. ${LIMIT_REMEDY}`);
}

/** A full pooler refuses nothing, and lets connections wait. So its room is found by opening them. */
export function checkRoomForConnections(url: string, needed: number): Promise<void> {
  return withSessions(async (open) => {
    const first = await open(url);
    await checkConnectionLimits(first, needed);
    if (await isDirect(first)) return;
    for (let room = 1; room < needed; room += 1) {
      await open(url).catch((error: Error) => {
        if (!isPoolerFull(error)) return;
        throw new Error(
          `the pooler has room for ${room} of the ${needed} connections that a server needs. ${POOL_REMEDY}`,
        );
      });
    }
  });
}
