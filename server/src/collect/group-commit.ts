import type { Parts } from '../parts';
import type { EnrichedHit } from './enrich';
import { Lane } from './lane';
import type { Outcome } from './outcomes';

export interface GroupCommit {
  /** Resolves once the hit is committed, or is known not to be answerable. Never rejects. */
  store(hit: EnrichedHit): Promise<Outcome>;
  countWaiting(): number;
  drain(): Promise<void>;
}

/** Hits of a locked domain wait in a lane of their own, so that they hold up no other domain's. */
export function createGroupCommit(parts: Parts): GroupCommit {
  const patient: Lane = new Lane(parts, 'wait', (waiting) => quick.add(waiting));
  const quick = new Lane(parts, 'skip', (waiting) => patient.add(waiting));
  return {
    store: (hit) => new Promise((answer) => quick.add({ hit, answer, detours: 0 })),
    countWaiting: () => quick.queue.size + patient.queue.size,
    async drain() {
      while (quick.draining ?? patient.draining) await Promise.all([quick.draining, patient.draining]);
    },
  };
}
