import type { AdConnection, ConnectionFault, ConnectionStatus, ConnectionWarning, Platform } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { Transaction, type Sequelize } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const connections = defineModel('connections', {
  id: column.randomId,
  domainId: column.uuid,
  platform: column.text.of<Platform>(),
  status: column.text.of<ConnectionStatus>(),
  fault: column.text.of<ConnectionFault>().nullable(),
  /** Who consented, in the platform's terms. Revoking one of their tokens ends them all. */
  providerUserId: column.text,
  tokenSealed: column.text,
  tokenExpiresAt: column.timestamp.nullable(),
  /** When the token was given, if that is known. */
  grantedAt: column.timestamp.nullable(),
  declinedPermissions: column.texts.default([]),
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

/** The connection as it now is, held until the commit. Whoever also locks its domain does that first. */
export function lockConnection(db: Sequelize, id: string, transaction: Transaction): Promise<ConnectionRow | null> {
  return connections(db).findByPk(id, { lock: Transaction.LOCK.NO_KEY_UPDATE, raw: true, transaction });
}

export function presentConnection(row: ConnectionRow): AdConnection {
  return {
    ...pick(row, 'id', 'domainId', 'platform', 'externalAccountId', 'accountName', 'currency', 'timeZone'),
    ...pick(row, 'status', 'fault', 'warnings', 'declinedPermissions', 'allCampaigns'),
    disconnecting: row.disconnectingSince !== null,
    tokenExpiresAt: row.tokenExpiresAt?.toISOString() ?? null,
    connectedAt: row.connectedAt.toISOString(),
    lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
  };
}
