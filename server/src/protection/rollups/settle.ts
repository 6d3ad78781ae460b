import pLimit from 'p-limit';
import { SECOND } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Parts } from '../../core/dependencies';
import type { Service } from '../../core/module';
import { repeat } from '../../core/repeat';
import { fold, type Backlog } from './fold';

const SWEEP_PAUSE = SECOND;
/** Keeps the sweep's cost level however many domains are busy. The others wait for their turn, or for a read. */
const DOMAINS_PER_SWEEP = 10;
/** A read folds this many changes without being noticeably slower. */
const SMALL_BACKLOG = 100;
const MAX_TRAIL = 3 * SECOND;

const BACKLOGS = `
  select domain_id as "domainId", sum(size) as size, min(recorded_at) as oldest, max(recorded_at) as newest
    from total_changes`;

/** `flow` is about how many changes come between two sweeps. */
type SweptBacklog = Backlog & { sweptAt: Date | null; flow: number };

function findBacklogs({ db }: Parts, domainIds: string[]): Promise<SweptBacklog[]> {
  return select(
    db,
    `select b.*, s.swept_at as "sweptAt", greatest(b.size, s.swept_size) as flow
       from (${BACKLOGS} where domain_id = any($domainIds::uuid[]) group by 1) b
       left join (select * from total_states where domain_id = any($domainIds::uuid[])) s on s.domain_id = b."domainId"`,
    { domainIds },
  );
}

/** Brings the domain's totals level with every hit committed so far. */
export async function foldAll(parts: Parts, domainId: string): Promise<void> {
  const [backlog] = await findBacklogs(parts, [domainId]);
  if (backlog) await fold(parts, backlog);
}

/**
 * Comes before each read of the totals, which then sees all that was committed before it. The one exception is a
 * burst that the sweep is keeping up with: there the read trails by a moment rather than wait.
 */
export async function settleTotals(parts: Parts, domainIds: string[]): Promise<void> {
  const backlogs = await findBacklogs(parts, domainIds);
  const isRecent = (instant: Date | null): boolean =>
    instant !== null && parts.clock.now().getTime() - instant.getTime() < MAX_TRAIL;
  const due = backlogs.filter(
    ({ flow, oldest, sweptAt }) => flow * backlogs.length <= SMALL_BACKLOG || !isRecent(oldest) || !isRecent(sweptAt),
  );
  await pLimit(3).map(due, (backlog) => fold(parts, backlog));
}

async function sweep(parts: Parts, stopping: AbortSignal): Promise<void> {
  // A second of waiting weighs as much as a change, so that a quiet domain's turn comes too.
  const backlogs = await select<Backlog>(
    parts.db,
    `${BACKLOGS} group by 1 order by sum(size) - date_part('epoch', min(recorded_at)) desc limit ${DOMAINS_PER_SWEEP}`,
  );
  for (const backlog of backlogs) {
    await fold(parts, backlog, stopping).catch((error: unknown) => {
      parts.log.warn({ err: error, domainId: backlog.domainId }, 'folding totals failed');
    });
  }
}

export const totalsSweep: Service = {
  roles: ['worker'],
  start: (parts) => repeat(parts.log, 'the sweep of the totals', SWEEP_PAUSE, (stopping) => sweep(parts, stopping)),
};
