import type { RouteInput, RouteName, RouteResponse } from '@clickweir/contract';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import type { ApiRequest, Failure } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { REFRESH_EVERY_MS } from '@/store/reads/saga';
import { keyOfRead, readAsked, readUnwatched, readWatched } from '@/store/reads/slice';
import { answerSelector } from '@/store/selectors';
import { useLastKnown } from './useLastKnown';
import { useWhileFocused } from './useWhileFocused';

export interface Query<Data> {
  /** The latest answer, from the cache if need be. It stays when a refresh fails, except on a 403 or a 404. */
  data: Data | undefined;
  error: Failure | null;
  /** There is neither data nor an error yet. */
  isLoading: boolean;
  /** A refresh that the user asked for is under way. */
  isRefreshing: boolean;
  /** With `keepPrevious`: the data still answers the input before this one. */
  isPrevious: boolean;
  asOf: number | null;
  refresh: () => void;
}

export interface QueryOptions {
  /** How often to refresh while the screen is visible, or null for only when it comes into view. */
  everyMs?: number | null;
  /** Show the last input's answer until this one's arrives, as a search box wants. */
  keepPrevious?: boolean;
}

/** Reads a route for as long as the screen is visible. A null input asks nothing. */
export function useQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name> | null,
  { everyMs = REFRESH_EVERY_MS, keepPrevious = false }: QueryOptions = {},
): Query<RouteResponse<Name>> {
  const dispatch = useDispatch();
  const key = input ? keyOfRead({ name, input }) : '';
  // Callers write their input inline, so only its text is the same from one render to the next.
  const request = useMemo(() => (key ? (JSON.parse(key) as ApiRequest<Name>) : null), [key]);

  const startWatching = useCallback(() => {
    if (!request) return undefined;
    const watch = { ...request, key, everyMs };
    dispatch(readWatched(watch));
    return () => void dispatch(readUnwatched(watch));
  }, [dispatch, request, key, everyMs]);
  useWhileFocused(startWatching);

  const answer = useAppSelector(useMemo(() => (request ? answerSelector(request) : () => undefined), [request]));
  const error = useAppSelector(({ reads }) => reads[key]?.error ?? null);
  const previous = useLastKnown(keepPrevious ? answer : undefined);
  const data = answer ?? (request && !error ? previous : undefined);

  return {
    data,
    error,
    isLoading: request !== null && data === undefined && !error,
    isRefreshing: useAppSelector(({ reads }) => reads[key]?.awaited === 'refresh'),
    isPrevious: data !== answer,
    asOf: useAppSelector(({ reads }) => reads[key]?.asOf ?? null),
    refresh: useCallback(() => void dispatch(readAsked({ key, awaited: 'refresh' })), [dispatch, key]),
  };
}
