import type { PushData } from '@clickweir/contract';
import { useEffect, useEffectEvent } from 'react';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { CAN_PUSH, onPushTapped } from '@/services/push';
import { useAppStore } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';

/** Opens the target of a tapped push. The system holds a tap until this mounts, which is after signing in. */
export function PushTaps(): null {
  const store = useAppStore();
  const open = useOpenNotification();

  const openOnce = useEffectEvent((push: PushData) => {
    const { session, preferences } = store.getState();
    // A server that could not be told of a sign-out, or of the move to another server, goes on sending.
    const isAnothers = push.userId !== undefined && push.userId !== session.user?.id;
    if (isAnothers || preferences.lastOpenedPush === push.notificationId) return;
    store.dispatch(preferencesChanged({ lastOpenedPush: push.notificationId }));
    open(push);
  });

  useEffect(() => (CAN_PUSH ? onPushTapped((push) => openOnce(push)) : undefined), []);
  return null;
}
