import { map, range } from 'lodash-es';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectMeta } from '../../../dev/support/connect-meta';
import { startServerProcess } from '../../../dev/support/server-process';
import { execute } from '../../src/core/db/sql';
import { useLiveStack } from '../support/use-stack';
import { addAdvertiser, ANA } from './support';

// The jobs run in processes of their own, which can be killed.
const stack = await useLiveStack({ settings: { ROLES: 'api' } });
const { meta } = stack;
const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 100 });

async function startProcess() {
  const server = await startServerProcess({ ...stack.environment, ROLES: 'api,worker' });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function connect() {
  const advertiser = await addAdvertiser(stack);
  const shop = { ...advertiser, ...(await connectMeta(advertiser.user, meta, advertiser.domain.id)) };
  await eventually(async () => expect((await shop.status()).pages).toMatchObject([{ state: 'receiving' }]));
  return shop;
}

test(
  'a Page that hangs delays no other, and its answered leads arrive once after the server is killed',
  { timeout: 120_000 },
  async () => {
    const doomed = await startProcess();
    const [stuck, healthy] = await Promise.all([connect(), connect()]);
    meta.webhookUrl = `${doomed.url}/api/webhooks/meta`;

    // More webhooks than the job queue has workers.
    const sent = range(30).map(() => meta.addLead(stuck.form, ANA));
    meta.faults.push({ on: map(sent, 'id').join('|'), answer: 'hang' });
    for (const lead of sent) await meta.announce(stuck, [lead]);
    await meta.submitLead(healthy, ANA);
    await eventually(() => expect(healthy.pushes()).toHaveLength(1));
    expect(await stuck.leads()).toEqual([]);

    await doomed.stop('SIGKILL');
    meta.faults = [];
    // As if the twenty seconds had passed after which a silent worker's jobs are freed.
    await execute(
      stack.deps.db,
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'; delete from worker_heartbeats`,
    );
    meta.webhookUrl = `${(await startProcess()).url}/api/webhooks/meta`;
    await meta.announce(stuck, sent.slice(0, 5));

    await eventually(() => expect(stuck.pushes()).toHaveLength(30));
    expect(map(await stuck.leads(), 'externalId').sort()).toEqual(map(sent, 'id').sort());
    expect(await stuck.notices('lead')).toHaveLength(30);
  },
);
