import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { useStack } from '../support/use-stack';

const stack = await useStack({ settings: { TRUST_PROXY: 'loopback,192.0.2.250' } });
const user = await stack.addUser();
let domainCount = 0;

async function newDomain() {
  const domain = await user.addDomain({ hostname: `shop${(domainCount += 1)}.example` });
  const domainId = domain.id;
  const list = async (query?) => (await user.call('listBlocks', { query: { domainId, ...query } })).items;
  return {
    domain,
    list,
    block: (value, kind = 'ip', headers?) => user.call('createBlock', { body: { domainId, kind, value }, headers }),
    refusal: (value, kind = 'ip') => user.refusal('createBlock', { body: { domainId, kind, value } }),
  };
}

describe('a manual block', () => {
  it('is stored in canonical form, and waits for a connection', async () => {
    const { block, list } = await newDomain();
    await block('198.51.100.77/24');
    await stack.runDueJobs();
    expect(await list()).toMatchObject([
      {
        kind: 'range',
        value: '198.51.100.0/24',
        source: 'manual',
        syncState: 'pending',
        syncReason: 'not_connected',
        expiresAt: null,
      },
    ]);
  });

  it('of a device is synced at once, and gone at once', async () => {
    const { block, list } = await newDomain();
    const { id, syncState } = await block('9f2c41d07ab35e68', 'device');
    expect(syncState).toBe('synced');
    await user.call('deleteBlock', { params: { id } });
    expect(await list()).toEqual([]);
  });

  it.each([
    ['198.51.100.0/16', 'range_too_wide'],
    ['10.0.0.1', 'private_address'],
    ['192.0.2.250', 'private_address'],
  ])('of %s is refused as %s', async (value, code) => {
    const { refusal, list } = await newDomain();
    expect(await refusal(value, 'range')).toMatchObject({ status: 422, errors: [{ field: 'value', code }] });
    expect(await list()).toEqual([]);
  });

  it('is a duplicate when equal to a block or inside a manual range', async () => {
    const { block, refusal } = await newDomain();
    const range = await block('198.51.100.*');
    for (const value of ['198.51.100.0/24', '198.51.100.7', '198.51.100.128/25']) {
      expect(await refusal(value)).toMatchObject({ status: 409, code: 'duplicate_block', block: { id: range.id } });
    }
  });

  it('can be made of an auto block', async () => {
    const { domain, refusal } = await newDomain();
    await sendFakeClick(stack.url, domain);
    const { block } = await refusal('203.0.113.9');
    expect(block).toMatchObject({ source: 'auto', expiresAt: expect.any(String) });
    const permanent = await user.call('makeBlockPermanent', { params: { id: block.id } });
    expect(permanent).toMatchObject({ id: block.id, source: 'manual', expiresAt: null });
  });

  it('can be made again while it is being removed', async () => {
    const { block, list } = await newDomain();
    const { id } = await block('198.51.100.7');
    expect((await user.call('deleteBlock', { params: { id } })).syncState).toBe('removing');
    await block('198.51.100.7');
    await stack.runDueJobs();
    expect(await list()).toMatchObject([{ value: '198.51.100.7', syncState: 'pending' }]);
  });

  it('is found by its start, or by an address inside it', async () => {
    const { block, list } = await newDomain();
    await Promise.all(['198.51.100.0/24', '203.0.113.9'].map((value) => block(value)));
    expect(await list({ q: '203.0.' })).toMatchObject([{ value: '203.0.113.9' }]);
    expect(await list({ q: '198.51.100.44' })).toMatchObject([{ kind: 'range' }]);
    expect(await list({ q: "%'$1" })).toEqual([]);
  });

  it('is found however people write its address or its range', async () => {
    const { block, list } = await newDomain();
    const values = ['2001:db8::/64', '2001:db8:1::7', '203.0.113.128/25', '203.0.113.9', '203.0.114.9'];
    for (const value of values) await block(value);
    const searches = {
      '203.0.113.*': values.slice(2, 4),
      '203.0.113.X': values.slice(2, 4),
      '203.0.113.0/24': values.slice(2, 4),
      '203.0.113.0 - 203.0.113.255': values.slice(2, 4),
      '203.0.*.*': values.slice(2),
      '203.0.11*': values.slice(2),
      '203.0.0.0/16': values.slice(2),
      '203.000.113.009': ['203.0.113.9'],
      'IP: 203.0.113.200:443': ['203.0.113.128/25'],
      '::ffff:203.0.113.9': ['203.0.113.9'],
      '2001:0DB8:0001:0000:0000:0000:0000:0007': ['2001:db8:1::7'],
      '[2001:db8:0:0:5::]': ['2001:db8::/64'],
      '203.0.113.999/24': [],
      '203.0.113.0/99': [],
      '203.0.113/24': values.slice(2, 4),
    };
    for (const [q, found] of Object.entries(searches)) {
      expect((await list({ q })).map(({ value }) => value).sort(), q).toEqual(found);
    }
  });
});

it('forgives an unblocked offender', async () => {
  const { domain, list } = await newDomain();
  for (let clicks = 0; clicks < 6; clicks += 1) await sendFakeClick(stack.url, domain);
  await user.call('deleteBlock', { params: { id: (await list())[0].id } });
  await stack.runDueJobs();
  stack.clock.advance(60_000);
  await sendClick(stack.url, domain);
  expect(await list()).toEqual([]);
});

it('gives a resend with the same idempotency key the first answer', async () => {
  const { block, list } = await newDomain();
  const headers = { 'Idempotency-Key': 'one' };
  const first = await block('198.51.100.7', 'ip', headers);
  expect(await block('198.51.100.7', 'ip', headers)).toEqual(first);

  const remove = () => user.call('deleteBlock', { params: { id: first.id }, headers });
  const removed = await remove();
  await stack.runDueJobs();
  expect(await list()).toEqual([]);
  expect(await remove()).toEqual(removed);
});

it('removes several blocks at once, forgives their offenders, and touches no other', async () => {
  const [{ domain, block, list }, other] = [await newDomain(), await newDomain()];
  for (let clicks = 0; clicks < 6; clicks += 1) await sendFakeClick(stack.url, domain);
  await block('198.51.100.7');
  await block('9f2c41d07ab35e68', 'device');
  const ids = [...(await list()), await other.block('198.51.100.7')].map(({ id }) => id);
  const kept = await block('198.51.100.8');

  const response = await user.send('removeBlocks', { body: { domainId: domain.id, ids: [...ids, randomUUID()] } });
  expect([response.status, await response.json()]).toEqual([202, { removing: 3 }]);
  stack.clock.advance(60_000);
  await sendClick(stack.url, domain);
  expect(await list()).toEqual([await user.call('getBlock', { params: { id: kept.id } })]);
  expect(await other.list()).toHaveLength(1);
});
