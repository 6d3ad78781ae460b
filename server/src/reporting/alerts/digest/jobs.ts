import { addDays, dayOf } from '@clickweir/contract';
import { Op } from 'sequelize';
import { users } from '../../../accounts/users/model';
import { HOUR, shift } from '../../../core/clock';
import { inBatches } from '../../../core/db/batches';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue, scheduledJob, type Job } from '../../../core/jobs/job';
import { DAYS_A_LINK_WORKS, sendMailing } from '../../mailings/send';
import { writeDigest } from './letter';
import { digests } from './model';

const USERS_PER_BATCH = 100;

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

    await sendMailing(deps, digest, {
      to: user,
      unsubscribeRoute: 'unsubscribe',
      write: () => writeDigest(deps, user, week),
    });
  },
};

function queueBatch(deps: Dependencies, week: string): Promise<boolean> {
  return deps.db.transaction(async (transaction) => {
    const due = await select<{ userId: string }>(
      deps.db,
      `insert into digests (user_id, week)
       select id, $week::date from users
        where weekly_digest and deleting_since is null
          and exists (select from domains
                       where user_id = users.id and deleting_since is null and created_at < $weekEnd
                         and (verified or last_log_at is not null))
          and not exists (select from digests where user_id = users.id and week = $week)
        limit ${USERS_PER_BATCH}
           on conflict do nothing
       returning user_id as "userId"`,
      { week, weekEnd: new Date(addDays(week, 7)) },
      transaction,
    );
    for (const { userId } of due) await enqueue(deps, sendDigest, { userId, week }, { transaction });
    return due.length === USERS_PER_BATCH;
  });
}

/** Runs again through Tuesday for a server that was down on Monday. Nobody gets one week twice. */
export const queueDigests: Job = scheduledJob('queueDigests', '7 12-23 * * 1,2', async (deps) => {
  const week = lastWholeWeek(deps.clock.now());
  if (!(await inBatches(() => queueBatch(deps, week)))) return enqueue(deps, queueDigests, {}, { key: week });
  await digests(deps.db).destroy({ where: { week: { [Op.lt]: addDays(week, -DAYS_A_LINK_WORKS) } } });
});
