import { useEffect, useRef } from 'react';
import { useDomains } from '@/hooks/useDomains';
import { openDashboard } from './navigation';

/** Closes the open screens when the active domain is no longer shared, or a form begun for it would go to the next one. */
export function LostDomainExit(): null {
  const { domains, active } = useDomains();
  const shown = useRef(active);
  useEffect(() => {
    const last = shown.current;
    shown.current = active;
    if (active && last && last.role !== 'owner' && !domains.some(({ id }) => id === last.id)) openDashboard();
  }, [active, domains]);
  return null;
}
