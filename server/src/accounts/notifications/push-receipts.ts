import { map } from 'lodash-es';
import { Op } from 'sequelize';
import { DAY, MINUTE, shift } from '../../core/clock';
import { enqueue, scheduledJob } from '../../core/jobs/job';
import { sendPush } from './push';
import { pushClientOf } from './push-client';
import { isThrottled, recordRefusal, refusals, tickets } from './push-records';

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
