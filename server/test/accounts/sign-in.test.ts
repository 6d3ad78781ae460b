import { countBy, times } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../../../dev/support/api-client';
import { TEST_PASSWORD } from '../../../dev/support/installation';
import { DAY, MINUTE } from '../../src/core/clock';
import { execute, select } from '../../src/core/db/sql';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const behindUnlistedProxy = await useStack({ settings: { TRUST_PROXY: '' } });
const password = 'a long enough password';
let callers = 0;

/** Someone at an address of their own, so that no test uses up another's limits. */
function caller() {
  callers += 1;
  const headers = { 'X-Forwarded-For': `203.0.113.${callers}` };
  return {
    email: `person${callers}@clickweir.example`,
    call: (name, body) => stack.anonymous.call(name, { body, headers }),
    refusal: (name, body) => stack.anonymous.refusal(name, { body, headers }),
  };
}

async function readMail(email, from = stack) {
  await from.runDueJobs();
  const mail = await from.mail.next(email);
  return { ...mail, token: /token=([\w-]+)/.exec(mail.text)![1], code: /: (\d{8})\b/.exec(mail.text)![1] };
}

describe('sign-up', () => {
  it('takes the password only once the address is confirmed', async () => {
    const { email, call, refusal } = caller();
    await call('signUp', { email: ` ${email.toUpperCase()} `, password, locale: 'pt-BR' });
    expect(await refusal('login', { email, password })).toMatchObject({ status: 401, code: 'invalid_credentials' });

    const mail = await readMail(email);
    expect(mail.subject).toBe('Confirme sua conta no Clickweir');
    const { user } = await call('redeemLink', { email, code: `${mail.code.slice(0, 4)} ${mail.code.slice(4)}` });
    expect(user).toMatchObject({ email, plan: 'free', locale: 'pt-BR' });
    expect((await call('login', { email, password })).user.id).toBe(user.id);
  });

  it("never replaces an existing account's password", async () => {
    const { email, call, refusal } = caller();
    await stack.addUser({ email });
    await call('signUp', { email, password });
    const mail = await readMail(email);
    expect(mail.subject).toBe('You already have a Clickweir account');
    await call('redeemLink', { token: mail.token });
    expect((await refusal('login', { email, password })).status).toBe(401);
  });

  it("takes no stranger's password when their mails have crowded out the owner's", async () => {
    const { email, call, refusal } = caller();
    const planted = { email, password: "a stranger's password" };
    for (let tries = 0; tries < 5; tries += 1) await caller().call('signUp', planted);
    expect(await call('signUp', { email, password })).toEqual({ limitReached: true });
    expect((await call('redeemLink', { token: (await readMail(email)).token })).user.email).toBe(email);
    expect((await refusal('login', planted)).status).toBe(401);
  });

  it('names each bad field', async () => {
    expect(
      (await caller().refusal('signUp', { email: 'a@b.example\nBcc: c@d.example', password: 'short', plan: 'pro' }))
        .errors,
    ).toEqual([
      { field: 'plan', code: 'unknown_field' },
      { field: 'email', code: 'invalid' },
      { field: 'password', code: 'too_short' },
    ]);
  });
});

