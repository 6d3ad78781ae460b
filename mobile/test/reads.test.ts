import { VisitorListItem } from '@clickweir/contract';
import { AppState } from 'react-native';
import { CACHE_LIMITS, cacheAnswer, readCachedAnswer } from '@/services/answer-cache';
import { createStore } from '@/store';
import { phone } from './support/phone';
import { sample } from './support/records';
import { pass, runStore } from './support/run-store';

const app = runStore();

test('a read refreshes every 10 seconds, and only while its screen and the app are visible', async () => {
  const calls = () => app.api.callsTo('getDashboard').length;
  const dashboard = await app.watch('getDashboard');
  const first = dashboard.shown();
  await pass(20_000);
  expect(calls()).toBe(3);
  expect(first).toHaveProperty('totals');
  expect(dashboard.shown()).toBe(first);

  phone.setAppState('background');
  await pass(60_000);
  expect(calls()).toBe(3);
  phone.setAppState('active');
  await pass();
  expect(calls()).toBe(4);

  dashboard.leave();
  await pass(60_000);
  expect(calls()).toBe(4);
});

test('an app that comes to the front while it is starting knows that it is there', async () => {
  AppState.currentState = 'background';
  const store = createStore(app.api);
  AppState.currentState = 'active';
  const stop = store.start();
  await pass();
  stop();
  expect(store.getState().device.isInForeground).toBe(true);
});

test.each([
  ['offline', 4],
  ['unavailable', 4],
  ['platform_refused', 1],
])('a read that is wanted once and fails with %s is asked %d times in 30 seconds', async (fault, times) => {
  app.api.faults.listAdAccounts = fault;
  await app.watch('listAdAccounts', {}, null);
  await pass(30_000);
  expect(app.api.callsTo('listAdAccounts')).toHaveLength(times);
});

test('a call times out after 15 seconds', async () => {
  app.api.delays.listKeywords = 60_000;
  const keywords = await app.watch('listKeywords');
  await pass(14_999);
  expect(keywords.entry().error).toBeNull();
  await pass(1);
  expect(keywords.entry().error.code).toBe('timeout');
});

test('once one read gets through after an outage, the others do not wait for their turn', async () => {
  app.api.faults.all = 'unavailable';
  await app.watch('listKeywords');
  await pass(9000);
  const me = await app.watch('getMe', {}, 60_000);
  expect(me.entry().error.code).toBe('unavailable');
  app.api.faults = {};
  await pass(1000);
  expect(me.entry().error).toBeNull();
});

test('a slow answer never replaces a newer one', async () => {
  app.api.delays.listBlocks = 5000;
  const blocks = await app.watch('listBlocks');
  app.api.delays = {};
  app.records.blocks = [];
  await blocks.ask();
  await pass(6000);
  expect(blocks.shown().items).toEqual([]);
});

test('offline, the last answer shows with its time, also after a restart, until the network is back', async () => {
  const asOf = Date.now();
  await app.watch('listKeywords');
  app.api.faults.all = 'offline';
  await pass(30_000);
  await app.restart();

  const keywords = await app.watch('listKeywords');
  expect(keywords.entry()).toMatchObject({
    asOf,
    data: { items: [{ keyword: 'locksmith' }] },
    error: { code: 'offline' },
  });
  expect(app.state().device.isOffline).toBe(true);

  app.api.faults = {};
  phone.setConnected(false);
  phone.setConnected(true);
  await pass();
  expect(keywords.entry()).toMatchObject({ asOf: Date.now(), error: null });
  expect(app.state().device.isOffline).toBe(false);
});

test('a route that alone cannot be reached is not asked more often than the others', async () => {
  app.api.faults.listKeywords = 'offline';
  await app.watch('listKeywords');
  await app.watch('listBlocks');
  await app.watch('listVisitors');
  await pass(30_000);
  expect(app.api.callsTo('listKeywords')).toHaveLength(4);
  expect(app.api.callsTo('listBlocks')).toHaveLength(4);
});

test('an answer outside the contract is a failure, and the good one stays', async () => {
  const keywords = await app.watch('listKeywords');
  app.api.faults.listKeywords = 'nonsense';
  await keywords.ask();
  expect(keywords.entry().error.code).toBe('bad_answer');
  expect(keywords.shown().items).toHaveLength(1);
});

test('a 403 takes the data away, from the cache too', async () => {
  const leads = await app.watch('listLeads');
  expect(await phone.storedText()).toContain('asdf@throwaway.example');
  app.records.user.plan = 'pro';
  await leads.ask();
  expect(leads.entry()).toMatchObject({ data: undefined, error: { code: 'plan_required' } });
  expect(await phone.storedText()).not.toContain('asdf@throwaway.example');
});

test('a list grows by pages, and a refresh keeps its length', async () => {
  app.records.visitors = Array.from({ length: 500 }, () => sample(VisitorListItem));
  const visitors = await app.watch('listVisitors');
  for (let page = 0; page < 3; page += 1) await visitors.ask('more');
  expect(visitors.shown().items).toHaveLength(400);

  app.records.visitors.unshift(sample(VisitorListItem));
  await visitors.ask();
  expect(visitors.shown().items).toEqual(app.records.visitors.slice(0, 400));

  app.records.visitors.unshift(sample(VisitorListItem));
  await visitors.ask('more');
  expect(visitors.shown()).toEqual({ items: app.records.visitors.slice(1), nextCursor: null });
});

test('the cache evicts what was refreshed longest ago, and skips an answer that is too large', async () => {
  const answer = { data: 'x'.repeat(200_000), asOf: 0 };
  for (const key of 'a b c d e f g a h i'.split(' ')) await cacheAnswer('user', key, answer);
  await cacheAnswer('user', 'huge', { data: 'x'.repeat(CACHE_LIMITS.entry), asOf: 0 });

  const kept = [];
  for (const key of 'a b c d e f g h i huge'.split(' ')) if (await readCachedAnswer('user', key)) kept.push(key);
  expect(kept.join(' ')).toBe('a d e f g h i');
});
