import { escape } from 'lodash-es';
import { accepted, expect, sessionsOf, test } from './fixtures';

test('a hit that meets a busy collector is sent again, and a refused one is not', async ({ site, tab }) => {
  const tries: string[] = [];
  site.intercept = ({ type }) => {
    tries.push(type);
    if (type === 'conversion') return 422;
    return tries.filter((tried) => tried === 'view').length < 3 ? 503 : undefined;
  };
  site.page('/', site.snippet(`data-worker="off" onload="clickweir('conversion')"`));
  await tab.goto(`${site.origin}/?gclid=A`);

  expect((await accepted(site)).age).toBeGreaterThan(2000);
  await sessionsOf(site).toMatchObject([{ adClick: true, pageViews: 1 }]);
  expect(tries.sort()).toEqual(['conversion', 'view', 'view', 'view']);
  await expect.poll(() => tab.evaluate('Object.keys(localStorage).join()')).not.toContain(site.domain.siteKey);
});

test('hits that were lost with their page are sent from the next one', async ({ site, tab }) => {
  site.page('/', `<script>fetch = () => Promise.reject(new TypeError('offline'))</script>${site.snippet()}`);
  const damage = `localStorage['clickweir:${site.domain.siteKey}:damaged'] = '{'`;
  site.page('/b', `<script>${damage}</script>${site.snippet()}`);
  await tab.goto(`${site.origin}/?gclid=A`);
  await tab.keyboard.press('End');
  await tab.goto(`${site.origin}/elsewhere`);
  expect(site.hits).toEqual([]);

  await tab.goto(`${site.origin}/b`);
  expect(await accepted(site, ({ closing }) => closing)).toMatchObject({ interactions: 1 });
  await expect.poll(() => tab.evaluate('Object.keys(localStorage).join()')).not.toContain(site.domain.siteKey);
  expect((await site.sessions()).filter(({ adClick }) => adClick)).toMatchObject([{ gclid: 'A' }]);
});

test('with storage blocked, a visit of two pages is still one', async ({ site, tab }) => {
  const block = `Object.defineProperty(window, 'localStorage', { get() { throw new DOMException('', 'SecurityError'); } })`;
  site.page('/{b}', `<script>${block}</script>${site.snippet()}`);
  await tab.goto(`${site.origin}/?gclid=A`);
  expect(await accepted(site)).not.toHaveProperty('device');
  await tab.goto(`${site.origin}/b`);
  await sessionsOf(site).toMatchObject([{ adClick: true, pageViews: 2 }]);
});

for (const [name, rule] of [
  ['workers', "worker-src 'none'"],
  ['untrusted script addresses', "require-trusted-types-for 'script'"],
]) {
  test(`a content policy that forbids ${name} costs only the worker's answer`, async ({ site, tab }) => {
    const policy = `default-src 'none'; script-src ${site.trackerOrigin}; connect-src ${site.trackerOrigin}; ${rule}`;
    site.page('/', site.snippet(), { 'Content-Security-Policy': policy, 'Referrer-Policy': 'no-referrer' });
    await tab.goto(`${site.origin}/?gclid=A`);
    await sessionsOf(site).toMatchObject([{ adClick: true }]);
    await tab.goto(`${site.origin}/elsewhere`);
    const { browser } = await accepted(site, ({ closing }) => closing);
    expect(browser).toHaveProperty('platform');
    expect(browser).not.toHaveProperty('worker');
  });
}

test("it works from the site's own host, under no-referrer and beside clashing globals", async ({ site, tab }) => {
  const globals = '<script>function outerHeight() {} var screen = "home"; Intl = null</script>';
  site.page('/', globals + site.snippet().replace(site.trackerOrigin, ''), { 'Referrer-Policy': 'no-referrer' });
  await tab.goto(`${site.origin}/?gclid=A`);
  await tab.evaluate(`clickweir(); clickweir('unknown', {})`);
  await sessionsOf(site).toMatchObject([{ adClick: true }]);
});

