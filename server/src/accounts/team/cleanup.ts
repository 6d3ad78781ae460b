import { col, fn, Op, type Transaction } from 'sequelize';
import { DAY, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { scheduledJob } from '../../core/jobs/job';
import { domainDeleted } from '../domains/deletion';
import { accessLost } from '../domains/events';
import type { DomainRow } from '../domains/model';
import { apiKeys } from '../keys/model';
import { notifications } from '../notifications/model';
import { personActor } from '../users/actor';
import { accountClosed } from '../users/deletion';
import { members } from '../users/members';
import { deleteMember } from './member-changes';

/** So long the owner can see that an invitation has expired, and send it again. */
const EXPIRED_KEPT_FOR = 30 * DAY;

/** Takes a domain out of its owner's choices for members and keys. A member who had no other is one no longer. */
export async function dropFromChoices(
  { db }: Dependencies,
  { id, userId: ownerId }: Pick<DomainRow, 'id' | 'userId'>,
  transaction: Transaction,
): Promise<void> {
  const withoutIt = { domainIds: fn('array_remove', col('domain_ids'), id) };
  const where = { ownerId, domainIds: { [Op.contains]: [id] } };
  await apiKeys(db).update(withoutIt, { where, transaction });
  await members(db).update(withoutIt, { where, transaction });
  await members(db).destroy({ where: { ownerId, domainIds: { [Op.eq]: [] } }, transaction });
}

export const dropDeletedDomain = domainDeleted.subscribe(dropFromChoices);

export const deleteLostNotifications = accessLost.subscribe(({ db }, { userId, domainIds }, transaction) =>
  notifications(db).destroy({ where: { userId, domainId: domainIds }, transaction }),
);

export const endTeamOfClosedAccount = accountClosed.subscribe(async (deps, user, transaction) => {
  for (const member of await members(deps.db).findAll({ where: { userId: user.id }, raw: true, transaction })) {
    await deleteMember(deps, personActor(user), { member, action: 'member.left' }, transaction);
  }
  // Without `accessLost`: the domains go too, and need their members' consents until the ad platforms are cleared.
  await members(deps.db).destroy({ where: { ownerId: user.id }, transaction });
});

export const deleteOldInvitations = scheduledJob('deleteOldInvitations', '41 3 * * *', async ({ db, clock }) => {
  await members(db).destroy({ where: { userId: null, expiresAt: { [Op.lt]: shift(clock.now(), -EXPIRED_KEPT_FOR) } } });
});
