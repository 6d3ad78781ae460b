import { setTimeout as sleep } from 'node:timers/promises';
import { clamp } from 'lodash-es';
import { SECOND } from '../clock';
import type { Parts } from '../parts';
import { MAX_BATCH } from './batch';
import { Lane, LONGEST_REST, type Waiting } from './lane';

/** Below this many hits, a batch's statements cost more than its hits. */
const SMALL_BATCH = 16;
/** The next batch does not wait for a commit once it is nearly as large. */
const NEARLY = 0.9;
/** Such a batch gets its locks ahead of whoever waits for them, so this often the next one does wait, and leaves a gap. */
const GAP_EVERY = SECOND / 10;
const LONGEST_JUDGING = SECOND / 10;

/** Takes every hit first, and passes on those whose domain someone else has locked. */
export class QuickLane extends Lane {
  protected readonly whenBusy = 'skip';
  /** Resolves once the latest batch has gone to be written, or has taken too long to. */
  judged: Promise<void> = Promise.resolve();
  private written: Promise<void> | undefined;
  private latestSize = 0;
  private gapDue = 0;
  private onQueued: (() => void) | undefined;

  constructor(
    parts: Parts,
    toOtherLane: (waiting: Waiting) => void,
    private readonly countAllSenders: () => number,
  ) {
    super(parts, toOtherLane);
  }

  get senders(): number {
    return this.queue.size + this.latestSize;
  }

  override add(waiting: Waiting): void {
    super.add(waiting);
    this.onQueued?.();
  }

  protected async step(): Promise<void> {
    // A proxy sends a connection's next hit only after the last one's answer. With the senders in two like groups, one
    // is answered and read again while PostgreSQL works for the other.
    const batch = this.queue.take(clamp(Math.ceil(this.countAllSenders() / 2), SMALL_BATCH, MAX_BATCH));
    this.latestSize = batch.length;
    const [began, earlier] = [performance.now(), this.written];
    this.begin(batch);
    await earlier;
    await this.overlap(batch.length);
    await this.gather(performance.now() - began);
    if (this.queue.size === 0) this.latestSize = 0;
  }

  private begin(batch: Waiting[]): void {
    this.judged = new Promise((markJudged) => {
      // A batch that stalls or fails never gets as far as writing.
      setTimeout(markJudged, LONGEST_JUDGING).unref();
      this.written = this.write(batch, markJudged).then(markJudged);
    });
  }

  private async overlap(size: number): Promise<void> {
    await Promise.race([this.written, this.untilQueued(Math.max(NEARLY * size, SMALL_BATCH))]);
    if (performance.now() < this.gapDue) return;
    await this.written;
    this.gapDue = performance.now() + GAP_EVERY;
  }

  /** Batches of a few hits, back to back, would take all of the process's time at a fraction of its top rate. */
  private async gather(lastBatchTook: number): Promise<void> {
    if (this.queue.size === 0 || this.queue.size >= SMALL_BATCH) return;
    await Promise.race([sleep(Math.min(lastBatchTook, LONGEST_REST)), this.untilQueued(SMALL_BATCH)]);
  }

  private untilQueued(count: number): Promise<void> {
    return new Promise((resolve) => {
      this.onQueued = () => this.queue.size >= count && resolve();
      this.onQueued();
    });
  }
}
