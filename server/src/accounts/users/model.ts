import type { Locale, Plan, User } from '@clickweir/contract';
import { DataTypes, type Sequelize, type Transaction } from 'sequelize';
import { defineModel } from '../../core/db/model';

export interface UserRow {
  id: string;
  email: string;
  /** Null until an invited user chooses a password. */
  passwordHash: string | null;
  plan: Plan;
  locale: Locale;
  pushEnabled: boolean;
  weeklyDigest: boolean;
  createdAt: Date;
  deletingSince: Date | null;
}

export const users = defineModel<UserRow, 'id' | 'plan' | 'locale' | 'pushEnabled' | 'weeklyDigest'>('users', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  email: DataTypes.TEXT,
  passwordHash: DataTypes.TEXT,
  plan: { type: DataTypes.TEXT, defaultValue: 'free' },
  locale: { type: DataTypes.TEXT, defaultValue: 'en' },
  pushEnabled: { type: DataTypes.BOOLEAN, defaultValue: true },
  weeklyDigest: { type: DataTypes.BOOLEAN, defaultValue: true },
  createdAt: DataTypes.DATE,
  deletingSince: DataTypes.DATE,
});

export function canonicalEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findUserByEmail(db: Sequelize, email: string, transaction?: Transaction): Promise<UserRow | null> {
  return users(db).findOne({ where: { email: canonicalEmail(email), deletingSince: null }, raw: true, transaction });
}

export function presentUser({ id, email, plan, locale, pushEnabled, weeklyDigest, createdAt }: UserRow): User {
  return { id, email, plan, locale, pushEnabled, weeklyDigest, createdAt: createdAt.toISOString() };
}
