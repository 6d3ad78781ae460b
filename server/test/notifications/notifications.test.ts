import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { notify } from '../../src/accounts/notifications/notify';
import { HOUR, MINUTE } from '../../src/core/clock';
import { examine } from '../../src/reporting/operations/doctor';
import { useStack } from '../support/use-stack';

const stack = await useStack();
afterEach(() => void Object.assign(stack.push, { fault: null, accessToken: null }));

async function readReceipts() {
  stack.clock.advance(16 * MINUTE);
  await stack.runJob('checkPushReceipts');
  await stack.runDueJobs();
}

async function userWithPhone() {
  const user = await stack.addUser();
  const { id: domainId } = await user.addDomain();
  const pushToken = `ExponentPushToken[${randomUUID()}]`;
  await user.call('registerPushToken', { body: { pushToken } });
  const notice = { domainId, kind: 'quotaSpent', targetId: domainId } as const;
  return {
    user,
    pushToken,
    notice,
    pushes: () => stack.push.messages.filter(({ to }) => to === pushToken),
    async tell(changes?) {
      await notify(stack.deps, { ...notice, ...changes });
      await stack.runDueJobs();
    },
  };
}

describe('notifications', () => {
  it('gather an hour of blocks into one', async () => {
    const { user, tell, pushes } = await userWithPhone();
    for (const value of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      await tell({ kind: 'blockAdded', value });
      stack.clock.advance(HOUR / 2);
    }
    expect((await user.call('listNotifications')).items).toMatchObject([
      { title: 'Fake click caught', body: '192.0.2.3 was caught on shop.example.' },
      { title: '2 offenders caught', body: 'The latest, 192.0.2.2, was caught on shop.example.' },
    ]);
    expect(pushes().map(({ badge }) => badge)).toEqual([1, 2]);
  });

  it.each(['blockAdded', 'syncFailed', 'removalFailed'])('become unread when a read %s gathers more', async (kind) => {
    const { user, tell } = await userWithPhone();
    await tell({ kind, value: '192.0.2.1' });
    await user.call('readAllNotifications');
    await tell({ kind, value: '192.0.2.2' });
    expect(await user.call('listNotifications')).toMatchObject({ items: [{ read: false }], unread: 1 });
  });

  it('follow a change of language', async () => {
    const { user, tell } = await userWithPhone();
    await tell({ kind: 'fraudSpike', day: '2027-03-10', rate: 41.25, usualRate: 8 });
    await user.call('updateMe', { body: { locale: 'pt-BR' } });
    const [{ body }] = (await user.call('listNotifications')).items;
    expect(body).toBe('41,3% dos cliques de 10 de mar. em shop.example foram falsos. A taxa habitual é 8,0%.');
  });

  it('are read one by one or all at once, by their owner alone', async () => {
    const { user, tell, pushes } = await userWithPhone();
    for (let count = 0; count < 3; count += 1) await tell();
    const params = { id: pushes()[0].data.notificationId };
    expect((await (await stack.addUser()).refusal('readNotification', { params })).status).toBe(404);
    expect(await user.call('readNotification', { params })).toEqual({ unread: 2 });
    expect((await user.call('listNotifications', { query: { filter: 'unread' } })).items).toHaveLength(2);
    expect(await user.call('readAllNotifications')).toEqual({ unread: 0 });
  });
});

