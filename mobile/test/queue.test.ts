import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '@/store';
import { queueAndWait, queueChange } from '@/store/queue/saga';
import { refusalsSeen } from '@/store/queue/slice';
import { selectLocale } from '@/store/selectors';
import { signOut } from '@/store/session/actions';
import { phone } from './support/phone';
import { pass, runStore } from './support/run-store';

const app = runStore();

const block = (value, kind = 'ip') =>
  app.store.run(() =>
    queueAndWait({ name: 'createBlock', input: { body: { domainId: app.records.domains[0].id, kind, value } } }, value),
  );
const unblock = ({ id }) => app.store.dispatch(queueChange({ name: 'deleteBlock', input: { params: { id } } }));
const summary = (blocks) => blocks.map(({ value, syncState }) => `${value} ${syncState}`);

function setOnline(isOnline) {
  app.api.faults = isOnline ? {} : { all: 'offline' };
  phone.setConnected(isOnline);
  return pass();
}

test('changes made offline show at once, survive a restart, and go out in order', async () => {
  const [lead] = app.records.leads;
  await app.watch('listBlocks');
  await app.watch('listLeads');
  await setOnline(false);
  unblock(app.records.blocks[0]);
  expect(await block('192.0.2.1')).toEqual({ status: 'queued' });
  app.store.dispatch(queueChange({ name: 'labelLead', input: { params: { id: lead.id }, body: { label: 'fake' } } }));
  app.store.dispatch(queueChange({ name: 'updateMe', input: { body: { locale: 'pt-BR' } } }));
  await pass();

  await app.restart();
  await setOnline(false);
  const blocks = await app.watch('listBlocks');
  expect(summary(blocks.shown().items)).toEqual(['192.0.2.1 pending', '203.0.113.9 removing']);
  expect((await app.watch('listLeads')).shown().items[0].label).toBe('fake');
  expect(selectLocale(app.state())).toBe('pt-BR');

  app.api.calls = [];
  await setOnline(true);
  const sent = app.api.calls.filter(({ idempotencyKey }) => idempotencyKey).map(({ name }) => name);
  expect(sent).toEqual(['deleteBlock', 'createBlock', 'labelLead', 'updateMe']);
  expect(blocks.shown().items).toEqual(app.records.blocks);
  expect([lead.label, selectLocale(app.state())]).toEqual(['fake', 'pt-BR']);
  expect(app.state().queue.waiting).toEqual([]);
});

test('many addresses blocked offline go out later, and those that the server passes over are named', async () => {
  const blockAll = (...addresses) => {
    const body = { domainId: app.records.domains[0].id, addresses };
    return app.store.run(() => queueAndWait({ name: 'blockAddresses', input: { body } }, ''));
  };
  await setOnline(false);
  expect(await blockAll('192.0.2.1', '10.0.0.1', '10.0.0.2')).toEqual({ status: 'queued' });
  await setOnline(true);
  expect(app.records.blocks[0].value).toBe('192.0.2.1');
  expect(app.state().queue.refusals).toMatchObject([
    { change: { subject: '10.0.0.1, 10.0.0.2' }, error: { code: 'not_public' } },
  ]);

  const online = blockAll('192.0.2.2');
  await pass();
  expect(await online).toMatchObject({ status: 'sent', answer: { added: 1 } });
});

test('a waiting change goes out as soon as a read finds the server back', async () => {
  app.api.faults.all = 'offline';
  await app.watch('listKeywords');
  await block('192.0.2.1');
  await pass(35_000);
  app.api.faults = {};
  await pass(5000);
  expect(app.state().queue.waiting).toEqual([]);
});

test('a change whose answer is lost is resent with the same key and growing pauses, and counts once', async () => {
  app.api.faults.createBlock = 'answer_lost';
  const started = Date.now();
  await block('192.0.2.1');
  await pass(7000);
  app.api.faults = {};
  await pass(8000);

  const tries = app.api.callsTo('createBlock');
  expect(tries.map(({ at }) => at - started)).toEqual([0, 1000, 3000, 7000, 15_000]);
  expect(new Set(tries.map(({ idempotencyKey }) => idempotencyKey)).size).toBe(1);
  expect(app.records.blocks).toHaveLength(2);
  expect(app.state().queue).toMatchObject({ waiting: [], refusals: [] });
});

test('a 409 goes to a caller that is waiting, and is otherwise undone with its reason', async () => {
  expect(await block('203.0.113.9')).toMatchObject({ status: 'refused', error: { problem: { status: 409 } } });
  expect(app.state().queue.refusals).toEqual([]);

  const visitor = await app.watch('getVisitor', { params: { id: app.records.visitors[0].id } });
  await setOnline(false);
  await block('198.51.100.0/24', 'range');
  expect(visitor.shown()).toMatchObject({ blocked: true, blocks: [{ value: '198.51.100.0/24' }] });

  app.api.faults = { createBlock: 'allowlisted' };
  await pass(1000);
  expect(visitor.shown()).toMatchObject({ blocked: false, blocks: [] });
  expect(app.state().queue.refusals).toMatchObject([
    { change: { subject: '198.51.100.0/24' }, error: { code: 'allowlisted' } },
  ]);
});

