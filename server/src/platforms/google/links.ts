import { map } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { connections, type ConnectionRow } from '../../protection/connections/model';
import { lists } from './exclusions/entries';

/** A connection's tie to an ad account. It outlasts a disconnection or a change of account until our entries are gone. */
export const links = defineModel('google_links', {
  connectionId: column.uuid.key(),
  customerId: column.text.key(),
  managerId: column.text.nullable(),
  /** The list is to be read although no block asks for it. */
  auditDue: column.boolean,
  /** Manual blocks and entries made elsewhere hold every slot, and the domain's owner has been told. */
  listFull: column.boolean.default(false),
  /** Failures in a row, which lengthen the pause before the next try. */
  listFailures: column.integer,
  reportFailures: column.integer,
  nextReportAt: column.timer,
  /** The account's day on which the last month was last fetched. */
  longReportDay: column.day.nullable(),
});
export type LinkRow = RowOf<typeof links>;
export type LinkKey = Pick<LinkRow, 'connectionId' | 'customerId'>;

export interface Link extends LinkRow {
  connection: ConnectionRow;
  isLeaving: boolean;
}

/** The links that are not leaving, as `link`, each with its `connection`. */
export const STAYING_LINKS = `google_links link join connections connection
  on connection.id = link.connection_id and connection.external_account_id = link.customer_id
  and connection.disconnecting_since is null`;

export const keyOf = ({ connectionId, customerId }: LinkKey): LinkKey => ({ connectionId, customerId });

export async function findLink(db: Sequelize, key: LinkKey, transaction?: Transaction): Promise<Link | null> {
  const row = await links(db).findOne({ where: keyOf(key), raw: true, transaction });
  const connection = row && (await connections(db).findByPk(key.connectionId, { raw: true, transaction }));
  if (!row || !connection) return null;
  const isLeaving = connection.disconnectingSince !== null || connection.externalAccountId !== key.customerId;
  return { ...(row as LinkRow), connection, isLeaving };
}

/** The link to the ad account that the domain has now. */
export async function findLinkOfDomain(
  db: Sequelize,
  domainId: string,
  transaction?: Transaction,
): Promise<Link | null> {
  const where = { domainId, platform: 'google', disconnectingSince: null };
  const connection = await connections(db).findOne({ where, raw: true, transaction });
  if (!connection?.externalAccountId) return null;
  return findLink(db, { connectionId: connection.id, customerId: connection.externalAccountId }, transaction);
}

export async function updateLink(
  db: Sequelize,
  key: LinkKey,
  changes: Partial<LinkRow>,
  transaction?: Transaction,
): Promise<void> {
  await links(db).update(changes, { where: keyOf(key), transaction });
}

/** The domains whose blocks belong on the account's list, and those of them whose connection works. */
export async function domainsOnAccount(
  db: Sequelize,
  customerId: string,
  transaction?: Transaction,
): Promise<{ domainIds: string[]; workingIds: string[] }> {
  const sql = `select domain_id as "domainId", status from ${STAYING_LINKS} where customer_id = $customerId`;
  const rows = await select<Pick<ConnectionRow, 'domainId' | 'status'>>(db, sql, { customerId }, transaction);
  const working = rows.filter(({ status }) => status === 'connected');
  return { domainIds: map(rows, 'domainId'), workingIds: map(working, 'domainId') };
}

/** Makes the link, or gives it a fresh start. */
export async function renewLink(
  { db }: Dependencies,
  link: LinkKey & Pick<LinkRow, 'managerId' | 'nextReportAt'>,
  transaction: Transaction,
): Promise<void> {
  // The update changes nothing, but locks the row, so that a link which is leaving cannot delete it now.
  await execute(
    db,
    'insert into google_lists values ($customerId) on conflict (customer_id) do update set customer_id = $customerId',
    keyOf(link),
    transaction,
  );
  await links(db).upsert(
    { ...link, auditDue: true, listFailures: 0, reportFailures: 0, longReportDay: null },
    { transaction },
  );
}

/** What is known of the account's list goes with its last link. */
export async function deleteLink(db: Sequelize, key: LinkKey, transaction: Transaction): Promise<void> {
  const where = { customerId: key.customerId };
  await lists(db).findOne({ where, lock: true, transaction });
  await links(db).destroy({ where: keyOf(key), transaction });
  if ((await links(db).count({ where, transaction })) === 0) await lists(db).destroy({ where, transaction });
}
