import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../../dev/support/database';
import { startStack } from '../../../dev/support/stack';
import { withMaintenanceConnection } from '../../src/core/db/connect';
import { migrations } from '../../src/core/db/migrations';
import { readSeenPlacements } from '../../src/protection/placements/counts';
import { flushTotals } from '../../src/protection/rollups/flush';
import { readList } from '../../src/protection/rollups/lists';
import { addSessions, session } from './store-sessions';

const domainId = randomUUID();
const now = new Date('2027-01-09T12:00:00Z');
const queuedClick = (keyword: string) =>
  `[${now.getTime()}, "BR", "desktop", "/", null, null, null, null, true, "google", "${keyword}", null, null, null, true, false, false, false]`;

// As the first release stored them: last spring's 300 keywords have lost their ids, and two clicks are still queued.
const RELEASED_ROWS = `
  insert into users values ('${domainId}', 'owner@shop.example', null, 'pro', 'en', true, true, now());
  insert into domains values ('${domainId}', '${domainId}', 'shop.example', 'Shop', 'key', 'salt', true, true, 70, 30,
                              '{}', false, 'UTC', 'UTC', false, now());
  insert into total_states values ('${domainId}', '{"keyword": {"slots": 201, "free": 197, "fullOn": null}}');
  insert into list_values values ('${domainId}', 0, null, 'keyword', '(other)'), ('${domainId}', 200, null, 'keyword', 'shoes'),
                                 ('${domainId}', 1, null, 'placement', 'games.example');
  insert into running_totals values ('${domainId}', 0, '2027-01-08', 'keyword', '');
  insert into daily_totals
  select '${domainId}', date '2026-03-01' + n % 3, n, n, 1, 0, 0, 0, 'keyword', 'old ' || n from generate_series(1, 300) n;
  insert into daily_totals values ('${domainId}', '2026-03-01', 5, 5, 2, 0, 0, 0, 'keyword', 'shoes'),
                                  ('${domainId}', '2027-01-08', 7, 7, 3, 0, 0, 0, 'keyword', 'shoes'),
                                  ('${domainId}', '2027-01-08', 1, 1, 0, 0, 0, 0, 'placement', 'games.example');
  insert into total_changes values ('${domainId}', '${now.toISOString()}', '${domainId}', '${now.toISOString()}', 2,
                                    '[${queuedClick('shoes')}, ${queuedClick('boots')}]', '[]')`;

// A database on Citus is migrated as it is made.
it.skipIf(process.env.CITUS_WORKERS)(
  'an upgrade lists every stored day and the changes that were queued, and counts the readers of placements',
  async () => {
    const database = await createScratchDatabase('test');
    await withMaintenanceConnection(database.url, async (db) => {
      await db.query('create table migrations (name text primary key)');
      for (const [name, sql] of Object.entries(migrations)) {
        if (name < '16') await db.query(`${sql}; insert into migrations values ('${name}')`);
      }
      await db.query(RELEASED_ROWS);
    });
    const { deps, stop, runDueJobs } = await startStack({ database, deps: { clock: { now: () => now } } });
    onTestFinished(stop);
    await flushTotals(deps, domainId);

    const listed = async (from: string, to: string) => {
      const order = { having: 'adClicks', sort: 'value', descending: false, limit: Infinity } as const;
      const rows = await readList(deps, { domainId, dimension: 'keyword', span: { from, to }, ...order });
      return Object.fromEntries(rows.map(({ row }) => [row.value, [row.adClicks, row.fakeClicks]]));
    };
    expect(await listed('2027-01-01', '2027-01-09')).toEqual({ shoes: [8, 4], boots: [1, 1] });
    expect(Object.keys(await listed('2026-03-02', '2026-03-02'))).toHaveLength(100);
    const year = await listed('2026-01-01', '2027-01-08');
    expect(Object.keys(year)).toHaveLength(301);
    expect(year).toMatchObject({ shoes: [12, 5], 'old 1': [1, 1], 'old 300': [300, 1] });

    const reader = { placement: 'games.example', durationSec: 40, interactions: 3 };
    await addSessions(deps, [session(domainId, '2027-01-08T12:00:00Z', reader)]);
    // Like a session from before the upgrade, it has no change queued.
    await deps.db.query('delete from total_changes');
    await runDueJobs();
    expect(await readSeenPlacements(deps, domainId, { from: '2027-01-01', to: '2027-01-09' })).toMatchObject([
      { value: 'games.example', adClicks: 1, readers: 1 },
    ]);
  },
);
