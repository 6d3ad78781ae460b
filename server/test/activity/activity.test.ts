import { countBy, difference, filter, map, times, uniq } from 'lodash-es';
import { expect, test } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { apiClient } from '../../../dev/support/api-client';
import { sendClick } from '../../../dev/support/hits';
import { addApiKey, addMember } from '../../../dev/support/team';
import { DAY, HOUR } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { furnishedUser } from '../support/furnished-user';
import { tablesHolding } from '../support/tables';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const { db } = stack.deps;

const activityHolding = async (...marks: unknown[]) =>
  (await tablesHolding(db, marks)).filter((table) => table.startsWith('activity_'));

async function addSite() {
  const owner = await stack.addUser();
  const domain = await owner.addDomain();
  const query = { domainId: domain.id };
  const page = (more = {}, client = owner) => client.call('listActivity', { query: { ...query, ...more } });
  return {
    owner,
    domain,
    query,
    page,
    entries: async (more?, client?) => (await page(more, client)).items,
    block: (value: string, { client = owner, kind = 'ip', headers = {} } = {}) =>
      client.call('createBlock', { body: { ...query, kind, value }, headers }),
    import: (values: string[], more = {}) =>
      owner.call('importBlocks', { query: { ...query, ...more }, body: values.join('\n') }),
  };
}

test('says who unblocked an address, also once the block is gone', async () => {
  const site = await addSite();
  const manager = await addMember(site.owner, await stack.addUser());
  const key = await addApiKey(site.owner, stack.url, { name: 'Firewall' });
  const block = await site.block('203.0.113.0/28', { client: key });
  await site.block('203.0.113.16');
  await manager.call('deleteBlock', { params: { id: block.id } });
  await stack.runDueJobs();
  expect((await site.owner.refusal('getBlock', { params: { id: block.id } })).status).toBe(404);

  const at = stack.clock.now().toISOString();
  expect(await site.entries({ about: '203.0.113.9' })).toMatchObject([
    { at, actor: manager.user.email, actorKind: 'person', action: 'block.removed', target: '203.0.113.0/28' },
    { at, actor: 'Firewall', actorKind: 'apiKey', action: 'block.added', target: '203.0.113.0/28' },
  ]);
  expect(await site.entries({ about: '203.0.113.*' })).toHaveLength(3);
  expect(await site.entries({ about: '203.0.113.17,$values,%' })).toEqual([]);
  expect(await (await addSite()).entries({ about: '203.0.113.16' })).toEqual([]);
});

test('a resend, a dry run, a refusal and a change to the same value add nothing', async () => {
  const site = await addSite();
  const { owner, query } = site;
  const headers = { 'Idempotency-Key': 'once' };
  const params = { id: (await site.block('203.0.113.9', { headers })).id };
  const before = await site.entries();

  await site.block('203.0.113.9', { headers });
  await expect(site.block('203.0.113.9')).rejects.toThrow('duplicate_block');
  await site.import(['203.0.113.10'], { dryRun: true });
  await site.import(['203.0.113.9']);
  await owner.call('updateBlock', { params, body: { note: ' ' } });
  await owner.call('retryBlock', { params });
  await owner.call('updateDomain', { params: { id: query.domainId }, body: { autoBlock: true, proxies: [] } });
  await owner.refusal('exportVisitorClicks', { params, query });
  expect(await site.entries()).toEqual(before);
});

test('a change whose entry cannot be written is not made', async () => {
  const site = await addSite();
  await db.query("alter table activity_entries add constraint refuses check (target <> '203.0.113.66')");
  await expect(site.block('203.0.113.66')).rejects.toThrow('internal_error');
  await db.query('alter table activity_entries drop constraint refuses');
  expect((await site.owner.call('listBlocks', { query: site.query })).items).toEqual([]);
});

test('a large import is one entry, which each of its blocks shows', async () => {
  const site = await addSite();
  const { importId } = await site.import(times(1000, (index) => `2001:db8:${(index + 1).toString(16)}::1`));
  await site.owner.call('undoImport', { body: { ...site.query, importId } });

  const ofImport = { actor: site.owner.user.email, count: 1000 };
  expect(await site.entries()).toHaveLength(3);
  expect(await site.entries({ about: '2001:DB8:3e8:0::1' })).toMatchObject([
    { ...ofImport, action: 'block.importUndone' },
    { ...ofImport, action: 'block.imported', target: '2001:db8:1::1, 2001:db8:2::1, 2001:db8:3::1' },
  ]);
});

test('pages keep the order of changes that were made in one instant', async () => {
  const site = await addSite();
  const addresses = times(9, (index) => `203.0.113.${index}`);
  await site.owner.call('blockAddresses', { body: { ...site.query, addresses } });
  const first = await site.page({ limit: 5 });
  await site.block('203.0.113.99');
  const second = await site.page({ cursor: first.nextCursor });
  expect(map([...first.items, ...second.items], 'target')).toEqual([...addresses.toReversed(), site.domain.hostname]);
});

test("a day of a site's shipped logs is one entry", async () => {
  const site = await addSite();
  const { serverKey } = await site.owner.call('renewServerKey', { params: { id: site.domain.id } });
  for (const hours of [0, 1, 1, 24]) {
    stack.clock.advance(hours * HOUR);
    const body = combinedLine({ at: stack.clock.now(), ip: '73.20.30.40', target: `/?gclid=${crypto.randomUUID()}` });
    await apiClient(stack.url, serverKey).call('importLog', { query: site.query, body });
  }
  const shipped = { action: 'log.imported', actorKind: 'serverKey' };
  expect(await site.entries({ limit: 2 })).toMatchObject([1, 3].map((count) => ({ ...shipped, count })));
});

