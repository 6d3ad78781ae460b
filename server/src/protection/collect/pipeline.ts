import { withStore } from '../../core/db/store';
import type { Dependencies } from '../../core/dependencies';
import type { Arrival } from './arrival';
import { loadConversions } from './place-conversion';
import { Results, type HitResult } from './outcomes';
import { admit } from './steps/admit';
import { decide } from './steps/decide';
import { enrich } from './steps/enrich';
import { findSites, identify } from './steps/identify';
import { load } from './steps/load';
import { parse } from './steps/parse';
import { recall } from './steps/recall';
import { save } from './steps/save';
import { score } from './steps/score';
import { sessionize } from './steps/sessionize';

export interface BatchOptions {
  lockWait: number;
  /** Called once the batch's rows are on their way to the database. */
  onSent?(): void;
}

/**
 * Every step of a batch of hits, whatever their source and however many domains they are for. A step that drops a hit
 * gives the reason in its place.
 */
export async function runPipeline(
  deps: Dependencies,
  arrivals: Arrival[],
  options: BatchOptions,
): Promise<HitResult[]> {
  const results = new Results(arrivals.length);
  const sites = await findSites(deps, arrivals);

  const parsed = results.keep(arrivals, parse);
  const enriched = results.keep(parsed, (hit) => enrich(deps, hit));
  const identified = results.keep(enriched, (hit) => identify(sites, hit));
  if (identified.length === 0) return results.finish([]);

  return withStore(deps.db, async (store) => {
    const loaded = await load(store, identified, options.lockWait);
    const admitted = results.keep(identified, (hit) => admit(loaded, hit));
    const conversions = await loadConversions(deps, store, admitted);
    const placed = admitted.map((hit) => sessionize(deps, loaded.traffic, conversions, hit));
    const { visits, histories } = await recall(store, loaded, placed);
    const scored = visits.flatMap((visit) => score(deps, visit) ?? []);
    const decided = scored.map(decide);
    const saved = save(deps, store, { ...loaded, histories, hits: admitted, visits: decided });
    options.onSent?.();
    await saved;
    await conversions.batch.save(deps, store, loaded.domains.values(), loaded.traffic.sessions);
    return results.finish(placed);
  });
}
