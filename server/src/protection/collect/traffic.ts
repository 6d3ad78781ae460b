import { compact, groupBy, uniqBy } from 'lodash-es';
import { DomainMap } from '../../accounts/domains/domain-map';
import { CLOCK_SLACK, HOUR, shift } from '../../core/clock';
import type { Store } from '../../core/db/store';
import { clicks, type ClickRow, type SessionWithClick } from '../traffic/clicks';
import { timeOfId } from '../traffic/ids';
import { sessions, views, visitors, type ViewRow, type VisitorRow } from '../traffic/model';
import { Rows } from './rows';
import { VISIT_TIMEOUT, type IdentifiedHit } from './steps/identify';

/** The stored traffic that a batch's hits refer to, and what they add to it. */
export interface Traffic {
  views: Rows<ViewRow>;
  sessions: Rows<SessionWithClick>;
  visitors: Rows<VisitorRow>;
  /** By `visitorKey`. */
  visitorsByDevice: DomainMap<string, VisitorRow>;
  /** The latest session that each click began. */
  sessionsByClick: DomainMap<number, SessionWithClick>;
}

export const visitorKey = (who: Pick<VisitorRow, 'ip' | 'deviceFingerprint'>): string => who.deviceFingerprint + who.ip;

/** A conversion's device or address may have thousands of visits, of which only the latest are loaded. */
export const MOST_RECENT_VISITS = 20;
/** A visitor is last seen when a page opens, and its visit goes on for as long as that page reports. */
export const LONGEST_PAGE = 2 * HOUR;

interface RowKey {
  domainId: string;
  id: string;
}

const rowKeys = (domainId: string, ...ids: (string | null | undefined)[]): RowKey[] =>
  compact(ids).map((id) => ({ domainId, id }));

/** The visitors whose visit a conversion may belong to, when it comes from outside that visit. */
async function findConverters(store: Store, hits: IdentifiedHit[]): Promise<VisitorRow[]> {
  const conversions = hits.filter(({ hit }) => hit.type === 'conversion');
  async function findBy(
    field: 'ip' | 'deviceFingerprint',
    column: string,
    some: IdentifiedHit[],
  ): Promise<VisitorRow[]> {
    const keys = some.map((hit) => ({
      domainId: hit.site.id,
      [field]: hit[field],
      lastSeen: shift(hit.at, -LONGEST_PAGE),
    }));
    const isRecent = `visitors.${column} = wanted.${column} and visitors.last_seen - wanted.last_seen > '0'`;
    const found = (await store.find(visitors, keys, isRecent)).sort((a, b) => +b.lastSeen - +a.lastSeen);
    return some.flatMap((hit) =>
      found.filter((row) => row.domainId === hit.site.id && row[field] === hit[field]).slice(0, MOST_RECENT_VISITS),
    );
  }
  const withDevice = conversions.filter(({ hit }) => hit.device);
  const found = [findBy('deviceFingerprint', 'device_fingerprint', withDevice), findBy('ip', 'ip', conversions)];
  return (await Promise.all(found)).flat();
}

const AROUND = `interval '${VISIT_TIMEOUT} milliseconds'`;
const WAS_AT_ADDRESS = `visitors.ip = wanted.ip and visitors.first_seen - wanted.last_seen < ${AROUND}
  and wanted.last_seen - visitors.last_seen < ${AROUND}`;
const BEGAN_AROUND = `sessions.visitor_id = wanted.visitor_id
  and sessions.started_at between wanted.started_at - ${AROUND} and wanted.started_at + ${AROUND}`;
const SLACK = `interval '${CLOCK_SLACK} milliseconds'`;
const SAME_BROWSER_AND_TIME = `sessions.user_agent = wanted.user_agent
  and sessions.started_at between wanted.started_at - ${SLACK} and wanted.started_at + ${SLACK}`;

/**
 * A logged landing without a click id has no key in common with the tracker's. Its time has to do, with its address or,
 * as a log may have hidden that, its browser.
 */
