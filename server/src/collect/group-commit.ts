import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Parts } from '../parts';
import type { EnrichedHit } from './enrich';
import type { Outcome } from './outcomes';
import { PatientLane } from './patient-lane';
import { QuickLane } from './quick-lane';

export interface GroupCommit {
  /**
   * Resolves when the hits that have come in should be read: while PostgreSQL writes, so that they hold up no batch, and
   * all together, which runs far faster than a few at a time.
   */
  turnToRead(): Promise<void>;
  /** Resolves once the hit is committed, or is known not to be answerable. Never rejects. */
  store(hit: EnrichedHit): Promise<Outcome>;
  countWaiting(): number;
  drain(): Promise<void>;
}

export function createGroupCommit(parts: Parts): GroupCommit {
  const patient: PatientLane = new PatientLane(parts, (waiting) => quick.add(waiting));
  const quick = new QuickLane(parts, (waiting) => patient.add(waiting));
  let turn: Promise<void> | undefined;
  async function awaitTurn(): Promise<void> {
    await quick.judged;
    await nextTurn();
    turn = undefined;
  }
  return {
    turnToRead: () => (turn ??= awaitTurn()),
    store: (hit) => new Promise((answer) => quick.add({ hit, answer, detours: 0 })),
    countWaiting: () => quick.queue.size + patient.queue.size,
    async drain() {
      // A sender who did not wait for the answer has left a hit that is still to be read.
      await turn?.then(nextTurn);
      while (quick.draining ?? patient.draining) await Promise.all([quick.draining, patient.draining]);
    },
  };
}
