import { addDays, dayOf } from '@clickweir/contract';
import { Op } from 'sequelize';
import { DOMAIN_ROLES, listDomainsOf } from '../../../accounts/domains/roles';
import { personActor } from '../../../accounts/users/actor';
import { users } from '../../../accounts/users/model';
import { HOUR, shift } from '../../../core/clock';
import { enqueue, scheduledJob, type Job } from '../../../core/jobs/job';
import { DAYS_A_LINK_WORKS, MAILS_PER_BATCH, queueMailings, sendMailing } from '../../mailings/send';
import { writeDigest } from './letter';
import { digests } from './model';

/** The Monday of the last week that is over in every zone, which it is from noon UTC on the Monday after. */
function lastWholeWeek(now: Date): string {
  const farthestWest = shift(now, -12 * HOUR);
  return addDays(dayOf(farthestWest, 'UTC'), -7 - ((farthestWest.getUTCDay() + 6) % 7));
}

export const sendDigest: Job<{ userId: string; week: string }> = {
  name: 'sendDigest',
  // Thousands go out at once, and must not hold up sign-in mail.
  queue: 'bulk',
  maxAttempts: 11,
  async run(deps, { userId, week }) {
    const { db } = deps;
    const digest = await digests(db).findOne({ where: { userId, week, sent: false } });
    const user = await users(db).findOne({ where: { id: userId, weeklyDigest: true, deletingSince: null }, raw: true });
    if (!digest || !user) return;
    const domains = await listDomainsOf(db, personActor(user));
    if (domains.length === 0) return;

    await sendMailing(deps, digest, {
      to: user,
      unsubscribeRoute: 'unsubscribe',
      write: () => writeDigest(deps, user, domains, week),
    });
  },
};

const RECORD_DIGESTS = `
  insert into digests (user_id, week)
  select id, $week::date from users
   where weekly_digest and deleting_since is null
     and exists (select from ${DOMAIN_ROLES} roles join domains on domains.id = roles.domain_id
                  where roles.user_id = users.id and created_at < $weekEnd
                    and (verified or last_log_at is not null))
     and not exists (select from digests where user_id = users.id and week = $week)
   limit ${MAILS_PER_BATCH}
      on conflict do nothing
  returning user_id as "userId", week`;

/** Runs again through Tuesday for a server that was down on Monday. Nobody gets one week twice. */
export const queueDigests: Job = scheduledJob('queueDigests', '7 12-23 * * 1,2', async (deps) => {
  const week = lastWholeWeek(deps.clock.now());
  const isDone = await queueMailings(deps, sendDigest, RECORD_DIGESTS, { week, weekEnd: new Date(addDays(week, 7)) });
  if (!isDone) return enqueue(deps, queueDigests, {}, { key: week });
  await digests(deps.db).destroy({ where: { week: { [Op.lt]: addDays(week, -DAYS_A_LINK_WORKS) } } });
});
