import type { ClickFilter } from '@clickweir/contract';
import { router, type Href } from 'expo-router';

/** What the ledger's address can hold. A `day` takes the place of the chosen range, which stays as it is. */
export type LedgerFilter = Omit<ClickFilter, 'ids'> & { day?: string };

export const ledgerAddress = (filter: LedgerFilter): Href => ({ pathname: '/ledger', params: filter });

export function openLedger(filter: LedgerFilter): void {
  router.push(ledgerAddress(filter));
}
