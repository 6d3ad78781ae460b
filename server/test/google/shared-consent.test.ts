import { describe, expect, test } from 'vitest';
import { answerGoogleConsent, followCallback, signInToGoogle } from '../../../dev/support/connect-google';
import { addApiKey, addMember } from '../../../dev/support/team';
import { markIfBroken } from '../../src/platforms/google/access';
import { GoogleFailure } from '../../src/platforms/google/failure';
import { grants } from '../../src/protection/connections/grants';
import { connections } from '../../src/protection/connections/model';
import { statesOf, useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, deps, addSite, addConnectedSite, wait } = stack;

const isSignedIn = (person) => [...google.refreshTokens.values()].includes(person);
const storedGrants = (person) => grants(deps.db).count({ where: { providerUserId: person.id } });
const offeredTo = async (user, { domainId }) => (await user.call('listConnections', { query: { domainId } })).grants;

async function link(user, site, account) {
  const [{ id: grantId }] = await offeredTo(user, site);
  const { id } = await user.call('connectWithGrant', { body: { domainId: site.domainId, grantId } });
  await user.call('chooseAdAccount', { params: { id }, body: { externalAccountId: account.id } });
  await wait();
  return { ...site, account, params: { id } };
}

/** Two clients' domains, which a colleague has connected with one consent through a manager account. */
async function addAgency() {
  const owner = await stack.addUser();
  const sites = [await addSite(owner), await addSite(owner)];
  const colleague = await addMember(owner, await stack.addUser());
  const clients = ['A', 'B', 'C'].map((name) => google.addAccount({ name }));
  const person = google.addPerson({ accounts: [google.addAccount({ clients })] });
  await signInToGoogle(colleague, sites[0].domainId, person);
  const [first, second] = [await link(colleague, sites[0], clients[0]), await link(colleague, sites[1], clients[1])];
  return { owner, colleague, person, first, second };
}

test("one consent serves a manager account's clients, and is revoked only with the last of them", async () => {
  const { owner, person, first, second } = await addAgency();
  expect(await storedGrants(person)).toBe(1);

  await owner.call('disconnect', { params: first.params });
  await wait();
  await second.block('203.0.113.9');
  await wait();
  expect([await first.connectionNow(), second.account.excluded()]).toEqual([undefined, ['203.0.113.9']]);

  await owner.call('deleteDomain', { params: { id: second.domainId } });
  await wait();
  await wait();
  expect([second.account.excluded(), isSignedIn(person), await storedGrants(person)]).toEqual([[], false, 0]);
});

test('a dead token stops every domain on it, and one new consent mends them all', async () => {
  const { colleague, person, first, second } = await addAgency();
  const [{ id: grantId }] = await offeredTo(colleague, first);
  google.revoke(person);
  await first.block('203.0.113.9');
  await wait();
  expect((await second.connectionNow()).status).toBe('expired');
  expect(await offeredTo(colleague, first)).toEqual([]);
  const body = { domainId: second.domainId, grantId };
  expect((await colleague.refusal('connectWithGrant', { body })).code).toBe('connection_expired');

  await signInToGoogle(colleague, second.domainId, person);
  expect((await first.connectionNow()).status).toBe('connected');
  await wait();
  expect([first.account.excluded(), await storedGrants(person)]).toEqual([['203.0.113.9'], 1]);
});

test('a new consent for one client is no reconnection in the activity of another that was working', async () => {
  const { owner, colleague, person, first, second } = await addAgency();
  const activity = () => owner.call('listActivity', { query: { domainId: second.domainId } });
  const before = await activity();
  await signInToGoogle(colleague, first.domainId, person);
  expect(await activity()).toEqual(before);
});

test('a call that fails because its domain has just been disconnected stops no other domain', async () => {
  const { owner, first, second } = await addAgency();
  const underWay = await connections(deps.db).findByPk(first.params.id, { raw: true });
  await owner.call('disconnect', { params: first.params });
  await wait();
  await markIfBroken(deps, underWay, new GoogleFailure('ended', { kind: 'token_dead' }));
  expect((await second.connectionNow()).status).toBe('connected');
});

test('the picker marks linked accounts, and names only the domains that the caller can open', async () => {
  const { colleague, person, first, second } = await addAgency();
  await addConnectedSite({ account: person.accounts[0].clients[2] });
  expect((await colleague.call('listAdAccounts', { params: second.params })).items).toMatchObject([
    { name: 'A', linked: true, linkedDomains: [first.domain.hostname] },
    { name: 'B', linked: false, linkedDomains: [] },
    { name: 'C', linked: true, linkedDomains: [] },
  ]);
});