describe('links and codes', () => {
  async function mailedLink() {
    const person = caller();
    await stack.addUser({ email: person.email });
    await person.call('requestLink', { email: person.email });
    return { ...person, ...(await readMail(person.email)) };
  }

  it('work once', async () => {
    const { email, token, code, call, refusal } = await mailedLink();
    const tries = await Promise.allSettled([1, 2, 3].map(() => call('redeemLink', { token })));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await refusal('redeemLink', { email, code })).code).toBe('invalid_link');
  });

  it('name their owner without being used up', async () => {
    const { email, token, call, refusal } = await mailedLink();
    expect(await call('getLinkOwner', { token })).toEqual({ email });
    await call('redeemLink', { token });
    expect((await refusal('getLinkOwner', { token })).code).toBe('invalid_link');
  });

  it("come in the language asked for, and otherwise in the account's", async () => {
    const { email, call } = caller();
    await stack.addUser({ email, locale: 'pt-BR' });
    await call('requestLink', { email });
    expect((await readMail(email)).subject).toBe('Entre no Clickweir');
    await call('requestPasswordReset', { email, locale: 'en' });
    expect((await readMail(email)).subject).toBe('Choose your Clickweir password');
  });

  it('last 15 minutes', async () => {
    const { token, refusal } = await mailedLink();
    stack.clock.advance(15 * MINUTE);
    expect((await refusal('redeemLink', { token })).code).toBe('invalid_link');
  });

  it('lose the code after five wrong tries, and keep the link', async () => {
    const { email, token, code, call, refusal } = await mailedLink();
    const wrong = code === '00000000' ? '11111111' : '00000000';
    for (let tries = 0; tries < 5; tries += 1) await caller().refusal('redeemLink', { email, code: wrong });
    expect((await refusal('redeemLink', { email, code })).code).toBe('invalid_link');
    expect((await call('redeemLink', { token })).user.email).toBe(email);
  });

  it('do not reset a password when they were sent for signing in', async () => {
    const { token, refusal } = await mailedLink();
    expect((await refusal('resetPassword', { token, password })).code).toBe('invalid_link');
  });

  it('are accepted for an unknown address, and not sent', async () => {
    const { email, call } = caller();
    await call('requestLink', { email });
    await call('requestPasswordReset', { email });
    await stack.runDueJobs();
    expect(stack.mail.mails.filter(({ to }) => to === email)).toEqual([]);
  });
});

describe('tokens', () => {
  it('end with a password reset', async () => {
    const { email, call } = caller();
    const before = await stack.addUser({ email });
    await call('requestPasswordReset', { email });
    const after = await call('resetPassword', { token: (await readMail(email)).token, password });
    expect((await before.refusal('getMe')).status).toBe(401);
    expect((await apiClient(stack.url, after.token).call('getMe')).email).toBe(email);
    expect((await call('login', { email, password })).user.email).toBe(email);
  });

  it('end with a password change, which needs the current password', async () => {
    const user = await stack.addUser();
    const wrong = await user.refusal('changePassword', { body: { currentPassword: 'no', newPassword: password } });
    expect(wrong.errors).toEqual([{ field: 'currentPassword', code: 'wrong_password' }]);
    await user.call('changePassword', { body: { currentPassword: TEST_PASSWORD, newPassword: password } });
    expect((await user.refusal('getMe')).status).toBe(401);
  });

  it('end at sign-out', async () => {
    const user = await stack.addUser();
    await user.call('logout');
    expect((await user.refusal('getMe')).code).toBe('unauthorized');
  });

  it('last while they are used, and end after 30 idle days', async () => {
    const user = await stack.addUser();
    for (const days of [20, 20]) {
      stack.clock.advance(days * DAY);
      expect((await user.call('getMe')).id).toBe(user.user.id);
    }
    stack.clock.advance(30 * DAY);
    expect((await user.refusal('getMe')).status).toBe(401);
  });
});

