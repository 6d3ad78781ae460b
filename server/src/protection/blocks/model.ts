import type { Block, BlockKind, BlockSource, SyncReason, SyncState } from '@clickweir/contract';
import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';

/** What a block and an allowlist entry have in common. */
export interface ListedValue {
  domainId: string;
  id: string;
  kind: BlockKind;
  value: string;
  /** The value as a `cidr`; null for a device. */
  network: string | null;
  createdAt: Date;
}

export const listedValueColumns = {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  kind: DataTypes.TEXT,
  value: DataTypes.TEXT,
  network: DataTypes.CIDR,
  createdAt: DataTypes.DATE,
};

export interface BlockRow extends ListedValue {
  source: BlockSource;
  syncState: SyncState;
  syncReason: SyncReason | null;
  syncAttempts: number;
  nextAttemptAt: Date | null;
  platformRef: string | null;
  /** The weightiest reason code of the latest offence, and who committed it. */
  reason: string | null;
  visitorId: string | null;
  /** Google's click report holds one of the clicks behind this block. */
  confirmed: boolean;
  lastOffenceAt: Date | null;
  expiresAt: Date | null;
  /** The import that added it, or made it permanent. */
  importId: string | null;
  /** When it would end as an auto block, which it becomes again if its import is undone. */
  autoExpiresAt: Date | null;
}

export const blocks = defineModel<BlockRow, 'id' | 'syncAttempts' | 'confirmed'>('blocks', {
  ...listedValueColumns,
  source: DataTypes.TEXT,
  syncState: DataTypes.TEXT,
  syncReason: DataTypes.TEXT,
  syncAttempts: { type: DataTypes.SMALLINT, defaultValue: 0 },
  nextAttemptAt: DataTypes.DATE,
  platformRef: DataTypes.TEXT,
  reason: DataTypes.TEXT,
  visitorId: DataTypes.UUID,
  confirmed: { type: DataTypes.BOOLEAN, defaultValue: false },
  lastOffenceAt: DataTypes.DATE,
  expiresAt: DataTypes.DATE,
  importId: DataTypes.UUID,
  autoExpiresAt: DataTypes.DATE,
});

export function presentBlock(row: BlockRow): Block {
  const { id, domainId, kind, value, source, syncState, syncReason, platformRef, reason, visitorId, importId } = row;
  const times = { expiresAt: row.expiresAt?.toISOString() ?? null, createdAt: row.createdAt.toISOString() };
  return {
    id,
    domainId,
    kind,
    value,
    source,
    syncState,
    syncReason,
    platformRef,
    reason,
    visitorId,
    importId,
    ...times,
  };
}
