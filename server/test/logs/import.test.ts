import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_LOG_BYTES, routes } from '@clickweir/contract';
import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { apiClient } from '../../../dev/support/api-client';
import { CHROME } from '../../../dev/support/hits';
import { select } from '../../src/core/db/sql';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const user = await stack.addUser({ plan: 'enterprise' });
const at = new Date(+stack.clock.now() - 60_000);
const [BOT, BYSTANDER, EDGE] = ['73.20.30.40', '98.10.20.30', '162.158.1.2'];

const botClick = (ip: string, choices = {}) =>
  combinedLine({ at, ip, target: `/?gclid=${crypto.randomUUID()}`, userAgent: 'curl/8.5.0', ...choices });
const visit = (ip: string, version = 141) =>
  combinedLine({ at, ip, target: '/', userAgent: CHROME.replace('141', String(version)) });

async function addLoggedSite() {
  const site = await addSite(stack, user);
  const { id } = site.domain;
  return {
    ...site,
    url: `${stack.url}/api/logs/import?domainId=${id}`,
    import: (lines: string[], client = user) =>
      client.call('importLog', { query: { domainId: id }, body: lines.join('\n') }),
    blocked: async () => (await site.blocks()).filter(({ kind }) => kind !== 'device').map(({ value }) => value),
    renewKey: async () =>
      (await user.call('renewServerKey', { params: { id }, headers: { 'Idempotency-Key': 'same' } })).serverKey,
  };
}
const headers = { Authorization: `Bearer ${user.token}` };

it("stores a log's ad clicks once, and skips other hosts' lines", async () => {
  const site = await addLoggedSite();
  const { hostname } = site.domain;
  const lines = [
    `WWW.${hostname}:443 ${botClick(BOT)}`,
    'broken',
    `not${hostname} ${botClick(BYSTANDER)}`,
    visit(BYSTANDER),
  ];
  const counts = { lines: 4, adClicks: 1, fakeClicks: 1, unreadable: 1, unreadableLines: [2], otherHosts: 1 };
  expect(await site.import(lines)).toMatchObject({ ...counts, newClicks: 1, warnings: [] });

  const again = await fetch(site.url, { method: 'POST', headers, body: gzipSync(lines.join('\n')) });
  expect(await again.json()).toMatchObject({ ...counts, newClicks: 0 });
  expect(await site.blocked()).toEqual([BOT]);
  expect([site.domain.lastLogAt, (await site.reload()).lastLogAt]).toEqual([null, stack.clock.now().toISOString()]);
});

it("says so when the whole log is another site's", async () => {
  const site = await addLoggedSite();
  expect((await site.import([`other.example ${botClick(BOT)}`])).warnings).toMatchObject([
    { code: 'only_other_hosts' },
  ]);
  expect((await site.reload()).lastLogAt).toBeNull();
});

it('stores a click whatever its texts hold', async () => {
  const site = await addLoggedSite();
  const odd = `%00%ff'${'é'.repeat(9000)}NUL`;
  const choices = { target: `/${odd}?gclid=a&utm_term=${odd}`, referrer: odd, userAgent: `curl/8 ${odd}` };
  expect(await site.import([botClick(BOT, choices).replaceAll('NUL', '\\x00')])).toMatchObject({ newClicks: 1 });
});

describe('forwarded addresses', () => {
  it('count once the CDN is named', async () => {
    const site = await addLoggedSite();
    expect((await site.change({ proxies: [' Cloudflare', '10.0.0.0/8'] })).proxies).toEqual([
      'cloudflare',
      '10.0.0.0/8',
    ]);
    expect((await site.import([`${botClick(EDGE)} "${BYSTANDER}, ${BOT}"`])).warnings).toEqual([]);
    expect(await site.blocked()).toEqual([BOT]);
  });

  it('replace the proxy in clicks that were imported before it was named', async () => {
    const site = await addLoggedSite();
    const click = botClick(EDGE, { userAgent: CHROME });
    const lines = [`${botClick(EDGE)} "${BOT}"`, `${click} "${BYSTANDER}"`];
    await site.import(lines);
    await site.change({ proxies: ['cloudflare'] });
    expect(await site.import(lines)).toMatchObject({ adClicks: 2, newClicks: 0, fakeClicks: 1 });
    expect((await site.clicks()).map(({ ip }) => ip).sort()).toEqual([BOT, BYSTANDER]);
    expect(await site.blocked()).toEqual([BOT]);
    expect(await site.totals()).toMatchObject({ adClicks: 2, fakeClicks: 1 });
  });

  it('do not hide a bot that forges them', async () => {
    const site = await addLoggedSite();
    const forged = times(5, (n) => `${botClick(BOT)} "98.10.20.${n + 1}"`);
    await site.import([...times(10, (n) => `${visit(`71.1.1.${n + 1}`)} "-"`), ...forged]);
    expect(await site.blocked()).toEqual([BOT]);
  });

  it.each(['akamai', '0.0.0.0/0', '1', '1.2.3.4/33'])('cannot be trusted from %s', async (entry) => {
    const { id } = (await addLoggedSite()).domain;
    const problem = await user.refusal('updateDomain', { params: { id }, body: { proxies: [entry] } });
    expect(problem.errors).toEqual([{ field: 'proxies', code: 'invalid' }]);
  });
});