describe('a request that is under way', () => {
  /** Commits the change to the user only once the request is waiting for it. */
  async function overtake({ id }, change, send) {
    const { db } = stack.deps;
    const waiting = `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const { answer } = await db.transaction(async (transaction) => {
      await execute(db, `update users set ${change} where id = $id`, { id }, transaction);
      const answer = send();
      await expect.poll(() => select(db, waiting)).toHaveLength(1);
      return { answer };
    });
    return (await answer).status;
  }

  it('gets no token for a password that has just been changed', async () => {
    const { user } = await stack.addUser();
    const send = () => caller().refusal('login', { email: user.email, password: TEST_PASSWORD });
    expect(await overtake(user, `password_hash = 'another'`, send)).toBe(401);
  });

  it('adds no domain to an account that has just been closed', async () => {
    const { user, refusal } = await stack.addUser();
    const send = () => refusal('createDomain', { body: { hostname: 'shop.example', displayName: 'Shop' } });
    expect(await overtake(user, 'deleting_since = created_at', send)).toBe(401);
  });
});

describe('limits', () => {
  it('stop a guesser, and not the owner', async () => {
    const [guesser, owner] = [caller(), caller()];
    const { email } = owner;
    await stack.addUser({ email });
    for (let tries = 0; tries < 10; tries += 1) {
      expect((await guesser.refusal('login', { email, password })).status).toBe(401);
    }
    const limited = await guesser.refusal('login', { email, password: TEST_PASSWORD });
    expect(limited).toMatchObject({ status: 429, code: 'rate_limited', retryAfterSeconds: expect.any(Number) });
    expect((await owner.call('login', { email, password: TEST_PASSWORD })).user.email).toBe(email);
  });

  it('leave the codes to an owner who has run out of passwords, and let the new password in', async () => {
    const { email, call, refusal } = caller();
    await stack.addUser({ email });
    await Promise.all(times(10, () => refusal('login', { email, password })));
    await call('requestLink', { email });
    expect((await call('redeemLink', { email, code: (await readMail(email)).code })).user.email).toBe(email);
    expect((await refusal('login', { email, password })).status).toBe(429);

    await call('requestPasswordReset', { email });
    await call('resetPassword', { email, code: (await readMail(email)).code, password });
    expect((await call('login', { email, password })).user.email).toBe(email);
  });

  it('stop wrong codes and bad links, and neither a valid link nor the password', async () => {
    const { email, call, refusal } = caller();
    await stack.addUser({ email });
    await call('requestLink', { email });
    const { token } = await readMail(email);
    for (const guess of [{ email, code: '00000000' }, { token: 'a guess' }]) {
      const refusals = await Promise.all(times(11, () => refusal('redeemLink', guess)));
      expect(refusals.map(({ status }) => status).sort()).toEqual([...times(10, () => 401), 429]);
    }
    expect((await call('redeemLink', { token })).user.email).toBe(email);
    expect((await call('login', { email, password: TEST_PASSWORD })).user.email).toBe(email);
  });

  const from = (host, body) => ({ body, headers: { 'X-Forwarded-For': `198.51.100.200, 203.0.113.${host}` } });

  it('stop a guesser behind an unlisted proxy, and not the owner', async () => {
    const { anonymous, addUser } = behindUnlistedProxy;
    const owner = await addUser();
    const { email } = owner.user;
    for (const [route, guess] of Object.entries({ login: { password }, redeemLink: { code: '00000000' } })) {
      const refusals = await Promise.all(times(11, () => anonymous.refusal(route, from(1, { email, ...guess }))));
      expect(countBy(refusals, 'status')).toEqual({ 401: 10, 429: 1 });
    }
    expect((await anonymous.call('login', from(200, { email, password: TEST_PASSWORD }))).user.email).toBe(email);
    await Promise.all(times(31, (n) => anonymous.send('requestLink', from(1, { email: `${n}@clickweir.example` }))));

    await anonymous.call('requestLink', from(200, { email }));
    const { code } = await readMail(email, behindUnlistedProxy);
    expect((await anonymous.call('redeemLink', from(200, { email, code }))).user.email).toBe(email);
    await owner.call('changePassword', from(200, { currentPassword: TEST_PASSWORD, newPassword: password }));
  });

  it('stop a guesser who has an unlisted proxy name a new address each time, and leave the link', async () => {
    const { anonymous, addUser } = behindUnlistedProxy;
    const { email } = (await addUser()).user;
    const guess = (host) => anonymous.refusal('redeemLink', from(host, { email, code: '00000000' }));
    const refusals = [];
    for (const host of times(201)) refusals.push(await guess(host));
    expect(countBy(refusals, 'status')).toEqual({ 401: 200, 429: 1 });

    await anonymous.call('requestLink', from(250, { email }));
    const { token } = await readMail(email, behindUnlistedProxy);
    expect((await anonymous.call('redeemLink', from(250, { token }))).user.email).toBe(email);
  });

  it('do not count good sign-ins', async () => {
    const { email, call } = caller();
    await stack.addUser({ email });
    for (let tries = 0; tries < 12; tries += 1) {
      expect((await call('login', { email, password: TEST_PASSWORD })).token).toHaveLength(43);
    }
  });

  it('keep a mailbox from being flooded, and leave its links working', async () => {
    const { email, call } = caller();
    await stack.addUser({ email });
    for (let tries = 0; tries < 8; tries += 1) await caller().call('requestLink', { email });
    const { token } = await readMail(email);
    expect(stack.mail.mails.filter(({ to }) => to === email)).toHaveLength(5);
    expect((await call('redeemLink', { token })).user.email).toBe(email);
  });
});
