import { call, delay, fork, race, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { isAnswerLost } from '@/services/api';
import type { TokenStore } from '@/services/token-store';
import { callInTime } from '../call-api';
import { isWakeUp } from '../device';
import { signedIn, tokenSignedOut } from './slice';

const RETRY_EVERY_MS = 10_000;

function* logOut(token: string): SagaGenerator<void> {
  while (true) {
    const outcome = yield* callInTime({ name: 'logout', input: {} }, { token });
    if (outcome.ok || !isAnswerLost(outcome.error)) return;
    yield* race([delay(RETRY_EVERY_MS), take([isWakeUp, signedIn.match])]);
  }
}

/** Tells the server of each sign-out, across restarts if need be. Until it knows, the token works and pushes come. */
export function* endSignedOutTokens(signedOutTokenStore: TokenStore): SagaGenerator<void> {
  const stored = yield* call(() => signedOutTokenStore.read().catch(() => null));
  const tokens = new Set(stored?.split(' '));

  async function save(): Promise<void> {
    const text = [...tokens].join(' ');
    await (text ? signedOutTokenStore.write(text) : signedOutTokenStore.remove()).catch(() => undefined);
  }

  function* end(token: string): SagaGenerator<void> {
    tokens.add(token);
    yield* call(save);
    yield* logOut(token);
    tokens.delete(token);
    yield* call(save);
  }

  for (const token of [...tokens]) yield* fork(end, token);
  yield* takeEvery(tokenSignedOut, ({ payload }) => end(payload));
}
