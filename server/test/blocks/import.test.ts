import { countBy } from 'lodash-es';
import { expect, it } from 'vitest';
import { sendFakeClick } from '../../../dev/support/hits';
import { addresses, statesOf, useGoogleStack } from '../google/support';

const stack = await useGoogleStack();
const { owner: user, wait, addSite, addConnectedSite } = stack;

const importTo = ({ domainId }, lines, query?) =>
  user.call('importBlocks', { query: { domainId, ...query }, body: lines.join('\r\n') });
const allow = ({ domainId }, value) => user.call('createAllowlistEntry', { body: { domainId, kind: 'ip', value } });
const undo = ({ domainId }, { importId }) => user.call('undoImport', { body: { domainId, importId } });

it('says what it added, and why it skipped each other line', async () => {
  const site = await addSite();
  await sendFakeClick(stack.url, site.domain);
  await allow(site, '192.0.2.1');
  const values = ['203.0.113.9', '198.51.100.*', '198.51.100.4', '10.1.1.1', '192.0.0.0/8', 'nenhum', '192.0.2.1'];
  const lines = ['\ufeffIPs bloqueados', '', 'Data;Endereço IP', ...values.map((value) => `01/02;${value}`)];
  expect(await importTo(site, lines)).toMatchObject({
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
  expect(await site.blocks()).toMatchObject([{ value: '198.51.100.0/24' }, { value: '203.0.113.9' }]);
});

it('previews what it will do, keeps slots for auto blocks, and can be undone', async () => {
  const site = await addConnectedSite();
  const bots = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];
  await site.autoBlock(bots);
  await wait();

  const preview = await importTo(site, addresses(600), { dryRun: true });
  expect(await site.blocks()).toHaveLength(3);
  const report = await importTo(site, addresses(600));
  expect(report).toMatchObject({ added: 600, waiting: 200 });
  expect(preview).toEqual({ ...report, importId: null });

  await wait();
  await sendFakeClick(stack.url, site.domain, { ip: '203.0.113.9' });
  await wait();
  expect(countBy(await statesOf(site))).toEqual({ synced: 404, no_slots: 200 });

  expect(await undo(site, report)).toEqual({ removing: 600 });
  await wait();
  expect(site.account.excluded().sort()).toEqual([...bots, '203.0.113.9']);
  expect(await site.blocks()).toHaveLength(4);
});

it('counts an auto block that it makes permanent against its own slots', async () => {
  const site = await addConnectedSite();
  await site.autoBlock(addresses(3));
  await wait();
  expect(await importTo(site, addresses(410))).toMatchObject({ madePermanent: 3, waiting: 10 });
  await wait();
  expect(countBy(await statesOf(site))).toEqual({ synced: 400, no_slots: 10 });
});

it('gives a slot to an address that offends while it waits, and keeps it blocked when undone', async () => {
  const site = await addConnectedSite();
  const bots = ['73.1.2.3', '73.1.3.3'];
  const report = await importTo(site, [...addresses(400), '73.1.2.3', '73.1.3.0/24']);
  await wait();
  expect(site.account.excluded()).not.toContain('73.1.2.3');

  for (const ip of bots) await sendFakeClick(stack.url, site.domain, { ip });
  await wait();
  await wait();
  expect(site.account.excluded()).toEqual(expect.arrayContaining(bots));
  expect(countBy(await statesOf(site))).toEqual({ synced: 401, no_slots: 2 });
  expect(countBy(await site.blocks(), 'source')).toEqual({ manual: 402, auto: 1 });

  await undo(site, report);
  await wait();
  expect(site.account.excluded().sort()).toEqual(bots);
});

it('when undone, leaves earlier blocks as they were', async () => {
  const site = await addSite();
  await sendFakeClick(stack.url, site.domain);
  await site.block('192.0.2.1');
  await importTo(site, ['192.0.2.2']);
  const before = await site.blocks();
  const report = await importTo(site, ['203.0.113.9', '192.0.2.1', '192.0.2.2', '192.0.2.3', '0123456789abcdef']);
  expect(await undo(await addSite(), report)).toEqual({ removing: 0 });
  expect(await undo(site, report)).toEqual({ removing: 2 });
  expect(await site.blocks()).toEqual(before);
});

it('blocks the rest of a range that holds allowed addresses, and names those', async () => {
  const site = await addSite();
  for (const value of ['198.51.100.1', '198.51.100.6']) await allow(site, value);
  expect(await importTo(site, ['198.51.100.0/29'])).toMatchObject({
    values: ['198.51.100.0', '198.51.100.2/31', '198.51.100.4/31', '198.51.100.7'],
    skipped: ['198.51.100.1', '198.51.100.6'].map((text) => ({ line: 1, code: 'allowlisted', text })),
  });
});

it('reads past NULs, cuts a long text between characters, and gives a resend the same answer', async () => {
  const query = { domainId: (await addSite()).domainId };
  const body = `192.0.2.1,a\0b\n192.0.2.2\0\na${'😀'.repeat(70)}`;
  const send = () => user.call('importBlocks', { query, body, headers: { 'Idempotency-Key': 'once' } });
  const first = await send();
  expect(first).toMatchObject({ values: ['192.0.2.1', '192.0.2.2'], skipped: [{ text: `a${'😀'.repeat(58)}…` }] });
  expect(await send()).toEqual(first);
});

it('stops adding at 5,000 manual blocks', async () => {
  const result = await importTo(await addSite(), addresses(5001));
  expect(result).toMatchObject({ added: 5000, skipped: [{ line: 5001, code: 'too_many_blocks' }] });
});

it('refuses a file over 1 MB', async () => {
  const query = { domainId: (await addSite()).domainId };
  const body = '198.51.100.7\n'.repeat(81_000);
  expect(await user.refusal('importBlocks', { query, body })).toMatchObject({ status: 413, code: 'too_large' });
});
