import type { ConnectionFault, ConnectionStatus, ConnectionWarning, Platform } from '@clickweir/contract';
import { Op, Transaction, type Sequelize } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const connections = defineModel('connections', {
  id: column.randomId,
  domainId: column.uuid,
  platform: column.text.of<Platform>(),
  status: column.text.of<ConnectionStatus>(),
  fault: column.text.of<ConnectionFault>().nullable(),
  /** Null once whoever gave it no longer manages the domain. A new token comes as a new grant. */
  grantId: column.uuid.nullable(),
  /** This and the account's other facts are null until one is chosen. */
  externalAccountId: column.text.nullable(),
  accountName: column.text.nullable(),
  currency: column.text.nullable(),
  timeZone: column.text.nullable(),
  /** The manager account through which the ad account is reached. */
  managerId: column.text.nullable(),
  warnings: column.texts.of<ConnectionWarning[]>().default([]),
  allCampaigns: column.boolean.default(true),
  /** Since when the domain has had this ad account. A new token leaves it as it is. */
  connectedAt: column.timestamp,
  /** When the figures were last fetched. */
  lastSyncAt: column.timer.nullable(),
  /** Every day from this one to `lastSyncAt` has been fetched. */
  figuresSince: column.day.nullable().default(null),
  disconnectingSince: column.timer.nullable(),
});
export type ConnectionRow = RowOf<typeof connections>;

export const WORKING = { status: 'connected', fault: null } as const;

/** The connection as it now is, held until the commit. Whoever also locks its domain does that first. */
export function lockConnection(db: Sequelize, id: string, transaction: Transaction): Promise<ConnectionRow | null> {
  return connections(db).findByPk(id, { lock: Transaction.LOCK.NO_KEY_UPDATE, raw: true, transaction });
}

export async function findOnSameGrant(db: Sequelize, { id, grantId }: ConnectionRow): Promise<ConnectionRow[]> {
  return grantId ? connections(db).findAll({ where: { grantId, id: { [Op.ne]: id } }, raw: true }) : [];
}

/** Nothing shows any longer that the domain may use its ad account, so it has no say in that account's list. */
export function hasLostAccount({ fault }: ConnectionRow): boolean {
  return fault === 'account_unreachable' || fault === 'consent_ended';
}
