import type { ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { Loading, SkeletonCard } from '@/components/ui/Skeleton';
import { size, space } from '@/constants/theme';
import { PLATFORM_METRICS } from './metrics';

/** The Dashboard's tiles and chart while they load. */
export function DashboardSkeleton(): ReactNode {
  return (
    <Loading>
      <Grid>
        <SkeletonCard height={space.giant} />
        <SkeletonCard height={space.giant} />
      </Grid>
      <Grid minCell={size.tileSmall}>
        {PLATFORM_METRICS.map((name) => (
          <SkeletonCard key={name} height={space.lg} />
        ))}
      </Grid>
      <SkeletonCard height={size.chart} />
    </Loading>
  );
}
