import type { Transaction } from 'sequelize';
import { isDatabaseUnavailable } from '../db/connect';
import { prepareStatementsOf } from '../db/prepared';
import { coversHost } from '../domains/hostname';
import type { Parts } from '../parts';
import { recordChanges } from '../totals/changes';
import type { SessionRow } from '../visitors/model';
import { notePlacesStored, unstoredPlaces } from '../visitors/places';
import { tally } from '../visitors/tally';
import { lockSites, updateDomainHealth, type LockedDomain, type WhenBusy } from './domains';
import type { EnrichedHit } from './enrich';
import { identify, type IdentifiedHit } from './identify';
import { loadTraffic, type Traffic } from './load';
import type { Outcome } from './outcomes';
import { saveTraffic, type TrafficChanges } from './save';
import { placeHit } from './sessions';
import { judgeMoments, momentOf, type Moment } from './verdicts';

export const MAX_BATCH = 500;

export interface HitResult {
  /** `busy` only when told to skip the domains that someone else has locked. */
  outcome: Outcome | 'busy';
  /** As it stood at the end of the batch. */
  session?: SessionRow;
  /** This hit began the session. */
  opened?: boolean;
}
type Results = Map<EnrichedHit, HitResult>;

export interface BatchOptions {
  whenBusy: WhenBusy;
  /** Called as the writes go out, which is when this process has nothing to do but wait for PostgreSQL. */
  onWriting?(): void;
}

/** Every step of the collector that needs the database, for hits of any number of domains in one transaction. */
async function storeBatch(parts: Parts, batch: EnrichedHit[], { whenBusy, onWriting }: BatchOptions): Promise<Results> {
  const results: Results = new Map();
  const sites = [...new Set(batch.map(({ hit }) => hit.site))];
  const places = await parts.db.transaction(async (transaction) => {
    prepareStatementsOf(transaction);
    const domains = await lockSites(parts, sites, whenBusy, transaction);
    const hits = admitHits(batch, domains, results);
    if (hits.length === 0) return [];
    const traffic = await loadTraffic(parts.db, hits, transaction);
    const moments = placeHits(parts, traffic, hits, results);
    const saveVerdicts = await judgeMoments(parts, moments, transaction);
    onWriting?.();
    // Each write is put together while PostgreSQL runs the one before.
    const tallied = afterSending().then(() => tallyVisitors(parts, traffic));
    await together([
      saveVerdicts(),
      tallied.then((changes) => saveTraffic(parts.db, changes, transaction)),
      tallied.finally(afterSending).then((changes) => addToTotals(parts, changes, transaction)),
    ]);
    await updateDomainHealth(parts, hits, transaction);
    return (await tallied).places;
  });
  notePlacesStored(parts, places);
  return results;
}

function admitHits(
  batch: EnrichedHit[],
  domains: Map<string, LockedDomain | 'busy'>,
  results: Results,
): IdentifiedHit[] {
  const admitted: IdentifiedHit[] = [];
  for (const enriched of batch) {
    const domain = domains.get(enriched.hit.site) ?? 'unknown_site';
    if (typeof domain === 'string') results.set(enriched, { outcome: domain });
    else if (coversHost(domain.hostname, enriched.originHost)) admitted.push(identify(enriched, domain));
    else results.set(enriched, { outcome: 'wrong_origin' });
  }
  return admitted;
}

function placeHits(parts: Parts, traffic: Traffic, hits: IdentifiedHit[], results: Results): Moment[] {
  const moments: Moment[] = [];
  for (const hit of hits) {
    const placed = placeHit(traffic, hit);
    const isNews = placed !== null && placed.effect !== 'none';
    const opened = placed?.effect === 'opened';
    results.set(hit, { outcome: isNews ? 'stored' : 'duplicate', session: placed?.session, opened });
    // A verdict is final once its visit has ended.
    if (isNews && placed.effect !== 'late') moments.push(momentOf(parts, hit, placed));
  }
  return moments;
}

function tallyVisitors(parts: Parts, traffic: Traffic): TrafficChanges {
  const count = (session: SessionRow | null, sign: 1 | -1): void => {
    const visitor = session && traffic.visitors.get(session.domainId, session.visitorId);
    if (visitor) tally(visitor, session, sign);
  };
  const sessions = traffic.sessions.changes();
  for (const { before, after } of sessions) {
    count(before, -1);
    count(after, 1);
  }
  const visitors = traffic.visitors.changes();
  const newcomers = visitors.filter(({ before }) => !before).map(({ after }) => after);
  return { views: traffic.views.changes(), sessions, visitors, places: unstoredPlaces(parts, newcomers) };
}

function addToTotals(parts: Parts, { sessions }: TrafficChanges, transaction: Transaction): Promise<void> {
  const changes = sessions.map(({ before, after }) => ({ domain: { id: after.domainId }, before, after }));
  return recordChanges(parts, changes, transaction);
}

/** Sequelize sends a statement some promise steps after it is begun, and a tick comes after all of those. */
function afterSending(): Promise<void> {
  return new Promise((resolve) => process.nextTick(resolve));
}

/** Even when one write fails, the others must end before the rollback, or they would go on outside the transaction. */
function together(writes: Promise<void>[]): Promise<unknown> {
  return Promise.all(writes).finally(() => Promise.allSettled(writes));
}

/** A batch that fails is halved until the hit at fault stands alone. Throws only when the database is unavailable. */
export async function storeHits(parts: Parts, batch: EnrichedHit[], options: BatchOptions): Promise<Results> {
  try {
    return await storeBatch(parts, batch, options);
  } catch (error) {
    if (isDatabaseUnavailable(error)) throw error;
    if (batch.length === 1) {
      parts.log.error({ err: error }, 'a hit could not be stored');
      return new Map(batch.map((hit) => [hit, { outcome: 'internal_error' }]));
    }
    const middle = Math.ceil(batch.length / 2);
    const first = await storeHits(parts, batch.slice(0, middle), options);
    return new Map([...first, ...(await storeHits(parts, batch.slice(middle), options))]);
  }
}
