import { map } from 'lodash-es';
import { expect, it } from 'vitest';
import { useStack } from '../support/use-stack';
import { openShop } from './shop';

const stack = await useStack({ now: '2027-03-10T15:00:00Z' });
const { user, visits, connect, during } = await openShop(stack);

const NAMES = ['abacate', 'Água', 'Bolo', 'éclair', 'Óculos de sol', 'øl', 'Straße', 'zebra'];
const KEYWORDS = NAMES.map((name) => name.toLowerCase());
await connect({ campaigns: NAMES.toReversed().map((name, index) => ({ id: String(index + 1), name })) });
for (const name of NAMES.toReversed())
  await visits(1, { keyword: name.toLowerCase(), utmCampaign: name, campaignId: '1' });

async function everyRow(shop, route, query) {
  const rows = [];
  let cursor;
  do {
    const page = await shop.user.call(route, shop.during('today', { ...query, cursor, limit: 1 }));
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

it.each([
  ['listKeywords', { sort: 'keyword' }, KEYWORDS],
  ['listCampaigns', { sort: 'name' }, NAMES],
  ['listUtm', { sort: 'value', by: 'campaign' }, NAMES],
])('%s goes from A to Z and back, whatever the accents and case', async (route, query, expected) => {
  const inOrder = async (order) => map(await everyRow({ user, during }, route, { ...query, order }), query.sort);
  expect(await inOrder('asc')).toEqual(expected);
  expect(await inOrder('desc')).toEqual(expected.toReversed());
});

it('lists each of the keywords that differ only by an accent, across pages', async () => {
  const shop = await openShop(stack);
  const twins = ['avo', 'avó', 'avô', '한'.repeat(300)];
  for (const keyword of twins) await shop.visits(1, { keyword });
  expect(map(await everyRow(shop, 'listKeywords', { sort: 'keyword' }), 'keyword').sort()).toEqual(twins);
});

it.each([
  ['oculos', 'óculos de sol'],
  ['ÓCULOS  de', 'óculos de sol'],
  ['óculos'.normalize('NFD'), 'óculos de sol'],
  ['zébra', 'zebra'],
  ['strasse', 'straße'],
])('a search for "%s" finds "%s"', async (q, keyword) => {
  expect((await user.call('listKeywords', during('today', { q }))).items).toMatchObject([{ keyword }]);
});
