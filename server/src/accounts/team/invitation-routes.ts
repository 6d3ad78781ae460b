import type { Request } from 'express';
import { UniqueConstraintError, type Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { recordPermissionChange } from '../domains/permission-changes';
import { handle } from '../handler';
import { personActor } from '../users/actor';
import { mailProofGuard } from '../users/limits';
import { members, openInvitations, requireMember, type MemberRow } from '../users/members';
import { findUserByEmail, users, withAccountLocks, type UserRow } from '../users/model';
import { hashPassword } from '../users/passwords';
import { startSignIn } from '../users/sign-ins';
import { changeAccess } from './access-changes';
import { about, deleteMember } from './member-changes';
import { addNames, presentInvitation, presentMembership, type NamedMember } from './present';

function refuseExpired({ clock }: Dependencies, { expiresAt }: MemberRow): void {
  if (expiresAt <= clock.now()) throw new ApiError('invitation_expired');
}

function findByLink(deps: Dependencies, request: Request, token: string): Promise<NamedMember> {
  const guarded = mailProofGuard(deps, request, { token });
  return guarded(async () => {
    const where = { tokenHash: hashToken(token) };
    const [invitation] = await addNames(deps.db, await members(deps.db).findAll({ where, raw: true }));
    if (!invitation) throw new ApiError('invalid_link');
    refuseExpired(deps, invitation);
    return invitation;
  });
}

/** Needs the owner's lock. Accepting twice is the same as accepting once. */
async function accept(deps: Dependencies, id: string, user: UserRow, transaction: Transaction): Promise<void> {
  const { db } = deps;
  const invitation = await requireMember(db, { id, email: user.email }, transaction);
  if (invitation.userId) return;
  refuseExpired(deps, invitation);
  // A hand-over since the invitation may have made them a member on a single domain, which "all" now takes in.
  const theirs = { ownerId: invitation.ownerId, userId: user.id };
  if (!invitation.domainIds) await members(db).destroy({ where: theirs, transaction });
  await members(db).update({ userId: user.id, tokenHash: null }, { where: { id }, transaction });
  const change = { ...about(invitation), action: 'member.joined', after: invitation } as const;
  await recordPermissionChange(deps, personActor(user), change, transaction);
}

/** What an invited person does. */
export const invitationHandlers = [
  handle('listInvitations', async ({ db, clock }, { user, query }) => {
    const theirs = { email: user.email, ...openInvitations(clock.now()) };
    const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      members(db).findAll({ where: { ...after, ...theirs }, ...slice, raw: true }),
    );
    return { ...page, items: (await addNames(db, page.items)).map(presentInvitation) };
  }),

  handle('acceptInvitation', async (deps, { user, params: { id } }) => {
    const { db } = deps;
    const invitation = await requireMember(db, { id, email: user.email });
    await withAccountLocks(db, [invitation.ownerId, user.id], (transaction) =>
      changeAccess(deps, [user.id], transaction, () => accept(deps, id, user, transaction)),
    );
    const [membership] = await addNames(db, [invitation]);
    if (!membership) throw new ApiError('not_found');
    return presentMembership(membership);
  }),

  handle('declineInvitation', async (deps, { actor, user, params: { id } }) => {
    const where = { id, email: user.email, userId: null };
    const { ownerId } = await requireMember(deps.db, where);
    await withAccountLocks(deps.db, [ownerId], async (transaction) => {
      const member = await requireMember(deps.db, where, transaction);
      await deleteMember(deps, actor, { member, action: 'invitation.declined' }, transaction);
    });
  }),

  handle('previewInvitation', async (deps, { body, request }) => {
    const invitation = await findByLink(deps, request, body.token);
    return { ...presentInvitation(invitation), hasAccount: Boolean(await findUserByEmail(deps.db, invitation.email)) };
  }),

  // The link lasts for days, so it never opens an account that exists already.
  handle('joinByInvitation', async (deps, { body: { token, password, locale }, request }) => {
    const { db, clock } = deps;
    const { id, ownerId, email } = await findByLink(deps, request, token);
    const passwordHash = await hashPassword(password);
    return withAccountLocks(db, [ownerId], async (transaction) => {
      const created = await users(db)
        .create({ email, locale, passwordHash, cameByInvitation: true, createdAt: clock.now() }, { transaction })
        .catch((error: unknown) => {
          throw error instanceof UniqueConstraintError ? new ApiError('account_exists') : error;
        });
      await changeAccess(deps, [created.id], transaction, () => accept(deps, id, created.get(), transaction));
      return startSignIn(deps, created.get(), transaction);
    });
  }),
];