test("a key's downloads of one list are an entry a day, and a person's an entry each", async () => {
  const { owner, query, entries } = await addSite();
  const key = await addApiKey(owner, stack.url, { name: 'Sheets' });
  for (const hours of [0, 1, 1, 24]) {
    stack.clock.advance(hours * HOUR);
    for (const client of [key, owner]) {
      await (await client.send('exportBlocks', { query })).text();
      await (await client.send('exportOverview', {})).text();
    }
  }
  const downloads = filter(await entries(), { action: 'file.exported' });
  expect(countBy(downloads, ({ actorKind, target }) => `${actorKind} ${target}`)).toEqual({
    'apiKey blocks.csv': 2,
    'apiKey overview.csv': 2,
    'person blocks.csv': 4,
    'person overview.csv': 4,
  });
});

test("a viewer is not told who else gets the domain's data, or what was picked among other clients' things", async () => {
  const { user: owner, domain } = await furnishedUser(stack, 'picked.example');
  const viewer = await addMember(owner, await stack.addUser(), { role: 'viewer' });
  const [ofOwner, ofViewer] = await Promise.all(
    [owner, viewer].map(async (client) => {
      const { items } = await client.call('listActivity', { query: { domainId: domain.id } });
      return items.map(({ action, target }) => (action === 'setting.changed' ? target : action));
    }),
  );
  expect(ofViewer).toEqual(expect.arrayContaining(['allowlist.added', 'connection.made', 'metaProtection']));
  expect(uniq(difference(ofOwner, ofViewer)).sort()).toEqual([
    'connection.accountChosen',
    'conversionAction',
    'key.created',
    'member.invited',
    'member.joined',
    'recipient.added',
    'webhook.created',
  ]);
});

test.each([
  ['198.51.100.201', '198.51.100.201'],
  ['2001:db8:aaaa:1::5', '2001:db8:aaaa:1::/64'],
])('erasing the visitor at %s leaves nothing of it', async (ip, blocked) => {
  const site = await addSite();
  const { owner, query } = site;
  await sendClick(stack.url, site.domain, { ip, type: 'conversion', conversion: { orderId: 'order-of-the-erased' } });
  const [visitor] = (await owner.call('listVisitors', { query })).items;
  const [conversion] = (await owner.call('listConversions', { query })).items;
  await site.import([ip, blocked, '192.0.2.7']);
  await site.block(visitor.deviceFingerprint, { kind: 'device' });
  await owner.call('labelConversion', { params: { id: conversion.id }, query, body: { label: 'fake' } });
  await (await owner.send('exportVisitorEvidence', { params: { id: visitor.id }, query })).text();
  const names = [ip, visitor.deviceFingerprint, visitor.id];
  expect(await site.entries({ about: names.join() })).toHaveLength(4);

  await owner.call('eraseVisitor', { params: { id: visitor.id }, query });
  expect(await activityHolding(...names, blocked, conversion.id, conversion.orderId)).toEqual([]);
  expect(await site.entries({ limit: 1 })).toMatchObject([{ action: 'visitor.erased', target: null }]);
  expect(await site.entries({ about: '192.0.2.7' })).toMatchObject([{ action: 'block.imported' }]);
});

test('a deleted account leaves its changes without its name, and a deleted key leaves its name', async () => {
  const site = await addSite();
  const manager = await addMember(site.owner, await stack.addUser());
  const key = await addApiKey(site.owner, stack.url, { name: 'Old firewall' });
  await site.block('203.0.113.1', { client: manager });
  await site.block('203.0.113.2', { client: key });
  await site.owner.call('deleteApiKey', { params: { id: key.keyId } });
  await manager.call('deleteMe');

  expect(map(await site.entries({ about: '203.0.113.0/24' }), 'actor')).toEqual(['Old firewall', null]);
  expect(await activityHolding(manager.user.email, manager.user.id)).toEqual([]);
});

test('the activity goes with its domain', async () => {
  const site = await addSite();
  await site.block('203.0.113.1');
  expect(await activityHolding(site.domain.id)).toHaveLength(2);
  await site.owner.call('deleteDomain', { params: { id: site.domain.id } });
  await stack.runDueJobs();
  expect(await activityHolding(site.domain.id)).toEqual([]);
});

test("entries end with retention, and a lead's name ends with the lead", async () => {
  const { user, domain, ids } = await furnishedUser(stack);
  for (let round = 0; round < 6; round += 1) {
    const addresses = times(20, (index) => `192.0.2.${round * 20 + index}`);
    await user.call('blockAddresses', { body: { domainId: domain.id, addresses } });
  }
  stack.clock.advance(20 * DAY);
  await user.call('labelLead', { params: { id: ids.leads }, body: { label: 'real' } });
  stack.clock.advance(71 * DAY);
  for (const job of ['expireTraffic', 'expireLeads']) await stack.runJob(job);

  const rowsOf = (table: string) => select(db, `select * from ${table} where domain_id = $id`, { id: domain.id });
  expect(await rowsOf('activity_entries')).toMatchObject([{ action: 'lead.labelled', target: null }]);
  expect(await rowsOf('activity_subjects')).toEqual([]);
});
