import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { chunk, pick, range } from 'lodash-es';
import { expect, test } from 'vitest';
import { CHROME, HEADLESS_CHROME } from '../../../dev/support/hits';
import { HOUR, SECOND, shift } from '../../src/core/clock';
import { BatchWriter } from '../../src/protection/collect/batch-writer';
import { ingest } from '../../src/protection/collect/ingest';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const user = await stack.addUser();

async function newSite() {
  const site = await addSite(stack, user);
  const origin = `https://${site.domain.hostname}`;
  const arrival = ({ ip = '203.0.113.9', userAgent = CHROME, path = '/', ...hit }) => ({
    ip,
    at: stack.clock.now(),
    headers: { origin, 'user-agent': userAgent },
    hit: { site: site.domain.siteKey, id: randomUUID(), type: 'view' as const, url: origin + path, ...hit },
  });
  return { ...site, arrival };
}

const visit = fc.record({
  ip: fc.constantFrom('5.9.0.10', '5.9.0.11', '172.70.111.5', '73.1.1.9'),
  client: fc.nat(9),
  userAgent: fc.constantFrom(CHROME, CHROME, HEADLESS_CHROME),
  device: fc.constantFrom(undefined, 'a', 'b', 'c', 'd'),
  path: fc.oneof(
    fc.constantFrom('/', '/?gbraid=B'),
    fc.nat(20).map((n) => `/?gclid=${n}`),
  ),
  end: fc.record({
    type: fc.constantFrom('engagement', 'engagement', 'conversion'),
    seconds: fc.constantFrom(2, 40),
    interactions: fc.nat(1),
    closing: fc.boolean(),
  }),
});

test('verdicts and blocks are the same however hits fall into batches', async () => {
  for (const visits of fc.sample(fc.array(visit, { minLength: 25, maxLength: 25 }), { seed: 1, numRuns: 4 })) {
    async function play(batchSize: number) {
      const site = await newSite();
      const arrivals = visits
        .flatMap(({ client, end, ...who }) => {
          const view = site.arrival(who);
          const hits = [view, site.arrival({ ...who, ...end, view: view.hit.id })];
          return hits.map((hit) => ({ ...hit, claimedClients: client ? [`73.9.9.${client}`] : [] }));
        })
        .map((arrival, n) => ({ ...arrival, at: shift(arrival.at, n * 20 * SECOND - HOUR) }));
      for (const batch of chunk(arrivals, batchSize)) await ingest(stack.deps, batch);
      const blocks = (await site.blocks()).filter(({ syncState }) => syncState !== 'removing');
      return {
        sessions: (await site.sessions()).map((session) => pick(session, 'adClick', 'riskScore', 'causedBlock')),
        blocked: blocks.map(({ value }) => value).sort(),
      };
    }
    expect(await play(50)).toEqual(await play(1));
  }
});

test('a hit that meets a locked row while later batches pass it is stored without waiting for more traffic', async () => {
  const [held, busy] = [await newSite(), await newSite()];
  const view = await held.click();
  await busy.send();
  const { db } = stack.deps;
  const writer = new BatchWriter(stack.deps);
  const transaction = await db.transaction();
  await db.query('select from sessions where domain_id = $1 for update', { bind: [held.domain.id], transaction });
  const answer = writer.store(held.arrival({ type: 'engagement', view, seconds: 5 }));
  await expect.poll(() => writer.queue.size, { interval: 1 }).toBe(0);
  await Promise.all(range(16).map(() => writer.store(busy.arrival({}))));
  // Outlasts the batch's lock timeout.
  await db.query('select pg_sleep(0.2)', { transaction });
  await transaction.commit();
  expect((await answer).outcome).toBe('stored');
});
