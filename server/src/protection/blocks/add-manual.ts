import { MAX_MANUAL_BLOCKS, type BlockValue } from '@clickweir/contract';
import { randomUUID } from 'node:crypto';
import { literal, Op, type Transaction } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { addressDataOf } from '../network/directory';
import { isProxyAddress } from '../network/proxies';
import { FRESH_TRIES, recordDone, saveBlocks, type LockedDomain } from './change-blocks';
import { blockListChanged, blocksAdded } from './events';
import { flatMapInTurns } from './in-turns';
import { allowlistEntries, blocks, type AllowlistRow, type BlockRow } from './model';
import { ValueIndex } from './value-index';
import { networkOf } from './values';

export type Outcome =
  | { result: 'added' | 'madePermanent' | 'duplicate'; block: BlockRow }
  | { result: 'allowlisted'; entry: AllowlistRow }
  | { result: 'too_many_blocks' | 'private_address' };

export interface ManualOptions {
  adoptAuto: boolean;
  importId?: string | null;
  note?: string;
}

export const PERMANENT = { source: 'manual', expiresAt: null } as const;

function manualBlock(domainId: string, value: BlockValue, createdAt: Date): BlockRow {
  return {
    ...value,
    ...PERMANENT,
    ...FRESH_TRIES,
    domainId,
    id: randomUUID(),
    network: networkOf(value),
    // A device block is applied by the collector alone, so there is nothing to wait for.
    syncState: value.kind === 'device' ? 'synced' : 'pending',
    platformRef: null,
    note: null,
    reason: null,
    visitorId: null,
    confirmed: false,
    usedOnce: false,
    lastOffenceAt: null,
    importId: null,
    autoExpiresAt: null,
    createdAt,
  };
}

export function isProxy(deps: Dependencies, { kind, value }: BlockValue): boolean {
  return kind === 'ip' && isProxyAddress(deps, value, addressDataOf(deps).lookup(value));
}

/** Says what blocking each value by hand would do. With `adoptAuto`, an equal auto block is made permanent. */
export async function planManualBlocks(
  deps: Dependencies,
  { domain, transaction }: { domain: DomainRow; transaction?: Transaction },
  values: BlockValue[],
  { adoptAuto, importId = null, note: typedNote }: ManualOptions,
): Promise<Outcome[]> {
  const { db, clock } = deps;
  const domainId = domain.id;
  // Bound as one text, since escaping a long list's values one by one would hold up the process.
  const bind = { values: values.map(({ value }) => value).join() };
  const where = { domainId, [Op.or]: [{ source: 'manual' }, literal("value = any(string_to_array($values, ','))")] };
  const stored: BlockRow[] = await blocks(db).findAll({ where, bind, raw: true, transaction });
  const manual = stored.filter(({ source, syncState }) => source === 'manual' && syncState !== 'removing');
  const byValue = new Map(stored.map((block) => [block.value, block]));
  const ranges = new ValueIndex(manual.filter(({ kind }) => kind === 'range'));
  const allowed = new ValueIndex(await allowlistEntries(db).findAll({ where: { domainId }, raw: true, transaction }));
  let manualCount = manual.length;

  function outcomeOf(value: BlockValue): Outcome {
    const equal = byValue.get(value.value);
    const live = equal?.syncState === 'removing' ? undefined : equal;
    if (live && (live.source === 'manual' || !adoptAuto)) return { result: 'duplicate', block: live };
    if (manualCount >= MAX_MANUAL_BLOCKS) return { result: 'too_many_blocks' };
    const range = ranges.holding(value);
    if (range) return { result: 'duplicate', block: range };
    const entry = allowed.overlapping(value);
    if (entry) return { result: 'allowlisted', entry };
    if (isProxy(deps, value)) return { result: 'private_address' };

    // A block on its way out is taken back, since its entry may still be on the platform.
    const takenBack = equal && { id: equal.id, platformRef: equal.platformRef };
    // One that has run out begins anew, since visitors may have come in between without meeting it.
    const anew = live?.expiresAt && live.expiresAt <= clock.now() && { createdAt: clock.now() };
    const note = typedNote?.trim() || (live?.note ?? null);
    const block = live
      ? { ...live, ...PERMANENT, ...anew, importId, note, autoExpiresAt: live.expiresAt }
      : { ...manualBlock(domainId, value, clock.now()), ...takenBack, importId, note };
    manualCount += 1;
    byValue.set(block.value, block);
    if (block.kind === 'range') ranges.add(block);
    return { result: live ? 'madePermanent' : 'added', block };
  }
  return flatMapInTurns(values, (value) => [outcomeOf(value)]);
}

export function blocksMadeBy(outcomes: Outcome[]): BlockRow[] {
  const withBlock = outcomes.filter((outcome) => 'block' in outcome);
  return withBlock.filter(({ result }) => result !== 'duplicate').map(({ block }) => block);
}

async function recordOutcomes(deps: Dependencies, locked: LockedDomain, outcomes: Outcome[]): Promise<void> {
  const made = blocksMadeBy(outcomes);
  if (made[0]?.importId) return recordDone(deps, locked, 'block.imported', made);
  for (const result of ['added', 'madePermanent'] as const) {
    await recordDone(deps, locked, `block.${result}`, blocksMadeBy(outcomes.filter((each) => each.result === result)));
  }
}

/** Carries out what `planManualBlocks` gave under the same lock. */
export async function saveManualBlocks(deps: Dependencies, locked: LockedDomain, outcomes: Outcome[]): Promise<void> {
  const { domain, transaction } = locked;
  await saveBlocks(deps, locked, blocksMadeBy(outcomes));
  await recordOutcomes(deps, locked, outcomes);
  const added = blocksMadeBy(outcomes.filter(({ result }) => result === 'added'));
  const cause = added[0]?.importId ? 'import' : 'manual';
  await blockListChanged.publish(deps, { domain, change: 'added', cause, blocks: added }, transaction);
  const count = added.filter(({ kind }) => kind !== 'device').length;
  if (count > 0) await blocksAdded.publish(deps, [{ domainId: domain.id, at: deps.clock.now(), count }], transaction);
}
