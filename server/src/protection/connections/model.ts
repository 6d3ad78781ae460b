import type { AdConnection, ConnectionFault, ConnectionStatus, ConnectionWarning, Platform } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { DataTypes, Transaction, type Sequelize } from 'sequelize';
import { defineModel } from '../../core/db/model';

export interface ConnectionRow {
  id: string;
  domainId: string;
  platform: Platform;
  status: ConnectionStatus;
  fault: ConnectionFault | null;
  /** Who consented, in the platform's terms. Revoking one of their tokens ends them all. */
  providerUserId: string;
  tokenSealed: string;
  tokenExpiresAt: Date | null;
  /** When the token was given, if that is known. */
  grantedAt: Date | null;
  declinedPermissions: string[];
  /** This and the account's other facts are null until one is chosen. */
  externalAccountId: string | null;
  accountName: string | null;
  currency: string | null;
  timeZone: string | null;
  /** The manager account through which the ad account is reached. */
  managerId: string | null;
  warnings: ConnectionWarning[];
  allCampaigns: boolean;
  /** Since when the domain has had this ad account. A new token leaves it as it is. */
  connectedAt: Date;
  /** When the figures were last fetched. */
  lastSyncAt: Date | null;
  disconnectingSince: Date | null;
}

type Defaulted = 'id' | 'declinedPermissions' | 'warnings' | 'allCampaigns';

export const connections = defineModel<ConnectionRow, Defaulted>('connections', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  domainId: DataTypes.UUID,
  platform: DataTypes.TEXT,
  status: DataTypes.TEXT,
  fault: DataTypes.TEXT,
  providerUserId: DataTypes.TEXT,
  tokenSealed: DataTypes.TEXT,
  tokenExpiresAt: DataTypes.DATE,
  grantedAt: DataTypes.DATE,
  declinedPermissions: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
  externalAccountId: DataTypes.TEXT,
  accountName: DataTypes.TEXT,
  currency: DataTypes.TEXT,
  timeZone: DataTypes.TEXT,
  managerId: DataTypes.TEXT,
  warnings: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
  allCampaigns: { type: DataTypes.BOOLEAN, defaultValue: true },
  connectedAt: DataTypes.DATE,
  lastSyncAt: DataTypes.DATE,
  disconnectingSince: DataTypes.DATE,
});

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