it.each([
  ["a CDN's", [`${botClick(EDGE)} "${BOT}"`], 'proxy_addresses'],
  ['private', [botClick('10.0.0.2')], 'proxy_addresses'],
  ["an unnamed proxy's", times(4, (n) => `${botClick(BOT)} "98.10.20.${n + 1}"`), 'proxy_addresses'],
  ['one for many browsers', [...times(10, (n) => visit(BOT, 130 + n)), botClick(BOT)], 'proxy_addresses'],
  ['masked', [botClick('73.20.30.0'), botClick('98.10.0.0'), botClick('2601:100:5::')], 'anonymised_addresses'],
  ['hashed', [botClick('5f4dcc3b5aa765d6'), botClick('73.20.30.xxx')], 'anonymised_addresses'],
])('counts the clicks and blocks nobody when the addresses are %s', async (_name, lines, code) => {
  const site = await addLoggedSite();
  const adClicks = lines.filter((line) => line.includes('gclid')).length;
  expect(await site.import(lines)).toMatchObject({ adClicks, warnings: [{ code }] });
  expect(await site.blocked()).toEqual([]);
});

describe('an upload', () => {
  it('in no known format is refused with the names of the formats', async () => {
    const { url } = await addLoggedSite();
    const response = await fetch(url, { method: 'POST', headers, body: 'day,clicks\n'.repeat(500_000) });
    expect(await response.json()).toMatchObject({
      status: 422,
      detail: expect.stringMatching(/nginx.*Caddy.*Logpush/),
    });
  });

  it('that is too large is refused before it is sent', async () => {
    const { url } = await addLoggedSite();
    const upload = request(url, { method: 'POST', headers: { ...headers, 'Content-Length': MAX_LOG_BYTES + 1 } });
    upload.flushHeaders();
    expect((await once(upload, 'response'))[0].statusCode).toBe(413);
    upload.destroy();
  });

  it('that was cut off can be repeated', async () => {
    const site = await addLoggedSite();
    const lines = times(3000, (n) => (n % 100 ? visit(`71.1.${n % 250}.9`) : botClick(`73.20.${n / 100}.9`)));
    const upload = request(site.url, { method: 'POST', headers });
    upload.write(lines.slice(0, 2000).join('\n'));
    await expect.poll(async () => (await site.reload()).lastLogAt, { timeout: 20_000 }).not.toBeNull();
    await once(upload.destroy(), 'error');

    expect(await site.import(lines)).toMatchObject({ lines: 3000, adClicks: 30 });
    expect(await site.clicks()).toHaveLength(30);
    expect(stack.logLines.join()).not.toContain('request failed');
  });
});

describe('a server key', () => {
  it("posts its own domain's lines, until it is renewed", async () => {
    const [site, other] = [await addLoggedSite(), await addLoggedSite()];
    const server = apiClient(stack.url, await site.renewKey());
    expect(await site.import([botClick(BOT)], server)).toMatchObject({ adClicks: 1 });
    await expect(other.import([botClick(BOT)], server)).rejects.toMatchObject({ problem: { status: 404 } });
    await site.renewKey();
    await expect(site.import([botClick(BOT)], server)).rejects.toMatchObject({ problem: { status: 401 } });
  });

  it('opens no other route', async () => {
    const site = await addLoggedSite();
    const server = apiClient(stack.url, await site.renewKey());
    const input = { params: { id: site.domain.id }, query: { domainId: site.domain.id } };
    for (const [name, route] of Object.entries(routes)) {
      if (route.access !== 'public' && !route.serverKey)
        expect((await server.refusal(name, input)).status, name).toBe(401);
    }
  });

  it('is not stored', async () => {
    const key = await (await addLoggedSite()).renewKey();
    const rows = await select(
      stack.deps.db,
      'select d::text from domains d union select k::text from idempotency_keys k',
    );
    expect(JSON.stringify(rows)).not.toContain(key);
  });

  it("lets the site's proxy name a visitor, for that domain alone", async () => {
    const [site, other] = [await addLoggedSite(), await addLoggedSite()];
    const named = {
      ip: '203.0.113.5',
      headers: { 'Clickweir-Server-Key': await site.renewKey(), 'Clickweir-Visitor-IP': BOT },
    };
    await Promise.all([site.fakeClick(named), other.fakeClick(named)]);
    expect([await site.blocked(), await other.clicks()]).toMatchObject([[BOT], [{ ip: '203.0.113.5' }]]);

    await site.renewKey();
    await site.fakeClick({ ...named, headers: { ...named.headers, 'Clickweir-Visitor-IP': BYSTANDER } });
    expect(await site.blocked()).not.toContain(BYSTANDER);
  });
});
