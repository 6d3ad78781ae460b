import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { map, sortBy, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { CHROME, IPHONE, sendHit } from '../../../dev/support/hits';
import { domains } from '../../src/accounts/domains/model';
import { DAY, HOUR, MINUTE, SECOND, shift } from '../../src/core/clock';
import { ingestLog } from '../../src/protection/collect/log/ingest-log';
import { useGoogleStack } from '../google/support';
import { readSessions } from '../rollups/store-sessions';

const stack = await useGoogleStack();
const { clock, deps, owner } = stack;
const [HOME, NEIGHBOUR] = ['73.162.10.20', '73.162.99.20'];
const CURL = { userAgent: 'curl/8.5.0', referrer: '' };

const line = (target: string, ago = MINUTE, rest = {}) => ({
  ...{ at: +clock.now() - ago, ip: HOME, method: 'GET', target, status: 200 },
  ...{ referrer: 'https://www.google.com/', userAgent: CHROME, ...rest },
});
const newAd = () => `/?gclid=${randomUUID()}`;
const flood = (rest = {}) => [31, 26, 24, 17, 14, 8, 2].map((minutes) => line(newAd(), minutes * MINUTE, rest));

async function open(adding = stack.addSite()) {
  const site = await adding;
  const { domainId } = site;
  const row = await domains(deps.db).findByPk(domainId, { raw: true });
  return {
    ...site,
    log: (...lines) => ingestLog(deps, row, [lines]),
    hit: (url: string, rest = {}) => sendHit(stack.url, site.domain, { url, ip: HOME, ...rest }),
    clicks: async () => (await owner.call('listClicks', { query: { domainId, range: '30d', limit: 200 } })).items,
    sessions: () => readSessions(deps, domainId),
    visitors: async () => (await owner.call('listVisitors', { query: { domainId } })).items,
  };
}

const LANDINGS = ['/?gclid=One', '/?gbraid=Shared', '/?utm_source=facebook&utm_medium=cpc'];
const TRACKERS = [{ device: 'stored', traits: 'laptop' }, {}];

test.each(LANDINGS.flatMap((url) => TRACKERS.flatMap((who) => [true, false].map((first) => [url, who, first]))))(
  'the log and the tracker make one click of %s from %j (log first: %s)',
  async (url, who, isLogFirst) => {
    const site = await open();
    const witnesses = [() => site.log(line(url, SECOND), line('/app.css', 0)), () => site.hit(url, who)];
    for (const witness of isLogFirst ? witnesses : witnesses.reverse()) await witness();
    await stack.wait(MINUTE);
    expect(await site.clicks()).toMatchObject([{ sources: ['tracker', 'log'], riskScore: 0 }]);
    expect(await site.sessions()).toMatchObject([{ pageViews: 1 }]);
    expect(await site.visitors()).toMatchObject([{ adClicks: 1 }]);
  },
);

test.each([{ ip: '2601:646:1:2::9' }, { ip: '73.162.10.0', addressHidden: true }])(
  'the tracker takes over a click that was logged from %j',
  async (address) => {
    const site = await open();
    await site.log(line('/?gclid=One', SECOND, address));
    await site.hit('/?gclid=One', TRACKERS[0]);
    expect(await site.clicks()).toMatchObject([{ ip: HOME, sources: ['tracker', 'log'] }]);
    expect(await site.visitors()).toMatchObject([{ ip: HOME, adClicks: 1 }]);
  },
);

const HOME_V6 = '2601:646:1:2::9';
const SEEN_DIFFERENTLY = {
  'IPv4 and IPv6': [HOME, HOME_V6],
  'IPv6 and IPv4': [HOME_V6, HOME],
  "two of a carrier's addresses": ['172.58.10.20', '172.58.11.30'],
  "its own address and a proxy's": [HOME, '10.0.0.5'],
};

test.each(Object.keys(SEEN_DIFFERENTLY).flatMap((how) => [true, false].map((first) => [how, first])))(
  'a click without an id that is seen under %s counts once (log first: %s)',
  async (how, isLogFirst) => {
    const site = await open();
    const [inLog, ip] = SEEN_DIFFERENTLY[how];
    const landing = line('/?gbraid=Shared', SECOND, { ip: inLog });
    const witnesses = [() => site.log(landing), () => site.hit(landing.target, { ip, ...TRACKERS[0] })];
    for (const witness of isLogFirst ? witnesses : witnesses.reverse()) await witness();
    await stack.wait(5 * MINUTE);
    await site.log({ ...landing, at: +clock.now() });
    await site.log(landing);
    expect(await site.clicks()).toMatchObject([{ sources: ['tracker', 'log'] }]);
  },
);

test.each([
  ['at a neighbour of the tracked one', [[NEIGHBOUR]]],
  ['in another country', [['2804:14c:1:2::9']]],
  ["whose line follows the tracked one's", [[HOME], [HOME_V6]]],
  ["whose line is read with the tracked one's", [[HOME_V6, HOME]]],
])('a second visitor with the same browser and ad %s is a second click', async (_who, posts) => {
  const site = await open();
  await site.hit('/?gbraid=Shared', TRACKERS[0]);
  for (const addresses of [...posts, ...posts])
    await site.log(...addresses.map((ip) => line('/?gbraid=Shared', SECOND, { ip })));
  expect(await site.clicks()).toHaveLength(2);
});

test('a log gives the same clicks however it is cut into imports, and nothing more when it is read again', async () => {
  const redirect = { status: 301 };
  const lines = [
    ...[line('/sale?gbraid=Shared', 9 * DAY, redirect), line('/sale/?gbraid=Shared', 9 * DAY)],
    ...[line('/sale/?gbraid=Shared', 5 * DAY), line('/app.css', 5 * DAY), line('/shoes', 5 * DAY - MINUTE)],
    ...[line('/?gclid=One', HOUR, redirect), line('/?gclid=One', HOUR), line('/?gclid=One', 50 * MINUTE)],
    line('/?gclid=One', 40 * MINUTE, { ip: NEIGHBOUR, ...CURL }),
    line('/?gclid=Pasted', 30 * MINUTE, { userAgent: 'WhatsApp/2.24', referrer: '' }),
    ...[line('/?fbclid=Unpaid', MINUTE, { ip: NEIGHBOUR }), line('/pixel.gif?gclid=Image', MINUTE, { ip: NEIGHBOUR })],
  ];
  const cutOnce = fc.asyncProperty(fc.nat(lines.length), async (cut) => {
    const site = await open();
    for (const part of [lines.slice(0, cut), lines.slice(cut)]) await site.log(...part);
    expect(await site.log(...lines)).toMatchObject({ adClicks: 3, newClicks: 0, fakeClicks: 0 });
    const sessions = await site.sessions();
    expect(map(sessions, 'pageViews')).toEqual([1, 2, 1]);
    expect(map(sessions, 'evidence.logOnly.assets')).toEqual([false, true, false]);
  });
  await fc.assert(cutOnce, { numRuns: 6, examples: [[1], [3], [6]] });
});

test('assets and pages that are posted after their landing still count', async () => {
  const site = await open();
  await site.log(line('/?gclid=One'));
  await site.log(line('/app.css'), line('/shoes', SECOND));
  expect(await site.sessions()).toMatchObject([{ pageViews: 2, evidence: { logOnly: { assets: true } } }]);
});

test('an HTTP library is blocked at once, and a browser only after the wait for the tracker', async () => {
  const site = await open();
  await site.log(...times(7, () => line(newAd(), SECOND)), line(newAd(), 0, { ip: NEIGHBOUR, ...CURL }));
  expect(await site.blocks()).toMatchObject([{ value: NEIGHBOUR, reason: 'http_library' }]);
  await stack.wait(15 * SECOND);
  expect(map(await site.blocks(), 'value')).toEqual([HOME, NEIGHBOUR]);
});

test('no script and no assets count only on a site whose visitors run the one and fetch the other', async () => {
  const site = await open();
  const codesOfBareClick = async (ip: string) => {
    await site.log(line(newAd(), MINUTE, { ip }));
    return map((await site.clicks()).find((click) => click.ip === ip).reasons, 'code').sort();
  };
  expect(await codesOfBareClick('73.1.1.1')).toEqual([]);
  await site.log(
    ...times(12, (n) => [newAd(), '/app.css'].map((url) => line(url, HOUR, { ip: `73.2.${n}.1` }))).flat(),
  );
  expect(await codesOfBareClick('73.1.2.1')).toEqual(['no_assets']);
  await Promise.all(times(60, (n) => site.hit(newAd(), { ip: `73.3.${n}.1` })));
  expect(await codesOfBareClick('73.1.3.1')).toEqual(['no_assets', 'no_script']);
  expect(await site.blocks()).toEqual([]);
});

test('a customer with a content blocker and a warm cache may come back often', async () => {
  const site = await open();
  await site.log(
    ...times(12, (n) => [newAd(), '/a.css'].map((url) => line(url, 20 * DAY, { ip: `73.2.${n}.1` }))).flat(),
  );
  const hours = [300, 281, 230, 199, 150, 121, 70, 55, 9];
  const visits = hours.flatMap((ago) => [line(newAd(), ago * HOUR), line('/shoes', ago * HOUR - MINUTE)]);
  const lines = sortBy([...visits, line('/a.css', 300 * HOUR)], 'at');
  expect(await site.log(...lines)).toMatchObject({ adClicks: 9, fakeClicks: 0 });
});

test.each(['', 'https://stranger.example/', 'https://sites.google.com/', 'https://google.com.stranger.example/'])(
  'clicks with the referrer "%s" block no home address, nor count against its real click',
  async (referrer) => {
    const site = await open();
    expect((await site.log(...flood({ referrer }))).fakeClicks).toBeGreaterThan(0);
    expect(await site.log(line(newAd()))).toMatchObject({ adClicks: 1, fakeClicks: 0 });
    expect(await site.blocks()).toEqual([]);
  },
);

test("such an address is blocked once Google's click report lists a fake click of it", async () => {
  const site = await open(stack.addConnectedSite());
  await site.hit(newAd(), { ip: NEIGHBOUR, age: 5 * MINUTE });
  await site.refresh();
  await site.log(...flood({ referrer: '', userAgent: IPHONE }));
  expect((await site.clicks())[0]).toMatchObject({ verdict: 'fake', confirmed: null });
  await site.refresh(HOUR);
  expect(await site.blocks()).toEqual([]);
  const [{ clickId, at }] = await site.clicks();
  site.account.clicks.push({ gclid: clickId, date: at.slice(0, 10), campaignId: '9' });
  await site.refresh(HOUR);
  expect(await site.blocks()).toMatchObject([{ value: HOME }]);
});

test('old lines block for what is left of the time, notify nobody, and are skipped past retention', async () => {
  const site = await open();
  const counts = await site.log(
    ...[100, 40].map((days) => line(newAd(), days * DAY, { ip: NEIGHBOUR, ...CURL })),
    ...[11, 10].map((days) => line(newAd(), days * DAY, CURL)),
  );
  expect(counts).toMatchObject({ adClicks: 3, fakeClicks: 3, tooOld: 1 });
  await site.log(line(newAd(), 20 * DAY, CURL));
  const now = clock.now();
  expect(await site.blocks()).toMatchObject([{ value: HOME, createdAt: now, expiresAt: shift(now, 20 * DAY) }]);
  expect(map(await site.clicks(), 'underBlock')).toEqual([false, false, false]);
  expect(await site.notices('blockAdded')).toEqual([]);
});

test("an anonymised or a proxy's address is never blocked", async () => {
  const site = await open();
  const counts = await site.log(...flood({ addressHidden: true }), line(newAd(), 0, { ip: '10.0.0.1', ...CURL }));
  expect(counts).toMatchObject({ adClicks: 8, fakeClicks: 1 });
  expect(await site.blocks()).toEqual([]);
});

test('a log says nothing of whether the tracker works', async () => {
  const site = await open();
  const params = { id: site.domainId };
  await site.log(line(newAd()));
  expect(await owner.call('getDomain', { params })).toMatchObject({ verified: false });
  await site.hit('/');
  const lastVisitAt = clock.now().toISOString();
  clock.advance(5 * HOUR);
  await site.log(line(newAd()));
  expect(await owner.call('getDomainHealth', { params })).toMatchObject({ lastVisitAt });
});
