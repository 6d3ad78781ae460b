import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { hasTraffic } from '@/components/domains/has-traffic';
import { installScreen } from '@/components/setup/install-address';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

/** An empty list of traffic. While the tracker is not installed, that is the cause, and it says so instead. */
export function NothingYet(props: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const domain = useActiveDomain();
  const { id, hostname } = domain;
  if (hasTraffic(domain)) return <EmptyState {...props} />;
  return (
    <EmptyState
      icon="code"
      title={t('dashboard.install.title')}
      message={t('dashboard.install.message', { hostname })}
      action={{ label: t('dashboard.install.action'), onPress: () => router.push(installScreen(id)) }}
    />
  );
}
