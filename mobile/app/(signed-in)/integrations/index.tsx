import type { ReactNode } from 'react';
import { ApiKeys } from '@/components/integrations/ApiKeys';
import { OwnerScreen } from '@/components/integrations/OwnerScreen';
import { Webhooks } from '@/components/integrations/Webhooks';
import { SideBySide } from '@/components/ui/SideBySide';
import { useTranslation } from '@/hooks/useTranslation';

export default function IntegrationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerScreen fill title={t('integrations.title')} back="/settings">
      <SideBySide left={<Webhooks />} right={<ApiKeys />} />
    </OwnerScreen>
  );
}
