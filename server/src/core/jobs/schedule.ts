import { Cron } from 'croner';
import { column } from '../db/column';
import { defineModel } from '../db/model';
import { databaseTime } from '../db/sql';
import type { Dependencies } from '../dependencies';
import { enqueue, type AnyJob } from './job';

const DEFAULT_ATTEMPTS = 3;

const jobSchedules = defineModel('job_schedules', {
  name: column.text.key(),
  dueAt: column.timestamp,
});

/**
 * Queues each scheduled job whose time has come, once across all processes. Its next time is always worked out from the
 * present, so a clock that is put back delays nothing. graphile-worker's own cron would wait for the clock to catch up.
 */
export async function enqueueScheduled(deps: Dependencies, jobs: AnyJob[]): Promise<void> {
  const { db } = deps;
  const stored = await jobSchedules(db).findAll({ raw: true });
  const now = await databaseTime(db);
  for (const job of jobs) {
    const next = job.cron && new Cron(job.cron, { utcOffset: 0 }).nextRun(now);
    if (!next) continue;
    const schedule = stored.find(({ name }) => name === job.name);
    if (!schedule) await jobSchedules(db).bulkCreate([{ name: job.name, dueAt: next }], { ignoreDuplicates: true });
    if (!schedule || schedule.dueAt.getTime() === next.getTime()) continue;
    await db.transaction(async (transaction) => {
      const { name, dueAt } = schedule;
      const [moved] = await jobSchedules(db).update({ dueAt: next }, { where: { name, dueAt }, transaction });
      if (moved === 0 || dueAt > now) return;
      await enqueue(deps, { maxAttempts: DEFAULT_ATTEMPTS, ...job }, {} as never, { key: 'scheduled', transaction });
    });
  }
  const gone = stored.map(({ name }) => name).filter((name) => !jobs.some((job) => job.name === name && job.cron));
  if (gone.length > 0) await jobSchedules(db).destroy({ where: { name: gone } });
}
