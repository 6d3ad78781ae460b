import { useState, type ReactNode } from 'react';
import { SAVE_ICON } from '@/components/exports/FileRow';
import { Screen } from '@/components/layout/Screen';
import { ChosenClicks } from '@/components/ledger/ChosenClicks';
import { ClickList } from '@/components/ledger/ClickList';
import { MissingClicks } from '@/components/ledger/MissingClicks';
import { useClicksFile } from '@/components/ledger/useClicksFile';
import { useLedgerFilter } from '@/components/ledger/useLedgerFilter';
import { BreakdownCards } from '@/components/reports/BreakdownCards';
import { RangeChips } from '@/components/reports/RangeChips';
import type { Sorting } from '@/components/table/columns';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { Toolbar } from '@/components/ui/Toolbar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSelection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';

const VIEWS = ['clicks', 'missing', 'networks'] as const;

export default function LedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('clicks');
  const showsClicks = view === 'clicks';
  const filtering = useLedgerFilter();
  const [sorting, setSorting] = useState<Sorting<'at'>>({ sort: 'at', order: 'desc' });
  // New clicks would push selected ones off the end of the list, so it stands still meanwhile.
  const [isStill, setIsStill] = useState(false);
  const query = usePagedQuery(
    'listClicks',
    showsClicks ? { query: { ...filtering.query, order: sorting.order } } : null,
    { everyMs: isStill ? null : undefined },
  );
  const selection = useSelection(query.items);
  if (isStill !== selection.isOn) setIsStill(selection.isOn);
  const csv = useClicksFile(filtering.query);
  const options = VIEWS.map((value) => ({ value, label: t(`ledger.views.${value}`) }));
  const switcher = <Segmented label={t('ledger.title')} options={options} value={view} onChange={setView} />;
  const controls = (
    <Toolbar>
      {switcher}
      <RangeChips />
    </Toolbar>
  );
  return (
    <Screen
      title={t('ledger.title')}
      back="/reports"
      domainSwitcher
      fill
      scroll={view === 'networks'}
      actions={
        showsClicks && (
          <IconButton icon={SAVE_ICON} label={t('ledger.export')} disabled={csv.isPending} onPress={csv.save} />
        )
      }
      footer={showsClicks && selection.isOn && <ChosenClicks selection={selection} query={filtering.query} />}
    >
      {showsClicks && <ClickList {...{ switcher, filtering, query, selection, sorting }} onSort={setSorting} />}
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
