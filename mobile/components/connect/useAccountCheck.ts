import type { AdConnection } from '@clickweir/contract';
import { useToast } from '@/components/ui/OverlayProvider';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** A control that has the ad account looked at afresh, and says whether what `isWrong` looks for is still so. */
export function useAccountCheck(
  { id, externalAccountId }: AdConnection,
  isWrong: (checked: AdConnection) => boolean,
): { label: string; loading: boolean; onPress: () => Promise<void> } {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const { run, isPending } = useMutation('chooseAdAccount');

  async function check(): Promise<void> {
    if (!externalAccountId) return;
    const outcome = await run({ params: { id }, body: { externalAccountId } });
    if (!outcome.ok) toast(errorText(outcome.error), 'bad');
    else if (isWrong(outcome.data)) toast(t('connect.stillWrong'), 'bad');
    else toast(t('connect.checked'));
  }

  return { label: t('connect.checkAgain'), loading: isPending, onPress: check };
}
