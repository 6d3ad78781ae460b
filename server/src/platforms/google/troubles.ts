import { compact, keyBy, map } from 'lodash-es';
import { HOUR } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { hasStaleFigures, type Finding } from '../../protection/connections/findings';
import type { ConnectionRow } from '../../protection/connections/model';
import { links } from './links';
import { allowance, COST_OF_A_BLOCK, readUsages } from './quota';

/** A tight quota spaces the refreshes out to one a day, though none fails. */
const PACED_STALE_AFTER = 26 * HOUR;

export async function findTroubles(deps: Dependencies, connections: ConnectionRow[]): Promise<Finding[]> {
  const spenders = connections.map(({ domainId, externalAccountId: id }) => ({ domainId, customerId: id ?? '' }));
  const [rows, usages] = await Promise.all([
    links(deps.db).findAll({ where: { connectionId: map(connections, 'id') }, raw: true }),
    readUsages(deps, spenders),
  ]);
  const linkOf = keyBy(rows, ({ connectionId, customerId }) => connectionId + customerId);
  const lacksQuota = usages.map((usage) => allowance(deps, usage, 'autoBlocks') < COST_OF_A_BLOCK);

  return connections.flatMap((connection, index) => {
    const link = linkOf[connection.id + connection.externalAccountId];
    const isWorking = link && connection.status === 'connected';
    const staleAfter = link?.reportFailures ? undefined : PACED_STALE_AFTER;
    return compact([
      isWorking && link.listFull && 'listFull',
      isWorking && lacksQuota[index] && 'quotaSpent',
      isWorking && link.listFailures > 0 && 'googleFailing',
      hasStaleFigures(connection, deps.clock.now(), staleAfter) && 'figuresStale',
    ] as const).map((trouble) => ({ domainId: connection.domainId, trouble }));
  });
}
