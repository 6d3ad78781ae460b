import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMetaStatus } from '@/components/meta/useMetaStatus';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { AskOwner } from '@/components/team/AskOwner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

/** Why a domain has no leads at all, and the next step. */
export function NoLeads(): ReactNode {
  const { t } = useTranslation();
  const { connection, data } = useMetaStatus();
  const mayChoose = useMay('switchMetaPage');
  if (connection === null) return <ConnectPrompt platform="meta" />;
  const cause = data?.pages.length === 0 ? 'noPage' : 'waiting';
  return (
    <EmptyState
      icon="inbox"
      title={t(`leads.empty.${cause}.title`)}
      message={t(`leads.empty.${cause}.message`)}
      action={
        cause === 'noPage' && mayChoose
          ? { label: t('meta.pages.choose'), onPress: () => router.push('/meta/pages') }
          : undefined
      }
    >
      {cause === 'noPage' && !mayChoose && <AskOwner />}
    </EmptyState>
  );
}
