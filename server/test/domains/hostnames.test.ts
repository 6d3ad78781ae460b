import { MAX_OTHER_HOSTNAMES, MAX_REFUSED_HOSTNAMES } from '@clickweir/contract';
import fc from 'fast-check';
import { chunk, map, times } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { IPHONE, postHit, sendClick, sendHit } from '../../../dev/support/hits';
import { DAY, MINUTE } from '../../src/core/clock';
import { mostCredible } from '../../src/protection/collect/refused-origins/ranking';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const user = await stack.addUser();

async function addShop() {
  const site = await addSite(stack, user);
  const params = { id: site.domain.id };
  const installation = () => user.call('getInstallation', { params });
  return {
    ...site,
    params,
    installation,
    on: (hostname: string) => ({ ...site.domain, hostname }),
    refused: async () => (await installation()).refusedHostnames,
    lastActivity: async () => (await user.call('listActivity', { query: { domainId: params.id } })).items[0],
  };
}

describe('other hostnames', () => {
  it('are taken as typed, and each covers its subdomains until it is removed', async () => {
    const shop = await addShop();
    const typed = [
      ' https://WWW.Landing.Example/a?b ',
      'landing.example.',
      'Açaí.example',
      `www.${shop.domain.hostname}`,
    ];
    stack.clock.advance(MINUTE);
    const { otherHostnames } = await shop.change({ otherHostnames: typed });
    expect(otherHostnames).toEqual(['landing.example', 'xn--aa-4iaz.example']);
    expect(await shop.lastActivity()).toMatchObject({ target: 'otherHostnames', before: [], after: otherHostnames });

    const statusOn = async (hostname) => (await postHit(stack.url, shop.on(hostname))).status;
    const hosts = ['landing.example', 'a.b.landing.example:8443', 'notlanding.example', 'landing.example.test'];
    expect(await Promise.all(hosts.map(statusOn))).toEqual([204, 204, 403, 403]);
    expect(await shop.change({ displayName: 'Renamed' })).toMatchObject({ otherHostnames });
    await shop.change({ otherHostnames: [] });
    expect(await statusOn('landing.example')).toBe(403);
  });

  it.each([
    [['landing.example', 'my site'], 'invalid_hostname'],
    [['com.br'], 'invalid_hostname'],
    [times(MAX_OTHER_HOSTNAMES + 1, (number) => `site${number}.example`), 'too_many_hostnames'],
  ])('are refused whole when one is wrong or there are too many (%#)', async (otherHostnames, code) => {
    const { params, reload } = await addShop();
    const refusal = await user.refusal('updateDomain', { params, body: { otherHostnames } });
    expect(refusal).toMatchObject({ status: 422, errors: [{ field: 'otherHostnames', code }] });
    expect((await reload()).otherHostnames).toEqual([]);
  });

  it("keep another device's changes", async () => {
    const { change } = await addShop();
    const previousHostnames = ['a.example', 'b.example'];
    await change({ otherHostnames: previousHostnames });
    await change({ otherHostnames: ['b.example', 'c.example'], previousHostnames });
    const { otherHostnames } = await change({ otherHostnames: ['a.example', 'd.example'], previousHostnames });
    expect(otherHostnames).toEqual(['c.example', 'd.example']);
    expect((await change({ hostname: 'c.example' })).otherHostnames).toEqual(['d.example']);
  });

  it('are no referrers, and a conversion is credited to the click on another of them', async () => {
    const shop = await addShop();
    await shop.change({ otherHostnames: ['landing.example'] });
    const browser = () => ({ device: crypto.randomUUID(), traits: 'abcdef0123456789' });
    await sendClick(stack.url, shop.on('landing.example'), browser());
    await sendClick(stack.url, shop.on('landing.example'), { ...browser(), userAgent: IPHONE });
    stack.clock.advance(MINUTE);
    await shop.send({ ...browser(), type: 'conversion', referrer: 'https://go.landing.example/offer' });

    expect(map(await shop.sessions(), 'referrer')).toEqual([null, null, null]);
    const converted = (await shop.clicks()).filter(({ converted }) => converted);
    expect(map(converted, 'deviceType')).toEqual(['desktop']);
  });

  it("count in the server's log", async () => {
    const shop = await addShop();
    await shop.change({ otherHostnames: ['landing.example'] });
    const lineOf = (host: string) =>
      `${host}:443 ${combinedLine({ at: stack.clock.now(), ip: '73.20.30.40', target: `/?gclid=${host}`, userAgent: IPHONE })}`;
    const body = ['www.landing.example', 'stranger.example'].map(lineOf).join('\n');
    const imported = await user.call('importLog', { query: { domainId: shop.domain.id }, body });
    expect(imported).toMatchObject({ adClicks: 1, otherHosts: 1 });
  });
});

