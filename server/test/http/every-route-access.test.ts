/**
 * Calls every route of the contract as each kind of caller. What is expected follows from a route's method, path and
 * input, and from the lists below, never from its `needs`. So a new route with the wrong need fails here.
 */
import { routes } from '@clickweir/contract';
import { mapValues, omitBy, pick, pickBy, sortBy, without } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { addApiKey, addMember } from '../../../dev/support/team';
import { furnishedUser } from '../support/furnished-user';
import { sampleInput } from '../support/sample-input';
import { fingerprintTables } from '../support/tables';
import { useStack } from '../support/use-stack';

const ACCOUNT_PATHS =
  /^\/(auth|me(?!\/address)|members|memberships|invitations|api-keys|webhook-endpoints|webhook-deliveries|alert-mail|notifications|push-token|report-brand|defaults)(\/|$)/;
const OWNER_ONLY = ['deleteDomain', 'handOverDomain', 'renewServerKey'];
/** These show other people's addresses, or parts of an ad account that belong to other clients. */
const HIDDEN_FROM_VIEWERS = [
  'getCampaignChoice',
  'listAdAccounts',
  'listConversionActions',
  'listMetaPages',
  'listMetaPixels',
  'listReportRecipients',
];
/** These rest on a person's consent at an ad platform. */
const CLOSED_TO_KEYS = [
  'startGoogleConnection',
  'startMetaConnection',
  'connectWithGrant',
  'listAdAccounts',
  'chooseAdAccount',
];
/** These reach further with a consent, so they are for whoever gave it, which here is the owner. */
const GIVER_ONLY = ['listAdAccounts', 'chooseAdAccount', 'chooseMetaPages'];

const namesDomain = (route) => [route.query, route.body].some((schema) => schema?.properties?.domainId);
const guarded = pickBy(routes, ({ access }) => access !== 'public');
const ofAccount = pickBy(guarded, ({ path }) => ACCOUNT_PATHS.test(path));
const namingRecords = pickBy(guarded, (route) => route.params || namesDomain(route));
const ofDomain = omitBy(namingRecords, (_route, name) => name in ofAccount);
const namingNothing = omitBy(guarded, (_route, name) => name in namingRecords);
const isRead = ({ method }) => method === 'get';
const all = (chosen, status) => mapValues(chosen, () => status);

const stack = await useStack();
const owner = await furnishedUser(stack);
const otherDomain = await owner.user.addDomain({ hostname: 'other.example' });
const newUser = () => stack.addUser({ plan: 'enterprise' });

/** Calls each route once. Whatever removes a record comes last, so that the others still find it. */
async function answersOf(client, chosen, ids = owner.ids) {
  const answers = {};
  const lateness = [
    ([name]) => ['eraseVisitor', 'deleteDomain'].indexOf(name),
    ([, { method }]) => method === 'delete',
  ];
  for (const [name, route] of sortBy(Object.entries(chosen), lateness)) {
    const response = await client.send(name, sampleInput(route, ids));
    answers[name] = { status: response.status, text: await response.text() };
  }
  return answers;
}
const statusesOf = async (...call) => mapValues(await answersOf(...call), 'status');

it.each([
  ['nobody', () => stack.anonymous],
  [
    'someone who has signed out',
    async () => {
      const member = await addMember(owner.user, await newUser());
      await member.call('logout');
      return member;
    },
  ],
  [
    'a deleted key',
    async () => {
      const key = await addApiKey(owner.user, stack.url);
      await owner.user.call('deleteApiKey', { params: { id: key.keyId } });
      return key;
    },
  ],
])('%s gets 401 everywhere', async (_name, makeCaller) => {
  expect(await statusesOf(await makeCaller(), guarded)).toEqual(all(guarded, 401));
});

