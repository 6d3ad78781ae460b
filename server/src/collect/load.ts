import { uniqBy, unzip } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { select, type Bind } from '../db/sql';
import { sessionsTable, visitorsTable, type SessionRow, type ViewRow, type VisitorRow } from '../visitors/model';
import type { Table } from '../visitors/table';
import type { IdentifiedHit } from './identify';
import { Rows } from './rows';

/** The stored traffic that a batch's hits refer to, and what they add to it. */
export interface Traffic {
  views: Rows<ViewRow>;
  sessions: Rows<SessionRow>;
  visitors: Rows<VisitorRow>;
  /** By `visitorKey`. */
  visitorsByDevice: Map<string, VisitorRow>;
  /** When each click was last counted, by `clickKey`. */
  clickTimes: Map<string, number>;
}

export const visitorKey = (domainId: string, who: { ip: string; deviceFingerprint: string }): string =>
  domainId + who.deviceFingerprint + who.ip;
export const clickKey = (domainId: string, key: number): string => domainId + key;

type Found =
  | ({ kind: 'view' } & ViewRow)
  | { kind: 'visitor'; domainId: string; id: string; sessionId: string | null }
  | { kind: 'click'; domainId: string; key: number; openedAt: Date };

// Each table stands first in its join, or Citus mistakes the types of the columns.
const FIND_STORED = `
  select 'view' as kind, domain_id as "domainId", id, session_id as "sessionId", opened_at as "openedAt",
         seconds, interactions, null::bigint as key
    from views join unnest($viewDomains::uuid[], $views::uuid[]) as wanted(domain_id, id)
   using (domain_id, id)
  union all
  select 'visitor', domain_id, id, last_session_id, null, null, null, null
    from visitors join unnest($domains::uuid[], $ips::inet[], $devices::text[]) as wanted(domain_id, ip, device_fingerprint)
   using (domain_id, ip, device_fingerprint)
  union all
  select 'click', domain_id, null, null, started_at, null, null, click_key
    from sessions join unnest($clickDomains::uuid[], $clicks::bigint[]) as wanted(domain_id, click_key)
   using (domain_id, click_key)`;

function keysOf(hits: IdentifiedHit[]): Bind {
  const domains = hits.map(({ domain }) => domain.id);
  const following = hits.filter(({ previousViewId }) => previousViewId);
  return {
    domains,
    ips: hits.map(({ ip }) => ip),
    devices: hits.map(({ deviceFingerprint }) => deviceFingerprint),
    viewDomains: [...domains, ...following.map(({ domain }) => domain.id)],
    views: [...hits.map(({ viewId }) => viewId), ...following.map(({ previousViewId }) => previousViewId)],
    clickDomains: hits.flatMap(({ click, domain }) => click?.keys.map(() => domain.id) ?? []),
    clicks: hits.flatMap(({ click }) => click?.keys ?? []),
  };
}

/** One statement when every hit is a new visitor's, and otherwise three. */
export async function loadTraffic(db: Sequelize, hits: IdentifiedHit[], transaction: Transaction): Promise<Traffic> {
  async function load<Row extends object>(
    table: Table,
    keys: (readonly [domainId: string, id: string | null])[],
  ): Promise<Row[]> {
    if (keys.length === 0) return [];
    const sql = `select ${table.columns} from ${table.name} join unnest($domains::uuid[], $ids::uuid[]) as wanted(domain_id, id)
   using (domain_id, id)`;
    const [domains, ids] = unzip(uniqBy(keys, String));
    return select<Row>(db, sql, { domains, ids }, transaction);
  }

  const found = await select<Found>(db, FIND_STORED, keysOf(hits), transaction);
  const sessions = await load<SessionRow>(
    sessionsTable,
    found.filter((row) => row.kind !== 'click').map((row) => [row.domainId, row.sessionId] as const),
  );
  const visitors = await load<VisitorRow>(visitorsTable, [
    ...found.filter((row) => row.kind === 'visitor').map((row) => [row.domainId, row.id] as const),
    ...sessions.map((session) => [session.domainId, session.visitorId] as const),
  ]);
  const clickTimes = found
    .filter((row) => row.kind === 'click')
    .map((click) => [clickKey(click.domainId, click.key), click.openedAt.getTime()] as const);
  return {
    views: new Rows<ViewRow>(found.filter((row) => row.kind === 'view')),
    sessions: new Rows(sessions),
    visitors: new Rows(visitors),
    visitorsByDevice: new Map(visitors.map((visitor) => [visitorKey(visitor.domainId, visitor), visitor])),
    clickTimes: new Map(clickTimes.sort(([, a], [, b]) => a - b)),
  };
}
