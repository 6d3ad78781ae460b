import type { PushData } from '@clickweir/contract';
import { useEffect, useEffectEvent } from 'react';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';
import { selectDomains } from '@/store/selectors';

/** Opens the alert that a mail's link led to, for a user who can see its domain. The mail may have been forwarded. */
export function MailedAlert(): null {
  const store = useAppStore();
  const open = useOpenNotification();
  const alert = useAppSelector(({ preferences }) => preferences.alertToOpen);
  const canSee = useAppSelector((state) => selectDomains(state)?.some(({ id }) => id === alert?.domainId));

  const openOnce = useEffectEvent((target: PushData) => {
    store.dispatch(preferencesChanged({ alertToOpen: null }));
    open({ ...target, read: target.userId !== store.getState().session.user?.id });
  });

  useEffect(() => {
    if (alert && canSee) openOnce(alert);
  }, [alert, canSee]);
  return null;
}
