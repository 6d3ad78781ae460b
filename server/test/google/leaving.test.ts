import { describe, expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { signInToGoogle } from '../../../dev/support/connect-google';
import { beginAccountDeletion } from '../../src/accounts/users/deletion';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, owner, clock, deps, addConnectedSite, wait } = stack;

async function addProtectedSite(given = {}, value = '203.0.113.9') {
  const site = await addConnectedSite(given);
  const blocked = await site.block(value);
  await wait();
  return { ...site, blocked, params: { id: site.connection.id } };
}

const isSignedIn = (person) => [...google.refreshTokens.values()].includes(person);
const mailsTo = ({ user }) => stack.mail.mails.filter(({ to }) => to === user.email);
const hasRow = async (table: string, column: string, value: string) =>
  (await select(deps.db, `select 1 from ${table} where ${column} = $value`, { value })).length > 0;

describe.each([
  ['as expected', LIKELY_BEHAVIOURS],
  ['the other way', CONTRARY_BEHAVIOURS],
])('with Google behaving %s', (_, behaviours) => {
  test('a dead token notifies once, keeps the figures, and holds the blocks until reconnection', async () => {
    google.behaviours = behaviours;
    const campaignDays = [{ campaignId: '9', date: clock.now().toISOString().slice(0, 10), clicks: 40 }];
    const site = await addProtectedSite({ account: google.addAccount({ campaignDays }) });
    google.revoke(site.person);
    await site.block('198.51.100.1');
    await wait();
    await site.unblock(site.blocked);
    await site.refresh(HOUR);

    expect(await site.connectionNow()).toMatchObject({ status: 'expired' });
    expect(await site.notices('connectionExpired')).toMatchObject([{ targetId: site.connection.id }]);
    expect(await site.blocks()).toMatchObject([
      { syncState: 'pending', syncReason: 'connection_expired', syncAttempts: 0 },
      { syncState: 'removing', syncReason: 'connection_expired' },
    ]);
    const { totals } = await owner.call('getDashboard', { query: { domainId: site.domainId, range: '7d' } });
    expect(totals.clicks).toBe(40);

    const renewed = await signInToGoogle(owner, site.domainId, site.person);
    const { id, connectedAt } = site.connection;
    expect(renewed).toMatchObject({ id, connectedAt, status: 'connected', externalAccountId: site.account.id });
    await wait();
    expect(site.account.excluded()).toEqual(['198.51.100.1']);
  });

  test("disconnecting clears our entries, and revokes only with the person's last connection", async () => {
    google.behaviours = behaviours;
    await deps.db.query("update grants set provider_user_id = 'someone else'");
    const [account, other] = [google.addAccount({ campaigns: [{ id: '9', name: 'Shoes' }] }), google.addAccount()];
    const person = google.addPerson({ accounts: [account, other] });
    account.exclude('198.51.100.1');
    const [first, second] = [
      await addProtectedSite({ account, person }),
      await addProtectedSite({ account: other, person }),
    ];

    await owner.call('disconnect', { params: first.params });
    expect(await first.connectionNow()).toMatchObject({ disconnecting: true });
    await wait();
    expect([await first.connectionNow(), account.excluded(), isSignedIn(person)]).toEqual([
      undefined,
      ['198.51.100.1'],
      true,
    ]);
    expect(await first.blocks()).toMatchObject([
      { syncState: 'pending', syncReason: 'not_connected', platformRef: null },
    ]);
    expect(await hasRow('campaigns', 'domain_id', first.domainId)).toBe(false);

    await owner.call('disconnect', { params: second.params });
    await wait();
    expect([other.excluded(), isSignedIn(person)]).toEqual([[], false]);
  });

  test('a missing EU declaration holds blocks only where Google refuses them, and heals by itself', async () => {
    google.behaviours = behaviours;
    const site = await addConnectedSite();
    site.account.lacksEuDeclaration = true;
    await site.block('203.0.113.9');
    await wait();
    await site.refresh();
    const isHeld = behaviours.euDeclarationCoversExclusions;
    expect(await site.blocks()).toMatchObject([{ syncReason: isHeld ? 'account_problem' : null, syncAttempts: 0 }]);
    expect(await site.connectionNow()).toMatchObject({
      fault: isHeld ? 'eu_declaration_missing' : null,
      lastSyncAt: clock.now().toISOString(),
    });

    site.account.lacksEuDeclaration = false;
    await site.refresh();
    expect([(await site.connectionNow()).status, site.account.excluded()]).toEqual(['connected', ['203.0.113.9']]);
  });
});

test("a domain that has lost access cannot block through another domain's token, or hold its entries", async () => {
  const agency = await addConnectedSite();
  const former = await addConnectedSite({ account: agency.account, user: await stack.addUser() });
  former.person.accounts = [google.addAccount()];
  await agency.block('203.0.113.1');
  await former.block('203.0.113.2');
  await wait();
  expect(agency.account.excluded()).toEqual(['203.0.113.1']);
  expect(await former.connectionNow()).toMatchObject({ status: 'error', fault: 'account_unreachable' });
  expect(await agency.connectionNow()).toMatchObject({ status: 'connected' });

  await former.block('203.0.113.3');
  const shared = await agency.block('203.0.113.3');
  await wait();
  expect(await former.blocks()).toMatchObject(Array(2).fill({ syncState: 'pending', syncReason: 'account_problem' }));
  expect(await former.slots()).toMatchObject({ used: 0 });
  await agency.unblock(shared);
  await wait();
  expect(agency.account.excluded()).toEqual(['203.0.113.1']);
});

