import type { Sequelize, Transaction } from 'sequelize';
import { select } from '../db/sql';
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

const FIND_STORED = `
  select 'view' as kind, domain_id as "domainId", id, session_id as "sessionId", opened_at as "openedAt",
         seconds, interactions, null::bigint as key
    from json_to_recordset($views::json) as wanted(domain_id uuid, id uuid) join views using (domain_id, id)
  union all
  select 'visitor', domain_id, id, last_session_id, null, null, null, null
    from json_to_recordset($visitors::json) as wanted(domain_id uuid, ip inet, device_fingerprint text collate "C")
    join visitors using (domain_id, ip, device_fingerprint)
  union all
  select 'click', domain_id, null, null, started_at, null, null, click_key
    from json_to_recordset($clicks::json) as wanted(domain_id uuid, click_key bigint)
    join sessions using (domain_id, click_key)`;

function keysOf(hits: IdentifiedHit[]): Record<string, string> {
  const [views, visitors, clicks]: [object[], object[], object[]] = [[], [], []];
  for (const { domain, viewId, previousViewId, ip, deviceFingerprint, click } of hits) {
    views.push({ domain_id: domain.id, id: viewId });
    if (previousViewId) views.push({ domain_id: domain.id, id: previousViewId });
    visitors.push({ domain_id: domain.id, ip, device_fingerprint: deviceFingerprint });
    for (const key of click?.keys ?? []) clicks.push({ domain_id: domain.id, click_key: key });
  }
  return { views: JSON.stringify(views), visitors: JSON.stringify(visitors), clicks: JSON.stringify(clicks) };
}

/** One statement when every hit is a new visitor's, and otherwise three. */
export async function loadTraffic(db: Sequelize, hits: IdentifiedHit[], transaction: Transaction): Promise<Traffic> {
  async function load<Row extends object>(
    table: Table,
    keys: { domain_id: string; id: string | null }[],
  ): Promise<Row[]> {
    if (keys.length === 0) return [];
    const sql = `select ${table.columns} from json_to_recordset($keys::json) as wanted(domain_id uuid, id uuid)
                   join ${table.name} using (domain_id, id)`;
    const distinct = new Map(keys.map((key) => [key.domain_id + key.id, key]));
    return select<Row>(db, sql, { keys: JSON.stringify([...distinct.values()]) }, transaction);
  }

  const found = await select<Found>(db, FIND_STORED, keysOf(hits), transaction);
  const sessions = await load<SessionRow>(
    sessionsTable,
    found.filter((row) => row.kind !== 'click').map((row) => ({ domain_id: row.domainId, id: row.sessionId })),
  );
  const visitors = await load<VisitorRow>(visitorsTable, [
    ...found.filter((row) => row.kind === 'visitor').map((row) => ({ domain_id: row.domainId, id: row.id })),
    ...sessions.map((session) => ({ domain_id: session.domainId, id: session.visitorId })),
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
