import type { SignIn } from '@clickweir/contract';
import type { Request } from 'express';
import type { Transaction } from 'sequelize';
import { DAY, shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { bearerToken } from '../../core/http/bearer-token';
import { hashToken, randomToken } from '../../core/secrets';
import { challenges } from './challenges';
import { findUserById, presentUser, users, type UserRow } from './model';
import { hashPassword } from './passwords';

const IDLE_LIFETIME = 30 * DAY;

/** One signed-in device. Its push token lives here, so that pushes end with the sign-in. */
export const signIns = defineModel('sign_ins', {
  tokenHash: column.text.key(),
  userId: column.uuid,
  pushToken: column.text.nullable(),
  expiresAt: column.timestamp,
});

/** Selects the sign-in that made this request. */
export function thisSignIn(request: Request): { tokenHash: string } {
  return { tokenHash: hashToken(bearerToken(request) ?? '') };
}

export async function startSignIn(
  { db, clock, settings }: Dependencies,
  user: UserRow,
  transaction?: Transaction,
): Promise<SignIn> {
  const token = randomToken();
  const expiresAt = shift(clock.now(), IDLE_LIFETIME);
  await signIns(db).create({ tokenHash: hashToken(token), userId: user.id, expiresAt }, { transaction });
  return { token, user: presentUser(settings, user) };
}

export async function findSignedInUser({ db, clock }: Dependencies, token: string): Promise<UserRow | null> {
  const signIn = await signIns(db).findByPk(hashToken(token));
  if (!signIn || signIn.expiresAt <= clock.now()) return null;
  const renewed = shift(clock.now(), IDLE_LIFETIME);
  if (signIn.expiresAt < shift(renewed, -DAY)) await signIn.update({ expiresAt: renewed });
  return findUserById(db, signIn.userId);
}

/** Ends every token and mailed link. */
export async function signOutEverywhere({ db }: Dependencies, user: UserRow, transaction: Transaction): Promise<void> {
  await signIns(db).destroy({ where: { userId: user.id }, transaction });
  await challenges(db).destroy({ where: { email: user.email }, transaction });
}

export async function changePassword(deps: Dependencies, user: UserRow, password: string): Promise<SignIn> {
  const { db } = deps;
  const passwordHash = await hashPassword(password);
  return db.transaction(async (transaction) => {
    await users(db).update({ passwordHash }, { where: { id: user.id }, transaction });
    await signOutEverywhere(deps, user, transaction);
    return startSignIn(deps, user, transaction);
  });
}
