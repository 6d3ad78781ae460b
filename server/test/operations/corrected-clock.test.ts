import { expect, test } from 'vitest';
import { HOUR, MINUTE, shift } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { markAlive } from '../../src/core/jobs/heartbeat';
import { enqueue } from '../../src/core/jobs/job';
import { links } from '../../src/platforms/google/links';
import { pause, readUsage } from '../../src/platforms/google/quota';
import { connections } from '../../src/protection/connections/model';
import { openShop } from '../figures/shop';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const { deps, clock, google } = stack;
const { db } = deps;
google.clock = clock;
const delayed = { name: 'delayed', run: async () => undefined };

/** Plans work of each kind, and gives a reading of how many minutes each waits. */
async function planWork() {
  await db.query('delete from google_pauses');
  const { connection, account } = await (await openShop(stack)).connect();
  await pause(deps, 10 * MINUTE, account.id);
  await enqueue(deps, delayed, {}, { key: 'one', runAt: shift(clock.now(), 5 * MINUTE) });

  return async () => {
    const [job] = await select(db, "select run_at from graphile_worker.jobs where task_identifier = 'delayed'");
    return [
      (await connections(db).findByPk(connection.id)).lastSyncAt,
      job.run_at,
      (await readUsage(deps, { customerId: account.id })).pausedUntil,
      (await links(db).findOne({ where: { connectionId: connection.id } })).nextReportAt,
    ].map((time) => (time.getTime() - clock.now().getTime()) / MINUTE);
  };
}

test('work planned while the clock ran 3 hours fast keeps its wait, also if the worker was restarted', async () => {
  for (const isRestarted of [false, true]) {
    clock.advance(3 * HOUR);
    const waits = await planWork();
    await markAlive(deps, ['first']);
    expect(await waits()).toEqual([0, 5, 10, 60]);

    clock.advance(-3 * HOUR);
    if (isRestarted) await db.query("update worker_heartbeats set seen_at = seen_at - interval '1 minute'");
    const pool = isRestarted ? 'second' : 'first';
    await markAlive(deps, [pool]);
    await markAlive(deps, [pool]);
    expect(await waits()).toEqual([0, 5, 10, 60]);
    await db.query('delete from graphile_worker._private_jobs');
  }
});

test("another worker's fast clock moves nothing while that worker runs", async () => {
  const waits = await planWork();
  await markAlive({ ...deps, clock: { now: () => shift(clock.now(), 3 * HOUR) } }, ['fast']);
  await markAlive(deps, ['right']);
  expect(await waits()).toEqual([0, 5, 10, 60]);
});
