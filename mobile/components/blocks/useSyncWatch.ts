import type { Block, RouteInput } from '@clickweir/contract';
import { useQuery } from '@/hooks/useQuery';

const WHILE_SYNCING_MS = 2000;

const isOnItsWay = ({ syncState, syncReason }: Block): boolean =>
  (syncState === 'pending' || syncState === 'removing') && syncReason === null;

/** Reads again more often while one of these blocks is on its way to or from the platform, which takes seconds. */
export function useSyncWatch<Name extends 'listBlocks' | 'getBlock' | 'getVisitor'>(
  name: Name,
  input: RouteInput<Name>,
  blocks: Block[] = [],
): void {
  useQuery(name, blocks.some(isOnItsWay) ? input : null, { everyMs: WHILE_SYNCING_MS });
}
