import type { MemberRole } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const apiKeys = defineModel('api_keys', {
  id: column.randomId,
  ownerId: column.uuid,
  name: column.text,
  role: column.text.of<MemberRole>(),
  /** Null stands for all of the owner's domains. */
  domainIds: column.uuids.nullable(),
  tokenHash: column.text,
  tokenEnd: column.text,
  lastUsedAt: column.timestamp.nullable(),
  createdAt: column.timestamp,
});
export type ApiKeyRow = RowOf<typeof apiKeys>;
