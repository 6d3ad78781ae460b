import type { ActivityAction } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { recordPermissionChange, type PermissionChange } from '../domains/permission-changes';
import type { Actor } from '../users/actor';
import { members, type MemberRow } from '../users/members';
import { changeAccess } from './access-changes';

/** Names a member in the activity, in such a way that deleting their account erases the name. */
export function about({ ownerId, email }: MemberRow): Pick<PermissionChange, 'ownerId' | 'target' | 'subjects'> {
  return { ownerId, target: email, subjects: [{ value: email }] };
}

/** Ends a membership or an invitation. */
export async function deleteMember(
  deps: Dependencies,
  actor: Actor,
  { member, action }: { member: MemberRow; action: ActivityAction },
  transaction: Transaction,
): Promise<void> {
  await recordPermissionChange(deps, actor, { ...about(member), action, before: member }, transaction);
  await changeAccess(deps, [member.userId], transaction, () =>
    members(deps.db).destroy({ where: { id: member.id }, transaction }),
  );
}
