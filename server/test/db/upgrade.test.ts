import { groupBy, map, mapValues, memoize, pick, reject, sortBy, sumBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { apiClient } from '../../../dev/support/api-client';
import { sendHit } from '../../../dev/support/hits';
import { TEST_PASSWORD } from '../../../dev/support/installation';
import { HOUR } from '../../src/core/clock';
import { withMaintenanceConnection } from '../../src/core/db/connect';
import { migrate } from '../../src/core/db/migrate';
import { listShardedTables } from '../../src/core/db/sharded-tables';
import { select } from '../../src/core/db/sql';
import { copiesFor } from '../../src/protection/traffic/click-copies';
import { readSessions } from '../rollups/store-sessions';
import { listTables, tablesHolding } from '../support/tables';
import { useStack } from '../support/use-stack';
import { createReleasedDatabase, released, restoreAdAccounts } from './released-database';

const database = await createReleasedDatabase();
await migrate(database.url);
const rowCounts = await withMaintenanceConnection(database.url, async (db) => {
  const counts = {};
  for (const table of await listTables(db)) counts[table] = (await select(db, `select 1 from ${table}`)).length;
  return counts;
});

const settings = { SECRET_KEY: released.secretKey, GOOGLE_DAILY_OPERATIONS: '15000' };
const stack = await useStack({ now: released.now, database, settings });
restoreAdAccounts(stack);
const { db } = stack.deps;
const signIn = memoize(async (email: string) => {
  const { token } = await stack.anonymous.call('login', { body: { email, password: TEST_PASSWORD } });
  return apiClient(stack.url, token);
});
const agency = apiClient(stack.url, released.token);
const storedDomain = (name: string) => released.tables.domains.find(({ hostname }) => hostname === `${name}.example`);
const query = { domainId: storedDomain('outfitter').id };

const RENAMED = {
  trails: 'click_histories',
  block_spells: 'block_periods',
  network_file_pieces: 'network_file_chunks',
};
/** Their rows were rearranged, and the figures below hold them to account. */
const ROLLUPS = ['daily_totals', 'list_values', 'free_slots', 'running_totals', 'money_days'];

test("each stored token becomes a consent of the domain's owner, which can serve further domains", async () => {
  const stored = sortBy(released.tables.connections, 'platform');
  const grants = await select(db, 'select * from grants order by platform');
  expect(grants).toMatchObject(
    stored.map((row) => ({
      ...pick(row, 'provider_user_id', 'token_sealed'),
      user_id: storedDomain('outfitter').user_id,
      token_expires_at: row.token_expires_at && new Date(row.token_expires_at),
    })),
  );
  const answer = await agency.call('listConnections', { query });
  expect(answer.items).toMatchObject(stored.map(({ id }) => ({ id, status: 'connected', yours: true })));
  expect(map(answer.grants, 'hostnames')).toEqual([['outfitter.example'], ['outfitter.example']]);
});

test('every table had rows, and keeps them', () => {
  for (const [table, rows] of Object.entries(released.tables)) {
    expect(rows.length, table).toBeGreaterThan(0);
    const kept = rows.filter(({ name }) => !Object.values(released.erased).includes(name));
    if (!ROLLUPS.includes(table)) expect.soft(rowCounts[RENAMED[table] ?? table], table).toBe(kept.length);
  }
});

test("e-mail addresses from links, and an erased visitor's leftovers, are in no table", async () => {
  const marks = ['reader.example', ...Object.values(released.erased)];
  for (const mark of marks) expect(JSON.stringify(released.tables)).toContain(mark);
  expect(await tablesHolding(db, marks)).toEqual([]);
});

test.runIf(process.env.CITUS_WORKERS)('the new tables are distributed', async () => {
  const distributed = await select(db, 'select logicalrelid::text as name from pg_dist_partition');
  expect(map(distributed, 'name').sort()).toEqual((await listShardedTables(db)).sort());
});

/** The changelog tells of each: the snippet, Savings, a visitor's click cost, and the wording of notifications. */
const CHANGED_FIELDS = ['snippet', 'savings', 'savingsMicros', 'clickCost', 'title', 'body'];

function withDocumentedChanges(route: string, answer: object) {
  const expected = JSON.parse(JSON.stringify(answer).replace(/\w+(@|%40)reader\.example/g, '[email]'), (key, value) =>
    CHANGED_FIELDS.includes(key) ? undefined : value,
  );
  if (route !== 'listUtm' && route !== 'listKeywords') return expected;
  // Values that differed only in an e-mail address are now one.
  const items = Object.values(groupBy(expected.items, ({ value, keyword }) => value ?? keyword)).map((same) => ({
    ...same[0],
    ...mapValues(pick(same[0], 'visits', 'adClicks'), (_, figure) => sumBy(same, figure)),
  }));
  return { ...expected, items: sortBy(items, 'value', 'keyword') };
}

test.each(Object.entries(groupBy(released.answers, 'route')))('%s answers as it did', async (route, calls) => {
  for (const { email, input, answer } of calls) {
    const now = await (await signIn(email)).call(route, input);
    if (route === 'listUtm' || route === 'listKeywords') now.items = sortBy(now.items, 'value', 'keyword');
    // The ledger did not list a blocked device's clicks, nor tell which clicks were never looked up.
    if (route === 'listClicks')
      now.items = reject(now.items, 'denied').map((click) => ({ ...click, confirmed: click.confirmed ?? false }));
    expect(now, JSON.stringify(input)).toMatchObject(withDocumentedChanges(route, answer));
  }
});

test("each click has what the ledger's filters ask of its session and its visitor", async () => {
  const clicks = (await readSessions(stack.deps, query.domainId)).filter(({ platform }) => platform);
  const ispOf = new Map<string, string>(released.tables.visitors.map(({ id, isp }) => [id, isp]));
  expect(clicks.some(({ reasonCodes, visitorIsp }) => reasonCodes?.includes(' ') && visitorIsp)).toBe(true);
  expect(clicks).toMatchObject(clicks.map((click) => copiesFor(click, ispOf.get(click.visitorId) ?? null)));
});

test('a click that was counted before is not counted again', async () => {
  const { hostname, site_key: siteKey } = storedDomain('outfitter');
  const adClicks = async () =>
    (await agency.call('getDashboard', { query: { ...query, range: '7d' } })).totals.adClicks;
  const before = await adClicks();
  for (const gclid of ['mail0', 'new']) await sendHit(stack.url, { hostname, siteKey }, { url: `/?gclid=${gclid}` });
  expect(await adClicks()).toBe(before + 1);
});

test('the queued jobs run', async () => {
  await stack.runDueJobs();
  // Google's quota was spent for this long.
  stack.clock.advance(HOUR);
  await stack.runDueJobs();

  expect(stack.google.accounts[0].excluded()).toEqual(
    expect.arrayContaining(['198.51.100.201', '192.0.2.0/24', '203.0.113.70', '203.0.113.71']),
  );
  expect(map((await agency.call('listLeads', { query })).items, 'name')).toContain('Queued Lead');
  const { events } = stack.meta.people[0].accounts[0].pixels[0];
  expect(map(events, 'user_data.client_ip_address')).toContain('192.0.2.9');
  expect(map(stack.push.messages, 'to')).toContain('ExponentPushToken[agency]');
  expect(map(stack.mail.mails, 'to').sort()).toEqual(['pro@clickweir.example', 'pro@clickweir.example']);
  expect(await tablesHolding(db, [storedDomain('closed').id])).toEqual([]);
  expect(await select(db, 'select 1 from total_states where rebuild is not null')).toEqual([]);
});

test('an account owns all its domains and no others, with all the rights that it had', async () => {
  stack.deps.settings.SIGN_UP = 'closed';
  const me = await agency.call('getMe');
  const stored = released.tables.domains.filter((row) => row.user_id === me.id && !row.deleting_since);
  const { items } = await agency.call('listDomains');
  expect(sortBy(items, 'id')).toMatchObject(
    sortBy(stored, 'id').map(({ id }) => ({ id, role: 'owner', plan: me.plan })),
  );

  const params = { id: query.domainId };
  expect((await (await signIn('pro@clickweir.example')).refusal('getDomain', { params })).status).toBe(404);
  await agency.call('createDomain', { body: { hostname: 'added.example', displayName: 'Added' } });
  await agency.call('updateDomain', { params, body: { fraudThreshold: 80 } });
  await agency.call('createBlock', { body: { ...query, kind: 'ip', value: '203.0.113.222' } });
  await agency.call('renewServerKey', { params });
  expect((await agency.send('deleteDomain', { params })).status).toBe(202);
});
