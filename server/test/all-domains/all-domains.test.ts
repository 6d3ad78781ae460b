import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { addApiKey, addMember } from '../../../dev/support/team';
import { addresses, useGoogleStack } from '../google/support';

const stack = await useGoogleStack();
const { google, addSite, addConnectedSite, wait } = stack;
const OFFICE = '203.0.113.9';
const RULES = { clickLimit: { clicks: 3, hours: 24 }, countries: ['BR'], vpnIsFake: true };

/** Each site's result, with its cause. */
async function resultsOf(user, route, sites, body) {
  const { items } = await user.call(route, { body: { domainId: sites[0].domainId, ...body } });
  expect(items).toHaveLength(sites.length);
  return sites.map(({ domainId }) => {
    const { result, waitsFor, refusal } = items.find((item) => item.domainId === domainId);
    return [result, waitsFor ?? refusal ?? []].flat().join(' ');
  });
}
const valuesOf = async (user, route, domainId) => map((await user.call(route, { query: { domainId } })).items, 'value');

test('a block on all domains says what became of it on each, and can be taken back', async () => {
  const user = await stack.addUser();
  const [working, full, expired] = [
    await addConnectedSite({ user }),
    await addSite(user),
    await addConnectedSite({ user }),
  ];
  const account = google.addAccount();
  for (const address of addresses(500)) account.exclude(address);
  await connectGoogle(user, google, full.domainId, { account });
  google.revoke(expired.person);
  await expired.block('198.51.100.1');
  await wait();
  const [unconnected, covered, allowing] = [await addSite(user), await addSite(user), await addSite(user)];
  await covered.block('203.0.113.0/24');
  await allowing.allow(OFFICE);
  const sites = [working, full, expired, unconnected, covered, allowing];

  expect(await resultsOf(user, 'addToAllDomains', sites, { list: 'blocks', value: `${OFFICE}/32` })).toEqual([
    'added',
    'waiting no_slots',
    'waiting connection_expired',
    'waiting not_connected',
    'already_there',
    'refused allowlisted',
  ]);
  await wait();
  expect(working.account.excluded()).toEqual([OFFICE]);

  expect(await resultsOf(user, 'removeFromAllDomains', sites, { list: 'blocks', value: OFFICE })).toEqual([
    'removing',
    'removing',
    'removing connection_expired',
    'removed',
    'refused in_range',
    'not_there',
  ]);
  await wait();
  expect([working.account.excluded(), (await user.call('getDefaults')).entries]).toEqual([[], []]);
});

test("one domain's refusal of an allowlist entry changes nothing there, and stops no other", async () => {
  const user = await stack.addUser();
  const sites = [await addSite(user), await addSite(user), await addSite(user)];
  const entry = { list: 'allowlist', value: '2001:db8::9' };
  await sites[0].block('2001:db8::/64');
  await sites[1].block(entry.value);
  await sites[2].allow(entry.value);
  expect(await resultsOf(user, 'addToAllDomains', sites, entry)).toEqual([
    'refused in_range',
    'added',
    'already_there',
  ]);
  expect([map(await sites[0].blocks(), 'value'), await sites[1].blocks()]).toEqual([['2001:db8::/64'], []]);
  expect(await resultsOf(user, 'removeFromAllDomains', sites, entry)).toEqual(['not_there', 'removed', 'removed']);
});

test('taking a range back removes its parts where it has been split', async () => {
  const user = await stack.addUser();
  const sites = [await addSite(user), await addSite(user)];
  const entry = { list: 'blocks', value: '203.0.113.*' };
  await sites[0].block('203.0.113.200');
  await resultsOf(user, 'addToAllDomains', sites, entry);
  await sites[0].allow(OFFICE);
  expect(await resultsOf(user, 'removeFromAllDomains', sites, entry)).toEqual(['removed', 'removed']);
  expect(map(await sites[0].blocks(), 'value')).toEqual(['203.0.113.200']);
});

test('a placement is excluded on every account, and undone on all', async () => {
  const user = await stack.addUser();
  const sites = [await addConnectedSite({ user }), await addSite(user)];
  const entry = { list: 'placements', value: 'https://www.games.example' };
  expect(await resultsOf(user, 'addToAllDomains', sites, entry)).toEqual(['added', 'waiting not_connected']);
  await wait();
  expect(sites[0].account.excludedPlacements()).toEqual(['games.example']);
  expect(await resultsOf(user, 'removeFromAllDomains', sites, entry)).toEqual(['removing', 'removed']);
  await wait();
  expect(sites[0].account.excludedPlacements()).toEqual([]);
});

