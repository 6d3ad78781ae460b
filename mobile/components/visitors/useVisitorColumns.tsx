import type { VisitorListItem, VisitorSort } from '@clickweir/contract';
import { PillsCell } from '@/components/table/cells';
import type { TableColumn } from '@/components/table/columns';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useAddressColumns } from './useAddressColumns';
import { visitorPills } from './VisitorRow';

export function useVisitorColumns(): TableColumn<VisitorListItem, VisitorSort>[] {
  const { t } = useTranslation();
  const { number, relative } = useFormat();
  const { address, risk } = useAddressColumns();
  return [
    address,
    { title: t('table.provider'), kind: 'words', optional: true, cell: ({ isp }) => isp },
    { title: t('table.status'), kind: 'words', cell: (visitor) => <PillsCell pills={visitorPills(visitor, t)} /> },
    { title: t('metrics.adClicks'), kind: 'figure', sort: 'adClicks', cell: ({ adClicks }) => number(adClicks) },
    { title: t('metrics.fakeClicks'), kind: 'figure', cell: ({ fakeClicks }) => number(fakeClicks) },
    { title: t('table.lastSeen'), kind: 'time', sort: 'lastSeen', cell: ({ lastSeen }) => relative(lastSeen) },
    risk,
  ];
}
