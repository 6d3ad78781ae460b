import type { AddressCheck } from '@clickweir/contract';
import { isOnItsWay, WHILE_SYNCING_MS } from '@/components/blocks/useSyncWatch';
import { useQuery, type Query } from '@/hooks/useQuery';

const isChanging = ({ blocks, exclusions, listProblem }: AddressCheck): boolean =>
  !listProblem && (blocks.some(isOnItsWay) || exclusions.some(({ ours, neededBy }) => ours && !neededBy));

/** Asking Google spends its quota, so a change that is on its way is followed in the server's own record of the list. */
export function useAddressCheck(domainId: string, address: string): Query<AddressCheck> {
  const query = { domainId, address };
  const asked = useQuery('checkAddress', address ? { query } : null, { everyMs: null });
  const follows = asked.data && isChanging(asked.data);
  const followed = useQuery('checkAddress', follows ? { query: { ...query, stored: true } } : null, {
    everyMs: WHILE_SYNCING_MS,
  });
  return followed.data && (followed.asOf ?? 0) > (asked.asOf ?? 0) ? { ...asked, data: followed.data } : asked;
}
