import { pageByCreation } from '../../core/http/paging';
import { handle } from '../handler';
import { members, requireMember } from '../users/members';
import { withAccountLocks } from '../users/model';
import { deleteMember } from './member-changes';
import { addNames, presentMembership } from './present';

/** What a member does. */
export const membershipHandlers = [
  handle('listMemberships', async ({ db }, { user, query }) => {
    const page = await pageByCreation(query, 'ASC', ({ after, ...slice }) =>
      members(db).findAll({ where: { ...after, userId: user.id }, ...slice, raw: true }),
    );
    return { ...page, items: (await addNames(db, page.items)).map(presentMembership) };
  }),

  handle('leaveMembership', async (deps, { actor, user, params }) => {
    const where = { id: params.id, userId: user.id };
    const { ownerId } = await requireMember(deps.db, where);
    await withAccountLocks(deps.db, [ownerId], async (transaction) => {
      const member = await requireMember(deps.db, where, transaction);
      await deleteMember(deps, actor, { member, action: 'member.left' }, transaction);
    });
  }),
];
