import type { BrowserReport } from '@clickweir/contract';
import fc from 'fast-check';
import { pick } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { plainReport } from '../../../../../dev/support/browser-reports';
import { CHROME, HEADLESS_CHROME, IPHONE } from '../../../../../dev/support/hits';
import { BROWSER_CODES, judgeBrowser, type BrowserEvidence } from './index';

const chromeOn = (system: string) => CHROME.replace(/\(.*?\)/, `(${system})`);
const LINUX = chromeOn('X11; Linux x86_64');
const ANDROID = chromeOn('Linux; Android 10; K').replace('Safari', 'Mobile Safari');
const WEB_VIEW = ANDROID.replace('K)', 'SM-A546E Build/UP1A; wv)').replace('Chrome', 'Version/4.0 Chrome');
const MAC_SAFARI = IPHONE.replace(/\(.*?\)/, '(Macintosh; Intel Mac OS X 10_15_7)').replace(' Mobile/15E148', '');
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
const LINUX_FIREFOX = FIREFOX.replace('Windows NT 10.0; Win64; x64', 'X11; Linux x86_64');
const ON_ARM = { platform: 'Linux aarch64', worker: { platform: 'Linux aarch64' } };

/** A browser that really is `actual`, but for `changes`. A changed user agent is also the request's. */
function browser(actual: string, changes: BrowserReport = {}): BrowserEvidence {
  return { userAgent: changes.userAgent ?? actual, report: { ...plainReport(actual), ...changes } };
}

const verdictOn = (evidence: BrowserEvidence) =>
  judgeBrowser(evidence).map(({ code, strength, params }) => [code, strength, ...Object.values(params)].join(' '));

describe('each signal alone', () => {
  const cases: [string, BrowserEvidence][] = [
    ['webdriver proof', browser(CHROME, { webdriver: true })],
    ['headless proof', { userAgent: HEADLESS_CHROME }],
    ['headless proof', { userAgent: CHROME, headers: { 'sec-ch-ua': '"HeadlessChrome";v="141"' } }],
    ['headless proof', browser(CHROME, { worker: { userAgent: HEADLESS_CHROME } })],
    ['automation_traces proof Playwright', browser(CHROME, { traces: ['__playwright__binding__'] })],
    ['automation_traces proof Selenium', browser(CHROME, { traces: ['cdc_adoQpoasnfa76pfcZLmcfl_Array'] })],
    ['declared_bot proof', { userAgent: 'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)' }],
    ['declared_bot proof', browser(`${LINUX} AhrefsBot/7.0`, ON_ARM)],
    ['declared_bot proof', { userAgent: `${LINUX} PriceBot`, report: ON_ARM }],
    ['declared_bot proof', browser(`${ANDROID} (compatible; Bytespider; spider@crawler.example)`, ON_ARM)],
    ['declared_bot proof', { userAgent: `${ANDROID} https://crawler.example/bot` }],
    ['http_library proof python-requests', { userAgent: 'python-requests/2.32.3', isLogged: true }],
    ['declared_bot strong', browser(`${LINUX} Chrome-Lighthouse`, ON_ARM)],
    ['system_mismatch strong Windows Linux', browser(LINUX, { ...ON_ARM, userAgent: CHROME })],
    ['declared_bot strong', browser(`${CHROME} Chrome-Lighthouse`)],
    ['system_mismatch strong Windows Linux', browser(LINUX, { userAgent: CHROME })],
    ['engine_mismatch strong Firefox', browser(CHROME, { userAgent: FIREFOX })],
    ['engine_mismatch strong Safari', { userAgent: IPHONE, headers: { 'sec-ch-ua': '"Chromium";v="141"' } }],
    ['worker_mismatch strong', browser(CHROME, { worker: { platform: 'Linux x86_64' } })],
    ['worker_mismatch strong', browser(ANDROID, { worker: { platform: 'Linux x86_64' } })],
    ['worker_mismatch strong', browser(CHROME, { worker: { brands: '' } })],
    ['agent_mismatch strong', { ...browser(LINUX), userAgent: CHROME }],
    ['emulated_screen strong', browser(CHROME, { screen: [1280, 720], viewport: [1280, 720], window: [1288, 851] })],
    ['emulated_touch strong', { userAgent: ANDROID, report: { touchPoints: 1 } }],
    ['no_pointer weak', browser(CHROME, { pointerless: true })],
    ['software_graphics weak', browser(CHROME, { renderer: 'ANGLE (Mesa, llvmpipe (LLVM 15.0.6))' })],
    ['debugger weak', browser(CHROME, { inspected: true })],
  ];
  test.each(cases)('%s', (verdict, evidence) => expect(verdictOn(evidence)).toEqual([verdict]));

  test('every code has a case', () => {
    expect(new Set(cases.map(([verdict]) => verdict.split(' ')[0]))).toEqual(new Set(BROWSER_CODES));
  });
});

