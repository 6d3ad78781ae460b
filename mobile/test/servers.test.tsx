import { parseServerAddress } from '@clickweir/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import omit from 'lodash/omit';
import { MemoryApi } from './support/memory-api';
import { phone, PUSH_TOKEN } from './support/phone';
import { happen, press, runApp, settle } from './support/run-app';

const OTHER = 'https://ads.agency.example';
const LINK = `/server?address=${encodeURIComponent(OTHER)}`;

const app = runApp();
let other;
let asked;

beforeEach(() => {
  other = app.otherServers[OTHER] = new MemoryApi();
  // As after a restored backup, both servers know the user by one id.
  other.addUser(app.records.user.email).user.id = app.records.user.id;
  asked = [];
  globalThis.fetch = async (url) => {
    asked.push(url);
    if (!app.otherServers[new URL(url).origin]) throw new TypeError('Network request failed');
    return { ok: true, text: async () => '{"signUpOpen":false}' };
  };
});

async function moveToOther() {
  await happen(() => router.push(LINK));
  await press('Use this server');
}

async function moveBack() {
  await happen(() => router.push('/server'));
  await press(/Use the default server/);
}

test('a typed address is found over plain HTTP on the local network, and outlives a restart', async () => {
  app.otherServers['http://192.168.1.20:3000'] = other;
  await app.launch();
  await press('Use another server', 'link');
  fireEvent.changeText(screen.getByLabelText('Server address'), '192.168.1.20:3000/dashboard ');
  await press('Use this server');
  await app.signIn();

  app.close();
  await app.launch();
  expect(app.path()).toBe('/dashboard');
  expect([app.api.signIns.size, other.signIns.size]).toEqual([0, 1]);
  expect([...phone.keychain.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
});

test('a server that is too old for the app is named as such', async () => {
  const answer = globalThis.fetch;
  globalThis.fetch = async (url) => (url.endsWith('/invitations') ? { status: 404 } : answer(url));
  await app.launch(LINK);
  await press('Use this server');
  expect(screen.getByText(/ads.agency.example runs an older Clickweir/)).toBeTruthy();
  expect(other.calls).toEqual([]);
});

test('a link that starts the app asks first, and only once', async () => {
  await app.launch(LINK);
  await press('Cancel');
  expect(app.path()).toBe('/sign-in');
  expect([...asked, ...other.calls]).toEqual([]);

  app.close();
  await app.launch(LINK);
  await press('Use this server');
  expect(app.path()).toBe('/sign-in');
  expect(screen.getByText('Server: ads.agency.example')).toBeTruthy();
});

test("one server's token, ids and waiting changes never reach another, and are there on the way back", async () => {
  await app.open('/blocked');
  app.api.faults.deleteBlock = 'offline';
  await press(/203\.0\.113\.9/);
  await press('Unblock');
  const secrets = [...app.api.signIns.keys(), app.records.domains[0].id, app.records.blocks[0].id];

  await moveToOther();
  expect(app.path()).toBe('/sign-in');
  await app.signIn();
  await settle(60_000);
  await happen(() => router.push('/settings'));
  await press('Sign out');
  await happen(() => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  expect(other.signIns.size).toBe(0);
  expect(JSON.stringify(other.calls)).not.toMatch(new RegExp(secrets.join('|')));

  app.api.faults = { listDomains: 'offline' };
  app.api.calls = [];
  await moveBack();
  expect(app.path()).toBe('/dashboard');
  expect(screen.getByText('shop.example')).toBeTruthy();
  expect(app.api.callsTo('deleteBlock')).toMatchObject([{ token: secrets[0] }]);
});

test("the sign-in and the queue that 0.1.0 stored are the default server's", async () => {
  const { token, user } = app.api.signIn(app.records);
  const input = { params: { id: app.records.blocks[0].id } };
  const change = { name: 'deleteBlock', input, id: 'old', createdAt: '2027-01-07T12:00:00.000Z', place: 1 };
  phone.keychain.set('clickweir.token', token);
  await AsyncStorage.setItem('clickweir.user', JSON.stringify(omit(user, 'mayAddDomains')));
  await AsyncStorage.setItem(`clickweir.queue.${user.id}.old`, JSON.stringify({ change }));

  await app.launch();
  expect(app.path()).toBe('/dashboard');
  expect(app.api.callsTo('deleteBlock')).toMatchObject([{ token, input }]);
});

test('only the server in use has the phone for pushes', async () => {
  await app.open();
  expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
  await moveToOther();
  await app.signIn();
  expect([app.api.pushTokens(), other.pushTokens()]).toEqual([[], [PUSH_TOKEN]]);
  await moveBack();
  expect([app.api.pushTokens(), other.pushTokens()]).toEqual([[PUSH_TOKEN], []]);
});

test('pushes go on when the choice of another server cannot be stored', async () => {
  await app.open();
  await jest.mocked(AsyncStorage.setItem).withImplementation(() => Promise.reject(new Error('Full')), moveToOther);
  expect(screen.getByText(/could not store the choice/)).toBeTruthy();
  expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
});

test('a push from a server that could not be told of the move opens nothing', async () => {
  app.records.user.id = app.records.domains[0].id;
  await app.open();
  app.api.faults.all = 'offline';
  await moveToOther();
  await app.signIn();

  const [{ id, kind, domainId, targetId }] = app.records.notifications;
  await happen(() => phone.tapPush({ notificationId: id, kind, domainId, targetId, userId: app.records.user.id }));
  expect(app.path()).toBe('/dashboard');
  expect(JSON.stringify(other.calls)).not.toContain(id);
});

test("a consent's claim goes only to the server that began it", async () => {
  await app.open();
  await moveToOther();
  await app.signIn();
  await happen(() => router.push('/connect/return?claim=once'));
  await press('Switch server and continue');
  expect([app.api, other].map((api) => api.callsTo('claimConnection').length)).toEqual([1, 0]);
});

test.each(['3405803785', '0xcb007109', '010.0.0.1', '[2001:db8::1]', 'evil。example', 'localhost@evil.example'])(
  "the phone's own URL parser lets no plain HTTP through to %s",
  (host) => expect(parseServerAddress(`http://${host}`)).toHaveProperty('fault'),
);