test('nobody but its giver can list or link accounts with a consent, or redeem its claim', async () => {
  const { owner, colleague, person, first, second } = await addAgency();
  const { domainId, params } = first;
  const [{ id: grantId }] = await offeredTo(colleague, first);
  const { url } = await colleague.call('startGoogleConnection', { body: { domainId } });
  const returned = await followCallback(await answerGoogleConsent(url, { email: person.email, ads: 'on' }));
  const claim = returned.searchParams.get('claim');

  const key = await addApiKey(owner, stack.url);
  for (const other of [owner, await addMember(owner, await stack.addUser()), key]) {
    const refusals = [
      await other.refusal('listAdAccounts', { params }),
      await other.refusal('chooseAdAccount', { params, body: { externalAccountId: second.account.id } }),
      await other.refusal('connectWithGrant', { body: { domainId, grantId } }),
      await other.refusal('claimConnection', { body: { claim } }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual(other === key ? [403, 403, 403, 403] : [403, 403, 404, 404]);
    expect(await other.call('listConnections', { query: { domainId } })).toMatchObject({
      items: [{ yours: false, connectedBy: colleague.user.email }],
      grants: [],
    });
  }
  expect(await colleague.call('claimConnection', { body: { claim } })).toMatchObject({ yours: true });
});

describe('a consent ends for a domain', () => {
  const change = (owner, { memberId }, body) => owner.call('updateMember', { params: { id: memberId }, body });
  const ways = {
    'is removed': ({ owner, colleague }) => owner.call('removeMember', { params: { id: colleague.memberId } }),
    leaves: ({ colleague }) => colleague.call('leaveMembership', { params: { id: colleague.memberId } }),
    'becomes a viewer': ({ owner, colleague }) => change(owner, colleague, { role: 'viewer' }),
    'deletes their account': ({ colleague }) => colleague.call('deleteMe'),
    'keeps only another domain': ({ owner, colleague, second }) =>
      change(owner, colleague, { domainIds: [second.domainId] }),
    async 'keeps only what is not handed over'({ owner, first }) {
      const { memberId } = await addMember(owner, await stack.addUser(), { domainIds: [first.domainId] });
      await owner.call('handOverDomain', { params: { id: first.domainId }, body: { memberId } });
    },
  };

  test.each(Object.keys(ways))('when its giver %s, and whoever reconnects takes over our entries', async (way) => {
    const agency = await addAgency();
    const { owner, person, first, second } = agency;
    const earlier = await first.block('203.0.113.1');
    await wait();

    await ways[way](agency);
    google.calls = [];
    await first.unblock(earlier);
    await first.block('203.0.113.2');
    await stack.runJob('refreshGoogleReports', { connectionId: first.params.id, customerId: first.account.id });
    await owner.refusal('listExclusions', { query: { domainId: first.domainId } });
    await owner.refusal('disconnect', { params: first.params });
    await wait();
    expect(google.calls.filter(({ accountId }) => accountId === first.account.id)).toEqual([]);
    expect(await first.connectionNow()).toMatchObject({ status: 'revoked', fault: 'consent_ended', connectedBy: null });
    expect(await first.troubles()).toContain('connectionExpired');
    expect(await first.notices('connectionExpired')).toMatchObject([
      { body: expect.stringContaining('no longer manages') },
    ]);
    const isStillUsed = way.startsWith('keeps');
    expect([isSignedIn(person), (await second.connectionNow()).status === 'connected']).toEqual([
      isStillUsed,
      isStillUsed,
    ]);

    await signInToGoogle(owner, first.domainId, google.addPerson({ accounts: [first.account] }));
    await wait();
    expect([first.account.excluded(), await statesOf(first)]).toEqual([['203.0.113.2'], ['synced']]);
  });
});

test.each([
  ['manager', 'connected'],
  ['viewer', 'revoked'],
])(
  "the consent of an owner whom a hand-over leaves a %s is then %s, and never the new owner's",
  async (role, status) => {
    const site = await addConnectedSite({ user: await stack.addUser() });
    const heir = await addMember(site.user, await stack.addUser());
    await heir.addDomain();
    await addMember(heir, site.user, { role });
    await site.user.call('handOverDomain', { params: { id: site.domainId }, body: { memberId: heir.memberId } });
    expect((await site.connectionNow()).status).toBe(status);
    expect((await heir.refusal('listAdAccounts', { params: { id: site.connection.id } })).code).toBe(
      'not_your_consent',
    );
  },
);
