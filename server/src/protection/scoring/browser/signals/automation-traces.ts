import { finding, type BrowserSignal } from '../finding';

const TOOLS: [string, RegExp][] = [
  ['Playwright', /^__(playwright|pwInitScripts)/],
  ['Puppeteer', /^_*puppeteer_/],
  ['Selenium', /^\$?cdc_[a-zA-Z\d]{22}_|^__(selenium|webdriver|driver|fxdriver)_(evaluate|unwrapped|script)/],
  ['PhantomJS', /^(_phantom|callPhantom)$/],
  ['Nightmare', /^__nightmare$/],
];

/** The tracker reports any global that looks like a tool's. Only the exact names count, since sites have globals too. */
export const automationTraces: BrowserSignal = ({ report: { traces = [] } }) => {
  const tool = TOOLS.find(([, pattern]) => traces.some((name) => pattern.test(name)))?.[0];
  return tool ? finding('automation_traces', 'proof', { tool }) : null;
};
