import { INVITATION_DAYS, MAX_MEMBERS } from '@clickweir/contract';
import { groupBy, intersection, map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { DAY, HOUR, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { RateLimit } from '../../core/http/rate-limit';
import { enqueue } from '../../core/jobs/job';
import { recordPermissionChange } from '../domains/permission-changes';
import { covers, listOwnedDomains, requireOwnDomains } from '../domains/roles';
import { handle } from '../handler';
import type { Actor } from '../users/actor';
import { members, requireMember, type MemberRow } from '../users/members';
import { canonicalEmail, withAccountLock } from '../users/model';
import { changeAccess } from './access-changes';
import { sendInvitationMail } from './invitation-mail';
import { about, deleteMember } from './member-changes';
import { addNames, presentMember } from './present';

const invitationsByOwner = new RateLimit('invitation', 200, DAY);
const invitationsToAddress = new RateLimit('invitation-address', 20, HOUR);

type Wanted = Pick<MemberRow, 'ownerId' | 'email' | 'role' | 'domainIds'>;

/** The address's entries under this owner that have one of the wanted domains. */
async function findOverlapping({ db }: Dependencies, wanted: Wanted, transaction: Transaction): Promise<MemberRow[]> {
  const { ownerId, email, domainIds } = wanted;
  const rows = await members(db).findAll({ where: { ownerId, email }, order: ['createdAt'], raw: true, transaction });
  return rows.filter((row) => !domainIds || !row.domainIds || intersection(domainIds, row.domainIds).length > 0);
}

/** Records a withdrawal in each domain that the replaced invitations had and the new one lacks. */
async function recordReplaced(
  deps: Dependencies,
  actor: Actor,
  replaced: MemberRow[],
  wanted: Wanted,
  transaction: Transaction,
): Promise<void> {
  const ownedIds = map(await listOwnedDomains(deps.db, wanted.ownerId, transaction), 'id');
  for (const invitation of replaced) {
    const domainIds = ownedIds.filter((id) => covers(invitation, id) && !covers(wanted, id));
    const before = { role: invitation.role, domainIds };
    const change = { ...about(invitation), action: 'invitation.withdrawn', before } as const;
    await recordPermissionChange(deps, actor, change, transaction);
  }
}

/** A new invitation takes the place of earlier ones to the same domains. */
async function saveInvitation(
  deps: Dependencies,
  actor: Actor,
  wanted: Wanted,
  transaction: Transaction,
): Promise<MemberRow> {
  const { db, clock } = deps;
  const earlier = await findOverlapping(deps, wanted, transaction);
  if (earlier.some(({ userId }) => userId)) throw new ApiError('duplicate_member');
  await members(db).destroy({ where: { id: map(earlier, 'id') }, transaction });
  await recordReplaced(deps, actor, earlier, wanted, transaction);
  if ((await members(db).count({ where: { ownerId: wanted.ownerId }, transaction })) >= MAX_MEMBERS) {
    throw new ApiError('too_many_members', {
      detail: `An account has at most ${MAX_MEMBERS} members and invitations.`,
    });
  }
  const expiresAt = shift(clock.now(), INVITATION_DAYS * DAY);
  return (
    await members(db).create({ createdAt: clock.now(), ...earlier[0], ...wanted, expiresAt }, { transaction })
  ).get();
}

/** What an owner does with their team. */
export const memberHandlers = [
  handle('listMembers', async ({ db, clock }, { user, query }) => {
    const page = await pageByCreation({ limit: MAX_MEMBERS, ...query }, 'ASC', ({ after, ...slice }) =>
      members(db).findAll({ where: { ...after, ownerId: user.id }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map((row) => presentMember(row, clock.now())) };
  }),

  // Only the mail's job looks for an account with the address, so neither the answer nor its timing can tell.
  handle('inviteMember', async (deps, { actor, user, body }) => {
    const email = canonicalEmail(body.email);
    await invitationsToAddress.spend(deps, `${user.id} ${email}`);
    await invitationsByOwner.spend(deps, user.id);
    return withAccountLock(deps.db, user.id, async (transaction) => {
      const domainIds = await requireOwnDomains(deps, user, body.domainIds, transaction);
      if (email === user.email) throw new ApiError('duplicate_member', { detail: "This is the owner's own address." });
      const wanted = { ownerId: user.id, email, role: body.role, domainIds };
      const invitation = await saveInvitation(deps, actor, wanted, transaction);
      const change = { ...about(invitation), action: 'member.invited', after: invitation } as const;
      await recordPermissionChange(deps, actor, change, transaction);
      const mail = { memberId: invitation.id, locale: body.locale ?? user.locale };
      await enqueue(deps, sendInvitationMail, mail, { key: invitation.id, transaction });
      return presentMember(invitation, deps.clock.now());
    });
  }),

  handle('updateMember', (deps, { actor, user, params, body }) =>
    withAccountLock(deps.db, user.id, async (transaction) => {
      const where = { id: params.id, ownerId: user.id };
      const saved = await requireMember(deps.db, where, transaction);
      const changed = { ...saved, ...body };
      if (body.domainIds !== undefined) {
        changed.domainIds = await requireOwnDomains(deps, user, body.domainIds, transaction);
        const overlapping = await findOverlapping(deps, changed, transaction);
        if (overlapping.some(({ id }) => id !== saved.id)) throw new ApiError('duplicate_member');
      }
      await changeAccess(deps, [saved.userId], transaction, () =>
        members(deps.db).update(changed, { where, transaction }),
      );
      const change = { ...about(saved), action: 'member.changed', before: saved, after: changed } as const;
      await recordPermissionChange(deps, actor, change, transaction);
      return presentMember(changed, deps.clock.now());
    }),
  ),

  handle('removeMember', (deps, { actor, user, params }) =>
    withAccountLock(deps.db, user.id, async (transaction) => {
      const member = await requireMember(deps.db, { id: params.id, ownerId: user.id }, transaction);
      const action = member.userId ? 'member.removed' : 'invitation.withdrawn';
      await deleteMember(deps, actor, { member, action }, transaction);
    }),
  ),

  handle('previewAccountDeletion', async ({ db }, { user }) => {
    const where = { ownerId: user.id, userId: { [Op.ne]: null } };
    const rows = await addNames(db, await members(db).findAll({ where, order: ['email'], raw: true }));
    const people = map(groupBy(rows, 'email'), (theirs, email) => ({
      email,
      hostnames: theirs.flatMap(({ hostnames }) => hostnames).sort(),
    }));
    return { members: people.filter(({ hostnames }) => hostnames.length > 0) };
  }),
];
