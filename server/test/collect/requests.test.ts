import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { buildFolderOf } from '../../src/core/built-files';
import { HOUR } from '../../src/core/clock';
import { createLog } from '../../src/core/log';
import { ingest } from '../../src/protection/collect/ingest';
import { hitCounterOf } from '../../src/protection/collect/outcomes';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const user = await stack.addUser();
const newSite = () => addSite(stack, user);

test('the tracker is served compressed and cached, to any origin', async () => {
  const built = readFileSync(`${buildFolderOf('tracker')}/t.js`, 'utf8');
  for (const encoding of ['br', 'gzip', 'identity']) {
    const response = await fetch(`${stack.url}/t.js`, { headers: { 'Accept-Encoding': encoding } });
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(await response.text()).toBe(built.replaceAll('CLICKWEIR_COLLECTOR', `${stack.url}/t`));
  }
  const { headers } = await fetch(`${stack.url}/t.js`);
  expect(headers.get('cache-control')).toContain('max-age=3600');
  expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  const revalidation = { 'If-None-Match': headers.get('etag')!, 'Cache-Control': 'max-age=0' };
  expect((await fetch(`${stack.url}/t.js`, { headers: revalidation })).status).toBe(304);
});

describe('a hit', () => {
  test('verifies its domain, from any subdomain and port, as text or JSON', async () => {
    const site = await newSite();
    const verify = () => user.call('verifyDomain', { params: { id: site.domain.id } });
    expect(await verify()).toEqual({ verified: false });
    await site.send({ headers: { Origin: `http://www.blog.${site.domain.hostname}:8080` } });
    expect(await verify()).toEqual({ verified: true });

    const preflight = await fetch(`${stack.url}/t`, { method: 'OPTIONS' });
    expect(preflight.headers.get('access-control-allow-headers')).toBe('Content-Type');
    await site.send({ headers: { 'Content-Type': 'application/json' } });
    expect(await site.sessions()).toMatchObject([{ pageViews: 2 }]);
  });

  test('counts once under the same id, and each outcome is counted', async () => {
    const site = await newSite();
    const counter = hitCounterOf(stack.deps);
    counter.reset();
    const id = randomUUID();
    await Promise.all(times(5, () => site.send({ id })));
    await site.send({ id: id.toUpperCase(), url: '/?gclid=A', ip: '198.51.100.7' });
    await site.send({ framed: true });
    await site.post({ id: 'one' });
    expect(await site.sessions()).toMatchObject([{ pageViews: 1, adClick: false }]);
    const counts = (await counter.get()).values.map(({ labels, value }) => [labels.outcome, value]);
    expect(Object.fromEntries(counts)).toEqual({ stored: 1, duplicate: 5, framed: 1, invalid_input: 1 });
  });

  test('that is bad gets a 4xx naming the field, and stores nothing', async () => {
    const site = await newSite();
    const { hostname } = site.domain;
    const cases = [
      [{ id: 'one' }, 422, 'id'],
      [{ site: undefined }, 422, 'site'],
      [{ type: 'click' }, 422, 'type'],
      [{ url: 'javascript:alert(1)' }, 422, 'url'],
      [{ url: 'https://' }, 422, 'url'],
      [{ seconds: -1 }, 422, 'seconds'],
      [{ browser: { webdriver: 'yes' } }, 422, 'browser.webdriver'],
      [{ site: 'no\0such' }, 404, 'site'],
      [{ headers: { Origin: `https://not${hostname}` } }, 403, 'Origin'],
      [{ headers: { Origin: `https://${hostname}.other.example` } }, 403, 'Origin'],
      [{ headers: { Origin: 'null' } }, 403, 'Origin'],
    ];
    for (const [choices, status, field] of cases) {
      const response = await site.post(choices);
      expect(response.headers.get('access-control-allow-origin')).toBe('*');
      expect(await response.json()).toMatchObject({ status, errors: [{ field }] });
    }
    expect((await site.post({ headers: { 'Content-Type': 'image/png' } })).status).toBe(415);
    for (const body of ['{"site":', '']) {
      expect((await fetch(`${stack.url}/t`, { method: 'POST', body })).status).toBe(400);
    }
    expect(await site.sessions()).toEqual([]);
    expect(await site.reload()).toMatchObject({ verified: false });
  });

  test('that arrives in chunks is read whole', async () => {
    const site = await newSite();
    const Origin = `https://${site.domain.hostname}`;
    const text = JSON.stringify({
      site: site.domain.siteKey,
      id: crypto.randomUUID(),
      type: 'view',
      url: `${Origin}/é`,
    });
    async function* body() {
      const bytes = Buffer.from(text);
      yield bytes.subarray(0, -3);
      await new Promise((resolve) => setTimeout(resolve, 50));
      yield bytes.subarray(-3);
    }
    await fetch(`${stack.url}/t`, { method: 'POST', headers: { Origin }, body: body(), duplex: 'half' });
    expect(await site.sessions()).toMatchObject([{ landingPath: '/é' }]);
  });

  test('over 16 KB gets 413, with or without a declared length', async () => {
    const site = await newSite();
    for (const length of [17_000, 2_000_000]) {
      expect((await site.post({ referrer: 'x'.repeat(length) })).status).toBe(413);
    }
    const body = new Blob(['x'.repeat(17_000)]).stream();
    expect((await fetch(`${stack.url}/t`, { method: 'POST', body, duplex: 'half' })).status).toBe(413);
    await site.send({ url: `/${'é'.repeat(3000)}?gclid=${'A'.repeat(3000)}&utm_term=x${'😀'.repeat(1000)}` });
    expect(await site.totals()).toMatchObject({ adClicks: 1 });
  });

  test('is kept when its text holds what PostgreSQL cannot store', async () => {
    const site = await newSite();
    await site.click({ traits: 'a\0b', timeZone: '\ud83d', browser: { traces: ['\0'] } });
    expect(await site.clicks()).toMatchObject([{ evidence: { traits: 'ab' } }]);
  });

  test.each([{ id: 'no uuid' }, { seconds: 2 ** 40 }])(
    'that the database refuses fails no other in its batch: %o',
    async (fault) => {
      const site = await newSite();
      const origin = `https://${site.domain.hostname}`;
      const arrivals = times(7, (n) => ({
        hit: { site: site.domain.siteKey, id: randomUUID(), type: 'view' as const, url: origin, ...(n === 2 && fault) },
        ip: `203.0.113.${n}`,
        headers: { origin },
        at: stack.clock.now(),
      }));
      const results = await ingest({ ...stack.deps, log: createLog('silent') }, arrivals);
      expect(results.map(({ outcome }) => outcome)).toEqual(times(7, (n) => (n === 2 ? 'internal_error' : 'stored')));
      expect(await site.sessions()).toHaveLength(6);
    },
  );
});

