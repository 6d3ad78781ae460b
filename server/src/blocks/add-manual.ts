import { randomUUID } from 'node:crypto';
import { MAX_MANUAL_BLOCKS, type BlockValue } from '@clickweir/contract';
import { Op } from 'sequelize';
import { isOwnProxy } from '../http/client-address';
import type { Parts } from '../parts';
import { recordBlocksAdded } from '../totals/blocks-added';
import { allowlistEntries, type AllowlistRow } from './allowlist-model';
import { FRESH_TRIES, type LockedDomain } from './change-blocks';
import { blocks, type BlockRow } from './model';
import { ValueIndex } from './value-index';
import { networkOf } from './values';

export type Outcome =
  | { result: 'added' | 'madePermanent' | 'duplicate'; block: BlockRow }
  | { result: 'allowlisted'; entry: AllowlistRow }
  | { result: 'too_many_blocks' | 'private_address' };

export const PERMANENT = { source: 'manual', expiresAt: null } as const;

export function manualBlock(domainId: string, value: BlockValue, createdAt: Date): BlockRow {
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
    reason: null,
    visitorId: null,
    confirmed: false,
    lastOffenceAt: null,
    createdAt,
  };
}

/** Blocks each value by hand, and says what became of it. With `adoptAuto`, an equal auto block is made permanent. */
export async function addManualBlocks(
  parts: Parts,
  { domain, transaction }: LockedDomain,
  values: BlockValue[],
  { adoptAuto }: { adoptAuto: boolean },
): Promise<Outcome[]> {
  const { db, clock } = parts;
  const domainId = domain.id;
  const relevant = { domainId, [Op.or]: [{ source: 'manual' }, { value: values.map(({ value }) => value) }] };
  const stored: BlockRow[] = await blocks(db).findAll({ where: relevant, raw: true, transaction });
  const manual = stored.filter(({ source, syncState }) => source === 'manual' && syncState !== 'removing');
  const byValue = new Map(stored.map((block) => [block.value, block]));
  const ranges = new ValueIndex(manual.filter(({ kind }) => kind === 'range'));
  const allowed = new ValueIndex(await allowlistEntries(db).findAll({ where: { domainId }, raw: true, transaction }));
  const written: BlockRow[] = [];

  const outcomes = values.map((value): Outcome => {
    const equal = byValue.get(value.value);
    const standing = equal?.syncState === 'removing' ? undefined : equal;
    if (standing && (standing.source === 'manual' || !adoptAuto)) return { result: 'duplicate', block: standing };
    if (manual.length + written.length >= MAX_MANUAL_BLOCKS) return { result: 'too_many_blocks' };
    const range = ranges.holding(value);
    if (range) return { result: 'duplicate', block: range };
    const entry = allowed.overlapping(value);
    if (entry) return { result: 'allowlisted', entry };
    if (value.kind === 'ip' && isOwnProxy(parts, value.value)) return { result: 'private_address' };

    // A block on its way out is taken back, since its entry may still be on the platform.
    const takenBack = equal && { id: equal.id, platformRef: equal.platformRef };
    // One that has run out begins anew, since visitors may have come in between without meeting it.
    const anew = standing?.expiresAt && standing.expiresAt <= clock.now() && { createdAt: clock.now() };
    const block = standing
      ? { ...standing, ...PERMANENT, ...anew }
      : { ...manualBlock(domainId, value, clock.now()), ...takenBack };
    written.push(block);
    byValue.set(block.value, block);
    if (block.kind === 'range') ranges.add(block);
    return { result: standing ? 'madePermanent' : 'added', block };
  });

  const updateOnDuplicate = Object.keys(blocks(db).getAttributes()) as (keyof BlockRow)[];
  await blocks(db).bulkCreate(written, { updateOnDuplicate, returning: false, transaction });
  const count = outcomes.filter((outcome) => outcome.result === 'added' && outcome.block.kind !== 'device').length;
  if (count > 0) await recordBlocksAdded(parts, [{ domainId, at: clock.now(), count }], transaction);
  return outcomes;
}
