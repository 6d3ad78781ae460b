import type { Transaction } from 'sequelize';
import { defineLookup, runLookups, type Lookup } from '../db/lookups';
import { select } from '../db/sql';
import type { Table } from '../db/table';
import { DomainMap } from '../domains/domain-map';
import type { Parts } from '../parts';
import { sessionsTable, visitorsTable, type SessionRow, type ViewRow, type VisitorRow } from '../visitors/model';
import type { IdentifiedHit } from './identify';
import { Rows } from './rows';

/** The stored traffic that a batch's hits refer to, and what they add to it. */
export interface Traffic {
  views: Rows<ViewRow>;
  sessions: Rows<SessionRow>;
  visitors: Rows<VisitorRow>;
  /** By `visitorKey`. */
  visitorsByDevice: DomainMap<string, VisitorRow>;
  /** When each click was last counted. */
  clickTimes: DomainMap<number, number>;
}

type Who = Pick<VisitorRow, 'ip' | 'deviceFingerprint'>;

export const visitorKey = (who: Who): string => who.deviceFingerprint + who.ip;

interface RowKey {
  domainId: string;
  id: string;
}

/** The traffic found so far, and the rows that it points to. */
interface Found extends Traffic {
  sessionKeys: DomainMap<string, RowKey>;
  visitorKeys: DomainMap<string, RowKey>;
}
type Sought<Key> = Key & { domainId: string; found: Found };

function note(keys: DomainMap<string, RowKey>, domainId: string, id: string | null): void {
  if (id) keys.set(domainId, id, { domainId, id });
}

const findViews = defineLookup<Sought<{ id: string }>>('views', { id: 'uuid' }, [
  {
    table: 'views',
    where: 't.id = wanted.id',
    found: 'json_build_array(session_id, opened_at, seconds, interactions)',
    take(
      { found, domainId, id },
      [sessionId, at, seconds, interactions]: [string, string, number | null, number | null],
    ) {
      found.views.addStored({ domainId, id, sessionId, openedAt: new Date(at), seconds, interactions });
      note(found.sessionKeys, domainId, sessionId);
    },
  },
]);

const findVisitors = defineLookup<Sought<Who>>('visitors', { ip: 'inet', deviceFingerprint: 'text' }, [
  {
    table: 'visitors',
    where: 't.ip = wanted.ip and t.device_fingerprint = wanted.device_fingerprint',
    found: 'json_build_array(id, last_session_id)',
    take({ found, domainId }, [id, lastSessionId]: [string, string | null]) {
      note(found.visitorKeys, domainId, id);
      note(found.sessionKeys, domainId, lastSessionId);
    },
  },
]);

const findClicks = defineLookup<Sought<{ key: number }>>('clicks', { key: 'bigint' }, [
  {
    table: 'sessions',
    where: 't.click_key = wanted.key',
    found: 'to_json(started_at)',
    take({ found: { clickTimes }, domainId, key }, at: string) {
      clickTimes.set(domainId, key, Math.max(Date.parse(at), clickTimes.get(domainId, key) ?? 0));
    },
  },
]);

/** A conversion's device or address may have thousands of visits, of which only the latest are loaded. */
const MOST_RECENT_VISITS = 20;

interface Converter {
  domainId: string;
  device: string | null;
  address: string | null;
  sessionIds: string[];
}

const findRecentVisits = defineLookup<Converter>(
  'converters',
  { device: 'text', address: 'inet' },
  ['t.device_fingerprint = wanted.device', 't.ip = wanted.address'].map((matches) => ({
    table: 'visitors',
    // A visitor is last seen when a page opens, and its visit goes on for as long as that page reports.
    where: `${matches} and t.last_seen + interval '2 hours' > $now::timestamptz and t.last_session_id is not null`,
    found: 'to_json(last_session_id)',
    take: ({ sessionIds }: Converter, id: string) => void sessionIds.push(id),
  })),
);

function convertersAmong(hits: IdentifiedHit[]): Converter[] {
  return hits
    .filter(({ hit }) => hit.type === 'conversion')
    .map(({ domain, hit, deviceFingerprint, ip, originHost }) => ({
      domainId: domain.id,
      device: hit.device ? deviceFingerprint : null,
      address: originHost === null ? ip : null,
      sessionIds: [],
    }));
}

function lookupsFor(hits: IdentifiedHit[], found: Found): Lookup[] {
  const views: Sought<{ id: string }>[] = [];
  const visitors: Sought<Who>[] = [];
  const clicks: Sought<{ key: number }>[] = [];
  for (const { domain, viewId, previousViewId, ip, deviceFingerprint, click } of hits) {
    const domainId = domain.id;
    views.push({ found, domainId, id: viewId });
    if (previousViewId) views.push({ found, domainId, id: previousViewId });
    if (click?.linkId) views.push({ found, domainId, id: click.linkId });
    visitors.push({ found, domainId, ip, deviceFingerprint });
    for (const key of click?.keys ?? []) clicks.push({ found, domainId, key });
  }
  return [findViews(views), findVisitors(visitors), findClicks(clicks)];
}

/** One statement, which the `others` share, when every hit is a new visitor's. Otherwise three. */
export async function loadTraffic(
  parts: Parts,
  hits: IdentifiedHit[],
  others: Lookup[],
  transaction: Transaction,
): Promise<Traffic> {
  async function load<Row extends object>(table: Table<Row>, keys: RowKey[]): Promise<Row[]> {
    if (keys.length === 0) return [];
    // The table stands first in the join, or Citus mistakes the types of the columns.
    const sql = `select ${table.columns} from ${table.name}
      join unnest($domainIds::uuid[], $ids::uuid[]) as wanted(domain_id, id) using (domain_id, id)`;
    const bind = { domainIds: keys.map(({ domainId }) => domainId), ids: keys.map(({ id }) => id) };
    return select<Row>(parts.db, sql, bind, transaction);
  }

  const found: Found = {
    views: new Rows(),
    sessions: new Rows(),
    visitors: new Rows(),
    visitorsByDevice: new DomainMap(),
    clickTimes: new DomainMap(),
    sessionKeys: new DomainMap(),
    visitorKeys: new DomainMap(),
  };
  const converters = convertersAmong(hits);
  await runLookups(parts, [...lookupsFor(hits, found), findRecentVisits(converters), ...others], transaction);
  for (const { domainId, sessionIds } of converters) {
    // Ids begin with their time.
    for (const id of sessionIds.sort().slice(-MOST_RECENT_VISITS)) note(found.sessionKeys, domainId, id);
  }
  for (const session of await load(sessionsTable, found.sessionKeys.values())) {
    note(found.visitorKeys, session.domainId, found.sessions.addStored(session).visitorId);
  }
  for (const visitor of await load(visitorsTable, found.visitorKeys.values())) {
    found.visitorsByDevice.set(visitor.domainId, visitorKey(visitor), found.visitors.addStored(visitor));
  }
  return found;
}
