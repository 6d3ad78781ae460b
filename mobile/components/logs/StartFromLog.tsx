import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import { useOpenLogImport } from './useOpenLogImport';

export function StartFromLog({ domainId }: { domainId: string }): ReactNode {
  const { t } = useTranslation();
  const open = useOpenLogImport(domainId);
  if (!open) return null;
  return (
    <RowGroup>
      <SettingsRow icon="file-text" label={t('logs.start.title')} hint={t('logs.start.hint')} onPress={open} />
    </RowGroup>
  );
}
