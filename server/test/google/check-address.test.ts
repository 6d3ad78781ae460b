import fc from 'fast-check';
import { attempt } from 'lodash-es';
import { expect, test } from 'vitest';
import { HOUR } from '../../src/core/clock';
import { ApiError } from '../../src/core/http/problem';
import { readPastedValue } from '../../src/protection/blocks/pasted-value';
import { addresses, useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, owner, addConnectedSite, wait } = stack;

const check = ({ user, domainId }, address: string, more = {}) =>
  user.call('checkAddress', { query: { domainId, address, ...more } });
const now = () => stack.clock.now().toISOString();

test('it names each entry that covers an address, whose it is, since when and why', async () => {
  const site = await addConnectedSite();
  const other = await addConnectedSite({ account: site.account, user: await stack.addUser() });
  await site.autoBlock(['203.0.113.9'], { reason: 'headless' });
  await wait();
  const ourTime = now();
  const range = { domainId: other.domainId, kind: 'range', value: '203.0.113.0/28', note: 'Their secret' } as const;
  await other.user.call('createBlock', { body: range });
  await wait();
  const theirTime = now();
  site.account.exclude('203.0.113.0/24');
  await check(site, '203.0.113.9');
  await wait(HOUR);

  const found = await check(site, '203.0.113.9');
  expect(found).toMatchObject({
    verdict: 'excluded',
    exclusions: [
      { value: '203.0.113.0/24', ours: false, neededBy: null, since: theirTime, cause: null },
      { value: '203.0.113.0/28', ours: true, neededBy: 'otherDomain', since: theirTime, cause: { source: 'manual' } },
      { value: '203.0.113.9', ours: true, neededBy: 'thisDomain', since: ourTime, cause: { reason: 'headless' } },
    ],
    blocks: [{ value: '203.0.113.9', syncState: 'synced' }],
    allowlistEntry: null,
    checkedAt: now(),
    listProblem: null,
  });
  expect(JSON.stringify(found)).not.toMatch(new RegExp(`secret|${other.domainId}`));
  expect(await check(site, '203.0.114.9')).toMatchObject({ verdict: 'clear', exclusions: [], blocks: [] });

  await site.allow('203.0.113.9');
  await wait();
  await wait();
  const allowed = await check(site, '203.0.113.9');
  expect(allowed).toMatchObject({
    verdict: 'excluded',
    exclusions: [{ ours: false }],
    blocks: [],
    allowlistEntry: { value: '203.0.113.9' },
  });
  await owner.call('deleteExclusion', { params: { id: allowed.exclusions[0].id }, query: { domainId: site.domainId } });
  expect(await check(site, '203.0.113.9', { stored: true })).toMatchObject({ verdict: 'clear' });
  expect(await check(site, '203.0.113.*')).toMatchObject({ verdict: 'partlyExcluded', allowlistEntry: null });
});

test('an IPv6 address is found inside a range that is wider than any block', async () => {
  const site = await addConnectedSite();
  site.account.exclude('2001:db8::/48');
  expect(await check(site, '2001:DB8:0:7::1')).toMatchObject({ verdict: 'excluded', value: '2001:db8:0:7::1' });
});

test('a block that has no slot only waits', async () => {
  const site = await addConnectedSite();
  for (const value of addresses(500)) site.account.exclude(value);
  await site.block('203.0.113.0/24');
  await wait();
  expect(await check(site, '203.0.113.9')).toMatchObject({ verdict: 'waiting', blocks: [{ syncReason: 'no_slots' }] });
});

test('an address is never called clear by a list that could not be read', async () => {
  const unconnected = await stack.addSite();
  await unconnected.block('203.0.113.9');
  expect(await check(unconnected, '203.0.113.9')).toMatchObject({
    verdict: 'unknown',
    listProblem: 'not_connected',
    blocks: [{ value: '203.0.113.9' }],
  });

  const site = await addConnectedSite();
  site.account.exclude('203.0.113.1');
  const { checkedAt } = await check(site, '203.0.113.1');
  google.faults.push({ answer: 'internalError.INTERNAL_ERROR' });
  await wait(HOUR);
  expect(await check(site, '203.0.113.1')).toMatchObject({
    verdict: 'excluded',
    listProblem: 'unreachable',
    checkedAt,
  });
  expect(await check(site, '203.0.113.2')).toMatchObject({ verdict: 'unknown', listProblem: 'unreachable' });

  google.faults = [];
  site.person.accounts = [google.addAccount()];
  expect(await check(site, '203.0.113.1')).toMatchObject({
    verdict: 'unknown',
    listProblem: 'no_access',
    exclusions: [],
  });
});

test.each([
  [' 203.0.113.9\n', '203.0.113.9'],
  ['Hi! My IP address is: 203.0.113.9. Thanks', '203.0.113.9'],
  ['\u200e203.000.113.009', '203.0.113.9'],
  ['https://203.0.113.9:8443/24', '203.0.113.9'],
  ['203[.]0[.]113[.]9', '203.0.113.9'],
  ['Local 192.168.0.4, public 203.0.113.9 (203.0.113.9)', '203.0.113.9'],
  ['::ffff:203.0.113.9', '203.0.113.9'],
  ['[2001:0DB8::0001]:443', '2001:db8::1'],
  ['203.0.113.0 - 203.0.113.255', '203.0.113.0/24'],
])('%j is read as %s', (text, value) => {
  expect(readPastedValue('address', text).value).toBe(value);
});

test('a text without one public address is refused with the cause', async () => {
  const { domainId } = await stack.addSite();
  for (const [address, code] of Object.entries({
    'my IP is 192.168.1.20': 'private_address',
    '203.0.113.9 or 2001:db8::1': 'several_addresses',
    '203.0.113.999': 'invalid_ip',
    'no idea': 'invalid_ip',
    '203.0.0.0/16': 'range_too_wide',
    '203.0.113.9-203.0.113.1': 'invalid_range',
  })) {
    const { errors } = await owner.refusal('checkAddress', { query: { domainId, address } });
    expect(errors, address).toEqual([{ field: 'address', code }]);
  }
});

test('any text gives a value that reads as itself, or a field error', () => {
  const parts = fc.constantFrom('203.0.113.9', '2001:db8::', '1', '255', '.', ':', '/', '24', '-', ' ', '*', '%', 'f');
  fc.assert(
    fc.property(fc.array(parts), (text) => {
      const read = attempt(() => readPastedValue('address', text.join('')));
      if (read instanceof Error) expect(read).toBeInstanceOf(ApiError);
      else expect(readPastedValue('address', read.value)).toEqual(read);
    }),
    { numRuns: 2000 },
  );
});
