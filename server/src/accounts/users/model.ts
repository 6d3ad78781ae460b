import type { Locale, Plan, User } from '@clickweir/contract';
import type { Sequelize, Transaction } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const users = defineModel('users', {
  id: column.randomId,
  email: column.text,
  /** Null until an invited user chooses a password. */
  passwordHash: column.text.nullable(),
  plan: column.text.of<Plan>().default('free'),
  locale: column.text.of<Locale>().default('en'),
  pushEnabled: column.boolean.default(true),
  weeklyDigest: column.boolean.default(true),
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

export function presentUser({ id, email, plan, locale, pushEnabled, weeklyDigest, createdAt }: UserRow): User {
  return { id, email, plan, locale, pushEnabled, weeklyDigest, createdAt: createdAt.toISOString() };
}
