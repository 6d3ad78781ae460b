/** One value's way onto and off each of a domain's three lists, with what became of it. */
import type { BlockValue, DomainResult, EntryList, ListEntry, SyncReason } from '@clickweir/contract';
import { map } from 'lodash-es';
import { Op } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { invalidField } from '../../core/http/problem';
import { planManualBlocks, saveManualBlocks } from '../blocks/add-manual';
import { allowUnderLock, stopAllowing } from '../blocks/allow';
import { overlapping } from '../blocks/allow-addresses';
import { findLiveBlocks, type LockedDomain } from '../blocks/change-blocks';
import { allowlistEntries, blocks } from '../blocks/model';
import { countWaiting } from '../blocks/request-sync';
import { unblock } from '../blocks/unblock';
import { ValueIndex } from '../blocks/value-index';
import { holds, rangeWithout, readValue } from '../blocks/values';
import { excludeByHand, readPlacement, undoExclusions } from '../placements/by-hand';

export type Outcome = Pick<DomainResult, 'result'> & Partial<Pick<DomainResult, 'waitsFor' | 'refusal'>>;

export interface Target extends LockedDomain {
  /** Why nothing of this domain can reach Google now. */
  obstacle: SyncReason | null;
}

interface List {
  /** The value as it is stored. One that the list cannot hold is refused. */
  read(typed: string): string;
  add(deps: Dependencies, target: Target, entry: ListEntry & { split?: boolean }): Promise<Outcome>;
  remove(deps: Dependencies, target: Target, value: string): Promise<Outcome>;
}

const IN_RANGE: Outcome = { result: 'refused', refusal: 'in_range' };
const addedUnless = (waitsFor: SyncReason | null): Outcome => ({ result: waitsFor ? 'waiting' : 'added', waitsFor });
const leavingGoogle = ({ obstacle }: Target): Outcome =>
  obstacle === 'not_connected' ? { result: 'removed' } : { result: 'removing', waitsFor: obstacle };

export const addressOf = (value: string): BlockValue => readValue({ kind: 'ip', value });
const readAddress = (typed: string): string => addressOf(typed).value;

async function allowedAround({ db }: Dependencies, target: Target, value: string): Promise<ValueIndex<BlockValue>> {
  const where = { domainId: target.domain.id, [Op.and]: [overlapping(value)] };
  return new ValueIndex(await allowlistEntries(db).findAll({ where, raw: true, transaction: target.transaction }));
}

const allowlist: List = {
  read: readAddress,
  async add(deps, target, entry) {
    const { domain, obstacle, transaction } = target;
    const { isNew } = await allowUnderLock(deps, target, addressOf(entry.value), entry);
    if (!isNew) return { result: 'already_there' };
    if (!obstacle || obstacle === 'not_connected') return { result: 'added' };
    const lifted = { domainId: domain.id, syncState: 'removing', [Op.and]: [overlapping(entry.value)] };
    return addedUnless((await blocks(deps.db).count({ where: lifted, transaction })) > 0 ? obstacle : null);
  },
  async remove(deps, target, value) {
    if (await stopAllowing(deps, target, { value })) return { result: 'removed' };
    return (await allowedAround(deps, target, value)).holding(addressOf(value)) ? IN_RANGE : { result: 'not_there' };
  },
};

const blockList: List = {
  read: readAddress,
  async add(deps, target, { value, note }) {
    const [outcome] = await planManualBlocks(deps, target, [addressOf(value)], { adoptAuto: true, note });
    switch (outcome?.result) {
      case 'added':
      case 'madePermanent': {
        await saveManualBlocks(deps, target, [outcome]);
        if (outcome.block.syncState === 'synced') return { result: 'added' };
        if (target.obstacle) return addedUnless(target.obstacle);
        const waiting = await countWaiting(deps, target.domain.id, [outcome.block], target.transaction);
        return addedUnless(waiting > 0 ? 'no_slots' : null);
      }
      case 'duplicate':
        return { result: 'already_there' };
      case 'allowlisted':
        return { result: 'refused', refusal: 'allowlisted' };
      case 'too_many_blocks':
        return { result: 'refused', refusal: 'list_full' };
      default:
        throw invalidField('value', 'private_address');
    }
  },
  async remove(deps, target, value) {
    const around = await findLiveBlocks(deps, target, overlapping(value));
    // Under a wider block the address would stay excluded, so "removed" would mislead.
    if (around.some((block) => block.value !== value && holds(block, addressOf(value)))) return IN_RANGE;
    // A range may have been split around allowed addresses since it was blocked.
    const allowed = (await allowedAround(deps, target, value)).inside(addressOf(value));
    const parts = map(rangeWithout(value, ...map(allowed, 'value')), 'value');
    const equal = around.filter((block) => parts.includes(block.value));
    await unblock(deps, target, equal);
    return equal.length > 0 ? leavingGoogle(target) : { result: 'not_there' };
  },
};

const placements: List = {
  read: (typed) => readPlacement(typed, 'value'),
  async add(deps, target, { value }) {
    const { added, withoutRoom } = await excludeByHand(deps, target, [value]);
    if (withoutRoom.length > 0) return { result: 'refused', refusal: 'list_full' };
    return added.length > 0 ? addedUnless(target.obstacle) : { result: 'already_there' };
  },
  async remove(deps, target, value) {
    const undone = await undoExclusions(deps, target, [value]);
    return undone.length > 0 ? leavingGoogle(target) : { result: 'not_there' };
  },
};

export const LISTS: Record<EntryList, List> = { allowlist, blocks: blockList, placements };

export function readEntry({ list, value, note }: ListEntry): ListEntry {
  return { list, value: LISTS[list].read(value), note: note?.trim() || undefined };
}
