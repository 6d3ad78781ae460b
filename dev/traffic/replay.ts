import type { Domain } from '@clickweir/contract';
import { domains } from '../../server/src/accounts/domains/model';
import { MINUTE } from '../../server/src/core/clock';
import { execute, select } from '../../server/src/core/db/sql';
import type { Dependencies } from '../../server/src/core/dependencies';
import { recordExclusionPeriods } from '../../server/src/protection/blocks/exclusion-periods';
import type { Arrival } from '../../server/src/protection/collect/arrival';
import { ingest } from '../../server/src/protection/collect/ingest';
import { neighbourhoodOf } from '../../server/src/protection/scoring/address';
import type { HandClock } from '../support/hand-clock';
import { runJob } from '../support/run-jobs';
import { hitsOfVisit } from './hits';
import { loggedArrivalsOf } from './log-lines';
import { PlacementReport } from './placement-report';
import type { RecordedVisit } from './visit';

export interface ReplayVerdict {
  id: string;
  /** A block kept Google from showing the ad, so the visit never happened. */
  excluded: boolean;
  /** This visit created an ad click. */
  adClick: boolean;
  /** That click's verdict when the visit ended. */
  fake: boolean;
}

interface Event {
  visit: RecordedVisit;
  verdict: ReplayVerdict;
  at: Date;
  /** Absent at the moment of the click, when Google shows the ad or does not. */
  arrival?: Arrival;
}

const GOOGLE_SLOTS = 500;

const ON_THE_LIST = `
  select id, network from blocks
   where domain_id = $domainId and kind <> 'device' and sync_state <> 'removing'
     and (expires_at is null or expires_at > $at)
   order by used_once, last_offence_at desc limit ${GOOGLE_SLOTS}`;

function googleClickId({ url }: RecordedVisit): string | null {
  const { searchParams } = new URL(url);
  return searchParams.get('gclid') ?? searchParams.get('gbraid') ?? searchParams.get('wbraid');
}

async function isExcluded({ db }: Dependencies, domainId: string, ip: string, at: Date): Promise<boolean> {
  const sql = `select from (${ON_THE_LIST}) listed where network >>= $ip::inet`;
  return (await select(db, sql, { domainId, ip, at })).length > 0;
}

/** Stands in for the sync with Google, and records the list as the sync does. */
async function markListed(deps: Dependencies, domainId: string): Promise<void> {
  await execute(
    deps.db,
    `update blocks set sync_state = case sync_state when 'synced' then 'pending' else 'synced' end
      where domain_id = $domainId and (sync_state = 'synced') <> (id in (select id from (${ON_THE_LIST}) listed))`,
    { domainId, at: deps.clock.now() },
  );
  await deps.db.transaction((transaction) => recordExclusionPeriods(deps, [domainId], transaction));
}

/**
 * Plays visits through the collector as Google would let them happen, and gives their verdicts in the same order. The
 * clock follows them. Longer batches are quicker, and date the changes of the list less exactly.
 */
export async function replay(
  liveDeps: Dependencies,
  clock: HandClock,
  domain: Domain,
  visits: RecordedVisit[],
  { longestBatch = 20 * MINUTE, until = Infinity, reportPlacements = false } = {},
): Promise<ReplayVerdict[]> {
  const deps = { ...liveDeps, clock };
  const verdicts: ReplayVerdict[] = [];
  const events = visits.flatMap((visit): Event[] => {
    const verdict = { id: visit.id, excluded: false, adClick: false, fake: false };
    verdicts.push(verdict);
    const arrivals = [...hitsOfVisit(visit, domain.siteKey), ...loggedArrivalsOf(visit, domain)];
    return [
      { visit, verdict, at: new Date(visit.at) },
      ...arrivals.map((arrival) => ({ visit, verdict, arrival, at: arrival.logged?.readAt ?? arrival.at })),
    ];
  });
  events.sort((a, b) => a.at.getTime() - b.at.getTime());

  const isWide = visits.some(({ script }) => script !== undefined);
  if (isWide) await domains(deps.db).update({ autoExcludePlacements: true }, { where: { id: domain.id } });
  const placements = new PlacementReport(deps, domain);

  // A hit changes blocks only in its own /24 or /64, so hits can wait in a batch until a new click comes from there.
  let waiting: Required<Event>[] = [];
  const waitingFrom = new Set<string>();
  const everFakeFrom = new Set<string>();
  const flush = async (): Promise<void> => {
    const last = waiting.at(-1);
    if (!last) return;
    clock.set(last.at);
    const results = await ingest(
      deps,
      waiting.map(({ arrival }) => arrival),
    );
    for (const [index, { verdict, arrival }] of waiting.entries()) {
      const { session, opened } = results[index] ?? {};
      if (opened && session?.click) {
        verdict.adClick = true;
        placements.bill(session.click);
      }
      if (verdict.adClick && session?.click) verdict.fake = session.click.fake;
      if (session?.click?.fake) everFakeFrom.add(neighbourhoodOf(arrival.ip));
    }
    await markListed(deps, domain.id);
    if (isWide || reportPlacements) await placements.refreshWhenDue();
    waiting = [];
    waitingFrom.clear();
  };

  const excludedByClickId = new Map<string, boolean>();
  for (const event of events) {
    const { visit, verdict, arrival, at } = event;
    if (at.getTime() > until) break;
    const neighbourhood = neighbourhoodOf(visit.ip);
    const clickId = arrival ? null : googleClickId(visit);
    if (clickId && !excludedByClickId.has(clickId)) {
      if (waitingFrom.has(neighbourhood)) await flush();
      const isBlocked = everFakeFrom.has(neighbourhood) && (await isExcluded(deps, domain.id, visit.ip, at));
      excludedByClickId.set(clickId, isBlocked || placements.excludes(visit.url));
    }
    if (clickId && excludedByClickId.get(clickId)) verdict.excluded = true;
    if (verdict.excluded || !arrival) continue;

    if (at.getTime() - (waiting[0] ?? event).at.getTime() > longestBatch) await flush();
    waiting.push({ ...event, arrival });
    waitingFrom.add(neighbourhood);
  }
  await flush();
  await runJob(deps, 'updateSavings', { domainId: domain.id });
  return verdicts;
}
