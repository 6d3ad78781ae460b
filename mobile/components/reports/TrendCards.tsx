import type { ReactNode } from 'react';
import { AdTrafficCard } from '@/components/charts/AdTrafficCard';
import { TrendCard } from '@/components/charts/TrendCard';
import { QueryView } from '@/components/layout/QueryView';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { size } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

/** Ad traffic, visits and blocked IPs over the range. */
export function TrendCards(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('getReports', { query: useReportScope() });
  return (
    <QueryView query={query} skeleton={<SkeletonCards />}>
      {({ series: { points }, totals }) => (
        <>
          {totals.visits === 0 && <Notice message={t('reports.noVisits')} />}
          <AdTrafficCard points={points} />
          <Grid minCell={size.panel} gap="md">
            <TrendCard
              title={t('reports.siteVisits')}
              points={points}
              lines={[{ key: 'visits', label: t('metrics.visits'), tone: 'info' }]}
            />
            <TrendCard
              title={t('reports.blockedIps')}
              points={points}
              lines={[{ key: 'blockedIps', label: t('reports.newBlocks'), tone: 'manual' }]}
            />
          </Grid>
        </>
      )}
    </QueryView>
  );
}
