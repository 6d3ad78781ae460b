import { expect, test } from 'vitest';
import { select } from '../../src/core/db/sql';
import { exclusionPeriods, recordExclusionPeriods } from '../../src/protection/blocks/exclusion-periods';
import { countEarlierClicks } from '../../src/protection/rollups/offender-clicks';
import { withTotals } from '../../src/protection/rollups/state';
import { useMoneyStack } from './site';

const stack = await useMoneyStack();
const { deps } = stack;
const WAITERS = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

test('ending several periods while the savings are counted deadlocks neither', async () => {
  const { domainId } = await stack.openSite();
  const periods = exclusionPeriods(deps.db);
  const longAgo = { domainId, listedAt: new Date('2027-01-01'), blockedAt: new Date('2027-01-01') };
  const counted = { ...longAgo, network: '203.0.113.1/32' };
  await periods.create({ ...counted, clicksBefore: 3 });
  await periods.create({ ...longAgo, network: '203.0.113.2/32' });

  let ending;
  await withTotals(deps, domainId, async (totals) => {
    await countEarlierClicks(totals);
    ending = deps.db.transaction((transaction) => recordExclusionPeriods(deps, [domainId], transaction));
    await expect.poll(() => select(deps.db, WAITERS, {})).toHaveLength(1);
    await periods.update({ arrived: 1 }, { where: counted, transaction: totals.transaction });
  });
  await ending;

  expect(await periods.count({ where: { domainId, endedAt: null } })).toBe(0);
});
