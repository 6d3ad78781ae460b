import { setImmediate as nextTurn } from 'node:timers/promises';
import { clamp } from 'lodash-es';
import { SECOND } from '../clock';
import type { Parts } from '../parts';
import { MAX_BATCH, storeHits } from './batch';
import type { EnrichedHit } from './enrich';
import { FairQueue } from './fair-queue';
import type { Outcome } from './outcomes';

const MAX_WAITING = 2500;
export const MAX_WAITING_PER_SITE = 1000;
const BATCH_TIMEOUT = 8 * SECOND;
const SMALLEST_SPLIT = 16;
/** The share of a batch's waiting that is for its lookups. So many senders are answered in time to fill it. */
const ANSWERED_EARLY = 0.4;
const LONGEST_HOLD = SECOND / 20;

interface Waiting {
  hit: EnrichedHit;
  answer(outcome: Outcome): void;
}

function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The database did not answer in time.')), BATCH_TIMEOUT);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Writes one batch at a time, and the hits that arrive meanwhile make up the next. A proxy sends a connection's next hit
 * only after the last one's answer, so under load the senders are kept in two like groups: one is answered, and its
 * next hits are read, while PostgreSQL writes the other's.
 */
class Lane {
  readonly queue = new FairQueue<Waiting>(MAX_WAITING, MAX_WAITING_PER_SITE);
  draining: Promise<void> | undefined;
  private readonly unanswered: [Waiting, Outcome][] = [];

  constructor(
    private readonly parts: Parts,
    /** Where hits go whose domain is locked. Without one, this lane waits for the lock. */
    private readonly detour?: Lane,
  ) {}

  add(waiting: Waiting): void {
    if (this.queue.add(waiting.hit.hit.site, waiting)) this.draining ??= this.drain();
    else waiting.answer('unavailable');
  }

  private async drain(): Promise<void> {
    await nextTurn();
    while (this.queue.size > 0) {
      const half = Math.ceil((this.queue.size + this.unanswered.length) / 2);
      await this.write(this.queue.take(clamp(half, SMALLEST_SPLIT, MAX_BATCH)));
    }
    this.answer();
    this.draining = undefined;
  }

  private answer(share = 1): void {
    for (const [{ answer }, outcome] of this.unanswered.splice(0, this.unanswered.length * share)) answer(outcome);
  }

  private async write(batch: Waiting[]): Promise<void> {
    const whenBusy = this.detour ? 'skip' : 'wait';
    const onWriting = (): unknown => setImmediate(() => this.answer());
    const holding = setTimeout(() => this.answer(), LONGEST_HOLD);
    this.answer(ANSWERED_EARLY);
    const hits = batch.map(({ hit }) => hit);
    try {
      const results = await inTime(storeHits(this.parts, hits, { whenBusy, onWriting }));
      this.answer();
      for (const waiting of batch) {
        const outcome = results.get(waiting.hit)?.outcome ?? 'internal_error';
        if (outcome === 'busy') this.detour?.add(waiting);
        else this.unanswered.push([waiting, outcome]);
      }
    } catch (error) {
      // The batch may have been committed all the same. Its resends then count as duplicates.
      this.parts.log.warn({ err: error }, 'hits turned away: database unavailable');
      for (const { answer } of [...batch, ...this.queue.take(Infinity)]) answer('unavailable');
    }
    clearTimeout(holding);
  }
}

export interface GroupCommit {
  /** Resolves once the hit is committed, or is known not to be answerable. Never rejects. */
  store(hit: EnrichedHit): Promise<Outcome>;
  countWaiting(): number;
  drain(): Promise<void>;
}

/** Hits of a locked domain wait in a lane of their own, so that they hold up no other domain's. */
export function createGroupCommit(parts: Parts): GroupCommit {
  const patient = new Lane(parts);
  const quick = new Lane(parts, patient);
  return {
    store: (hit) => new Promise((answer) => quick.add({ hit, answer })),
    countWaiting: () => quick.queue.size + patient.queue.size,
    async drain() {
      await quick.draining;
      await patient.draining;
    },
  };
}
