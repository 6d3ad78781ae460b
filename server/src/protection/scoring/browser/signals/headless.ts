import { finding, type BrowserSignal } from '../finding';

const HEADLESS = /Headless(Chrome|Edg)|PhantomJS|SlimerJS|\b(Playwright|Puppeteer|Selenium|Cypress)\//;

/** A disguise often covers the page's user agent, and misses the worker's or the list of brands. */
export const headless: BrowserSignal = ({ report, userAgent, brandsHeader }) => {
  const names = [userAgent, brandsHeader, report.userAgent, report.brands, report.worker?.userAgent];
  return names.some((name) => name && HEADLESS.test(name)) ? finding('headless', 'proof') : null;
};
