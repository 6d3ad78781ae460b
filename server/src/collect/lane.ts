import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { clamp, partition } from 'lodash-es';
import { SECOND } from '../clock';
import { Pipeline } from '../db/pipeline';
import type { Parts } from '../parts';
import { MAX_BATCH, storeHits } from './batch';
import type { WhenBusy } from './domains';
import type { EnrichedHit } from './enrich';
import { FairQueue } from './fair-queue';
import type { Outcome } from './outcomes';

const MAX_WAITING = 2500;
export const MAX_WAITING_PER_SITE = 1000;
const BATCH_TIMEOUT = 8 * SECOND;
const SMALLEST_SPLIT = 16;
const ANSWERS_PER_TURN = 4;
/** The next batch does not wait for a commit once it is nearly as large. */
const NEARLY = 0.9;
/** Such a batch gets its locks ahead of whoever waits for them, so this often the next one does wait, and leaves a gap. */
const GAP_EVERY = SECOND / 10;
const LONGEST_REST = SECOND / 100;

interface Waiting {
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

/**
 * Writes one batch at a time, and the hits that arrive meanwhile make up the next. A proxy sends a connection's next hit
 * only after the last one's answer, so under load the senders are kept in two like groups: one is answered, and its
 * next hits are read, while PostgreSQL writes the other's.
 */
export class Lane {
  readonly queue = new FairQueue<Waiting>(MAX_WAITING, MAX_WAITING_PER_SITE);
  draining: Promise<void> | undefined;
  private pipeline: Pipeline;
  private beingWritten = 0;
  private readonly unanswered: [Waiting, Outcome][] = [];
  private onQueued: (() => void) | undefined;

  constructor(
    private readonly parts: Parts,
    private readonly whenBusy: WhenBusy,
    private readonly toOtherLane: (waiting: Waiting) => void,
  ) {
    this.pipeline = new Pipeline(parts.db);
  }

  add(waiting: Waiting): void {
    if (!this.queue.add(waiting.hit.hit.site, waiting)) return waiting.answer('unavailable');
    this.draining ??= this.drain();
    this.onQueued?.();
  }

  private async drain(): Promise<void> {
    await nextTurn();
    let earlier: Promise<void> | undefined;
    let gapDue = 0;
    while (this.queue.size > 0) {
      const half = Math.ceil((this.queue.size + this.beingWritten + this.unanswered.length) / 2);
      const batch = this.queue.take(clamp(half, SMALLEST_SPLIT, MAX_BATCH));
      const began = performance.now();
      const writing = this.write(batch);
      await earlier;
      await Promise.race([writing, this.untilQueued(Math.max(NEARLY * batch.length, SMALLEST_SPLIT))]);
      if (this.whenBusy === 'wait' || performance.now() >= gapDue) {
        await writing;
        gapDue = performance.now() + GAP_EVERY;
      }
      if (this.whenBusy === 'wait') await this.sendBack();
      await this.gather(performance.now() - began);
      earlier = writing;
    }
    this.answer();
    this.draining = this.onQueued = undefined;
  }

  /** Batches of a few hits, back to back, would take all of the process's time at a fraction of its top rate. */
  private async gather(lastBatchTook: number): Promise<void> {
    if (this.queue.size === 0 || this.queue.size >= SMALLEST_SPLIT) return;
    await Promise.race([sleep(Math.min(lastBatchTook, LONGEST_REST)), this.untilQueued(SMALLEST_SPLIT)]);
  }

  /** The lock that these hits met may have been this lane's own, and a busy domain would otherwise never leave it. */
  private async sendBack(): Promise<void> {
    const [staying, leaving] = partition(this.queue.take(MAX_BATCH), ({ detours }) => detours > 1);
    for (const waiting of staying) this.add(waiting);
    for (const waiting of leaving) this.toOtherLane(waiting);
    // The other lane must get to the lock first.
    if (leaving.length > 0) await sleep(LONGEST_REST);
  }

  private untilQueued(count: number): Promise<void> {
    return new Promise((resolve) => {
      this.onQueued = () => this.queue.size >= count && resolve();
      this.onQueued();
    });
  }

  private answer(count = Infinity): void {
    for (const [{ answer }, outcome] of this.unanswered.splice(0, count)) answer(outcome);
  }

  /** Fills the wait for the next batch's lookups with work in small pieces, which do not hold that batch up. */
  private async answerSlowly(): Promise<void> {
    while (this.unanswered.length > 0) {
      await nextTurn();
      this.answer(ANSWERS_PER_TURN);
    }
  }

  private async write(batch: Waiting[]): Promise<void> {
    const { pipeline, whenBusy } = this;
    const onWriting = (): unknown => setImmediate(() => this.answer());
    const hits = batch.map(({ hit }) => hit);
    this.beingWritten += batch.length;
    try {
      const results = await inTime(storeHits(this.parts, hits, { pipeline, whenBusy, onWriting }));
      this.answer();
      for (const waiting of batch) {
        const outcome = results.get(waiting.hit)?.outcome ?? 'internal_error';
        if (outcome === 'busy') this.toOtherLane({ ...waiting, detours: waiting.detours + 1 });
        else this.unanswered.push([waiting, outcome]);
      }
      void this.answerSlowly();
    } catch (error) {
      // Its connection may have stalled.
      this.pipeline = new Pipeline(this.parts.db);
      // The batch may have been committed all the same. Its resends then count as duplicates.
      this.parts.log.warn({ err: error }, 'hits turned away: database unavailable');
      for (const { answer } of [...batch, ...this.queue.take(Infinity)]) answer('unavailable');
    }
    this.beingWritten -= batch.length;
  }
}
