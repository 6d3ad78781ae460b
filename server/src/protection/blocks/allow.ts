import { MAX_ALLOWLIST_ENTRIES, type BlockValue } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { makeWayForAddresses } from './allow-addresses';
import { liftBlocksCausedBy } from './allow-device';
import { changeBlocks, recordDone, type Changer } from './change-blocks';
import { allowlistEntries, type AllowlistRow } from './model';
import { networkOf } from './values';

/** Puts a value on the allowlist, and has the blocks make way for it. A refusal is thrown, and changes nothing. */
export function allow(
  deps: Dependencies,
  changer: Changer,
  allowed: BlockValue,
  options: { note?: string; split?: boolean } = {},
): Promise<{ entry: AllowlistRow; isNew: boolean }> {
  const entries = allowlistEntries(deps.db);
  const domainId = changer.domain.id;
  return changeBlocks(deps, changer, async (locked) => {
    const { transaction } = locked;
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
  });
}
