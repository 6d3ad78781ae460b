import { map, range } from 'lodash-es';
import { expect, it } from 'vitest';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const stack = await useStack({ now: '2027-03-10T15:00:00Z' });
const user = await stack.addUser();
const [BOT, FRIEND, STRANGER] = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];

it('blocks many addresses, makes their auto blocks permanent, and names those that it refused', async () => {
  const site = await addSite(stack, user);
  const domainId = site.domain.id;
  await site.fakeClick({ ip: BOT });
  await user.call('createAllowlistEntry', { body: { domainId, kind: 'ip', value: FRIEND } });

  const body = { domainId, addresses: [BOT, FRIEND, STRANGER, STRANGER, '10.0.0.1'] };
  expect(await user.call('blockAddresses', { body })).toMatchObject({
    added: 2,
    refused: [
      { address: '10.0.0.1', code: 'not_public' },
      { address: FRIEND, code: 'allowlisted' },
    ],
  });
  expect(await user.call('blockAddresses', { body })).toMatchObject({ added: 0 });
  expect(await site.blocks()).toMatchObject(range(2).map(() => ({ source: 'manual', expiresAt: null })));
});

it('allows many addresses and lifts their blocks, but splits no range at great cost', async () => {
  const site = await addSite(stack, user);
  const domainId = site.domain.id;
  await site.fakeClick({ ip: BOT });
  await user.call('createBlock', { body: { domainId, kind: 'range', value: '2a01:4f8:1:2::/64' } });

  const body = { domainId, addresses: [BOT, '2a01:4f8:1:2::9', FRIEND] };
  const refused = [{ address: '2a01:4f8:1:2::9', code: 'costly_split' }];
  expect(await user.call('allowAddresses', { body })).toEqual({ added: 2, refused });
  expect(await user.call('allowAddresses', { body })).toEqual({ added: 0, refused });
  expect(map((await user.call('listAllowlist', { query: { domainId } })).items, 'value').sort()).toEqual([BOT, FRIEND]);
  expect((await site.blocks()).filter(({ syncState }) => syncState !== 'removing')).toMatchObject([{ kind: 'range' }]);
});

it('fills the allowlist, and names the addresses that found no room', async () => {
  const domainId = (await addSite(stack, user)).domain.id;
  const answers = [];
  for (const first of [45, 46, 47]) {
    const addresses = range(200).map((number) => `${first}.0.${number}.7`);
    answers.push(await user.call('allowAddresses', { body: { domainId, addresses } }));
  }
  expect(map(answers, 'added')).toEqual([200, 200, 100]);
  expect(answers[2].refused).toEqual(
    range(100, 200).map((number) => ({ address: `47.0.${number}.7`, code: 'allowlist_full' })),
  );
});

it('changes nothing when one of them is no address', async () => {
  const site = await addSite(stack, user);
  const refusal = await user.refusal('blockAddresses', { body: { domainId: site.domain.id, addresses: [BOT, 'x'] } });
  expect(refusal.errors).toEqual([{ field: 'addresses.1', code: 'invalid_ip' }]);
  expect(await site.blocks()).toEqual([]);
});
