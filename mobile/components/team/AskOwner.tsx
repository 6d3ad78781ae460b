import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

/** Stands in the place of a remedy that the user's role does not allow, and says whom to ask. */
export function AskOwner({ text = 'access.ask' }: { text?: 'access.ask' | 'access.askAbout' }): ReactNode {
  const { t } = useTranslation();
  return <Text variant="small">{t(text, { owner: useActiveDomain().ownerEmail })}</Text>;
}
