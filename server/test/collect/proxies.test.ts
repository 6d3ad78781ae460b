import { range } from 'lodash-es';
import { expect, test } from 'vitest';
import type { HitChoices } from '../../../dev/support/hits';
import { HOUR } from '../../src/core/clock';
import { examine } from '../../src/reporting/operations/doctor';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const user = await stack.addUser();
const BOUNCE = { type: 'engagement', seconds: 4, interactions: 0, closing: true } as const;
const RENTED_SERVER = '5.9.0.10';
const home = (n: number) => `73.${n % 200}.${Math.floor(n / 200)}.9`;

async function newSite() {
  const site = await addSite(stack, user);
  const bounce = async (who: HitChoices) => site.send({ ...who, ...BOUNCE, view: await site.click(who) });
  return {
    ...site,
    bounce,
    crowd: (people: number[], who: (n: number) => HitChoices) => Promise.all(people.map((n) => bounce(who(n)))),
    blocked: async () =>
      (await site.blocks()).flatMap(({ value, syncState }) => (syncState === 'removing' ? [] : value)),
    isMisconfigured: async () => (await site.reload()).proxyMisconfigured,
  };
}

test.each<[string, number, (n: number) => HitChoices]>([
  ['a CDN', 300, (n) => ({ ip: `${home(n)}, 172.70.111.${n % 20}`, device: `device ${n}` })],
  ['a CDN that names no client', 30, () => ({ ip: '130.176.1.1' })],
  ["Google's load balancer", 30, (n) => ({ ip: `${home(n)}, 35.191.0.${n % 3}` })],
  ['a rented server', 30, (n) => ({ ip: `${home(n)}, ${RENTED_SERVER}` })],
  ['a pool of rented servers', 30, (n) => ({ ip: `${home(n)}, 3.80.0.${n}`, device: `device ${n}` })],
  ['a server that sends X-Real-IP', 30, (n) => ({ ip: RENTED_SERVER, headers: { 'X-Real-IP': home(n) } })],
  ['a server that sends Forwarded', 30, (n) => ({ ip: RENTED_SERVER, headers: { Forwarded: `for=${home(n)}` } })],
  ['a private address', 30, () => ({ ip: '10.0.0.5' })],
])('people who all come through %s are not fake, and the cause is named', async (_proxy, people, who) => {
  const site = await newSite();
  await site.crowd(range(people), who);
  expect(await site.totals()).toMatchObject({ adClicks: people, fakeClicks: 0 });
  expect(await site.blocked()).toEqual([]);
  const { troubles } = await user.call('getDashboard', { query: { domainId: site.domain.id, range: 'today' } });
  expect(troubles).toContain('proxyMisconfigured');
});

test('doctor names the domain and the proxy to trust', async () => {
  const site = await newSite();
  await site.crowd(range(3), (n) => ({ ip: `${home(n)}, 172.70.111.5` }));
  const finding = (await examine(stack.deps)).find(({ name }) => name === 'proxy');
  expect(finding).toMatchObject({ level: 'fault', text: expect.stringContaining('TRUST_PROXY') });
  expect(finding?.text).toContain(`${site.domain.hostname} (through 172.70.111.5, Cloudflare`);
});

test('behind a proxy a bot is fake without a block, a crawler is ignored, and whoever comes directly is judged', async () => {
  for (const proxy of ['172.70.111.5', RENTED_SERVER]) {
    const site = await newSite();
    const through = (n: number) => ({ ip: `${home(n)}, ${proxy}` });
    await site.crowd(range(5), through);
    await site.fakeClick(through(5));
    await site.fakeClick({ ip: '198.51.100.7' });
    await site.click({ ip: '66.249.66.1, 172.70.111.5' });
    await site.crowd(range(6, 20), through);
    expect(await site.totals()).toMatchObject({ adClicks: 21, fakeClicks: 2 });
    expect(await site.blocked()).toEqual(['198.51.100.7']);
    expect(await site.isMisconfigured()).toBe(true);

    await site.crowd(range(20, 23), (n) => ({ ip: home(n) }));
    expect(await site.isMisconfigured()).toBe(false);
  }
});

