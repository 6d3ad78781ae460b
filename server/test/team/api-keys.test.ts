import { map } from 'lodash-es';
import { expect, it } from 'vitest';
import { addApiKey, addMember } from '../../../dev/support/team';
import { apiKeys } from '../../src/accounts/keys/model';
import { SECOND } from '../../src/core/clock';
import { useStack } from '../support/use-stack';
import { agencyOn, blockOn, rolesOf } from './support';

const stack = await useStack();

it('shows a token once, and keeps it nowhere', async () => {
  const { owner } = await agencyOn(stack);
  const key = await addApiKey(owner, stack.url, { name: ' Sheets ', role: 'viewer' });
  await key.call('listDomains');
  const { items } = await owner.call('listApiKeys');
  expect(items).toMatchObject([{ name: 'Sheets', role: 'viewer', domainIds: null, tokenEnd: key.token.slice(-4) }]);
  const stored = await apiKeys(stack.deps.db).findAll({ raw: true });
  expect(JSON.stringify([items, stored, stack.logLines])).not.toContain(key.token.slice(-20));
});

it('notes the last use, at most once a minute', async () => {
  const { owner } = await agencyOn(stack);
  const key = await addApiKey(owner, stack.url);
  const lastUse = async () => (await owner.call('listApiKeys')).items[0].lastUsedAt;
  const useAfter = async (seconds) => {
    stack.clock.advance(seconds * SECOND);
    await key.call('listDomains');
    return stack.clock.now().toISOString();
  };
  expect(await lastUse()).toBeNull();
  const first = await useAfter(0);
  await useAfter(59);
  expect(await lastUse()).toBe(first);
  expect(await useAfter(1)).toBe(await lastUse());
});

it("opens its owner's domains, later ones too, but none that is only shared with them", async () => {
  const [owner, other] = [await stack.addUser(), await agencyOn(stack)];
  const key = await addApiKey(owner, stack.url, { role: 'viewer' });
  await owner.addDomain({ hostname: 'later.example' });
  await addMember(other.owner, owner);
  expect(await rolesOf(key)).toEqual({ 'later.example': 'viewer' });
  expect((await key.refusal('listBlocks', { query: { domainId: other.bakery.id } })).status).toBe(404);
});

it('follows a change of role or domains at once, also for a resend, and ends when deleted', async () => {
  const { owner, bakery, garage } = await agencyOn(stack);
  const key = await addApiKey(owner, stack.url, { domainIds: [bakery.id] });
  const params = { id: key.keyId };
  const input = { ...blockOn(bakery), headers: { 'Idempotency-Key': 'same' } };
  expect(await key.call('createBlock', input)).toEqual(await key.call('createBlock', input));
  for (const other of [owner, await addApiKey(owner, stack.url)]) {
    expect((await other.refusal('createBlock', input)).code).toBe('duplicate_block');
  }

  await owner.call('updateApiKey', { params, body: { role: 'viewer' } });
  expect((await key.refusal('createBlock', input)).status).toBe(403);
  await owner.call('updateApiKey', { params, body: { domainIds: [garage.id] } });
  expect((await key.refusal('createBlock', input)).status).toBe(404);
  expect(map((await key.call('getOverview')).items, 'hostname')).toEqual(['garage.example']);
  await owner.call('deleteApiKey', { params });
  expect((await key.refusal('createBlock', input)).status).toBe(401);
});

it('opens nothing once its one domain is deleted, and ends with the account', async () => {
  const { owner, bakery } = await agencyOn(stack);
  const key = await addApiKey(owner, stack.url, { domainIds: [bakery.id] });
  await owner.call('deleteDomain', { params: { id: bakery.id } });
  expect(await rolesOf(key)).toEqual({});
  await owner.call('deleteMe');
  expect((await key.refusal('listDomains')).status).toBe(401);
});
