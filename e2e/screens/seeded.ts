import { once } from 'lodash-es';
import { seedDomain } from '../../dev/seed/domain';
import { seedMeta } from '../../dev/seed/meta';
import type { Stack } from '../../dev/support/stack';
import { screensOf } from '../support/screens';
import { test as base, expect } from './fixtures';

async function seed(stack: Stack) {
  const user = await stack.addUser({ plan: 'enterprise' });
  const { domain, visits, account } = await seedDomain(stack, user, { days: 5, visitsPerDay: 120, fraudLevel: 4 });
  await seedMeta(stack.meta, user, domain, visits);
  const query = { domainId: domain.id };
  const syncTimes = async () => (await user.call('listConnections', { query })).items.map((item) => item.lastSyncAt);
  await expect.poll(syncTimes).not.toContain(null);
  await expect.poll(async () => (await user.call('listLeads', { query })).items).not.toEqual([]);
  const webhook = { url: `${stack.receiver.url}/status/503`, events: ['lead.received'], domainIds: null };
  const { id } = await user.call('createWebhookEndpoint', { body: webhook });
  await user.call('testWebhookEndpoint', { params: { id } });
  return { user, domain, account, query };
}

type Seeded = Awaited<ReturnType<typeof seed>>;

/** The address of every signed-in screen, with the seeded domain's records in place of the ids. */
export async function everyScreenOf({ user, query }: Seeded) {
  const [blocked] = (await user.call('listVisitors', { query: { ...query, filter: 'blocked' } })).items;
  const ids: Record<string, string> = {
    domains: query.domainId,
    integrations: (await user.call('listWebhookEndpoints')).items[0].id,
    visitor: blocked.id,
    conversions: (await user.call('listConversions', { query })).items[0].id,
    leads: (await user.call('listLeads', { query })).items[0].id,
  };
  const withId = (path: string) => path.replace(/(\w+)\/\[id\]/, (_, folder) => `${folder}/${ids[folder]}`);
  return [...screensOf('(signed-in)').map(withId), `/check?address=${blocked.ip}`, '/ledger?reason=no_input'];
}

const seedOnce = once(seed);

/** `seeded` is an Enterprise user's domain with simulated traffic, on Google and Meta. A worker's tests share it. */
export const test = base.extend<{ seeded: Seeded }>({
  seeded: [async ({ stack }, provide) => provide(await seedOnce(stack)), { timeout: 120_000 }],
});
