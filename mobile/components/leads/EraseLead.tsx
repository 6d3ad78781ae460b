import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/go-back';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Erases a lead after asking. */
export function EraseLead({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isPending } = useAnnouncedMutation('eraseLead');

  async function erase(): Promise<void> {
    const isSure = await confirm({
      title: t('lead.erase.title'),
      message: t('lead.erase.message'),
      confirmLabel: t('lead.erase.confirm'),
      destructive: true,
    });
    if (isSure && (await run({ params: { id } }, t('lead.erase.done')))) goBack('/leads');
  }

  return (
    <RowGroup>
      <SettingsRow destructive icon="trash" label={t('lead.erase.label')} loading={isPending} onPress={erase} />
    </RowGroup>
  );
}
