import type { VisitorListItem } from '@clickweir/contract';
import { NameCell } from '@/components/table/cells';
import type { TableColumn } from '@/components/table/columns';
import { Flag } from '@/components/ui/Flag';
import { joinFacts } from '@/components/ui/join-facts';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

type Scored = Pick<VisitorListItem, 'ip' | 'country' | 'riskScore'> & { city?: string | null };

/** The first and the last column of a table of visitors or of clicks. */
export function useAddressColumns(): Record<'address' | 'risk', TableColumn<Scored, never>> {
  const { t } = useTranslation();
  const format = useFormat();
  const { fraudThreshold } = useActiveDomain();
  return {
    address: {
      title: t('table.address'),
      kind: 'words',
      cell: ({ ip, city, country }) => (
        <NameCell
          leading={<Flag country={country} />}
          name={ip}
          detail={joinFacts(city, country && format.country(country))}
        />
      ),
    },
    risk: {
      title: t('table.risk'),
      kind: 'badge',
      cell: ({ riskScore }) => <ScoreBadge score={riskScore} threshold={fraudThreshold} />,
    },
  };
}
