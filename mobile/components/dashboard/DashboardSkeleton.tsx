import type { ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { SideBySide } from '@/components/ui/SideBySide';
import { Loading, SkeletonCard } from '@/components/ui/Skeleton';
import { size, space } from '@/constants/theme';
import { PLATFORM_METRICS } from './metrics';

/** The Dashboard's tiles and chart while they load. */
export function DashboardSkeleton(): ReactNode {
  return (
    <Loading>
      <SideBySide
        left={
          <>
            <Grid>
              <SkeletonCard height={space.giant} />
              <SkeletonCard height={space.giant} />
            </Grid>
            <Grid minCell={size.tileSmall}>
              {PLATFORM_METRICS.map((name) => (
                <SkeletonCard key={name} height={space.lg} />
              ))}
            </Grid>
          </>
        }
        right={<SkeletonCard height={size.chart} />}
      />
    </Loading>
  );
}
