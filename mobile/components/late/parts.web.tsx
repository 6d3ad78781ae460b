import { Loading, Skeleton, SkeletonCards } from '@/components/ui/Skeleton';
import { size, space } from '@/constants/theme';
import { lateComponent } from './late-component';

export const TrendChart = lateComponent(
  (rest) => rest.TrendChart,
  <Loading>
    <Skeleton height={size.chart - 2 * space.sm} />
  </Loading>,
);

export const InstallInstructions = lateComponent((rest) => rest.InstallInstructions, <SkeletonCards count={2} />);
