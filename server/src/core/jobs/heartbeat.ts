import type { Sequelize } from 'sequelize';
import { CLOCK_SLACK } from '../clock';
import { column } from '../db/column';
import { defineModel } from '../db/model';
import { databaseTime, select } from '../db/sql';
import type { Dependencies } from '../dependencies';
import { putTimersBack } from './timers';

const workerHeartbeats = defineModel('worker_heartbeats', {
  poolId: column.text.key(),
  seenAt: column.timestamp,
  /** The same instant by the worker's own clock. */
  clockAt: column.timestamp.nullable(),
});

/** A time in the future was written before the clock was put back, so it is not recent either. */
const isRecent = (column: string): string =>
  `${column} between now() - interval '20 seconds' and now() + interval '20 seconds'`;

/** Replaces these pools' heartbeats, and deletes those of dead workers. One that is ahead shows a corrected clock. */
export async function markAlive(deps: Dependencies, poolIds: string[]): Promise<void> {
  const { db, clock } = deps;
  const seenAt = await databaseTime(db);
  await db.transaction(async (transaction) => {
    const sql = `delete from worker_heartbeats where pool_id = any($poolIds::text[]) or not ${isRecent('seen_at')}
                 returning clock_at as "clockAt"`;
    const previous = await select<{ clockAt: Date | null }>(db, sql, { poolIds }, transaction);
    const putBackBy = Math.max(...previous.map(({ clockAt }) => Number(clockAt))) - clock.now().getTime();
    if (putBackBy > CLOCK_SLACK) await putTimersBack(deps, putBackBy, transaction);
    const beats = poolIds.map((poolId) => ({ poolId, seenAt, clockAt: clock.now() }));
    await workerHeartbeats(db).bulkCreate(beats, { ignoreDuplicates: true, transaction });
  });
}

export async function isAnyWorkerAlive(db: Sequelize): Promise<boolean> {
  return (await select(db, `select from worker_heartbeats where ${isRecent('seen_at')}`)).length > 0;
}

/** Left to itself, graphile-worker keeps a dead worker's jobs locked for four hours. */
export async function freeJobsOfDeadWorkers(db: Sequelize): Promise<void> {
  await select(
    db,
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
       from graphile_worker.jobs
      where not ${isRecent('locked_at')} and locked_by not in (select pool_id from worker_heartbeats)
     having count(*) > 0`,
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
