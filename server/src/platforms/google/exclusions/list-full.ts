import { lockDomain } from '../../../accounts/domains/model';
import { notify } from '../../../accounts/notifications/notify';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { STAYING_LINKS, updateLink, type LinkKey } from '../links';

/** Stores whether a new auto block would find no slot, and tells each domain on the account when that begins. */
export async function recordListFull(deps: Dependencies, customerId: string, listFull: boolean): Promise<void> {
  const { db } = deps;
  const sql = `select domain_id as "domainId", connection_id as "connectionId", customer_id as "customerId"
    from ${STAYING_LINKS} where status = 'connected' and customer_id = $customerId and list_full <> $listFull`;
  for (const link of await select<LinkKey & { domainId: string }>(db, sql, { customerId, listFull })) {
    const { domainId } = link;
    await db.transaction(async (transaction) => {
      await lockDomain(db, domainId, transaction);
      await updateLink(db, link, { listFull }, transaction);
      if (listFull) await notify(deps, { domainId, kind: 'listFull', targetId: domainId }, transaction);
    });
  }
}
