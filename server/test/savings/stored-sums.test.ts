import { addDays, dayOf } from '@clickweir/contract';
import fc from 'fast-check';
import { map, pick, range, sortBy, sumBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, shift } from '../../src/core/clock';
import { storedSumsSchema } from '../../src/core/db/migrations/33-stored-sums';
import { execute } from '../../src/core/db/sql';
import { exclusionPeriods } from '../../src/protection/blocks/exclusion-periods';
import { DAY_SUMS } from '../../src/protection/rollups/campaign-days';
import { flushTotals } from '../../src/protection/rollups/flush';
import { findAccountScope, moneyOf, readDaySums, readStoredDaySums } from '../../src/reporting/figures/account-figures';
import { readCampaigns } from '../../src/reporting/figures/campaigns';
import { addSessions, changeSessions, session } from '../rollups/store-sessions';
import { FIRST_DAY, pricedAccount, useMoneyStack } from './site';

const stack = await useMoneyStack();
const { deps, clock } = stack;
const span = { from: addDays(FIRST_DAY, -18), to: FIRST_DAY };

const anyFacts = fc.record({
  campaignId: fc.constantFrom('1', '2', '3', null),
  fake: fc.boolean(),
  excluded: fc.boolean(),
  guarded: fc.boolean(),
  denied: fc.constantFrom(false, false, false, true),
});

test('the stored money equals a recount after each thing that changes it, and after the upgrade', async () => {
  const accounts = [1, 2].map(() => stack.google.addAccount(pricedAccount()));
  const [account, other] = accounts;
  const site = await stack.openSite({ account, person: stack.google.addPerson({ accounts }) });
  const { domainId, user } = site;
  const params = { id: site.connection.id };
  const clicks = [];

  async function expectRecount(after: string) {
    await flushTotals(deps, domainId);
    const scope = await findAccountScope(deps, domainId, 'google');
    const inUse = (days) =>
      sortBy(days, 'day')
        .map((day) => [day.day, pick(day, Object.keys(DAY_SUMS))])
        .filter(([, sums]) => Object.values(sums).some(Boolean));
    const recounted = inUse(await readDaySums(deps, scope, span));
    expect(inUse(await readStoredDaySums(deps, domainId, 'google', span)), after).toEqual(recounted);

    const { working } = await user.call('getSavings', { query: { domainId, ...span } });
    const campaigns = (await readCampaigns(deps, scope, span))
      .filter(({ sums }) => sums.fakeSpendClicks + sums.savingsClicks > 0)
      .map(({ campaign, sums }) => ({ ...campaign, ...moneyOf(sums, true) }));
    const amounts = (lines) =>
      sortBy(lines, 'externalId').map(({ externalId, savings, fakeSpend }) =>
        [savings, fakeSpend].map((money) => ({ ...money, externalId, micros: money.micros ?? 0 })),
      );
    expect(amounts(working), after).toEqual(amounts(campaigns));
  }

  const steps = {
    async 'new clicks'() {
      const drawn = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(0, 0, 1, 17), anyFacts)), {
        numRuns: 30,
        seed: clicks.length,
      });
      const added = drawn.map(([daysAgo, facts]) => session(domainId, shift(clock.now(), -daysAgo * DAY), facts));
      clicks.push(...added);
      await addSessions(deps, added);
    },
    async 'one changed fact'() {
      for (const fact of ['guarded', 'excluded', 'fake', 'denied']) {
        const index = clicks.findLastIndex(({ fake, denied }) => !denied && fake === (fact !== 'denied'));
        const before = clicks[index];
        await changeSessions(deps, [{ before, after: (clicks[index] = { ...before, [fact]: !before[fact] }) }]);
        await expectRecount(fact);
      }
    },
    async 'an excluded offender'() {
      const at = shift(clock.now(), -5 * DAY);
      const times = { listedAt: at, blockedAt: at, firstClickAt: shift(at, -DAY), endedAt: shift(at, 3 * DAY) };
      const offender = { network: '45.0.0.1', clicksBefore: 6, campaignId: '1', rotating: false, arrived: 0 };
      await exclusionPeriods(deps.db).create({ domainId, ...times, ...offender });
      await stack.runJob('updateSavings', { domainId });
    },
    'a campaign that the account had not listed'() {
      account.campaigns.push({ id: '3', name: 'New' });
      return site.refresh();
    },
    'a choice of campaigns': () => user.call('chooseCampaigns', { params, body: { campaignIds: ['1'] } }),
    'another account': () => user.call('chooseAdAccount', { params, body: { externalAccountId: other.id } }),
    'its figures': () => stack.wait(),
    'the first account again': () => user.call('chooseAdAccount', { params, body: { externalAccountId: account.id } }),
  };
  const names = Object.keys(steps);
  const [shuffled] = fc.sample(fc.shuffledSubarray(names.slice(0, 5), { minLength: 5 }), 1);
  for (const name of [...names.slice(0, 7), ...shuffled, ...names.slice(6).reverse()]) {
    clock.advance(MINUTE);
    await steps[name]();
    await expectRecount(name);
  }

  for (const table of ['money_days', 'money_lines']) {
    await execute(deps.db, `delete from ${table}`);
    await execute(
      deps.db,
      storedSumsSchema.split(';\n').find((sql) => sql.startsWith(`insert into ${table}`)),
    );
  }
  await expectRecount('the upgrade');
});

