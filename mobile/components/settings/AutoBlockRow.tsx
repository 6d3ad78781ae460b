import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ToggleProps } from '@/components/ui/Toggle';
import { useTranslation } from '@/hooks/useTranslation';

/** Whether fake clicks block their addresses, on a domain or in the defaults. */
export function AutoBlockRow(toggle: Omit<ToggleProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="shield-check"
      tone="good"
      label={t('settings.protection.autoBlock')}
      hint={t('settings.protection.autoBlockHint')}
      {...toggle}
    />
  );
}
