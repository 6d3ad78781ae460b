import type { Block, RouteInput } from '@clickweir/contract';
import { useQuery } from '@/hooks/useQuery';

export const WHILE_SYNCING_MS = 2000;

type Synced = Pick<Block, 'syncState' | 'syncReason'>;

export const isOnItsWay = ({ syncState, syncReason }: Synced): boolean =>
  (syncState === 'pending' || syncState === 'removing') && syncReason === null;

/** Reads again more often while one of these is on its way to or from the platform, which takes seconds. */
export function useSyncWatch<Name extends 'listBlocks' | 'getBlock' | 'getVisitor' | 'listPlacements'>(
  name: Name,
  input: RouteInput<Name>,
  watched: Synced[] = [],
): void {
  useQuery(name, watched.some(isOnItsWay) ? input : null, { everyMs: WHILE_SYNCING_MS });
}
