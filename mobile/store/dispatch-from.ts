import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { put, take, type SagaGenerator } from 'typed-redux-saga';

/** Turns a subscription to the outside into actions, until the saga is cancelled. */
export function* dispatchFrom(
  subscribe: (dispatch: (action: UnknownAction) => void) => () => void,
): SagaGenerator<void> {
  const actions = eventChannel<UnknownAction>(subscribe, buffers.expanding());
  try {
    while (true) yield* put(yield* take(actions));
  } finally {
    actions.close();
  }
}
