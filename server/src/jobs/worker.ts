import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import pg from 'pg';
import { SECOND } from '../clock';
import { CONNECTION_TIMEOUTS } from '../db/connect';
import type { Log } from '../log';
import type { Parts } from '../parts';
import type { Running } from '../subject';
import { beat, findLongHeld, markAlive } from './heartbeat';
import { LANES, type AnyJob, type Lane } from './job';
import { repeat } from './repeat';

// Jobs mostly wait on other services, so many run at once.
const JOBS_PER_LANE = 24;

function workerLogger(log: Log): Logger {
  return new Logger(() => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)));
}

function runnerOptions(parts: Parts, lane: Lane, jobs: AnyJob[]): RunnerOptions {
  return {
    noHandleSignals: true,
    logger: workerLogger(parts.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(parts, payload as never)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron, maxAttempts = 3 }) =>
        cron ? [{ task: name, match: cron, options: { maxAttempts, jobKey: name } }] : [],
      ),
    ),
    preset: {
      worker: {
        concurrentJobs: JOBS_PER_LANE,
        pollInterval: lane === 'blocks' ? 130 : 500,
        // With a local queue the lane polls once, not once for each worker. A larger one could take several jobs of
        // one named queue in a single fetch, and run them together.
        localQueue: { size: 1 },
        // Only in batches is a job's result written again after a lost connection. Otherwise that ends the process.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  };
}

/** Runs the jobs until stopped. A lane that dies with its database connection starts again. */
export function startWorker(parts: Parts, jobs: AnyJob[]): Running {
  const { db, log, settings } = parts;
  const warn = (error: Error): void => log.warn({ err: error }, 'job connection lost');
  const pgPool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    // Each lane listens on one connection, and all fetch through the last. A fetch locks every free named queue, so
    // lanes that fetched at once would pass over each other's jobs.
    max: LANES.length + 1,
    ...CONNECTION_TIMEOUTS,
  });
  pgPool.on('error', warn).on('connect', (client) => client.on('error', warn));

  const pools = new Map<string, { running: Set<string>; restart(): void }>();
  const lanes = LANES.map((lane) =>
    repeat(log, `the ${lane} lane`, SECOND, async (stopping) => {
      const events = new EventEmitter() as WorkerEvents;
      const running = new Set<string>();
      let poolId = '';
      events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
      events.on('job:start', ({ job }) => running.add(String(job.id)));
      events.on('job:complete', ({ job }) => running.delete(String(job.id)));
      const laneJobs = jobs.filter((job) => job.lane === lane);
      const runner = await run({ ...runnerOptions(parts, lane, laneJobs), pgPool, events });
      const stop = (): void => void runner.stop().catch(() => undefined);
      pools.set(poolId, { running, restart: stop });
      void markAlive(db, [poolId]).catch(warn);
      if (stopping.aborted) stop();
      stopping.addEventListener('abort', stop);
      await runner.promise.finally(() => {
        stopping.removeEventListener('abort', stop);
        pools.delete(poolId);
      });
    }),
  );
  const heartbeat = repeat(log, 'the heartbeat', 5 * SECOND, async () => {
    await beat(db, [...pools.keys()]);
    // When the answer to a fetch is lost, a live pool holds a job that it never got. Ending the pool frees the job.
    for (const { id, poolId } of await findLongHeld(db, [...pools.keys()])) {
      const pool = pools.get(poolId);
      if (pool && !pool.running.has(id) && pool.running.size < JOBS_PER_LANE) pool.restart();
    }
  });

  return {
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      await heartbeat.stop();
      await pgPool.end();
    },
  };
}
