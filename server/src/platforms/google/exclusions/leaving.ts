import { without } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { blocks } from '../../../blocks/model';
import { lockConnection, type ConnectionRow } from '../../../connections/model';
import { finishDisconnect } from '../../../connections/release';
import { requestSync } from '../../../connections/request-sync';
import { enqueue } from '../../../jobs/job';
import type { Parts } from '../../../parts';
import { clientOf, markIfBroken } from '../access';
import { asGoogleFailure } from '../failure';
import { deleteLink, domainsOnAccount, findLink, links, type LinkKey } from '../links';
import { entries } from './entries';

/** Ends a link that has taken our entries off its account, or never can. Another domain there takes up what is left. */
export async function finishLeaving(parts: Parts, key: LinkKey): Promise<void> {
  const { db } = parts;
  const { connectionId, customerId } = key;
  await requestSync(parts, (await domainsOnAccount(db, customerId)).domainIds);
  await db.transaction(async (transaction) => {
    await lockConnection(db, connectionId, transaction);
    if (!(await findLink(db, key, transaction))?.isLeaving) return;
    await deleteLink(db, key, transaction);
    await enqueue(parts, finishDisconnect, { connectionId }, { key: connectionId, transaction });
  });
}

/** Renewing the access token costs no quota, and finds a token that has died since its last use. */
async function isWorking(parts: Parts, connection: ConnectionRow): Promise<boolean> {
  if (connection.status !== 'connected') return false;
  try {
    await clientOf(parts).accessToken(parts.secrets.decrypt(connection.tokenSealed), { renew: true });
    return true;
  } catch (error) {
    return !(await markIfBroken(parts, connection, asGoogleFailure(error)));
  }
}

/** The domain's entries that no working connection could take off its account. */
export async function findStrandedEntries(parts: Parts, connection: ConnectionRow): Promise<string[]> {
  const { db } = parts;
  const { domainId, externalAccountId: customerId } = connection;
  if (!customerId) return [];
  const { domainIds, workingIds } = await domainsOnAccount(db, customerId);
  if (without(workingIds, domainId).length > 0) return [];

  const ours = (await entries(db).findAll({ where: { customerId, listed: true }, order: ['value'], raw: true })).map(
    ({ value }) => value,
  );
  const shared = await blocks(db).findAll({
    where: { domainId: without(domainIds, domainId), value: ours },
    raw: true,
  });
  const stranded = ours.filter((value) => !shared.some((block) => block.value === value));
  return stranded.length === 0 || (await isWorking(parts, connection)) ? [] : stranded;
}

/** Gives a fresh start to every block that is not on that account's list. The caller holds the domain's lock. */
export async function resetBlocks(
  { db }: Parts,
  domainId: string,
  customerId: string | null,
  transaction: Transaction,
): Promise<void> {
  const notOnThisList = [
    { syncState: 'synced', platformRef: { [Op.notLike]: `customers/${customerId}/%` } },
    { syncState: ['pending', 'failed'], syncReason: { [Op.ne]: null } },
  ];
  await blocks(db).update(
    {
      syncState: 'pending',
      syncReason: customerId ? null : 'not_connected',
      syncAttempts: 0,
      nextAttemptAt: null,
      platformRef: null,
    },
    { where: { domainId, [Op.or]: notOnThisList }, transaction },
  );
}

export async function forgetConnection(
  parts: Parts,
  { id, domainId }: ConnectionRow,
  transaction: Transaction,
): Promise<void> {
  for (const link of await links(parts.db).findAll({
    where: { connectionId: id },
    order: ['customerId'],
    transaction,
  })) {
    await deleteLink(parts.db, link, transaction);
  }
  await resetBlocks(parts, domainId, null, transaction);
  await requestSync(parts, [domainId], transaction);
}
