import type { Page } from 'puppeteer-core';
import type { TrackedSite } from '../../dev/support/tracked-site';
import { accepted, expect, test } from './fixtures';

/** Unlike Puppeteer's own `evaluate`, this does not count as a person's gesture. */
async function runInPage(tab: Page, expression: string) {
  const session = await tab.createCDPSession();
  await session.send('Runtime.evaluate', { expression, awaitPromise: true });
}

const STAY_40_SECONDS = 'const now = performance.now.bind(performance); performance.now = () => now() + 40_000';
const NEXT_FRAMES = 'new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))';

async function land(site: TrackedSite, tab: Page, html: string) {
  site.page('/', site.snippet('data-worker="off"') + html);
  await tab.goto(`${site.origin}/?gclid=A`);
  await accepted(site);
}

/** The test's browser is automated and is scored as such, so only what is said of its conduct is of interest. */
async function conductReasons(site: TrackedSite) {
  await accepted(site, ({ closing }) => closing !== undefined);
  const [session] = await site.sessions();
  return session!.reasons.map(({ code }) => code).filter((code) => ['no_input', 'quick_exit'].includes(code));
}

test('typing in an embedded form on a touch screen is not idleness', async ({ site, tab }) => {
  await tab.setViewport({ width: 390, height: 800, hasTouch: true });
  site.page(
    '/form',
    '<input style="position: fixed; inset: 0; height: 100%" oninput="parent.postMessage(value, `*`)">',
  );
  const onSent = `<script>onmessage = ({ data }) => data === 'Hi' && clickweir('conversion')</script>`;
  await land(site, tab, `<iframe src="${site.trackerOrigin}/form"></iframe>${onSent}`);
  await runInPage(tab, NEXT_FRAMES);
  await tab.touchscreen.tap(60, 60);
  await runInPage(tab, NEXT_FRAMES);
  await tab.keyboard.type('Hi');
  await accepted(site, ({ type }) => type === 'conversion');
  await runInPage(tab, STAY_40_SECONDS);
  await tab.goto(`${site.origin}/elsewhere`);

  expect(await conductReasons(site)).toEqual([]);
  expect(site.hits.at(-1)).toMatchObject({ interactions: 0, unseenInput: true });
});

test('a screen reader that moves only the focus and the scroll is not idle', async ({ site, tab }) => {
  await land(site, tab, '<a href="/a">One</a><p style="height: 3000px"></p><a href="/b">Two</a>');
  await runInPage(tab, `for (const link of document.links) link.focus(); ${STAY_40_SECONDS}`);
  await tab.goto(`${site.origin}/elsewhere`);
  expect(await conductReasons(site)).toEqual([]);
});

test('a page that moves by itself does not hide an idle visitor', async ({ site, tab }) => {
  const carousel = '<div id="slides" style="overflow: auto"><p style="width: 9000px">Offers</p></div>';
  const ticker = '<div id="news" style="overflow: auto; height: 60px"><p style="height: 900px">News</p></div>';
  const banner = '<div role="dialog"><button id="agree">Accept cookies</button></div>';
  const chat = `<iframe id="chat" src="${site.trackerOrigin}/elsewhere"></iframe>`;
  await land(site, tab, `<input id="search">${carousel}${ticker}${banner}${chat}<p style="height: 9000px"></p>`);
  await runInPage(tab, 'search.focus(); agree.focus(); chat.focus()');
  await runInPage(tab, `slides.scrollLeft = 500; news.scrollTop = 60; ${NEXT_FRAMES}`);
  await runInPage(tab, `scrollTo({ top: 8000, behavior: 'smooth' }); new Promise((done) => (onscrollend = done))`);
  await runInPage(tab, STAY_40_SECONDS);
  await tab.goto(`${site.origin}/elsewhere`);
  expect(await conductReasons(site)).toEqual(['no_input']);
});

const LINK = '<a href="/elsewhere"><b>Book a table</b></a>';
for (const [way, mode, html] of [
  ['a link in an open shadow root', 'open', LINK],
  ['a link in a closed shadow root', 'closed', LINK],
  ['a form in a shadow root', 'open', '<form action="/elsewhere"><button>Book a table</button></form>'],
  ['a button that sets the address', 'open', `<button onclick="location.href = '/elsewhere'">Book a table</button>`],
]) {
  test(`leaving by ${way} is no bounce`, async ({ site, tab }) => {
    await land(site, tab, `<div><template shadowrootmode="${mode}">${html}</template></div>`);
    await Promise.all([tab.waitForNavigation(), tab.mouse.click(20, 16)]);
    expect(await conductReasons(site)).toEqual([]);
  });
}
