import type { Role } from '@clickweir/contract';
import { compact, differenceBy, groupBy, intersectionBy, map, reject } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { accessGained, accessLost, becameViewer } from '../domains/events';
import { DOMAIN_ROLES } from '../domains/roles';

interface HeldRole {
  userId: string;
  domainId: string;
  role: Role;
}

const isViewer = ({ role }: HeldRole): boolean => role === 'viewer';
const pairOf = ({ userId, domainId }: HeldRole): string => `${userId} ${domainId}`;

/** Makes a change, and publishes what these people gain or lose by it. Every change of access goes through here. */
export async function changeAccess(
  deps: Dependencies,
  userIds: (string | null)[],
  transaction: Transaction,
  change: () => Promise<unknown>,
): Promise<void> {
  const readRoles = (): Promise<HeldRole[]> =>
    select(
      deps.db,
      `select user_id as "userId", domain_id as "domainId", role from ${DOMAIN_ROLES} roles
        where user_id = any($userIds::uuid[]) order by domain_id`,
      { userIds: compact(userIds) },
      transaction,
    );
  async function publish(event: typeof accessLost, roles: HeldRole[]): Promise<void> {
    for (const [userId, theirs] of Object.entries(groupBy(roles, 'userId'))) {
      await event.publish(deps, { userId, domainIds: map(theirs, 'domainId') }, transaction);
    }
  }

  const before = await readRoles();
  await change();
  const after = await readRoles();
  await publish(accessGained, differenceBy(after, before, pairOf));
  await publish(accessLost, differenceBy(before, after, pairOf));
  await publish(becameViewer, intersectionBy(reject(before, isViewer), after.filter(isViewer), pairOf));
}
