import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { BreakdownCards } from '@/components/reports/BreakdownCards';
import { RangeChips } from '@/components/reports/RangeChips';
import { useTranslation } from '@/hooks/useTranslation';

export default function CountriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen fill title={t('countries.title')} back="/dashboard" domainSwitcher>
      <RangeChips />
      <BreakdownCards lists={['country', 'device']} />
    </Screen>
  );
}
