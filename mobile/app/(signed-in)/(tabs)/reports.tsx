import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { EvidenceLinks } from '@/components/reports/EvidenceLinks';
import { RangeChips } from '@/components/reports/RangeChips';
import { TrendCards } from '@/components/reports/TrendCards';
import { UtmCards } from '@/components/reports/UtmCards';
import { Segmented } from '@/components/ui/Segmented';
import { Toolbar } from '@/components/ui/Toolbar';
import { useTranslation } from '@/hooks/useTranslation';

const VIEWS = ['trends', 'utm', 'evidence'] as const;

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('trends');
  const options = VIEWS.map((value) => ({ value, label: t(`reports.views.${value}`) }));
  return (
    <Screen fill title={t('tabs.reports')} domainSwitcher bell>
      <Toolbar>
        <Segmented label={t('tabs.reports')} options={options} value={view} onChange={setView} />
        {view !== 'evidence' && <RangeChips />}
      </Toolbar>
      {view === 'trends' && <TrendCards />}
      {view === 'utm' && <UtmCards />}
      {view === 'evidence' && <EvidenceLinks />}
    </Screen>
  );
}
