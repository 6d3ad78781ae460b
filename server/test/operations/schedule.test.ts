import { beforeEach, expect, test } from 'vitest';
import { select } from '../../src/core/db/sql';
import { markAlive } from '../../src/core/jobs/heartbeat';
import { enqueue } from '../../src/core/jobs/job';
import { enqueueScheduled } from '../../src/core/jobs/schedule';
import { rescheduleJobsFromTheFuture } from '../../src/core/jobs/timers';
import { examine } from '../../src/reporting/operations/doctor';
import { useStack } from '../support/use-stack';

const { deps } = await useStack();
const { db } = deps;
const yearly = { name: 'yearly', queue: 'bulk', cron: '0 0 1 1 *', run: async () => undefined } as const;
const nextNewYear = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 0));

const tick = () => Promise.all([enqueueScheduled(deps, [yearly]), enqueueScheduled(deps, [yearly])]);
const queued = () => select(db, 'select revision, run_at <= now() as due from graphile_worker.jobs');
const schedule = () => select(db, 'select due_at as "dueAt" from job_schedules');
const worker = async () => (await examine(deps)).find(({ name }) => name === 'worker');
const moveJobs = (by: string) =>
  db.query(`update graphile_worker._private_jobs set run_at = run_at + '${by}', updated_at = updated_at + '${by}'`);

beforeEach(() => db.query('delete from graphile_worker._private_jobs').then(tick));

test('a job whose time has come is queued once, however many processes look', async () => {
  expect(await queued()).toEqual([]);
  await db.query("update job_schedules set due_at = due_at - interval '1 year'");
  await tick();
  expect(await queued()).toEqual([{ revision: 0, due: true }]);
  expect(await schedule()).toEqual([{ dueAt: nextNewYear }]);
});

test('what was planned while the clock ran fast does not wait for the clock to catch up', async () => {
  await db.query("update job_schedules set due_at = due_at + interval '1 year'");
  await enqueue(deps, yearly, {});
  await moveJobs('3 hours');
  await Promise.all([tick(), rescheduleJobsFromTheFuture(db)]);
  expect(await schedule()).toEqual([{ dueAt: nextNewYear }]);
  expect(await queued()).toMatchObject([{ due: true }]);
});

test('the doctor reports a worker that is alive and gets nothing done', async () => {
  await markAlive(deps, ['pool']);
  expect(await worker()).toMatchObject({ level: 'ok' });
  await db.query("update job_schedules set due_at = date_trunc('minute', now()) - interval '5 minutes'");
  expect(await worker()).toMatchObject({ level: 'fault', text: expect.stringContaining('not being queued') });
  await tick();
  await moveJobs('-5 minutes');
  expect(await worker()).toMatchObject({ level: 'fault', text: expect.stringContaining('a job has waited') });
});
