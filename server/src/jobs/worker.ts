import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import pg from 'pg';
import { SECOND } from '../clock';
import { CONNECTION_TIMEOUTS } from '../db/connect';
import type { Log } from '../log';
import type { Parts } from '../parts';
import type { Running } from '../subject';
import { beat } from './heartbeat';
import { LANES, type AnyJob } from './job';
import { repeat } from './repeat';

// Jobs mostly wait on other services, so many run at once.
const JOBS_PER_LANE = 24;

function workerLogger(log: Log): Logger {
  return new Logger(() => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)));
}

function runnerOptions(parts: Parts, jobs: AnyJob[]): RunnerOptions {
  return {
    noHandleSignals: true,
    logger: workerLogger(parts.log),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(parts, payload as never)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron, maxAttempts = 3 }) =>
        cron ? [{ task: name, match: cron, options: { maxAttempts, jobKey: name } }] : [],
      ),
    ),
    // With a local queue the lane polls once, not once for each worker. A larger one could take several jobs of one
    // named queue in a single fetch, and run them together.
    preset: { worker: { concurrentJobs: JOBS_PER_LANE, pollInterval: 500, localQueue: { size: 1 } } },
  };
}

/** Runs the jobs until stopped. A lane that dies with its database connection starts again. */
export function startWorker(parts: Parts, jobs: AnyJob[]): Running {
  const { db, log, settings } = parts;
  const warn = (error: Error): void => log.warn({ err: error }, 'job connection lost');
  const pgPool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: LANES.length + 2,
    ...CONNECTION_TIMEOUTS,
  });
  pgPool.on('error', warn).on('connect', (client) => client.on('error', warn));

  const poolIds = new Map<string, string>();
  const lanes = LANES.map((lane) =>
    repeat(log, `the ${lane} lane`, SECOND, async (stopping) => {
      const events = new EventEmitter() as WorkerEvents;
      events.on('pool:create', ({ workerPool }) => poolIds.set(lane, workerPool.id));
      const laneJobs = jobs.filter((job) => job.lane === lane);
      const runner = await run({ ...runnerOptions(parts, laneJobs), pgPool, events });
      const stop = (): void => void runner.stop().catch(() => undefined);
      if (stopping.aborted) stop();
      stopping.addEventListener('abort', stop);
      await runner.promise.finally(() => {
        stopping.removeEventListener('abort', stop);
        poolIds.delete(lane);
      });
    }),
  );
  const heartbeat = repeat(log, 'the heartbeat', 5 * SECOND, () => beat(db, [...poolIds.values()]));

  return {
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      await heartbeat.stop();
      await pgPool.end();
    },
  };
}
