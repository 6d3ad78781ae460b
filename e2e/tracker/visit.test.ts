import { gzipSync } from 'node:zlib';
import { CAMPAIGN_PARAMETERS } from '@clickweir/contract';
import { accepted, expect, sessionsOf, test, viewsOf } from './fixtures';

const PIXEL = '<script>fbq = () => {}</script>';
const QUEUE = '<script>window.clickweir ||= (...call) => (clickweir.q ||= []).push(call)</script>';

test('the script is under 5,000 bytes gzipped', async ({ stack }) => {
  const script = await (await fetch(`${stack.url}/t.js`)).text();
  expect(script).toContain('clickweir');
  expect(gzipSync(script).length).toBeLessThan(5000);
});

test('a visit over plain HTTP reports its campaign, input and conversion, and nothing private', async ({
  site,
  tab,
}) => {
  site.page('/', `${PIXEL}${site.snippet()}<input>`, { 'Set-Cookie': '_fbp=fb.1.17.42' });
  const campaign = CAMPAIGN_PARAMETERS.map((name) => `${name}=${name}`).join('&');
  await tab.goto(`${site.origin}/?email=secret&${campaign}#secret`, { referer: 'http://search.example/?q=secret' });
  const view = await accepted(site, ({ type }) => type === 'view');
  await tab.type('input', 'secret');
  await tab.evaluate(`document.body.click(); clickweir('conversion')`);
  expect(await tab.evaluate('isSecureContext')).toBe(false);
  await tab.goto(`${site.origin}/elsewhere`);

  expect(view).toMatchObject({ url: `${site.origin}/?${campaign}`, navigation: 'navigate', fbp: 'fb.1.17.42' });
  expect(await accepted(site, ({ closing }) => closing)).toMatchObject({ view: view.id, interactions: 6 });
  await sessionsOf(site).toMatchObject([
    {
      adClick: true,
      platform: 'microsoft',
      keyword: 'utm_term',
      referrer: 'search.example',
      pageViews: 1,
      converted: true,
    },
  ]);
  expect(JSON.stringify(site.hits)).not.toContain('secret');
});

test('a straight mouse line at one speed is told from a curve', async ({ site, tab }) => {
  site.page('/', site.snippet());
  await tab.goto(site.origin);
  await tab.mouse.move(400, 200, { steps: 20 });
  await tab.evaluate(`history.pushState(null, '', '/curve')`);
  for (let step = 1; step <= 20; step += 1) await tab.mouse.move(400 - step * step, 200 + 80 * Math.sin(step / 3));
  await tab.goto(`${site.origin}/elsewhere`);

  const line = await accepted(site, ({ closing, url }) => closing && url.endsWith('/'));
  const curve = await accepted(site, ({ closing, url }) => closing && url.endsWith('/curve'));
  expect([line.pointer, curve.pointer]).toEqual([
    { moves: 19, even: 18 },
    { moves: 20, even: 0 },
  ]);
});

for (const query of ['gclid=A', 'gbraid=x', 'utm_source=google&utm_medium=cpc']) {
  test(`?${query} is one ad click after five reloads`, async ({ site, tab }) => {
    site.page('/', site.snippet('data-worker="off"'));
    await tab.goto(`${site.origin}/?${query}`);
    await accepted(site);
    for (let reloads = 0; reloads < 5; reloads += 1) await tab.reload();
    await sessionsOf(site).toMatchObject([{ adClick: true, pageViews: 6 }]);
    expect(viewsOf(site)[1]?.navigation).toBe('reload');
  });
}

test('badly encoded and overlong addresses keep their click', async ({ site, tab }) => {
  site.page('/', site.snippet());
  const terms = ['50%', 'promo%E7%E3o', 'a%00b', 'x'.repeat(9000)];
  for (const [index, term] of terms.entries()) await tab.goto(`${site.origin}/?utm_term=${term}&gclid=${index}`);
  const keywords = ['50%', 'promoo', 'ab', 'x'.repeat(200)];
  await sessionsOf(site).toEqual(
    expect.arrayContaining(keywords.map((keyword) => expect.objectContaining({ adClick: true, keyword }))),
  );
});

test('a click id is found wherever a redirect or a template left it, and nothing beside it is sent', async ({
  site,
  tab,
}) => {
  site.page('/{*any}', site.snippet('data-worker="off"'));
  const landings = [
    '/#/offer?email=secret&gclid=A',
    '/?lang=secret&amp;gclid=B',
    '/login?next=%2Foffer%3Ftoken%3Dsecret%26gclid%3DC%26email%3Dsecret',
    '/offer&email=secret&gclid=D',
  ];
  for (const landing of landings) await tab.goto(site.origin + landing);
  await expect.poll(async () => (await site.sessions()).map(({ gclid }) => gclid).sort()).toEqual([...'ABCD']);
  expect(JSON.stringify(site.hits)).not.toContain('secret');
});

test('included twice it reports once, also a conversion that was called before it loaded', async ({ site, tab }) => {
  const throughTagManager = `<script async src="${site.trackerOrigin}/t.js?site=${site.domain.siteKey}"></script>`;
  site.page('/', `${QUEUE}<script>clickweir('conversion')</script>${throughTagManager}${site.snippet()}`);
  await tab.goto(site.origin);
  await tab.evaluate(`history.pushState(null, '', '/b')`);
  await tab.waitForNetworkIdle({ idleTime: 100 });
  await sessionsOf(site).toMatchObject([{ pageViews: 2, converted: true }]);
  expect(site.hits.filter(({ type }) => type === 'conversion')).toHaveLength(1);
});

test('consent mode stores and fingerprints nothing until it is allowed, and counts the click once', async ({
  site,
  tab,
}) => {
  const spy = `<script>
    touched = [];
    for (const [owner, name] of [[window, 'localStorage'], [window, 'screen'], [Document.prototype, 'cookie']]) {
      const { get } = Object.getOwnPropertyDescriptor(owner, name);
      Object.defineProperty(owner, name, { get() { touched.push(name); return get.call(this); } });
    }
  </script>`;
  site.page('/', PIXEL + spy + site.snippet('data-consent="required"'), { 'Set-Cookie': '_fbp=fb.1.17.42' });
  await tab.goto(`${site.origin}/?gbraid=x`);
  const view = await accepted(site);
  expect(Object.keys(view).sort()).toEqual(['age', 'browser', 'id', 'navigation', 'site', 'type', 'url']);
  expect(view.browser).toEqual({ webdriver: true, traces: [] });
  expect(await tab.evaluate('touched')).toEqual([]);
  expect(await tab.evaluate(`clickweir('consent', window.bannerAnswer); localStorage.length`)).toBe(0);

  await tab.evaluate(`clickweir('consent')`);
  const identified = await accepted(site, ({ traits }) => traits);
  expect(identified).toMatchObject({ view: view.id, device: expect.any(String), fbp: 'fb.1.17.42' });
  await sessionsOf(site).toMatchObject([{ adClick: true, pageViews: 1 }]);

  await tab.evaluate(`clickweir('consent', false); clickweir('conversion')`);
  expect(await accepted(site, ({ type }) => type === 'conversion')).not.toHaveProperty('device');
  expect(await tab.evaluate('localStorage.length')).toBe(0);
});

test('consent that was given before the script loaded covers the first hit', async ({ site, tab }) => {
  site.page('/', `${QUEUE}<script>clickweir('consent')</script>${site.snippet('data-consent="required"')}`);
  await tab.goto(site.origin);
  expect(await accepted(site, ({ type }) => type === 'view')).toHaveProperty('device');
});
