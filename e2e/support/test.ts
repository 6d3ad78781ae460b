import { test as base } from '@playwright/test';
import { startStack, type Stack } from '../../dev/support/stack';

export { expect } from '@playwright/test';

/** Each worker has one installation: the real server and web build, and the stand-ins. Tests add users of their own. */
export const test = base.extend<object, { stack: Stack }>({
  stack: [
    async ({ browserName: _browserName }, provide) => {
      const stack = await startStack({ settings: { GOOGLE_DAILY_OPERATIONS: '1000000' } });
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ stack }, provide) => provide(stack.url),
});
