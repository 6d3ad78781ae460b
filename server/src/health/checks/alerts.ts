import { map } from 'lodash-es';
import { select } from '../../db/sql';
import type { Finding, HealthCheck } from '../check';

export const checkRunningAlerts: HealthCheck = ({ db }, { domains }) =>
  select<Finding>(
    db,
    `select domain_id as "domainId", kind as trouble from alert_episodes
      where domain_id = any($domainIds::uuid[]) and holds`,
    { domainIds: map(domains, 'id') },
  );
