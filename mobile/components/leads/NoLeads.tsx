import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMetaStatus } from '@/components/meta/useMetaStatus';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

/** Why a domain has no leads at all, and the next step. */
export function NoLeads(): ReactNode {
  const { t } = useTranslation();
  const { connection, data } = useMetaStatus();
  if (connection === null) return <ConnectPrompt platform="meta" />;
  const cause = data?.pages.length === 0 ? 'noPage' : 'waiting';
  return (
    <EmptyState
      icon="inbox"
      title={t(`leads.empty.${cause}.title`)}
      message={t(`leads.empty.${cause}.message`)}
      action={
        cause === 'noPage' ? { label: t('meta.pages.choose'), onPress: () => router.push('/meta/pages') } : undefined
      }
    />
  );
}
