import type { Breakdown, ClickFilter } from '@clickweir/contract';
import { router, type Href } from 'expo-router';
import pickBy from 'lodash/pickBy';

/** What the ledger's address can hold. A `day` takes the place of the chosen range, which stays as it is. */
export type LedgerFilter = Omit<ClickFilter, 'ids'> & { day?: string };

const ledgerAddress = (filter: LedgerFilter): Href => ({ pathname: '/ledger', params: pickBy(filter) });

export function openLedger(filter: LedgerFilter): void {
  router.push(ledgerAddress(filter));
}

export const filterOfRow = (list: Breakdown, value: string): LedgerFilter => ({
  [list === 'device' ? 'deviceType' : list]: value,
});

export const openSpike = (day?: string): void => openLedger({ day, verdict: 'fake' });
