import { difference } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Parts } from '../../core/dependencies';
import { requestLinkSync } from '../../platforms/google/exclusions/sync';
import { STAYING_LINKS, type LinkKey } from '../../platforms/google/links';

/** With no ad account there is no platform to wait for: blocks say so, and those being removed go at once. */
async function settleUnconnected({ db }: Parts, domainIds: string[], transaction?: Transaction): Promise<void> {
  const theirs = 'domain_id = any($domainIds)';
  await execute(
    db,
    `update blocks set sync_reason = 'not_connected' where ${theirs} and sync_state = 'pending' and sync_reason is null`,
    { domainIds },
    transaction,
  );
  await execute(db, `delete from blocks where ${theirs} and sync_state = 'removing'`, { domainIds }, transaction);
}

/** Says that these domains' blocks changed, so that the platforms are brought in line after the commit. */
export async function requestSync(parts: Parts, domainIds: string[], transaction?: Transaction): Promise<void> {
  if (domainIds.length === 0) return;
  const linked = await select<LinkKey & { domainId: string }>(
    parts.db,
    `select connection_id as "connectionId", customer_id as "customerId", domain_id as "domainId"
       from ${STAYING_LINKS} where domain_id = any($domainIds) order by domain_id`,
    { domainIds: [...new Set(domainIds)] },
    transaction,
  );
  for (const link of linked) await requestLinkSync(parts, link, { transaction });
  const unconnected = difference(
    domainIds,
    linked.map(({ domainId }) => domainId),
  );
  if (unconnected.length > 0) await settleUnconnected(parts, unconnected, transaction);
}
