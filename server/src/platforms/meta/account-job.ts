import { shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job, type Timing } from '../../core/jobs/job';
import type { ConnectionRow } from '../../protection/connections/model';
import type { Graph } from './client';
import { DEAD_TOKEN, isFailure } from './graph/errors';
import { findLink, hasLiveToken, updateSetup, type Link } from './link';
import { accountGraph, POINT_LIFETIME, type Purpose } from './pacing';

export const MAX_ATTEMPTS = 5;

export type AccountJob = Job<{ connectionId: string }>;

/** A link whose ad account is chosen, and the paced way to call it. */
export interface AccountLink extends Link {
  accountId: string;
  graph: Graph;
}

/** An ad account's jobs run one at a time, so two domains never edit one ad set at once, and a slow account takes one worker. */
export async function enqueueForAccount(
  deps: Dependencies,
  job: AccountJob,
  { id, externalAccountId }: Pick<ConnectionRow, 'id' | 'externalAccountId'>,
  options: Timing = {},
): Promise<void> {
  if (!externalAccountId) return;
  await enqueue(deps, job, { connectionId: id }, { ...options, key: id, serial: `meta:${externalAccountId}` });
}

/** Work on an ad account. Throttling puts it off without using up an attempt, and a dead token ends it. */
export function accountJob(
  name: string,
  purpose: Purpose,
  work: (deps: Dependencies, link: AccountLink) => Promise<void>,
): AccountJob {
  const job: AccountJob = {
    name,
    queue: 'bulk',
    maxAttempts: MAX_ATTEMPTS,
    async run(deps, { connectionId }) {
      const link = await findLink(deps, { connectionId });
      const accountId = link?.connection.externalAccountId;
      if (!link || !accountId || !hasLiveToken(link.connection)) return;
      try {
        await work(deps, { ...link, accountId, graph: accountGraph(deps, link.connection, accountId, purpose) });
      } catch (error) {
        if (isFailure(error, 'throttled')) {
          const runAt = shift(deps.clock.now(), Math.max(error.wait, POINT_LIFETIME));
          await updateSetup(deps, link, { pausedUntil: runAt });
          await enqueueForAccount(deps, job, link.connection, { runAt });
        } else if (!isFailure(error, ...DEAD_TOKEN)) throw error;
      }
    },
  };
  return job;
}
