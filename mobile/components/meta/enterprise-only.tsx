import { planIncludes } from '@clickweir/contract/light';
import type { ComponentType, ReactNode } from 'react';
import { MetaLocked } from '@/components/layout/MetaLocked';
import { Screen } from '@/components/layout/Screen';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

/** Unless the domain's owner has the Enterprise plan, the screen is never mounted, so it asks for no Meta data. */
export function enterpriseOnly(MetaScreen: ComponentType): ComponentType {
  return function EnterpriseOnly(): ReactNode {
    const { t } = useTranslation();
    if (planIncludes(useActiveDomain().plan, 'meta')) return <MetaScreen />;
    return (
      <Screen title={t('ads.meta')} back="/ads">
        <MetaLocked />
      </Screen>
    );
  };
}
