import { useConfirm } from '@/components/ui/OverlayProvider';
import type { Outcome } from '@/services/api';
import { callApi } from '@/store/call-api';
import { useAppStore } from '@/store/hooks';
import { useTranslation } from './useTranslation';

/** Tells whether to go ahead with a mailed link. It asks first if the link would sign someone else out. */
export function useConfirmAccountSwitch(): (linkToken: string | undefined) => Promise<Outcome<boolean>> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();

  return async (token) => {
    const current = store.getState().session.user?.email;
    if (!token || !current) return { ok: true, data: true };
    const owner = await store.run(() => callApi({ name: 'getLinkOwner', input: { body: { token } } }));
    if (!owner.ok) return owner;
    if (owner.data.email === current) return { ok: true, data: true };

    const count = store.getState().queue.waiting.length;
    const message = t('auth.switch.message', { current, next: owner.data.email });
    const isSure = await confirm({
      title: t('auth.switch.title'),
      message: count > 0 ? `${message} ${t('settings.signOut.unsent', { count })}` : message,
      confirmLabel: t('auth.switch.action'),
    });
    return { ok: true, data: isSure };
  };
}
