import { Op, type Transaction } from 'sequelize';
import { domainRound } from '../../accounts/domains/domain-round';
import { MINUTE } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, isUnfinished, type Job } from '../../core/jobs/job';
import { retentionCutoff } from '../rollups/kept-days';
import { countPlacements } from './counts';
import { suspectPlacements } from './model';
import { reviewPlacements } from './review';

/** A review reads a month of every placement. With up to so many it is quick enough to follow each change. */
const FEW_PLACEMENTS = 500;
/** With up to so many, a screen can wait for it. */
const VERY_FEW_PLACEMENTS = 100;
const PAUSE_WITH_MANY = 5 * MINUTE;

export const reviewDomainPlacements: Job<{ domainId: string }> = {
  name: 'reviewPlacements',
  queue: 'bulk',
  run: async (deps, { domainId }) => void (await reviewPlacements(deps, domainId)),
};

export async function requestReview(deps: Dependencies, domainId: string, transaction: Transaction): Promise<void> {
  if ((await countPlacements(deps, domainId, transaction)) === 0) return;
  await enqueue(deps, reviewDomainPlacements, { domainId }, { key: domainId, transaction });
}

export async function reviewAfterClicks(
  deps: Dependencies,
  { domainId, placements }: { domainId: string; placements: number },
  transaction: Transaction,
): Promise<void> {
  const nextTurn = new Date(Math.ceil(deps.clock.now().getTime() / PAUSE_WITH_MANY) * PAUSE_WITH_MANY);
  const runAt = placements > FEW_PLACEMENTS ? nextTurn : undefined;
  await enqueue(deps, reviewDomainPlacements, { domainId }, { key: domainId, runAt, transaction });
}

/** Does a queued review now, so that the verdicts match the figures that are about to be shown. */
export async function reviewBeforeRead(deps: Dependencies, domainId: string): Promise<void> {
  if (!(await isUnfinished(deps, reviewDomainPlacements, domainId))) return;
  if ((await countPlacements(deps, domainId)) <= VERY_FEW_PLACEMENTS) await reviewPlacements(deps, domainId);
}

/** Clears the suspects whose clicks have grown old, and in the end forgets them. */
export const ageSuspectPlacements = domainRound(
  'ageSuspectPlacements',
  '53 3 * * *',
  async (deps, { id: domainId }) => {
    const suspects = suspectPlacements(deps.db);
    if ((await suspects.count({ where: { domainId } })) === 0) return;
    await reviewPlacements(deps, domainId);
    await suspects.destroy({ where: { domainId, clearedAt: { [Op.lt]: retentionCutoff(deps) } } });
  },
);
