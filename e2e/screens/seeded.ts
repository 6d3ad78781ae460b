import { seedDomain } from '../../dev/seed/domain';
import { seedMeta } from '../../dev/seed/meta';
import type { Stack } from '../../dev/support/stack';
import { test as base, expect } from './fixtures';

async function seed(stack: Stack) {
  const user = await stack.addUser({ plan: 'enterprise' });
  const { domain, visits, account } = await seedDomain(stack, user, { days: 5, visitsPerDay: 120, fraudLevel: 4 });
  await seedMeta(stack.meta, user, domain, visits);
  const query = { domainId: domain.id };
  const syncTimes = async () => (await user.call('listConnections', { query })).items.map((item) => item.lastSyncAt);
  await expect.poll(syncTimes).not.toContain(null);
  await expect.poll(async () => (await user.call('listLeads', { query })).items).not.toEqual([]);
  return { user, domain, account, query };
}

/** `seeded` is an Enterprise user's domain with simulated traffic, on Google and Meta. A worker's tests share it. */
export const test = base.extend<object, { seeded: Awaited<ReturnType<typeof seed>> }>({
  seeded: [async ({ stack }, provide) => provide(await seed(stack)), { scope: 'worker', timeout: 120_000 }],
});
