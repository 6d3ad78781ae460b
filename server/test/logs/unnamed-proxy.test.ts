import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { CHROME, sendHit } from '../../../dev/support/hits';
import { SECOND, shift } from '../../src/core/clock';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const user = await stack.addUser({ plan: 'enterprise' });
const [HOME, NEIGHBOUR, HOSTED, EDGE] = ['73.20.30.40', '98.10.20.30', '159.89.10.20', '162.158.1.2'];

const line = (ip: string, header: string, choices = {}, secondsAgo = 1) =>
  `${combinedLine({ at: shift(stack.clock.now(), -secondsAgo * SECOND), ip, target: '/', ...choices })} "${header}"`;
const botClick = (ip: string, header: string) =>
  line(ip, header, { target: `/?gclid=${randomUUID()}`, userAgent: 'curl/8.5.0' });

async function open() {
  const site = await addSite(stack, user);
  const query = { domainId: site.domain.id };
  return { ...site, post: (...lines: string[]) => user.call('importLog', { query, body: lines.join('\n') }) };
}

describe('a line that is posted alone', () => {
  it('does not get a hosted proxy blocked', async () => {
    const site = await open();
    expect((await site.post(botClick(HOSTED, HOME))).warnings).toMatchObject([{ code: 'proxy_addresses' }]);
    expect(await site.blocks()).toEqual([]);
  });

  it('does not get a proxy blocked that the posts before it have shown', async () => {
    const site = await open();
    for (const n of times(8)) await site.post(line(HOSTED, '-', { userAgent: CHROME.replace('141', `13${n}`) }));
    await site.post(botClick(HOSTED, '-'));
    expect(await site.blocks()).toEqual([]);
  });

  it('does not hide a bot with a forged header on a site whose visitors come directly', async () => {
    const site = await open();
    await site.post(line(NEIGHBOUR, '-'));
    await site.post(botClick(HOSTED, HOME));
    expect(await site.blocks()).toMatchObject([{ value: HOSTED }]);
  });
});

describe('a proxy that was taken for a visitor', () => {
  const browsers = (count = 8) => times(count, (n) => line(HOSTED, '-', { userAgent: CHROME.replace('141', `1${n}`) }));
  const customer = (n: number) => line(HOSTED, '-', { target: `/?gclid=${randomUUID()}` }, 3000 - n * n * 60);
  const SHOWN_BY = {
    'its browsers': (site) => site.post(...browsers()),
    'being named': (site) => site.change({ proxies: [HOSTED] }).then(() => site.post(line(HOSTED, HOME))),
  };

  it.each(Object.keys(SHOWN_BY))('loses its block and its false verdicts once shown by %s', async (how) => {
    const site = await open();
    expect((await site.post(...times(7, customer), botClick(HOSTED, '-'))).fakeClicks).toBeGreaterThan(1);
    expect(await site.blocks()).toMatchObject([{ value: HOSTED }]);

    await SHOWN_BY[how](site);
    await stack.runDueJobs();
    expect(await site.blocks()).toEqual([]);
    expect(await site.totals()).toMatchObject({ adClicks: 8, fakeClicks: 1 });
  });

  it('stays blocked where visitors come directly, as it is a bot that floods the log', async () => {
    const site = await open();
    const direct = times(3, (n) => line(`73.20.3${n}.1`, '-', { target: `/?gclid=${randomUUID()}` }));
    await site.post(...direct, botClick(HOSTED, '-'));
    await site.post(...browsers(60));
    await stack.runDueJobs();
    expect(await site.blocks()).toMatchObject([{ value: HOSTED }]);
  });
});

describe('a click without a click id', () => {
  const target = '/?gbraid=Shared';
  const ORDERS = [
    'hidden named',
    'named hidden',
    'hidden tracker named',
    'tracker hidden named',
    'hidden named tracker',
  ];

  it.each(ORDERS)('counts once when its witnesses are: %s', async (order) => {
    const site = await open();
    const importWith = (proxies) => site.change({ proxies }).then(() => site.post(line(EDGE, HOME, { target })));
    for (const witness of order.split(' ')) {
      if (witness === 'tracker') await sendHit(stack.url, site.domain, { url: target, ip: HOME, device: 'stored' });
      else await importWith(witness === 'named' ? ['cloudflare'] : []);
      expect(await site.clicks()).toHaveLength(1);
    }
    expect(await site.clicks()).toMatchObject([{ ip: HOME }]);
    expect(await site.totals()).toMatchObject({ adClicks: 1 });
  });

  it('is told from that of a second visitor with the same browser once the proxy is named', async () => {
    const site = await open();
    const lines = [line(EDGE, HOME, { target }, 40), line(EDGE, NEIGHBOUR, { target }, 20)];
    await site.post(...lines);
    await site.change({ proxies: ['cloudflare'] });
    expect(await site.post(...lines)).toMatchObject({ adClicks: 2, newClicks: 1 });
    expect((await site.clicks()).map(({ ip }) => ip).sort()).toEqual([HOME, NEIGHBOUR]);
  });
});