test('data-worker="off" starts no worker', async ({ site, tab }) => {
  const spy = '<script>workers = 0; Worker = function () { workers += 1; }</script>';
  const counts = [];
  for (const choice of ['on', 'off']) {
    site.page(`/${choice}`, spy + site.snippet(`data-worker="${choice}"`));
    await tab.goto(`${site.origin}/${choice}`);
    counts.push(await tab.evaluate('new Promise((resolve) => setTimeout(() => resolve(workers), 10))'));
  }
  expect(counts).toEqual([1, 0]);
});

test('reading is reported while it lasts, in case the closing hit is lost', async ({ site, tab }) => {
  const hurry = 'const wait = setTimeout; setTimeout = (work, delay) => wait(work, delay / 100)';
  site.page('/', `<script>${hurry}</script>${site.snippet()}`);
  await tab.goto(site.origin);
  expect(await accepted(site, ({ seconds }) => seconds)).not.toHaveProperty('closing');
  await accepted(site, ({ browser }) => browser?.worker);
  await sessionsOf(site).toMatchObject([{ durationSec: expect.any(Number) }]);
});

test("an agency's key beside the owner's gets the same view and conversion", async ({ stack, site, tab }) => {
  const { siteKey } = await (await stack.addUser()).addDomain();
  site.page('/', site.snippet() + site.snippet().replace(site.domain.siteKey, siteKey));
  await tab.goto(site.origin);
  await tab.evaluate(`clickweir('conversion')`);
  for (const key of [site.domain.siteKey, siteKey]) {
    const view = await accepted(site, (hit) => hit.site === key && hit.type === 'view');
    expect(await accepted(site, (hit) => hit.site === key && hit.type === 'conversion')).toMatchObject({
      view: view.id,
    });
  }
});

test("an optimiser's copy of the tracker still reports to the server", async ({ stack, site, tab }) => {
  const script = await (await fetch(`${stack.url}/t.js`)).text();
  const strays: string[] = [];
  site.app.post('/{*any}', (request, response) => {
    strays.push(request.path);
    response.sendStatus(404);
  });
  const onCdn = `${site.trackerOrigin}/cdn/t.js`;
  const copies = ['/wp-content/cache/min/1/t.js', '/litespeed/js/5d41402a.js', '/assets/t.js', onCdn];
  for (const [n, path] of copies.entries()) {
    site.app.get(new URL(path, site.origin).pathname, (_request, response) => response.type('js').send(script));
    site.page(`/${n}`, site.snippet().replace(`${site.trackerOrigin}/t.js`, path));
    await tab.goto(`${site.origin}/${n}?gclid=${n}`);
    await sessionsOf(site).toHaveLength(n + 1);
  }
  // Only a copy that looks like the site's own forwarding of the script has to ask.
  expect(new Set(strays)).toEqual(new Set(['/assets/t', '/cdn/t']));
});

test("a click on Google Translate's copy of the site counts", async ({ site, tab }) => {
  site.page('/', site.snippet());
  await tab.goto(`${site.origin.replace('shop.example', 'shop-example.translate.goog')}/?gclid=A`);
  await sessionsOf(site).toMatchObject([{ adClick: true }]);
});

for (const source of ['src', 'srcdoc']) {
  test(`a conversion from a sandboxed frame with ${source} converts the visit`, async ({ site, tab }) => {
    const pixel = site.snippet(`onload="clickweir('conversion')"`);
    site.page('/', site.snippet());
    site.page('/pixel', pixel);
    site.page(
      '/checkout',
      `<iframe sandbox="allow-scripts" ${source}="${source === 'src' ? '/pixel' : escape(pixel)}"></iframe>`,
    );
    await tab.goto(`${site.origin}/?gclid=A`);
    await accepted(site);
    await tab.goto(`${site.origin}/checkout`);
    await sessionsOf(site).toMatchObject([{ adClick: true, converted: true, pageViews: 1 }]);
  });
}
