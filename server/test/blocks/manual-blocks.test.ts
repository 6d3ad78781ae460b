import { networkHolds } from '@clickweir/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { rangeWithout } from '../../src/blocks/values';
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
    standing: async () => (await list()).flatMap((block) => (block.syncState === 'removing' ? [] : block.value)).sort(),
    block: (value, kind = 'ip', headers?) => user.call('createBlock', { body: { domainId, kind, value }, headers }),
    refusal: (value, kind = 'ip') => user.refusal('createBlock', { body: { domainId, kind, value } }),
    allow: (value, kind = 'ip') => user.call('createAllowlistEntry', { body: { domainId, kind, value } }),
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

describe('the allowlist', () => {
  it('lifts blocks and keeps new ones off', async () => {
    const { domain, allow, refusal, standing } = await newDomain();
    await sendFakeClick(stack.url, domain);
    const entry = await allow('203.0.113.0/28');
    await sendFakeClick(stack.url, domain);
    expect(await standing()).toEqual([]);
    expect(await refusal('203.0.113.0/24')).toMatchObject({ code: 'allowlisted', allowlistEntry: entry });

    await user.call('deleteAllowlistEntry', { params: { id: entry.id } });
    await sendFakeClick(stack.url, domain);
    expect(await standing()).toEqual(['203.0.113.9']);
  });

  it('leaves the rest of a manual range blocked', async () => {
    const { block, allow, standing } = await newDomain();
    await block('198.51.100.0/29');
    await allow('198.51.100.5');
    expect(await standing()).toEqual(['198.51.100.0/30', '198.51.100.4', '198.51.100.6/31']);
  });

  it('cuts exactly the allowed address out of a range', () => {
    fc.assert(
      fc.property(fc.nat(255), fc.nat(255), (hole, other) => {
        const pieces = rangeWithout('198.51.100.0/24', `198.51.100.${hole}`);
        const covering = (last) => pieces.filter(({ value }) => networkHolds(value, `198.51.100.${last}`)).length;
        expect([covering(hole), covering(other)]).toEqual([0, hole === other ? 0 : 1]);
      }),
    );
  });
});

describe('an import', () => {
  it('says what it added, and why it skipped each other line', async () => {
    const { domain, allow, standing } = await newDomain();
    await sendFakeClick(stack.url, domain);
    await allow('192.0.2.1');
    const lines = [
      '\ufeffIPs bloqueados',
      '',
      'Data;Endereço IP',
      '01/02;203.0.113.9',
      '01/02;198.51.100.*',
      '02/02;198.51.100.4',
    ];
    const body = [...lines, '02/02;10.1.1.1', '03/02;192.0.0.0/8', '03/02;nenhum', '03/02;192.0.2.1'].join('\r\n');
    expect(await user.call('importBlocks', { query: { domainId: domain.id }, body })).toEqual({
      added: 2,
      madePermanent: 1,
      values: ['203.0.113.9', '198.51.100.0/24'],
      skipped: [
        { line: 6, code: 'duplicate', text: '198.51.100.4' },
        { line: 7, code: 'private_address', text: '10.1.1.1' },
        { line: 8, code: 'range_too_wide', text: '192.0.0.0/8' },
        { line: 9, code: 'invalid_ip', text: 'nenhum' },
        { line: 10, code: 'allowlisted', text: '192.0.2.1' },
      ],
    });
    expect(await standing()).toEqual(['198.51.100.0/24', '203.0.113.9']);
  });

  it('reads past NULs, cuts a long text between characters, and gives a resend the same answer', async () => {
    const query = { domainId: (await newDomain()).domain.id };
    const body = `192.0.2.1,a\0b\n192.0.2.2\0\na${'😀'.repeat(70)}`;
    const send = () => user.call('importBlocks', { query, body, headers: { 'Idempotency-Key': 'once' } });
    const first = await send();
    expect(first).toMatchObject({ values: ['192.0.2.1', '192.0.2.2'], skipped: [{ text: `a${'😀'.repeat(58)}…` }] });
    expect(await send()).toEqual(first);
  });

  it('stops adding at 5,000 manual blocks', async () => {
    const { domain } = await newDomain();
    const body = Array.from({ length: 5001 }, (_, index) => `2001:db8::${(index + 1).toString(16)}`).join('\n');
    const result = await user.call('importBlocks', { query: { domainId: domain.id }, body });
    expect(result).toMatchObject({ added: 5000, skipped: [{ line: 5001, code: 'too_many_blocks' }] });
  });

  it('refuses a file over 1 MB', async () => {
    const query = { domainId: (await newDomain()).domain.id };
    const body = '198.51.100.7\n'.repeat(81_000);
    expect(await user.refusal('importBlocks', { query, body })).toMatchObject({ status: 413, code: 'too_large' });
  });
});
