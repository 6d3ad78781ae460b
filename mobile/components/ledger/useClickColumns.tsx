import type { LedgerClick } from '@clickweir/contract';
import { useRowNames } from '@/components/reports/useRowNames';
import { PillsCell, TwoLines } from '@/components/table/cells';
import type { TableColumn } from '@/components/table/columns';
import { useAddressColumns } from '@/components/visitors/useAddressColumns';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { clickPills } from './ClickRow';

export function useClickColumns(): TableColumn<LedgerClick, 'at'>[] {
  const translation = useTranslation();
  const { t } = translation;
  const { dateTime } = useFormat();
  const { address, risk } = useAddressColumns();
  const nameOfPlacement = useRowNames('placement');
  return [
    address,
    { title: t('ledger.time'), kind: 'time', sort: 'at', cell: ({ at }) => dateTime(at) },
    {
      title: t('ledger.verdictLabel'),
      kind: 'words',
      cell: (click) => <PillsCell pills={clickPills(click, translation)} />,
    },
    {
      title: t('ledger.campaign'),
      kind: 'words',
      cell: ({ campaignName, keyword, placement }) => (
        <TwoLines first={campaignName} second={keyword ?? (placement && nameOfPlacement(placement).name)} />
      ),
    },
    { title: t('table.provider'), kind: 'words', optional: true, cell: ({ isp }) => isp },
    risk,
  ];
}
