import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { hitCounterOf } from '../collect/outcomes';

const TURN_MILLISECONDS = 50;
const REST_MILLISECONDS_PER_HIT = 5;
/** In turns. An import slows down, and never stops. */
const LONGEST_REST = 6;

/** Gives the pause between an import's steps. The more hits this process collects meanwhile, the longer it is. */
export function givingWayToHits(deps: Dependencies): () => Promise<void> {
  let turnBegan = performance.now();
  let hitsBefore: number | undefined;
  return async () => {
    const worked = performance.now() - turnBegan;
    await setImmediate();
    if (worked < TURN_MILLISECONDS) return;
    const hits = sumBy((await hitCounterOf(deps).get()).values, 'value');
    const rest = (hits - (hitsBefore ?? hits)) * REST_MILLISECONDS_PER_HIT;
    hitsBefore = hits;
    // A far longer turn was spent waiting for the sender.
    if (rest > 0) await sleep(Math.min(rest, LONGEST_REST * Math.min(worked, 4 * TURN_MILLISECONDS)));
    turnBegan = performance.now();
  };
}
