import { GOOGLE_URL_SUFFIX } from '@clickweir/contract';
import { describe, expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import {
  answerGoogleConsent,
  connectGoogle,
  followCallback,
  signInToGoogle,
} from '../../../dev/support/connect-google';
import { HOUR, MINUTE } from '../../src/core/clock';
import { googleClientOf } from '../../src/platforms/google/client';
import { useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, owner, clock, deps, addSite, addConnectedSite, wait } = stack;

async function startConsent(returnUrl?: string) {
  const site = await addSite();
  const { email } = google.addPerson({ accounts: [google.addAccount()] });
  const { url } = await owner.call('startGoogleConnection', { body: { domainId: site.domainId, returnUrl } });
  return { ...site, url, email, allow: () => answerGoogleConsent(url, { email, ads: 'on' }) };
}
const queryOf = (address: URL) => Object.fromEntries(address.searchParams);

async function signInWith(facts) {
  const site = await addSite();
  const { id } = await signInToGoogle(owner, site.domainId, google.addPerson(facts));
  const choice = (externalAccountId: string) => ({ params: { id }, body: { externalAccountId } });
  return { ...site, id, choice, list: (query = {}) => owner.call('listAdAccounts', { params: { id }, query }) };
}

describe('consent', () => {
  test('connects only when the user who started it redeems the claim, and only once', async () => {
    const consent = await startConsent();
    const returned = await followCallback(await consent.allow());
    expect(returned.href).toMatch(`${stack.url}/connect/return?claim=`);
    const body = { claim: queryOf(returned).claim };

    const stranger = await stack.addUser();
    expect(await stranger.refusal('claimConnection', { body })).toMatchObject({ status: 404 });
    expect(await consent.connectionNow()).toBeUndefined();

    const answers = await Promise.all([1, 2].map(() => owner.send('claimConnection', { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect(await consent.connectionNow()).toMatchObject({
      platform: 'google',
      status: 'connected',
      externalAccountId: null,
    });
  });

  test('a state works once, for its own platform, and for half an hour', async () => {
    const callback = await (await startConsent()).allow();
    expect(queryOf(await followCallback(callback.replace('/google/', '/meta/'))).error).toBe('expired');
    expect(queryOf(await followCallback(callback))).toHaveProperty('claim');
    expect(queryOf(await followCallback(callback))).toEqual({ error: 'expired' });

    const late = await (await startConsent()).allow();
    clock.advance(31 * MINUTE);
    expect(queryOf(await followCallback(late)).error).toBe('expired');
  });

  test('a claim lasts ten minutes, and its token is then deleted', async () => {
    const { claim } = queryOf(await followCallback(await (await startConsent()).allow()));
    clock.advance(11 * MINUTE);
    expect(await owner.refusal('claimConnection', { body: { claim } })).toMatchObject({ status: 404 });
    await stack.runJob('deleteOldConsents');
    expect((await deps.db.query('select from consents where grant_sealed is not null'))[0]).toEqual([]);
  });

  test('a refusal, a withheld scope and a failed exchange each come back to the app by name', async () => {
    const refused = await startConsent('clickweir://connect/return');
    const returned = await followCallback(await answerGoogleConsent(refused.url, {}));
    expect(returned.href).toBe('clickweir://connect/return?error=denied');

    const { url, email } = await startConsent();
    expect(queryOf(await followCallback(await answerGoogleConsent(url, { email }))).error).toBe('scope_missing');

    google.faults.push({ on: 'token', answer: { body: '<html>' } });
    expect(queryOf(await followCallback(await (await startConsent()).allow())).error).toBe('failed');
  });

  test('the return address must be on the allow-list', async () => {
    const { domainId } = await addSite();
    const { host } = new URL(stack.url);
    const outside = [
      'https://other.example/',
      `http://${host}@other.example/`,
      `https://${host}/`,
      `blob:${stack.url}/a`,
      'clickweirx://a',
      '/connect',
      '',
    ];
    for (const returnUrl of outside) {
      const problem = await owner.refusal('startGoogleConnection', { body: { domainId, returnUrl } });
      expect(problem.errors).toEqual([{ field: 'returnUrl', code: 'invalid' }]);
    }
  });

  test('a server without Google credentials says so', async () => {
    const { domainId } = await addSite();
    const client = googleClientOf(deps);
    googleClientOf.handIn(deps, null);
    const { platformsSetUp } = await owner.call('listConnections', { query: { domainId } });
    const problem = await owner.refusal('startGoogleConnection', { body: { domainId } });
    googleClientOf.handIn(deps, client);
    expect([platformsSetUp.includes('google'), problem.code]).toEqual([false, 'platform_not_set_up']);
  });

  test('tokens are stored encrypted, and stay out of the log when Google fails', async () => {
    const site = await addConnectedSite();
    const tokens = [...google.refreshTokens.keys(), ...google.accessTokens.keys()];
    google.revoke(site.person);
    await site.refresh();
    const stored = JSON.stringify((await deps.db.query('select * from connections'))[0]);
    expect(stack.logLines.join()).toContain('invalid_grant');
    expect(tokens.filter((token) => (stored + stack.logLines.join()).includes(token))).toEqual([]);
  });
});

describe.each([
  ['as expected', LIKELY_BEHAVIOURS],
  ['the other way', CONTRARY_BEHAVIOURS],
])('the picker, with Google behaving %s', (_, behaviours) => {
  test("offers a manager's clients once each, and explains those that are out of use", async () => {
    Object.assign(google, { behaviours, pageSize: 2 });
    const [bakery, cafe, trial, gone, suspended] = [
      { name: 'Bakery' },
      { name: 'Café São João', id: '1112223333', currency: 'BRL', timeZone: 'America/Sao_Paulo' },
      { name: 'Trial', isTest: true },
      { name: 'Gone', status: 'CANCELED' },
      { name: 'Held', status: 'SUSPENDED' },
    ].map(google.addAccount);
    const branch = google.addAccount({ name: 'Branch', clients: [cafe] });
    const agency = google.addAccount({ name: 'Agency', clients: [bakery, branch, trial, gone, suspended] });
    const { list, choice, block, domainId } = await signInWith({ accounts: [agency, bakery] });

    const { items, unavailable } = await list();
    expect(items.map(({ name, managerName, state }) => [name, managerName, state])).toEqual([
      ['Bakery', null, 'active'],
      ['Café São João', 'Agency', 'active'],
      ['Trial', 'Agency', 'test'],
    ]);
    expect(unavailable.map(({ state }) => state)).toEqual(['cancelled', 'suspended']);

    const callsSoFar = google.calls.length;
    for (const q of ['sao joao', '111-222'])
      expect((await list({ q })).items).toMatchObject([{ externalAccountId: cafe.id }]);
    const { nextCursor } = await list({ limit: 2 });
    expect(await list({ limit: 2, cursor: nextCursor })).toMatchObject({
      items: [{ name: 'Trial' }],
      nextCursor: null,
    });
    expect(google.calls).toHaveLength(callsSoFar);

    const chosen = await owner.call('chooseAdAccount', choice('111-222-3333'));
    expect(chosen).toMatchObject({ externalAccountId: cafe.id, accountName: 'Café São João', currency: 'BRL' });
    expect(await owner.call('getDomain', { params: { id: domainId } })).toMatchObject({
      reportTimeZone: 'America/Sao_Paulo',
    });
    await block('203.0.113.9');
    await wait();
    expect(cafe.excluded()).toEqual(['203.0.113.9']);
  });

  test('refuses an account that the token does not reach, a manager, and one out of use', async () => {
    google.behaviours = behaviours;
    const someoneElses = (await addConnectedSite()).account;
    const [gone, suspended] = [{ status: 'CANCELED' }, { status: 'SUSPENDED' }].map(google.addAccount);
    const manager = google.addAccount({ clients: [gone] });
    const { choice, connectionNow, list } = await signInWith({ accounts: [manager, gone, suspended] });
    const codeFor = async (id: string) => (await owner.refusal('chooseAdAccount', choice(id))).errors?.[0]?.code;

    for (const id of [someoneElses.id, manager.id, `${suspended.id}/x`])
      expect(await codeFor(id)).toBe('account_unreachable');
    for (const { id } of [gone, suspended]) expect(await codeFor(id)).toBe('account_inactive');
    expect(await connectionNow()).toMatchObject({ externalAccountId: null });
    expect((await list()).items).toEqual([]);
  });

  test('explains read-only access, a login without Google Ads, and an outage', async () => {
    google.behaviours = behaviours;
    const account = google.addAccount();
    const viewer = await signInWith({ accounts: [account], readOnly: true });
    const { errors } = await owner.refusal('chooseAdAccount', viewer.choice(account.id));
    expect(errors).toEqual([{ field: 'externalAccountId', code: 'account_read_only' }]);

    const newcomer = await signInWith({ accounts: [] });
    await expect(newcomer.list()).rejects.toMatchObject({
      problem: { code: 'platform_refused', fault: 'not_ads_user' },
    });

    google.faults.push({ answer: 'internalError.INTERNAL_ERROR', times: 1 });
    await expect(viewer.list()).rejects.toMatchObject({ problem: { code: 'platform_unavailable' } });
    expect((await viewer.list()).items).toHaveLength(1);
  });
});

test.each([
  ['authenticationError.TWO_STEP_VERIFICATION_NOT_ENROLLED', 'platform_refused'],
  ['authorizationError.CLOUD_PROJECT_NOT_APPROVED_FOR_PRODUCTION', 'platform_refused'],
  ['quotaError.RESOURCE_EXHAUSTED', 'platform_unavailable'],
])('an account that gives %s hides no other, and is explained when it is alone', async (answer, code) => {
  const [account, trial] = [google.addAccount(), google.addAccount({ isTest: true })];
  google.faults.push({ account, answer });
  expect(await (await signInWith({ accounts: [account, trial] })).list()).toMatchObject({
    items: [{ externalAccountId: trial.id }],
    unavailable: [{ externalAccountId: account.id, state: 'unreachable' }],
  });
  await expect((await signInWith({ accounts: [account] })).list()).rejects.toMatchObject({ problem: { code } });
});

test('choosing an account changes nothing on it, and warns until tagging is set up', async () => {
  const account = google.addAccount({ autoTagging: false });
  const site = await addConnectedSite({ account });
  expect(account.excluded()).toEqual([]);
  expect(site.connection.warnings).toEqual(['auto_tagging_off', 'url_suffix_missing']);

  Object.assign(account, { autoTagging: true, finalUrlSuffix: GOOGLE_URL_SUFFIX });
  await site.refresh(24 * HOUR);
  expect(await site.connectionNow()).toMatchObject({ warnings: [] });
});

test('blocks made before connecting say why they wait, and go out on connecting', async () => {
  const site = await addSite();
  await site.block('203.0.113.9');
  await site.unblock(await site.block('203.0.113.10'));
  await wait(HOUR);
  expect(await site.blocks()).toMatchObject([{ syncState: 'pending', syncReason: 'not_connected', syncAttempts: 0 }]);

  const { account } = await connectGoogle(owner, google, site.domainId);
  await wait();
  expect(account.excluded()).toEqual(['203.0.113.9']);
});
