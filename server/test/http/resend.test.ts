import { expect, it } from 'vitest';
import { consentToMeta } from '../../../dev/support/connect-meta';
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

it('gives a resent claim its connection, though a claim works once', async () => {
  const user = await stack.addUser({ plan: 'enterprise' });
  const returned = await consentToMeta(user, (await user.addDomain()).id, stack.meta.addPerson({}));
  const input = { body: { claim: returned.searchParams.get('claim') }, headers: { 'Idempotency-Key': 'first' } };
  const first = await user.call('claimConnection', input);
  expect(await user.call('claimConnection', input)).toEqual(first);
  expect((await user.refusal('claimConnection', { body: input.body })).code).toBe('not_found');
});
