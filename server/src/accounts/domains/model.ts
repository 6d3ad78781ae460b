import { THRESHOLD, type DomainRules } from '@clickweir/contract';
import { differenceBy, map } from 'lodash-es';
import { Transaction, type Sequelize } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { randomToken } from '../../core/secrets';

export const NO_RULES: DomainRules = { clickLimit: null, countries: null, vpnIsFake: false };

export const domains = defineModel('domains', {
  id: column.randomId,
  userId: column.uuid,
  hostname: column.text,
  otherHostnames: column.texts.default(() => []),
  displayName: column.text,
  siteKey: column.text.default(() => randomToken(12)),
  /** Salts device fingerprints, so that a device cannot be followed from one domain to another. */
  salt: column.text.default(() => randomToken(16)),
  verified: column.boolean.default(false),
  autoBlock: column.boolean.default(true),
  fraudThreshold: column.smallint.default(THRESHOLD.default),
  blockDays: column.smallint.default(30),
  rules: column.jsonb.of<DomainRules>().default(NO_RULES),
  holdout: column.boolean.default(false),
  needsConsent: column.boolean.nullable().default(null),
  shareVerdict: column.boolean.default(false),
  autoExcludePlacements: column.boolean.default(false),
  timeZone: column.text,
  /** The zone of the daily totals: the ad account's, or `timeZone` until one is connected. */
  reportTimeZone: column.text,
  proxyMisconfigured: column.boolean.default(false),
  /** Whose forwarded addresses count in the site's log. */
  proxies: column.texts.default(() => []),
  lastLogAt: column.timestamp.nullable(),
  serverKeyHash: column.text.nullable(),
  serverKeyCreatedAt: column.timestamp.nullable(),
  /** The user who was shown the key. Null once they no longer manage the domain. */
  serverKeyMadeBy: column.uuid.nullable(),
  /** Grows when places are deleted, so that collectors forget which ones are stored. */
  placesVersion: column.integer.default(0),
  /** Whether a webhook endpoint is for it. The collector looks for endpoints only then. */
  hasWebhooks: column.boolean.default(false),
  createdAt: column.timestamp,
  deletingSince: column.timer.nullable(),
});
export type DomainRow = RowOf<typeof domains>;

/**
 * Takes the lock that every writer of a domain's sessions and blocks holds until it commits, and gives the domain as
 * it now is. Several are locked in the order of their ids. Null means that the domain is gone or going.
 */
export function lockDomain(db: Sequelize, id: string, transaction: Transaction): Promise<DomainRow | null> {
  const lock = Transaction.LOCK.NO_KEY_UPDATE;
  return domains(db).findOne({ where: { id, deletingSince: null }, lock, raw: true, transaction });
}

/** Does the work in a transaction under the domain's lock. Gives null, without it, when the domain is gone or going. */
export function withDomainLock<Result>(
  db: Sequelize,
  id: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result | null> {
  return db.transaction(async (transaction) => (await lockDomain(db, id, transaction)) && work(transaction));
}

/** The site keys, among these, of the domains whose lock someone holds right now. */
export async function findLockedSites(db: Sequelize, siteKey: string[]): Promise<string[]> {
  const search = { attributes: ['siteKey'], where: { siteKey }, raw: true };
  const free = await db.transaction((transaction) =>
    domains(db).findAll({ ...search, lock: Transaction.LOCK.NO_KEY_UPDATE, skipLocked: true, transaction }),
  );
  return map(differenceBy(await domains(db).findAll(search), free, 'siteKey'), 'siteKey');
}
