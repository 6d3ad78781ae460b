import { MAX_ALLOWLIST_ENTRIES, type BlockValue } from '@clickweir/contract';
import { differenceBy, map, partition, uniqBy } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { makeWayForAddresses } from './allow-addresses';
import { liftBlocksCausedBy } from './allow-device';
import { changeBlocks, findLiveBlocks, recordDone, type Changer, type LockedDomain } from './change-blocks';
import { allowlistEntries, type AllowlistRow } from './model';
import { unblock } from './unblock';
import { ValueIndex } from './value-index';
import { networkOf } from './values';

interface AllowOptions {
  note?: string;
  split?: boolean;
}
type Allowed = Promise<{ entry: AllowlistRow; isNew: boolean }>;

/** Puts a value on the allowlist, and has the blocks make way for it. A refusal is thrown, and must be rolled back. */
export async function allowUnderLock(
  deps: Dependencies,
  locked: LockedDomain,
  allowed: BlockValue,
  options: AllowOptions,
): Allowed {
  const entries = allowlistEntries(deps.db);
  const { transaction } = locked;
  const domainId = locked.domain.id;
  const note = options.note?.trim() || null;
  const existing = await entries.findOne({ where: { domainId, value: allowed.value }, transaction });
  if (existing && note && note !== existing.note) {
    await existing.update({ note }, { transaction });
    await recordDone(deps, locked, 'allowlist.noteChanged', [existing]);
  }
  if (existing) return { entry: existing, isNew: false };
  if ((await entries.count({ where: { domainId }, transaction })) >= MAX_ALLOWLIST_ENTRIES) {
    throw new ApiError('allowlist_full');
  }
  const row = { ...allowed, domainId, network: networkOf(allowed), note, createdAt: deps.clock.now() };
  const entry = await entries.create(row, { transaction });
  if (allowed.kind === 'device') await liftBlocksCausedBy(deps, locked, allowed.value);
  else await makeWayForAddresses(deps, locked, allowed, { splitAtAnyCost: options.split ?? false });
  await recordDone(deps, locked, 'allowlist.added', [entry]);
  return { entry, isNew: true };
}

export function allow(deps: Dependencies, changer: Changer, allowed: BlockValue, options: AllowOptions = {}): Allowed {
  return changeBlocks(deps, changer, (locked) => allowUnderLock(deps, locked, allowed, options));
}

/**
 * Allows at once all of these addresses that need no range block split. It hands back those that do, and those for which
 * the allowlist has no room.
 */
export async function allowTogether(
  deps: Dependencies,
  locked: LockedDomain,
  addresses: BlockValue[],
): Promise<{ added: number; inRanges: BlockValue[]; withoutRoom: BlockValue[] }> {
  const { domain, transaction } = locked;
  const listed = await allowlistEntries(deps.db).findAll({ where: { domainId: domain.id }, raw: true, transaction });
  const ranges = new ValueIndex(await findLiveBlocks(deps, locked, { kind: 'range' }));
  const fresh = differenceBy(uniqBy(addresses, 'value'), listed, 'value');
  const [inRanges, free] = partition(fresh, (address) => address.kind === 'range' || ranges.holding(address));
  const withoutRoom = free.splice(Math.max(MAX_ALLOWLIST_ENTRIES - listed.length, 0));

  const shared = { domainId: domain.id, note: null, createdAt: deps.clock.now() };
  const rows = free.map((address) => ({ ...address, ...shared, network: networkOf(address) }));
  const entries = await allowlistEntries(deps.db).bulkCreate(rows, { transaction });
  await unblock(deps, locked, await findLiveBlocks(deps, locked, { value: map(free, 'value') }));
  await recordDone(deps, locked, 'allowlist.added', entries);
  return { added: entries.length, inRanges, withoutRoom };
}

/** Takes an entry off the allowlist, and says whether it was there. */
export async function stopAllowing(
  deps: Dependencies,
  locked: LockedDomain,
  which: { id: string } | { value: string },
): Promise<boolean> {
  const { domain, transaction } = locked;
  const entry = await allowlistEntries(deps.db).findOne({ where: { domainId: domain.id, ...which }, transaction });
  if (!entry) return false;
  await recordDone(deps, locked, 'allowlist.removed', [entry]);
  await entry.destroy({ transaction });
  return true;
}
