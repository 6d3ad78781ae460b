import { find } from 'lodash-es';
import { expect, it } from 'vitest';
import { connectMeta } from '../../../dev/support/connect-meta';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { addMember } from '../../../dev/support/team';
import { notify } from '../../src/accounts/notifications/notify';
import { LEAD_ANSWERS } from '../support/furnished-user';
import { useStack } from '../support/use-stack';
import { agencyOn } from './support';

const stack = await useStack();
const phoneOf = ({ user }) => `ExponentPushToken[${user.id}]`;
const registerPhone = (person) => person.call('registerPushToken', { body: { pushToken: phoneOf(person) } });
const pushTo = (person) => find(stack.push.messages, { to: phoneOf(person) });

it("tells each of a domain's people in their own language, and each reads for themselves", async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack);
  const client = await join({ role: 'viewer', domainIds: [bakery.id] }, { locale: 'pt-BR' });
  const otherClient = await join({ role: 'viewer', domainIds: [garage.id] });
  await Promise.all([owner, client, otherClient].map(registerPhone));
  await sendFakeClick(stack.url, bakery);
  await stack.runDueJobs();

  expect(pushTo(owner)).toMatchObject({ title: 'Fake click caught', badge: 1 });
  expect(pushTo(client)).toMatchObject({ title: expect.stringMatching(/^Clique falso/), badge: 1 });
  expect(pushTo(otherClient)).toBeUndefined();
  expect(await client.call('readAllNotifications')).toEqual({ unread: 0 });
  expect(await owner.call('getUnreadCount')).toEqual({ unread: 1 });
});

it('tells those who get a domain while its notification is gathering', async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack);
  const [widened, successor] = [await join({ domainIds: [garage.id] }), await join()];
  await successor.addDomain();
  const ofSuccessor = await addMember(successor, await stack.addUser());
  await sendFakeClick(stack.url, bakery, { ip: '203.0.113.1' });
  await owner.call('readAllNotifications');

  const invited = await join({ domainIds: [bakery.id] });
  await owner.call('updateMember', { params: { id: widened.memberId }, body: { domainIds: [bakery.id] } });
  await owner.call('handOverDomain', { params: { id: bakery.id }, body: { memberId: successor.memberId } });
  await sendFakeClick(stack.url, bakery, { ip: '198.51.100.1' });
  for (const person of [owner, successor, invited, widened, ofSuccessor]) {
    expect((await person.call('listNotifications')).items).toMatchObject([
      { title: '2 offenders caught', read: false },
    ]);
  }
});

it("shows a lead as new until that person has read it, on the owner's plan", async () => {
  const { owner, bakery, join } = await agencyOn(stack, { plan: 'enterprise' });
  const client = await join({ role: 'viewer' }, { plan: 'free' });
  stack.meta.clock = stack.clock;
  const meta = await connectMeta(owner, stack.meta, bakery.id);
  await stack.runDueJobs();
  await stack.meta.submitLead(meta, LEAD_ANSWERS);
  await stack.runDueJobs();

  const unreadOf = async (person) =>
    (await person.call('listLeads', { query: { domainId: bakery.id } })).items[0].unreadNotificationId;
  await client.call('readNotification', { params: { id: await unreadOf(client) } });
  expect([await unreadOf(client), await unreadOf(owner)]).toEqual([null, expect.any(String)]);
});

it('shows and pushes nothing that was being written while its member was removed', async () => {
  const { owner, bakery, join } = await agencyOn(stack);
  const member = await join();
  await Promise.all([owner, member].map(registerPhone));
  await stack.deps.db.transaction(async (transaction) => {
    await notify(stack.deps, { domainId: bakery.id, kind: 'trackerQuiet', targetId: bakery.id }, transaction);
    await owner.call('removeMember', { params: { id: member.memberId } });
  });
  await stack.runDueJobs();
  expect(await member.call('listNotifications')).toMatchObject({ items: [], unread: 0 });
  expect([pushTo(owner), pushTo(member)]).toEqual([expect.anything(), undefined]);
});

it('mails each person a digest of just their domains', async () => {
  const { owner, bakery, garage, join } = await agencyOn(stack);
  const client = await join({ role: 'viewer', domainIds: [bakery.id] }, { locale: 'pt-BR' });
  const removed = await join();
  for (const domain of [bakery, garage]) await sendClick(stack.url, domain);
  stack.clock.set('2027-03-15T12:07:00Z');
  await stack.runJob('queueDigests');
  await owner.call('removeMember', { params: { id: removed.memberId } });
  await stack.runDueJobs();

  const digestOf = ({ user }) =>
    stack.mail.mails.find(({ to, subject }) => to === user.email && /week|semana/.test(subject));
  expect(digestOf(owner).text).toMatch(/bakery\.example.*garage\.example/s);
  expect(digestOf(client).text).toMatch(/bakery\.example\)\nCliques em anúncios: 1/);
  expect(digestOf(client).text).not.toContain('garage');
  expect(digestOf(removed)).toBeUndefined();
});
