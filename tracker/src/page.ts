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
  // A frame written with `srcdoc` has no address but its parent's.
  const shown = location.host ? location.href : document.baseURI;
  return {
    url: entry?.name.startsWith(`${location.origin}/`) ? entry.name : shown,
    navigation: type === 'reload' || type === 'back_forward' ? type : 'navigate',
  };
}

/** Banners use the two kinds that are left out as buttons. */
const LINK = 'a[href]:not([href^="#"]):not([href^="javascript:"])';

/** The part of the Navigation API's `navigate` event that is used here. */
interface PageChange {
  navigationType: string;
  destination: { sameDocument: boolean };
}

/** The visitor sent a form or followed a link: to the next page, a booking site, a chat or a phone number. */
export function onGoingOn(listener: () => void): void {
  on('click submit', (event) => {
    // Outside a shadow root, the target is only the root's host.
    const isOnLink = event.composedPath().some((node) => (node as Partial<Element>).matches?.(LINK));
    if (event.isTrusted && (event.type === 'submit' || isOnLink)) listener();
  });
  // This also hears of closed shadow roots, of forms inside open ones, and of buttons that set the address.
  const { navigation } = window as { navigation?: Partial<EventTarget> };
  navigation?.addEventListener?.('navigate', (event) =>
    attempt(() => {
      const { navigationType, destination } = event as Event & PageChange;
      if (navigationType === 'push' && !destination.sameDocument && navigator.userActivation.isActive) listener();
    }),
  );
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
