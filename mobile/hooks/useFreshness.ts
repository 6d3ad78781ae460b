import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';

export interface Freshness {
  isOffline: boolean;
  /** Something on screen could not be refreshed, or a change could not be sent. */
  isStale: boolean;
  /** While offline or stale: when the oldest such data was fetched. */
  asOf: number | null;
  /** How many changes are waiting to be sent. */
  waiting: number;
}

function selectFreshness({ device: { isOffline }, reads, queue }: RootState): Freshness {
  const shown = Object.values(reads).filter(({ watchers, data }) => watchers.length > 0 && data !== undefined);
  const stale = shown.filter(({ error }) => error);
  const times = (stale.length > 0 || !isOffline ? stale : shown).flatMap(({ asOf }) => asOf ?? []);
  const waiting = queue.waiting.filter(({ name }) => name !== 'readNotification').length;
  return {
    isOffline,
    isStale: stale.length > 0 || (queue.isStalled && waiting > 0),
    asOf: times.length > 0 ? Math.min(...times) : null,
    waiting,
  };
}

export function useFreshness(): Freshness {
  return useAppSelector(selectFreshness, shallowEqual);
}
