import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { useTranslation } from './useTranslation';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(hasChanges: boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isSure = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
    if (isSure) navigation.dispatch(data.action);
  });
}
