import type { Invitation, Member, Membership } from '@clickweir/contract';
import { keyBy, map } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { select } from '../../core/db/sql';
import type { MemberRow } from '../users/members';

export function presentMember(row: MemberRow, now: Date): Member {
  const { id, email, role, domainIds, userId, expiresAt, createdAt } = row;
  const member = { id, email, role, domainIds, createdAt: createdAt.toISOString() };
  if (userId) return { ...member, status: 'active', expiresAt: null };
  return { ...member, status: expiresAt > now ? 'invited' : 'expired', expiresAt: expiresAt.toISOString() };
}

/** A row with the names that its member is shown. */
export type NamedMember = MemberRow & Pick<Membership, 'ownerEmail' | 'hostnames'>;

export async function addNames(db: Sequelize, rows: MemberRow[]): Promise<NamedMember[]> {
  const found = await select<Pick<Membership, 'id' | 'ownerEmail' | 'hostnames'>>(
    db,
    `select members.id, users.email as "ownerEmail",
            array(select hostname from domains
                   where domains.user_id = owner_id and domains.deleting_since is null
                     and (domain_ids is null or domains.id = any(domain_ids))
                   order by hostname) as hostnames
       from members join users on users.id = owner_id
      where members.id = any($ids::uuid[])`,
    { ids: map(rows, 'id') },
  );
  const namesById = keyBy(found, 'id');
  return rows.flatMap((row) => {
    const names = namesById[row.id];
    return names ? { ...row, ...names } : [];
  });
}

export function presentMembership({ id, ownerEmail, role, domainIds, hostnames }: NamedMember): Membership {
  return { id, ownerEmail, role, allDomains: domainIds === null, hostnames };
}

export function presentInvitation(row: NamedMember): Invitation {
  return { ...presentMembership(row), email: row.email, expiresAt: row.expiresAt.toISOString() };
}
