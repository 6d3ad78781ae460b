import { chunk } from 'lodash-es';
import { Pipeline } from '../db/pipeline';
import type { Parts } from '../parts';
import { MAX_BATCH, storeHits, type HitResult } from './batch';
import { enrich, type Arrival } from './enrich';

export type { Arrival, HitResult };

/** Takes recorded hits, in order of time, through the same steps as `POST /t`, and gives the result of each. */
export async function ingest(parts: Parts, arrivals: Arrival[]): Promise<HitResult[]> {
  const results: HitResult[] = [];
  const pipeline = new Pipeline(parts.db);
  for (const some of chunk(arrivals, MAX_BATCH)) {
    const enriched = some.map((arrival) => enrich(parts, arrival));
    const hits = enriched.filter((hit) => typeof hit !== 'string');
    const stored = hits.length > 0 ? await storeHits(parts, hits, { pipeline, whenBusy: 'wait' }) : undefined;
    for (const hit of enriched) {
      results.push(typeof hit === 'string' ? { outcome: hit } : (stored?.get(hit) ?? { outcome: 'internal_error' }));
    }
  }
  return results;
}
