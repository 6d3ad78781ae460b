import { select } from '../../server/src/core/db/sql';
import type { Dependencies } from '../../server/src/core/dependencies';
import { modules } from '../../server/src/modules';

const MAX_RUNS = 5000;

/** Runs one job now, as its schedule would. */
export function runJob(deps: Dependencies, name: string, payload: object = {}): Promise<void> {
  const job = modules.flatMap((module) => module.jobs ?? []).find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No module lists a job named ${name}.`);
  return job.run(deps, payload as never);
}

/**
 * Does the worker's part under a handed-in clock, which graphile-worker cannot follow: runs queued jobs one by one
 * until none is due. A job queued without a time has the database's own as both `run_at` and `updated_at`.
 */
export async function runDueJobs(deps: Dependencies): Promise<void> {
  for (let runs = 0; runs < MAX_RUNS; runs += 1) {
    const [job] = await select<{ name: string; payload: object }>(
      deps.db,
      `delete from graphile_worker._private_jobs job using graphile_worker._private_tasks task
        where task.id = job.task_id
          and job.id = (select id from graphile_worker._private_jobs
                         where run_at <= $now or run_at = updated_at order by id limit 1 for update skip locked)
       returning task.identifier as name, job.payload`,
      { now: deps.clock.now() },
    );
    if (!job) return;
    await runJob(deps, job.name, job.payload);
  }
  throw new Error(`Jobs were still due after ${MAX_RUNS} runs.`);
}
