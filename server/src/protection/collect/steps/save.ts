import { partition, uniq } from 'lodash-es';
import { domains } from '../../../accounts/domains/model';
import type { Change, Store } from '../../../core/db/store';
import type { Dependencies } from '../../../core/dependencies';
import { saveAutoBlocks } from '../../blocks/auto/save';
import { changesToCount, totalChanges } from '../../rollups/changes';
import { mayBeFramed } from '../../scoring/framing';
import type { DomainHistory } from '../../scoring/history/domain-history';
import { saveHistories } from '../../scoring/history/store';
import { refreshCopies } from '../../traffic/click-copies';
import { clicks, type SessionWithClick } from '../../traffic/clicks';
import { unwantedVisitsSeen, type UnwantedVisit } from '../../traffic/events';
import { sessions, views, visitors, type VisitorRow } from '../../traffic/model';
import { savePlaces } from '../../traffic/places';
import { trackerReports } from '../../traffic/sources';
import { tally } from '../../traffic/tally';
import type { Traffic } from '../traffic';
import type { AdmittedHit } from './admit';
import type { DecidedVisit } from './decide';
import { isForwardingId } from './identify';
import type { Loaded } from './load';

interface Batch extends Loaded {
  hits: AdmittedHit[];
  visits: DecidedVisit[];
  histories: Map<string, DomainHistory>;
}

const rowsAfter = <Row>(changes: Change<Row>[]): Row[] => changes.map(({ after }) => after);

function tallyVisitors(traffic: Traffic, changes: Change<SessionWithClick>[]): void {
  const count = (session: SessionWithClick | null, sign: 1 | -1): void => {
    const visitor = session && traffic.visitors.get(session.domainId, session.visitorId);
    if (visitor) tally(visitor, session, sign);
  };
  for (const { before, after } of changes) {
    count(before, -1);
    count(after, 1);
  }
}

/** Gives the visitors that changed. */
function saveVisitors(store: Store, batch: Batch, changedSessions: Change<SessionWithClick>[]): Change<VisitorRow>[] {
  const { traffic, visits } = batch;
  tallyVisitors(traffic, changedSessions);
  for (const { session, isCovered } of visits) {
    const visitor = isCovered && traffic.visitors.get(session.domainId, session.visitorId);
    if (visitor) visitor.metBlock = true;
  }
  const changes = traffic.visitors.changes();
  store.save(visitors, changes);
  return changes;
}

function saveSessions(store: Store, traffic: Traffic, changes: Change<SessionWithClick>[]): void {
  for (const { after } of changes) refreshCopies(after, traffic.visitors.get(after.domainId, after.visitorId));
  const changedClicks = changes.flatMap(({ before, after: { click } }) =>
    click && click !== before?.click ? { before: before?.click ?? null, after: click } : [],
  );
  store.save(sessions, changes);
  store.save(clicks, changedClicks);
  // A forwarding view is written without having been loaded.
  const [forwarding, pages] = partition(traffic.views.changes(), ({ after }) => isForwardingId(after.id));
  store.save(views, pages);
  store.insert(views, rowsAfter(forwarding), 'overwrite');
}

/** A returning visitor who consents leaves an anonymous twin behind, without a session. */
async function deleteTwins({ db }: Dependencies, { transaction }: Store, changed: VisitorRow[]): Promise<void> {
  for (const { domainId, id, sessionCount, recentSessions } of changed) {
    if (sessionCount > 0 || recentSessions.length > 0) continue;
    await visitors(db).destroy({ where: { domainId, id }, transaction });
  }
}

/** Each domain's latest hit from the tracker on its own pages. */
const latestAmong = (hits: AdmittedHit[]): AdmittedHit[] => [
  ...new Map(hits.filter((hit) => hit.originHost && !hit.logged).map((hit) => [hit.domain, hit])).values(),
];

/** Such a hit verifies its domain, and tells whether a proxy hides the domain's visitors. */
async function saveDomains({ db }: Dependencies, { transaction }: Store, latest: AdmittedHit[]): Promise<void> {
  for (const { domain, proxyMisconfigured } of latest) {
    if (domain.verified && domain.proxyMisconfigured === proxyMisconfigured) continue;
    await domains(db).update({ verified: true, proxyMisconfigured }, { where: { id: domain.id }, transaction });
  }
}

function unwantedAmong(visits: DecidedVisit[]): UnwantedVisit[] {
  return visits
    .filter(({ visit }) => !mayBeFramed(visit))
    .filter(
      ({ effect, session }) => effect !== 'credited' && (session.click?.fake || session.underBlock || session.denied),
    )
    .map(({ cause: { hit }, session: { domainId, visitorId, id } }) => ({
      domainId,
      visitorId,
      sessionId: id,
      fbp: hit.fbp,
      fbc: hit.fbc,
    }));
}

async function saveTraffic(deps: Dependencies, store: Store, batch: Batch): Promise<void> {
  const { traffic, baselines, histories } = batch;
  const changedSessions = traffic.sessions.changes();
  // These take PostgreSQL the longest, so it writes them while the rest is put together.
  const changedVisitors = saveVisitors(store, batch, changedSessions);
  const latest = latestAmong(batch.hits);
  const reports = latest.map(({ domain, at }) => ({ domainId: domain.id, lastAt: at }));
  store.together(() => {
    saveSessions(store, traffic, changedSessions);
    savePlaces(deps, store, batch.domains, rowsAfter(changedVisitors.filter(({ before }) => !before)));
    store.insert(totalChanges, changesToCount(deps, changedSessions));
    saveHistories(store, baselines, histories, deps.clock.now());
    store.insert(trackerReports, reports, 'overwrite');
  });
  await deleteTwins(deps, store, rowsAfter(changedVisitors));
  await saveDomains(deps, store, latest);
}

/** Writes all that the batch changed. The number of statements does not grow with its hits. */
export async function save(deps: Dependencies, store: Store, batch: Batch): Promise<void> {
  const { visits } = batch;
  // The first two wait for answers, which come while the traffic is put together.
  await Promise.all([
    saveAutoBlocks(deps, store, batch.domains, uniq(visits.map(({ blocking }) => blocking.scope))),
    unwantedVisitsSeen.publish(deps, unwantedAmong(visits), store.transaction),
    saveTraffic(deps, store, batch),
  ]);
}
