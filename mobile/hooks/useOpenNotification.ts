import type { NotificationKind, PushData } from '@clickweir/contract';
import { router, type Href } from 'expo-router';
import { REMEDIES } from '@/components/dashboard/remedies';
import { webhookScreen } from '@/components/integrations/webhook-look';
import { openSpike } from '@/components/ledger/address';
import { useAppStore } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';
import { useQueue } from './useQueue';

const blockSheet = (blockId: string): Href => ({ pathname: '/blocked', params: { blockId } });

const TARGETS: Record<Exclude<NotificationKind, 'fraudSpike'>, (id: string) => Href> = {
  ...REMEDIES,
  lead: (id) => ({ pathname: '/leads/[id]', params: { id } }),
  blockAdded: (id) => ({ pathname: '/visitor/[id]', params: { id } }),
  blocksRotated: () => '/blocked',
  syncFailed: blockSheet,
  removalFailed: blockSheet,
  stillExcluded: () => '/exclusions',
  disconnectHeld: () => '/connect',
  leftBehind: () => '/connect',
  connectionExpiring: () => '/connect',
  suspectPlacement: () => '/placements',
  placementSyncFailed: () => '/placements?filter=excluded',
  placementStillExcluded: () => '/placements',
  webhookGone: webhookScreen,
  webhookFailing: webhookScreen,
};

/** Opens what a notification is about, on its domain, and marks it read. */
export function useOpenNotification(): (notification: PushData & { read?: boolean }) => void {
  const store = useAppStore();
  const { readNotification } = useQueue();

  return ({ notificationId, kind, domainId, targetId, day, read }) => {
    if (!read) readNotification(notificationId);
    store.dispatch(preferencesChanged({ activeDomainId: domainId }));
    if (kind === 'fraudSpike') openSpike(day);
    else router.push(TARGETS[kind](targetId));
  };
}
