import { PUSH_CHANNEL, type PushData } from '@clickweir/contract';
import { map } from 'lodash-es';
import { Op } from 'sequelize';
import type { Parts } from '../../core/dependencies';
import type { Job } from '../../core/jobs/job';
import { users } from '../users/model';
import { signIns } from '../users/sign-ins';
import { countUnread, notifications } from './model';
import { PushUnavailable, type PushMessage } from './push-client';
import { isThrottled, recordRefusal, tickets, type Phone } from './push-records';
import { wordNotification } from './texts';

type PushContent = Pick<PushMessage, 'title' | 'body' | 'badge' | 'data'>;

/** Throws `PushUnavailable` when a later try may work. */
export async function pushTo(parts: Parts, phone: Phone, content: PushContent): Promise<void> {
  const delivery = { to: phone.pushToken, sound: 'default', priority: 'high', channelId: PUSH_CHANNEL } as const;
  const ticket = await parts.push.send({ ...content, ...delivery });
  if (isThrottled(ticket)) throw new PushUnavailable('The push service answered MessageRateExceeded.');
  if (ticket.status !== 'ok' || !ticket.id) return recordRefusal(parts, phone, ticket);
  const notificationId = content.data?.notificationId ?? null;
  await tickets(parts.db).create({ ...phone, id: ticket.id, notificationId, sentAt: parts.clock.now() });
}

/** Goes to all the user's phones, or to the one sign-in that `tokenHash` names. */
export const sendPush: Job<{ notificationId: string; tokenHash?: string }> = {
  name: 'sendPush',
  lane: 'push',
  maxAttempts: 8,
  async run(parts, { notificationId, ...oneSignIn }) {
    const { db, clock } = parts;
    const notification = await notifications(db).findByPk(notificationId);
    const user = notification && (await users(db).findByPk(notification.userId));
    if (!notification || notification.read || !user?.pushEnabled) return;

    const { kind, domainId, targetId, details } = notification;
    const data: PushData = { notificationId, kind, domainId, targetId, day: details.day };
    const content = { ...wordNotification(notification, user.locale), badge: await countUnread(db, user.id), data };
    // A repeated run leaves out the phones that an earlier one reached.
    const reached = map(await tickets(db).findAll({ where: { notificationId } }), 'tokenHash');
    const where = { ...oneSignIn, userId: user.id, expiresAt: { [Op.gt]: clock.now() } };
    for (const { tokenHash, pushToken } of await signIns(db).findAll({ where })) {
      if (pushToken && !reached.includes(tokenHash)) await pushTo(parts, { tokenHash, pushToken }, content);
    }
  },
};
