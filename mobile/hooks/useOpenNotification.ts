import type { NotificationKind, PushData } from '@clickweir/contract';
import { router, type Href } from 'expo-router';
import { useDispatch } from 'react-redux';
import { openDashboard } from '@/components/frame/navigation';
import { preferencesChanged } from '@/store/preferences';
import { useQueue } from './useQueue';

const TARGETS: Record<Exclude<NotificationKind, 'fraudSpike'>, (id: string) => Href> = {
  lead: (id) => ({ pathname: '/leads/[id]', params: { id } }),
  blockAdded: (id) => ({ pathname: '/visitor/[id]', params: { id } }),
  trackerQuiet: (id) => ({ pathname: '/domains/[id]', params: { id } }),
  blocksRotated: () => '/blocked',
  syncFailed: (blockId) => ({ pathname: '/blocked', params: { blockId } }),
  removalFailed: (blockId) => ({ pathname: '/blocked', params: { blockId } }),
  listFull: () => '/blocked',
  leadsStopped: () => '/meta/pages',
  leftBehind: () => '/connect',
  accountProblem: () => '/connect',
  quotaSpent: () => '/blocked',
  connectionExpired: () => '/connect',
  connectionExpiring: () => '/connect',
};

/** Opens what a notification is about, on its domain, and marks it read. */
export function useOpenNotification(): (notification: PushData & { read?: boolean }) => void {
  const dispatch = useDispatch();
  const { readNotification } = useQueue();

  return ({ notificationId, kind, domainId, targetId, read }) => {
    if (!read) readNotification(notificationId);
    dispatch(preferencesChanged({ activeDomainId: domainId }));
    if (kind === 'fraudSpike') {
      dispatch(preferencesChanged({ range: 'today' }));
      openDashboard();
    } else {
      router.push(TARGETS[kind](targetId));
    }
  };
}
