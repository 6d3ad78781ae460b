import { describe, expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { sendFakeClick } from '../../../dev/support/hits';
import { HOUR, MINUTE, SECOND } from '../../src/core/clock';
import { checkAccount } from '../../src/platforms/google/check';
import { createGoogleClient, googleClientOf } from '../../src/platforms/google/client';
import { addresses, statesOf, useGoogleStack } from './support';

const stack = await useGoogleStack({ settings: { GOOGLE_DAILY_OPERATIONS: '15000' } });
const { google, owner, clock, deps, addConnectedSite, wait, callsTo } = stack;

/** Does something in Google Ads between our next read and the change that follows it. */
function beforeNextMutate(meddle: () => void) {
  const client = googleClientOf(deps)!;
  googleClientOf.handIn(deps, {
    ...client,
    mutateExclusions(...request) {
      googleClientOf.handIn(deps, client);
      meddle();
      return client.mutateExclusions(...request);
    },
  });
}

test("a fake click's address is excluded, and leaves the list when its block ends", async () => {
  const site = await addConnectedSite();
  await owner.call('updateDomain', { params: { id: site.domainId }, body: { blockDays: 1 } });
  await sendFakeClick(stack.url, site.domain, { ip: '203.0.113.9' });
  await site.block('198.51.100.0/24');
  expect(await statesOf(site)).toEqual(['pending', 'pending']);
  await wait();
  expect(site.account.exclusions.map(({ cidr }) => cidr)).toEqual(['198.51.100.0/24', '203.0.113.9/32']);
  expect((await site.blocks())[1]).toMatchObject({
    syncState: 'synced',
    platformRef: expect.stringContaining(site.account.id),
  });

  for (const [hours, left] of [
    [23, 2],
    [2, 1],
  ]) {
    clock.advance(hours * HOUR);
    await stack.runJob('expireBlocks');
    await wait();
    expect([site.account.excluded().length, (await site.blocks()).length]).toEqual([left, left]);
  }
});

describe.each([
  ['as expected', LIKELY_BEHAVIOURS],
  ['the other way', CONTRARY_BEHAVIOURS],
])('with Google behaving %s', (_, behaviours) => {
  async function addSite() {
    google.behaviours = behaviours;
    return addConnectedSite();
  }

  test('a refused value fails at once and alone, and nothing is sent twice', async () => {
    const site = await addSite();
    for (const value of ['198.51.100.16/28', '2001:db8:1::/64', '2001:db8::9', '203.0.113.9']) await site.block(value);
    await wait();
    await site.block('203.0.114.0/24');
    await wait(HOUR);

    const narrow = behaviours.takesNarrowRanges ? 'synced' : 'value_refused';
    expect(await statesOf(site)).toEqual([narrow, narrow, 'synced', 'synced', 'synced']);
    expect(await site.notices('syncFailed')).toHaveLength(behaviours.takesNarrowRanges ? 0 : 1);
    expect(callsTo(site.account, 'mutate').map(({ operations }) => operations)).toEqual([1, 4, 1]);
  });

  test('an entry made or removed by hand in the same moment ends right', async () => {
    const site = await addSite();
    const blocked = [await site.block('203.0.113.1'), await site.block('203.0.113.2')];
    await wait();
    for (const block of blocked) await site.unblock(block);
    beforeNextMutate(() => site.account.removeExclusion('203.0.113.1'));
    await wait();
    expect([await site.blocks(), site.account.excluded()]).toEqual([[], []]);

    await site.block('203.0.113.3');
    beforeNextMutate(() => site.account.exclude('203.0.113.3'));
    await wait();
    await wait();
    expect([await statesOf(site), site.account.excluded()]).toEqual([['synced'], ['203.0.113.3']]);
  });

  test('the newest offender gets in, however Google counts the slots', async () => {
    const site = await addSite();
    await site.block('198.51.100.0/24');
    await site.autoBlock(addresses(470));
    await wait();
    await site.autoBlock(['203.0.113.9']);
    for (let tries = 0; tries < 4; tries += 1) await wait(10 * SECOND);
    expect(site.account.excluded()).toEqual(
      expect.arrayContaining(['203.0.113.9', '198.51.100.0/24', ...addresses(469, 1)]),
    );
  });

  test('google:check reports what Google did, and leaves the list as it was', async () => {
    const { account } = await addSite();
    account.exclude('203.0.113.9');
    const lines: string[] = [];
    await checkAccount(deps, account.id, (line) => lines.push(line));
    const lineOn = (what: string) => lines.find((line) => line.includes(what));
    expect(lineOn('IPv4 /28')).toMatch(behaviours.takesNarrowRanges ? 'accepted' : behaviours.badValueError);
    expect(lineOn('wildcard')).toMatch(behaviours.takesLooseRanges ? 'accepted' : behaviours.badValueError);
    expect(lines.at(-2)).toMatch(behaviours.missingError);
    expect(account.excluded()).toEqual(['203.0.113.9']);

    account.exclude('192.0.2.200');
    await expect(checkAccount(deps, account.id, () => undefined)).rejects.toThrow('already holds 192.0.2.200');
  });
});

describe('failures', () => {
  test('five retries with backoff, one notification, and a Retry that works', async () => {
    const site = await addConnectedSite();
    const { id } = await site.block('203.0.113.9');
    Object.assign(google, { calls: [], faults: [{ on: 'mutate', answer: 'internalError.INTERNAL_ERROR' }] });
    const triedAt: number[] = [];
    await wait();
    expect(await site.blocks()).toMatchObject([{ syncState: 'failed', syncReason: 'platform_error' }]);
    for (let second = 2; second <= 120; second += 2) {
      await wait(2 * SECOND);
      if (callsTo(site.account, 'mutate').length > triedAt.length + 1) triedAt.push(second);
      if (second === 60) expect(await site.notices('syncFailed')).toEqual([]);
    }
    expect(triedAt).toEqual([2, 6, 14, 30, 62]);
    await wait(15 * MINUTE);
    expect(await site.blocks()).toMatchObject([{ syncState: 'failed', syncReason: 'platform_error' }]);
    expect(await site.notices('syncFailed')).toMatchObject([{ targetId: id }]);

    google.faults = [];
    await owner.call('retryBlock', { params: { id } });
    await wait();
    expect([await statesOf(site), site.account.excluded()]).toEqual([['synced'], ['203.0.113.9']]);
  });

  test.each([
    { on: 'mutate', answer: 'drop', afterApplying: true },
    { on: 'mutate', answer: { body: '{}' }, afterApplying: true },
    { on: 'mutate', answer: 'databaseError.CONCURRENT_MODIFICATION' },
    { answer: 'internalError.TRANSIENT_ERROR', partial: true },
    { answer: 'quotaError.RESOURCE_TEMPORARILY_EXHAUSTED', partial: true },
    { answer: 'resourceCountLimitExceededError.RESOURCE_LIMIT', partial: true },
    { answer: 'authenticationError.OAUTH_TOKEN_EXPIRED' },
    { on: 'mutate', answer: 'requestError.RESOURCE_NOT_FOUND' },
    ...['<html>', 'null', '[]', '{}', '{"ok":true}', '{"results":7}', '{"results":[{}]}'].map((body) => ({
      answer: { body },
    })),
  ])('blocking and unblocking end right after %j', async (fault) => {
    const site = await addConnectedSite();
    await site.autoBlock(['203.0.113.1', '203.0.113.2', '203.0.113.3']);
    google.faults = [{ ...fault, times: 1 }];
    await wait();
    await wait(MINUTE);
    expect([await statesOf(site), site.account.excluded().length]).toEqual([['synced', 'synced', 'synced'], 3]);

    for (const block of (await site.blocks()).slice(1)) await site.unblock(block);
    google.faults = [{ ...fault, times: 1 }];
    await wait();
    await wait(MINUTE);
    expect([await statesOf(site), site.account.excluded()]).toEqual([['synced'], ['203.0.113.1']]);
  });

  test('a call that hangs is given up', async () => {
    const { person } = await addConnectedSite();
    const [token] = [...google.refreshTokens].find(([, holder]) => holder === person);
    google.faults = [{ answer: 'hang' }];
    await expect(createGoogleClient(deps.settings, 20).listCustomers(token)).rejects.toMatchObject({
      meaning: { kind: 'uncertain' },
    });
  });

  test("a 401 without Google's codes renews the token once, and then ends the connection", async () => {
    const site = await addConnectedSite();
    const unauthorized = { answer: { status: 401, body: 'Unauthorized' } };
    await site.block('203.0.113.1');
    google.faults = [{ ...unauthorized, times: 1 }];
    await wait();
    expect(await statesOf(site)).toEqual(['synced']);

    await site.block('203.0.113.2');
    google.faults = [{ answer: 'internalError.INTERNAL_ERROR', times: 1 }, unauthorized];
    await wait();
    await wait();
    expect((await site.blocks())[1]).toMatchObject({ syncState: 'pending', syncReason: 'connection_expired' });
  });

  test('empty answers make no entry change hands', async () => {
    const site = await addConnectedSite();
    site.account.exclude('203.0.113.1');
    const [covered, ours] = [await site.block('203.0.113.1'), await site.block('203.0.113.2')];
    await wait();
    await site.unblock(ours);
    google.faults = [{ answer: { body: '{}' } }];
    await wait();
    expect(await statesOf(site)).toEqual(['synced', 'platform_error']);

    google.faults = [];
    await site.unblock(covered);
    await wait();
    expect([await site.blocks(), site.account.excluded()]).toEqual([[], ['203.0.113.1']]);
  });

  test('an entry that the user adds by hand after a block has failed stays theirs', async () => {
    const site = await addConnectedSite();
    const block = await site.block('203.0.113.9');
    google.faults = [{ on: 'mutate', answer: 'internalError.INTERNAL_ERROR', times: 6 }];
    for (let minutes = 0; minutes < 8; minutes += 1) await wait(MINUTE);
    site.account.exclude('203.0.113.9');
    await wait(15 * MINUTE);
    expect(await statesOf(site)).toEqual(['synced']);
    await site.unblock(block);
    await wait();
    expect([await site.blocks(), site.account.excluded()]).toEqual([[], ['203.0.113.9']]);
  });

  test('an outage does not spend the quota on sending a long list again and again', async () => {
    const site = await addConnectedSite();
    const changes = [
      () => site.autoBlock(addresses(100)),
      () => owner.call('disconnect', { params: { id: site.connection.id } }),
    ];
    for (const change of changes) {
      await change();
      Object.assign(google, {
        calls: [],
        faults: [{ on: 'mutate', answer: 'internalError.INTERNAL_ERROR', times: 3 }],
      });
      for (let tries = 0; tries < 4; tries += 1) await wait(10 * SECOND);
      expect(callsTo(site.account, 'mutate').map(({ operations }) => operations)).toEqual([100, 5, 5, 5, 95]);
    }
  });

  test('a create that lands after its block was withdrawn is taken off again', async () => {
    const site = await addConnectedSite();
    const block = await site.block('203.0.113.9');
    google.faults = [{ on: 'mutate', answer: 'drop', times: 1 }];
    await wait();
    await site.unblock(block);
    await wait();
    site.account.exclude('203.0.113.9');
    await wait(MINUTE);
    expect([await site.blocks(), site.account.excluded()]).toEqual([[], []]);
  });

  test('an entry of ours that was removed by hand comes back', async () => {
    const site = await addConnectedSite();
    await site.block('203.0.113.9');
    await wait();
    site.account.removeExclusion('203.0.113.9');
    await site.refresh(3 * HOUR);
    expect(site.account.excluded()).toEqual(['203.0.113.9']);
  });
});
