import { map } from 'lodash-es';
import { select } from '../../../core/db/sql';
import type { Finding } from '../../../protection/connections/findings';
import type { HealthCheck } from '../check';

export const checkFailedBlocks: HealthCheck = ({ db }, { domains }) =>
  select<Finding>(
    db,
    `select distinct domain_id as "domainId", 'syncFailed' as trouble from blocks
      where domain_id = any($domainIds::uuid[]) and sync_state = 'failed'`,
    { domainIds: map(domains, 'id') },
  );
