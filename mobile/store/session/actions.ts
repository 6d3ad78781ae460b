import type { RouteBody, SignIn } from '@clickweir/contract';
import { put, spawn, type SagaGenerator } from 'typed-redux-saga';
import type { Outcome } from '@/services/api';
import { callApi } from '../call-api';
import { read } from '../effects';
import { preferencesChanged } from '../preferences';
import { renewalChanged, sessionEnded, signedIn, type SessionEnd } from './slice';

function* leave(end: SessionEnd): SagaGenerator<void> {
  yield* put(sessionEnded(end));
  yield* put(preferencesChanged({ lockEnabled: false }));
}

/** Signs out on this device at once, whether or not the server can be told. */
export function* signOut(): SagaGenerator<void> {
  yield* spawn(() => callApi({ name: 'logout', input: {} }));
  yield* leave('signedOut');
}

export function* deleteAccount(): SagaGenerator<Outcome<undefined>> {
  const outcome = yield* callApi({ name: 'deleteMe', input: {} });
  if (outcome.ok) yield* leave('deleted');
  return outcome;
}

export function* changePassword(body: RouteBody<'changePassword'>): SagaGenerator<Outcome<SignIn>> {
  yield* put(renewalChanged(true));
  const outcome = yield* callApi({ name: 'changePassword', input: { body } });
  if (outcome.ok) yield* put(signedIn(outcome.data));
  yield* put(renewalChanged(false));
  return outcome;
}

export function* startSession(signIn: SignIn): SagaGenerator<void> {
  // A mailed link can be opened while someone else is signed in here.
  const current = yield* read(({ session }) => session.user);
  if (current && current.id !== signIn.user.id) yield* signOut();
  yield* put(signedIn(signIn));
}
