import once from 'lodash/once';
import { SERVER_COOKIE, SERVER_PAGE } from '@/generated/constants';
import type { ServerChoice } from './server-choice-type';

// A page's content policy says which servers it may call, and is fixed when the page loads. So every step is a load.

const KEY = 'clickweir.server';
const YEAR = 365 * 24 * 3600;

/** The cookie only widens the policy. A neighbouring site can set one too, so it never decides which server is used. */
function askPolicyFor(origin: string | null): void {
  document.cookie = `${SERVER_COOKIE}=${origin ?? ''}; path=/; max-age=${origin ? YEAR : 0}; samesite=lax`;
}

const isInPolicy = (origin: string): boolean => document.cookie.split('; ').includes(`${SERVER_COOKIE}=${origin}`);

/** Read once, so that a choice in another tab does not change this one's server. */
const readChoice = once((): string | null | undefined => {
  try {
    const origin = localStorage.getItem(KEY);
    if (!origin || isInPolicy(origin)) return origin;
    askPolicyFor(origin);
    if (!isInPolicy(origin)) return origin;
    window.location.reload();
    return undefined;
  } catch {
    // With storage switched off, nothing was chosen.
    return null;
  }
});

function saveChoice(origin: string | null): boolean {
  try {
    if (origin) localStorage.setItem(KEY, origin);
    else localStorage.removeItem(KEY);
    askPolicyFor(origin);
    return true;
  } catch {
    return false;
  }
}

export const serverChoice: ServerChoice = {
  current: readChoice,
  subscribe: () => () => undefined,
  choose(origin, path = '/') {
    if (!saveChoice(origin)) return Promise.resolve(false);
    window.location.replace(path);
    return Promise.resolve(true);
  },
  takePath: () => undefined,
  openScreen: () => window.location.assign(SERVER_PAGE),
  closeScreen: (parent) => window.location.replace(parent),
};
