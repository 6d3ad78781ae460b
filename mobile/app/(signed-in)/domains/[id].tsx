import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { DeleteDomain } from '@/components/domains/DeleteDomain';
import { DomainFacts } from '@/components/domains/DomainFacts';
import { EditDomainForm } from '@/components/domains/EditDomainForm';
import { HandOverDomain } from '@/components/domains/HandOverDomain';
import { Screen } from '@/components/layout/Screen';
import { Sources } from '@/components/logs/Sources';
import { ConsentQuestion } from '@/components/setup/ConsentQuestion';
import { OtherHostnames } from '@/components/setup/OtherHostnames';
import { QuietTracker } from '@/components/setup/QuietTracker';
import { RefusedHostnames } from '@/components/setup/RefusedHostnames';
import { SnippetCard } from '@/components/setup/SnippetCard';
import { VerificationOnRequest } from '@/components/setup/Verification';
import { May } from '@/components/team/May';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { useDomains } from '@/hooks/useDomains';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

export default function EditDomainScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const domain = useDomains().domains.find(({ id }) => id === params.id);
  const mayEdit = useMay('updateDomain', params.id);
  const isGone = useIsFocused() && !domain;

  useEffect(() => {
    if (isGone) router.dismissTo('/domains');
  }, [isGone]);

  if (!domain) return null;
  return (
    <Screen
      narrow
      title={t(mayEdit ? 'domains.edit.title' : 'domains.domain')}
      subtitle={domain.hostname}
      back="/domains"
    >
      {domain.proxyMisconfigured && <Notice tone="bad" message={t('domains.edit.proxy')} />}
      <RefusedHostnames domain={domain} />
      <QuietTracker domain={domain} />
      {domain.role !== 'owner' && (
        <Facts
          facts={[
            [t('roles.owner'), domain.ownerEmail],
            [t('domains.yourRole'), t(`roles.${domain.role}`)],
          ]}
        />
      )}
      {mayEdit ? <EditDomainForm domain={domain} /> : <DomainFacts domain={domain} />}
      <OtherHostnames domain={domain} />
      <Sources domain={domain} />
      <ConsentQuestion domain={domain} />
      <SnippetCard domain={domain} />
      <VerificationOnRequest domain={domain} />
      <May route="handOverDomain" domainId={domain.id}>
        <HandOverDomain domain={domain} />
      </May>
      <May route="deleteDomain" domainId={domain.id}>
        <DeleteDomain domain={domain} />
      </May>
    </Screen>
  );
}
