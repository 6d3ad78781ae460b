import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { clamp, partition, uniq } from 'lodash-es';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { findLockedSites } from '../../accounts/domains/model';
import { SECOND } from '../../core/clock';
import { isLockTimeout } from '../../core/db/availability';
import { isOnCitus } from '../../core/db/store-planning';
import type { Dependencies } from '../../core/dependencies';
import type { Arrival } from './arrival';
import { FairQueue } from './fair-queue';
import { MAX_BATCH, writeBatch } from './ingest';
import type { HitResult } from './outcomes';
import type { BatchOptions } from './pipeline';

const MAX_WAITING = 5000;
export const MAX_WAITING_PER_SITE = 1000;
const LONGEST_WAIT = 8 * SECOND;
/** Below this many hits a batch's statements cost more than its hits, so it waits a moment for more. */
const SMALL_BATCH = 16;
const GATHER_TIME = 3;
const LOCK_WAIT = { together: 100, apart: SECOND };
const UNAVAILABLE: HitResult = { outcome: 'unavailable' };

interface Waiting {
  arrival: Arrival;
  deadline: number;
  answer(result: HitResult): void;
}

const siteOf = ({ arrival }: Waiting): string => arrival.hit.site;

/** Group commit: the hits that arrive while one batch is being written make up the next. */
export class BatchWriter {
  readonly queue = new FairQueue(siteOf, MAX_WAITING, MAX_WAITING_PER_SITE);
  private readonly unanswered = new Set<Promise<HitResult>>();
  /** The sites that wait for a lock take turns on two connections. */
  private readonly apart = pLimit(2);
  private isDraining = false;
  private previous = { size: 0, written: Promise.resolve() };

  constructor(private readonly deps: Dependencies) {}

  /** Resolves once the hit is committed or refused. Never rejects. */
  store(arrival: Arrival): Promise<HitResult> {
    const result = new Promise<HitResult>((answer) => {
      if (this.queue.add({ arrival, answer, deadline: performance.now() + LONGEST_WAIT })) void this.drain();
      else answer(UNAVAILABLE);
    });
    this.unanswered.add(result);
    void result.then(() => this.unanswered.delete(result));
    return result;
  }

  async finish(): Promise<void> {
    await Promise.all(this.unanswered);
  }

  private async drain(): Promise<void> {
    if (this.isDraining) return;
    this.isDraining = true;
    await nextTurn();
    while (this.queue.ready > 0) await (isOnCitus(this.deps.db) ? this.writeAll() : this.startHalf());
    this.isDraining = false;
  }

  /** Splits the waiting senders into two like groups, so that Node serves one while PostgreSQL writes the other. */
  private async startHalf(): Promise<void> {
    const { size, written } = this.previous;
    const batch = this.queue.take(clamp(Math.ceil((this.queue.ready + size) / 2), SMALL_BATCH, MAX_BATCH));
    await new Promise<void>((onSent) => {
      this.previous = { size: batch.length, written: this.writeTogether(batch, written, onSent).then(onSent) };
    });
    await nextTurn();
    if (this.queue.ready < SMALL_BATCH) await this.previous.written;
    if (this.queue.ready > 0 && this.queue.ready < SMALL_BATCH) await sleep(GATHER_TIME);
  }

  /** On Citus a batch's statements cost far more than its hits, so the next one waits while hits keep coming. */
  private async writeAll(): Promise<void> {
    const batch = this.queue.take(MAX_BATCH);
    if (!(await this.write(batch, { lockWait: LOCK_WAIT.together }))) this.setApart(batch.map(siteOf));
    for (let waited = 0, gathered = -1; waited <= GATHER_TIME && this.queue.ready > gathered; waited++) {
      gathered = this.queue.ready;
      await sleep(1);
      await nextTurn();
    }
  }

  /** A site whose domain turns out to be locked is set apart, so that it holds up no other. */
  private async writeTogether(batch: Waiting[], previousWritten: Promise<void>, onSent: () => void): Promise<void> {
    if (await this.write(batch, { lockWait: LOCK_WAIT.together, onSent })) return;
    // The lock may have been the previous batch's own.
    await previousWritten;
    // Should this fail, so will the next batch, whose hits are then answered.
    this.setApart(await findLockedSites(this.deps.db, uniq(batch.map(siteOf))).catch(() => []));
    void this.drain();
  }

  private setApart(sites: string[]): void {
    for (const site of sites) if (!this.queue.paused.has(site)) void this.writeApart(site);
  }

  private async writeApart(site: string): Promise<void> {
    this.queue.paused.add(site);
    while (!(await this.apart(() => this.write(this.queue.takeLine(site), { lockWait: LOCK_WAIT.apart }))));
    this.queue.paused.delete(site);
    await this.drain();
  }

  /** Answers the hits. If a lock is taken, it puts them back in the queue and gives false. */
  private async write(taken: Waiting[], options: BatchOptions): Promise<boolean> {
    const now = performance.now();
    const [batch, overdue] = partition(taken, ({ deadline }) => deadline > now);
    for (const { answer } of overdue) answer(UNAVAILABLE);
    try {
      const arrivals = batch.map(({ arrival }) => arrival);
      const results = await pTimeout(writeBatch(this.deps, arrivals, options), { milliseconds: LONGEST_WAIT });
      results.forEach((result, index) => batch[index]?.answer(result));
    } catch (error) {
      if (isLockTimeout(error)) {
        this.queue.putBack(batch);
        return false;
      }
      // The batch may have been committed all the same. Its resends then count as duplicates.
      this.deps.log.warn({ err: error }, 'hits turned away: database unavailable');
      for (const { answer } of batch) answer(UNAVAILABLE);
    }
    return true;
  }
}
