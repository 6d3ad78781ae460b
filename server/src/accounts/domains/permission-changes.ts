import type { MemberRole, Permission } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import type { Change } from '../activity/changes';
import { recordActivity } from '../activity/record';
import type { Actor } from '../users/actor';
import { covers, listOwnedDomains } from './roles';

/** A member's or key's permission was given, changed or ended. */
export interface PermissionChange extends Pick<Change, 'action' | 'target' | 'subjects'> {
  ownerId: string;
  before?: Permission;
  after?: Permission;
}

function roleOn(domainId: string, permission?: Permission): MemberRole | null {
  return permission && covers(permission, domainId) ? permission.role : null;
}

/** Records it in the activity of each of the owner's domains on which it makes a difference. */
export async function recordPermissionChange(
  deps: Dependencies,
  actor: Actor,
  { ownerId, before, after, ...change }: PermissionChange,
  transaction: Transaction,
): Promise<void> {
  const changes = (await listOwnedDomains(deps.db, ownerId, transaction))
    .map(({ id }) => ({ ...change, domainId: id, before: roleOn(id, before), after: roleOn(id, after) }))
    .filter((onDomain) => onDomain.before !== onDomain.after);
  await recordActivity(deps, actor, changes, transaction);
}
