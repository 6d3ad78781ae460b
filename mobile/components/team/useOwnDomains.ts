import type { Domain } from '@clickweir/contract';
import { useDomains } from '@/hooks/useDomains';
import { useUser } from '@/hooks/useUser';

/** The domains that the user owns, without those that are shared with them. */
export function useOwnDomains(): Domain[] {
  const { id } = useUser();
  return useDomains().domains.filter(({ userId }) => userId === id);
}
