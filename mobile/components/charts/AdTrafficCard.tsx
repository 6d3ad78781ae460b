import type { SeriesPoint } from '@clickweir/contract';
import type { ReactNode } from 'react';
import type { LedgerFilter } from '@/components/ledger/address';
import { useTranslation } from '@/hooks/useTranslation';
import { TrendCard } from './TrendCard';

interface AdTrafficCardProps {
  points: (Pick<SeriesPoint, 'date' | 'adClicks' | 'fakeClicks'> & Partial<SeriesPoint>)[];
  /** Whose clicks these are, unless they are the whole site's. */
  caption?: string;
  /** The same for the ledger, which a point opens. */
  filter?: LedgerFilter;
}

/** Ad clicks over time, and the fake ones among them. */
export function AdTrafficCard({ points, caption, filter }: AdTrafficCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TrendCard
      title={t('reports.adTraffic')}
      caption={caption ?? t('reports.seenOnSite')}
      points={points}
      filter={filter}
      lines={[
        { key: 'adClicks', label: t('metrics.adClicks'), tone: 'accent' },
        { key: 'fakeClicks', label: t('metrics.fake'), tone: 'bad' },
      ]}
    />
  );
}