test.each([
  ['blocks', '0123456789abcdef', 'invalid_ip'],
  ['allowlist', '10.0.0.1', 'private_address'],
  ['placements', 'youtube.com', 'invalid_placement'],
])('%s refuse %s before any domain changes', async (list, value, code) => {
  const { user, domainId } = await addSite();
  const { errors } = await user.refusal('addToAllDomains', { body: { domainId, list, value } });
  expect(errors).toEqual([{ field: 'value', code }]);
});

test("the defaults refuse to block a CDN's edge, as a domain does", async () => {
  const { user } = await addSite();
  const { errors } = await user.refusal('addDefaultEntry', { body: { list: 'blocks', value: '172.70.111.9' } });
  expect(errors).toEqual([{ field: 'value', code: 'private_address' }]);
});

test.each(['member', 'key'])(
  "a %s reaches only the owner's domains that it manages, and never the defaults",
  async (kind) => {
    const owner = await stack.addUser();
    const [hidden, ...managed] = [await addSite(owner), await addSite(owner), await addSite(owner)];
    const domainIds = map(managed, 'domainId');
    const member = await addMember(owner, await stack.addUser(), { domainIds });
    const own = await addSite(member);
    const caller = kind === 'key' ? await addApiKey(owner, stack.url, { name: 'Script', domainIds }) : member;

    const entry = { list: 'allowlist', value: OFFICE };
    expect(await resultsOf(caller, 'addToAllDomains', managed, entry)).toEqual(['added', 'added']);
    expect(await resultsOf(caller, 'setRulesOnAllDomains', managed, { rules: RULES })).toEqual(['changed', 'changed']);
    expect(await valuesOf(owner, 'listAllowlist', hidden.domainId)).toEqual([]);
    expect(await valuesOf(member, 'listAllowlist', own.domainId)).toEqual([]);
    for (const person of [owner, member]) {
      expect(await person.call('getDefaults')).toMatchObject({ entries: [], rules: { vpnIsFake: false } });
    }
    const actor = kind === 'key' ? 'Script' : member.user.email;
    for (const domainId of domainIds) {
      const { items } = await owner.call('listActivity', { query: { domainId } });
      expect(items).toContainEqual(expect.objectContaining({ actor, action: 'allowlist.added', target: OFFICE }));
      expect(items).toContainEqual(expect.objectContaining({ actor, action: 'rule.changed', target: 'vpnIsFake' }));
    }
  },
);

test('a new domain starts with what its owner has applied to all, and with their other defaults', async () => {
  const user = await stack.addUser();
  const sites = [await addSite(user), await addSite(user)];
  await user.call('updateDomain', { params: { id: sites[0].domainId }, body: { rules: RULES } });
  expect(await resultsOf(user, 'setRulesOnAllDomains', sites, { rules: RULES })).toEqual(['already_there', 'changed']);
  await user.call('addDefaultEntry', { body: { list: 'blocks', value: '203.0.113.8/31' } });
  await user.call('addDefaultEntry', { body: { list: 'placements', value: 'games.example' } });
  await resultsOf(user, 'addToAllDomains', sites, { list: 'allowlist', value: OFFICE, note: 'Office' });
  await user.call('updateDefaults', { body: { fraudThreshold: 80 } });
  expect((await user.refusal('addDefaultEntry', { body: { list: 'blocks', value: OFFICE } })).code).toBe('allowlisted');

  const { domain, domainId, blocks } = await addSite(user);
  expect(domain).toMatchObject({ rules: RULES, fraudThreshold: 80, autoBlock: true, blockDays: 30 });
  expect((await user.call('listAllowlist', { query: { domainId } })).items).toMatchObject([
    { value: OFFICE, note: 'Office' },
  ]);
  expect(await blocks()).toMatchObject([{ value: '203.0.113.8', syncReason: 'not_connected' }]);
  expect((await user.call('getPasteList', { query: { domainId, list: 'placements' } })).lines).toEqual([
    'games.example',
  ]);
  expect([await sites[0].blocks(), (await addSite()).domain.fraudThreshold]).toEqual([[], 70]);
});
