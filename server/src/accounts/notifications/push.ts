import { PUSH_CHANNEL } from '@clickweir/contract';
import { find, map } from 'lodash-es';
import { Op } from 'sequelize';
import { DAY, MINUTE, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, scheduledJob, type Job } from '../../core/jobs/job';
import { listPeopleOf } from '../domains/roles';
import { signIns } from '../users/sign-ins';
import { countUnread, notifications, pushDataOf } from './model';
import { pushClientOf, PushUnavailable, type PushMessage } from './push-client';
import { isThrottled, recordRefusal, refusals, tickets, type Phone } from './push-records';
import { wordNotification } from './texts';

type PushContent = Pick<PushMessage, 'title' | 'body' | 'badge' | 'data'>;

/** Throws `PushUnavailable` when a later try may work. */
export async function pushTo(deps: Dependencies, phone: Phone, content: PushContent): Promise<void> {
  const delivery = { to: phone.pushToken, sound: 'default', priority: 'high', channelId: PUSH_CHANNEL } as const;
  const ticket = await pushClientOf(deps).send({ ...content, ...delivery });
  if (isThrottled(ticket)) throw new PushUnavailable('The push service answered MessageRateExceeded.');
  if (ticket.status !== 'ok' || !ticket.id) return recordRefusal(deps, phone, ticket);
  const notificationId = content.data?.notificationId ?? null;
  await tickets(deps.db).create({ ...phone, id: ticket.id, notificationId, sentAt: deps.clock.now() });
}

/** Goes to all the user's phones, or to the one sign-in that `tokenHash` names. */
export const sendPush: Job<{ notificationId: string; tokenHash?: string }> = {
  name: 'sendPush',
  queue: 'push',
  maxAttempts: 8,
  async run(deps, { notificationId, ...oneSignIn }) {
    const { db, clock } = deps;
    const notification = await notifications(db).findByPk(notificationId);
    const user = notification && find(await listPeopleOf(db, notification.domainId), { id: notification.userId });
    if (!notification || notification.read || !user?.pushEnabled) return;

    // A repeated run leaves out the phones that an earlier one reached.
    const reached = map(await tickets(db).findAll({ where: { notificationId } }), 'tokenHash');
    const where = { ...oneSignIn, userId: user.id, expiresAt: { [Op.gt]: clock.now() } };
    const phones = (await signIns(db).findAll({ where })).flatMap(({ tokenHash, pushToken }) =>
      pushToken && !reached.includes(tokenHash) ? { tokenHash, pushToken } : [],
    );
    if (phones.length === 0) return;

    const data = pushDataOf(notification);
    const content = { ...wordNotification(notification, user.locale), badge: await countUnread(db, user.id), data };
    for (const phone of phones) await pushTo(deps, phone, content);
  },
};

const RECEIPT_READY_AFTER = 15 * MINUTE;
const RECEIPT_KEPT_FOR = DAY;

/** A ticket says only that Expo queued the push. Whether Apple or Google took it comes later, in a receipt. */
export const checkPushReceipts = scheduledJob('checkPushReceipts', '*/15 * * * *', async (deps) => {
  const { db, clock } = deps;
  const sentBefore = (age: number): object => ({ sentAt: { [Op.lte]: shift(clock.now(), -age) } });
  await tickets(db).destroy({ where: { ...sentBefore(RECEIPT_KEPT_FOR) } });
  const due = await tickets(db).findAll({
    // Someone is waiting for the outcome of a test push.
    where: { [Op.or]: [{ ...sentBefore(RECEIPT_READY_AFTER) }, { notificationId: null }] },
    order: ['sentAt'],
    raw: true,
  });
  const receipts = await pushClientOf(deps).receipts(map(due, 'id'));

  for (const ticket of due) {
    const { id, notificationId, tokenHash } = ticket;
    const receipt = receipts[id];
    if (!receipt) continue;
    await tickets(db).destroy({ where: { id } });
    if (receipt.status === 'ok') await refusals(db).destroy({ where: { tokenHash } });
    else if (isThrottled(receipt) && notificationId) await enqueue(deps, sendPush, { notificationId, tokenHash });
    else await recordRefusal(deps, ticket, receipt);
  }
});
