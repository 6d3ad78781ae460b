import type { Sequelize } from 'sequelize';
import { column } from '../db/column';
import { defineModel } from '../db/model';
import { databaseTime, execute, select } from '../db/sql';

const workerHeartbeats = defineModel('worker_heartbeats', {
  poolId: column.text.key(),
  seenAt: column.timestamp,
});

/** A time in the future was written before the clock was put back, so it is not recent either. */
const isRecent = (column: string): string =>
  `${column} between now() - interval '20 seconds' and now() + interval '20 seconds'`;

export async function markAlive(db: Sequelize, poolIds: string[]): Promise<void> {
  const seenAt = await databaseTime(db);
  const beats = poolIds.map((poolId) => ({ poolId, seenAt }));
  await workerHeartbeats(db).bulkCreate(beats, { updateOnDuplicate: ['seenAt'] });
}

export async function isAnyWorkerAlive(db: Sequelize): Promise<boolean> {
  return (await select(db, `select from worker_heartbeats where ${isRecent('seen_at')}`)).length > 0;
}

/** Left to itself, graphile-worker keeps a dead worker's jobs locked for four hours. */
export async function freeJobsOfDeadWorkers(db: Sequelize): Promise<void> {
  await execute(db, `delete from worker_heartbeats where not ${isRecent('seen_at')}`);
  await select(
    db,
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
       from graphile_worker.jobs
      where not ${isRecent('locked_at')} and locked_by not in (select pool_id from worker_heartbeats)
     having count(*) > 0`,
  );
}

/** Jobs that were queued while the clock ran fast keep the delay that they were meant to have. */
export async function rescheduleJobsFromTheFuture(db: Sequelize): Promise<void> {
  await select(
    db,
    `select graphile_worker.reschedule_jobs(array[id], run_at := now() + (run_at - updated_at))
       from graphile_worker.jobs where updated_at > now() + interval '1 minute'`,
  );
}

/** The jobs that these pools took so long ago that they must have begun them. */
export function findLongHeld(db: Sequelize, poolIds: string[]): Promise<{ id: string; poolId: string }[]> {
  return select(
    db,
    `select id::text, locked_by as "poolId" from graphile_worker.jobs
      where locked_by = any($poolIds::text[]) and not ${isRecent('locked_at')}`,
    { poolIds },
  );
}