test('an extension that changes the user agent is one finding, however many traits it contradicts', () => {
  expect(verdictOn(browser(CHROME, { userAgent: IPHONE }))).toEqual(['system_mismatch strong iOS Windows']);
});

test('a debugger counts fully beside a disguise, and not beside weak signs', () => {
  expect(verdictOn(browser(LINUX, { userAgent: CHROME, inspected: true }))).toContain('debugger strong');
  expect(verdictOn(browser(LINUX, { pointerless: true, inspected: true }))).toContain('debugger weak');
});

describe('nothing is held against', () => {
  const plain = [CHROME, LINUX, ANDROID, IPHONE, MAC_SAFARI, FIREFOX, chromeOn('X11; CrOS x86_64 14541.0.0')];
  const intel = { platform: 'Linux x86_64', worker: { platform: 'Linux x86_64' } };

  test.each<[string, BrowserEvidence]>([
    ['a hit without evidence', {}],
    ['a hit posted with curl', { userAgent: 'curl/8.5.0' }],
    ['a hit posted from Node', { userAgent: 'node', report: null, headers: {} }],
    ['Facebook on Android', browser(`${WEB_VIEW} [FB_IAB/FB4A;FBAV/480.0.0.54.88;]`, { worker: { brands: '' } })],
    ['Instagram on an iPhone', browser(IPHONE.replace(/Version.*/, 'Mobile/15E148 Instagram 350.0 (iPhone15,2)'))],
    ['the Google app', browser(IPHONE.replace('Version/18.6', 'GSA/380.0.788317806'))],
    ['a CUBOT phone before consent', { userAgent: WEB_VIEW.replace('SM-A546E', 'CUBOT KingKong 9') }],
    ['an M bot 60 before consent', { userAgent: WEB_VIEW.replace('SM-A546E', 'M bot 60'), report: { traces: [] } }],
    ['an app that repeats such a name', { userAgent: `${ANDROID} [FBAN/FB4A;FBMF/CUBOT;FBDV/M bot 60;FBSV/9]` }],
    ['a laptop with Linux on ARM', browser(LINUX, ON_ARM)],
    ['a phone that is named like a bot', browser(WEB_VIEW.replace('SM-A546E', 'M Bot 54'))],
    ['an app whose name isbot knows', browser(`${WEB_VIEW} NewsReader/2.0 (+https://news.example)`)],
    ['an iPad, which calls itself a Mac', { ...browser(MAC_SAFARI, { touchPoints: 5 }), userAgent: IPHONE }],
    ['an app on an iPad', browser(MAC_SAFARI, { touchPoints: 5, userAgent: IPHONE.replaceAll('iPhone', 'iPad') })],
    ['"Request desktop site" on an iPhone', browser(IPHONE, { userAgent: MAC_SAFARI })],
    ['"Request desktop site" on Android', browser(ANDROID, { userAgent: LINUX })],
    ['a phone whose desktop mode says Windows', browser(ANDROID, { userAgent: CHROME })],
    ['a phone that reports one finger', browser(ANDROID, { touchPoints: 1 })],
    ['an Intel tablet', browser(ANDROID, intel)],
    ['an Android app on a Chromebook', browser(WEB_VIEW, { ...intel, touchPoints: 1 })],
    ['Tor Browser on Linux, whose requests say Windows', { ...browser(LINUX_FIREFOX), userAgent: FIREFOX }],
    ['a browser that hides its screen', browser(FIREFOX, { screen: [1400, 900], viewport: [1400, 900] })],
    ['full screen', browser(CHROME, { viewport: [1920, 1080], window: [1936, 1096] })],
    ['a window across two monitors', browser(CHROME, { viewport: [3000, 1300], window: [3000, 1400] })],
    ['a tab that opened in the background', browser(CHROME, { window: [0, 0] })],
    ['a site with globals of its own', browser(CHROME, { traces: ['__pwaInstallPrompt', 'cdc_config', 'selenium'] })],
  ])('%s', (_name, evidence) => expect(verdictOn(evidence)).toEqual([]));

  test('a plain browser, whichever parts of its report are missing', () => {
    fc.assert(
      fc.property(fc.constantFrom(...plain), fc.subarray(Object.keys(plainReport(CHROME))), (userAgent, fields) => {
        expect(verdictOn({ userAgent, report: pick(plainReport(userAgent), fields) })).toEqual([]);
        expect(verdictOn(browser(userAgent))).toEqual([]);
      }),
    );
  });
});
