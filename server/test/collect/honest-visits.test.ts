import { range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { HEADLESS_CHROME, IPHONE } from '../../../dev/support/hits';
import { HOUR, MINUTE, SECOND } from '../../src/core/clock';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const { clock } = stack;
const user = await stack.addUser();
const newSite = () => addSite(stack, user);

test.each([
  ['of different kinds', (n: number) => `model ${n}`],
  ['of one kind', () => 'model'],
])('26 devices %s at one address, with no closing hits, stay far from fake', async (_kinds, traitsOf) => {
  const site = await newSite();
  for (const n of range(26)) {
    clock.advance((25 + ((n * n) % 7) * 40) * SECOND);
    await site.click({ device: `device ${n}`, traits: traitsOf(n) });
  }
  expect(Math.max(...(await site.clicks()).map(({ riskScore }) => riskScore))).toBeLessThan(40);
  expect(await site.blocks()).toEqual([]);
});

test.each([
  ['of one kind is a bot that wipes its storage', () => 'model', 1],
  ['of different kinds is a crowd', (n: number) => `model ${n % 5}`, 0],
])('an endless line of devices that never report and are %s', async (_kinds, traitsOf, blocks) => {
  const site = await newSite();
  for (const n of range(45)) {
    clock.advance((25 + ((n * n) % 7) * 40) * SECOND);
    await site.click({ device: `device ${n}`, traits: traitsOf(n) });
  }
  expect(await site.blocks()).toHaveLength(blocks);
});

describe('a conversion from another network', () => {
  const phone = { device: 'phone', traits: 'model' };
  const onWifi = { ...phone, ip: '198.51.100.7', url: '/thanks' };

  test.each([true, false])("converts its device's ad click (on a page of its own: %s)", async (hasView) => {
    const site = await newSite();
    await site.click(phone);
    clock.advance(MINUTE);
    await site.send({ ...onWifi, type: 'conversion', view: hasView ? await site.send(onWifi) : undefined });
    expect(await site.clicks()).toMatchObject([{ converted: true }]);
  });

  test('withdraws the block that rested on that click alone', async () => {
    const site = await newSite();
    const atWork = { ...phone, ip: '3.80.0.10' };
    await site.change({ fraudThreshold: 60 });
    const view = await site.click(atWork);
    await site.send({ ...atWork, type: 'engagement', view, seconds: 5, interactions: 2, closing: true });
    expect(await site.totals()).toMatchObject({ fakeClicks: 1 });
    await site.send({ ...onWifi, type: 'conversion' });
    expect(await site.totals()).toMatchObject({ fakeClicks: 0 });
    expect((await site.blocks()).filter(({ syncState }) => syncState !== 'removing')).toEqual([]);
  });

  test("converts no other device's click, and no visit that has ended", async () => {
    const site = await newSite();
    await site.click(phone);
    await site.send({ ...onWifi, device: 'same model, other owner', type: 'conversion' });
    clock.advance(HOUR);
    await site.send({ ...onWifi, type: 'conversion' });
    expect(await site.clicks()).toMatchObject([{ converted: false }]);
  });
});

describe('a hit from a sandboxed frame', () => {
  const sandboxed = { headers: { Origin: 'null' }, framed: true, type: 'conversion' } as const;

  test('marks the visit under way as converted, and changes nothing else', async () => {
    const site = await newSite();
    await site.click({ device: 'laptop', traits: 'model' });
    clock.advance(MINUTE);
    await site.click({ device: 'phone', traits: 'other model', userAgent: IPHONE });
    const [laptop, phone] = await site.sessions();
    const damning = { browser: { webdriver: true }, seconds: 60, interactions: 0, closing: true };
    await site.click({ ...sandboxed, ...damning, traits: 'model' });
    expect(await site.sessions()).toEqual([{ ...laptop, converted: true }, phone]);
  });

  test('opens no visit, verifies no domain, and is refused unless it is a conversion', async () => {
    const site = await newSite();
    await site.fakeClick(sandboxed);
    expect((await site.post({ ...sandboxed, type: 'engagement' })).status).toBe(403);
    expect(await site.sessions()).toEqual([]);
    expect(await site.reload()).toMatchObject({ verified: false });
  });

  test('adds no points, whatever has happened at that address since', async () => {
    const site = await newSite();
    const idle = { type: 'engagement', seconds: 12, interactions: 0 } as const;
    const view = await site.click({ device: 'first' });
    await site.send({ ...idle, device: 'first', view });
    const [{ riskScore }] = await site.clicks();
    for (const device of ['a', 'b', 'c']) {
      clock.advance(MINUTE);
      await site.send({ ...idle, device, view: await site.click({ device }) });
    }
    await site.send({ ...sandboxed, view });
    expect((await site.clicks())[0]).toMatchObject({ converted: true, riskScore, fake: false });
  });
});

test("Google Translate's copy of the site is the site, and its copy of a stranger's is not", async () => {
  const site = await newSite();
  const name = site.domain.hostname.replaceAll('-', '--').replace('.', '-');
  const statusFrom = async (host: string) => (await site.post({ headers: { Origin: `https://${host}` } })).status;
  for (const own of [name, `www-${name}`]) expect(await statusFrom(`${own}.translate.goog`)).toBe(204);
  for (const other of [`my--${name}`, `my${name}`, `${name}-net`, `other.${name}`]) {
    expect(await statusFrom(`${other}.translate.goog`)).toBe(403);
  }
  expect(await statusFrom(`${name}.translate.goog.other.example`)).toBe(403);
});

describe('a link without a click id', () => {
  const url = '/offer?gbraid=shared';
  const scanner = { url, userAgent: HEADLESS_CHROME };

  test.each([
    ["Microsoft's mail network", '40.94.31.5'],
    ['Proofpoint', '148.163.130.5'],
    ['Azure', '20.98.1.1'],
    ['Amazon', '3.80.0.10'],
  ])('is still one click after a scanner at %s has opened it', async (_network, ip) => {
    const site = await newSite();
    await site.send({ url, userAgent: IPHONE, device: 'phone' });
    clock.advance(2 * HOUR);
    await site.send({ ...scanner, ip });
    expect(await site.totals()).toMatchObject({ adClicks: 1, fakeClicks: 0 });
    expect(await site.blocks()).toEqual([]);
  });

  test("is a server's own click when it comes from a page, or when no person had that link", async () => {
    const site = await newSite();
    await site.send({ url, userAgent: IPHONE });
    await site.send({ ...scanner, ip: '3.80.0.10', referrer: 'https://www.google.com/' });
    for (const ip of ['5.9.0.10', '20.98.1.1']) await site.send({ ...scanner, ip, url: '/offer?gbraid=other' });
    expect(await site.totals()).toMatchObject({ adClicks: 4, fakeClicks: 3 });
  });

  test("is a server's own click when its browser comes back for it, as no scanner does", async () => {
    const site = await newSite();
    await site.send({ url, userAgent: IPHONE });
    for (let visits = 0; visits < 3; visits += 1) {
      clock.advance(HOUR);
      await site.send({ ...scanner, ip: '3.80.0.10', device: 'profile' });
    }
    expect(await site.totals()).toMatchObject({ adClicks: 3, fakeClicks: 2 });
  });

  test('is no second click when the site carries it on to its next page', async () => {
    const site = await newSite();
    await site.send({ url });
    await site.send({ url: `/login?next=${encodeURIComponent(url)}`, referrer: `https://${site.domain.hostname}/` });
    expect(await site.sessions()).toMatchObject([{ adClick: true, pageViews: 2 }]);
  });
});

test("a landing with an msclkid is Microsoft's: counted once, scored and blocked, and not among Google's", async () => {
  const site = await newSite();
  const url = '/?utm_source=google&utm_medium=cpc&utm_term=shoes&utm_id=111&gclid=copied&msclkid=';
  for (const id of ['A', 'A', 'B']) await site.fakeClick({ url: url + id });
  const click = { platform: 'microsoft', fake: true, keyword: 'shoes', gclid: null, campaignId: null };
  expect(await site.clicks()).toMatchObject([click, click]);
  expect(await site.blocks()).toMatchObject([{ value: '203.0.113.9' }]);
  const [visitor] = await site.visitors();
  expect(await site.visitor(visitor!.id)).toMatchObject({ clickCost: null, sessions: [{ platform: 'microsoft' }, {}] });
});
