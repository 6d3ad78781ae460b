import type { Domain } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Facts } from '@/components/ui/Facts';
import { useTranslation } from '@/hooks/useTranslation';
import { labelOfZone } from './zone-options';

/** What the form of a domain holds, for those who may not change it. */
export function DomainFacts({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  return (
    <Facts
      facts={[
        [t('domains.form.hostname'), domain.hostname],
        [t('domains.form.displayName'), domain.displayName],
        [t('domains.form.timeZone'), labelOfZone(domain.timeZone)],
      ]}
    />
  );
}
