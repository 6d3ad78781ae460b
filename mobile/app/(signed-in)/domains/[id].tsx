import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { DeleteDomain } from '@/components/domains/DeleteDomain';
import { EditDomainForm } from '@/components/domains/EditDomainForm';
import { Screen } from '@/components/layout/Screen';
import { Sources } from '@/components/logs/Sources';
import { InstallInstructions } from '@/components/setup/InstallInstructions';
import { QuietTracker } from '@/components/setup/QuietTracker';
import { Notice } from '@/components/ui/Notice';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';

export default function EditDomainScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const domain = useDomains().domains.find(({ id }) => id === params.id);
  const isGone = useIsFocused() && !domain;

  useEffect(() => {
    if (isGone) router.dismissTo('/domains');
  }, [isGone]);

  if (!domain) return null;
  return (
    <Screen narrow title={t('domains.edit.title')} subtitle={domain.hostname} back="/domains">
      {domain.proxyMisconfigured && <Notice tone="bad" message={t('domains.edit.proxy')} />}
      <QuietTracker domain={domain} />
      <EditDomainForm domain={domain} />
      <Sources domain={domain} />
      <InstallInstructions domain={domain} />
      <DeleteDomain domain={domain} />
    </Screen>
  );
}
