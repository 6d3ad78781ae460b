import { allows, type Need, type Permission, type Plan, type Role } from '@clickweir/contract';
import { map, uniq } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { personActor, type Actor } from '../users/actor';
import { mayAddDomains, users, type UserRow } from '../users/model';
import { domains, type DomainRow } from './model';

/** A domain as one caller has it. The plan is the owner's. */
export type DomainWithRole = DomainRow & { role: Role; plan: Plan; ownerEmail: string };

/** Everyone's role on every live domain, as a subquery with the columns `domain_id`, `user_id` and `role`. */
export const DOMAIN_ROLES = `(
  select id as domain_id, user_id, 'owner' as role from domains where deleting_since is null
   union all
  select domains.id, members.user_id, members.role
    from members
    join domains on domains.user_id = members.owner_id and (domain_ids is null or domains.id = any(domain_ids))
   where members.user_id is not null and deleting_since is null)`;

/** Whether a choice among an owner's domains takes in this one of them. */
export function covers({ domainIds }: Pick<Permission, 'domainIds'>, domainId: string): boolean {
  return domainIds?.includes(domainId) ?? true;
}

export function listOwnedDomains(db: Sequelize, userId: string, transaction?: Transaction): Promise<DomainRow[]> {
  return domains(db).findAll({ where: { userId, deletingSince: null }, raw: true, transaction });
}

/** The domains that a person or key can open, oldest first: all of them, or those among `ids`. */
export async function listDomainsOf(
  db: Sequelize,
  { account, permission }: Actor,
  ids?: string[] | null,
  transaction?: Transaction,
): Promise<DomainWithRole[]> {
  const found = await select<DomainWithRole>(
    db,
    `select ${domains.columns}, roles.role, users.plan, users.email as "ownerEmail"
       from ${DOMAIN_ROLES} roles
       join domains on domains.id = roles.domain_id
       join users on users.id = domains.user_id
      where roles.user_id = $userId ${ids ? 'and roles.domain_id = any($ids::uuid[])' : ''}
      order by domains.created_at, domains.id`,
    { userId: account.id, ids },
    transaction,
  );
  if (!permission) return found;
  return found
    .filter(({ id, role }) => role === 'owner' && covers(permission, id))
    .map((domain) => ({ ...domain, role: permission.role }));
}

/** A domain that is not shared with the actor looks exactly like one that does not exist. */
export async function requireRole(
  db: Sequelize,
  actor: Actor,
  domainId: string,
  need: Need | undefined,
  transaction?: Transaction,
): Promise<DomainWithRole> {
  const [domain] = await listDomainsOf(db, actor, [domainId], transaction);
  if (!domain) throw new ApiError('not_found');
  if (!allows(domain.role, need)) throw new ApiError('role_required', { detail: `This needs the role of ${need}.` });
  return domain;
}

/** Refuses unless the user owns these domains, and gives their ids as they are stored. Null stands for all. */
export async function requireOwnDomains(
  { db, settings }: Dependencies,
  user: UserRow,
  chosenIds: string[] | null,
  transaction?: Transaction,
): Promise<string[] | null> {
  const ids = chosenIds && uniq(chosenIds.map((id) => id.toLowerCase()));
  const roles = map(await listDomainsOf(db, personActor(user), ids, transaction), 'role');
  if (ids && roles.length < ids.length) throw new ApiError('not_found');
  // A new account may set up its team before its first domain.
  const isOwner = roles.length > 0 ? roles.includes('owner') : mayAddDomains(settings, user);
  if (!isOwner || (ids && roles.some((role) => role !== 'owner'))) {
    throw new ApiError('role_required', { detail: 'Only the owner of a domain can give access to it.' });
  }
  return ids;
}

/** Who gets a domain's news: its owner and its members. Nobody, once it is being deleted. */
export function listPeopleOf(
  db: Sequelize,
  domainId: string,
  transaction?: Transaction,
): Promise<(UserRow & { role: Role })[]> {
  return select(
    db,
    `select ${users.columns}, roles.role
       from ${DOMAIN_ROLES} roles join users on users.id = roles.user_id
      where roles.domain_id = $domainId order by users.id`,
    { domainId },
    transaction,
  );
}