describe("the visitor's address", () => {
  test.each([
    ['203.0.113.9:51008', '203.0.113.9', false],
    ['198.51.100.66, 203.0.113.9:51008', '203.0.113.9', true],
    ['::ffff:203.0.113.9, 127.0.0.1', '203.0.113.9', false],
    ['64:ff9b::c633:6407', '198.51.100.7', false],
    ['[2001:DB8:0:0::1]:443', '2001:db8::1', false],
  ])('in X-Forwarded-For: %s is %s', async (forwarded, ip, isProxied) => {
    const site = await newSite();
    await site.send({ ip: forwarded, headers: { Via: '1.1 our-own-proxy' } });
    await site.send({ ip: forwarded });
    const visitors = await site.visitors();
    expect(visitors).toMatchObject([{ ip, pageViews: 2 }]);
    expect(visitors[0]!.flags.proxy === true).toBe(isProxied);
  });

  test('is never blocked when private, and only such addresses mean a misconfigured proxy', async () => {
    const site = await newSite();
    const isMisconfiguredAfter = async (ip: string) => {
      await site.send({ ip });
      return (await site.reload()).proxyMisconfigured;
    };
    await Promise.all([site.fakeClick({ ip: '10.0.0.5' }), site.fakeClick({ ip: '' })]);
    expect(await site.blocks()).toEqual([]);
    expect(await isMisconfiguredAfter('10.0.0.5')).toBe(true);
    expect(await isMisconfiguredAfter('203.0.113.9')).toBe(false);
    expect(await isMisconfiguredAfter('10.0.0.5')).toBe(false);
    stack.clock.advance(2 * HOUR);
    expect(await isMisconfiguredAfter('10.0.0.5')).toBe(true);
  });
});