describe('refused hostnames', () => {
  it('are listed until they are added, dismissed or quiet for two weeks', async () => {
    const shop = await addShop();
    const sendFrom = (...hosts: string[]) => Promise.all(hosts.map((host) => postHit(stack.url, shop.on(host))));
    await sendFrom('www.landing.example', 'landing.example:8080', 'copy.example', 'localhost', '192.0.2.1');
    await expect
      .poll(shop.refused)
      .toEqual([
        { hostname: 'landing.example', hits: 2, lastAt: stack.clock.now().toISOString() },
        expect.objectContaining({ hostname: 'copy.example', hits: 1 }),
      ]);

    await shop.change({ otherHostnames: ['landing.example'] });
    stack.clock.advance(MINUTE);
    await user.call('dismissHostnames', {
      params: shop.params,
      body: { hostnames: ['copy.example', 'never.example'] },
    });
    expect(await shop.refused()).toEqual([]);
    expect(await shop.lastActivity()).toMatchObject({ action: 'hostname.dismissed', target: 'copy.example' });

    await sendFrom('copy.example');
    await sendFrom('later.example');
    await expect.poll(shop.refused).toMatchObject([{ hostname: 'later.example' }]);
    stack.clock.advance(14 * DAY);
    expect(await shop.refused()).toEqual([]);
  });

  it("keep a real one first, whatever a stranger's network sends before and after it", async () => {
    const shop = await addShop();
    const flood = (name: string) =>
      Promise.all(times(210, (n) => postHit(stack.url, shop.on(`${name}${n % 70}.example`), { ip: `192.0.2.${n}` })));
    await flood('early');
    await postHit(stack.url, shop.on('landing.example'));
    await flood('late');
    await expect.poll(async () => (await shop.refused())[0]?.hostname).toBe('landing.example');
    expect(await shop.refused()).toHaveLength(MAX_REFUSED_HOSTNAMES);
  });

  it('never lose the one hostname of an honest network to a few others, in any order', () => {
    const hit = (name: unknown, sender: number) => ({
      hostname: `${name}.example`,
      hits: 1,
      senders: [sender],
      lastAt: 0,
    });
    const junk = fc.array(fc.tuple(fc.nat(300), fc.nat(10)), { minLength: 100, maxLength: 500 });
    fc.assert(
      fc.property(junk, fc.nat(500), fc.integer({ min: 1, max: 50 }), (sent, place, batchSize) => {
        const hits = sent.map(([name, sender]) => hit(name, sender)).toSpliced(place, 0, hit('real', 99));
        const kept = chunk(hits, batchSize).reduce((stored, batch) => mostCredible([...stored, ...batch]), []);
        expect(map(kept, 'hostname')).toContain('real.example');
        expect(kept.length).toBeLessThanOrEqual(MAX_REFUSED_HOSTNAMES);
      }),
    );
  });
});

it('the installation shows a visit, an ad click with its keyword, and a conversion, each once it has arrived', async () => {
  const shop = await addShop();
  const now = () => ({ at: stack.clock.now().toISOString() });
  expect(await shop.installation()).toEqual({ visit: null, adClick: null, conversion: null, refusedHostnames: [] });
  await shop.send({ url: '/?utm_term=unpaid' });
  expect(await shop.installation()).toMatchObject({ visit: now(), adClick: null, conversion: null });

  await shop.send({ url: '/?gclid=A&utm_term={keyword}' });
  expect((await shop.installation()).adClick).toEqual({ ...now(), platform: 'google', keyword: null });
  await shop.click();
  stack.clock.advance(MINUTE);
  await sendHit(stack.url, shop.domain, { url: '/?gclid=B', type: 'conversion' });
  expect(await shop.installation()).toMatchObject({ adClick: { keyword: 'shoes' }, conversion: now() });

  await shop.change({ hostname: 'moved.example' });
  expect(await shop.installation()).toMatchObject({ visit: null, adClick: null });
});

it('does not tick off an ad click that only a log holds', async () => {
  const shop = await addShop();
  const visitor = { ip: '73.20.30.40', userAgent: IPHONE };
  const url = '/?gclid=logged&utm_term=locks';
  const body = combinedLine({ ...visitor, at: stack.clock.now(), target: url });
  await user.call('importLog', { query: { domainId: shop.domain.id }, body });
  await shop.send({ url: '/about' });
  expect((await shop.installation()).adClick).toBeNull();

  await sendHit(stack.url, shop.domain, { ...visitor, url });
  expect((await shop.installation()).adClick).toMatchObject({ keyword: 'locks' });
});
