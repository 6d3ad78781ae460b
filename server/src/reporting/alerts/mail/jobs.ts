import type { MailTopic, NotificationKind } from '@clickweir/contract';
import { map, uniq } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { notificationsJoined, notified } from '../../../accounts/notifications/events';
import { users } from '../../../accounts/users/model';
import { DAY, HOUR, MINUTE, SECOND, shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue, scheduledJob, type Job } from '../../../core/jobs/job';
import { DAYS_A_LINK_WORKS, sendMailing } from '../../mailings/send';
import { writeAlertLetter } from './letter';
import { alertMails, mailedAlerts } from './model';
import { isMailedByDefault, isTrouble, TOPIC_OF } from './topics';
import { findWaiting, settle, type WaitingAlert } from './waiting';

/** One cause often strikes many domains, which then share a mail. */
const GATHER_FOR = 10 * SECOND;
/** The pause before a topic's next mail, by how many it has had lately. */
const PAUSES = [0, 0, 15 * MINUTE, HOUR];
const LATELY = 6 * HOUR;
const REPEAT_AFTER = DAY;

/** A trouble that comes and goes is mailed once a day. A connection that expires again was reconnected in between. */
function isTooSoonAgain({ kind, mailedAt }: WaitingAlert, now: Date): boolean {
  const canFlap = kind !== 'connectionExpired' && isTrouble(kind);
  return canFlap && mailedAt !== null && now < shift(mailedAt, REPEAT_AFTER);
}

async function keepDue({ db, clock }: Dependencies, userId: string, waiting: WaitingAlert[]): Promise<WaitingAlert[]> {
  const now = clock.now();
  const where = { userId, sent: true, createdAt: { [Op.gt]: shift(now, -LATELY) } };
  const lately = await alertMails(db).findAll({ where, order: [['createdAt', 'desc']], raw: true });
  const isPaused = (topic: MailTopic): boolean => {
    const mails = lately.filter(({ topics }) => topics.includes(topic));
    return mails[0] !== undefined && now < shift(mails[0].createdAt, PAUSES[mails.length] ?? HOUR);
  };
  return waiting.filter((alert) => !isPaused(alert.topic) && !isTooSoonAgain(alert, now));
}

/** Sends a user's due alerts as one mail. They stay stored until the mail server has taken it. */
export const sendAlertMail: Job<{ userId: string }> = {
  name: 'sendAlertMail',
  queue: 'mail',
  maxAttempts: 7,
  async run(deps, { userId }) {
    const { db, clock } = deps;
    const user = await users(db).findOne({ where: { id: userId, deletingSince: null }, raw: true });
    const due = user ? await keepDue(deps, userId, await findWaiting(deps, user)) : [];
    if (!user || due.length === 0) return;

    const mail = await alertMails(db).create({ userId, topics: uniq(map(due, 'topic')), createdAt: clock.now() });
    await sendMailing(deps, mail, {
      to: user,
      unsubscribeRoute: 'unsubscribeFromAlerts',
      write: () => Promise.resolve(writeAlertLetter(deps, due, user.locale)),
    });
    await settle(db, due, clock.now());
  },
};

const serialOf = (userId: string): string => `alert-mail:${userId}`;

const RECORD_ALERTS = `
  insert into mailed_alerts (user_id, domain_id, kind, subject, notification_id, waiting)
  select user_id, domain_id, kind, coalesce(details ->> 'platform', case when $topic = 'webhooks' then target_id end, ''), id, 1
    from notifications
   where id = any($notificationIds::uuid[])
     and coalesce((select enabled from mail_choices where user_id = notifications.user_id and topic = $topic), $byDefault)
      on conflict (user_id, domain_id, kind, subject)
      do update set notification_id = excluded.notification_id, waiting = mailed_alerts.waiting + 1
  returning user_id as "userId"`;

async function recordAlerts(
  deps: Dependencies,
  kind: NotificationKind,
  notificationIds: string[],
  transaction: Transaction,
): Promise<void> {
  const topic = TOPIC_OF[kind];
  if (!topic) return;
  const bind = { notificationIds, topic, byDefault: isMailedByDefault(topic) };
  const receivers = await select<{ userId: string }>(deps.db, RECORD_ALERTS, bind, transaction);
  const runAt = shift(deps.clock.now(), GATHER_FOR);
  // Without a key: merging jobs would make the transactions of a user's domains wait for each other.
  for (const { userId } of receivers)
    await enqueue(deps, sendAlertMail, { userId }, { transaction, runAt, serial: serialOf(userId) });
}

export const alertMailSubscriptions = [
  notified.subscribe((deps, { facts, notificationIds }, transaction) =>
    recordAlerts(deps, facts.kind, notificationIds, transaction),
  ),
  // A trouble that comes back joins its earlier notification, whose mail may have gone or been dropped by then.
  notificationsJoined.subscribe(async (deps, { kind, notificationIds }, transaction) => {
    if (isTrouble(kind)) await recordAlerts(deps, kind, notificationIds, transaction);
  }),
];

export async function listUsersWaiting({ db }: Dependencies): Promise<string[]> {
  const where = { waiting: { [Op.gt]: 0 } };
  return map(await mailedAlerts(db).findAll({ attributes: ['userId'], where, group: 'userId' }), 'userId');
}

/** Takes up the alerts that had to wait for a pause to end, or for the mail server. */
export const queueAlertMails = scheduledJob('queueAlertMails', '*/5 * * * *', async (deps) => {
  const { db, clock } = deps;
  for (const userId of await listUsersWaiting(deps))
    await enqueue(deps, sendAlertMail, { userId }, { key: userId, serial: serialOf(userId) });
  const olderThan = (days: number): object => ({ createdAt: { [Op.lt]: shift(clock.now(), -days * DAY) } });
  await alertMails(db).destroy({
    where: { [Op.or]: [{ ...olderThan(DAYS_A_LINK_WORKS) }, { ...olderThan(7), sent: false }] },
  });
});