test('reconnecting as someone who does not reach the account says so', async () => {
  const site = await addProtectedSite();
  const renewed = await signInToGoogle(owner, site.domainId, google.addPerson({ accounts: [google.addAccount()] }));
  expect(renewed).toMatchObject({ status: 'error', fault: 'account_unreachable' });
});

test('choosing another account moves the entries there, and counts as a new connection', async () => {
  const site = await addProtectedSite();
  const next = google.addAccount();
  site.person.accounts.push(next);
  const choose = ({ id }) => owner.call('chooseAdAccount', { params: site.params, body: { externalAccountId: id } });
  expect((await choose(site.account)).connectedAt).toBe(site.connection.connectedAt);
  expect((await choose(next)).connectedAt).toBe(clock.now().toISOString());
  await wait();
  expect([site.account.excluded(), next.excluded()]).toEqual([[], ['203.0.113.9']]);
  expect(await hasRow('google_lists', 'customer_id', site.account.id)).toBe(false);
  expect(await site.notices('leftBehind')).toEqual([]);
});

test('reconnecting halfway through a disconnection puts the entries back', async () => {
  const site = await addProtectedSite();
  await owner.call('disconnect', { params: site.params });
  google.faults.push({ on: 'mutate', answer: 'drop', afterApplying: true, times: 1 });
  await wait();
  expect(site.account.excluded()).toEqual([]);
  await signInToGoogle(owner, site.domainId, site.person);
  await wait(MINUTE);
  expect([(await site.connectionNow()).disconnecting, site.account.excluded()]).toEqual([false, ['203.0.113.9']]);
});

test('a deleted domain keeps its records until Google has let go of its entries', async () => {
  const site = await addProtectedSite();
  await addProtectedSite({ account: site.account }, '198.51.100.1');
  google.faults.push({ on: 'mutate', answer: 'internalError.INTERNAL_ERROR' });
  await owner.call('deleteDomain', { params: { id: site.domainId } });
  await wait();
  await wait(HOUR);
  expect(await hasRow('domains', 'id', site.domainId)).toBe(true);

  google.faults = [];
  await wait(HOUR);
  await wait(HOUR);
  expect([await hasRow('domains', 'id', site.domainId), site.account.excluded()]).toEqual([false, ['198.51.100.1']]);
});

test('with a dead token the user sees what would be left, and may delete anyway', async () => {
  const site = await addProtectedSite();
  google.revoke(site.person);
  const leftBehind = [{ platform: 'google', externalAccountId: site.account.id, entries: ['203.0.113.9'] }];
  const params = { id: site.domainId };
  expect(await owner.refusal('deleteDomain', { params })).toMatchObject({
    code: 'cleanup_needs_reconnect',
    leftBehind,
  });
  expect(await owner.refusal('disconnect', { params: site.params })).toMatchObject({ leftBehind });

  await owner.call('deleteDomain', { params, query: { force: true } });
  await wait();
  await wait();
  expect([await hasRow('domains', 'id', site.domainId), site.account.excluded()]).toEqual([false, ['203.0.113.9']]);
});

describe.each([
  ['read-only', (site) => (site.person.readOnly = true)],
  ['revoked', (site) => google.revoke(site.person)],
  [
    "another person's",
    (site) => signInToGoogle(site.user, site.domainId, google.addPerson({ accounts: [google.addAccount()] })),
  ],
])('with a login that is %s', (_, spoil) => {
  test('disconnecting first shows what would stay, even beside another domain of that login', async () => {
    const site = await addProtectedSite();
    const beside = await addProtectedSite({ account: site.account, person: site.person }, '198.51.100.1');
    for (const each of [site, beside]) await spoil(each);
    expect(await owner.refusal('disconnect', { params: site.params })).toMatchObject({
      leftBehind: [{ externalAccountId: site.account.id, entries: ['203.0.113.9'] }],
    });
  });

  test('a deleted user is mailed what stays, and no copy is kept', async () => {
    const user = await stack.addUser();
    await spoil(await addProtectedSite({ user }));
    await user.call('deleteMe');
    await wait();
    await wait();
    expect(mailsTo(user)).toMatchObject([{ text: expect.stringContaining('203.0.113.9') }]);
    const { email } = user.user;
    expect([await hasRow('users', 'email', email), await hasRow('left_behind_mails', 'email', email)]).toEqual([
      false,
      false,
    ]);
  });
});

test('switching to the account of another login tells what stays on the old one', async () => {
  const user = await stack.addUser();
  const site = await addProtectedSite({ user });
  const next = google.addAccount();
  await signInToGoogle(user, site.domainId, google.addPerson({ accounts: [next] }));
  await user.call('chooseAdAccount', { params: site.params, body: { externalAccountId: next.id } });
  await wait();
  const naming = expect.stringContaining('203.0.113.9');
  expect([await site.notices('leftBehind'), mailsTo(user)]).toMatchObject([[{ body: naming }], [{ text: naming }]]);
});

test('account deletion completes even when Google never answers', async () => {
  const user = await stack.addUser();
  const site = await addProtectedSite({ user });
  google.faults.push({ answer: 'drop' });
  await beginAccountDeletion(deps, user.user);
  for (let days = 0; days < 3; days += 1) await wait(DAY);
  expect(await hasRow('users', 'id', user.user.id)).toBe(false);
  expect(await hasRow('google_lists', 'customer_id', site.account.id)).toBe(false);
});
