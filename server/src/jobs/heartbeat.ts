import type { Sequelize } from 'sequelize';
import { execute, select } from '../db/sql';

const SILENT_FOR = '20 seconds';

export async function markAlive(db: Sequelize, poolIds: string[]): Promise<void> {
  await execute(
    db,
    `insert into worker_heartbeats select unnest($poolIds::text[]), now()
     on conflict (pool_id) do update set seen_at = now()`,
    { poolIds },
  );
}

/**
 * Marks these worker pools alive, and frees the jobs of pools that have gone silent.
 * Left to itself, graphile-worker keeps a dead worker's locks for four hours.
 */
export async function beat(db: Sequelize, poolIds: string[]): Promise<void> {
  await markAlive(db, poolIds);
  await execute(db, `delete from worker_heartbeats where seen_at < now() - interval '${SILENT_FOR}'`);
  await select(
    db,
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
       from graphile_worker.jobs
      where locked_at < now() - interval '${SILENT_FOR}'
        and locked_by not in (select pool_id from worker_heartbeats)
     having count(*) > 0`,
  );
}

/** The jobs that these pools took so long ago that they must have begun them. */
export function findLongHeld(db: Sequelize, poolIds: string[]): Promise<{ id: string; poolId: string }[]> {
  return select(
    db,
    `select id::text, locked_by as "poolId" from graphile_worker.jobs
      where locked_by = any($poolIds::text[]) and locked_at < now() - interval '${SILENT_FOR}'`,
    { poolIds },
  );
}
