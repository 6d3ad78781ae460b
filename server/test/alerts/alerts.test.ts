import type { NotificationKind } from '@clickweir/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import type { SignedInUser } from '../../../dev/support/installation';
import { DAY, HOUR } from '../../src/core/clock';
import { pause } from '../../src/platforms/google/quota';
import { findSpike } from '../../src/reporting/alerts/fraud-spike';
import { openShop } from '../figures/shop';
import { useStack } from '../support/use-stack';

const NOW = '2027-03-10T15:00:00Z';
const stack = await useStack({ now: NOW });
const { clock } = stack;
beforeEach(() => clock.set(NOW));

/** Moves the clock, has the alerts checked, and gives the texts of all that the user has had of one kind. */
async function toldAfter(milliseconds: number, user: SignedInUser, wanted: NotificationKind) {
  clock.advance(milliseconds);
  await Promise.all([stack.runJob('checkAlerts'), stack.runJob('checkAlerts')]);
  const { items } = await user.call('listNotifications');
  return items.filter(({ kind }) => kind === wanted).map(({ body }) => body);
}

const troublesOf = async (user: SignedInUser) => (await user.call('getOverview')).items[0]!.troubles;

describe("a spike's alert", () => {
  const bot = { fake: true, reasons: [{ code: 'headless' as const, points: 75, params: {} }] };

  it('names what drove it, and not what is always there', async () => {
    const { user, visits, connect } = await openShop(stack);
    await connect({ campaigns: [{ id: '2', name: 'Display' }] });
    const always = { fake: true, placement: 'always-bad.example' };
    await Promise.all([visits(400, {}, '2027-03-01'), visits(100, always, '2027-03-01')]);
    await Promise.all([visits(40), visits(10, always)]);
    await visits(40, { ...bot, placement: 'games.example', campaignId: '2', country: 'VN' });

    const [told] = await toldAfter(0, user, 'fraudSpike');
    expect(told).toMatch(
      /from the placement “games.example”, the campaign “Display”, and the country Vietnam. Main sign: \w/,
    );
    await user.call('updateMe', { body: { locale: 'pt-BR' } });
    expect(await toldAfter(0, user, 'fraudSpike')).toEqual([
      expect.stringContaining('da campanha “Display” e do país Vietnã'),
    ]);
  });

  it('names no source when none stands out', async () => {
    const { user, visits } = await openShop(stack);
    await visits(100, {}, '2027-03-01');
    for (const placement of ['a.example', 'b.example', 'c.example']) await visits(10, { ...bot, placement });
    expect(await toldAfter(0, user, 'fraudSpike')).toEqual([expect.stringMatching(/is 0\.0%\. Main sign/)]);
  });
});

describe('an alert fires once for an episode', () => {
  it('of a tracker gone quiet while Google reports clicks', async () => {
    const trackedFor = async (milliseconds: number, clicks: number) => {
      clock.set(NOW);
      clock.advance(-milliseconds);
      const shop = await openShop(stack);
      await sendClick(stack.url, shop.domain);
      clock.set(NOW);
      await sendClick(stack.url, shop.domain, { ip: '203.0.113.11' });
      const campaignDays = [{ campaignId: '1', date: '2027-03-10', clicks }];
      await shop.connect({ campaigns: [{ id: '1', name: 'Brand' }], campaignDays });
      return shop;
    };
    const { user, domain } = await trackedFor(DAY, 41);
    const [quiet, installedToday] = [await trackedFor(DAY, 5), await trackedFor(0, 41)];

    expect(await toldAfter(HOUR, user, 'trackerQuiet')).toEqual([]);
    expect(await toldAfter(2 * HOUR, user, 'trackerQuiet')).toEqual([expect.stringContaining('40 clicks')]);
    expect(await toldAfter(HOUR, user, 'trackerQuiet')).toHaveLength(1);
    expect(await troublesOf(user)).toEqual(['trackerQuiet']);
    expect(await troublesOf(quiet.user)).toEqual([]);
    expect(await troublesOf(installedToday.user)).toEqual([]);

    await sendClick(stack.url, domain, { ip: '203.0.113.10' });
    expect(await toldAfter(2.5 * HOUR, user, 'trackerQuiet')).toHaveLength(1);
    expect(await troublesOf(user)).toEqual([]);
    expect(await toldAfter(HOUR, user, 'trackerQuiet')).toHaveLength(1);
    expect(await troublesOf(user)).toEqual(['trackerQuiet']);
  });

  it("of fraud above the domain's own norm, also across midnight", async () => {
    const { user, visits } = await openShop(stack);
    await visits(475, {}, '2027-03-01');
    await visits(25, { fake: true }, '2027-03-01');
    const attack = () => Promise.all([visits(20), visits(20, { fake: true })]);

    expect(await toldAfter(0, user, 'fraudSpike')).toEqual([]);
    await attack();
    expect(await toldAfter(0, user, 'fraudSpike')).toEqual([expect.stringMatching(/^50\.0% .* 5\.0%/)]);
    expect(await toldAfter(12 * HOUR, user, 'fraudSpike')).toHaveLength(1);
    await attack();
    expect(await toldAfter(0, user, 'fraudSpike')).toHaveLength(1);
    expect(await toldAfter(2 * DAY, user, 'fraudSpike')).toHaveLength(1);
    await attack();
    expect(await toldAfter(0, user, 'fraudSpike')).toHaveLength(2);
  });

  it('of a spent quota, to those whom it holds up', async () => {
    const [{ user, connect }, unconnected] = [await openShop(stack), await openShop(stack)];
    await connect();
    expect(await toldAfter(0, user, 'quotaSpent')).toEqual([]);
    await pause(stack.deps, HOUR);
    expect(await toldAfter(0, user, 'quotaSpent')).toHaveLength(1);
    expect(await toldAfter(2 * HOUR, unconnected.user, 'quotaSpent')).toEqual([]);
    await pause(stack.deps, HOUR);
    expect(await toldAfter(0, user, 'quotaSpent')).toHaveLength(1);
  });
});

