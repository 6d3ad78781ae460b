import { PUSH_CHANNEL } from '@clickweir/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { queueChange } from '@/store/queue/saga';
import { DOMAINS_READ, UNREAD_READ } from '@/store/selectors';
import { signOut } from '@/store/session/actions';
import { changePassword } from '@/store/session/change-password';
import { netInfo, phone, PUSH_TOKEN } from './support/phone';
import { pass, runStore } from './support/run-store';

const app = runStore();
const watchDomains = () => app.watch(DOMAINS_READ.name, DOMAINS_READ.input);
const watchUnread = () => app.watch(UNREAD_READ.name, UNREAD_READ.input);

function queue(name, input) {
  app.store.dispatch(queueChange({ name, input }));
  return pass();
}

describe('the session', () => {
  test('its token is kept in secure storage and nowhere else, and outlives a restart', async () => {
    const { token } = app.state().session;
    await watchDomains();
    expect([...phone.keychain.values()]).toEqual([token]);
    expect(await phone.storedText()).not.toContain(token);
    await app.restart();
    expect(app.state().session).toMatchObject({ token, user: app.records.user });
  });

  test('a token that the keychain kept through an uninstall signs no one in', async () => {
    await AsyncStorage.clear();
    await app.restart();
    expect(app.state().session.user).toBeNull();
  });

  test('signing out offline leaves no data or badge, and ends the token and pushes once the network is back', async () => {
    await watchDomains();
    await watchUnread();
    expect(phone).toMatchObject({ badge: 2, isRegistered: true });
    app.api.faults.all = 'offline';
    await queue('deleteBlock', { params: { id: app.records.blocks[0].id } });

    await app.store.run(signOut);
    await pass();
    expect(phone).toMatchObject({ badge: 0, isRegistered: false });
    expect(await phone.storedText()).not.toMatch(new RegExp(`${app.records.user.id}|shop.example`));
    expect(app.state().reads).toEqual({});

    await app.restart();
    phone.setConnected(false);
    expect([app.state().session.user, app.api.pushTokens()]).toEqual([null, [PUSH_TOKEN]]);
    app.api.faults = {};
    phone.setConnected(true);
    await pass();
    expect([app.api.signIns.size, app.api.pushTokens(), phone.keychain.size]).toEqual([0, [], 0]);
  });

  describe('after a password change whose answer was lost', () => {
    const change = (newPassword) => app.store.run(() => changePassword({ currentPassword: 'old one', newPassword }));

    beforeEach(async () => {
      app.api.faults = { all: 'offline', changePassword: 'answer_lost' };
      await change('new password');
      await pass();
      app.api.faults = {};
    });

    test.each([
      ['a retry', () => change('new password')],
      ['the next read', watchDomains],
    ])('%s finds that it took effect', async (_name, act) => {
      await act();
      await pass();
      expect(app.state().session).toMatchObject({ passwordChanges: 1, token: [...app.api.signIns.keys()].at(-1) });
      expect(await phone.storedText()).not.toContain('new password');
    });

    test('a different password is not said to have been set', async () => {
      expect(await change('another password')).toMatchObject({ ok: false });
      await pass();
      expect(app.state().session.lastEnd).toBe('expired');
    });
  });

  test('a 401 to the old token during a password change does not end it', async () => {
    const domains = await watchDomains();
    app.api.delays.changePassword = 1000;
    void app.store.run(() => changePassword({ currentPassword: 'old password', newPassword: 'new password' }));
    await domains.ask();
    expect(domains.entry().error.code).toBe('unauthorized');
    await pass(1000);
    expect([...phone.keychain.values()]).toEqual([...app.api.signIns.keys()]);
    expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
  });

  test("the network is watched without calling anyone's server", () => {
    expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('push', () => {
  test('permission is asked once, after the first domain is verified, and the token is then registered', async () => {
    app.records.domains[0].verified = false;
    const domains = await watchDomains();
    expect(phone.prompts).toBe(0);

    app.records.domains[0].verified = true;
    await domains.ask();
    expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
    expect(phone.channels.includes(PUSH_CHANNEL)).toBe(Platform.OS === 'android');
    await app.restart();
    await watchDomains();
    expect(phone.prompts).toBe(1);
  });

  test('the switch removes the token and brings it back', async () => {
    await watchDomains();
    await queue('updateMe', { body: { pushEnabled: false } });
    expect(app.api.pushTokens()).toEqual([]);
    await queue('updateMe', { body: { pushEnabled: true } });
    expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
  });

  test('a token that could not be had is fetched when the app comes back', async () => {
    phone.hasPushToken = false;
    await watchDomains();
    expect(app.api.pushTokens()).toEqual([]);
    phone.hasPushToken = true;
    phone.setAppState('active');
    await pass();
    expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
  });

  test('the badge equals the unread count: on receipt, on reading offline, and on coming back', async () => {
    const { notifications } = app.records;
    const arriving = notifications.pop();
    await watchDomains();
    await watchUnread();
    expect(phone.badge).toBe(1);

    notifications.push(arriving);
    phone.receivePush();
    await pass();
    expect(phone.badge).toBe(2);

    app.api.faults.all = 'offline';
    await queue('readNotification', { params: { id: arriving.id } });
    expect(phone.badge).toBe(1);

    app.api.faults = {};
    phone.badge = 7;
    phone.setAppState('active');
    await pass();
    expect([phone.badge, arriving.read]).toEqual([1, true]);
  });

  test('with permission denied there is no token or badge, and notifications still list', async () => {
    phone.answerToPrompt = 'denied';
    await watchDomains();
    await watchUnread();
    expect([phone.prompts, phone.badge, app.api.pushTokens()]).toEqual([1, 0, []]);
    expect((await app.watch('listNotifications', { query: {} })).shown().items).toHaveLength(2);
  });
});
