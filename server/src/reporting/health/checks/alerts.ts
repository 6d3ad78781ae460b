import { map } from 'lodash-es';
import type { Dependencies } from '../../../core/dependencies';
import type { Finding } from '../../../protection/connections/findings';
import { alertEpisodes } from '../alert-episodes';
import type { HealthCheck } from '../check';
import { isRecent, readLastVisit } from '../last-visit';

/** Alerts are checked every ten minutes, but someone who has just mended the snippet wants to know now. */
async function isMended(deps: Dependencies, { domainId, trouble }: Finding): Promise<boolean> {
  return trouble === 'trackerQuiet' && isRecent(deps, await readLastVisit(deps, domainId));
}

export const checkRunningAlerts: HealthCheck = async (deps, { domains }) => {
  const episodes = await alertEpisodes(deps.db).findAll({ where: { domainId: map(domains, 'id'), holds: true } });
  const running = episodes.map(({ domainId, kind }) => ({ domainId, trouble: kind }));
  const mended = await Promise.all(running.map((finding) => isMended(deps, finding)));
  return running.filter((_finding, index) => !mended[index]);
};
