import type { ReactNode } from 'react';
import { ReportingGuide, VerdictGuide } from '@/components/conversions/Guides';
import { RetractionGroup } from '@/components/conversions/RetractionGroup';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomainSwitch } from '@/hooks/useDomainSwitch';
import { useTranslation } from '@/hooks/useTranslation';

export default function ConversionSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const domain = useActiveDomain();
  const sharing = useDomainSwitch(domain, 'shareVerdict');
  return (
    <Screen title={t('conversions.setup.title')} back="/conversions" domainSwitcher>
      <ReportingGuide domain={domain} />
      <RowGroup title={t('conversions.share.title')}>
        <SwitchRow icon="eye" label={t('conversions.share.label')} hint={t('conversions.share.hint')} {...sharing} />
      </RowGroup>
      <VerdictGuide />
      <RetractionGroup key={domain.id} domainId={domain.id} />
    </Screen>
  );
}
