import type { Transaction } from 'sequelize';
import { select } from '../db/sql';
import type { Dependencies } from '../dependencies';

/** Each job queue has workers of its own, so that slow reports or a hanging mail server never hold up a block. */
export const JOB_QUEUES = ['blocks', 'prompt', 'push', 'mail', 'webhooks', 'bulk'] as const;
export type JobQueue = (typeof JOB_QUEUES)[number];

/** A job may run twice, as after a crash. Its payload holds ids, and never personal data or secrets. */
export interface Job<Payload extends object = Record<string, never>> {
  name: string;
  queue: JobQueue;
  /** A crontab pattern in UTC, for a job without a payload. */
  cron?: string;
  /** How often a run that throws is tried, with growing pauses. */
  maxAttempts?: number;
  run(deps: Dependencies, payload: Payload): Promise<void>;
}
export type AnyJob = Job<never>;

export function scheduledJob(name: string, cron: string, run: Job['run']): Job {
  return { name, queue: 'bulk', cron, run };
}

export interface EnqueueOptions {
  transaction?: Transaction;
  /** Waiting runs with one key merge. Delayed ones merge only with each other, and the newest time wins. */
  key?: string;
  /** Jobs with the same name here run one at a time, across all processes. */
  serial?: string;
  runAt?: Date;
}

export type Timing = Pick<EnqueueOptions, 'transaction' | 'runAt'>;

const storedKey = (name: string, key: string, runAt?: Date): string => `${name}:${key}${runAt ? ':later' : ''}`;

export async function enqueue<Payload extends object>(
  { db }: Dependencies,
  job: Pick<Job<Payload>, 'name' | 'maxAttempts' | 'run'>,
  payload: NoInfer<Payload>,
  { transaction, key, serial, runAt }: EnqueueOptions = {},
): Promise<void> {
  const bind = {
    name: job.name,
    payload: JSON.stringify(payload),
    serial: serial ?? null,
    runAt: runAt ?? null,
    maxAttempts: job.maxAttempts ?? null,
    key: key === undefined ? null : storedKey(job.name, key, runAt),
  };
  // A serial name outlives its jobs, so only a hash of it is stored.
  const sql = `select id from graphile_worker.add_job($name, $payload::json, md5($serial), $runAt::timestamptz,
    $maxAttempts::integer, $key)`;
  // add_job adds nothing when a worker takes the job with this key in the same instant.
  for (let added = false; !added;) {
    const [row] = await select<{ id: number | null }>(db, sql, bind, transaction);
    added = row?.id != null;
  }
}

/** Whether a run that was queued with this key, and without a delay, is waiting or under way. */
export async function isUnfinished({ db }: Dependencies, job: Pick<AnyJob, 'name'>, key: string): Promise<boolean> {
  const bind = { key: storedKey(job.name, key) };
  return (await select(db, 'select from graphile_worker.jobs where key = $key', bind)).length > 0;
}
