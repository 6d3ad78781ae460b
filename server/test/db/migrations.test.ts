import { randomUUID } from 'node:crypto';
import { runMigrations } from 'graphile-worker';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/support/database';
import { connect } from '../../src/core/db/connect';
import { migrate } from '../../src/core/db/migrate';
import { migrations } from '../../src/core/db/migrations';
import { select } from '../../src/core/db/sql';
import { unpackHistory, type PackedHistory } from '../../src/protection/scoring/history/packed-history';

const domainId = randomUUID();

const addShop = (reportZone: string) => `
  insert into users values ('${domainId}', 'owner@shop.example', null, 'pro', 'en', true, true, now());
  insert into domains values ('${domainId}', '${domainId}', 'shop.example', 'Shop', 'key', 'salt', true, true, 70, 30,
                              '{}', false, 'UTC', '${reportZone}', false, now())`;

async function databaseBefore(migration: string) {
  const { url, drop } = await createScratchDatabase('test');
  const db = connect(url, 1);
  onTestFinished(() => db.close().then(drop));
  await runMigrations({ connectionString: url });
  await db.query('create table migrations (name text primary key)');
  for (const [name, sql] of Object.entries(migrations)) {
    if (name < migration) await db.query(`${sql}; insert into migrations values ('${name}')`);
  }
  return { db, upgrade: () => migrate(url) };
}

