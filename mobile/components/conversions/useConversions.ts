import type { Conversion, ConversionDetail, RouteInput, RouteQuery, RouteResponse } from '@clickweir/contract';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useMemo } from 'react';
import { knownConversions } from '@/components/leads/known-leads';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useAppSelector } from '@/store/hooks';

/** Its visit is not known while it is shown from a list. */
export type ShownConversion = Conversion & Partial<ConversionDetail>;

/** A list holds each of its conversions whole, so one opens at once, and offline too. */
export function useConversion(input: RouteInput<'getConversion'>): Query<ShownConversion> {
  const { id } = input.params;
  const query = useQuery('getConversion', input);
  const listed = useAppSelector(useMemo(() => knownConversions.selectorOf(id), [id]));
  return { ...query, data: query.data ?? (query.error?.code === 'not_found' ? undefined : listed) };
}

/** One that is labelled moves between the filters at once, offline too. */
export function useConversions(query: RouteQuery<'listConversions'>): PagedQuery<RouteResponse<'listConversions'>> {
  const list = usePagedQuery('listConversions', { query });
  const relabelled = useAppSelector(knownConversions.selectRelabelled).map(({ shown }) => shown);
  if (list.isPrevious || !query.label) return list;
  const items = unionBy(list.items, relabelled, 'id').filter(
    ({ domainId, label }) => domainId === query.domainId && label === query.label,
  );
  return { ...list, items: orderBy(items, 'receivedAt', 'desc') };
}
