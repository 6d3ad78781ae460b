import { expect, test } from 'vitest';
import { sendFakeClick } from '../../../dev/support/hits';
import { execute, select } from '../../src/core/db/sql';
import { beginRebuild } from '../../src/protection/rollups/rebuild';
import { useStack } from '../support/use-stack';
import { openShop } from './shop';

const [TODAY, YESTERDAY] = ['2027-03-10', '2027-03-09'];
const stack = await useStack({ now: `${TODAY}T15:00:00Z` });
const { db } = stack.deps;

test("the money of the overview and of the previous period follows each thing that changes the Dashboard's", async () => {
  const { user, domain, connect, visits, during } = await openShop(stack);
  async function expectMoney(savings: number, fakeSpend: number) {
    const money = { savingsMicros: savings * 1e6, fakeSpendMicros: fakeSpend * 1e6 };
    expect((await user.call('getOverview')).items).toMatchObject([money]);
    expect((await user.call('getDashboard', during('7d'))).totals).toMatchObject(money);
    const { previous } = await user.call('getDashboard', during('today'));
    expect(previous).toEqual((await user.call('getDashboard', during('yesterday'))).totals);
  }

  await visits(1, { fake: true, underBlock: true, excluded: true, campaignId: '1' }, YESTERDAY);
  await expectMoney(0, 0);
  const { connection } = await connect({
    campaigns: ['1', '2'].map((id) => ({ id, name: `Campaign ${id}` })),
    campaignDays: [
      { campaignId: '1', date: YESTERDAY, clicks: 1, costMicros: 1e6 },
      { campaignId: '1', date: TODAY, clicks: 1, costMicros: 20e6 },
      { campaignId: '2', date: TODAY, clicks: 1, costMicros: 60e6 },
    ],
  });
  await expectMoney(1, 0);
  await visits(1, { fake: true });
  await sendFakeClick(stack.url, domain, { campaignId: '1' });
  await expectMoney(1, 40 + 20);

  const params = { id: connection.id };
  await user.call('chooseCampaigns', { params, body: { campaignIds: ['1'] } });
  await expectMoney(1, 20 + 20);

  const query = { domainId: domain.id };
  const [offender] = (await user.call('listVisitors', { query: { ...query, filter: 'blocked' } })).items;
  await user.call('eraseVisitor', { params: { id: offender.id }, query });
  await stack.runDueJobs();
  await expectMoney(1, 20);

  await execute(db, 'delete from sessions where under_block');
  await beginRebuild(stack.deps, domain.id);
  await stack.runDueJobs();
  await expectMoney(0, 20);
});

test('a roll-up while an account is disconnected does not keep its money', async () => {
  const { user, domain, connect, visits } = await openShop(stack);
  const { connection } = await connect({
    timeZone: 'UTC',
    campaigns: [{ id: '1', name: 'Brand' }],
    campaignDays: [{ campaignId: '1', date: TODAY, clicks: 1, costMicros: 20e6 }],
  });
  await visits(1, { fake: true });
  const waiters = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

  const { disconnecting } = await db.transaction(async (transaction) => {
    // This holds the disconnection up once it has deleted the account's figures.
    await db.query('lock table keyword_days', { transaction });
    const disconnecting = user.call('disconnect', { params: { id: connection.id } }).then(() => stack.runDueJobs());
    await expect.poll(() => select(db, waiters)).toHaveLength(1);
    await user.call('getOverview');
    return { disconnecting };
  });
  await disconnecting;
  expect(
    await select(db, 'select from money_days where domain_id = $id and fake_spend_micros + cost_micros > 0', {
      id: domain.id,
    }),
  ).toEqual([]);
});
