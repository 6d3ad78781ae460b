import { addDays } from '@clickweir/contract';
import fc from 'fast-check';
import { range, sumBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { DAY, shift } from '../../src/core/clock';
import { addSessions, session } from '../rollups/store-sessions';
import { dollars, FIRST_DAY, pricedAccount, useMoneyStack } from './site';

const stack = await useMoneyStack();

const addFakes = ({ domainId }, campaignIds: (string | null)[], facts = {}) =>
  addSessions(
    stack.deps,
    campaignIds.map((campaignId) => session(domainId, stack.clock.now(), { fake: true, campaignId, ...facts })),
  );

const spendOf = async (site) => (await site.read('getSavings')).fakeSpend;

async function refundPackOf({ user, domainId }, more = {}) {
  const input = { query: { domainId, ...more } };
  const file = async (route) => (await user.send(route, input)).text();
  const csv = await file('exportRefundClicks');
  const rows = csv.trim().split('\n').length - 1;
  return { ...(await user.call('getRefundPack', input)), csv, rows, page: await file('exportRefundSummary') };
}

test('only the chosen campaigns count, each at its own price', async () => {
  const site = await stack.openSite();
  await addFakes(site, ['1', '1', '2', '2', '2', '2'], { riskScore: 90 });
  expect(await spendOf(site)).toEqual({ clicks: 6, micros: dollars(20.4) });

  await site.user.call('chooseCampaigns', { params: { id: site.connection.id }, body: { campaignIds: ['1'] } });
  const money = { fakeSpendMicros: dollars(20) };
  expect(await spendOf(site)).toEqual({ clicks: 2, micros: dollars(20) });
  expect((await site.read('getDashboard')).totals).toMatchObject(money);
  expect(await site.read('listCampaigns')).toMatchObject({ items: [{ name: 'Dear' }], totals: money });
  expect((await site.user.call('getOverview')).items).toMatchObject([money]);
  expect(await refundPackOf(site)).toMatchObject({ ...money, fakeClicks: 2, rows: 2 });
  const { current } = await site.user.call('rehearse', { body: { domainId: site.domainId } });
  expect(current.costs).toEqual([{ currency: 'USD', micros: dollars(20) }]);
});

test("a known campaign without a CPC that day does not borrow the account's", async () => {
  const site = await stack.openSite();
  site.account.campaigns.push({ id: '3', name: 'Paused' });
  await site.passDays(1);
  await addFakes(site, ['3', null]);
  expect(await site.read('getSavings')).toMatchObject({ fakeSpend: { micros: dollars(5.05) }, unpricedClicks: 1 });
});

test("a visitor's clicks cost their own campaign's price", async () => {
  const site = await stack.openSite();
  await site.fakeClicks(3, '203.0.113.7', { campaignId: '2' });
  const query = { domainId: site.domainId };
  const [{ id }] = (await site.user.call('listVisitors', { query })).items;
  const { clickCost } = await site.user.call('getVisitor', { params: { id }, query });
  expect(clickCost).toEqual({ micros: dollars(0.3), currency: 'USD' });
});

test('clicks stay with the account that they came under', async () => {
  const [usd, jpy] = ['USD', 'JPY'].map((currency) => stack.google.addAccount({ ...pricedAccount(), currency }));
  jpy.campaigns[0].name = 'Tokyo';
  jpy.campaignDays.forEach((day) => (day.costMicros *= 100));
  const site = await stack.openSite({ account: usd, person: stack.google.addPerson({ accounts: [usd, jpy] }) });
  async function switchTo({ id }) {
    await stack.wait();
    await site.user.call('chooseAdAccount', { params: { id: site.connection.id }, body: { externalAccountId: id } });
    await stack.wait();
  }
  await addFakes(site, [...Array(15).fill('1'), '2']);
  await site.user.call('chooseCampaigns', { params: { id: site.connection.id }, body: { campaignIds: ['1'] } });
  await switchTo(jpy);
  await addFakes(site, ['1', null]);

  expect(await spendOf(site)).toEqual({ clicks: 2, micros: dollars(1505) });
  expect(await refundPackOf(site)).toMatchObject({ customerId: jpy.id, currency: 'JPY', fakeClicks: 2, rows: 2 });
  const former = await refundPackOf(site, { customerId: usd.id });
  expect(former).toMatchObject({
    customerId: usd.id,
    currency: 'USD',
    fakeClicks: 15,
    rows: 15,
    fakeSpendMicros: dollars(150),
  });
  expect(former.page).toContain(`${usd.id.slice(3, 6)}-${usd.id.slice(6)}`);
  expect(former.page).toContain('<td>Dear (1)</td><td>15</td><td>$150.00</td>');
  expect(former.csv).toContain(',Dear,');

  await switchTo(usd);
  expect(await refundPackOf(site)).toMatchObject({ fakeClicks: 16, rows: 16, fakeSpendMicros: dollars(150.1) });
  expect((await site.user.call('getOverview')).items).toMatchObject([{ fakeSpendMicros: dollars(150.1) }]);

  await site.user.call('disconnect', { params: { id: site.connection.id } });
  await stack.wait();
  expect(await refundPackOf(site, { customerId: jpy.id })).toMatchObject({ rows: 2, fakeSpendMicros: null });
});

test("made-up campaign ids crowd out none of the account's own, even one that is known only later", async () => {
  const site = await stack.openSite();
  await addFakes(site, range(5000, 7000).map(String), { fake: false });
  await spendOf(site);
  await addFakes(site, [...Array(50).fill('1'), '3']);
  expect(await spendOf(site)).toEqual({ clicks: 51, micros: dollars(500 + 5.05) });

  site.account.campaigns.push({ id: '3', name: 'New' });
  site.account.campaignDays.push({ campaignId: '3', date: FIRST_DAY, clicks: 1, costMicros: dollars(70) });
  await site.refresh();
  expect(await spendOf(site)).toEqual({ clicks: 51, micros: dollars(570) });
});

test("a blocked device's clicks are listed and claimed apart, and Microsoft's are listed only", async () => {
  const site = await stack.openSite();
  await site.fakeClicks(1, '203.0.113.1', { device: 'bot' });
  const [{ deviceFingerprint: value }] = (await site.user.call('listVisitors', { query: { domainId: site.domainId } }))
    .items;
  await site.user.call('createBlock', { body: { domainId: site.domainId, kind: 'device', value } });
  for (const ip of ['73.1.1.1', '73.2.2.2', '73.3.3.3']) await site.fakeClicks(1, ip, { device: 'bot' });
  await site.fakeClicks(1, '73.4.4.4', { url: '/?msclkid=abc&utm_source=google&utm_medium=cpc&campaignid=1' });

  const { items, totals } = await site.read('listClicks', 'today', { verdict: 'fake' });
  expect(totals).toMatchObject({ adClicks: 2, fakeClicks: 2, deniedClicks: 3 });
  expect(items.map(({ platform, denied }) => (denied ? 'denied' : platform))).toEqual([
    'microsoft',
    'denied',
    'denied',
    'denied',
    'google',
  ]);
  const pack = await refundPackOf(site);
  expect(pack).toMatchObject({ adClicks: 1, fakeClicks: 1, deniedClicks: 3, deniedMicros: dollars(30), rows: 4 });
  expect(pack.page).toContain('73.3.3.3');
  expect(pack.page).not.toContain('73.4.4.4');
  expect(await spendOf(site)).toEqual({ clicks: 1, micros: dollars(10) });
});

test('every fake click is saved or spent, and the working adds up to what each screen shows', async () => {
  const click = fc.record({
    age: fc.nat(8),
    campaignId: fc.constantFrom('1', '2', '999', null),
    fake: fc.boolean(),
    excluded: fc.boolean(),
    confirmed: fc.boolean(),
  });
  const holds = fc.asyncProperty(fc.array(click, { minLength: 30, maxLength: 60 }), async (clicks) => {
    const site = await stack.openSite();
    const rows = clicks.map(({ age, ...facts }) => session(site.domainId, shift(stack.clock.now(), -age * DAY), facts));
    await addSessions(stack.deps, rows);

    const { savings, fakeSpend, working, period } = await site.read('getSavings', '7d');
    const fakes = clicks.filter(({ fake, age }) => fake && addDays(period.to, -age) >= period.from);
    expect(savings.clicks).toBe(fakes.filter(({ excluded, confirmed }) => excluded && !confirmed).length);
    expect(savings.clicks + fakeSpend.clicks).toBe(fakes.length);

    const days = working.flatMap((line) => line.days);
    const money = {
      savingsMicros: sumBy(days, (day) => day.seenClicks * day.cpcMicros),
      fakeSpendMicros: sumBy(days, (day) => day.spentClicks * day.cpcMicros),
    };
    expect(money).toEqual({ savingsMicros: savings.micros, fakeSpendMicros: fakeSpend.micros });
    for (const route of ['getDashboard', 'listCampaigns'])
      expect((await site.read(route, '7d')).totals).toMatchObject(money);
    expect((await site.user.call('getOverview')).items).toMatchObject([money]);
  });
  await fc.assert(holds, { numRuns: 4 });
});