it.each([
  ['a stranger', newUser],
  [
    'someone who is only invited',
    async () => {
      const invited = await newUser();
      await owner.user.call('inviteMember', { body: { email: invited.user.email, role: 'manager', domainIds: null } });
      return invited;
    },
  ],
  [
    'a removed member',
    async () => {
      const member = await addMember(owner.user, await newUser());
      await member.call('getDomain', { params: { id: owner.domain.id } });
      await owner.user.call('removeMember', { params: { id: member.memberId } });
      return member;
    },
  ],
  ['a manager of another domain', async () => addMember(owner.user, await newUser(), { domainIds: [otherDomain.id] })],
  ['a key to another domain', () => addApiKey(owner.user, stack.url, { domainIds: [otherDomain.id] })],
])('%s finds no trace of the domain', async (_name, makeCaller) => {
  const caller = await makeCaller();
  const neverForKeys = (name) => name in ofAccount || [...OWNER_ONLY, ...CLOSED_TO_KEYS].includes(name);
  expect(await statusesOf(caller, namingRecords)).toEqual(
    mapValues(namingRecords, (_route, name) => (caller.keyId && neverForKeys(name) ? 403 : 404)),
  );
  // An invitation names the domains that it is for.
  const lists = await answersOf(
    caller,
    pickBy(namingNothing, (route, name) => isRead(route) && name !== 'listInvitations'),
  );
  const { id, hostname } = owner.domain;
  expect(pickBy(lists, ({ text }) => text.includes(id) || text.includes(hostname))).toEqual({});
});

it('hides a record from someone who names it beside a domain of their own', async () => {
  const stranger = await newUser();
  const ids = { ...owner.ids, domains: (await stranger.addDomain()).id };
  const chosen = pickBy(guarded, (route) => route.params && namesDomain(route));
  expect(await statusesOf(stranger, chosen, ids)).toEqual(all(chosen, 404));
});

describe.each([
  ['member', async (user, role) => addMember(user, await stack.addUser({ plan: 'free' }), { role }), []],
  ['key', (user, role) => addApiKey(user, stack.url, { role }), CLOSED_TO_KEYS],
])('a %s', (kind, makeCaller, alsoRefused) => {
  it('who views reads the domain, sees no secret, and changes nothing', async () => {
    const viewer = await makeCaller(owner.user, 'viewer');
    const mayRead = (route, name) => isRead(route) && !HIDDEN_FROM_VIEWERS.includes(name);
    const { serverKey } = await owner.user.call('renewServerKey', { params: { id: owner.domain.id } });
    // A first read may bring totals up to date, or note a key's use.
    await answersOf(owner.user, pickBy(ofDomain, mayRead));
    await viewer.call('listDomains');

    const before = await fingerprintTables(stack.deps.db);
    const answers = await answersOf(viewer, ofDomain);
    const changed = pickBy(await fingerprintTables(stack.deps.db), (print, table) => print !== before[table]);
    expect(mapValues(answers, 'status')).toEqual(mapValues(ofDomain, (...entry) => (mayRead(...entry) ? 200 : 403)));
    // Downloads are recorded, and calls to Google are counted.
    expect(without(Object.keys(changed), 'activity_entries', 'activity_subjects', 'google_operations')).toEqual([]);
    const secret = new RegExp(`${serverKey}|reader@client|"(\\w+(Hash|Sealed)|salt|secret|token)":`);
    expect(pickBy(answers, ({ text }) => secret.test(text))).toEqual({});
  });

  it("who manages is answered as the owner is, except for what is the owner's alone", async () => {
    const [managed, owned] = [
      await furnishedUser(stack, `${kind}.example`),
      await furnishedUser(stack, 'twin.example'),
    ];
    const asOwner = await statusesOf(owned.user, ofDomain, owned.ids);
    expect(pickBy(asOwner, (status) => status === 401 || status === 403 || status >= 500)).toEqual({});
    expect(asOwner).toMatchObject(all(pickBy(ofDomain, isRead), 200));

    const refused = all(pick(ofDomain, [...OWNER_ONLY, ...GIVER_ONLY, ...alsoRefused]), 403);
    const manager = await makeCaller(managed.user, 'manager');
    expect(await statusesOf(manager, ofDomain, managed.ids)).toEqual({ ...asOwner, ...refused });
  });
});

it("hides the owner's members, keys and other records of the account from a manager", async () => {
  const chosen = pickBy(ofAccount, 'params');
  expect(await statusesOf(await addMember(owner.user, await newUser()), chosen)).toEqual(all(chosen, 404));
});

it('lets no key at the account, nor make any change that names no domain', async () => {
  const chosen = { ...ofAccount, ...omitBy(namingNothing, isRead) };
  expect(await statusesOf(await addApiKey(owner.user, stack.url), chosen)).toEqual(all(chosen, 403));
});
