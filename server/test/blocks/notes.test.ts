import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const user = await stack.addUser();

async function newSite() {
  const site = await addSite(stack, user);
  const domainId = site.domain.id;
  return {
    ...site,
    domainId,
    block: (value: string, note?: string) => user.call('createBlock', { body: { domainId, kind: 'ip', value, note } }),
    async notes(q?: string) {
      const { items } = await user.call('listBlocks', { query: { domainId, q } });
      return Object.fromEntries(items.map(({ value, note }) => [value, note]));
    },
  };
}
const write = ({ id }, note: string | null) => user.call('updateBlock', { params: { id }, body: { note } });

test('a note is given with a block or with many, and can be changed and removed', async () => {
  const site = await newSite();
  const block = await site.block('203.0.113.1', ' Rival ');
  expect(block.note).toBe('Rival');
  await site.fakeClick({ ip: '203.0.113.2' });
  const addresses = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];
  await user.call('blockAddresses', { body: { domainId: site.domainId, addresses, note: 'Spike' } });
  expect(await site.notes()).toEqual({ '203.0.113.1': 'Rival', '203.0.113.2': 'Spike', '203.0.113.3': 'Spike' });

  expect(await write(block, 'Former rival')).toMatchObject({ id: block.id, note: 'Former rival' });
  for (const none of ['  ', null]) expect((await write(block, none)).note).toBeNull();
  const tooLong = await user.refusal('updateBlock', { params: { id: block.id }, body: { note: 'a'.repeat(201) } });
  expect(tooLong.errors).toEqual([{ field: 'note', code: 'too_long' }]);
});

test('a note stays with its block as that is renewed, made permanent or split, and not after an unblock', async () => {
  const site = await newSite();
  await site.fakeClick({ ip: '198.51.100.7' });
  const auto = await write((await site.blocks())[0]!, 'Bot');
  await site.fakeClick({ ip: '198.51.100.7' });
  await user.call('makeBlockPermanent', { params: { id: auto.id } });
  await site.block('203.0.113.0/31', 'Farm');
  await user.call('createAllowlistEntry', { body: { domainId: site.domainId, kind: 'ip', value: '203.0.113.0' } });
  expect(await site.notes()).toMatchObject({ '198.51.100.7': 'Bot', '203.0.113.1': 'Farm' });

  await user.call('deleteBlock', { params: { id: auto.id } });
  stack.clock.advance(1000);
  await site.fakeClick({ ip: '198.51.100.7' });
  expect(await site.blocks()).toContainEqual(
    expect.objectContaining({ source: 'auto', syncState: 'pending', note: null }),
  );
});

test('notes are searched as plain text, whatever their case and accents', async () => {
  const site = await newSite();
  await site.block('203.0.113.1', 'Escritório do CONCORRENTE');
  await site.block('203.0.113.2', "O'Neil's, R$5 a click, 100%?");
  for (const q of ['escritorio', 'ESCRITÓRIO', ' concorrente ']) {
    expect(Object.keys(await site.notes(q)), q).toEqual(['203.0.113.1']);
  }
  for (const q of ['%', "o'neil", 'R$5', '$5', '?'])
    expect(Object.keys(await site.notes(q)), q).toEqual(['203.0.113.2']);
  expect(await site.notes('_')).toEqual({});
});

test('the export holds notes as text, and importing it keeps them and blocks no address that a note names', async () => {
  const [site, copy] = [await newSite(), await newSite()];
  await site.block('203.0.113.1', '=1+1');
  await site.block('203.0.113.2', 'Same office as 198.51.100.7');
  const body = await (await user.send('exportBlocks', { query: { domainId: site.domainId } })).text();
  expect(Papa.parse(body, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Note: "'=1+1" },
    { Note: 'Same office as 198.51.100.7' },
  ]);
  const { values } = await user.call('importBlocks', { query: { domainId: copy.domainId }, body });
  expect(values).toEqual(['203.0.113.1', '203.0.113.2']);
  expect(await copy.notes()).toEqual(await site.notes());
});

test("an imported note is cut to size, and does not replace an auto block's own", async () => {
  const site = await newSite();
  await site.fakeClick({ ip: '203.0.113.1' });
  await write((await site.blocks())[0], 'Bot');
  const body = `Valor;Observação\n203.0.113.1;Outra\n203.0.113.2;${'é'.repeat(300)}\n203.0.113.3;`;
  await user.call('importBlocks', { query: { domainId: site.domainId }, body });
  expect(await site.notes()).toEqual({
    '203.0.113.1': 'Bot',
    '203.0.113.2': `${'é'.repeat(199)}…`,
    '203.0.113.3': null,
  });
});
