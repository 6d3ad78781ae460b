import { SECOND } from '../clock';
import { connectPool } from '../db/connect';
import type { Dependencies } from '../dependencies';
import type { Running } from '../module';
import { repeat } from '../repeat';
import { hasRole, type Settings } from '../settings';
import { findLongHeld, freeJobsOfDeadWorkers, markAlive } from './heartbeat';
import { JOB_QUEUES, type AnyJob, type JobQueue } from './job';
import { startRunner, type QueueRunner } from './runner';
import { enqueueScheduled } from './schedule';
import { rescheduleJobsFromTheFuture } from './timers';

const TICK = 5 * SECOND;
// Each runner listens on one connection, and all fetch through the last. A fetch locks every free serial queue, so
// runners that fetched at once would pass over each other's jobs.
const WORKER_CONNECTIONS = JOB_QUEUES.length + 1;

/** The most that a server with these settings holds at once. */
export const connectionsOfServer = (settings: Settings): number =>
  settings.DATABASE_POOL_SIZE + (hasRole(settings, 'worker') ? WORKER_CONNECTIONS : 0);

/** Runs the jobs and their schedules until stopped. A queue's runner that dies or stalls is replaced. */
export function startWorker(deps: Dependencies, jobs: AnyJob[]): Running {
  const { db, log, settings } = deps;
  const warn = (error: Error): void => log.warn({ err: error }, 'job connection lost');
  const pgPool = connectPool(settings.DATABASE_URL, WORKER_CONNECTIONS);
  pgPool.on('error', warn).on('connect', (client) => client.on('error', warn));
  const runners = new Map<string, QueueRunner>();

  async function runQueue(queue: JobQueue, stopping: AbortSignal): Promise<void> {
    const itsJobs = jobs.filter((job) => job.queue === queue);
    const runner = await startRunner(deps, pgPool, queue, itsJobs);
    runners.set(runner.poolId, runner);
    void markAlive(deps, [runner.poolId]).catch(warn);
    if (stopping.aborted) runner.stop();
    stopping.addEventListener('abort', runner.stop);
    await runner.ended.finally(() => {
      stopping.removeEventListener('abort', runner.stop);
      runners.delete(runner.poolId);
    });
  }

  async function beat(): Promise<void> {
    await markAlive(deps, [...runners.keys()]);
    await freeJobsOfDeadWorkers(db);
    await rescheduleJobsFromTheFuture(db);
    // When the answer to a fetch is lost, a live runner holds a job that it never got. Ending the runner frees the job.
    const held = await findLongHeld(db, [...runners.keys()]);
    for (const runner of runners.values()) {
      const hasLostJob = held.some(({ id, poolId }) => poolId === runner.poolId && runner.hasLost(id));
      if (hasLostJob || runner.isStalled()) runner.stop();
    }
  }

  const loops = [
    ...JOB_QUEUES.map((queue) => repeat(log, `the ${queue} queue`, SECOND, (stopping) => runQueue(queue, stopping))),
    repeat(log, 'the schedule', TICK, () => enqueueScheduled(deps, jobs)),
  ];
  const heartbeat = repeat(log, 'the heartbeat', TICK, beat);

  return {
    async checkReady() {
      if ([...runners.values()].some((runner) => runner.isStalled())) throw new Error('The worker cannot fetch jobs');
    },
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
      await heartbeat.stop();
      await pgPool.end();
    },
  };
}