test('a block that is added and removed again offline leaves nothing', async () => {
  const blocks = await app.watch('listBlocks');
  await setOnline(false);
  await block('192.0.2.1');
  unblock(blocks.shown().items[0]);
  await setOnline(true);
  expect(summary(app.records.blocks)).toEqual(['203.0.113.9 synced']);
  expect(app.state().queue).toMatchObject({ waiting: [], refusals: [] });
});

test('notes written offline show at once and reach their blocks, also one that was still waiting', async () => {
  const blocks = await app.watch('listBlocks');
  await setOnline(false);
  await block('192.0.2.1');
  for (const { id, value } of blocks.shown().items) {
    app.store.dispatch(queueChange({ name: 'updateBlock', input: { params: { id }, body: { note: `On ${value}` } } }));
  }
  const noted = [{ note: 'On 192.0.2.1' }, { note: 'On 203.0.113.9' }];
  expect(blocks.shown().items).toMatchObject(noted);
  await setOnline(true);
  expect(app.records.blocks).toMatchObject(noted);
  expect(app.state().queue).toMatchObject({ waiting: [], refusals: [] });
});

describe('with a second tab, which alone can reach the server', () => {
  let blocks;
  let closeTab;

  async function openTab(faults = {}) {
    const tab = createStore(Object.assign(Object.create(app.api), { faults }));
    closeTab = tab.start();
    await pass();
    return tab;
  }

  beforeEach(async () => {
    blocks = await app.watch('listBlocks');
    app.api.faults = { all: 'offline' };
    await block('192.0.2.1');
    app.store.dispatch(queueChange({ name: 'updateMe', input: { body: { locale: 'pt-BR' } } }));
    await pass();
  });
  afterEach(() => closeTab());

  test('what it sends stays on screen here, and can be undone', async () => {
    await openTab();
    await pass(1000);
    expect(app.state().queue.waiting).toEqual([]);
    expect(summary(blocks.shown().items)).toEqual(['192.0.2.1 pending', '203.0.113.9 synced']);
    expect(selectLocale(app.state())).toBe('pt-BR');

    unblock(blocks.shown().items[0]);
    await setOnline(true);
    await pass(1000);
    expect(summary(app.records.blocks)).toEqual(['203.0.113.9 synced']);
  });

  test('a block that it adds and removes again does not come back here', async () => {
    unblock(blocks.shown().items[0]);
    await pass();
    await openTab();
    await pass(1000);
    expect(app.state().queue.waiting).toEqual([]);
    expect(summary(blocks.shown().items)).toEqual(['192.0.2.1 removing', '203.0.113.9 synced']);
  });

  test('what it drops by signing out does not count as sent', async () => {
    const tab = await openTab({ createBlock: 'unavailable' });
    await tab.run(signOut);
    await pass(1000);
    expect(app.state().queue.waiting).toEqual([]);
    expect(summary(blocks.shown().items)).toEqual(['203.0.113.9 synced']);
    expect(selectLocale(app.state())).toBe('en');
  });
});

test('a refusal outlives a restart until it has been seen', async () => {
  app.api.faults.deleteBlock = 'plan_required';
  const { id } = unblock(app.records.blocks[0]).payload;
  await pass();
  await app.restart();
  expect(app.state().queue).toMatchObject({ waiting: [], refusals: [{ error: { code: 'plan_required' } }] });

  app.store.dispatch(refusalsSeen([id]));
  await pass();
  await app.restart();
  expect(app.state().queue.refusals).toEqual([]);
  expect(app.api.callsTo('deleteBlock')).toHaveLength(1);
});

test('a change that storage has no room for is sent from memory', async () => {
  const setItem = jest.mocked(AsyncStorage.setItem);
  await setItem.withImplementation(
    () => Promise.reject(new Error('The disk is full')),
    async () => {
      await setOnline(false);
      await block('192.0.2.1');
      await pass(5000);
      expect(await phone.storedText()).not.toContain('192.0.2.1');
      await setOnline(true);
    },
  );
  expect(summary(app.records.blocks)).toContain('192.0.2.1 pending');
});

test('unblocking what is already gone is no failure', async () => {
  unblock(app.records.blocks.pop());
  await pass();
  expect(app.state().queue).toMatchObject({ waiting: [], refusals: [] });
});

test.each(['internal_error', 'nonsense'])('a change that keeps getting %s does not hold up the next', async (fault) => {
  app.api.faults.createBlock = fault;
  await block('192.0.2.1');
  unblock(app.records.blocks[0]);
  expect(app.state().queue.isStalled).toBe(true);
  await pass(60_000);
  expect(app.state().queue.isStalled).toBe(false);
  expect(app.records.blocks).toEqual([]);
  expect(app.state().queue.refusals).toHaveLength(1);
});

test('after a 401 the queue waits for its own user, and is never sent for another', async () => {
  app.api.signIns.clear();
  expect(await block('192.0.2.1')).toEqual({ status: 'queued' });
  await pass();
  expect(app.state().session).toMatchObject({ user: null, lastEnd: 'expired' });

  const other = app.api.addUser('other@shop.example');
  await app.signIn(other);
  await pass(60_000);
  expect(other.blocks).toHaveLength(1);

  await app.signIn();
  expect(summary(app.records.blocks)).toContain('192.0.2.1 pending');
});
