import { map } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { addApiKey, addMember } from '../../../dev/support/team';
import { accessLost, becameViewer } from '../../src/accounts/domains/events';
import { notify } from '../../src/accounts/notifications/notify';
import { subscriptionsOf } from '../../src/core/events';
import { tablesHolding } from '../support/tables';
import { useStack } from '../support/use-stack';
import { agencyOn, blockOn, rolesOf } from './support';

const stack = await useStack();

const news = [];
for (const [name, event] of Object.entries({ accessLost, becameViewer })) {
  subscriptionsOf(stack.deps).push(event.subscribe(async (_deps, payload) => news.push({ name, ...payload })));
}
const newsOf = ({ user }) => news.filter(({ userId }) => userId === user.id);
const tell = (domain) => notify(stack.deps, { domainId: domain.id, kind: 'trackerQuiet', targetId: domain.id });

it("applies the owner's plan, whatever the member's own", async () => {
  const [large, small] = [await agencyOn(stack, { plan: 'enterprise' }), await agencyOn(stack, { plan: 'free' })];
  await addMember(large.owner, small.owner);
  await addMember(small.owner, large.owner);
  expect(await small.owner.call('getDomain', { params: { id: large.bakery.id } })).toMatchObject({
    role: 'manager',
    plan: 'enterprise',
    ownerEmail: large.owner.user.email,
  });
  expect((await small.owner.call('listLeads', { query: { domainId: large.bakery.id } })).items).toEqual([]);
  expect((await large.owner.refusal('listLeads', { query: { domainId: small.bakery.id } })).code).toBe('plan_required');
});

it('lets nobody pass on a domain that is only shared with them', async () => {
  const { bakery, garage, join } = await agencyOn(stack);
  const manager = await join({ domainIds: [bakery.id] });
  const statusOf = async (name, body) => (await manager.refusal(name, { body: { ...body, role: 'viewer' } })).status;
  for (const [domainIds, status] of [
    [[bakery.id], 403],
    [null, 403],
    [[garage.id], 404],
  ]) {
    expect(await statusOf('inviteMember', { email: 'friend@else.example', domainIds })).toBe(status);
    expect(await statusOf('createApiKey', { name: 'Mine', domainIds })).toBe(status);
  }
  const ownEntry = { params: { id: manager.memberId }, body: { domainIds: null } };
  expect((await manager.refusal('updateMember', ownEntry)).status).toBe(404);

  await manager.addDomain({ hostname: 'own.example' });
  expect(await rolesOf(await addMember(manager, await stack.addUser()))).toEqual({ 'own.example': 'manager' });
});

it("writes exports in the member's own language", async () => {
  const { owner, bakery, join } = await agencyOn(stack);
  const client = await join({ role: 'viewer' }, { locale: 'pt-BR' });
  const fileOf = async (user) => (await user.send('exportBlocks', { query: { domainId: bakery.id } })).text();
  expect(await fileOf(client)).toContain('Valor');
  expect(await fileOf(owner)).toContain('Blocked value');
});

describe.each([
  ['removal', ({ owner }, { memberId: id }) => owner.call('removeMember', { params: { id } })],
  ['leaving', (_agency, member) => member.call('leaveMembership', { params: { id: member.memberId } })],
  [
    'a choice of other domains',
    ({ owner, garage }, { memberId: id }) =>
      owner.call('updateMember', { params: { id }, body: { domainIds: [garage.id] } }),
  ],
])('a member who loses a domain by %s', (_name, lose) => {
  it('has nothing more of it: no figures, notification, waiting push, kept answer or monthly report', async () => {
    const agency = await agencyOn(stack);
    const { owner, bakery } = agency;
    const member = await agency.join({ domainIds: [bakery.id] });
    const pushToken = `ExponentPushToken[${member.memberId}]`;
    await member.call('registerPushToken', { body: { pushToken } });
    const keptBlock = { ...blockOn(bakery), headers: { 'Idempotency-Key': 'queued' } };
    await member.call('createBlock', keptBlock);
    for (const email of [member.user.email, 'client@bakery.example']) {
      await member.call('createReportRecipient', { body: { domainId: bakery.id, email } });
    }
    await tell(bakery);
    expect(await member.call('getUnreadCount')).toEqual({ unread: 1 });

    await lose(agency, member);
    await tell(bakery);
    await stack.runDueJobs();

    expect(newsOf(member)).toMatchObject([{ name: 'accessLost', domainIds: [bakery.id] }]);
    expect(map((await member.call('getOverview')).items, 'domainId')).not.toContain(bakery.id);
    expect(await member.call('listNotifications')).toMatchObject({ items: [], unread: 0 });
    expect(map(stack.push.messages, 'to')).not.toContain(pushToken);
    expect((await member.refusal('createBlock', keptBlock)).status).toBe(404);
    const query = { domainId: bakery.id };
    expect(map((await owner.call('listReportRecipients', { query })).items, 'email')).toEqual([
      'client@bakery.example',
    ]);
    expect((await owner.call('listBlocks', { query })).items).toHaveLength(1);
    expect(await owner.call('getUnreadCount')).toEqual({ unread: 2 });
  });
});