describe('pushes', () => {
  it.each([
    ['when switched off', ({ user }) => user.call('updateMe', { body: { pushEnabled: false } })],
    ['when the token is removed', ({ user }) => user.call('removePushToken')],
    ['at sign-out', ({ user }) => user.call('logout')],
    [
      'when another user takes the phone',
      async ({ pushToken }) => (await stack.addUser()).call('registerPushToken', { body: { pushToken } }),
    ],
  ])('stop %s', async (_name, act) => {
    const phone = await userWithPhone();
    await phone.tell();
    await act(phone);
    await phone.tell();
    expect(phone.pushes()).toHaveLength(1);
  });

  it.each(['ticket', 'receipt'])('stop once a %s says that the app is gone', async (by) => {
    const { pushToken, tell, pushes } = await userWithPhone();
    stack.push.refusals.set(pushToken, { error: 'DeviceNotRegistered', by });
    await tell();
    await readReceipts();
    stack.push.refusals.clear();
    await tell();
    expect(pushes()).toEqual([]);
  });

  it.each([
    ['InvalidCredentials', 'ticket'],
    ['MismatchSenderId', 'receipt'],
  ])('keep the %s of a %s for the phone and the log, until one is delivered', async (error, by) => {
    const { user, pushToken, tell } = await userWithPhone();
    stack.push.refusals.set(pushToken, { error, by });
    await tell();
    stack.push.fault = 'late_receipts';
    await readReceipts();
    stack.push.fault = null;
    await readReceipts();
    expect(await user.call('getPushStatus')).toMatchObject({ registered: true, refusal: { code: error } });
    expect(stack.logLines.join()).toContain(error);
    expect(stack.logLines.join()).not.toContain(pushToken);

    stack.push.refusals.clear();
    await tell();
    await readReceipts();
    expect(await user.call('getPushStatus')).toEqual({ registered: true, refusal: null });
  });

  it('are sent again when a receipt says that they came too fast', async () => {
    const { pushToken, tell, pushes } = await userWithPhone();
    stack.push.refusals.set(pushToken, { error: 'MessageRateExceeded', by: 'receipt' });
    await tell();
    stack.push.refusals.clear();
    await readReceipts();
    expect(pushes()).toHaveLength(1);
  });

  it.each(['throttle', 'down', 'nonsense'])('arrive once when the first try meets %s', async (fault) => {
    const { user, notice, pushes } = await userWithPhone();
    await notify(stack.deps, notice);
    const payload = { notificationId: (await user.call('listNotifications')).items[0].id };
    stack.push.fault = fault;
    await expect(stack.runJob('sendPush', payload)).rejects.toThrow('push service');
    stack.push.fault = null;
    await stack.runJob('sendPush', payload);
    await stack.runDueJobs();
    expect(pushes()).toHaveLength(1);
  });
});

describe('a test push', () => {
  it('reaches this phone, and leaves no notification', async () => {
    const { user, pushes } = await userWithPhone();
    expect(await user.call('sendTestPush')).toEqual({ registered: true, refusal: null });
    expect(pushes()).toMatchObject([{ title: 'Test push', badge: 0 }]);
    expect((await user.call('listNotifications')).items).toEqual([]);
    expect(await (await stack.addUser()).call('sendTestPush')).toEqual({ registered: false, refusal: null });
  });

  it.each([
    [{ accessToken: 'secret' }, { code: 'UNAUTHORIZED' }],
    [{ fault: 'throttle' }, { code: 'Unavailable', message: expect.stringContaining('TOO_MANY_REQUESTS') }],
  ])('to a service with %o says why it failed', async (service, refusal) => {
    const { user } = await userWithPhone();
    Object.assign(stack.push, service);
    expect(await user.call('sendTestPush')).toMatchObject({ refusal });
  });

  it('that is refused shows in doctor, until one is taken', async () => {
    const { user, pushToken } = await userWithPhone();
    const finding = async () => (await examine(stack.deps)).find(({ name }) => name === 'push');
    stack.push.refusals.set(pushToken, { error: 'DeveloperError', by: 'ticket' });
    await user.call('sendTestPush');
    expect(await finding()).toMatchObject({ level: 'note', text: expect.stringContaining('DeveloperError for 1 ') });
    stack.push.refusals.delete(pushToken);
    await user.call('sendTestPush');
    expect((await finding()).text).not.toContain('DeveloperError');
  });

  it('has its receipt read within a minute', async () => {
    const { user, pushToken } = await userWithPhone();
    stack.push.refusals.set(pushToken, { error: 'InvalidCredentials', by: 'receipt' });
    await user.call('sendTestPush');
    stack.clock.advance(MINUTE);
    await stack.runDueJobs();
    expect(await user.call('getPushStatus')).toMatchObject({ refusal: { code: 'InvalidCredentials' } });
  });
});
