import { chunk } from 'lodash-es';
import { SECOND } from '../../core/clock';
import { isDatabaseUnavailable, isLockTimeout } from '../../core/db/availability';
import type { Dependencies } from '../../core/dependencies';
import type { Arrival } from './arrival';
import type { HitResult } from './outcomes';
import { runPipeline, type BatchOptions } from './pipeline';

export const MAX_BATCH = 500;

/**
 * Gives the result of each hit. A batch that fails is halved until the hit at fault stands alone, so this throws only
 * when the database is unavailable or a lock is taken.
 */
export async function writeBatch(deps: Dependencies, batch: Arrival[], options: BatchOptions): Promise<HitResult[]> {
  try {
    return await runPipeline(deps, batch, options);
  } catch (error) {
    if (isDatabaseUnavailable(error) || isLockTimeout(error)) throw error;
    if (batch.length === 1) {
      deps.log.error({ err: error }, 'a hit could not be stored');
      return [{ outcome: 'internal_error' }];
    }
    const middle = Math.ceil(batch.length / 2);
    const first = await writeBatch(deps, batch.slice(0, middle), { lockWait: options.lockWait });
    return [...first, ...(await writeBatch(deps, batch.slice(middle), options))];
  }
}

/** Takes recorded hits, in order of time, through the same steps as `POST /t`. */
export async function ingest(deps: Dependencies, arrivals: Arrival[]): Promise<HitResult[]> {
  const results: HitResult[] = [];
  for (const batch of chunk(arrivals, MAX_BATCH))
    results.push(...(await writeBatch(deps, batch, { lockWait: 20 * SECOND })));
  return results;
}
