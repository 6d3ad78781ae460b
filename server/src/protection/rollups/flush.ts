import pLimit from 'p-limit';
import { SECOND } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { Service } from '../../core/module';
import { repeat } from '../../core/repeat';
import { totalStates } from './model';
import { rollUp, type Backlog } from './roll-up';

const SWEEP_PAUSE = SECOND;
/** Limits a sweep's cost, however many domains are busy. The others wait for their turn, or for a read. */
const DOMAINS_PER_SWEEP = 10;
/** A read can roll up this many changes without being noticeably slower. */
const SMALL_BACKLOG = 100;
const MAX_LAG = 3 * SECOND;

const BACKLOGS = `
  select domain_id as "domainId", sum(size) as size, min(recorded_at) as oldest, max(recorded_at) as newest
    from total_changes`;

/** `flow` is about how many changes come between two sweeps. */
type SweptBacklog = Backlog & { sweptAt: Date | null; flow: number };

function findBacklogs({ db }: Dependencies, domainIds: string[]): Promise<SweptBacklog[]> {
  return select(
    db,
    `select b.*, s.swept_at as "sweptAt", greatest(b.size, s.swept_size) as flow
       from (${BACKLOGS} where domain_id = any($domainIds::uuid[]) group by 1) b
       left join (select * from total_states where domain_id = any($domainIds::uuid[])) s on s.domain_id = b."domainId"`,
    { domainIds },
  );
}

/** A rebuild holds the totals for as long as it counts a day, and rolls up the queue itself between two days. */
async function rollUpUnlessRebuilding(deps: Dependencies, backlog: Backlog, sweeping?: AbortSignal): Promise<void> {
  const states = totalStates(deps.db);
  const search = { attributes: ['rebuild'], where: { domainId: backlog.domainId }, raw: true };
  const isRebuilding = Boolean((await states.findOne(search))?.rebuild);
  if (!isRebuilding || (await states.findOne({ ...search, lock: true, skipLocked: true })))
    await rollUp(deps, backlog, sweeping);
}

/** Rolls up all of the domain's queued changes. */
export async function flushTotals(deps: Dependencies, domainId: string): Promise<void> {
  const [backlog] = await findBacklogs(deps, [domainId]);
  if (backlog) await rollUp(deps, backlog);
}

/**
 * Call before reading the totals, so that they include every committed hit. During a burst that the worker is keeping
 * up with, the read does not wait, and its figures are up to MAX_LAG old.
 */
export async function flushBeforeRead(deps: Dependencies, domainIds: string[]): Promise<void> {
  const backlogs = await findBacklogs(deps, domainIds);
  const isRecent = (instant: Date | null): boolean =>
    instant !== null && deps.clock.now().getTime() - instant.getTime() < MAX_LAG;
  const due = backlogs.filter(
    ({ flow, oldest, sweptAt }) => flow * backlogs.length <= SMALL_BACKLOG || !isRecent(oldest) || !isRecent(sweptAt),
  );
  await pLimit(3).map(due, (backlog) => rollUpUnlessRebuilding(deps, backlog));
}

async function sweep(deps: Dependencies, stopping: AbortSignal): Promise<void> {
  // A second of waiting weighs as much as a change, so that a quiet domain's turn comes too.
  const backlogs = await select<Backlog>(
    deps.db,
    `${BACKLOGS} group by 1 order by sum(size) - date_part('epoch', min(recorded_at)) desc limit ${DOMAINS_PER_SWEEP}`,
  );
  for (const backlog of backlogs) {
    await rollUpUnlessRebuilding(deps, backlog, stopping).catch((error: unknown) => {
      deps.log.warn({ err: error, domainId: backlog.domainId }, 'rolling up totals failed');
    });
  }
}

export const totalsSweep: Service = {
  roles: ['worker'],
  start: (deps) => repeat(deps.log, 'the sweep of the totals', SWEEP_PAUSE, (stopping) => sweep(deps, stopping)),
};
