import { executionAsyncResource } from 'node:async_hooks';

const kept: object[] = [];

/**
 * V8 forgets the shape of Node's tick objects if it collects garbage while none is alive. From then on `nextTick`, which
 * each request calls six times, costs three times as much. So one is kept, before any large file is loaded.
 */
export function keepTicksFast(): void {
  process.nextTick(() => kept.push(executionAsyncResource()));
}