it('keeps answers apart by person, and refuses a resend from a manager who has become a viewer', async () => {
  const { owner, bakery, join } = await agencyOn(stack);
  const member = await join({ domainIds: [bakery.id] });
  const input = { ...blockOn(bakery), headers: { 'Idempotency-Key': 'same' } };
  expect(await member.call('createBlock', input)).toEqual(await member.call('createBlock', input));
  expect((await owner.refusal('createBlock', input)).code).toBe('duplicate_block');

  await owner.call('updateMember', { params: { id: member.memberId }, body: { role: 'viewer' } });
  expect((await member.refusal('createBlock', input)).code).toBe('role_required');
  expect(newsOf(member)).toMatchObject([{ name: 'becameViewer', domainIds: [bakery.id] }]);
});

it('takes a deleted domain out of the choices, without widening any', async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack);
  const [ofOne, ofBoth] = [await join({ domainIds: [bakery.id] }), await join({ domainIds: [bakery.id, garage.id] })];
  await owner.call('deleteDomain', { params: { id: bakery.id } });
  expect(await rolesOf(ofOne)).toEqual({});
  expect((await owner.call('listMembers')).items).toMatchObject([{ id: ofBoth.memberId, domainIds: [garage.id] }]);
});

describe('deleting an account', () => {
  it('first says who would lose which domains, and then takes them away', async () => {
    const { owner, garage, join } = await agencyOn(stack);
    const colleague = await join({}, { email: 'colleague@agency.example' });
    await join({ role: 'viewer', domainIds: [garage.id] }, { email: 'office@garage.example' });
    await owner.call('inviteMember', { body: { email: 'undecided@agency.example', role: 'viewer', domainIds: null } });
    expect((await owner.call('previewAccountDeletion')).members).toEqual([
      { email: 'colleague@agency.example', hostnames: ['bakery.example', 'garage.example'] },
      { email: 'office@garage.example', hostnames: ['garage.example'] },
    ]);

    await owner.call('deleteMe');
    expect(await rolesOf(colleague)).toEqual({});
    expect((await colleague.call('listMemberships')).items).toEqual([]);
  });

  it("leaves the owner's domains alone when it is a member's, and a new account of that address is no member", async () => {
    const { owner, bakery, garage, join } = await agencyOn(stack);
    const member = await join();
    await member.call('deleteMe');
    await stack.runDueJobs();
    expect(newsOf(member)).toMatchObject([{ name: 'accessLost', domainIds: [bakery.id, garage.id].sort() }]);
    expect(await rolesOf(owner)).toEqual({ 'bakery.example': 'owner', 'garage.example': 'owner' });
    expect((await owner.call('listMembers')).items).toEqual([]);
    expect(await tablesHolding(stack.deps.db, [member.user.email, member.user.id])).toEqual([]);
    expect(await rolesOf(await stack.addUser({ email: member.user.email }))).toEqual({});
  });
});

it('records who was given or lost access, in the domains concerned and no others', async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack);
  const member = await join({ domainIds: [bakery.id] });
  await owner.call('updateMember', { params: { id: member.memberId }, body: { domainIds: null } });
  await member.call('leaveMembership', { params: { id: member.memberId } });
  const key = await addApiKey(owner, stack.url, { name: 'Sheets', domainIds: [garage.id] });
  await owner.call('updateApiKey', { params: { id: key.keyId }, body: { role: 'viewer' } });
  await owner.call('deleteApiKey', { params: { id: key.keyId } });

  const activityOf = async ({ id }) =>
    (await owner.call('listActivity', { query: { domainId: id } })).items
      .filter(({ action }) => /^(member|key)\./.test(action))
      .map(({ action, actor, target, before, after }) => [action, actor, target, before, after])
      .reverse();
  const [boss, colleague] = [owner.user.email, member.user.email];
  expect(await activityOf(bakery)).toEqual([
    ['member.invited', boss, colleague, null, 'manager'],
    ['member.joined', colleague, colleague, null, 'manager'],
    ['member.left', colleague, colleague, 'manager', null],
  ]);
  expect(await activityOf(garage)).toEqual([
    ['member.changed', boss, colleague, null, 'manager'],
    ['member.left', colleague, colleague, 'manager', null],
    ['key.created', boss, 'Sheets', null, 'manager'],
    ['key.changed', boss, 'Sheets', 'manager', 'viewer'],
    ['key.deleted', boss, 'Sheets', 'viewer', null],
  ]);
});

it('records that an invitation is withdrawn from the domains that its successor leaves out', async () => {
  const { owner, bakery, garage } = await agencyOn(stack);
  for (const domainIds of [null, [bakery.id]]) {
    await owner.call('inviteMember', { body: { email: 'baker@client.example', role: 'viewer', domainIds } });
  }
  const actionsOf = async ({ id }) =>
    map((await owner.call('listActivity', { query: { domainId: id } })).items, 'action');
  expect(await actionsOf(bakery)).toEqual(['member.invited', 'member.invited', 'domain.created']);
  expect(await actionsOf(garage)).toEqual(['invitation.withdrawn', 'member.invited', 'domain.created']);
});

it("leaves the hostname to the owner, so that nobody can try out the owner's other sites", async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack);
  const domainIds = [bakery.id];
  const edit = async (client, hostname) =>
    (await client.send('updateDomain', { params: { id: bakery.id }, body: { hostname, displayName: 'Bread' } })).status;
  for (const manager of [await join({ domainIds }), await addApiKey(owner, stack.url, { domainIds })]) {
    expect([await edit(manager, garage.hostname), await edit(manager, 'unknown.example')]).toEqual([403, 403]);
    expect(await edit(manager, 'https://Bakery.example/')).toBe(200);
  }
  expect(await edit(owner, 'bread.example')).toBe(200);
});
