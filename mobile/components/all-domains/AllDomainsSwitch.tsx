import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';
import { useDomainCount } from './useAllDomains';

/** A form's choice between the active domain and all of its owner's. It is absent when there is no other. */
export function AllDomainsSwitch(choice: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useActiveDomain();
  const count = useDomainCount();
  if (count < 2) return null;
  return (
    <RowGroup>
      <SwitchRow
        label={t('allDomains.switch.label', { count })}
        hint={t(`allDomains.switch.${role === 'owner' ? 'owner' : 'manager'}`)}
        {...choice}
      />
    </RowGroup>
  );
}
