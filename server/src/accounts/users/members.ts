import type { MemberRole } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

/** An invitation, and then the membership that it became. One person's rows under one owner never share a domain. */
export const members = defineModel('members', {
  id: column.randomId,
  ownerId: column.uuid,
  email: column.text,
  /** Null until the invitation is accepted. */
  userId: column.uuid.nullable(),
  role: column.text.of<MemberRole>(),
  /** Null stands for all of the owner's domains. */
  domainIds: column.uuids.nullable(),
  /** Of the link in the last mail. */
  tokenHash: column.text.nullable(),
  /** The end of the invitation. A membership has none. */
  expiresAt: column.timestamp,
  createdAt: column.timestamp,
});
export type MemberRow = RowOf<typeof members>;
