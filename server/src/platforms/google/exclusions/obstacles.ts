import { compact, map } from 'lodash-es';
import { lockDomain } from '../../../accounts/domains/model';
import { notify } from '../../../accounts/notifications/notify';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { STAYING_LINKS, updateLink, type LinkKey, type LinkRow } from '../links';
import { allowance, COST_OF_A_BLOCK, readUsages } from '../quota';

export interface Obstacle {
  domainId: string;
  trouble: 'listFull' | 'quotaSpent' | 'googleFailing';
}

type DomainLink = LinkKey & Pick<LinkRow, 'listFull' | 'listFailures'> & { domainId: string };

const WORKING_LINKS = `select domain_id as "domainId", connection_id as "connectionId", customer_id as "customerId",
    list_full as "listFull", list_failures as "listFailures"
  from ${STAYING_LINKS} where status = 'connected'`;

/** Why a new auto block of these domains would not reach Google now, although their connection works. */
export async function readObstacles(deps: Dependencies, domainIds: string[]): Promise<Obstacle[]> {
  const found = await select<DomainLink>(deps.db, `${WORKING_LINKS} and domain_id = any($domainIds::uuid[])`, {
    domainIds,
  });
  if (found.length === 0) return [];
  const allowances = map(await readUsages(deps, found), (usage) => allowance(deps, usage, 'autoBlocks'));
  return found.flatMap(({ domainId, listFull, listFailures }, index) => {
    const lacksQuota = (allowances[index] ?? 0) < COST_OF_A_BLOCK;
    const troubles = compact([
      listFull && 'listFull',
      lacksQuota && 'quotaSpent',
      listFailures > 0 && 'googleFailing',
    ] as const);
    return troubles.map((trouble) => ({ domainId, trouble }));
  });
}

/** Stores whether a new auto block would find no slot, and tells each domain on the account when that begins. */
export async function recordListFull(deps: Dependencies, customerId: string, listFull: boolean): Promise<void> {
  const { db } = deps;
  const sql = `${WORKING_LINKS} and customer_id = $customerId and list_full <> $listFull`;
  for (const link of await select<DomainLink>(db, sql, { customerId, listFull })) {
    const { domainId } = link;
    await db.transaction(async (transaction) => {
      await lockDomain(db, domainId, transaction);
      await updateLink(db, link, { listFull }, transaction);
      if (listFull) await notify(deps, { domainId, kind: 'listFull', targetId: domainId }, transaction);
    });
  }
}
