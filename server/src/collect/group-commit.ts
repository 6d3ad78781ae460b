import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '../clock';
import type { Parts } from '../parts';
import { MAX_BATCH, storeHits } from './batch';
import type { WhenBusy } from './domains';
import type { EnrichedHit } from './enrich';
import { FairQueue } from './fair-queue';
import type { Outcome } from './outcomes';

const MAX_WAITING = 2500;
export const MAX_WAITING_PER_SITE = 1000;
const BATCH_TIMEOUT = 8 * SECOND;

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

/** Writes one batch at a time. The hits that arrive meanwhile make up the next. */
class Lane {
  readonly queue = new FairQueue<Waiting>(MAX_WAITING, MAX_WAITING_PER_SITE);
  draining: Promise<void> | undefined;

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
    while (this.queue.size > 0) await this.write(this.queue.take(MAX_BATCH));
    this.draining = undefined;
  }

  private async write(batch: Waiting[]): Promise<void> {
    const whenBusy: WhenBusy = this.detour ? 'skip' : 'wait';
    const hits = batch.map(({ hit }) => hit);
    try {
      const results = await inTime(storeHits(this.parts, hits, whenBusy));
      for (const waiting of batch) {
        const outcome = results.get(waiting.hit)?.outcome ?? 'internal_error';
        if (outcome === 'busy') this.detour?.add(waiting);
        else waiting.answer(outcome);
      }
    } catch (error) {
      // The batch may have been committed all the same. Its resends then count as duplicates.
      this.parts.log.warn({ err: error }, 'hits turned away: database unavailable');
      for (const { answer } of [...batch, ...this.queue.take(Infinity)]) answer('unavailable');
    }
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
