import type { RouteName } from '@clickweir/contract';
import { mayCall } from '@/store/access/may-call';
import { useAppSelector } from '@/store/hooks';
import { selectActiveDomain, selectDomains } from '@/store/selectors';

/** Whether the user may call a route on this domain, or else on the active one. A control for one that they may not is left out. */
export function useMay(name: RouteName, domainId?: string): boolean {
  return useAppSelector((state) => {
    if (name === 'createDomain') return state.session.user?.mayAddDomains ?? false;
    const domain = domainId ? selectDomains(state)?.find(({ id }) => id === domainId) : selectActiveDomain(state);
    return mayCall(name, domain?.role ?? 'viewer');
  });
}
