import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { isHeldOut } from '../../src/blocks/auto/sentence';
import { DAY } from '../../src/clock';
import { execute } from '../../src/db/sql';
import { domains, NO_RULES } from '../../src/domains/model';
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
    `insert into connections (id, domain_id, platform, status, provider_user_id, token_sealed, external_account_id, currency, connected_at)
     values ($id, $domainId, 'google', 'connected', 'someone', '', '1234567890', 'USD', $now)`,
    `insert into metric_days (domain_id, platform, day, campaign_id, clicks, impressions, conversions, cost_micros)
     select $domainId::uuid, 'google', date '2027-03-10' + n, '77', 10, 100, 0, ${10 * CPC} from generate_series(0, 20) n`,
  ]) {
    await execute(stack.parts.db, sql, bind);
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

  test('has no cost without an ad account', async () => {
    const site = await createSite(stack, user);
    await site.botClick('203.0.113.9');
    expect((await rehearse(site, {})).proposed).toEqual({ flaggedClicks: 1, buyersCaught: 0, costs: [] });
  });
});

describe('spend avoided', () => {
  const estimate = (site) => user.call('getAvoidedSpend', { query: { ...site.query, range: '14d' } });
  const addresses = Array.from({ length: 250 }, (_, host) => `198.51.100.${host + 1}`);

  test('is not guessed from a few offenders, or without Google to exclude them', async () => {
    const [few, unconnected] = [await pricedSite(), await createSite(stack, user)];
    await few.botClick(addresses[0]);
    await Promise.all(addresses.slice(0, 7).map((ip) => unconnected.botClick(ip)));
    stack.clock.advance(DAY);
    const nothing = { basis: 'too_little_data', clicks: null, spendMicros: null };
    expect([await estimate(few), await estimate(unconnected)]).toMatchObject([nothing, nothing]);
  });

  test('rests on assumptions without the holdout', async () => {
    const site = await pricedSite();
    await Promise.all(addresses.slice(0, 6).map((ip) => site.botClick(ip)));
    stack.clock.advance(2 * DAY);
    expect(await estimate(site)).toMatchObject({
      basis: 'assumed',
      blockedOffenders: 6,
      blockedDays: 12,
      clicks: { low: 0, high: 2 },
      spendMicros: { low: 0, high: 2 * CPC },
      currency: 'USD',
    });

    const revoke = `update connections set status = 'revoked', last_sync_at = $now where domain_id = $domainId`;
    await execute(stack.parts.db, revoke, { ...site.query, now: stack.clock.now() });
    await site.botClick(addresses[6]);
    stack.clock.advance(DAY);
    expect(await estimate(site), 'a block that cannot reach Google').toMatchObject({ blockedOffenders: 6 });
  });

  test('is measured from the offenders that the holdout leaves unblocked', async () => {
    const site = await pricedSite({ holdout: true });
    const draw = { holdout: true, salt: 'fixed' };
    await domains(stack.parts.db).update(draw, { where: { id: site.domain.id } });
    const spared = addresses.filter((ip) => isHeldOut(draw, ip)).slice(0, 5);
    const blocked = addresses.filter((ip) => !isHeldOut(draw, ip)).slice(0, 10);
    await Promise.all([...spared, ...blocked].map((ip) => site.botClick(ip)));
    for (let day = 0; day < 2; day++) {
      stack.clock.advance(DAY);
      await Promise.all(spared.map((ip) => site.botClick(ip)));
    }

    expect(await site.blocked()).toEqual(blocked.sort());
    const { clicks, ...working } = await estimate(site);
    expect(working).toMatchObject({ basis: 'measured', blockedOffenders: 10, heldOutOffenders: 5, heldOutReturns: 10 });
    // Each spared offender came back twice, so the ten blocked ones would have clicked 20 times.
    expect(clicks).toEqual({ low: 6, high: 58 });

    // With the switch off their returns are not counted, so their days must not be either.
    await site.change({ holdout: false });
    await stack.runJob('expireHistory');
    stack.clock.advance(2 * DAY);
    expect((await estimate(site)).clicks).toEqual({ low: 12, high: 116 });

    // Half of the measured days now lie over a month back, and the rate stays the same.
    stack.clock.advance(27 * DAY);
    const { blockedDays, clicks: later } = await estimate(site);
    expect(later.high / blockedDays).toBeCloseTo(58 / 20, 1);
  });
});
