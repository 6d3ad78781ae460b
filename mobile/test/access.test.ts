import { randomUUID } from 'node:crypto';
import { queueChange } from '@/store/queue/saga';
import { REFRESH_EVERY_MS } from '@/store/reads/saga';
import { DOMAINS_READ } from '@/store/selectors';
import { phone } from './support/phone';
import { pass, runStore } from './support/run-store';

const app = runStore();

let shared;
let own;

beforeEach(async () => {
  shared = Object.assign(app.records.domains[0], { role: 'manager' });
  own = { ...shared, id: randomUUID(), hostname: 'own.example', role: 'owner' };
  app.records.domains.push(own);
  await app.watch(DOMAINS_READ.name, DOMAINS_READ.input);
});

function block({ id: domainId }, value) {
  app.store.dispatch(
    queueChange({ name: 'createBlock', input: { body: { domainId, kind: 'ip', value } } }, value, domainId),
  );
}

const refusals = () => app.state().queue.refusals.map(({ change, error }) => `${change.subject} ${error.code}`);

test("the first 404 after a removal clears that domain's answers, and keeps another's", async () => {
  const [lead] = app.records.leads;
  const reads = [
    await app.watch('listVisitors'),
    await app.watch('getLead', { params: { id: lead.id } }),
    await app.watch('listNotifications', { query: {} }),
  ];
  const kept = await app.watch('listKeywords', { query: { domainId: own.id } });
  for (const read of [...reads, kept]) read.leave();
  expect(await phone.storedText()).toContain(shared.id);

  Object.assign(app.records, { domains: [own], leads: [] });
  await app.watch('getLead', { params: { id: lead.id } });

  expect(app.state().access.unseen).toMatchObject([{ hostname: 'shop.example', after: null }]);
  expect(reads.map((read) => read.shown())).toEqual([undefined, undefined, undefined]);
  expect(await phone.storedText()).not.toContain(shared.id);
  expect(await phone.storedText()).toContain('locksmith');
  expect(kept.shown().items).toHaveLength(1);
});

test("a removal takes that domain's pushes off the phone", async () => {
  const [{ id: notificationId, kind, targetId }] = app.records.notifications;
  for (const { id: domainId, hostname } of [shared, own])
    phone.shownPushes.set(hostname, { notificationId, kind, targetId, domainId });
  app.records.domains = [own];
  await pass(REFRESH_EVERY_MS);
  expect([...phone.shownPushes.keys()]).toEqual(['own.example']);
});

test('a removal while the app was closed clears what it had stored', async () => {
  (await app.watch('listVisitors')).leave();
  app.records.domains = [own];
  await app.restart();
  expect(await phone.storedText()).toContain(shared.id);
  await app.watch(DOMAINS_READ.name, DOMAINS_READ.input);
  expect(await phone.storedText()).not.toContain(shared.id);
});

test("an unblock that meets a removal is not taken for done, and the domain's other changes are never sent", async () => {
  const [{ id, value }] = app.records.blocks;
  Object.assign(app.records, { domains: [own], blocks: [] });
  app.store.dispatch(queueChange({ name: 'deleteBlock', input: { params: { id } } }, value, shared.id));
  block(shared, '192.0.2.1');
  block(own, '192.0.2.2');
  await pass();

  expect(refusals()).toEqual([`${value} access_ended`, '192.0.2.1 access_ended']);
  expect(app.api.callsTo('createBlock').map(({ input }) => input.body.value)).toEqual(['192.0.2.2']);
});

test.each([
  ['viewer', ['192.0.2.1 role_required']],
  ['owner', []],
])('a manager who becomes %s is told, and keeps only the changes that the role allows', async (role, refused) => {
  app.api.faults.createBlock = 'unavailable';
  block(shared, '192.0.2.1');
  shared.role = role;
  await pass(REFRESH_EVERY_MS);

  expect(app.state().access.unseen).toMatchObject([{ after: role }]);
  expect(refusals()).toEqual(refused);
  expect(app.state().queue.waiting).toHaveLength(1 - refused.length);
});

test('an owner is not told of a domain that they deleted, but its answers go', async () => {
  (await app.watch('listKeywords', { query: { domainId: own.id } })).leave();
  app.records.domains = [shared];
  await pass(REFRESH_EVERY_MS);
  expect(app.state().access.unseen).toEqual([]);
  expect(await phone.storedText()).not.toContain('locksmith');
});