// A database on Citus is migrated as it is made.
describe.skipIf(process.env.CITUS_WORKERS)('an upgrade keeps', () => {
  test('scoring history and queued totals', async () => {
    const { db, upgrade } = await databaseBefore('13');
    await db.query(`insert into trails values
      ('${domainId}', 0, now(), '{"clicks":7}'),
      ('${domainId}', 1, now(), '{"marks":[[1799481787,638507753,93538,15396,43997,6,0,0,6],[1799481790,1,2,3,4,7,4,45,1]]}'),
      ('${domainId}', 2, now(), '{"marks":[],"readers":3,"forgivenAt":1799481000}');
      insert into total_changes values ('${domainId}', now(), '${domainId}', now(), 1, '[[1, "São Paulo", null]]', '[]')`);
    await upgrade();

    const [baseline, ...histories] = await select<PackedHistory>(
      db,
      'select state, records from click_histories order by key',
    );
    expect(baseline.state).toEqual({ clicks: 7 });
    const [clicked, forgiven] = histories.map((packed) => unpackHistory(packed));
    const laterFields = [0, false, false, false, false];
    expect(clicked.records.map(Object.values)).toEqual([
      [1799481787, 638507753, 93538, 15396, 43997, 6, 'unknown', 0, false, true, true, ...laterFields],
      [1799481790, 1, 2, 3, 4, 7, 'read', 45, true, false, false, ...laterFields],
    ]);
    expect(forgiven).toEqual({ records: [], readers: 3, forgivenAt: 1799481000 });
    expect(await select(db, 'select added from total_changes')).toEqual([{ added: [[1, 'São Paulo', null]] }]);
  });

  test("fake clicks as spend, and the blocks on Google's list saving from when they got there", async () => {
    const { db, upgrade } = await databaseBefore('17');
    await db.query(`
      alter table connections drop constraint connections_domain_id_fkey;
      insert into connections (id, domain_id, platform, status, provider_user_id, token_sealed, connected_at)
      values ('${domainId}', '${domainId}', 'google', 'connected', '', '', '2027-01-05Z');
      insert into blocks (domain_id, id, kind, value, network, source, sync_state, created_at)
      select '${domainId}', gen_random_uuid(), 'ip', value, value::cidr, 'auto', state, made::timestamptz
        from (values ('192.0.2.1', 'synced', '2027-01-01Z'), ('192.0.2.2', 'synced', '2027-01-07Z'),
                     ('192.0.2.3', 'pending', '2027-01-07Z')) given (value, state, made);
      insert into daily_totals values ('${domainId}', '2027-01-07', 9, 9, 6, 3, 0, 2, 'googleCampaign', '1');
      insert into metric_days (domain_id, platform, day, campaign_id, clicks, impressions, conversions, cost_micros)
      values ('${domainId}', 'google', '2027-01-07', '1', 9, 90, 0, 9);
      insert into money_days values ('${domainId}', '2027-01-07', 'google', 3, 6)`);
    await upgrade();

    expect(await select(db, 'select listed_at from exclusion_periods order by network')).toEqual([
      { listed_at: new Date('2027-01-05') },
      { listed_at: new Date('2027-01-07') },
    ]);
    expect(await select(db, 'select * from daily_totals natural join money_days')).toMatchObject([
      { fake_clicks: 6, saved_clicks: 0, unguarded_clicks: 1, savings_micros: 0, fake_spend_micros: 6 },
    ]);
    expect(await select(db, 'select task_identifier as job from graphile_worker.jobs')).toContainEqual({
      job: 'repriceAccount',
    });
  });

  test('a large import apart from blocks made by hand, so that it can be undone', async () => {
    const { db, upgrade } = await databaseBefore('16');
    await db.query(`insert into blocks (domain_id, id, kind, value, network, source, sync_state, created_at)
      select '${domainId}', gen_random_uuid(), 'ip', host(first + n), first + n, 'manual', 'pending', began + n / 3 * pace + n * pause
        from (values (inet '45.1.0.0', 600, timestamptz '2027-01-01 10:00:59.9Z', interval '1 ms', interval '0'),
                     ('45.2.0.0', 150, '2027-01-01 10:01:05Z', '1 ms', '0'),
                     ('45.3.0.0', 64, '2027-01-01 10:01:09Z', '0', '0'),
                     ('45.4.0.0', 200, '2027-01-01 10:01:30Z', '0', '20 ms')) made (first, size, began, pace, pause),
             generate_series(1, size) n`);
    await upgrade();

    const sizes = 'select count(*)::int, import_id is not null as imported from blocks group by import_id order by 1';
    expect(await select(db, sizes)).toEqual([
      { count: 150, imported: true },
      { count: 264, imported: false },
      { count: 600, imported: true },
    ]);
  });

  test("a fraud spike, dated in its domain's zone", async () => {
    const { db, upgrade } = await databaseBefore('16');
    await db.query(`
      ${addShop('America/Sao_Paulo')};
      insert into notifications values ('${domainId}', '${domainId}', '${domainId}', 'fraudSpike', '${domainId}', 1,
                                        '{"rate":40}', false, '2027-01-08T01:00:00Z')`);
    await upgrade();
    expect(await select(db, 'select details from notifications')).toEqual([
      { details: { rate: 40, day: '2027-01-07' } },
    ]);
  });

  test("the first day of an account's figures", async () => {
    const { db, upgrade } = await databaseBefore('16');
    await db.query(`
      ${addShop('UTC')};
      insert into connections (id, domain_id, platform, status, provider_user_id, token_sealed, connected_at, last_sync_at)
      select gen_random_uuid(), '${domainId}', platform, 'expired', '1', '', '2026-12-31T12:00:00Z', synced
        from (values ('google', now()), ('meta', null)) made (platform, synced)`);
    await upgrade();
    expect(await select(db, 'select figures_since as day from connections order by platform')).toEqual([
      { day: '2026-11-01' },
      { day: null },
    ]);
  });

  test("a server key as its owner's, so that it needs no renewing", async () => {
    const { db, upgrade } = await databaseBefore('30');
    await db.query(`${addShop('UTC')}; update domains set server_key_hash = 'hash'`);
    await upgrade();
    expect(await select(db, 'select server_key_made_by as id from domains')).toEqual([{ id: domainId }]);
  });

  test('blocked visitors findable', async () => {
    const { db, upgrade } = await databaseBefore('14');
    await db.query(`
      insert into visitors (domain_id, id, ip, device_fingerprint, device_type, flags, risk_score, first_seen, last_seen)
      select '${domainId}', gen_random_uuid(), ('192.0.' || n || '.9')::inet, n, 'other', '{}', 0, now(), now()
        from generate_series(1, 4) n;
      insert into blocks (domain_id, id, kind, value, network, source, sync_state, created_at)
      select '${domainId}', gen_random_uuid(), kind, value, nullif(value, '3')::cidr, 'manual', 'synced', now()
        from (values ('ip', '192.0.1.9'), ('range', '192.0.2.0/24'), ('device', '3')) made (kind, value)`);
    await upgrade();
    const sql = 'select array_agg(met_block order by ip) as met from visitors';
    expect(await select(db, sql)).toEqual([{ met: [true, true, true, false] }]);
  });
});
