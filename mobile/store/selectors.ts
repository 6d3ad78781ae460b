import type { Domain, Locale, RouteName, RouteResponse, User } from '@clickweir/contract';
import { createSelector } from '@reduxjs/toolkit';
import { readableHostname } from '@/i18n/hostname';
import type { ApiRequest } from '@/services/api';
import { withChanges } from './changes';
import { keyOfRead } from './reads/slice';
import type { RootState } from './state';

// Reads that are the same on every domain and range.
export const DOMAINS_READ: ApiRequest<'listDomains'> = { name: 'listDomains', input: { query: {} } };
export const UNREAD_READ: ApiRequest<'getUnreadCount'> = { name: 'getUnreadCount', input: {} };

const selectWaiting = ({ queue }: RootState): RootState['queue']['waiting'] => queue.waiting;

/** Selects the latest answer to a request, with the changes that are still waiting laid over it. */
export function answerSelector<Name extends RouteName>(
  request: ApiRequest<Name>,
): (state: RootState) => RouteResponse<Name> | undefined {
  const key = keyOfRead(request);
  return createSelector(
    [({ reads }: RootState) => reads[key]?.data, selectWaiting],
    (data, waiting) => withChanges({ ...request, data }, waiting) as RouteResponse<Name> | undefined,
  );
}

export const selectUser = createSelector(
  [({ session }: RootState) => session.user, selectWaiting],
  (user, waiting): User | null =>
    user &&
    waiting.reduce((shown, { name, input }) => (name === 'updateMe' ? { ...shown, ...input.body } : shown), user),
);

export const selectLocale = (state: RootState): Locale => selectUser(state)?.locale ?? state.preferences.locale;

const selectDomainList = answerSelector(DOMAINS_READ);
/** With hostnames as their owners write them. The server answers in punycode, and takes either form. */
export const selectDomains = createSelector([selectDomainList], (list): Domain[] | undefined =>
  list?.items.map((domain) => ({ ...domain, hostname: readableHostname(domain.hostname) })),
);

export function selectActiveDomain(state: RootState): Domain | undefined {
  const domains = selectDomains(state);
  return domains?.find(({ id }) => id === state.preferences.activeDomainId) ?? domains?.[0];
}

const selectUnread = answerSelector(UNREAD_READ);
export const selectUnreadCount = (state: RootState): number | undefined => selectUnread(state)?.unread;
