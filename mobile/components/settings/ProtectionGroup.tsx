import type { Domain } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useDomainSwitch } from '@/hooks/useDomainSwitch';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';
import { AutoBlockRow } from './AutoBlockRow';
import { BlockLengthRow } from './BlockLengthRow';
import { ThresholdRow } from './ThresholdRow';

/** How a domain judges and blocks. */
export function ProtectionGroup({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const autoBlock = useDomainSwitch(domain, 'autoBlock');
  const mayChange = useMay('updateDomain', domain.id);
  const update = useAnnouncedMutation('updateDomain');
  const setLength = (blockDays: number): void => void update.run({ params: { id: domain.id }, body: { blockDays } });
  const count = Object.values(domain.rules).filter(Boolean).length;
  return (
    <RowGroup title={t('settings.protection.title')}>
      <AutoBlockRow {...autoBlock} />
      <ThresholdRow domain={domain} />
      <SettingsRow
        icon="sliders-horizontal"
        tone="manual"
        label={t('rules.title')}
        hint={t('settings.protection.rulesHint')}
        value={count > 0 ? t('settings.protection.rulesOn', { count }) : t('settings.protection.noRules')}
        onPress={() => router.push('/rules')}
      />
      <BlockLengthRow
        value={domain.blockDays}
        loading={update.isPending}
        onChange={mayChange ? setLength : undefined}
      />
    </RowGroup>
  );
}
