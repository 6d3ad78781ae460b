import { PUSH_CHANNEL, type PushData } from '@clickweir/contract';
import { DataTypes, Op } from 'sequelize';
import { users } from '../accounts/model';
import { signIns } from '../accounts/sign-ins';
import { DAY, MINUTE, shift } from '../clock';
import { defineModel } from '../db/model';
import type { Job } from '../jobs/job';
import type { Parts } from '../parts';
import { countUnread, notifications } from './model';
import type { PushOutcome } from './push-client';
import { wordNotification } from './texts';

const RECEIPT_READY_AFTER = 15 * MINUTE;
const RECEIPT_KEPT_FOR = DAY;

interface TicketRow {
  id: string;
  notificationId: string;
  tokenHash: string;
  pushToken: string;
  sentAt: Date;
}

const tickets = defineModel<TicketRow>('push_tickets', {
  id: { type: DataTypes.TEXT, primaryKey: true },
  notificationId: DataTypes.UUID,
  tokenHash: DataTypes.TEXT,
  pushToken: DataTypes.TEXT,
  sentAt: DataTypes.DATE,
});

async function heed({ db, log }: Parts, pushToken: string, { status, details }: PushOutcome): Promise<void> {
  if (status === 'ok') return;
  if (details?.error === 'DeviceNotRegistered') await signIns(db).update({ pushToken: null }, { where: { pushToken } });
  else log.warn({ error: details?.error }, 'a push was refused');
}

export const sendPush: Job<{ notificationId: string }> = {
  name: 'sendPush',
  lane: 'push',
  maxAttempts: 8,
  async run(parts, { notificationId }) {
    const { db, clock } = parts;
    const notification = await notifications(db).findByPk(notificationId);
    const user = notification && (await users(db).findByPk(notification.userId));
    if (!notification || notification.read || !user?.pushEnabled) return;

    const { kind, domainId, targetId, details } = notification;
    const data: PushData = { notificationId, kind, domainId, targetId, day: details.day };
    const content = { ...wordNotification(notification, user.locale), badge: await countUnread(db, user.id), data };
    // A repeated run leaves out the phones that an earlier one reached.
    const reached = (await tickets(db).findAll({ where: { notificationId } })).map(({ tokenHash }) => tokenHash);
    const phones = await signIns(db).findAll({ where: { userId: user.id, expiresAt: { [Op.gt]: clock.now() } } });

    for (const { tokenHash, pushToken } of phones) {
      if (!pushToken || reached.includes(tokenHash)) continue;
      const delivery = { to: pushToken, sound: 'default', priority: 'high', channelId: PUSH_CHANNEL } as const;
      const ticket = await parts.push.send({ ...content, ...delivery });
      if (ticket.details?.error === 'MessageRateExceeded') throw new Error('The push service asked to slow down.');
      await heed(parts, pushToken, ticket);
      if (ticket.id)
        await tickets(db).create({ id: ticket.id, notificationId, tokenHash, pushToken, sentAt: clock.now() });
    }
  },
};

/** A ticket says only that Expo queued the push. Whether the phone still has the app comes later, in a receipt. */
export const checkPushReceipts: Job = {
  name: 'checkPushReceipts',
  lane: 'bulk',
  cron: '*/15 * * * *',
  async run(parts) {
    const { db, clock } = parts;
    const sentBefore = (age: number): object => ({ sentAt: { [Op.lte]: shift(clock.now(), -age) } });
    await tickets(db).destroy({ where: { ...sentBefore(RECEIPT_KEPT_FOR) } });
    const due = await tickets(db).findAll({ where: { ...sentBefore(RECEIPT_READY_AFTER) }, raw: true });
    const receipts = await parts.push.receipts(due.map(({ id }) => id));
    for (const { id, pushToken } of due) {
      const receipt = receipts[id];
      if (receipt) await heed(parts, pushToken, receipt);
    }
    await tickets(db).destroy({ where: { id: Object.keys(receipts) } });
  },
};
