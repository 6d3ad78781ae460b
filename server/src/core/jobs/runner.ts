import { EventEmitter } from 'node:events';
import { Logger, run, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { SECOND } from '../clock';
import type { Dependencies } from '../dependencies';
import type { AnyJob, JobQueue } from './job';

// Jobs mostly wait on other services, so many run at once.
const JOBS_AT_ONCE = 24;
const STALLED_AFTER = 30 * SECOND;

/** graphile-worker's pool of workers for one job queue. */
export interface QueueRunner {
  poolId: string;
  ended: Promise<void>;
  stop(): void;
  /** It has room for a job, and has not managed to ask for one for a long time. */
  isStalled(): boolean;
  /** It has room for this job, which is locked in its name, and is not running it. */
  hasLost(jobId: string): boolean;
}

export async function startRunner(
  deps: Dependencies,
  pgPool: pg.Pool,
  queue: JobQueue,
  jobs: AnyJob[],
): Promise<QueueRunner> {
  const { log } = deps;
  const running = new Set<string>();
  let poolId = '';
  let lastActive = performance.now();
  const events = (new EventEmitter() as WorkerEvents)
    .on('pool:create', ({ workerPool }) => (poolId = workerPool.id))
    .on('localQueue:getJobs:complete', () => (lastActive = performance.now()))
    .on('job:start', ({ job }) => running.add(String(job.id)))
    .on('job:complete', ({ job }) => {
      running.delete(String(job.id));
      lastActive = performance.now();
    });

  const runner = await run({
    pgPool,
    events,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message))),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(deps, payload as never)])),
    parsedCronItems: [],
    preset: {
      worker: {
        concurrentJobs: JOBS_AT_ONCE,
        pollInterval: queue === 'blocks' ? 130 : 500,
        // With a local queue the pool polls once, not once for each worker. A larger one could take several jobs that
        // must run one at a time in a single fetch.
        localQueue: { size: 1 },
        // Only in batches is a job's result written again after a lost connection. Otherwise that ends the process.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  });
  const hasRoom = (): boolean => running.size < JOBS_AT_ONCE;
  return {
    poolId,
    ended: runner.promise,
    stop: () => void runner.stop().catch(() => undefined),
    isStalled: () => hasRoom() && performance.now() - lastActive > STALLED_AFTER,
    hasLost: (jobId) => hasRoom() && !running.has(jobId),
  };
}
