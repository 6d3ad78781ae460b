import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';

export interface Freshness {
  isOffline: boolean;
  /** Something on screen could not be refreshed, or a change could not be sent. */
  isStale: boolean;
  /** Something on screen is waiting for a call that takes long. */
  isSlow: boolean;
  /** While offline, stale or slow: when the oldest such data was fetched. */
  asOf: number | null;
  /** How many changes are waiting to be sent. */
  waiting: number;
}

function selectFreshness({ device: { isOffline }, reads, queue }: RootState): Freshness {
  const shown = Object.values(reads).filter(({ watchers, data }) => watchers.length > 0 && data !== undefined);
  const behind = shown.filter(({ error, isSlow }) => error !== null || isSlow);
  const times = (behind.length > 0 || !isOffline ? behind : shown).flatMap(({ asOf }) => asOf ?? []);
  const waiting = queue.waiting.filter(({ name }) => name !== 'readNotification').length;
  return {
    isOffline,
    isStale: shown.some(({ error }) => error) || (queue.isStalled && waiting > 0),
    isSlow: shown.some(({ isSlow }) => isSlow),
    asOf: times.length > 0 ? Math.min(...times) : null,
    waiting,
  };
}

export function useFreshness(): Freshness {
  return useAppSelector(selectFreshness, shallowEqual);
}
