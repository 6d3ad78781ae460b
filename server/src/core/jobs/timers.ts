import type { Sequelize, Transaction } from 'sequelize';
import { ALL_MODELS } from '../db/model';
import { execute, select } from '../db/sql';
import type { Dependencies } from '../dependencies';

const WRITTEN_IN_THE_FUTURE = "updated_at > now() + interval '1 minute'";

// In UTC, because Citus refuses an update whose result depends on the session's time zone.
const earlier = (column: string): string => `(${column} at time zone 'UTC' - $by::interval) at time zone 'UTC'`;

/** Moves back whatever waits for a stored time, so that no work waits for a corrected clock to catch up. */
export async function putTimersBack(
  { db, clock }: Dependencies,
  milliseconds: number,
  transaction: Transaction,
): Promise<void> {
  const bind = { now: clock.now(), by: `${milliseconds} milliseconds` };
  for (const model of ALL_MODELS.map((modelOn) => modelOn(db))) {
    for (const { field } of Object.values(model.getAttributes()).filter((attribute) => 'isTimer' in attribute)) {
      const sql = `update ${model.tableName} set ${field} = ${earlier(String(field))} where ${field} > $now`;
      await execute(db, sql, bind, transaction);
    }
  }
  await execute(db, 'update rate_limits set expire = expire - $milliseconds', { milliseconds }, transaction);
  const sql = `select graphile_worker.reschedule_jobs(array[id], run_at := ${earlier('run_at')})
                 from graphile_worker.jobs where run_at > $now and not ${WRITTEN_IN_THE_FUTURE}`;
  await select(db, sql, bind, transaction);
}

/** Jobs that were queued while the database's clock ran fast keep the delay that they were meant to have. */
export async function rescheduleJobsFromTheFuture(db: Sequelize): Promise<void> {
  const sql = `select graphile_worker.reschedule_jobs(array[id], run_at := now() + (run_at - updated_at))
                 from graphile_worker.jobs where ${WRITTEN_IN_THE_FUTURE}`;
  await select(db, sql);
}
