import { filter, map } from 'lodash-es';
import { MINUTE, shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import { isAnyWorkerAlive } from '../../../core/jobs/heartbeat';
import type { Finding } from '../../../protection/connections/findings';
import type { HealthCheck } from '../check';

/** A restart of the worker takes less than this, and is no trouble. */
const OVERDUE_AFTER = MINUTE;

export const checkWorker: HealthCheck = async ({ db, clock }, { connections }) => {
  const domainIds = map(filter(connections, { platform: 'google', status: 'connected' }), 'domainId');
  if (domainIds.length === 0 || (await isAnyWorkerAlive(db))) return [];
  return select<Finding>(
    db,
    `select distinct domain_id as "domainId", 'workerDown' as trouble from blocks
      where domain_id = any($domainIds::uuid[]) and sync_state = 'pending' and sync_reason is null
        and created_at < $overdue`,
    { domainIds, overdue: shift(clock.now(), -OVERDUE_AFTER) },
  );
};
