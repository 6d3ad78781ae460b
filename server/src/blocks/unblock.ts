import type { Parts } from '../parts';
import { forgive } from './auto/forgive';
import { FRESH_TRIES, type LockedDomain } from './change-blocks';
import { blocks, type BlockRow } from './model';

/** Starts the block's way out, and gives it as it now stands. The sync deletes it once the platform has let go. */
export async function unblock(parts: Parts, { transaction }: LockedDomain, block: BlockRow): Promise<BlockRow> {
  const thisBlock = { where: { domainId: block.domainId, id: block.id }, transaction };
  const leaving = { ...FRESH_TRIES, syncState: 'removing' } as const;
  if (block.kind === 'device') await blocks(parts.db).destroy(thisBlock);
  else await blocks(parts.db).update(leaving, thisBlock);
  // Also when it was made permanent since, or the old evidence would bring it straight back.
  if (block.lastOffenceAt) await forgive(parts, block, transaction);
  return { ...block, ...leaving };
}
