import { useConfirm } from '@/components/ui/OverlayProvider';
import { useAppStore } from '@/store/hooks';
import { signOut } from '@/store/session/actions';
import { useFreshness } from './useFreshness';
import { useTranslation } from './useTranslation';

/** Signs out after asking, with a warning when changes are still waiting to be sent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { waiting } = useFreshness();

  return async () => {
    const isSure = await confirm({
      title: t('settings.signOut.title'),
      message: waiting > 0 ? t('settings.signOut.unsent', { count: waiting }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      destructive: true,
    });
    if (isSure) await store.run(signOut);
  };
}
