import type { BrowserReport, ScopeReport } from '@clickweir/contract';
import { attempt } from './guard';

const TOOL_GLOBAL = /^(\$?cdc_|__(playwright|pw|nightmare|\w*driver_)|_*(puppeteer|selenium)|_phantom|callPhantom)/;

/** Also runs in the worker, from its source text, so it may use nothing outside itself. */
export function describeScope(): ScopeReport {
  const { userAgentData } = navigator as { userAgentData?: { brands: { brand: string }[] } };
  return {
    userAgent: navigator.userAgent.slice(0, 1000),
    platform: navigator.platform,
    brands: userAgentData?.brands.map(({ brand }) => brand).join(),
  };
}

/** The same for every person, so it tells nobody apart and needs no consent. */
export function describeAutomation(): BrowserReport {
  const traces = Object.keys(window).filter((name) => TOOL_GLOBAL.test(name));
  return { webdriver: !!navigator.webdriver, traces: traces.slice(0, 5) };
}

/** Each engine words this error in its own way, which no change of user agent alters. */
function isV8(): boolean {
  try {
    return !(0).toFixed(-1);
  } catch (error) {
    return String(error).includes('digits argument');
  }
}

/** V8 formats a logged error's stack only when a debugging client is there to be shown it. */
function isInspected(): boolean {
  const hooks = Error as { prepareStackTrace?: unknown };
  const original = hooks.prepareStackTrace;
  let wasFormatted = false;
  hooks.prepareStackTrace = () => {
    wasFormatted = true;
    return '';
  };
  // A fresh console, because error-reporting libraries wrap the page's own and read the stack themselves.
  attempt(() => (console as { context?: () => Console }).context?.().debug(new Error()));
  hooks.prepareStackTrace = original;
  return wasFormatted;
}

// Sites replace these globals with their own, such as a function `outerHeight`.
const size = (...sides: number[]): number[] => sides.map((side) => +side || 0);

export function describeBrowser(): BrowserReport {
  return {
    ...describeScope(),
    inspected: attempt(isInspected),
    v8: isV8(),
    touchPoints: navigator.maxTouchPoints,
    pointerless: matchMedia('(any-pointer: none)').matches,
    screen: size(screen.width, screen.height),
    window: size(outerWidth, outerHeight),
    viewport: size(innerWidth, innerHeight),
  };
}
