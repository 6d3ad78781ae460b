import { expect, it } from 'vitest';
import { useStack } from '../support/use-stack';

const stack = await useStack();

it('gives a resent Add domain its first answer, for as long as the domain exists', async () => {
  const user = await stack.addUser();
  const input = { body: { hostname: 'shop.example', displayName: 'Shop' }, headers: { 'Idempotency-Key': 'first' } };
  const first = await user.call('createDomain', input);
  expect(await user.call('createDomain', input)).toEqual(first);
  expect((await user.refusal('createDomain', { body: input.body })).code).toBe('duplicate_domain');

  await user.call('deleteDomain', { params: { id: first.id } });
  stack.clock.advance(3_600_000);
  await stack.runDueJobs();
  expect((await user.call('createDomain', input)).id).not.toBe(first.id);
});
