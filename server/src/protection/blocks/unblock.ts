import { map, partition, reject } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { forgive } from './auto/forgive';
import { LEAVING, recordDone, type LockedDomain } from './change-blocks';
import { blockListChanged } from './events';
import { blocks, type BlockRow } from './model';

/** Marks the blocks as `removing`. The sync deletes each once it is off the platform. */
export async function startRemoval(
  deps: Dependencies,
  locked: LockedDomain,
  leaving: BlockRow[],
  cause: 'manual' | 'split' = 'manual',
): Promise<void> {
  const { db } = deps;
  const { domain, transaction } = locked;
  const [devices, others] = partition(leaving, { kind: 'device' });
  await blocks(db).destroy({ where: { domainId: domain.id, id: map(devices, 'id') }, transaction });
  await blocks(db).update(LEAVING, { where: { domainId: domain.id, id: map(others, 'id') }, transaction });
  const live = leaving.filter(({ syncState }) => syncState !== 'removing');
  await blockListChanged.publish(deps, { domain, change: 'removed', cause, blocks: live }, transaction);
}

/** Removes blocks that the user holds to be wrong, and forgives the clicks behind them. */
export async function unblock(deps: Dependencies, locked: LockedDomain, leaving: BlockRow[]): Promise<void> {
  await startRemoval(deps, locked, leaving);
  await recordDone(deps, locked, 'block.removed', reject(leaving, { syncState: 'removing' }));
  // Manual blocks are forgiven too: one may have begun as an auto block, whose clicks would bring it back.
  const offenders = leaving.filter(({ lastOffenceAt }) => lastOffenceAt);
  if (offenders.length > 0) await forgive(deps, locked, offenders);
}
