import { MAX_DOMAINS } from '@clickweir/contract';
import { map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { recordActivity } from '../activity/record';
import { domainHandedOver } from '../domains/events';
import { domains, lockDomain, type DomainRow } from '../domains/model';
import { covers, listOwnedDomains, requireRole } from '../domains/roles';
import { handle } from '../handler';
import { members, requireMember, type MemberRow } from '../users/members';
import { withAccountLocks, type UserRow } from '../users/model';
import { changeAccess } from './access-changes';
import { dropFromChoices } from './cleanup';

type Person = Pick<MemberRow, 'userId' | 'email' | 'role'>;

/** Only someone who has accepted an invitation to this very domain can be given it. */
async function requireSuccessor(
  { db }: Dependencies,
  domain: DomainRow,
  memberId: string,
  transaction?: Transaction,
): Promise<Pick<UserRow, 'id' | 'email'>> {
  const member = await requireMember(db, { id: memberId, ownerId: domain.userId }, transaction);
  if (!member.userId || !covers(member, domain.id)) throw new ApiError('not_a_member');
  return { id: member.userId, email: member.email };
}

async function requireRoom(
  { db }: Dependencies,
  userId: string,
  hostname: string,
  transaction: Transaction,
): Promise<void> {
  const owned = await listOwnedDomains(db, userId, transaction);
  if (map(owned, 'hostname').includes(hostname)) throw new ApiError('new_owner_has_domain');
  if (owned.length >= MAX_DOMAINS) throw new ApiError('new_owner_is_full');
}

/** Someone who is on all of the new owner's domains keeps the role that they have there. */
async function keepOnDomain(
  { db, clock }: Dependencies,
  { id, userId: ownerId }: Pick<DomainRow, 'id' | 'userId'>,
  { userId, email, role }: Person,
  transaction: Transaction,
): Promise<void> {
  const theirs = await members(db).findAll({ where: { ownerId, userId }, transaction });
  if (theirs.some(({ domainIds }) => !domainIds)) return;
  const sameRole = theirs.find((row) => row.role === role);
  const row =
    sameRole ?? members(db).build({ ownerId, userId, email, role, createdAt: clock.now(), expiresAt: clock.now() });
  await row.set({ domainIds: [...(sameRole?.domainIds ?? []), id] }).save({ transaction });
}

/** Members who were chosen for the domain go with it. Those who had all of the old owner's domains lose it. */
async function moveDomain(
  deps: Dependencies,
  id: string,
  from: UserRow,
  toUserId: string,
  transaction: Transaction,
): Promise<void> {
  const { db } = deps;
  const team = await members(db).findAll({
    where: { ownerId: from.id, userId: { [Op.not]: null, [Op.ne]: toUserId } },
    transaction,
  });
  const staying: Person[] = [
    { userId: from.id, email: from.email, role: 'manager' },
    ...team.filter(({ domainIds }) => domainIds?.includes(id)),
  ];
  const newTeam = await members(db).findAll({ where: { ownerId: toUserId }, transaction });
  await changeAccess(deps, [from.id, ...map([...team, ...newTeam], 'userId')], transaction, async () => {
    await domains(db).update({ userId: toUserId }, { where: { id }, transaction });
    await dropFromChoices(deps, { id, userId: from.id }, transaction);
    for (const person of staying) await keepOnDomain(deps, { id, userId: toUserId }, person, transaction);
    await domainHandedOver.publish(deps, { domainId: id, fromUserId: from.id, toUserId }, transaction);
  });
}

export const handOverHandler = handle('handOverDomain', async (deps, { actor, user, domain, body: { memberId } }) => {
  const { db } = deps;
  const successor = await requireSuccessor(deps, domain, memberId);
  await withAccountLocks(db, [user.id, successor.id], async (transaction) => {
    await lockDomain(db, domain.id, transaction);
    // Either person's access may have changed while the locks were awaited.
    const { hostname } = await requireRole(db, actor, domain.id, 'owner', transaction);
    await requireSuccessor(deps, domain, memberId, transaction);
    await requireRoom(deps, successor.id, hostname, transaction);
    const named = { target: successor.email, subjects: [{ value: successor.email }] };
    await recordActivity(deps, actor, { domainId: domain.id, action: 'domain.handedOver', ...named }, transaction);
    await moveDomain(deps, domain.id, user, successor.id, transaction);
  });
});
