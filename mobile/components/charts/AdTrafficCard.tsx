import { startOfDay, type SeriesPoint } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { openLedger } from '@/components/ledger/address';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';
import { TrendCard } from './TrendCard';

const HOUR_MS = 3_600_000;

interface AdTrafficCardProps {
  points: (Pick<SeriesPoint, 'date' | 'adClicks' | 'fakeClicks'> & Partial<SeriesPoint>)[];
  /** Whose clicks these are, unless they are the whole site's. */
  caption?: string;
}

/** Ad clicks over time, and the fake ones among them. */
export function AdTrafficCard({ points, caption }: AdTrafficCardProps): ReactNode {
  const { t } = useTranslation();
  const { reportTimeZone } = useActiveDomain();

  function openPoint(index: number): void {
    const { date: day, hour } = points[index] ?? {};
    if (!day || hour == null) return openLedger({ day });
    // By its place in the day, because the clock shows one hour twice when it goes back.
    openLedger({ day, hour: new Date(startOfDay(day, reportTimeZone).getTime() + index * HOUR_MS).toISOString() });
  }

  return (
    <TrendCard
      title={t('reports.adTraffic')}
      caption={caption ?? t('reports.seenOnSite')}
      points={points}
      linkOf={(index) => ({ label: t('ledger.open'), onPress: () => openPoint(index) })}
      lines={[
        { key: 'adClicks', label: t('metrics.adClicks'), tone: 'accent' },
        { key: 'fakeClicks', label: t('metrics.fake'), tone: 'bad' },
      ]}
    />
  );
}
