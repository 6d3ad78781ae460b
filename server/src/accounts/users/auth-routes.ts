import type { SignIn } from '@clickweir/contract';
import { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { handle } from '../handler';
import { requestChallenge } from './challenge-mail';
import { redeemProof, checkProof, type ChallengeRow } from './challenges';
import { forgiveWrongPasswords, limitMails, mailProofGuard, passwordGuard } from './limits';
import { isInvited } from './members';
import { findUserByEmail, users, type UserRow } from './model';
import { hashPassword, isPassword } from './passwords';
import { changePassword, signIns, startSignIn, thisSignIn } from './sign-ins';

/** The user whose mail answered the challenge. A sign-up or an invitation creates them, if the address has no account. */
async function ownerOf(deps: Dependencies, { purpose, email, locale, passwordHash }: ChallengeRow): Promise<UserRow> {
  const { db, clock } = deps;
  const cameByInvitation = purpose !== 'signUp' && (await isInvited(deps, email));
  if (purpose === 'signUp' || cameByInvitation) {
    const newUser = { email, locale: locale ?? 'en', passwordHash, cameByInvitation, createdAt: clock.now() };
    await users(db).bulkCreate([newUser], { ignoreDuplicates: true });
  }
  const user = await findUserByEmail(db, email);
  if (!user) throw new ApiError('invalid_link');
  return user;
}

async function signInByPassword(deps: Dependencies, email: string, password: string): Promise<SignIn> {
  const { db } = deps;
  const user = await findUserByEmail(db, email);
  if (!(await isPassword(user?.passwordHash, password)) || !user) throw new ApiError('invalid_credentials');
  // Under the lock, a change of password either has been made, or waits and then ends this token too.
  return db.transaction(async (transaction) => {
    const where = { id: user.id, passwordHash: user.passwordHash };
    const unchanged = await users(db).findOne({ where, lock: Transaction.LOCK.SHARE, transaction });
    if (!unchanged) throw new ApiError('invalid_credentials');
    return startSignIn(deps, user, transaction);
  });
}

export const authHandlers = [
  handle('getSignInOptions', ({ settings }) => ({ signUpOpen: settings.SIGN_UP === 'open' })),

  handle('signUp', async (deps, { body: { email, password, locale }, request }) => {
    if (deps.settings.SIGN_UP !== 'open') throw new ApiError('sign_up_closed');
    await limitMails(deps, request, email, 'signUp');
    return requestChallenge(deps, { purpose: 'signUp', email, locale, passwordHash: await hashPassword(password) });
  }),

  handle('login', (deps, { body: { email, password }, request }) => {
    const guarded = passwordGuard(deps, request, email);
    return guarded(() => signInByPassword(deps, email, password));
  }),

  handle('requestLink', async (deps, { body, request }) => {
    await limitMails(deps, request, body.email, 'signIn');
    return requestChallenge(deps, { ...body, purpose: 'signIn' });
  }),

  handle('getLinkOwner', async (deps, { body, request }) => {
    const guarded = mailProofGuard(deps, request, body);
    const { email } = await guarded(() => checkProof(deps, body, ['signUp', 'signIn', 'reset']));
    return { email };
  }),

  handle('redeemLink', async (deps, { body, request }) => {
    const guarded = mailProofGuard(deps, request, body);
    const challenge = await guarded(() => redeemProof(deps, body, ['signUp', 'signIn']));
    return startSignIn(deps, await ownerOf(deps, challenge));
  }),

  handle('requestPasswordReset', async (deps, { body, request }) => {
    await limitMails(deps, request, body.email, 'reset');
    return requestChallenge(deps, { ...body, purpose: 'reset' });
  }),

  handle('resetPassword', async (deps, { body, request }) => {
    const guarded = mailProofGuard(deps, request, body);
    const challenge = await guarded(() => redeemProof(deps, body, ['reset']));
    await forgiveWrongPasswords(deps, request, challenge.email);
    return changePassword(deps, await ownerOf(deps, challenge), body.password);
  }),

  handle('logout', async ({ db }, { request }) => {
    await signIns(db).destroy({ where: thisSignIn(request) });
  }),
];
