import type { SignIn } from '@clickweir/contract';
import { all, call, fork, put, race, take, takeEvery, takeLeading, type SagaGenerator } from 'typed-redux-saga';
import { clearAnswerCache } from '@/services/answer-cache';
import { isAnswerTo } from '@/services/answer-checks';
import { clearSharedFiles } from '@/services/files';
import { stopPushes } from '@/services/push';
import { readStored, removeStored, writeStored } from '@/services/storage';
import { tokenStore } from '@/services/token-store';
import { datesOf } from '../dates';
import { watchDevice } from '../device';
import { onChange, read, waitUntil } from '../effects';
import { preferencesChanged, type Preferences } from '../preferences';
import { runPush } from '../push/saga';
import { runQueue } from '../queue/saga';
import { forgetQueue } from '../queue/stored';
import { restoreRead, runReads } from '../reads/saga';
import { changeAccepted, readAnswered } from '../reads/slice';
import { DOMAINS_READ, selectActiveDomain, UNREAD_READ } from '../selectors';
import { recoverPasswordChange } from './change-password';
import { endSignedOutTokens } from './end-tokens';
import { sessionEnded, sessionRestored, tokenRefused, userChanged, type SessionEnd } from './slice';

const USER = 'user';
const NO_USER = 'public';
const PREFERENCES = 'preferences';

async function loadSignIn(): Promise<SignIn | null> {
  const [token, user] = await Promise.all([tokenStore.read().catch(() => null), readStored(USER)]);
  // The iOS keychain outlives an uninstall and the stored user does not, so a new install starts signed out.
  return token && isAnswerTo('getMe', user) ? { token, user } : null;
}

function* saveSignIn(): SagaGenerator<void> {
  const { token, user } = yield* read(({ session }) => session);
  if (!token || !user) return;
  yield* put(preferencesChanged({ locale: user.locale }));
  yield* call(() => Promise.allSettled([tokenStore.write(token), writeStored(USER, user)]));
}

function* noteUser({ payload }: ReturnType<typeof readAnswered | typeof changeAccepted>): SagaGenerator<void> {
  const isAboutUser = payload.name === 'getMe' || payload.name === 'updateMe';
  if (isAboutUser && isAnswerTo('getMe', payload.answer)) yield* put(userChanged(payload.answer));
}

function* endIfCurrent({ payload: refused }: ReturnType<typeof tokenRefused>): SagaGenerator<void> {
  yield* waitUntil(({ session }) => !session.isRenewing);
  if (refused !== (yield* read(({ session }) => session.token))) return;
  const outcome = yield* recoverPasswordChange();
  if (!outcome.ok && outcome.error.code === 'unauthorized') yield* put(sessionEnded('expired'));
}

function* runSession(userId: string): SagaGenerator<void> {
  yield* takeEvery([readAnswered, changeAccepted], noteUser);
  yield* takeLeading(tokenRefused, endIfCurrent);
  yield* fork(saveSignIn);
  yield* all([onChange(({ session }) => session, saveSignIn), runReads(userId), runQueue(userId), runPush()]);
}

async function forgetSession(userId: string, end: SessionEnd | undefined): Promise<void> {
  // Not awaited: the system may need the network for this, and the next sign-in must not wait for that.
  void stopPushes();
  await Promise.allSettled([
    tokenStore.remove(),
    removeStored(USER),
    clearAnswerCache().then(clearSharedFiles),
    // Changes that were waiting when the token ran out are sent once the same user is back.
    end !== 'expired' && forgetQueue(userId),
  ]);
}

/** Read while the splash is still up, so that the Dashboard is drawn once and without its skeleton. */
function* restoreFirstScreen(userId: string): SagaGenerator<void> {
  yield* all([DOMAINS_READ, UNREAD_READ].map((request) => restoreRead(userId, request)));
  const domain = yield* read(selectActiveDomain);
  const range = yield* read(({ preferences }) => preferences.range);
  if (!domain) return;
  const query = { domainId: domain.id, ...datesOf(range, domain.reportTimeZone) };
  yield* restoreRead(userId, { name: 'getDashboard', input: { query } });
}

/** The root saga. All that runs for a user starts with the session and is cancelled when it ends. */
export function* runApp(): SagaGenerator<void> {
  yield* fork(watchDevice);
  yield* fork(endSignedOutTokens);
  const [stored, signIn] = yield* call(() => Promise.all([readStored<Preferences>(PREFERENCES), loadSignIn()]));
  yield* put(preferencesChanged(stored ?? {}));
  yield* fork(() =>
    onChange(
      ({ preferences }) => preferences,
      (preferences) => call(writeStored, PREFERENCES, preferences),
    ),
  );
  if (signIn) yield* restoreFirstScreen(signIn.user.id);
  yield* put(sessionRestored(signIn));

  while (true) {
    const user = yield* read(({ session }) => session.user);
    if (user) {
      const { ended } = yield* race({ ended: take(sessionEnded), running: runSession(user.id) });
      yield* put(preferencesChanged({ activeDomainId: null }));
      yield* call(forgetSession, user.id, ended?.payload);
    } else {
      yield* race([waitUntil(({ session }) => session.user !== null), runReads(NO_USER)]);
    }
  }
}
