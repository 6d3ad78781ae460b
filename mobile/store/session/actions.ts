import type { SignIn } from '@clickweir/contract';
import { call, delay, put, race, type SagaGenerator } from 'typed-redux-saga';
import type { Outcome } from '@/services/api';
import { CAN_PUSH, stopPushes } from '@/services/push';
import { callApi } from '../call-api';
import { read } from '../effects';
import { preferencesChanged } from '../preferences';
import { queueChange } from '../queue/saga';
import { sessionEnded, signedIn, tokenSignedOut, type SessionEnd } from './slice';

const LEAVE_WITHIN_MS = 2000;

function* leave(end: SessionEnd): SagaGenerator<void> {
  yield* put(sessionEnded(end));
  yield* put(preferencesChanged({ lockEnabled: false }));
}

/** Signs out on this device at once. The server is told as soon as it can be reached. */
export function* signOut(): SagaGenerator<void> {
  const token = yield* read(({ session }) => session.token);
  if (token) yield* put(tokenSignedOut(token));
  yield* leave('signedOut');
}

/** Only the server in use sends pushes. One that is slow to hear this must not hold up the move to another. */
export function* leaveServer(): SagaGenerator<void> {
  if (!CAN_PUSH || !(yield* read(({ session }) => session.token))) return;
  yield* race([callApi({ name: 'removePushToken', input: {} }), delay(LEAVE_WITHIN_MS)]);
  yield* race([call(stopPushes), delay(LEAVE_WITHIN_MS)]);
}

export function* deleteAccount(): SagaGenerator<Outcome<undefined>> {
  const outcome = yield* callApi({ name: 'deleteMe', input: {} });
  if (outcome.ok) yield* leave('deleted');
  return outcome;
}

export function* startSession(signIn: SignIn): SagaGenerator<void> {
  // A mailed link can be opened while someone else is signed in here.
  const current = yield* read(({ session }) => session.user);
  if (current && current.id !== signIn.user.id) yield* signOut();
  yield* put(signedIn(signIn));

  const locale = yield* read(({ preferences }) => preferences.pickedLocale);
  if (locale && locale !== signIn.user.locale)
    yield* put(queueChange({ name: 'updateMe', input: { body: { locale } } }));
  yield* put(preferencesChanged({ pickedLocale: null }));
}
