import type { Locale, Plan, ProblemCode, User } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { Transaction, type Sequelize } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { ApiError } from '../../core/http/problem';
import type { Settings } from '../../core/settings';

export const users = defineModel('users', {
  id: column.randomId,
  email: column.text,
  /** Null until an invited user chooses a password. */
  passwordHash: column.text.nullable(),
  plan: column.text.of<Plan>().default('free'),
  locale: column.text.of<Locale>().default('en'),
  pushEnabled: column.boolean.default(true),
  weeklyDigest: column.boolean.default(true),
  /** The account was made through an invitation. The operator can clear this. */
  cameByInvitation: column.boolean.default(false),
  createdAt: column.timestamp,
  deletingSince: column.timestamp.nullable(),
});
export type UserRow = RowOf<typeof users>;

export function canonicalEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findUserByEmail(db: Sequelize, email: string, transaction?: Transaction): Promise<UserRow | null> {
  return users(db).findOne({ where: { email: canonicalEmail(email), deletingSince: null }, raw: true, transaction });
}

export function findUserById(db: Sequelize, id: string, transaction?: Transaction): Promise<UserRow | null> {
  return users(db).findOne({ where: { id, deletingSince: null }, raw: true, transaction });
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * Does the work in a transaction under the locks that guard these accounts' sets of domains, members and keys. Closing
 * an account takes its lock too, so nothing is added to a closed one. They are taken before any domain's lock.
 */
export function withAccountLocks<Result>(
  db: Sequelize,
  userIds: string[],
  work: Work<Result>,
  ifClosed: ProblemCode = 'not_found',
): Promise<Result> {
  const where = { id: userIds, deletingSince: null };
  return db.transaction(async (transaction) => {
    const open = await users(db).findAll({ where, order: ['id'], lock: Transaction.LOCK.NO_KEY_UPDATE, transaction });
    if (open.length < userIds.length) throw new ApiError(ifClosed);
    return work(transaction);
  });
}

/** The same, for the caller's own account. */
export function withAccountLock<Result>(db: Sequelize, userId: string, work: Work<Result>): Promise<Result> {
  return withAccountLocks(db, [userId], work, 'unauthorized');
}

export function mayAddDomains({ SIGN_UP }: Settings, { cameByInvitation }: UserRow): boolean {
  return SIGN_UP === 'open' || !cameByInvitation;
}

export function presentUser(settings: Settings, user: UserRow): User {
  return {
    ...pick(user, 'id', 'email', 'plan', 'locale', 'pushEnabled', 'weeklyDigest'),
    mayAddDomains: mayAddDomains(settings, user),
    createdAt: user.createdAt.toISOString(),
  };
}
