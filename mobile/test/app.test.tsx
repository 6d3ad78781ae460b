import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { AppRoot } from '@/components/frame/AppRoot';
import { createStore } from '@/store';
import { keyOfRead } from '@/store/reads/slice';
import { MemoryApi, PASSWORD } from './support/memory-api';
import { phone } from './support/phone';
import { pass } from './support/run-store';

let api: MemoryApi;
let records;

const settle = (ms = 0) => act(() => pass(ms));

async function happen(event: () => void) {
  act(event);
  // A screen asks for its data in an effect, and may move on to another once it has it.
  for (let step = 0; step < 3; step += 1) await settle();
}

/** Starts the whole app afresh, with the in-memory API handed to its store. */
async function launch(initialUrl = '/') {
  const store = createStore(api);
  const app = renderRouter(
    { appDir: './app', overrides: { _layout: () => <AppRoot store={store} /> } },
    { initialUrl },
  );
  await happen(() => undefined);
  return app;
}

const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));

async function signIn() {
  fireEvent.changeText(screen.getByLabelText('Email'), records.user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
}

const pushOf = ({ id, kind, domainId, targetId }) => ({ notificationId: id, kind, domainId, targetId });

beforeEach(async () => {
  await phone.reset();
  api = new MemoryApi();
  records = api.addUser('owner@shop.example');
});

test('acceptance check 9: lead triage from a push, on a cold start', async () => {
  const [lead] = records.leads;
  const firstRun = await launch();
  await signIn();
  expect([firstRun.getPathname(), phone.badge]).toEqual(['/dashboard', 2]);
  firstRun.unmount();

  phone.tapPush(pushOf(records.notifications[0]));
  const secondRun = await launch();
  expect(secondRun.getPathname()).toBe(`/leads/${lead.id}`);
  expect(screen.getByText('asdf@throwaway.example')).toBeVisible();
  expect(screen.getByText('82')).toBeVisible();
  await press(/^Fake/);
  expect([lead.label, phone.badge]).toEqual(['fake', 1]);
  await press('Back');
  expect(secondRun.getPathname()).toBe('/dashboard');
  secondRun.unmount();

  // Android can hand the same tap over again.
  phone.tapPush(pushOf(records.notifications[0]));
  expect((await launch()).getPathname()).toBe('/dashboard');
});

test('a cold start reads the answers that the Dashboard asks for before it draws', async () => {
  const firstRun = await launch();
  await signIn();
  firstRun.unmount();

  const store = createStore(api);
  const stop = store.start();
  await pass();
  stop();
  const asked = api.callsTo('listDomains', 'getUnreadCount', 'getOverview', 'getDashboard').map(keyOfRead);
  expect(new Set(Object.keys(store.getState().reads))).toEqual(new Set(asked));
});

test('a tapped push waits for the sign-in, and a tap while the app is open goes straight there', async () => {
  phone.tapPush(pushOf(records.notifications[1]));
  const app = await launch();
  expect(app.getPathname()).toBe('/sign-in');
  await signIn();
  expect(app.getPathname()).toBe(`/visitor/${records.visitors[0].id}`);

  await happen(() => phone.tapPush(pushOf(records.notifications[0])));
  expect([app.getPathname(), phone.badge]).toEqual([`/leads/${records.leads[0].id}`, 0]);
});

test('the lock asks for the owner after a minute away and at the start, while the phone has a passcode', async () => {
  const lock = () => screen.queryByText('Clickweir is locked');
  async function stayAway(ms: number) {
    await happen(() => phone.setAppState('background'));
    await settle(ms);
    await happen(() => phone.setAppState('active'));
  }
  const app = await launch();
  await signIn();
  await press('Settings', 'tab');
  await happen(() => void fireEvent(screen.getByLabelText('App lock'), 'valueChange', true));

  phone.isHeldByOwner = false;
  await stayAway(30_000);
  expect(lock()).toBeNull();
  await stayAway(61_000);
  expect(lock()).toBeVisible();

  app.unmount();
  await launch();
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
  await launch();
  await signIn();
  await happen(() => router.push(path));
  const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  const before = api.callsTo(route).length;
  api.delays[route] = 300;

  await happen(() => fireEvent(control(), 'refresh'));
  expect([api.callsTo(route).length - before, control().props.refreshing]).toEqual([calls, true]);
  await settle(300);
  expect(control().props.refreshing).toBe(false);
});
