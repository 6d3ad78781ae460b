import { DAY, shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import { scheduledJob } from '../../core/jobs/job';

// Longer than a phone is likely to stay offline with an action whose answer it never saw.
const ANSWERS_KEPT_FOR = 14 * DAY;

/** Deletes the small records that have had their time. */
export const housekeeping = scheduledJob('housekeeping', '7,22,37,52 * * * *', async ({ db, clock, settings }) => {
  const now = clock.now();
  const expired: [table: string, column: string, before: Date | number][] = [
    ['sign_ins', 'expires_at', now],
    ['mail_challenges', 'expires_at', now],
    ['rate_limits', 'expire', now.getTime()],
    ['idempotency_keys', 'created_at', shift(now, -ANSWERS_KEPT_FOR)],
    ['notifications', 'created_at', shift(now, -settings.RETENTION_DAYS * DAY)],
  ];
  for (const [table, column, before] of expired) {
    await execute(db, `delete from ${table} where ${column} < $before`, { before });
  }
  // graphile-worker keeps jobs that have used up their tries for ever. Each failure is in the log already.
  await select(
    db,
    `select id from graphile_worker.complete_jobs(
         array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`,
  );
});
