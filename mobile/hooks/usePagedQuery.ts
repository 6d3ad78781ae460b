import type { RouteInput, RouteName, RouteResponse } from '@clickweir/contract';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import type { Page } from '@/store/reads/pages';
import { keyOfRead, readAsked } from '@/store/reads/slice';
import { useQuery, type Query, type QueryOptions } from './useQuery';

type ListRoute = { [Name in RouteName]: RouteResponse<Name> extends Page ? Name : never }[RouteName];
type ItemOf<List> = List extends { items: (infer Item)[] } ? Item : never;

export interface PagedQuery<List> extends Query<List> {
  /** The rows of every page loaded so far. */
  items: ItemOf<List>[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

const EMPTY: Page<never> = { items: [], nextCursor: null };

/** Reads a list a page at a time. */
export function usePagedQuery<Name extends ListRoute>(
  name: Name,
  input: RouteInput<Name> | null,
  options?: QueryOptions,
): PagedQuery<RouteResponse<Name>> {
  const dispatch = useDispatch();
  const query = useQuery(name, input, options);
  const key = input ? keyOfRead({ name, input }) : '';
  const awaited = useAppSelector(({ reads }) => reads[key]?.awaited);
  const { items, nextCursor } = (query.data ?? EMPTY) as Page<ItemOf<RouteResponse<Name>>>;
  const hasMore = nextCursor !== null && !query.isPrevious;

  function loadMore(): void {
    if (hasMore && !awaited) dispatch(readAsked({ key, awaited: 'more' }));
  }

  return { ...query, items, hasMore, isLoadingMore: awaited === 'more', loadMore };
}
