import { setTimeout as sleep } from 'node:timers/promises';
import { accepted, expect, sessionsOf, test, viewsOf } from './fixtures';

test('a router that drops the gclid before the tracker loads, then moves on: two views, one click', async ({
  site,
  tab,
}) => {
  site.page('/', `<script>history.replaceState(null, '', '/')</script>${site.snippet()}`);
  await tab.goto(`${site.origin}/?gclid=A`);
  await tab.evaluate(`history.replaceState(null, '', '/home')`);
  await accepted(site);
  await tab.evaluate(`history.pushState(null, '', '/b')`);
  await sessionsOf(site).toMatchObject([{ adClick: true, gclid: 'A', landingPath: '/', pageViews: 2 }]);
});

test('in a single-page site a new path or hash route is a view, and a new query or anchor is not', async ({
  site,
  tab,
}) => {
  site.page('/', site.snippet());
  await tab.goto(`${site.origin}/?gbraid=x`);
  await accepted(site);
  await tab.evaluate(`history.pushState(null, '', '/?gbraid=x&sort=price'); location.hash = 'reviews'`);
  await tab.evaluate(`history.pushState(null, '', '/b?gbraid=x')`);
  await tab.goBack();
  await tab.evaluate(`location.hash = '/cart'`);
  await tab.goto(`${site.origin}/elsewhere`);
  await expect.poll(() => site.hits.filter(({ closing }) => closing).length).toBe(4);
  await sessionsOf(site).toMatchObject([{ adClick: true, pageViews: 4 }]);
});

test('leaving by a link is no bounce, and leaving after pressing a banner is', async ({ site, tab }) => {
  site.page('/', `${site.snippet()}<a id="banner" href="#">OK</a> <a href="/elsewhere"><b id="onward">Book</b></a>`);
  await tab.goto(`${site.origin}/?gclid=A`);
  await accepted(site);
  await Promise.all([tab.waitForNavigation(), tab.click('#onward')]);
  await tab.goto(`${site.origin}/?gclid=B`);
  await accepted(site, ({ url }) => url.endsWith('B'));
  await tab.click('#banner');
  await tab.goto(`${site.origin}/elsewhere`);

  const lastOf = (gclid) => accepted(site, ({ url, closing }) => url.endsWith(gclid) && closing !== undefined);
  expect([await lastOf('A'), await lastOf('B')]).toMatchObject([{ closing: false }, { closing: true }]);
});

test('Back to a page that the browser kept is a view, and no click', async ({ site, tab }) => {
  site.page('/', site.snippet());
  await tab.goto(`${site.origin}/?gbraid=x`);
  await accepted(site);
  await tab.evaluate('wasKept = true');
  await tab.goto(`${site.origin}/elsewhere`);
  await tab.goBack();

  expect(await tab.evaluate('window.wasKept')).toBe(true);
  await accepted(site, ({ navigation }) => navigation === 'back_forward');
  await sessionsOf(site).toMatchObject([{ adClick: true, pageViews: 2 }]);
});

test('a background tab reports nothing until it is shown, and hidden time does not count', async ({ site, tab }) => {
  site.page('/', site.snippet());
  const front = await tab.browser().newPage();
  await tab.goto(`${site.origin}/?gclid=A`, { waitUntil: 'networkidle0' });
  expect(await tab.evaluate('[document.hidden, typeof clickweir]')).toEqual([true, 'function']);
  expect(site.hits).toEqual([]);

  const shownAt = Date.now();
  await tab.bringToFront();
  await sessionsOf(site).toMatchObject([{ adClick: true }]);
  await front.bringToFront();
  const first = await accepted(site, ({ closing }) => closing);
  await sleep(600);
  await tab.bringToFront();
  await tab.waitForFunction('!document.hidden');
  await sleep(200);
  await tab.goto(`${site.origin}/elsewhere`);

  const last = await accepted(site, ({ closing, id }) => closing && id !== first.id);
  expect(last.seconds).toBeGreaterThan(first.seconds!);
  expect(last.seconds).toBeLessThan((Date.now() - shownAt) / 1000 - 0.5);
  expect(viewsOf(site)).toHaveLength(1);
  await front.close();
});

test('a prerendered page reports nothing until it is opened', async ({ site, tab }) => {
  let wasPrerendered = false;
  site.app.get('/ran/true', (_request, response) => response.end(() => (wasPrerendered = true)));
  site.page('/', site.snippet(`onload="setTimeout(() => fetch('/ran/' + document.prerendering), 200)"`));
  site.page(
    '/ads',
    '<a href="/?gclid=A">Ad</a><script type="speculationrules">{"prerender":[{"urls":["/?gclid=A"]}]}</script>',
  );
  await tab.goto(`${site.origin}/ads`);
  await expect.poll(() => wasPrerendered).toBe(true);
  expect(site.hits).toEqual([]);

  await tab.click('a');
  await sessionsOf(site).toMatchObject([{ adClick: true, gclid: 'A', pageViews: 1 }]);
});

test("a landing page in another site's frame does not get its viewer blocked", async ({ site, tab }) => {
  site.page('/', site.snippet());
  site.page('/frame', `<iframe src="${site.origin}/?gclid=A"></iframe>`);
  await tab.goto(`${site.trackerOrigin}/frame`);
  expect(await accepted(site)).toMatchObject({ framed: true });
  expect(await site.sessions()).toEqual([]);

  await tab.goto(`${site.origin}/frame`);
  await sessionsOf(site).toMatchObject([{ adClick: true, fake: true }]);
});
