import { THRESHOLD, type DomainRules } from '@clickweir/contract';
import { differenceBy, map } from 'lodash-es';
import { DataTypes, Transaction, type Sequelize } from 'sequelize';
import { defineModel } from '../../core/db/model';
import { randomToken } from '../../core/secrets';

export interface DomainRow {
  id: string;
  userId: string;
  hostname: string;
  displayName: string;
  siteKey: string;
  /** Salts device fingerprints, so that a device cannot be followed from one domain to another. */
  salt: string;
  verified: boolean;
  autoBlock: boolean;
  fraudThreshold: number;
  blockDays: number;
  rules: DomainRules;
  holdout: boolean;
  timeZone: string;
  /** The zone of the daily totals: the ad account's, or `timeZone` until one is connected. */
  reportTimeZone: string;
  proxyMisconfigured: boolean;
  createdAt: Date;
  deletingSince: Date | null;
}

type Chosen = 'userId' | 'hostname' | 'displayName' | 'timeZone' | 'reportTimeZone' | 'createdAt';

export const NO_RULES: DomainRules = { clickLimit: null, countries: null, vpnIsFake: false };

export const domains = defineModel<DomainRow, Exclude<keyof DomainRow, Chosen>>('domains', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  userId: DataTypes.UUID,
  hostname: DataTypes.TEXT,
  displayName: DataTypes.TEXT,
  siteKey: { type: DataTypes.TEXT, defaultValue: () => randomToken(12) },
  salt: { type: DataTypes.TEXT, defaultValue: () => randomToken(16) },
  verified: { type: DataTypes.BOOLEAN, defaultValue: false },
  autoBlock: { type: DataTypes.BOOLEAN, defaultValue: true },
  fraudThreshold: { type: DataTypes.SMALLINT, defaultValue: THRESHOLD.default },
  blockDays: { type: DataTypes.SMALLINT, defaultValue: 30 },
  rules: { type: DataTypes.JSONB, defaultValue: NO_RULES },
  holdout: { type: DataTypes.BOOLEAN, defaultValue: false },
  timeZone: DataTypes.TEXT,
  reportTimeZone: DataTypes.TEXT,
  proxyMisconfigured: { type: DataTypes.BOOLEAN, defaultValue: false },
  createdAt: DataTypes.DATE,
  deletingSince: DataTypes.DATE,
});

/**
 * Takes the lock that every writer of a domain's sessions and blocks holds until it commits, and gives the domain as
 * it now is. Several are locked in the order of their ids. Null means that the domain is gone or going.
 */
export function lockDomain(db: Sequelize, id: string, transaction: Transaction): Promise<DomainRow | null> {
  const lock = Transaction.LOCK.NO_KEY_UPDATE;
  return domains(db).findOne({ where: { id, deletingSince: null }, lock, raw: true, transaction });
}

/** The site keys, among these, of the domains whose lock someone holds right now. */
export async function findLockedSites(db: Sequelize, siteKey: string[]): Promise<string[]> {
  const search = { attributes: ['siteKey'], where: { siteKey }, raw: true };
  const free = await db.transaction((transaction) =>
    domains(db).findAll({ ...search, lock: Transaction.LOCK.NO_KEY_UPDATE, skipLocked: true, transaction }),
  );
  return map(differenceBy(await domains(db).findAll(search), free, 'siteKey'), 'siteKey');
}