test('spend avoided is the same from settled periods as worked out anew, over any dates', async () => {
  const site = await stack.openSite({
    account: stack.google.addAccount({ ...pricedAccount(), timeZone: 'Asia/Kathmandu' }),
  });
  const { domainId, user } = site;
  const hours = (most: number) => fc.nat(most * 4).map((quarters) => (quarters * HOUR) / 4);
  const offender = fc.record({
    network: fc.nat(400).map((number) => `45.0.${number >> 8}.${number & 255}`),
    clicksBefore: fc.nat(9),
    campaignId: fc.constantFrom('1', '2', null),
    rotating: fc.constantFrom(false, false, true),
    arrived: fc.nat(2),
  });
  const anyPeriod = fc
    .tuple(
      offender,
      hours(120 * 24),
      fc.oneof(hours(1), hours(90 * 24)),
      hours(20 * 24),
      fc.oneof(hours(72), hours(40 * 24)),
    )
    .map(([facts, age, waited, clicked, listed]) => {
      const listedAt = shift(clock.now(), -age - 3 * DAY);
      const [blockedAt, end] = [shift(listedAt, -waited), shift(listedAt, listed)];
      const endedAt = end < clock.now() ? end : null;
      return { domainId, ...facts, listedAt, blockedAt, endedAt, firstClickAt: shift(blockedAt, -clicked) };
    });
  // The second half brings back offenders whose one period has been settled.
  const drawn = fc.sample(fc.noBias(anyPeriod), 300);
  for (const half of [drawn.slice(0, 150), drawn.slice(150)]) {
    await exclusionPeriods(deps.db).bulkCreate(half, { ignoreDuplicates: true });
    await stack.runJob('updateSavings', { domainId });
  }
  await user.call('chooseCampaigns', { params: { id: site.connection.id }, body: { campaignIds: ['1'] } });

  const today = dayOf(clock.now(), 'Asia/Kathmandu');
  const spans = fc
    .sample(fc.noBias(fc.tuple(fc.nat(60), fc.nat(70))), 12)
    .map(([ago, length]) => ({ from: addDays(today, -ago - length), to: addDays(today, -ago) }));
  const answers = () =>
    Promise.all(
      [...spans, { range: '30d' }].map((dates) => user.call('getAvoidedSpend', { query: { domainId, ...dates } })),
    );
  const settled = await answers();
  expect(sumBy(settled, 'offenders.length')).toBeGreaterThan(50);

  const [unsettled] = await exclusionPeriods(deps.db).update(
    { settledIn: null },
    { where: { domainId, settledIn: 'Asia/Kathmandu' } },
  );
  expect(unsettled).toBeGreaterThan(50);
  expect(await answers()).toEqual(settled);
});

test("the high estimate keeps an offender's pace, however long ago it was blocked", async () => {
  const site = await stack.openSite();
  const blockedAt = shift(clock.now(), -200 * DAY);
  const times = { blockedAt, listedAt: blockedAt, firstClickAt: shift(blockedAt, -9 * DAY) };
  const offender = { domainId: site.domainId, clicksBefore: 11, rotating: false, arrived: 0, ...times };
  await exclusionPeriods(deps.db).bulkCreate(map(range(5), (number) => ({ ...offender, network: `45.0.0.${number}` })));
  expect((await site.read('getAvoidedSpend', 'yesterday')).clicks).toEqual({ low: 0, high: 5 });
});
