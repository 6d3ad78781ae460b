import { MAX_ALLOWLIST_ENTRIES, type BlockValue } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { makeWayForAddresses } from './allow-addresses';
import { liftBlocksCausedBy } from './allow-device';
import { changeBlocks, recordDone, type Changer, type LockedDomain } from './change-blocks';
import { allowlistEntries, type AllowlistRow } from './model';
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
