import { compact } from 'lodash-es';
import { domains } from '../../accounts/domains/model';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { addressDataOf } from '../../protection/network/directory';

const MOST_NAMED = 10;
const LATEST_VISITORS = 20;

async function commonestAddress({ db }: Dependencies, domainId: string): Promise<string | null> {
  const [found] = await select<{ ip: string | null }>(
    db,
    `select host(mode() within group (order by ip)) as ip
       from (select ip from visitors where domain_id = $domainId order by last_seen desc limit ${LATEST_VISITORS}) latest`,
    { domainId },
  );
  return found?.ip ?? null;
}

/** Names the domains whose visitors are hidden by an unlisted proxy, each with that proxy. Empty when there are none. */
export async function describeProxiedDomains(deps: Dependencies): Promise<string> {
  const { rows, count } = await domains(deps.db).findAndCountAll({
    where: { proxyMisconfigured: true, deletingSince: null },
    order: ['hostname'],
    limit: MOST_NAMED,
  });
  const names: string[] = [];
  for (const { id, hostname } of rows) {
    const ip = await commonestAddress(deps, id);
    names.push(ip ? `${hostname} (through ${compact([ip, addressDataOf(deps).lookup(ip).isp]).join(', ')})` : hostname);
  }
  if (count > rows.length) names.push(`${count - rows.length} more`);
  return names.join(', ');
}
