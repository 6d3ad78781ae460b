import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '../clock';
import { Pipeline } from '../db/pipeline';
import type { Parts } from '../parts';
import { storeHits } from './batch';
import type { WhenBusy } from './domains';
import type { EnrichedHit } from './enrich';
import { FairQueue } from './fair-queue';
import type { Outcome } from './outcomes';

const MAX_WAITING = 2500;
export const MAX_WAITING_PER_SITE = 1000;
const BATCH_TIMEOUT = 8 * SECOND;
export const LONGEST_REST = SECOND / 100;

export interface Waiting {
  hit: EnrichedHit;
  answer(outcome: Outcome): void;
  /** How often it has found its domain locked. */
  detours: number;
}

function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The database did not answer in time.')), BATCH_TIMEOUT);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Writes batch after batch on one connection. The hits that arrive meanwhile make up the next. */
export abstract class Lane {
  readonly queue = new FairQueue<Waiting>(MAX_WAITING, MAX_WAITING_PER_SITE);
  draining: Promise<void> | undefined;
  protected abstract readonly whenBusy: WhenBusy;
  private pipeline: Pipeline;

  constructor(
    private readonly parts: Parts,
    protected readonly toOtherLane: (waiting: Waiting) => void,
  ) {
    this.pipeline = new Pipeline(parts.db);
  }

  add(waiting: Waiting): void {
    if (this.queue.add(waiting.hit.hit.site, waiting)) this.draining ??= this.drain();
    else waiting.answer('unavailable');
  }

  /** Begins a batch, and resolves when the next may begin. */
  protected abstract step(): Promise<void>;

  private async drain(): Promise<void> {
    await nextTurn();
    while (this.queue.size > 0) await this.step();
    this.draining = undefined;
  }

  /** Resolves once each hit has its answer, or is in the other lane. */
  protected async write(batch: Waiting[], onWriting?: () => void): Promise<void> {
    const { pipeline, whenBusy } = this;
    const hits = batch.map(({ hit }) => hit);
    try {
      const results = await inTime(storeHits(this.parts, hits, { pipeline, whenBusy, onWriting }));
      for (const waiting of batch) {
        const outcome = results.get(waiting.hit)?.outcome ?? 'internal_error';
        if (outcome === 'busy') this.toOtherLane({ ...waiting, detours: waiting.detours + 1 });
        else waiting.answer(outcome);
      }
    } catch (error) {
      // Its connection may have stalled.
      this.pipeline = new Pipeline(this.parts.db);
      // The batch may have been committed all the same. Its resends then count as duplicates.
      this.parts.log.warn({ err: error }, 'hits turned away: database unavailable');
      for (const { answer } of [...batch, ...this.queue.take(Infinity)]) answer('unavailable');
    }
  }
}
