import { partition, uniqBy } from 'lodash-es';
import type { DomainRow } from '../../../accounts/domains/model';
import { inProxyRanges } from '../../../accounts/domains/proxies';
import type { Dependencies } from '../../../core/dependencies';
import { sessions } from '../../traffic/model';
import { ingest } from '../ingest';
import { arrivalOf, loggedVisitOf } from './arrivals';

/** A proxy shows itself within its first few visitors. */
const LATEST_VISITS = 250;
/** Behind a real proxy nobody comes directly. Beside this many who did, it is a bot that has flooded the log. */
const DIRECT_VISITORS = 3;

/**
 * Judges again the clicks that were logged from a proxy before it was named or recognised, now as those of unknown
 * addresses. That withdraws the auto blocks on the proxy.
 */
export async function hideProxyClicks(deps: Dependencies, domain: DomainRow, recognised: Set<string>): Promise<void> {
  if (recognised.size === 0 && domain.proxies.length === 0) return;
  const latest = await sessions(deps.db).findAll({
    where: { domainId: domain.id },
    order: [['startedAt', 'desc']],
    limit: LATEST_VISITS,
    raw: true,
  });
  const takenForDirect = latest.filter(({ evidence }) => evidence.logOnly && evidence.addressAlias === undefined);
  const isNamed = inProxyRanges(domain.proxies);
  const [throughProxy, direct] = partition(takenForDirect, ({ ip }) => isNamed(ip) || recognised.has(ip));
  const isBelieved = uniqBy(direct, 'ip').length < DIRECT_VISITORS;
  const arrivals = throughProxy
    .filter(({ ip }) => isBelieved || isNamed(ip))
    .reverse()
    .map((session) => arrivalOf(domain, loggedVisitOf(session, true), deps.clock.now()));
  if (arrivals.length > 0) await ingest(deps, arrivals);
}
