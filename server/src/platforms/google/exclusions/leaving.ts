import { difference, map, without } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import type { Parts } from '../../../core/dependencies';
import { enqueue } from '../../../core/jobs/job';
import { recordExclusionPeriods } from '../../../protection/blocks/exclusion-periods';
import { blocks } from '../../../protection/blocks/model';
import { requestSync } from '../../../protection/blocks/request-sync';
import { reportLeftBehind } from '../../../protection/connections/left-behind';
import { lockConnection, type ConnectionRow } from '../../../protection/connections/model';
import { finishDisconnect } from '../../../protection/connections/release';
import { accessAccount, clientOf, markIfBroken, refreshTokenOf } from '../access';
import { checkWriteAccess } from '../accounts';
import { asGoogleFailure } from '../failure';
import { deleteLink, domainsOnAccount, findLink, findLinkOfDomain, links, type Link, type LinkKey } from '../links';
import { loadDemand } from './demand';

/** Our entries on the account that no other domain's block wants. */
async function entriesLeavingWith(parts: Parts, link: Link, transaction?: Transaction): Promise<string[]> {
  const { records, wanted } = await loadDemand(parts, link, transaction);
  const staying = wanted.flatMap(({ domainId, entries }) => (domainId === link.connection.domainId ? [] : entries));
  return difference(
    map(
      records.filter(({ listed }) => listed),
      'value',
    ),
    staying,
  );
}

/** Deletes the link, and tells the owner of the entries that no other link is going to remove. */
async function endLink(parts: Parts, link: Link, transaction: Transaction): Promise<void> {
  const { db } = parts;
  const { customerId, connection } = link;
  const entries = await entriesLeavingWith(parts, link, transaction);
  await deleteLink(db, link, transaction);
  const { domainIds, workingIds } = await domainsOnAccount(db, customerId, transaction);
  const stillLeaving = (await links(db).count({ where: { customerId }, transaction })) - domainIds.length;
  if (workingIds.length > 0 || stillLeaving > 0) return;
  await reportLeftBehind(
    parts,
    connection.domainId,
    { platform: 'google', externalAccountId: customerId, entries },
    transaction,
  );
}

/** Ends a link that has taken our entries off its account, or never can. Another domain there takes up what is left. */
export async function finishLeaving(parts: Parts, key: LinkKey): Promise<void> {
  const { db } = parts;
  const { connectionId, customerId } = key;
  await requestSync(parts, (await domainsOnAccount(db, customerId)).domainIds);
  await db.transaction(async (transaction) => {
    await lockConnection(db, connectionId, transaction);
    const link = await findLink(db, key, transaction);
    if (!link?.isLeaving) return;
    await endLink(parts, link, transaction);
    await enqueue(parts, finishDisconnect, { connectionId }, { key: connectionId, transaction });
  });
}

/** Finds a token that has died, or a login that has lost its rights, since the last call. */
async function mayEdit(parts: Parts, link: Link): Promise<boolean> {
  const { connection } = link;
  if (connection.status !== 'connected') return false;
  try {
    // This costs no quota, so it answers even when the second check cannot.
    await clientOf(parts).accessToken(refreshTokenOf(parts, connection), { renew: true });
    await checkWriteAccess(accessAccount(parts, connection, link, 'requested'));
    return true;
  } catch (error) {
    return !(await markIfBroken(parts, connection, asGoogleFailure(error)));
  }
}

/** The domain's entries that no working connection could take off its account. */
export async function findStrandedEntries(parts: Parts, { domainId }: ConnectionRow): Promise<string[]> {
  const { db } = parts;
  const own = await findLinkOfDomain(db, domainId);
  const entries = own ? await entriesLeavingWith(parts, own) : [];
  if (!own || entries.length === 0) return [];
  const { workingIds } = await domainsOnAccount(db, own.customerId);
  for (const id of [domainId, ...without(workingIds, domainId)]) {
    const link = await findLinkOfDomain(db, id);
    if (link && (await mayEdit(parts, link))) return [];
  }
  return entries;
}

/** Gives a fresh start to every block that is not on that account's list. The caller holds the domain's lock. */
export async function resetBlocks(
  parts: Parts,
  domainId: string,
  customerId: string | null,
  transaction: Transaction,
): Promise<void> {
  const notOnThisList = [
    { syncState: 'synced', platformRef: { [Op.notLike]: `customers/${customerId}/%` } },
    { syncState: ['pending', 'failed'], syncReason: { [Op.ne]: null } },
  ];
  await blocks(parts.db).update(
    {
      syncState: 'pending',
      syncReason: customerId ? null : 'not_connected',
      syncAttempts: 0,
      nextAttemptAt: null,
      platformRef: null,
    },
    { where: { domainId, [Op.or]: notOnThisList }, transaction },
  );
  await recordExclusionPeriods(parts, [domainId], transaction);
}

export async function forgetConnection(
  parts: Parts,
  { id, domainId }: ConnectionRow,
  transaction: Transaction,
): Promise<void> {
  const keys = await links(parts.db).findAll({ where: { connectionId: id }, order: ['customerId'], transaction });
  for (const key of keys) {
    const link = await findLink(parts.db, key, transaction);
    if (link) await endLink(parts, link, transaction);
  }
  await resetBlocks(parts, domainId, null, transaction);
  await requestSync(parts, [domainId], transaction);
}
