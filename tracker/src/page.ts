import type { Navigation } from '@clickweir/contract';
import { attempt, on } from './guard';

export const isVisible = (): boolean => document.visibilityState === 'visible';

/** A prerendered page and a background tab are hidden, and may never be looked at. */
export function whenFirstShown(work: () => void): void {
  let hasRun = false;
  const check = (): void => {
    if (hasRun || !isVisible()) return;
    hasRun = true;
    work();
  };
  on('visibilitychange prerenderingchange', check);
  check();
}

/** Reading another site's address throws. */
export const isFramedByAnotherSite = (): boolean => !attempt(() => top?.location.href);

/** How the page was loaded. The timing entry still has the query that a router has dropped from `location`. */
export function pageLoad(): { url: string; navigation: Navigation } {
  const entry = performance.getEntriesByType('navigation')[0] as PerformanceNavigationTiming | undefined;
  const type = entry?.type;
  return {
    url: entry?.name.startsWith(`${location.origin}/`) ? entry.name : location.href,
    navigation: type === 'reload' || type === 'back_forward' ? type : 'navigate',
  };
}

/** Banners use the two kinds that are left out as buttons. */
const LINK = 'a[href]:not([href^="#"]):not([href^="javascript:"])';

/** The visitor sent a form or followed a link: to the next page, a booking site, a chat or a phone number. */
export function onGoingOn(listener: () => void): void {
  on('click submit', ({ isTrusted, type, target }) => {
    if (isTrusted && (type === 'submit' || (target as Element).closest(LINK))) listener();
  });
}

/** A new query or anchor is the same page, but a hash router's `#/path` is not. */
const currentRoute = (): string => location.pathname + (/^#!?(\/[^?]+)/.exec(location.hash)?.[1] ?? '');

export function onRouteChange(listener: () => void): void {
  let route = currentRoute();
  const notice = (isNewPage: boolean): void => {
    const hasChanged = route !== currentRoute();
    route = currentRoute();
    if (hasChanged && isNewPage) listener();
  };
  for (const method of ['pushState', 'replaceState'] as const) {
    const original = history[method];
    history[method] = (...given) => {
      original.apply(history, given);
      // Routers replace the address to tidy or redirect it, which shows no second page.
      attempt(() => notice(method === 'pushState'));
    };
  }
  on('popstate hashchange', () => notice(true));
}
