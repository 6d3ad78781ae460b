import type { Domain, DomainHealth, DomainOverview } from '@clickweir/contract';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import type { Sorting } from '@/components/table/columns';

export interface DomainRow {
  domain: Domain;
  overview?: DomainOverview;
}

export type DomainSort =
  'name' | 'status' | 'adClicks' | 'fakeClicks' | 'fraudRate' | 'fakeSpendMicros' | 'savingsMicros';

const AMOUNTS: DomainSort[] = ['fakeSpendMicros', 'savingsMicros'];

export const TROUBLE_FIRST: Sorting<DomainSort> = { sort: 'status', order: 'asc' };

/** The overview's own order is trouble first, and a domain too new to be in it leads. Unknown figures come last. */
export function sortedRows(
  domains: Domain[],
  overviews: DomainOverview[],
  { sort, order }: Sorting<DomainSort>,
): DomainRow[] {
  const placeOf = ({ id }: Domain): number => overviews.findIndex(({ domainId }) => domainId === id);
  const rows = sortBy(domains, placeOf).map((domain) => ({ domain, overview: overviews[placeOf(domain)] }));
  if (sort === 'name')
    rows.sort((one, other) =>
      one.domain.displayName.localeCompare(other.domain.displayName, undefined, { numeric: true }),
    );
  if (sort === 'name' || sort === 'status') return order === 'asc' ? rows : rows.reverse();
  const figureOf = ({ overview }: DomainRow): number | null => overview?.[sort] ?? null;
  // No exchange rate is known, so amounts are ranked within each currency.
  const currencyOf = ({ overview }: DomainRow): string => (AMOUNTS.includes(sort) && overview?.currency) || '';
  return orderBy(rows, [(row) => figureOf(row) === null, currencyOf, figureOf], ['asc', 'asc', order]);
}

/** The overview may be older than the domain, whose new hostname is not verified yet. */
export function healthOf({ domain: { verified }, overview }: DomainRow): DomainHealth['health'] | 'unknown' {
  return !verified && overview?.health === 'good' ? 'attention' : (overview?.health ?? 'unknown');
}
