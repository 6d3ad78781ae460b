import { MAX_MANUAL_BLOCKS, type BlockValue } from '@clickweir/contract';
import { partition } from 'lodash-es';
import { and, col, fn, Op, or, where, type WhereOptions } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { findLiveBlocks, type LockedDomain } from './change-blocks';
import { blocks } from './model';
import { countWaiting } from './request-sync';
import { splitRanges } from './split-range';
import { unblock } from './unblock';
import { holds } from './values';

// A /24 less one address takes this many entries. A /64 less one takes 64, an eighth of Google's list.
const MOST_BLOCKS_UNASKED = 8;

export function overlapping(value: string): WhereOptions {
  const overlaps = where(fn('network_overlap', col('network'), value), true);
  // Addresses are allowed by the hundred, and in this form indexes find each one's blocks.
  return value.includes('/') ? overlaps : or({ value }, and({ kind: 'range' }, overlaps));
}

function countManualBlocks({ db }: Dependencies, { domain, transaction }: LockedDomain): Promise<number> {
  const manual = { domainId: domain.id, source: 'manual', syncState: { [Op.ne]: 'removing' } };
  return blocks(db).count({ where: manual, transaction });
}

/**
 * Lifts every block of the allowed address or range. The rest of a wider range stays blocked. Where it cannot, or takes
 * many slots, this throws, which rolls the change back.
 */
export async function makeWayForAddresses(
  deps: Dependencies,
  locked: LockedDomain,
  allowed: BlockValue,
  { splitAtAnyCost }: { splitAtAnyCost: boolean },
): Promise<void> {
  const inTheWay = await findLiveBlocks(deps, locked, overlapping(allowed.value));
  const [inside, wider] = partition(inTheWay, (block) => holds(allowed, block));
  await unblock(deps, locked, inside);
  const range = wider[0]?.value;
  if (!range) return;

  const rest = await splitRanges(deps, locked, wider, [allowed.value]);
  const cost = `Keeping the rest of ${range} blocked takes ${rest.length} blocks`;
  if ((await countManualBlocks(deps, locked)) > MAX_MANUAL_BLOCKS) {
    const detail = `${cost}, and a domain holds at most ${MAX_MANUAL_BLOCKS} manual ones. Remove some first.`;
    throw new ApiError('no_room_to_split', { detail });
  }
  if (splitAtAnyCost) return;

  // Auto blocks make room for themselves, and a range that was not on the list loses nothing.
  const mustFit = wider.some(({ syncState }) => syncState === 'synced')
    ? rest.filter(({ source }) => source === 'manual')
    : [];
  const waiting = await countWaiting(deps, locked.domain.id, mustFit, locked.transaction);
  if (rest.length > MOST_BLOCKS_UNASKED || waiting > 0) {
    const detail = `${cost}, of which ${waiting} would get no slot. Send split: true to go ahead.`;
    throw new ApiError('costly_split', { detail, split: { range, blocks: rest.length, waiting } });
  }
}
