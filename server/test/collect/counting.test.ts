import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { sumBy, times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { CHROME, IPHONE } from '../../../dev/support/hits';
import { DAY, MINUTE, SECOND } from '../../src/core/clock';
import { ingest } from '../../src/protection/collect/ingest';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const { clock } = stack;
const user = await stack.addUser();
const newSite = () => addSite(stack, user);

describe('ad clicks', () => {
  test('a gclid loaded five times, then from a second address, is one ad click and no block', async () => {
    const site = await newSite();
    for (let load = 0; load < 5; load += 1) await site.send({ url: '/?gclid=A' });
    clock.advance(2 * DAY);
    await site.send({ url: '/?gclid=A', ip: '198.51.100.7' });
    expect(await site.sessions()).toMatchObject([
      { adClick: true, gclid: 'A', pageViews: 5, fake: false },
      { adClick: false, gclid: null, pageViews: 1 },
    ]);
    expect(await site.blocks()).toEqual([]);
  });

  test('each click id starts a session, keeps its case, and counts for each domain', async () => {
    const [site, other] = [await newSite(), await newSite()];
    await Promise.all([
      site.send({ url: '/?gclid=A' }),
      site.send({ url: '/?gclid=a' }),
      other.send({ url: '/?gclid=A' }),
    ]);
    expect(await site.visitors()).toMatchObject([{ sessionCount: 2, adClicks: 2 }]);
    expect(await other.clicks()).toHaveLength(1);
  });

  test('a new gclid counts when a consent banner reloaded the page before the tracker ran', async () => {
    const site = await newSite();
    await site.click({ navigation: 'reload' });
    expect(await site.clicks()).toHaveLength(1);
  });

  test('an fbclid alone is a visit, and with a paid medium it is one Meta click', async () => {
    const site = await newSite();
    await site.send({ url: '/?fbclid=x' });
    expect(await site.sessions()).toMatchObject([{ adClick: false, fbclid: 'x', platform: null }]);

    const url = '/?fbclid=y&utm_source=ig&utm_medium=paid_social&utm_id=120210000000000001';
    await site.send({ url });
    await site.send({ url, ip: '198.51.100.7' });
    expect(await site.clicks()).toMatchObject([{ platform: 'meta', campaignId: '120210000000000001' }]);
  });

  test.each(['/?gbraid=x', '/?utm_source=google&utm_medium=cpc'])(
    '%s is an ad click with no penalty, and still one after five reloads',
    async (url) => {
      const site = await newSite();
      for (let load = 0; load < 6; load += 1) await site.send({ url });
      expect(await site.sessions()).toMatchObject([{ adClick: true, platform: 'google', riskScore: 0, pageViews: 6 }]);
    },
  );

  test.each([{ traits: 'second screen' }, { device: 'made anew' }])(
    'a reload with %j stays in its visit',
    async (change) => {
      const site = await newSite();
      const landing = { url: '/?utm_source=google&utm_medium=cpc', device: 'laptop', traits: 'first screen' };
      await site.send(landing);
      await site.send({ ...landing, ...change, navigation: 'reload' });
      expect(await site.sessions()).toMatchObject([{ adClick: true, pageViews: 2 }]);
    },
  );

  test('identical phones at one address each keep their own reloads', async () => {
    const site = await newSite();
    const landing = { url: '/?utm_source=google&utm_medium=cpc', traits: 'model' };
    for (const navigation of ['navigate', 'reload'] as const)
      for (const device of ['one', 'other']) await site.send({ ...landing, device, navigation });
    expect(await site.sessions()).toMatchObject([{ pageViews: 2 }, { pageViews: 2 }]);
  });

  test('without a click id a device lands once in 30 minutes, and never by reload or Back', async () => {
    const site = await newSite();
    const landing = { url: '/?wbraid=x', device: 'phone' };
    await site.send(landing);
    clock.advance(29 * MINUTE);
    await site.send({ ...landing, ip: '198.51.100.7' });
    clock.advance(2 * MINUTE);
    for (const navigation of ['reload', 'back_forward', 'route'] as const) await site.send({ ...landing, navigation });
    expect(await site.clicks()).toHaveLength(1);

    await site.send(landing);
    await site.send({ ...landing, device: 'another phone' });
    expect(await site.clicks()).toHaveLength(3);
  });

  test.each([
    ['50%', '50%'],
    ['promo%E7%E3o', 'promoo'],
    ['a%00b', 'ab'],
    ['+Promo%C3%A7%C3%A3o++de%0Aver%C3%A3o', 'promoção de verão'],
    ['%7Bkeyword%7D', null],
  ])('utm_term=%s keeps the click, with clean text', async (typed, keyword) => {
    const site = await newSite();
    await site.send({ url: `/?gclid=A&utm_term=${typed}` });
    expect(await site.clicks()).toMatchObject([{ keyword }]);
  });

  test('a router that drops the gclid and moves on gives two page views and one click', async () => {
    const site = await newSite();
    const previous = await site.click();
    await site.send({ url: '/b', navigation: 'route', previous, ip: '198.51.100.7' });
    expect(await site.sessions()).toMatchObject([{ adClick: true, pageViews: 2, landingPath: '/' }]);
  });

  test('a verified crawler, a prefetch and a framed page leave nothing, and a pretended crawler counts', async () => {
    const site = await newSite();
    const userAgent = 'AdsBot-Google (+http://www.google.com/adsbot.html)';
    await site.click({ userAgent, ip: '66.249.90.65' });
    await site.click({ headers: { 'Sec-Purpose': 'prefetch;prerender' } });
    await site.fakeClick({ framed: true });
    expect(await site.sessions()).toEqual([]);
    await site.click({ userAgent });
    expect(await site.clicks()).toHaveLength(1);
  });

  test('only the path, the campaign parameters and the host of the referrer are kept', async () => {
    const site = await newSite();
    await site.send({
      url: '/cal%C3%A7ados?email=secret&gclid=A&utm_source=Google&utm_campaign=Winter#secret',
      referrer: 'https://www.google.com/search?q=secret',
    });
    const sessions = await site.sessions();
    expect(sessions).toMatchObject([
      { landingPath: '/calçados', referrer: 'google.com', utmSource: 'google', utmCampaign: 'Winter' },
    ]);
    expect(JSON.stringify(sessions)).not.toContain('secret');
  });
});

describe('visitors and sessions', () => {
  test('20 identical iPhones on 20 addresses are 20 visitors, none fake', async () => {
    const site = await newSite();
    const iphone = { userAgent: IPHONE, traits: 'same model' };
    await Promise.all(times(20, (n) => site.click({ ...iphone, ip: `198.51.100.${n + 1}`, device: `phone ${n}` })));
    const visitors = await site.visitors();
    expect(new Set(visitors.map(({ deviceFingerprint }) => deviceFingerprint)).size).toBe(20);
    expect(visitors[0]).toMatchObject({ deviceType: 'mobile', browser: 'Safari', os: 'iOS' });
    expect(await site.totals()).toMatchObject({ adClicks: 20, fakeClicks: 0 });
  });

  test('a device keeps its fingerprint across addresses, and has another on each domain', async () => {
    const [site, other] = [await newSite(), await newSite()];
    const device = { device: 'laptop', traits: 'model' };
    await Promise.all([site.send(device), site.send({ ...device, ip: '198.51.100.7' }), other.send(device)]);
    const [home, away] = await site.visitors();
    expect(away!.deviceFingerprint).toBe(home!.deviceFingerprint);
    expect((await other.visitors())[0]!.deviceFingerprint).not.toBe(home!.deviceFingerprint);
  });

  test('Safari on Private Relay is a relay only, with a low score', async () => {
    const site = await newSite();
    await site.click({ userAgent: IPHONE, ip: '172.225.6.10' });
    const [visitor] = await site.visitors();
    expect(visitor!.flags).toMatchObject({ relay: true, hosting: false, vpn: false });
    expect(visitor!.riskScore).toBeLessThan(25);
  });

  test('one click from a VPN with 40 seconds of reading has the flag, and a score under 50', async () => {
    const site = await newSite();
    const vpn = { ip: '185.213.154.70' };
    await site.send({ ...vpn, type: 'engagement', view: await site.click(vpn), seconds: 40, interactions: 6 });
    const [visitor] = await site.visitors();
    expect(visitor).toMatchObject({ flags: { vpn: true }, durationSec: 40 });
    expect(visitor!.riskScore).toBeLessThan(50);
  });

  test('a session ends after 30 idle minutes, and one without a closing hit has no duration', async () => {
    const site = await newSite();
    for (const pause of [0, 29, 29, 30]) {
      clock.advance(pause * MINUTE);
      await site.send();
    }
    expect(await site.sessions()).toMatchObject([{ pageViews: 3, durationSec: null }, { pageViews: 1 }]);
  });

  test('a later hit that names no view adds to the visit, and adds no page or click', async () => {
    const site = await newSite();
    await site.click();
    await site.click({ type: 'conversion', seconds: 12 });
    expect(await site.sessions()).toMatchObject([{ pageViews: 1, durationSec: 12, converted: true }]);
  });

  test('consent joins the visit to its device, with one click and one visitor', async () => {
    const site = await newSite();
    const device = { device: 'laptop', traits: 'model' };
    for (const visit of [1, 2]) {
      clock.advance(DAY);
      const view = await site.send({ url: '/?gbraid=x' });
      clock.advance(5 * SECOND);
      await site.send({ url: '/?gbraid=x', type: 'engagement', view, ...device });
      await site.send({ url: '/?gbraid=x', ...device });
      await site.send({ type: 'engagement', view: await site.send({ url: '/cart' }), ...device });
      expect(await site.visitors()).toMatchObject([{ sessionCount: visit, adClicks: visit, pageViews: 3 * visit }]);
    }
  });

  test("a visit's hits give the same figures in any order, with any resends and in any batches", async () => {
    const site = await newSite();
    const origin = `https://${site.domain.hostname}`;
    const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 1, 2, 3, 4], { minLength: 10 });
    await fc.assert(
      fc.asyncProperty(orders, fc.nat(9), async (order, cut) => {
        const [first, second, device] = times(3, () => randomUUID());
        const landing = { url: `${origin}/?gclid=${first}` };
        const cart = { url: `${origin}/cart`, previous: first, navigation: 'route' };
        const hits = [
          { ...landing, id: first, type: 'view' },
          { ...landing, id: randomUUID(), view: first, type: 'engagement', seconds: 5, interactions: 1 },
          { ...landing, id: randomUUID(), view: first, type: 'engagement', seconds: 20, interactions: 4 },
          { ...cart, id: second, type: 'view' },
          { ...cart, id: randomUUID(), view: second, type: 'conversion', seconds: 7, interactions: 2 },
        ];
        const arrivals = order.map((index) => ({
          hit: { site: site.domain.siteKey, device, ...hits[index] },
          ip: '203.0.113.9',
          headers: { origin, 'user-agent': CHROME },
          at: clock.now(),
        }));
        await ingest(stack.deps, arrivals.slice(0, cut));
        const [result] = await ingest(stack.deps, arrivals.slice(cut));
        const visitor = await site.visitor(result!.session!.visitorId);
        expect(visitor).toMatchObject({ adClicks: 1, pageViews: 2, durationSec: 27 });
        expect(sumBy(visitor.sessions, 'durationSec')).toBe(27);
      }),
      { numRuns: 15 },
    );
  });
});
