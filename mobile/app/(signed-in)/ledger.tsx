import { VERDICTS } from '@clickweir/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ClickList } from '@/components/exports/ClickList';
import { SAVE_ICON } from '@/components/exports/FileRow';
import { MissingClicks } from '@/components/exports/MissingClicks';
import { Screen } from '@/components/layout/Screen';
import { BreakdownCards } from '@/components/reports/BreakdownCards';
import { RangeChips } from '@/components/reports/RangeChips';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { useReportScope } from '@/hooks/useReportScope';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useTranslation } from '@/hooks/useTranslation';
import { datesInFileName } from '@/store/dates';

const VIEWS = ['clicks', 'missing', 'networks'] as const;

export default function LedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReportScope();
  const [view, setView] = useState<(typeof VIEWS)[number]>('clicks');
  const params = useLocalSearchParams<{ verdict?: string }>();
  const [verdict, setVerdict] = useState(VERDICTS.find((known) => known === params.verdict));
  const fileName = `${verdict ? `${verdict}-` : ''}clicks-${datesInFileName(query)}.csv`;
  const csv = useSaveFile({ route: 'exportClicks', input: { query: { ...query, verdict } }, fileName });
  const options = VIEWS.map((value) => ({ value, label: t(`ledger.views.${value}`) }));
  const controls = (
    <>
      <Segmented label={t('ledger.title')} options={options} value={view} onChange={setView} />
      <RangeChips singleClicks />
    </>
  );
  return (
    <Screen
      title={t('ledger.title')}
      back="/reports"
      domainSwitcher
      scroll={view === 'networks'}
      actions={
        view === 'clicks' && (
          <IconButton icon={SAVE_ICON} label={t('ledger.export')} disabled={csv.isPending} onPress={csv.save} />
        )
      }
    >
      {view === 'clicks' && <ClickList controls={controls} verdict={verdict} onFilter={setVerdict} />}
      {view === 'missing' && <MissingClicks controls={controls} />}
      {view === 'networks' && (
        <>
          {controls}
          <BreakdownCards lists={['network', 'placement']} />
        </>
      )}
    </Screen>
  );
}
