import type { AllowlistEntry } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { listedValueColumns } from './model';

export const allowlistEntries = defineModel('allowlist_entries', {
  ...listedValueColumns,
  note: column.text.nullable(),
});
export type AllowlistRow = RowOf<typeof allowlistEntries>;

export function presentAllowlistEntry({ id, domainId, kind, value, note, createdAt }: AllowlistRow): AllowlistEntry {
  return { id, domainId, kind, value, note, createdAt: createdAt.toISOString() };
}
