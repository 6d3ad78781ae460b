import type { AllowlistEntry, Block, BlockKind, BlockSource, SyncReason, SyncState } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { column } from '../../core/db/column';
import { defineModel, type RowOf, type ValuesOf } from '../../core/db/model';

/** What a block and an allowlist entry have in common. */
const listedValueColumns = {
  domainId: column.uuid.key(),
  id: column.randomId,
  kind: column.text.of<BlockKind>(),
  value: column.text,
  /** Null for a device. */
  network: column.cidr.nullable(),
  createdAt: column.timestamp,
};
export type ListedValue = ValuesOf<typeof listedValueColumns>;

/** What a block and an excluded placement have in common. */
export const syncedColumns = {
  source: column.text.of<BlockSource>(),
  syncState: column.text.of<SyncState>(),
  syncReason: column.text.of<SyncReason>().nullable(),
  syncAttempts: column.smallint.default(0),
  nextAttemptAt: column.timer.nullable(),
  platformRef: column.text.nullable(),
};

export const blocks = defineModel('blocks', {
  ...listedValueColumns,
  ...syncedColumns,
  note: column.text.nullable(),
  /** The weightiest reason code of the latest offence, and who committed it. */
  reason: column.text.nullable(),
  visitorId: column.uuid.nullable(),
  /** Google's click report holds one of the clicks behind this block. */
  confirmed: column.boolean.default(false),
  /** An attacker who keeps changing addresses has used this one once, so it comes last for a slot. */
  usedOnce: column.boolean.default(false),
  lastOffenceAt: column.timestamp.nullable(),
  expiresAt: column.timestamp.nullable(),
  /** The import that added it, or made it permanent. */
  importId: column.uuid.nullable(),
  /** When it would end as an auto block, which it becomes again if its import is undone. */
  autoExpiresAt: column.timestamp.nullable(),
});
export type BlockRow = RowOf<typeof blocks>;

export function presentBlock(row: BlockRow): Block {
  return {
    ...pick(row, 'id', 'domainId', 'kind', 'value', 'source', 'reason', 'note', 'visitorId', 'importId'),
    ...pick(row, 'syncState', 'syncReason', 'platformRef'),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export const allowlistEntries = defineModel('allowlist_entries', {
  ...listedValueColumns,
  note: column.text.nullable(),
});
export type AllowlistRow = RowOf<typeof allowlistEntries>;

export function presentAllowlistEntry({ id, domainId, kind, value, note, createdAt }: AllowlistRow): AllowlistEntry {
  return { id, domainId, kind, value, note, createdAt: createdAt.toISOString() };
}
