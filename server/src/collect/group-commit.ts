import { setImmediate as nextTurn } from 'node:timers/promises';
import { sumBy, times } from 'lodash-es';
import { hashOf } from '../hash';
import type { Parts } from '../parts';
import type { EnrichedHit } from './enrich';
import type { Waiting } from './lane';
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

/** Over many sites a hit touches more pages, and one PostgreSQL process is then slower than Node. */
const QUICK_LANES = 2;
export const laneNumberOf = (site: string): number => hashOf(site) % QUICK_LANES;

export function createGroupCommit(parts: Parts): GroupCommit {
  const toQuickLane = (waiting: Waiting): void => (quick[laneNumberOf(waiting.hit.hit.site)] as QuickLane).add(waiting);
  const countSenders = (): number => sumBy(quick, (lane) => lane.senders);
  const patient = new PatientLane(parts, toQuickLane);
  const quick = times(QUICK_LANES, () => new QuickLane(parts, (waiting) => patient.add(waiting), countSenders));
  const lanes = [...quick, patient];

  let turn: Promise<void> | undefined;
  async function awaitTurn(): Promise<void> {
    const busy = quick.filter(({ draining }) => draining);
    if (busy.length > 0) await Promise.race(busy.map(({ judged }) => judged));
    await nextTurn();
    turn = undefined;
  }

  return {
    turnToRead: () => (turn ??= awaitTurn()),
    store: (hit) => new Promise((answer) => toQuickLane({ hit, answer, detours: 0 })),
    countWaiting: () => sumBy(lanes, ({ queue }) => queue.size),
    async drain() {
      // A sender who did not wait for the answer has left a hit that is still to be read.
      await turn?.then(nextTurn);
      while (lanes.some(({ draining }) => draining)) for (const lane of lanes) await lane.draining;
    },
  };
}
