import { range } from 'lodash-es';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { notify } from '../../src/accounts/notifications/notify';
import { createPushClient, pushClientOf } from '../../src/accounts/notifications/push-client';
import { requestChallenge } from '../../src/accounts/users/challenge-mail';
import { HOUR } from '../../src/core/clock';
import { createSmtpMailer } from '../../src/core/mail/mailer';
import { startTcpProxy } from '../collect/tcp-proxy';
import { useLiveStack } from '../support/use-stack';

const stack = await useLiveStack();
const { deps, mail, push } = stack;
const WORKERS_OF_A_LANE = 24;

function clientsOf(smtpUrl, pushUrl, timeout) {
  const SMTP_URL = `${smtpUrl}?connectionTimeout=${HOUR}&greetingTimeout=${timeout}&socketTimeout=${HOUR}`;
  const settings = { ...deps.settings, SMTP_URL, PUSH_URL: pushUrl };
  return { mailer: createSmtpMailer(settings), push: createPushClient(settings, timeout) };
}

it('gives up on a mail server and a push service that never answer', async () => {
  mail.fault = push.fault = 'hang';
  onTestFinished(() => void (mail.fault = push.fault = null));
  const impatient = clientsOf(mail.smtpUrl, push.url, 50);
  await expect(impatient.mailer.send({ to: 'a@clickweir.example' })).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  await expect(impatient.push.send({ to: 'ExponentPushToken[a]' })).rejects.toMatchObject({
    cause: { name: 'TimeoutError' },
  });
});

it('syncs a block while mails and pushes hang, and delivers each of them afterwards', async () => {
  const proxies = await Promise.all([startTcpProxy(mail.smtpUrl), startTcpProxy(push.url)]);
  for (const proxy of proxies) {
    proxy.become('stalled');
    onTestFinished(proxy.stop);
  }
  // No timeout frees a worker, so the block can only have gone past them.
  const patient = clientsOf(proxies[0].url, proxies[1].url, HOUR);
  deps.mailer = patient.mailer;
  pushClientOf.handIn(deps, patient.push);
  const sends = [vi.spyOn(patient.mailer, 'send'), vi.spyOn(patient.push, 'send')];

  const user = await stack.addUser();
  const { id: domainId } = await user.addDomain();
  const { account } = await connectGoogle(user, stack.google, domainId);
  await user.call('registerPushToken', { body: { pushToken: 'ExponentPushToken[waiting]' } });
  const emails = range(WORKERS_OF_A_LANE + 1).map((index) => `person${index}@clickweir.example`);
  for (const email of emails) {
    await requestChallenge(deps, { purpose: 'signUp', email });
    await notify(deps, { domainId, kind: 'quotaSpent', targetId: domainId });
  }
  for (const send of sends) await expect.poll(() => send.mock.calls.length).toBe(WORKERS_OF_A_LANE);

  await user.call('createBlock', { body: { domainId, kind: 'ip', value: '203.0.113.9' } });
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.9']);
  expect([mail.mails, push.messages]).toEqual([[], []]);

  for (const proxy of proxies) proxy.become('down');
  for (const proxy of proxies) proxy.become('open');
  await expect.poll(() => mail.mails.map(({ to }) => to).sort()).toEqual(emails.sort());
  await expect.poll(() => new Set(push.messages.map(({ data }) => data.notificationId)).size).toBe(emails.length);
  expect(push.messages).toHaveLength(emails.length);
});
