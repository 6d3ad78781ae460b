import type { Sequelize } from 'sequelize';
import { select } from '../db/sql';

/** How long the oldest due job, and the schedule that is furthest behind, have waited. */
export interface Backlog {
  jobSeconds: number;
  scheduleSeconds: number;
}

export async function readBacklog(db: Sequelize): Promise<Backlog> {
  const secondsSince = (column: string): string => `greatest(extract(epoch from now() - min(${column})), 0)::float8`;
  const [backlog] = await select<Backlog>(
    db,
    `select (select ${secondsSince('greatest(run_at, updated_at)')} from graphile_worker.jobs
              where locked_at is null and attempts < max_attempts) as "jobSeconds",
            (select ${secondsSince('due_at')} from job_schedules) as "scheduleSeconds"`,
  );
  return backlog as Backlog;
}
