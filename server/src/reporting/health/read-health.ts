import { severityOf, TROUBLES, type DomainHealth, type Plan } from '@clickweir/contract';
import { groupBy, map } from 'lodash-es';
import { Op } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { withinPlans } from '../../protection/connections/ad-accounts';
import { connections } from '../../protection/connections/model';
import { CHECKS } from './checks';
import { readLastVisit } from './last-visit';

/** The one source of health for every screen, mail and route. Gives a look-up by domain id. */
export async function readHealth(
  deps: Dependencies,
  domains: (DomainRow & { plan: Plan })[],
  checks = CHECKS,
): Promise<(domainId: string) => DomainHealth> {
  const inUse = await connections(deps.db).findAll({
    where: { domainId: map(domains, 'id'), externalAccountId: { [Op.ne]: null }, disconnectingSince: null },
    raw: true,
  });
  const scope = { domains, connections: withinPlans(domains, inUse) };
  const findings = await Promise.all(checks.map(async (check) => check(deps, scope)));
  const byDomain = groupBy(findings.flat(), 'domainId');

  return (domainId) => {
    const found = map(byDomain[domainId], 'trouble');
    const troubles = TROUBLES.filter((trouble) => found.includes(trouble));
    return { health: troubles[0] ? severityOf(troubles[0]) : 'good', troubles };
  };
}

export const healthHandler = handle('getDomainHealth', async (deps, { domain }) => {
  const [healthOf, lastVisit] = await Promise.all([readHealth(deps, [domain]), readLastVisit(deps, domain.id)]);
  return { ...healthOf(domain.id), lastVisitAt: lastVisit?.toISOString() ?? null };
});
