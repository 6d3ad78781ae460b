import type { AllowlistEntry } from '@clickweir/contract';
import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';
import { listedValueColumns, type ListedValue } from './model';

export interface AllowlistRow extends ListedValue {
  note: string | null;
}

export const allowlistEntries = defineModel<AllowlistRow, 'id'>('allowlist_entries', {
  ...listedValueColumns,
  note: DataTypes.TEXT,
});

export function presentAllowlistEntry({ id, domainId, kind, value, note, createdAt }: AllowlistRow): AllowlistEntry {
  return { id, domainId, kind, value, note, createdAt: createdAt.toISOString() };
}
