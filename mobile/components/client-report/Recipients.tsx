import type { ReportRecipient } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES } from '@/i18n';
import { RecipientForm } from './RecipientForm';

/** Who gets the active domain's report each month. */
export function Recipients(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id: domainId, verified } = useActiveDomain();
  const query = useQuery('listReportRecipients', { query: { domainId } });
  const removal = useAnnouncedMutation('deleteReportRecipient');
  const [isAdding, setIsAdding] = useState(false);

  async function remove({ id, email }: ReportRecipient): Promise<void> {
    const isSure = await confirm({
      title: t('clientReport.monthly.removeTitle'),
      message: t('clientReport.monthly.removeMessage', { email }),
      confirmLabel: t('clientReport.monthly.removeConfirm'),
      destructive: true,
    });
    if (isSure) await removal.run({ params: { id }, query: { domainId } });
  }

  const rowOf = (recipient: ReportRecipient): ReactNode => (
    <SettingsRow
      key={recipient.id}
      icon={recipient.unsubscribed ? 'bell-off' : 'mail'}
      tone={recipient.unsubscribed ? 'neutral' : 'info'}
      label={recipient.email}
      hint={recipient.unsubscribed ? t('clientReport.monthly.unsubscribed') : LANGUAGE_NAMES[recipient.locale]}
      control={
        <IconButton
          bare
          icon="trash"
          label={t('clientReport.monthly.remove', { email: recipient.email })}
          onPress={() => void remove(recipient)}
        />
      }
    />
  );

  return (
    <Section title={t('clientReport.monthly.title')}>
      {!verified && <Notice tone="waiting" message={t('clientReport.monthly.unverified')} />}
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup footer={t('clientReport.monthly.footer')}>
            {items.map(rowOf)}
            <SettingsRow icon="plus" label={t('clientReport.monthly.add')} onPress={() => setIsAdding(true)} />
          </RowGroup>
        )}
      </QueryView>
      <RecipientForm domainId={domainId} visible={isAdding} onClose={() => setIsAdding(false)} />
    </Section>
  );
}
