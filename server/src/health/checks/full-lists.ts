import { map } from 'lodash-es';
import { select } from '../../db/sql';
import type { Finding, HealthCheck } from '../check';

export const checkFullLists: HealthCheck = ({ db }, { domains }) =>
  select<Finding>(
    db,
    `select distinct domain_id as "domainId", 'listFull' as trouble from blocks
      where domain_id = any($domainIds::uuid[]) and sync_state = 'pending' and sync_reason = 'no_slots'
        and source = 'auto'`,
    { domainIds: map(domains, 'id') },
  );
