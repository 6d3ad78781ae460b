import { expect, test, vi } from 'vitest';
import { dailyTotals } from '../../src/protection/rollups/model';
import { useStack } from '../support/use-stack';

const stack = await useStack();

test("findOne asks for one row when it is given only the domain of a table's key", async () => {
  const domain = await (await stack.addUser()).addDomain();
  const logging = vi.fn();
  await dailyTotals(stack.deps.db).findOne({ where: { domainId: domain.id }, logging });
  expect(logging.mock.lastCall?.[0]).toContain('LIMIT 1');
});