async function findSessionsAround(store: Store, hits: IdentifiedHit[]): Promise<RowKey[]> {
  const landings = hits.filter(({ logged, click }) => logged && click && !click.hasId);
  if (landings.length === 0) return [];
  const addresses = landings.map(({ site, ip, at }) => ({ domainId: site.id, ip, lastSeen: at }));
  const browsers = landings.map(({ site, device, at }) => ({
    domainId: site.id,
    userAgent: device.userAgent,
    startedAt: at,
  }));
  const [atAddress, ofBrowser] = await Promise.all([
    store.find(visitors, addresses, WAS_AT_ADDRESS),
    store.find(sessions, browsers, SAME_BROWSER_AND_TIME),
  ]);
  const byAddress = groupBy(uniqBy(atAddress, 'id'), 'ip');
  const keys = addresses.flatMap(
    ({ domainId, ip, lastSeen }) =>
      byAddress[ip]?.map(({ id }) => ({ domainId, visitorId: id, startedAt: lastSeen })) ?? [],
  );
  const ofAddress = await store.find(sessions, keys, BEGAN_AROUND);
  return [...ofAddress, ...ofBrowser].map(({ domainId, id }) => ({ domainId, id }));
}

async function findSessions(store: Store, wanted: RowKey[], knownClicks: ClickRow[] = []): Promise<SessionWithClick[]> {
  const keys = uniqBy(wanted, ({ id }) => id);
  const clickOf = new Map(knownClicks.map((click) => [click.id, click]));
  const clickKeys = keys
    .filter(({ id }) => !clickOf.has(id))
    .map(({ domainId, id }) => ({ domainId, id, startedAt: new Date(timeOfId(id)) }));
  const [rows, theirClicks] = await Promise.all(
    store.together(() => [store.find(sessions, keys), store.find(clicks, clickKeys)] as const),
  );
  for (const click of theirClicks) clickOf.set(click.id, click);
  return rows.map((row) => Object.assign(row, { click: clickOf.get(row.id) ?? null }));
}

/** One round trip when every hit is a new visitor's, and up to three otherwise. */
export async function loadTraffic(store: Store, hits: IdentifiedHit[]): Promise<Traffic> {
  const viewKeys = hits.flatMap(({ site, viewId, previousViewId, reloadedViewId, click }) =>
    rowKeys(site.id, viewId, previousViewId, reloadedViewId, click?.linkId, click?.anonymousId, click?.loggedId),
  );
  const visitorKeys = hits.map(({ site, ip, deviceFingerprint }) => ({ domainId: site.id, ip, deviceFingerprint }));
  const clickKeys = hits.flatMap(({ site, click }) => click?.keys.map((key) => ({ domainId: site.id, key })) ?? []);
  const [knownViews, knownVisitors, knownClicks, converters, around] = await Promise.all([
    store.find(views, viewKeys),
    store.find(visitors, visitorKeys),
    store.find(clicks, clickKeys),
    findConverters(store, hits),
    findSessionsAround(store, hits),
  ]);

  const sessionKeys = [
    ...around,
    ...hits.flatMap(({ site, logged }) => rowKeys(site.id, logged?.sessionId)),
    ...knownViews.flatMap(({ domainId, sessionId }) => rowKeys(domainId, sessionId)),
    ...knownClicks.flatMap(({ domainId, id }) => rowKeys(domainId, id)),
    ...[...knownVisitors, ...converters].flatMap(({ domainId, lastSessionId }) => rowKeys(domainId, lastSessionId)),
  ];
  const knownSessions = await findSessions(store, sessionKeys, knownClicks);
  const visitorIds = new Set(knownVisitors.map(({ id }) => id));
  const otherVisitors = await store.find(
    visitors,
    knownSessions.flatMap(({ domainId, visitorId }) => (visitorIds.has(visitorId) ? [] : rowKeys(domainId, visitorId))),
  );
  return trafficOf(knownViews, knownSessions, [...knownVisitors, ...otherVisitors]);
}

/** One session and its visitor, if it is stored. */
export async function loadSession(store: Store, domainId: string, id: string | null): Promise<Traffic> {
  const found = await findSessions(store, rowKeys(domainId, id));
  return trafficOf([], found, await store.find(visitors, rowKeys(domainId, found[0]?.visitorId)));
}

function trafficOf(viewRows: ViewRow[], sessionRows: SessionWithClick[], visitorRows: VisitorRow[]): Traffic {
  const rows = { views: new Rows(viewRows), sessions: new Rows(sessionRows), visitors: new Rows(visitorRows) };
  const oldestFirst = rows.sessions.values().sort((a, b) => +a.startedAt - +b.startedAt);
  return {
    ...rows,
    visitorsByDevice: DomainMap.of(rows.visitors.values(), visitorKey),
    sessionsByClick: DomainMap.of(oldestFirst, ({ click }) => click?.key ?? NaN),
  };
}
