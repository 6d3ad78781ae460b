import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { startServerProcess } from '../../../dev/support/server-process';
import { useLiveStack } from '../support/use-stack';
import { addresses } from './support';

const stack = await useLiveStack({ settings: { ROLES: 'collector,api' } });
const { google, parts } = stack;
const user = await stack.addUser();

async function startWorker() {
  const worker = await startServerProcess({ ...stack.environment, ROLES: 'worker' });
  onTestFinished(() => worker.stop('SIGKILL'));
  return worker;
}

async function addSite() {
  const { id: domainId } = await user.addDomain({ hostname: `${randomUUID()}.example` });
  const { account } = await connectGoogle(user, google, domainId);
  return {
    account,
    block: (value: string) => user.call('createBlock', { body: { domainId, kind: 'ip', value } }),
    states: async () =>
      (await user.call('listBlocks', { query: { domainId } })).items.map(({ syncState }) => syncState),
  };
}

test('an account that hangs delays no other, a burst goes in batches, and the hung call is made good', async () => {
  await startWorker();
  const [hanging, busy] = [await addSite(), await addSite()];
  google.faults.push({ account: hanging.account, on: 'mutate', answer: 'hang', afterApplying: true, times: 1 });
  await hanging.block('203.0.113.9');
  await expect.poll(() => hanging.account.excluded()).toEqual(['203.0.113.9']);
  google.faults.push({ account: hanging.account, answer: 'hang' });

  for (const value of addresses(40)) await busy.block(value);
  await expect.poll(() => busy.account.excluded().length).toBe(40);
  const mutates = google.calls.filter(({ kind, accountId }) => kind === 'mutate' && accountId === busy.account.id);
  expect(mutates.length).toBeLessThan(30);
  expect(await hanging.states()).toEqual(['pending']);

  google.faults = [];
  await expect.poll(hanging.states).toEqual(['synced']);
});

test('a worker killed after Google applied a change leaves an entry that the next one knows for ours', async () => {
  const doomed = await startWorker();
  const site = await addSite();
  google.faults = [{ on: 'mutate', answer: 'hang', afterApplying: true, times: 1 }];
  const { id } = await site.block('203.0.113.1');
  await expect.poll(() => site.account.excluded()).toEqual(['203.0.113.1']);
  await doomed.stop('SIGKILL');

  await user.call('deleteBlock', { params: { id } });
  await site.block('203.0.113.2');
  // Spares the test the twenty seconds after which a silent worker's jobs are freed.
  await parts.db.query(`update worker_heartbeats set seen_at = seen_at - interval '1 minute';
    update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`);
  await startWorker();
  await expect.poll(site.states).toEqual(['synced']);
  expect(site.account.excluded()).toEqual(['203.0.113.2']);
});
