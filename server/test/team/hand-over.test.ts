import { find, map } from 'lodash-es';
import { expect, it } from 'vitest';
import { connectMeta } from '../../../dev/support/connect-meta';
import { addApiKey, addMember } from '../../../dev/support/team';
import { MINUTE } from '../../src/core/clock';
import { useStack } from '../support/use-stack';
import { agencyOn, blockOn, rolesOf } from './support';

const stack = await useStack();
const handOver = (domain, { memberId }) => ({ params: { id: domain.id }, body: { memberId } });

it("moves a domain with its chosen members, but without the old owner's other members and keys", async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack, { plan: 'pro' });
  const successor = await join({ role: 'viewer', domainIds: [bakery.id] }, { plan: 'free' });
  const chosen = await join({ role: 'viewer', domainIds: [bakery.id, garage.id] });
  const ofAll = await join();
  const keys = [await addApiKey(owner, stack.url), await addApiKey(owner, stack.url, { domainIds: [bakery.id] })];
  await owner.call('createBlock', blockOn(bakery));

  const input = { ...handOver(bakery, successor), headers: { 'Idempotency-Key': 'once' } };
  await owner.call('handOverDomain', input);
  await owner.call('handOverDomain', input);

  const params = { id: bakery.id };
  expect(await successor.call('getDomain', { params })).toMatchObject({
    role: 'owner',
    plan: 'free',
    siteKey: bakery.siteKey,
  });
  expect(await rolesOf(owner)).toEqual({ 'bakery.example': 'manager', 'garage.example': 'owner' });
  expect(await rolesOf(chosen)).toEqual({ 'bakery.example': 'viewer', 'garage.example': 'viewer' });
  expect(await rolesOf(ofAll)).toEqual({ 'garage.example': 'manager' });
  expect(await Promise.all(keys.map(rolesOf))).toEqual([{ 'garage.example': 'manager' }, {}]);
  expect((await owner.refusal('deleteDomain', { params })).status).toBe(403);
  const team = map((await successor.call('listMembers')).items, 'email');
  expect(team.sort()).toEqual([owner.user.email, chosen.user.email].sort());

  await owner.call('deleteMe');
  await stack.runDueJobs();
  expect((await successor.call('listBlocks', { query: { domainId: bakery.id } })).items).toHaveLength(1);
});

it('lists a domain once for everyone after it has gone there and back', async () => {
  const { owner, bakery, join } = await agencyOn(stack);
  const partner = await join();
  await partner.addDomain({ hostname: 'partner.example' });
  const both = await addMember(partner, await join({ role: 'viewer', domainIds: [bakery.id] }));
  const invitation = await partner.call('inviteMember', {
    body: { email: owner.user.email, role: 'viewer', domainIds: null },
  });
  const rolesOnBakery = () =>
    Promise.all(
      [owner, partner, both].map(async (person) =>
        (await person.call('listDomains')).items.filter(({ id }) => id === bakery.id).map(({ role }) => role),
      ),
    );

  await owner.call('handOverDomain', handOver(bakery, partner));
  expect(await rolesOnBakery()).toEqual([['manager'], ['owner'], ['manager']]);
  await owner.call('acceptInvitation', { params: { id: invitation.id } });
  expect(await rolesOnBakery()).toEqual([['viewer'], ['owner'], ['manager']]);
  await partner.call('handOverDomain', handOver(bakery, { memberId: invitation.id }));
  expect(await rolesOnBakery()).toEqual([['owner'], ['manager'], []]);
});

it('gives a domain to one of two people who are handed it at once', async () => {
  const { owner, bakery, join } = await agencyOn(stack);
  const people = [await join(), await join()];
  const answers = await Promise.all(people.map((person) => owner.send('handOverDomain', handOver(bakery, person))));
  expect(map(answers, 'status').sort()).toEqual([204, 403]);
});

it('refuses, and changes nothing, when the successor cannot take the domain', async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack, { plan: 'enterprise' });
  const codeFor = async (member) => (await owner.refusal('handOverDomain', handOver(bakery, member))).code;
  const email = (await stack.addUser()).user.email;
  const invited = await owner.call('inviteMember', { body: { email, role: 'manager', domainIds: null } });
  expect(await codeFor({ memberId: invited.id })).toBe('not_a_member');
  expect(await codeFor(await join({ domainIds: [garage.id] }))).toBe('not_a_member');
  expect(await codeFor(await (await agencyOn(stack)).join())).toBe('not_found');

  const namesake = await join();
  await namesake.addDomain({ hostname: bakery.hostname });
  expect(await codeFor(namesake)).toBe('new_owner_has_domain');

  stack.meta.clock = stack.clock;
  await connectMeta(owner, stack.meta, bakery.id);
  expect(await codeFor(await join({}, { plan: 'pro' }))).toBe('new_owner_lacks_plan');
  expect(await rolesOf(owner)).toEqual({ 'bakery.example': 'owner', 'garage.example': 'owner' });
});

const LOSSES = {
  'is removed': (owner, _former, params) => owner.call('removeMember', { params }),
  'becomes a viewer': (owner, _former, params) => owner.call('updateMember', { params, body: { role: 'viewer' } }),
  'closes their account': (_owner, former) => former.call('deleteMe'),
};

it.each(Object.keys(LOSSES))('asks the new owner to renew the server key when its maker %s', async (loss) => {
  const { owner: former, bakery, join } = await agencyOn(stack);
  const [owner, colleague] = [await join(), await join({ domainIds: [bakery.id] })];
  const params = { id: bakery.id };
  const { serverKey } = await former.call('renewServerKey', { params });
  await former.call('handOverDomain', handOver(bakery, owner));
  const isExposed = async () => (await owner.call('getDomainHealth', { params })).troubles.includes('serverKeyExposed');
  expect(await isExposed()).toBe(false);

  const { id } = find((await owner.call('listMembers')).items, { email: former.user.email });
  await LOSSES[loss](owner, former, { id });
  stack.clock.advance(MINUTE);
  await stack.runDueJobs();
  expect(await isExposed()).toBe(true);
  expect((await owner.call('listNotifications')).items).toMatchObject([{ kind: 'serverKeyExposed' }]);
  expect((await colleague.call('listNotifications')).items).toEqual([]);
  expect(stack.mail.mails).toContainEqual(
    expect.objectContaining({ to: owner.user.email, subject: 'Renew the server key: bakery.example' }),
  );
  const headers = { Authorization: `Bearer ${serverKey}` };
  await stack.anonymous.call('reportConversion', { query: { domainId: bakery.id }, body: { orderId: '1' }, headers });

  await owner.call('renewServerKey', { params });
  expect(await isExposed()).toBe(false);
});
