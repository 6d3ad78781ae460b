import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '../../../core/clock';
import { perServer, type Dependencies } from '../../../core/dependencies';
import type { LinkKey } from '../links';

const PASSES_AT_ONCE = 4;
const BURST_ENDS_AFTER = 3 * SECOND;
/** It leaves room for the pass itself within a second. */
const GAP_IN_A_BURST = 0.75 * SECOND;

const bursts = perServer(
  () => new LRUCache<string, { passes: number; lastAt: number }>({ max: 10_000, ttl: MINUTE, ttlAutopurge: true }),
);

/** Lets a lone block through at once. When passes follow each other closely, it waits for a batch to gather. */
export async function paceBurst(deps: Dependencies, { connectionId }: LinkKey): Promise<void> {
  const { passes = 0, lastAt = 0 } = bursts(deps).get(connectionId) ?? {};
  const quietFor = Math.abs(deps.clock.now().getTime() - lastAt);
  const inThisBurst = quietFor < BURST_ENDS_AFTER ? passes : 0;
  if (inThisBurst >= PASSES_AT_ONCE && quietFor < GAP_IN_A_BURST) await sleep(GAP_IN_A_BURST - quietFor);
  bursts(deps).set(connectionId, { passes: inThisBurst + 1, lastAt: deps.clock.now().getTime() });
}
