import { expect, it } from 'vitest';
import { useLiveStack } from '../support/use-stack';

const stack = await useLiveStack({ settings: { SIGN_UP: 'closed' } });

it('refuses sign-ups on a closed server', async () => {
  expect(await stack.anonymous.call('getSignInOptions')).toEqual({ signUpOpen: false });
  const body = { email: 'new@clickweir.example', password: 'a long enough password' };
  expect(await stack.anonymous.refusal('signUp', { body })).toMatchObject({ status: 403, code: 'sign_up_closed' });
});

it('answers while the mail server throttles, and delivers a working link afterwards', async () => {
  const { email } = (await stack.addUser()).user;
  stack.mail.fault = 'throttle';
  await stack.anonymous.call('requestLink', { body: { email } });
  await expect.poll(() => stack.logLines.join()).toContain('Try again later');
  stack.mail.fault = null;

  const token = /token=([\w-]+)/.exec((await stack.mail.next(email)).text)![1];
  expect((await stack.anonymous.call('redeemLink', { body: { token } })).user.email).toBe(email);
});
