import type { RouteQuery } from '@clickweir/contract';
import { router, useRoute } from 'expo-router';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent } from 'react';
import { CLICK_FILTER_NAMES, VERDICTS } from '@/generated/constants';
import { useReportScope } from '@/hooks/useReportScope';
import { useSearch } from '@/hooks/useSearch';
import type { LedgerFilter } from './address';

export interface Filtering {
  filter: LedgerFilter;
  /** What to ask the server for. */
  query: RouteQuery<'exportClicks'>;
  searchField: ReturnType<typeof useSearch>['field'];
  /** Sets these filters and keeps the others. Undefined removes one. */
  change: (changes: LedgerFilter) => void;
  clear: () => void;
}

const isFilterName = (name: string): boolean => name === 'day' || (name !== 'ids' && CLICK_FILTER_NAMES.includes(name));

const change: Filtering['change'] = (changes) => router.setParams(changes);

/** The ledger's filters, which live in its address. */
export function useLedgerFilter(): Filtering {
  // `useLocalSearchParams` decodes a second time, which would change a keyword such as `red%20shoes`.
  const given: LedgerFilter = pickBy(useRoute().params, (value, name) => !!value && isFilterName(name));
  const filter = { ...given, verdict: VERDICTS.find((verdict) => verdict === given.verdict) };
  const { day, ...clickFilter } = filter;
  const { domainId, ...dates } = useReportScope();
  const { q, field } = useSearch(filter.q);
  const onSearch = useEffectEvent(() => q !== filter.q && change({ q }));
  useEffect(() => void onSearch(), [q]);

  function clear(): void {
    field.onChangeText('');
    change(mapValues(filter, () => undefined));
  }

  const query = { domainId, ...(day ? { from: day, to: day } : dates), ...clickFilter };
  return { filter, query, searchField: field, change, clear };
}
