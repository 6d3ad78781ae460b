import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { useOwnDomains } from '@/components/team/useOwnDomains';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

/** A screen for those who own a domain. Anyone else can reach it only by a link. */
export function OwnerScreen(screen: ScreenProps): ReactNode {
  const { t } = useTranslation();
  if (useOwnDomains().length > 0) return <Screen {...screen} />;
  return (
    <Screen title={screen.title} back={screen.back}>
      <EmptyState icon="lock" tone="neutral" title={t('access.refused.title')} message={t('integrations.ownersOnly')} />
    </Screen>
  );
}