it.each([
  ['a rate that is high but usual', [200, 90], [5000, 2000], false],
  ['a handful of fake clicks', [9, 9], [5000, 100], false],
  ['a new domain without a norm', [200, 150], [20, 0], false],
  ['a tiny rate that triples', [100_000, 3000], [900_000, 9000], false],
  ['what chance explains', [45, 10], [500, 50], false],
  ['a first attack', [60, 12], [500, 0], true],
  ['a bad norm turning worse', [200, 180], [5000, 3000], true],
] as const)('judges %s', (_name, today, baseline, isSpike) => {
  const clicks = ([adClicks, fakeClicks]: readonly [number, number]) => ({ adClicks, fakeClicks });
  expect(findSpike(clicks(today), clicks(baseline)) !== null).toBe(isSpike);
});

describe('the weekly digest', () => {
  async function digestsAt(time: string, user: SignedInUser) {
    clock.set(time);
    await stack.runJob('queueDigests');
    await stack.runDueJobs();
    return stack.mail.mails.filter(({ to }) => to === user.user.email);
  }

  it("comes once a week in the user's language, until one click ends it", async () => {
    const { user, domain, visits } = await openShop(stack, { locale: 'pt-BR', timeZone: 'America/Sao_Paulo' });
    const unverified = await openShop(stack);
    await sendFakeClick(stack.url, domain);
    await visits(3, {}, '2027-03-15T02:59:00Z');
    await visits(9, {}, '2027-03-15T03:00:00Z');
    await visits(1, { fake: true }, '2027-03-08T02:59:00Z');

    await digestsAt('2027-03-15T12:07:00Z', user);
    const [mail, ...more] = await digestsAt('2027-03-16T12:07:00Z', user);
    expect(more).toEqual([]);
    expect(await digestsAt('2027-03-16T13:07:00Z', unverified.user)).toEqual([]);
    expect(mail!.subject).toBe('Sua semana no Clickweir: 8 de mar. a 14 de mar.');
    expect(mail!.text).toContain('Cliques em anúncios: 4\nCliques falsos: 1 (25,0%; 100,0% na semana anterior)');

    const header = (name: string) => mail!.headerLines.find(({ key }) => key === name)!.line;
    expect(header('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click');
    const link = /<(.+)>/.exec(header('list-unsubscribe'))![1]!;
    expect(await (await fetch(link)).text()).toContain('<form method="post">');
    expect(await digestsAt('2027-03-22T12:07:00Z', user)).toHaveLength(2);

    const oneClick = { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) };
    expect((await fetch(`${link}x`, oneClick)).status).toBe(404);
    expect(await (await fetch(link, oneClick)).text()).toContain('Inscrição cancelada');
    expect(await digestsAt('2027-03-29T12:07:00Z', user)).toHaveLength(2);
  });
});
