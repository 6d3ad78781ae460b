import type { Placement, PlacementSort } from '@clickweir/contract';
import { useFraudColumns } from '@/components/reports/useFraudColumns';
import { NameCell, PillsCell } from '@/components/table/cells';
import type { TableColumn } from '@/components/table/columns';
import { IconBubble } from '@/components/ui/IconBubble';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { usePlacementName } from './placement-words';
import { placementLook, placementPills, SuspicionLines } from './PlacementRow';

export function usePlacementColumns(currency: string | null): TableColumn<Placement, PlacementSort>[] {
  const { t } = useTranslation();
  const { number, money } = useFormat();
  const nameOf = usePlacementName();
  return [
    {
      title: t('table.placement'),
      kind: 'words',
      cell: (row) => (
        <NameCell
          leading={<IconBubble size="small" {...placementLook(row)} />}
          name={nameOf(row)}
          detail={row.kind ? t(`placements.kinds.${row.kind}`) : undefined}
        />
      ),
    },
    {
      title: t('table.status'),
      kind: 'words',
      sort: 'suspect',
      firstOrder: 'desc',
      cell: (row) => (
        <PillsCell pills={placementPills(row, t)}>{row.suspicion && <SuspicionLines {...row.suspicion} />}</PillsCell>
      ),
    },
    ...useFraudColumns((row: Placement) => row),
    {
      title: t('metrics.costMicros'),
      kind: 'amount',
      sort: 'costMicros',
      cell: (row) => money(row.costMicros, currency),
    },
    { title: t('placements.readers'), kind: 'figure', optional: true, cell: (row) => number(row.readers) },
    { title: t('metrics.conversions'), kind: 'amount', optional: true, cell: (row) => number(row.conversions) },
  ];
}
