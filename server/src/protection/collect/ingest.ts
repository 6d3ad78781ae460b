import { chunk } from 'lodash-es';
import { isDatabaseUnavailable, isLockTimeout } from '../../core/db/availability';
import type { Dependencies } from '../../core/dependencies';
import type { Arrival } from './arrival';
import type { HitResult } from './outcomes';
import { runPipeline } from './pipeline';

export const MAX_BATCH = 500;

/**
 * Gives the result of each hit. A batch that fails is halved until the hit at fault stands alone, so this throws only
 * when the database is unavailable or a lock is taken.
 */
export async function writeBatch(deps: Dependencies, batch: Arrival[], onSent?: () => void): Promise<HitResult[]> {
  try {
    return await runPipeline(deps, batch, onSent);
  } catch (error) {
    if (isDatabaseUnavailable(error) || isLockTimeout(error)) throw error;
    if (batch.length === 1) {
      deps.log.error({ err: error }, 'a hit could not be stored');
      return [{ outcome: 'internal_error' }];
    }
    const middle = Math.ceil(batch.length / 2);
    const first = await writeBatch(deps, batch.slice(0, middle));
    return [...first, ...(await writeBatch(deps, batch.slice(middle)))];
  }
}

function writeWhenUnlocked(deps: Dependencies, batch: Arrival[]): Promise<HitResult[]> {
  return writeBatch(deps, batch).catch((error: unknown) =>
    isLockTimeout(error) ? writeWhenUnlocked(deps, batch) : Promise.reject(error),
  );
}

/** Takes recorded hits, in order of time, through the same steps as `POST /t`. */
export async function ingest(deps: Dependencies, arrivals: Arrival[]): Promise<HitResult[]> {
  const results: HitResult[] = [];
  for (const batch of chunk(arrivals, MAX_BATCH)) results.push(...(await writeWhenUnlocked(deps, batch)));
  return results;
}
