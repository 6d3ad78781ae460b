import { afterAll } from 'vitest';
import { HandClock } from '../../../dev/support/hand-clock';
import { startStack, type StackOptions } from '../../../dev/support/stack';

/** An installation for this test file, on the real clock and with its worker running. */
export async function useLiveStack(options?: StackOptions) {
  const stack = await startStack(options);
  afterAll(() => stack.stop());
  return stack;
}

/** An installation for this test file whose clock and jobs move only when the test says so. */
export async function useStack({ now = '2027-03-10T15:00:00Z', ...options }: StackOptions & { now?: string } = {}) {
  const clock = new HandClock(now);
  return { ...(await useLiveStack({ ...options, deps: { ...options.deps, clock } })), clock };
}
