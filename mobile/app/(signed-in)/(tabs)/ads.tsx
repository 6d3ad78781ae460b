import type { Platform } from '@clickweir/contract';
import { planIncludes } from '@clickweir/contract/light';
import { useState, type ReactNode } from 'react';
import { CampaignList } from '@/components/ads/CampaignList';
import { MetaLocked } from '@/components/layout/MetaLocked';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

export default function AdsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasMeta = planIncludes(useActiveDomain().plan, 'meta');
  const [platform, setPlatform] = useState<Platform>('google');
  const isLocked = platform === 'meta' && !hasMeta;
  const switcher = (
    <Segmented<Platform>
      label={t('ads.platform')}
      value={platform}
      onChange={setPlatform}
      options={[
        { value: 'google', label: t('ads.google') },
        { value: 'meta', label: t('ads.meta'), icon: hasMeta ? undefined : 'lock' },
      ]}
    />
  );
  return (
    <Screen fill title={t('tabs.ads')} domainSwitcher bell scroll={isLocked}>
      {isLocked ? (
        <>
          {switcher}
          <MetaLocked />
        </>
      ) : (
        <CampaignList platform={platform} switcher={switcher} />
      )}
    </Screen>
  );
}
