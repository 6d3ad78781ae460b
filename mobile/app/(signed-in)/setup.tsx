import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GoogleCard } from '@/components/connect/GoogleCard';
import { openDashboard } from '@/components/frame/navigation';
import { StartFromLog } from '@/components/logs/StartFromLog';
import { DomainStep } from '@/components/setup/DomainStep';
import { InstallGuides } from '@/components/setup/InstallGuides';
import { OtherHostnames } from '@/components/setup/OtherHostnames';
import { RefusedHostnames } from '@/components/setup/RefusedHostnames';
import { SetupStep, type Step } from '@/components/setup/SetupStep';
import { Verification } from '@/components/setup/Verification';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDomains } from '@/hooks/useDomains';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

// The step is in the address, so that a reload comes back to it.
const goTo = (step: Step) => (): void => router.setParams({ step });

export default function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { domainId, step } = useLocalSearchParams<{ domainId?: string; step?: Step }>();
  const { domains, activate } = useDomains();
  const domain = domains.find(({ id }) => id === domainId);
  const connections = useQuery(
    'listConnections',
    domain && step === 'connect' ? { query: { domainId: domain.id } } : null,
  );

  if (!domain) {
    return (
      <DomainStep
        onAdded={({ id }) => {
          activate(id);
          router.setParams({ domainId: id, step: 'snippet' });
        }}
      />
    );
  }

  if (step === 'verify') {
    const footer = (
      <Button
        variant={domain.verified ? 'primary' : 'secondary'}
        label={t('common.continue')}
        onPress={goTo('connect')}
      />
    );
    return (
      <SetupStep step={step} back={goTo('snippet')} footer={footer}>
        <RefusedHostnames domain={domain} />
        <Verification domain={domain} />
        <OtherHostnames domain={domain} />
        <Button
          variant="plain"
          label={t(domain.verified ? 'setup.openDashboard' : 'setup.later')}
          onPress={openDashboard}
        />
      </SetupStep>
    );
  }

  if (step === 'connect') {
    const isConnected = connections.data?.items.some(({ externalAccountId }) => externalAccountId);
    const footer = (
      <Button
        variant={isConnected ? 'primary' : 'secondary'}
        label={t('setup.openDashboard')}
        onPress={openDashboard}
      />
    );
    return (
      <SetupStep step={step} back={goTo('verify')} footer={footer}>
        <GoogleCard domainId={domain.id} />
        {isConnected === false && (
          <Text color="secondary">{t('setup.connect.meanwhile', { action: t('paste.title') })}</Text>
        )}
      </SetupStep>
    );
  }

  return (
    <SetupStep
      step="snippet"
      back="/domains"
      footer={<Button label={t('setup.verify.start')} onPress={goTo('verify')} />}
    >
      <InstallGuides domain={domain} />
      <StartFromLog domainId={domain.id} />
    </SetupStep>
  );
}
