import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { InstallInstructions } from '@/components/setup/InstallInstructions';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';

export default function InstallScreen(): ReactNode {
  const { t } = useTranslation();
  const { domainId } = useLocalSearchParams<{ domainId?: string }>();
  const active = useActiveDomain();
  const domain = useDomains().domains.find(({ id }) => id === domainId) ?? active;
  return (
    <Screen fill title={t('install.title')} subtitle={domain.hostname} back="/settings">
      <InstallInstructions key={domain.id} domain={domain} />
    </Screen>
  );
}
