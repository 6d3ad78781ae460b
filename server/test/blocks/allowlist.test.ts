import { networkHolds } from '@clickweir/contract';
import fc from 'fast-check';
import { map, range, without } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { rangeWithout } from '../../src/protection/blocks/values';
import { addresses, useGoogleStack } from '../google/support';

const stack = await useGoogleStack();
const { owner: user, wait } = stack;

/** In one of Hetzner's ranges, where offenders merge. */
const server = (host) => `95.216.7.${host}`;
const hostsIn = (values) => range(256).filter((host) => values.some((value) => networkHolds(value, server(host))));

async function newSite({ connected = true } = {}) {
  const site = await (connected ? stack.addConnectedSite() : stack.addSite());
  const { domainId } = site;
  const entry = (value, more) => ({ body: { domainId, kind: 'ip', value, ...more } });
  const allow = (value, more?) => user.call('createAllowlistEntry', entry(value, more));
  return {
    ...site,
    allow,
    refusal: (value) => user.refusal('createAllowlistEntry', entry(value, {})),
    botClick: (ip, device?) => sendFakeClick(stack.url, site.domain, { ip, device }),
    import: (values) => user.call('importBlocks', { query: { domainId }, body: values.join('\n') }),
    visitorsAt: async (q) => (await user.call('listVisitors', { query: { domainId, q } })).items,
    allowDevice: ({ deviceFingerprint }) => allow(deviceFingerprint, { kind: 'device' }),
    async excluded() {
      await wait();
      return site.account.excluded().sort();
    },
  };
}

it('lifts blocks and keeps new ones off', async () => {
  const site = await newSite();
  await site.botClick('203.0.113.9');
  const entry = await site.allow('203.0.113.0/28');
  await site.botClick('203.0.113.9');
  expect(await site.excluded()).toEqual([]);
  const body = { domainId: site.domainId, kind: 'range', value: '203.0.113.0/24' };
  expect(await user.refusal('createBlock', { body })).toMatchObject({ code: 'allowlisted', allowlistEntry: entry });

  await user.call('deleteAllowlistEntry', { params: { id: entry.id } });
  await site.botClick('203.0.113.9');
  expect(await site.excluded()).toEqual(['203.0.113.9']);
});

describe('allowing one address', () => {
  it('leaves the rest of a manual range blocked', async () => {
    const site = await newSite();
    await site.block('198.51.100.0/29');
    await wait();
    await site.allow('198.51.100.5');
    expect(await site.excluded()).toEqual(['198.51.100.0/30', '198.51.100.4', '198.51.100.6/31']);
  });

  it("keeps an auto range's bots blocked for as long as before, and forgives none", async () => {
    const site = await newSite();
    for (const host of [1, 1, 1, 1, 1, 1, 2]) await site.botClick(server(host));
    expect(await site.excluded()).toEqual(['95.216.7.0/24']);
    const [{ expiresAt, reason }] = await site.blocks();

    await site.allow(server(77));
    expect(hostsIn(await site.excluded())).toEqual(without(range(256), 77));
    expect(await site.blocks()).toMatchObject(Array(8).fill({ source: 'auto', expiresAt, reason }));
    await sendClick(stack.url, site.domain, { ip: server(1) });
    const [{ adClicks, fakeClicks }] = await site.visitorsAt(`${server(1)}/32`);
    expect(fakeClicks).toBe(adClicks);
    expect(hostsIn(await site.excluded())).not.toContain(77);
  });

  it('is refused, and changes nothing, when the rest would pass the limit of manual blocks', async () => {
    const site = await newSite({ connected: false });
    await site.import(['198.51.100.0/24', ...addresses(4995)]);
    expect(await site.refusal('198.51.100.5')).toMatchObject({ status: 409, code: 'no_room_to_split' });
    expect(map(await site.blocks(), 'value')).toEqual(['198.51.100.0/24', ...addresses(4995).sort()]);
    expect((await user.call('listAllowlist', { query: { domainId: site.domainId } })).items).toEqual([]);
  });

  it('inside a /64 takes 64 slots only when the user agrees', async () => {
    const site = await newSite();
    await site.block('2001:db8::/64');
    const split = { range: '2001:db8::/64', blocks: 64, waiting: 0 };
    expect(await site.refusal('2001:db8::7')).toMatchObject({ status: 409, code: 'costly_split', split });
    expect(await site.excluded()).toEqual(['2001:db8::/64']);
    await site.allow('2001:db8::7', { split: true });
    expect(await site.excluded()).toHaveLength(64);
  });

  it("asks first when Google's list has no room for the rest", async () => {
    const site = await newSite();
    await user.call('updateDomain', { params: { id: site.domainId }, body: { autoBlock: false } });
    await site.block('198.51.100.0/24');
    await site.import(addresses(497));
    await wait();
    expect(await site.refusal('198.51.100.5')).toMatchObject({ split: { blocks: 8, waiting: 5 } });
  });

  it('cuts exactly the allowed addresses out of a range', () => {
    const property = fc.property(fc.uniqueArray(fc.nat(255), { minLength: 1 }), (holes) => {
      const rest = rangeWithout('95.216.7.0/24', ...holes.map(server));
      expect(rest.flatMap(({ value }) => hostsIn([value]))).toEqual(without(range(256), ...holes));
    });
    fc.assert(property, { numRuns: 15 });
  });
});

describe('allowing a device', () => {
  it('lifts the blocks that its clicks caused, and no other', async () => {
    const site = await newSite();
    await site.botClick('203.0.113.9', 'tester');
    await site.botClick('198.51.100.7', 'tester');
    await site.botClick('192.0.2.1', 'bot');
    await site.allowDevice((await site.visitorsAt('203.0.113.9'))[0]);
    expect(await site.excluded()).toEqual(['192.0.2.1']);
  });

  it('leaves an address blocked until every device that offended there is allowed', async () => {
    const site = await newSite();
    for (const device of ['one', 'other']) await site.botClick('203.0.113.9', device);
    const [one, other] = await site.visitorsAt('203.0.113.9');
    await site.allowDevice(one);
    expect(await site.excluded()).toEqual(['203.0.113.9']);
    await site.allowDevice(other);
    expect(await site.excluded()).toEqual([]);
  });

  it('frees its address from a range that it shares with a bot', async () => {
    const site = await newSite();
    await site.botClick(server(77), 'tester');
    await site.botClick(server(2), 'bot');
    await site.allowDevice((await site.visitorsAt(server(77)))[0]);
    expect(hostsIn(await site.excluded())).toEqual(without(range(256), 77));
  });
});
