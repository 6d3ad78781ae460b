import type { Transaction } from 'sequelize';
import { isDatabaseUnavailable } from '../db/availability';
import { runLookups } from '../db/lookups';
import type { Pipeline } from '../db/pipeline';
import type { Parts } from '../parts';
import { noteExclusions } from '../platforms/meta/exclusions';
import { isSameCaller } from '../scoring/visit';
import type { SessionRow } from '../visitors/model';
import { notePlacesStored, type PlaceRow } from '../visitors/places';
import { creditConversion } from './conversions';
import { updateDomainHealth, type LockedDomain, type WhenBusy } from './domains';
import type { EnrichedHit } from './enrich';
import { noteForwarding } from './forwarded-hits';
import type { Outcome } from './outcomes';
import { readBatch, type ReadBatch } from './read-batch';
import { saveTraffic } from './save';
import { placeHit } from './sessions';
import { judgeMoments, visitOf, type Moment } from './verdicts';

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
  pipeline: Pipeline;
  whenBusy: WhenBusy;
  /** Called once the traffic is sent, which is when this process has nothing to do but wait for PostgreSQL. */
  onWriting?(): void;
}

/** Gives the domains whose own pages sent a hit, each with whether a proxy hides its visitors' addresses. */
function noteSenders({ admitted }: ReadBatch): Map<LockedDomain, boolean> {
  const reached = new Map<LockedDomain, boolean>();
  for (const [hit, { history }] of admitted) {
    if (hit.originHost !== null) reached.set(hit.domain, noteForwarding(history, hit));
  }
  return reached;
}

function placeHits(parts: Parts, { admitted, traffic, detection }: ReadBatch, results: Results): Moment[] {
  const moments: Moment[] = [];
  for (const [hit, likely] of admitted) {
    const own = hit.originHost === null ? null : placeHit(traffic, hit);
    const credited = creditConversion(traffic, hit, own?.session);
    const { session, effect = 'none' } = own ?? credited ?? {};
    results.set(hit, { outcome: effect === 'none' ? 'duplicate' : 'stored', session, opened: effect === 'opened' });
    for (const placed of [own, credited]) {
      // A verdict is final once its visit has ended.
      if (!placed || placed.effect === 'none' || placed.effect === 'late') continue;
      const visit = visitOf(parts, hit, placed.session);
      const dossier = isSameCaller(likely.caller, visit) ? likely : detection.open(visit);
      moments.push({ hit, session: placed.session, effect: placed.effect, visit, dossier });
    }
  }
  return moments;
}

/** Every step of the collector that needs the database, for hits of any number of domains in one transaction. */
async function storeBatch(parts: Parts, batch: EnrichedHit[], options: BatchOptions): Promise<Results> {
  const results: Results = new Map();
  const read = (transaction: Transaction): Promise<ReadBatch> => readBatch(parts, batch, options.whenBusy, transaction);

  async function write(found: ReadBatch, transaction: Transaction): Promise<PlaceRow[]> {
    const { refused, traffic, detection } = found;
    for (const [hit, outcome] of refused) results.set(hit, { outcome });
    const reached = noteSenders(found);
    const moments = placeHits(parts, found, results);
    await runLookups(parts, detection.lookups(), transaction);
    const excluded = judgeMoments(found, moments);

    // These go first, and PostgreSQL writes them while the traffic is put together.
    await detection.saveHistories(transaction);
    const places = await saveTraffic(parts, traffic, transaction);
    options.onWriting?.();
    await noteExclusions(parts, excluded, transaction);
    await detection.saveBlocks(transaction);
    await updateDomainHealth(parts, reached, transaction);
    return places;
  }

  notePlacesStored(parts, await options.pipeline.transact({ read, write }));
  return results;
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
