import { map } from 'lodash-es';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import type { Finding, HealthCheck } from '../check';
import { isRecent, readLastVisit } from '../last-visit';

/** Alerts are checked every ten minutes, but someone who has just mended the snippet wants to know now. */
async function isMended(deps: Dependencies, { domainId, trouble }: Finding): Promise<boolean> {
  return trouble === 'trackerQuiet' && isRecent(deps, await readLastVisit(deps, domainId));
}

export const checkRunningAlerts: HealthCheck = async (deps, { domains }) => {
  const running = await select<Finding>(
    deps.db,
    `select domain_id as "domainId", kind as trouble from alert_episodes
      where domain_id = any($domainIds::uuid[]) and holds`,
    { domainIds: map(domains, 'id') },
  );
  const mended = await Promise.all(running.map((finding) => isMended(deps, finding)));
  return running.filter((_finding, index) => !mended[index]);
};
