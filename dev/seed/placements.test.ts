import { expect, test } from 'vitest';
import { placementsOf } from '../../server/test/placements/support';
import { useStack } from '../../server/test/support/use-stack';
import { seedDomain } from './domain';
import { DEMO_PLACEMENTS } from './placements';

const stack = await useStack();

test("the demo's junk placement is a confirmed suspect, and its later clicks are fake", async () => {
  const user = await stack.addUser();
  const { domain } = await seedDomain(stack, user, { days: 2, visitsPerDay: 20, placements: DEMO_PLACEMENTS });
  await stack.runDueJobs();

  const { items } = await placementsOf({ user, domainId: domain.id }, { filter: 'suspects' });
  expect(items).toMatchObject([{ value: 'prize-wheel.example', excluded: false, suspicion: { confirmed: true } }]);
  expect(items[0].fakeClicks).toBeGreaterThan(10);
});
