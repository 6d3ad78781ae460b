import { useDeferredValue, type ReactNode } from 'react';
import { SkeletonCards } from './Skeleton';

/** For what begins below the window's edge: it is drawn after the rest of the screen, which then shows sooner. */
export function Afterwards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : <SkeletonCards count={1} />;
}
