import type { SignIn } from '@clickweir/contract';
import pick from 'lodash/pick';
import { all, call, fork, put, race, take, takeEvery, takeLeading, type SagaGenerator } from 'typed-redux-saga';
import { clearAnswerCache } from '@/services/answer-cache';
import { isAnswerTo } from '@/services/answer-checks';
import { clearSharedFiles } from '@/services/files';
import { stopPushes } from '@/services/push';
import type { ServerStorage } from '@/services/server-storage';
import { readStored, removeStored, writeStored } from '@/services/storage';
import { followAccess } from '../access/saga';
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

async function loadSignIn(storage: ServerStorage): Promise<SignIn | null> {
  const [token, stored] = await Promise.all([
    storage.token.read().catch(() => null),
    readStored<object>(storage.keyOf(USER)),
  ]);
  // A user whom 0.1.0 stored lacks this field.
  const user = { mayAddDomains: true, ...stored };
  // The iOS keychain outlives an uninstall and the stored user does not, so a new install starts signed out.
  return token && isAnswerTo('getMe', user) ? { token, user } : null;
}

/** A server that is new to this device starts in the default server's language. */
async function loadPreferences({ keyOf }: ServerStorage): Promise<Partial<Preferences>> {
  const stored = await readStored<Preferences>(keyOf(PREFERENCES));
  return stored ?? pick(await readStored<Preferences>(PREFERENCES), 'locale', 'pickedLocale', 'askedForPush');
}

function* saveSignIn(storage: ServerStorage): SagaGenerator<void> {
  const { token, user } = yield* read(({ session }) => session);
  if (!token || !user) return;
  yield* put(preferencesChanged({ locale: user.locale }));
  yield* call(() => Promise.allSettled([storage.token.write(token), writeStored(storage.keyOf(USER), user)]));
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

function* runSession(storage: ServerStorage, userKey: string): SagaGenerator<void> {
  const save = (): SagaGenerator<void> => saveSignIn(storage);
  yield* takeEvery([readAnswered, changeAccepted], noteUser);
  yield* takeLeading(tokenRefused, endIfCurrent);
  yield* fork(save);
  yield* fork(followAccess, userKey);
  yield* all([onChange(({ session }) => session, save), runReads(userKey), runQueue(userKey), runPush()]);
}

async function forgetSession(storage: ServerStorage, userKey: string, end: SessionEnd | undefined): Promise<void> {
  // Not awaited: the system may need the network for this, and the next sign-in must not wait for that.
  void stopPushes();
  await Promise.allSettled([
    storage.token.remove(),
    removeStored(storage.keyOf(USER)),
    clearAnswerCache(userKey).then(clearSharedFiles),
    // Changes that were waiting when the token ran out are sent once the same user is back.
    end !== 'expired' && forgetQueue(userKey),
  ]);
}

/** Read while the splash is still up, so that the Dashboard is drawn once and without its skeleton. */
function* restoreFirstScreen(userKey: string): SagaGenerator<void> {
  yield* all([DOMAINS_READ, UNREAD_READ].map((request) => restoreRead(userKey, request)));
  const domain = yield* read(selectActiveDomain);
  const range = yield* read(({ preferences }) => preferences.range);
  if (!domain) return;
  const query = { domainId: domain.id, ...datesOf(range, domain.reportTimeZone) };
  yield* restoreRead(userKey, { name: 'getDashboard', input: { query } });
}

/** The root saga. All that runs for a user starts with the session and is cancelled when it ends. */
export function* runApp(storage: ServerStorage): SagaGenerator<void> {
  yield* fork(watchDevice);
  yield* fork(endSignedOutTokens, storage.signedOutTokens);
  const [stored, signIn] = yield* call(() => Promise.all([loadPreferences(storage), loadSignIn(storage)]));
  yield* put(preferencesChanged(stored));
  yield* fork(() =>
    onChange(
      ({ preferences }) => preferences,
      (preferences) => call(writeStored, storage.keyOf(PREFERENCES), preferences),
    ),
  );
  if (signIn) yield* restoreFirstScreen(storage.keyOf(signIn.user.id));
  yield* put(sessionRestored(signIn));

  while (true) {
    const user = yield* read(({ session }) => session.user);
    if (user) {
      const userKey = storage.keyOf(user.id);
      const { ended } = yield* race({ ended: take(sessionEnded), running: runSession(storage, userKey) });
      yield* put(preferencesChanged({ activeDomainId: null }));
      yield* call(forgetSession, storage, userKey, ended?.payload);
    } else {
      yield* race([waitUntil(({ session }) => session.user !== null), runReads(storage.keyOf(NO_USER))]);
    }
  }
}
