import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { sendFakeClick } from '../../../dev/support/hits';
import { startServerProcess } from '../../../dev/support/server-process';
import { HOUR } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { startWorker } from '../../src/core/jobs/worker';
import { modules } from '../../src/modules';
import { createGoogleClient, googleClientOf } from '../../src/platforms/google/client';
import { useLiveStack } from '../support/use-stack';
import { addresses } from './support';

const stack = await useLiveStack({ settings: { ROLES: 'collector,api' } });
const { google, deps } = stack;
const user = await stack.addUser();

// A call hangs until the test cuts it off.
googleClientOf.handIn(deps, createGoogleClient(deps.settings, HOUR));

function runWorkerHere() {
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const worker = startWorker(deps, jobs);
  onTestFinished(() => worker.stop());
}

async function takeOverFromTheDead() {
  // Spares the test the twenty seconds after which a silent worker's jobs are freed.
  await deps.db.query(`update worker_heartbeats set seen_at = seen_at - interval '1 minute';
    update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`);
  runWorkerHere();
}

async function addSite() {
  const domain = await user.addDomain({ hostname: `${randomUUID()}.example` });
  const domainId = domain.id;
  const { account } = await connectGoogle(user, google, domainId);
  return {
    domain,
    account,
    block: (value: string) => user.call('createBlock', { body: { domainId, kind: 'ip', value } }),
    states: async () =>
      (await user.call('listBlocks', { query: { domainId } })).items.map(({ syncState }) => syncState),
  };
}

test('an account that hangs delays no other, a burst goes in batches, and the hung call is made good', async () => {
  runWorkerHere();
  const [hanging, busy] = [await addSite(), await addSite()];
  google.faults.push({ account: hanging.account, on: 'mutate', answer: 'hang', afterApplying: true, times: 1 });
  await hanging.block('203.0.113.9');
  await expect.poll(() => hanging.account.excluded()).toEqual(['203.0.113.9']);

  for (const value of addresses(40)) await busy.block(value);
  await expect.poll(() => busy.account.excluded().length).toBe(40);
  const mutates = google.calls.filter(({ kind, accountId }) => kind === 'mutate' && accountId === busy.account.id);
  expect(mutates.length).toBeLessThan(30);
  expect(await hanging.states()).toEqual(['pending']);

  for (const call of google.hanging) call.destroy();
  await expect.poll(hanging.states).toEqual(['synced']);
});

test('a worker killed after Google applied a change leaves an entry that the next one knows for ours', async () => {
  const doomed = await startServerProcess({ ...stack.environment, ROLES: 'worker' });
  onTestFinished(() => doomed.stop('SIGKILL'));
  const site = await addSite();
  google.faults = [{ on: 'mutate', answer: 'hang', afterApplying: true, times: 1 }];
  const { id } = await site.block('203.0.113.1');
  await expect.poll(() => site.account.excluded()).toEqual(['203.0.113.1']);
  await doomed.stop('SIGKILL');

  await user.call('deleteBlock', { params: { id } });
  await site.block('203.0.113.2');
  await takeOverFromTheDead();
  await expect.poll(site.states).toEqual(['synced']);
  expect(site.account.excluded()).toEqual(['203.0.113.2']);
});

test('a deletion whose worker is killed half way through the records is finished by the next', async () => {
  const doomed = await startServerProcess({ ...stack.environment, ROLES: 'worker' });
  onTestFinished(() => doomed.stop('SIGKILL'));
  const { domain, account } = await addSite();
  const params = { id: domain.id };
  const rowsIn = async (table, column = 'domain_id') =>
    (await select(deps.db, `select 1 from ${table} where ${column} = $id`, params)).length;
  await sendFakeClick(stack.url, domain);
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.9']);

  // A locked visitor holds the deletion up once the sessions have gone.
  await deps.db.transaction(async (transaction) => {
    await select(deps.db, 'select 1 from visitors where domain_id = $id for update', params, transaction);
    await user.call('deleteDomain', { params });
    await expect.poll(() => rowsIn('sessions')).toBe(0);
    await doomed.stop('SIGKILL');
  });
  expect([account.excluded(), await rowsIn('domains', 'id')]).toEqual([[], 1]);

  await takeOverFromTheDead();
  await expect.poll(() => rowsIn('domains', 'id')).toBe(0);
  expect(await rowsIn('visitors')).toBe(0);
});
