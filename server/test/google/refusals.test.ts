import { expect, test } from 'vitest';
import { signInToGoogle } from '../../../dev/support/connect-google';
import { connectMeta } from '../../../dev/support/connect-meta';
import { domains } from '../../src/accounts/domains/model';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { createSecrets } from '../../src/core/secrets';
import { connections } from '../../src/protection/connections/model';
import { tokenKeysService } from '../../src/protection/connections/token-keys';
import { useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, owner, deps, addConnectedSite, wait } = stack;

async function expectToWaitForAPerson(site, fault: string, mend: () => void) {
  await site.block('203.0.113.9');
  await wait();
  expect(await site.connectionNow()).toMatchObject({ status: 'error', fault });
  expect(await site.blocks()).toMatchObject([{ syncState: 'pending', syncReason: 'account_problem', syncAttempts: 0 }]);
  expect([(await site.notices('accountProblem')).length, await site.notices('connectionExpired')]).toEqual([1, []]);
  google.calls = [];
  await wait(HOUR);
  expect(google.calls).toEqual([]);

  mend();
  await site.refresh();
  expect([(await site.connectionNow()).status, site.account.excluded()]).toEqual(['connected', ['203.0.113.9']]);
}

test.each([
  ['authenticationError.ADVANCED_PROTECTION_NOT_ENROLLED', 'advanced_protection_required'],
  ['authenticationError.GOOGLE_ACCOUNT_DELETED', 'login_deleted'],
  ['authenticationError.ORGANIZATION_NOT_APPROVED', 'server_not_approved'],
  ['authorizationError.INCOMPLETE_SIGNUP', 'signup_incomplete'],
  ['authorizationError.SERVICE_ACCESS_DENIED', 'access_refused'],
  ['authorizationError.ACCESS_DENIED_FOR_ACCOUNT_TYPE', 'access_refused'],
  ['authorizationError.INVALID_LOGIN_CUSTOMER_ID_SERVING_CUSTOMER_ID_COMBINATION', 'account_unreachable'],
  ['operationAccessDeniedError.ACTION_NOT_PERMITTED', 'account_read_only'],
  ['resourceAccessDeniedError.WRITE_ACCESS_DENIED', 'account_read_only'],
  ['mutateError.EU_POLITICAL_ADVERTISING_DECLARATION_REQUIRED', 'eu_declaration_missing'],
  ['authenticationError.NOT_YET_INVENTED', 'access_refused'],
  ['authorizationError.NOT_YET_INVENTED', 'access_refused'],
])('%s stops the retries and names its cause', async (refusal, fault) => {
  const site = await addConnectedSite();
  site.person.refusal = refusal;
  await expectToWaitForAPerson(site, fault, () => delete site.person.refusal);
});

test("so does a retired version's 404", async () => {
  const site = await addConnectedSite();
  google.isRetired = true;
  await expectToWaitForAPerson(site, 'server_not_approved', () => (google.isRetired = false));
});

test('so does a 403 without a code', async () => {
  const site = await addConnectedSite();
  google.faults.push({ answer: { status: 403, body: 'Forbidden' } });
  await expectToWaitForAPerson(site, 'access_refused', () => (google.faults = []));
});

test('a login that became read-only is found overnight, before any block needs it', async () => {
  const site = await addConnectedSite();
  site.person.readOnly = true;
  await site.refresh(DAY);
  expect(await site.connectionNow()).toMatchObject({ status: 'error', fault: 'account_read_only' });
});

test('a token that dies after seven days names the Testing state, each week', async () => {
  google.isInTesting = true;
  const site = await addConnectedSite();
  for (let week = 0; week < 2; week += 1) {
    await site.refresh(6 * DAY);
    google.accessTokens.clear();
    await site.refresh(DAY + HOUR);
    expect(await site.connectionNow()).toMatchObject({ status: 'expired', fault: 'consent_in_testing' });
    expect((await site.notices('connectionExpired'))[0].body).toContain('Testing');
    await signInToGoogle(owner, site.domainId, site.person);
  }
});

test.each([3, 9])('one that is revoked after %i days does not', async (days) => {
  const site = await addConnectedSite();
  await site.refresh(days * DAY);
  google.revoke(site.person);
  await site.refresh(HOUR);
  expect(await site.connectionNow()).toMatchObject({ status: 'expired', fault: null });
});

test('a removal that fails five times notifies once, and goes through when Google is back', async () => {
  const site = await addConnectedSite();
  const block = await site.block('203.0.113.9');
  await wait();
  google.faults.push({ on: 'mutate', answer: 'internalError.INTERNAL_ERROR', times: 8 });
  await site.unblock(block);
  const told = [];
  for (let tries = 0; tries < 9; tries += 1) {
    await wait(HOUR);
    told.push((await site.notices('removalFailed')).length);
  }
  expect(told).toEqual([0, 0, 0, 0, 1, 1, 1, 1, 1]);
  expect([await site.blocks(), site.account.excluded()]).toEqual([[], []]);
});

test('a list that takes no changes shows as failing until it does, also once the failed block is gone', async () => {
  const site = await addConnectedSite();
  google.faults.push({ on: 'mutate', answer: 'internalError.INTERNAL_ERROR' });
  const block = await site.block('203.0.113.9');
  await wait();
  await site.unblock(block);
  await wait(HOUR);
  expect([await site.blocks(), await site.troubles()]).toEqual([[], expect.arrayContaining(['googleFailing'])]);
  google.faults = [];
  await wait(HOUR);
  expect(await site.troubles()).not.toContain('googleFailing');
});

test('tokens under a lost SECRET_KEY expire, return with it, and hold up no disconnection or deletion', async () => {
  const user = await stack.addUser({ plan: 'enterprise' });
  const sites = [await addConnectedSite({ user }), await addConnectedSite({ user })];
  stack.meta.clock = stack.clock;
  for (const site of sites) {
    await connectMeta(user, stack.meta, site.domainId);
    await site.block('203.0.113.9');
  }
  await wait();
  const [kept, deleted] = sites;
  const listed = async () => (await user.call('listConnections', { query: { domainId: kept.domainId } })).items;
  const [original, another] = [{ ...deps.secrets }, createSecrets('another key, of at least 32 characters')];
  const restartWith = (secrets) => Object.assign(deps.secrets, secrets) && tokenKeysService.start(deps);

  await restartWith(another);
  expect(await listed()).toMatchObject(Array(2).fill({ status: 'expired', fault: 'key_changed' }));
  await restartWith(original);
  expect(await listed()).toMatchObject(Array(2).fill({ status: 'connected', fault: null }));

  await restartWith(another);
  expect(await user.refusal('deleteDomain', { params: { id: deleted.domainId } })).toMatchObject({
    leftBehind: [{ entries: ['203.0.113.9'] }],
  });
  await user.call('deleteDomain', { params: { id: deleted.domainId }, query: { force: true } });
  for (const { id } of await listed()) {
    expect(await user.refusal('listAdAccounts', { params: { id }, query: {} })).toMatchObject({ status: 409 });
    await user.call('disconnect', { params: { id }, query: { force: true } });
  }
  await wait(MINUTE);
  await wait(MINUTE);
  const where = { domainId: sites.map(({ domainId }) => domainId) };
  expect([await connections(deps.db).count({ where }), await domains(deps.db).findByPk(deleted.domainId)]).toEqual([
    0,
    null,
  ]);
});
