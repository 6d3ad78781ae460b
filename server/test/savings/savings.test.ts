import { map, range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { domains } from '../../src/accounts/domains/model';
import { DAY } from '../../src/core/clock';
import { isHeldOut } from '../../src/protection/blocks/auto/block-duration';
import { dollars, FIRST_DAY, useMoneyStack } from './site';

const stack = await useMoneyStack();
const BOT = '203.0.113.7';

const savingsOf = async (site, name?) => (await site.read('getSavings', name)).savings;

describe('a fake click from a blocked address', () => {
  test("is saved once the block is on Google's list, and spent if the click report has it", async () => {
    const site = await stack.openSite();
    await site.fakeClicks(2, BOT);
    await stack.wait();
    const gclid = await site.fakeClicks(3, BOT);
    expect(await site.read('getSavings')).toMatchObject({
      savings: { clicks: 3, expectedClicks: 0, micros: dollars(30) },
      fakeSpend: { clicks: 2, micros: dollars(20) },
    });

    site.account.clicks.push({ campaignId: '1', date: FIRST_DAY, gclid });
    await site.refresh();
    const money = { savingsMicros: dollars(20), fakeSpendMicros: dollars(30) };
    expect((await site.read('getDashboard')).totals).toMatchObject(money);
    expect((await site.user.call('getOverview')).items).toMatchObject([money]);
  });

  test('is spent, and nothing is expected, while the block cannot reach Google', async () => {
    const site = await stack.openSite();
    stack.google.faults.push({ on: 'mutate', answer: 'internalError.INTERNAL_ERROR' });
    await site.fakeClicks(3, BOT);
    await stack.wait();
    await site.passDays(3);
    expect(await site.read('getSavings')).toMatchObject({
      savings: { clicks: 0, micros: 0 },
      fakeSpend: { clicks: 3 },
    });
    expect(await site.read('getAvoidedSpend')).toMatchObject({ basis: 'too_little_data', blockedOffenders: 0 });
  });
});

describe('an excluded offender', () => {
  /** It clicks twice a day for three days, and is then blocked by hand. */
  async function siteWithOffender() {
    const site = await stack.openSite();
    await site.change({ autoBlock: false });
    for (const days of [0, 1, 1]) {
      stack.clock.advance(days * DAY);
      await site.fakeClicks(2, BOT);
    }
    const block = await site.block(BOT);
    await stack.wait();
    return { ...site, unblock: () => site.unblock(block).then(() => stack.wait()) };
  }

  test('is expected to click as often again, from the next day on and at its own pace', async () => {
    const site = await siteWithOffender();
    expect(await savingsOf(site)).toMatchObject({ clicks: 0 });
    stack.clock.advance(DAY);
    expect(await savingsOf(site, 'today'), 'before any job has run').toEqual({
      clicks: 2,
      expectedClicks: 2,
      micros: null,
    });

    await site.passDays(3);
    const { days, savings } = await site.read('getDashboard', '7d');
    expect(map(days, 'savingsMicros')).toEqual([0, 0, 0, 20, 20, 20, 0].map(dollars));
    expect(savings).toEqual({ clicks: 6, expectedClicks: 6, micros: dollars(60) });
    expect((await site.user.call('getOverview')).items).toMatchObject([{ savingsMicros: dollars(60) }]);

    const avoided = await site.read('getAvoidedSpend');
    expect(avoided).toMatchObject({ basis: 'assumed', clicks: { low: 3, high: 7 }, spendMicros: { low: dollars(30) } });
    expect(avoided.offenders).toMatchObject([{ value: BOT, clicksBefore: 6, daysBefore: 3, expectedClicks: 6 }]);
  });

  test('is expected less often for each click that arrives', async () => {
    const site = await siteWithOffender();
    await site.passDays(4);
    await site.fakeClicks(2, BOT);
    expect(await savingsOf(site)).toEqual({ clicks: 6, expectedClicks: 4, micros: dollars(60) });
    expect((await site.user.call('getOverview')).items).toMatchObject([{ savingsMicros: dollars(60) }]);
  });

  test('counts until it is unblocked, and not anew when it is blocked again', async () => {
    const site = await siteWithOffender();
    await site.passDays(1);
    await site.unblock();
    await site.passDays(1);
    await site.block(BOT);
    await stack.wait();
    await site.passDays(9);
    expect(await savingsOf(site)).toMatchObject({ expectedClicks: 2 });
  });

  test("counts for no day that began with its entry missing from Google's list", async () => {
    const site = await siteWithOffender();
    site.account.removeExclusion(BOT);
    stack.google.faults.push({ on: 'mutate', answer: 'internalError.INTERNAL_ERROR' });
    await site.refresh(DAY / 4);
    await site.passDays(1);
    stack.google.faults.length = 0;
    await site.passDays(1);
    await site.passDays(5);
    expect(await savingsOf(site)).toMatchObject({ expectedClicks: 2 });
  });

  test('counts for nothing if it used each address once', async () => {
    const site = await stack.openSite();
    for (const ip of ['203.0.113.1', '198.51.100.1', '192.0.2.1']) {
      await site.fakeClicks(1, ip, { device: 'rotating' });
      await stack.wait();
    }
    await site.fakeClicks(1, '73.1.2.3', { device: 'staying', campaignId: '2' });
    await stack.wait();
    await site.passDays(2);
    expect(site.account.exclusions).toHaveLength(4);
    expect(await savingsOf(site)).toEqual({ clicks: 1, expectedClicks: 1, micros: dollars(0.1) });
  });
});

describe('with the holdout', () => {
  /** Five spared offenders come back once a day for three days, while the others are on Google's list. */
  async function siteWithHoldout(blockedCount: number) {
    const site = await stack.openSite();
    const draw = { holdout: true, salt: 'fixed' };
    await domains(stack.deps.db).update(draw, { where: { id: site.domainId } });
    const addresses = range(1, 250).map((host) => `198.51.100.${host}`);
    const spared = addresses.filter((ip) => isHeldOut(draw, ip)).slice(0, 5);
    const blocked = addresses.filter((ip) => !isHeldOut(draw, ip)).slice(0, blockedCount);
    for (const ip of [...blocked, ...spared]) await site.fakeClicks(1, ip);
    await stack.wait();
    for (let day = 0; day < 3; day++) {
      stack.clock.advance(DAY);
      for (const ip of spared) await site.fakeClicks(1, ip);
    }
    await site.refresh();
    expect(site.account.excluded().sort()).toEqual(blocked.sort());
    return { ...site, spared };
  }

  test("the measured rate's low end takes the place of the assumption", async () => {
    const site = await siteWithHoldout(20);
    expect(await site.read('getAvoidedSpend')).toMatchObject({
      basis: 'measured',
      heldOutOffenders: 5,
      heldOutReturns: 15,
      returnsPerDay: expect.closeTo(0.32),
      countedDays: 60,
      clicks: { low: 19, high: 173 },
    });
    expect(await savingsOf(site)).toEqual({ clicks: 19, expectedClicks: 19, micros: dollars(190) });

    await site.change({ holdout: false });
    await stack.wait();
    expect(await savingsOf(site)).toMatchObject({ expectedClicks: 20 });
  });

  test('one busy offender in the sample does not raise Savings', async () => {
    const site = await siteWithHoldout(3);
    await site.fakeClicks(20, site.spared[0]);
    await site.refresh();
    expect((await savingsOf(site)).clicks).toBeLessThanOrEqual(3);
  });

  test('a third of a click a day adds up', async () => {
    expect(await savingsOf(await siteWithHoldout(1))).toMatchObject({ expectedClicks: 1 });
  });
});
