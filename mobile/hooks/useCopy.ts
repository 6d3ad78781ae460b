import { setStringAsync } from 'expo-clipboard';
import { useToast } from '@/components/ui/OverlayProvider';
import { useTranslation } from './useTranslation';

/** Copies a text to the clipboard, and says whether that worked. */
export function useCopy(): (text: string, doneMessage?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  return async (text, doneMessage = t('common.copied')) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) toast(doneMessage);
    else toast(t('common.copyFailed'), 'bad');
    return isCopied;
  };
}
