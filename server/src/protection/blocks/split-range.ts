import { randomUUID } from 'node:crypto';
import { keyBy, map, orderBy, uniqBy } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { PERMANENT } from './add-manual';
import { FRESH_TRIES, saveBlocks, type LockedDomain } from './change-blocks';
import { blockListChanged } from './events';
import { blocks, type BlockRow } from './model';
import { startRemoval } from './unblock';
import { rangeWithout } from './values';

/**
 * Replaces blocked ranges with smaller ones that leave out the holes, and gives those. Each keeps its range's source,
 * reason and end. Nobody in them is forgiven.
 */
export async function splitRanges(
  deps: Dependencies,
  locked: LockedDomain,
  ranges: BlockRow[],
  holes: string[],
): Promise<BlockRow[]> {
  const unsent = { ...FRESH_TRIES, syncState: 'pending', platformRef: null } as const;
  const manualFirst = orderBy(ranges, 'source', 'desc');
  const rest = manualFirst.flatMap((range) =>
    rangeWithout(range.value, ...holes).map((part): BlockRow => ({
      ...range,
      ...part,
      ...unsent,
      id: randomUUID(),
      network: part.value,
    })),
  );
  const where = { domainId: locked.domain.id, value: map(rest, 'value') };
  const stored: BlockRow[] = await blocks(deps.db).findAll({ where, raw: true, transaction: locked.transaction });
  const byValue = keyBy(stored, 'value');

  const written = uniqBy(rest, 'value').flatMap((part): BlockRow[] => {
    const equal = byValue[part.value];
    if (!equal) return [part];
    if (equal.syncState === 'removing') return [{ ...part, id: equal.id, platformRef: equal.platformRef }];
    return equal.source === 'auto' && part.source === 'manual' ? [{ ...equal, ...PERMANENT }] : [];
  });
  await startRemoval(deps, locked, ranges, 'split');
  await saveBlocks(deps, locked, written);
  const { domain, transaction } = locked;
  const added = written.filter(({ value }) => !byValue[value] || byValue[value].syncState === 'removing');
  await blockListChanged.publish(deps, { domain, change: 'added', cause: 'split', blocks: added }, transaction);
  return written;
}