test('among visitors who come directly, a forwarding header shelters nobody, also on a quiet night', async () => {
  const site = await newSite();
  await site.crowd(range(3), (n) => ({ ip: home(n) }));
  stack.clock.advance(8 * HOUR);
  for (const n of range(25)) await site.bounce({ ip: `${home(n)}, ${RENTED_SERVER}`, device: `profile ${n}` });
  expect(await site.totals()).toMatchObject({ fakeClicks: 25 });
  expect(await site.blocked()).toEqual([RENTED_SERVER]);
  expect(await site.isMisconfigured()).toBe(false);
});

test("a bot with a forwarding header is blocked even as a domain's first visitor, and a CDN's edge never is", async () => {
  const site = await newSite();
  for (const n of range(5)) {
    await site.fakeClick({ ip: `${home(n)}, 198.51.100.7` });
    stack.clock.advance(HOUR / (n + 2));
    await site.bounce({ ip: `${home(n)}, 198.51.100.8`, device: 'one laptop' });
  }
  expect(await site.isMisconfigured()).toBe(false);
  await site.fakeClick({ ip: '172.70.111.5' });
  expect((await site.blocked()).sort()).toEqual(['198.51.100.7', '198.51.100.8']);
});

test('a domain that moves behind an unknown proxy is recognised by the variety of its visitors', async () => {
  const site = await newSite();
  await site.crowd(range(3), (n) => ({ ip: home(n) }));
  stack.clock.advance(HOUR);
  const through = (n: number) => ({ ip: `${home(n)}, ${RENTED_SERVER}`, device: `device ${n}`, traits: `model ${n}` });
  await Promise.all(range(20).map((n) => site.send(through(n))));
  await site.crowd(range(20, 40), through);
  expect(await site.totals()).toMatchObject({ fakeClicks: 0 });
  expect(await site.isMisconfigured()).toBe(true);
});

test('readers show such a move within the hour, and the block that the proxy got meanwhile is withdrawn', async () => {
  const site = await newSite();
  await site.crowd(range(3), (n) => ({ ip: home(n) }));
  const through = (n: number) => ({ ip: `${home(n)}, ${RENTED_SERVER}`, device: `device ${n}`, traits: `model ${n}` });
  await site.crowd(range(2), through);
  expect(await site.blocked()).toEqual([RENTED_SERVER]);
  for (const who of range(2, 20).map(through)) {
    await site.send({ ...who, type: 'engagement', seconds: 30, interactions: 9, view: await site.send(who) });
  }
  await site.crowd(range(20, 40), through);
  expect(await site.totals()).toMatchObject({ fakeClicks: 2 });
  expect(await site.blocked()).toEqual([]);
});

test("a proxy that a new domain's first bot got blocked is released once people come through it", async () => {
  const site = await newSite();
  const through = (n: number) => ({ ip: `${home(n)}, ${RENTED_SERVER}` });
  await site.fakeClick(through(0));
  await site.crowd(range(1, 4), through);
  expect(await site.totals()).toMatchObject({ adClicks: 4, fakeClicks: 1 });
  expect(await site.blocked()).toEqual([]);
});

test.each(['172.70.111.5', RENTED_SERVER])(
  'a bot that goes around %s gains nothing by its own header',
  async (proxy) => {
    const site = await newSite();
    await site.crowd(range(5), (n) => ({ ip: `${home(n)}, ${proxy}` }));
    await site.fakeClick({ ip: `${home(9)}, 198.51.100.7` });
    expect(await site.blocked()).toEqual(['198.51.100.7']);
  },
);

test('a bot that goes around a CDN cannot pass for a second proxy', async () => {
  const site = await newSite();
  await site.crowd(range(5), (n) => ({ ip: `${home(n)}, 172.70.111.5` }));
  for (const n of range(25)) await site.bounce({ ip: `${home(n)}, ${RENTED_SERVER}`, device: `profile ${n}` });
  expect(await site.totals()).toMatchObject({ fakeClicks: 25 });
  expect(await site.blocked()).toEqual([RENTED_SERVER]);
});

test('behind a CDN, people with one browser and no stored id keep their own clicks', async () => {
  const site = await newSite();
  for (const n of range(5)) await site.send({ ip: `${home(n)}, 172.70.111.5`, url: '/?gbraid=shared' });
  expect(await site.totals()).toMatchObject({ adClicks: 5 });
});
