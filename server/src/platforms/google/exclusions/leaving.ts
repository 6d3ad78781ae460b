import { difference, filter, map, without } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { execute } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue } from '../../../core/jobs/job';
import { recordExclusionPeriods } from '../../../protection/blocks/exclusion-periods';
import { requestSync, SYNCED_TABLES } from '../../../protection/blocks/request-sync';
import { reportLeftBehind } from '../../../protection/connections/left-behind';
import { lockConnection, type ConnectionRow } from '../../../protection/connections/model';
import type { PlatformAdapter } from '../../../protection/connections/platform';
import { finishDisconnect } from '../../../protection/connections/release';
import { accessAccount, clientOf, markIfBroken, refreshTokenOf } from '../access';
import { checkWriteAccess } from '../accounts';
import { asGoogleFailure } from '../failure';
import { deleteLink, domainsOnAccount, findLink, findLinkOfDomain, links, type Link, type LinkKey } from '../links';
import { DEMAND_LOADERS } from './placement-demand';

/** Our entries on the account that no other domain wants. */
async function entriesLeavingWith(deps: Dependencies, link: Link, transaction?: Transaction): Promise<string[]> {
  const leaving: string[] = [];
  for (const loadDemand of DEMAND_LOADERS) {
    const { records, wanted } = await loadDemand(deps, link, transaction);
    const staying = wanted.flatMap(({ domainId, entries }) => (domainId === link.connection.domainId ? [] : entries));
    leaving.push(...difference(map(filter(records, 'listed'), 'value'), staying));
  }
  return leaving;
}

/** Deletes the link, and tells the owner of the entries that no other link is going to remove. */
async function endLink(deps: Dependencies, link: Link, transaction: Transaction): Promise<void> {
  const { db } = deps;
  const { customerId, connection } = link;
  const entries = await entriesLeavingWith(deps, link, transaction);
  await deleteLink(db, link, transaction);
  const { domainIds, workingIds } = await domainsOnAccount(db, customerId, transaction);
  const stillLeaving = (await links(db).count({ where: { customerId }, transaction })) - domainIds.length;
  if (workingIds.length > 0 || stillLeaving > 0) return;
  const leftBehind = { platform: 'google', externalAccountId: customerId, entries } as const;
  await reportLeftBehind(deps, connection.domainId, leftBehind, transaction);
}

/** Ends a link that has taken our entries off its account, or never can. Another domain there takes up what is left. */
export async function finishLeaving(deps: Dependencies, key: LinkKey): Promise<void> {
  const { db } = deps;
  const { connectionId, customerId } = key;
  await requestSync(deps, (await domainsOnAccount(db, customerId)).domainIds);
  await db.transaction(async (transaction) => {
    await lockConnection(db, connectionId, transaction);
    const link = await findLink(db, key, transaction);
    if (!link?.isLeaving) return;
    await endLink(deps, link, transaction);
    await enqueue(deps, finishDisconnect, { connectionId }, { key: connectionId, transaction });
  });
}

/** Finds a token that has died, or a login that has lost its rights, since the last call. */
async function mayEdit(deps: Dependencies, link: Link): Promise<boolean> {
  const { connection } = link;
  if (connection.status !== 'connected') return false;
  try {
    // This costs no quota, so it answers even when the second check cannot.
    await clientOf(deps).accessToken(await refreshTokenOf(deps, connection), { renew: true });
    await checkWriteAccess(accessAccount(deps, connection, link, 'requested'));
    return true;
  } catch (error) {
    return !(await markIfBroken(deps, connection, asGoogleFailure(error)));
  }
}

/** The domain's entries that no working connection could take off its account. */
export async function findStrandedEntries(deps: Dependencies, { domainId }: ConnectionRow): Promise<string[]> {
  const { db } = deps;
  const own = await findLinkOfDomain(db, domainId);
  const entries = own ? await entriesLeavingWith(deps, own) : [];
  if (!own || entries.length === 0) return [];
  const { workingIds } = await domainsOnAccount(db, own.customerId);
  for (const id of [domainId, ...without(workingIds, domainId)]) {
    const link = await findLinkOfDomain(db, id);
    if (link && (await mayEdit(deps, link))) return [];
  }
  return entries;
}

/** Gives a fresh start to all that is wanted and not on that account's lists. The caller holds the domain's lock. */
export async function resetBlocks(
  deps: Dependencies,
  domainId: string,
  customerId: string | null,
  transaction: Transaction,
): Promise<void> {
  const bind = { domainId, reason: customerId ? null : 'not_connected', names: `customers/${customerId}/%` };
  for (const table of SYNCED_TABLES) {
    await execute(
      deps.db,
      `update ${table}
          set sync_state = 'pending', sync_reason = $reason, sync_attempts = 0, next_attempt_at = null, platform_ref = null
        where domain_id = $domainId and ((sync_state = 'synced' and platform_ref not like $names)
                                         or (sync_state in ('pending', 'failed') and sync_reason is not null))`,
      bind,
      transaction,
    );
  }
  await recordExclusionPeriods(deps, [domainId], transaction);
}

export const forgetConnection: PlatformAdapter['forget'] = async (deps, { id, domainId }, transaction) => {
  const keys = await links(deps.db).findAll({ where: { connectionId: id }, order: ['customerId'], transaction });
  for (const key of keys) {
    const link = await findLink(deps.db, key, transaction);
    if (link) await endLink(deps, link, transaction);
  }
  await resetBlocks(deps, domainId, null, transaction);
  await requestSync(deps, [domainId], transaction);
};
