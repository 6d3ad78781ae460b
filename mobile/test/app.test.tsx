import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { createStore } from '@/store';
import { keyOfRead } from '@/store/reads/slice';
import { phone } from './support/phone';
import { happen, press, runApp, settle } from './support/run-app';
import { pass } from './support/run-store';

const app = runApp();

test('a cold start reads the answers that the Dashboard asks for before it draws', async () => {
  await app.open();
  app.close();

  const store = createStore(app.api);
  const stop = store.start();
  await pass();
  stop();
  const asked = app.api.callsTo('listDomains', 'getUnreadCount', 'getDashboard').map(keyOfRead);
  expect(new Set(Object.keys(store.getState().reads))).toEqual(new Set(asked));
});

test('the lock asks for the owner after a minute away and at the start, while the phone has a passcode', async () => {
  const lock = () => screen.queryByText('Clickweir is locked');
  async function stayAway(ms: number) {
    await happen(() => phone.setAppState('background'));
    await settle(ms);
    await happen(() => phone.setAppState('active'));
  }
  await app.open();
  await press('Settings', 'tab');
  await happen(() => fireEvent(screen.getByLabelText('App lock'), 'valueChange', true));

  phone.isHeldByOwner = false;
  await stayAway(30_000);
  expect(lock()).toBeNull();
  await stayAway(61_000);
  expect(lock()).toBeVisible();

  app.close();
  await app.launch();
  await press('Unlock');
  expect(lock()).toBeVisible();
  phone.isHeldByOwner = true;
  await press('Unlock');
  expect(lock()).toBeNull();

  phone.hasPasscode = false;
  await stayAway(61_000);
  expect(lock()).toBeNull();
});

test.each([
  ['/reports', 'getReports', 1],
  ['/countries', 'listBreakdown', 2],
])('pulling %s down reads it again, and spins until the answer is in', async (path, route, calls) => {
  await app.open(path);
  const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  const before = app.api.callsTo(route).length;
  app.api.delays[route] = 300;

  await happen(() => fireEvent(control(), 'refresh'));
  expect([app.api.callsTo(route).length - before, control().props.refreshing]).toEqual([calls, true]);
  await settle(300);
  expect(control().props.refreshing).toBe(false);
});
