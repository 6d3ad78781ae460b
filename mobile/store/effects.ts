import { select, take, type SagaGenerator } from 'typed-redux-saga';
import type { RootState } from './state';

export function* read<Value>(selector: (state: RootState) => Value): SagaGenerator<Value> {
  return (yield* select(selector)) as Value;
}

export function* waitUntil(isTrue: (state: RootState) => boolean): SagaGenerator<void> {
  while (!(yield* read(isTrue))) yield* take('*');
}

/** Runs `react` each time the selected value differs from the one that it last saw. Runs never overlap. */
export function* onChange<Value>(
  selector: (state: RootState) => Value,
  react: (value: Value) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  let seen = yield* read(selector);
  while (true) {
    yield* waitUntil((state) => selector(state) !== seen);
    seen = yield* read(selector);
    yield* react(seen);
  }
}
