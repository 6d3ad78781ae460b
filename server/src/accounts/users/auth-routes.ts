import type { SignIn } from '@clickweir/contract';
import { Transaction } from 'sequelize';
import type { Parts } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { handle } from '../handler';
import { requestChallenge } from './challenge-mail';
import { redeemChallenge, requireChallenge, type ChallengeRow } from './challenges';
import { changePassword } from './change-password';
import { forgiveWrongPasswords, limitMails, mailProofGuard, passwordGuard } from './limits';
import { findUserByEmail, users, type UserRow } from './model';
import { hashPassword, isPassword } from './passwords';
import { signIns, startSignIn, thisSignIn } from './sign-ins';

/** The user whose mail answered the challenge. A sign-up creates them, unless the address has an account by now. */
async function ownerOf({ db, clock }: Parts, { purpose, email, locale, passwordHash }: ChallengeRow): Promise<UserRow> {
  if (purpose === 'signUp') {
    const newUser = { email, locale: locale ?? 'en', passwordHash, createdAt: clock.now() };
    await users(db).bulkCreate([newUser], { ignoreDuplicates: true });
  }
  const user = await findUserByEmail(db, email);
  if (!user) throw new ApiError('invalid_link');
  return user;
}

async function signInByPassword(parts: Parts, email: string, password: string): Promise<SignIn> {
  const { db } = parts;
  const user = await findUserByEmail(db, email);
  if (!(await isPassword(user?.passwordHash, password)) || !user) throw new ApiError('invalid_credentials');
  // Under the lock, a change of password either has been made, or waits and then ends this token too.
  return db.transaction(async (transaction) => {
    const where = { id: user.id, passwordHash: user.passwordHash };
    const unchanged = await users(db).findOne({ where, lock: Transaction.LOCK.SHARE, transaction });
    if (!unchanged) throw new ApiError('invalid_credentials');
    return startSignIn(parts, user, transaction);
  });
}

export const authHandlers = [
  handle('getSignInOptions', ({ settings }) => ({ signUpOpen: settings.SIGN_UP === 'open' })),

  handle('signUp', async (parts, { body: { email, password, locale }, request }) => {
    if (parts.settings.SIGN_UP !== 'open') throw new ApiError('sign_up_closed');
    await limitMails(parts, request, email, 'signUp');
    return requestChallenge(parts, { purpose: 'signUp', email, locale, passwordHash: await hashPassword(password) });
  }),

  handle('login', (parts, { body: { email, password }, request }) => {
    const guarded = passwordGuard(parts, request, email);
    return guarded(() => signInByPassword(parts, email, password));
  }),

  handle('requestLink', async (parts, { body, request }) => {
    await limitMails(parts, request, body.email, 'signIn');
    return requestChallenge(parts, { ...body, purpose: 'signIn' });
  }),

  handle('getLinkOwner', async (parts, { body, request }) => {
    const guarded = mailProofGuard(parts, request, body);
    const { email } = await guarded(() => requireChallenge(parts, body, ['signUp', 'signIn', 'reset']));
    return { email };
  }),

  handle('redeemLink', async (parts, { body, request }) => {
    const guarded = mailProofGuard(parts, request, body);
    const challenge = await guarded(() => redeemChallenge(parts, body, ['signUp', 'signIn']));
    return startSignIn(parts, await ownerOf(parts, challenge));
  }),

  handle('requestPasswordReset', async (parts, { body, request }) => {
    await limitMails(parts, request, body.email, 'reset');
    return requestChallenge(parts, { ...body, purpose: 'reset' });
  }),

  handle('resetPassword', async (parts, { body, request }) => {
    const guarded = mailProofGuard(parts, request, body);
    const challenge = await guarded(() => redeemChallenge(parts, body, ['reset']));
    await forgiveWrongPasswords(parts, request, challenge.email);
    return changePassword(parts, await ownerOf(parts, challenge), body.password);
  }),

  handle('logout', async ({ db }, { request }) => {
    await signIns(db).destroy({ where: thisSignIn(request) });
  }),
];
