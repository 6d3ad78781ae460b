import { expect, test } from 'vitest';
import { HOUR } from '../../src/core/clock';
import { addresses, statesOf, useGoogleStack } from './support';

const stack = await useGoogleStack();
const { google, owner, deps, addConnectedSite, wait } = stack;

const listOf = ({ user, domainId }, query = {}) => user.call('listExclusions', { query: { domainId, ...query } });
const valuesOf = async (site, query?) => (await listOf(site, query)).items.map(({ value }) => value);
async function entryOf(site, q: string) {
  return { params: { id: (await listOf(site, { q })).items[0].id }, query: { domainId: site.domainId } };
}

test('the whole list can be paged and searched, whoever made its entries', async () => {
  const site = await addConnectedSite();
  await site.block('198.51.100.1');
  await wait();
  for (const value of ['203.0.113.0/24', '198.51.100.10', '198.51.100.9', '2001:db8::/48']) site.account.exclude(value);

  const first = await listOf(site, { limit: 3 });
  const second = await listOf(site, { cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ value, ours }) => [value, ours])).toEqual([
    ['198.51.100.9', false],
    ['198.51.100.10', false],
    ['203.0.113.0/24', false],
    ['2001:db8::/48', false],
    ['198.51.100.1', true],
  ]);
  expect(await valuesOf(site, { q: '203.0.113.77' })).toEqual(['203.0.113.0/24']);
  expect(await valuesOf(site, { value: '198.51.100.1' })).toEqual(['198.51.100.1']);
  expect(await valuesOf(site, { q: '2001:DB8:0:1::5' })).toEqual(['2001:db8::/48']);
  expect(await valuesOf(site, { q: '198.51.*', filter: 'foreign' })).toEqual(['198.51.100.9', '198.51.100.10']);
});

test('while Google is away the last reading is shown with its time, and a removal fails openly', async () => {
  const site = await addConnectedSite();
  site.account.exclude('203.0.113.1');
  const entry = await entryOf(site, '203.0.113.1');
  const checkedAt = stack.clock.now().toISOString();
  google.faults.push({ answer: 'internalError.INTERNAL_ERROR' });
  await wait(HOUR);
  expect(await listOf(site)).toMatchObject({ items: [{ value: '203.0.113.1' }], outdated: true, checkedAt });
  expect(await owner.refusal('deleteExclusion', entry)).toMatchObject({ code: 'platform_unavailable' });
});

test('unblocking or allowing an address that was excluded elsewhere tells that it stays excluded', async () => {
  const site = await addConnectedSite();
  for (const value of ['203.0.113.0/24', '198.51.100.1', '198.51.100.2']) site.account.exclude(value);
  const made = [await site.block('198.51.100.1'), await site.block('198.51.100.3')];
  await wait();
  for (const block of made) await site.unblock(block);
  await site.allow('203.0.113.7');
  await wait();
  expect(await site.notices('stillExcluded')).toMatchObject([{ body: expect.stringContaining('198.51.100.1') }]);
  expect(await valuesOf(site, { filter: 'allowlisted', stored: true })).toEqual(['203.0.113.0/24']);
});

test('removing an entry lifts the own block on it, and is refused when another domain needs it', async () => {
  const site = await addConnectedSite();
  const other = await addConnectedSite({ account: site.account });
  for (const value of ['203.0.113.1', '203.0.113.2', '203.0.113.3']) site.account.exclude(value);
  for (const value of ['203.0.113.2', '203.0.113.4']) await site.block(value);
  for (const value of ['203.0.113.3', '203.0.113.5']) await other.block(value);
  await wait();

  const statuses = [];
  for (const last of [1, 2, 3, 4, 5]) {
    statuses.push((await owner.send('deleteExclusion', await entryOf(site, `203.0.113.${last}`))).status);
  }
  await wait();
  expect(statuses).toEqual([204, 204, 409, 204, 409]);
  expect([site.account.excluded(), await site.blocks()]).toEqual([['203.0.113.3', '203.0.113.5'], []]);
});

test('a read-only login removes nothing, and one without access sees nothing, beside a domain that may', async () => {
  const { account } = await addConnectedSite();
  const site = await addConnectedSite({ account, user: await stack.addUser() });
  const { user, domainId } = site;
  account.exclude('203.0.113.1');
  site.person.readOnly = true;
  const refused = { code: 'platform_refused', fault: 'account_read_only' };
  expect(await user.refusal('deleteExclusion', await entryOf(site, '203.0.113.1'))).toMatchObject(refused);
  expect(await user.refusal('removeForeignExclusions', { body: { domainId } })).toMatchObject(refused);
  await wait();
  expect(await valuesOf(site)).toEqual(['203.0.113.1']);

  site.person.accounts = [google.addAccount()];
  for (const stored of [false, true]) {
    expect(await user.refusal('listExclusions', { query: { domainId, stored } })).toMatchObject({
      fault: 'account_unreachable',
    });
  }
});

test('after a restored backup, removing the foreign entries frees every slot that no block needs', async () => {
  const site = await addConnectedSite();
  const { domainId } = site;
  await site.autoBlock(addresses(480));
  await wait();
  await deps.db.query('delete from google_entries');
  await deps.db.query('delete from blocks where value <> all($1)', { bind: [addresses(7)] });

  expect(await owner.call('removeForeignExclusions', { body: { domainId } })).toEqual({
    removed: 473,
    kept: 7,
    failed: 0,
  });
  await wait();
  expect([await site.slots(), await statesOf(site)]).toMatchObject([{ used: 7, auto: 7 }, Array(7).fill('synced')]);
  for (const block of await site.blocks()) await site.unblock(block);
  await wait();
  expect(site.account.excluded()).toEqual([]);
});

test('a slot freed on a full list goes at once to the block that waits', async () => {
  const site = await addConnectedSite();
  for (const value of addresses(500)) site.account.exclude(value);
  await site.autoBlock(['203.0.113.1']);
  await wait();
  await owner.call('deleteExclusion', await entryOf(site, addresses(1)[0]));
  await wait();
  expect(await statesOf(site)).toEqual(['synced']);
  expect(await site.troubles()).not.toContain('listFull');
});
