import type { RouteBody, SignIn } from '@clickweir/contract';
import { put, type SagaGenerator } from 'typed-redux-saga';
import { failed, isAnswerLost, type Outcome } from '@/services/api';
import { callApi } from '../call-api';
import { read } from '../effects';
import { readsOutdated } from '../reads/slice';
import { passwordAnswerLost, passwordChanged, renewalChanged } from './slice';

/**
 * A change of password whose answer was lost has ended the token too. So when the token is refused after one, the new
 * password is tried. This fails with `unauthorized` if the session is really over.
 */
export function* recoverPasswordChange(): SagaGenerator<Outcome<SignIn>> {
  const { user, unconfirmedPassword: password } = yield* read(({ session }) => session);
  if (!user || !password) return failed('unauthorized');
  const outcome = yield* callApi({ name: 'login', input: { body: { email: user.email, password } } });
  if (outcome.ok) yield* put(passwordChanged(outcome.data));
  return outcome.ok || isAnswerLost(outcome.error) ? outcome : failed('unauthorized');
}

export function* changePassword(body: RouteBody<'changePassword'>): SagaGenerator<Outcome<SignIn>> {
  // Recovering an earlier, different password would leave the user believing in this one.
  const isRetry = yield* read(({ session }) => session.unconfirmedPassword === body.newPassword);
  if (!isRetry) yield* put(passwordAnswerLost(null));

  yield* put(renewalChanged(true));
  let outcome = yield* callApi({ name: 'changePassword', input: { body } });
  if (outcome.ok) yield* put(passwordChanged(outcome.data));
  else if (outcome.error.code === 'unauthorized') outcome = yield* recoverPasswordChange();
  else if (isAnswerLost(outcome.error)) {
    yield* put(passwordAnswerLost(body.newPassword));
    // The next read shows whether the token still works.
    yield* put(readsOutdated());
  }
  yield* put(renewalChanged(false));
  return outcome;
}
