import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sendHit } from '../../../dev/support/hits';
import { NO_RULES } from '../../src/accounts/domains/model';
import { HOUR } from '../../src/core/clock';
import { execute } from '../../src/core/db/sql';
import { useStack } from '../support/use-stack';
import { BOUNCE, createSite, READING } from './site';

const stack = await useStack({ now: '2027-03-10T00:00:00Z' });
const user = await stack.addUser();
const CPC = 2_000_000;

/** A site with a Google account on which every click costs two dollars. */
async function pricedSite(settings?) {
  const site = await createSite(stack, user, settings);
  const bind = { ...site.query, id: randomUUID(), now: stack.clock.now() };
  for (const sql of [
    `insert into connections (id, domain_id, platform, status, external_account_id, currency, connected_at)
     values ($id, $domainId, 'google', 'connected', '1234567890', 'USD', $now)`,
    `insert into metric_days (domain_id, platform, day, campaign_id, clicks, impressions, conversions, cost_micros)
     select $domainId::uuid, 'google', date '2027-03-10' + n, '77', 10, 100, 0, ${10 * CPC} from generate_series(0, 20) n`,
  ]) {
    await execute(stack.deps.db, sql, bind);
  }
  return site;
}

const BUYING = { ...READING, converted: true };
const TRAFFIC = [
  ...[BOUNCE, BOUNCE, BOUNCE].map((conduct) => [{ ip: '73.1.2.3', device: 'competitor', traits: 'a' }, conduct]),
  ...[READING, READING, BUYING].map((conduct, host) => [
    { ip: `73.4.5.${host + 1}`, device: 'buyer', traits: 'b' },
    conduct,
  ]),
  ...['c', 'd', 'e'].map((device, host) => [{ ip: `2601:640:1:2::${host + 1}`, device, traits: device }, READING]),
  ...['f', 'g', 'h'].map((device) => [{ ip: '97.230.1.1', device: `on a carrier ${device}`, traits: device }, READING]),
  [{ ip: '146.70.9.9', device: 'on a VPN', traits: 'i' }, BUYING],
  [{ ip: '191.176.1.1', device: 'in Brazil', traits: 'j' }, READING],
  [{ ip: '203.0.113.9', device: 'nowhere', traits: 'k' }, READING],
];

async function visitedSite(settings?) {
  const site = await pricedSite(settings);
  for (const [who, conduct] of TRAFFIC) await site.click(who, conduct);
  return site;
}

describe('a rehearsal', async () => {
  const untouched = await visitedSite();
  const rehearse = (site, policy) => user.call('rehearse', { body: { ...site.query, ...policy } });

  test.each([
    ['a lower threshold', { fraudThreshold: 50 }, 2, 0],
    ['a click limit', { rules: { ...NO_RULES, clickLimit: { clicks: 2, hours: 24 } } }, 3, 1],
    ['countries and VPNs', { rules: { ...NO_RULES, countries: ['US'], vpnIsFake: true } }, 3, 1],
  ])(
    'of %s tells what saving it does to the same traffic, and what undoing it would',
    async (_name, policy, flagged, buyers) => {
      const rehearsal = await rehearse(untouched, policy);
      expect(rehearsal).toEqual({
        adClicks: TRAFFIC.length,
        buyers: 2,
        current: { flaggedClicks: 1, buyersCaught: 0, costs: [{ currency: 'USD', micros: CPC }] },
        proposed: { flaggedClicks: flagged, buyersCaught: buyers, costs: [{ currency: 'USD', micros: flagged * CPC }] },
      });

      const saved = await visitedSite(policy);
      expect((await saved.sessions()).filter(({ fake }) => fake)).toHaveLength(flagged);
      const undone = await rehearse(saved, { fraudThreshold: 70, rules: NO_RULES });
      expect([undone.current, undone.proposed]).toEqual([rehearsal.proposed, rehearsal.current]);
    },
  );

  test('counts a buyer once, also one who came back directly to buy, and no spammer', async () => {
    const site = await pricedSite();
    const shopper = { ip: '73.4.5.6', device: 'shopper', traits: 'a' };
    for (let click = 0; click < 5; click++) await site.click(shopper, READING);
    stack.clock.advance(48 * HOUR);
    await sendHit(stack.url, site.domain, shopper);
    await sendHit(stack.url, site.domain, { ...shopper, type: 'conversion' });
    const conversion = { lead: { name: 'test test', email: 'promo@mailinator.com' } };
    await site.click({ ip: '73.9.9.9', device: 'spammer' }, { ...BUYING, conversion });

    expect(await rehearse(site, { rules: { ...NO_RULES, clickLimit: { clicks: 3, hours: 24 } } })).toMatchObject({
      buyers: 1,
      current: { buyersCaught: 0 },
      proposed: { flaggedClicks: 2, buyersCaught: 1 },
    });
  });

  test('has no cost without an ad account', async () => {
    const site = await createSite(stack, user);
    await site.botClick('203.0.113.9');
    expect((await rehearse(site, {})).proposed).toEqual({ flaggedClicks: 1, buyersCaught: 0, costs: [] });
  });
});
