import type { MemberRole } from '@clickweir/contract';
import { Op, type Sequelize, type Transaction, type WhereAttributeHash } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';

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

export async function requireMember(
  db: Sequelize,
  where: WhereAttributeHash<MemberRow>,
  transaction?: Transaction,
): Promise<MemberRow> {
  const member = await members(db).findOne({ where, raw: true, transaction });
  if (!member) throw new ApiError('not_found');
  return member;
}

/** Selects the invitations that can still be accepted. */
export function openInvitations(now: Date): WhereAttributeHash<MemberRow> {
  return { userId: null, expiresAt: { [Op.gt]: now } };
}

export async function isInvited({ db, clock }: Dependencies, email: string): Promise<boolean> {
  return (await members(db).count({ where: { email, ...openInvitations(clock.now()) } })) > 0;
}
