import type { NotificationKind } from '@clickweir/contract';
import { map } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { DAY, HOUR, shift } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue } from '../../core/jobs/job';
import { domains } from '../domains/model';
import { listPeopleOf } from '../domains/roles';
import { notificationsJoined, notified } from './events';
import { notifications, type NotificationDetails } from './model';
import { sendPush } from './push';

export interface Notice extends Omit<NotificationDetails, 'hostname'> {
  domainId: string;
  kind: NotificationKind;
  targetId: string;
  count?: number;
}

/** Notices of these kinds join the domain's last notification for this long. It becomes unread, without a new push. */
export const GATHERED_FOR: Partial<Record<NotificationKind, number>> = {
  blockAdded: HOUR,
  syncFailed: HOUR,
  removalFailed: HOUR,
  stillExcluded: HOUR,
  suspectPlacement: HOUR,
  placementSyncFailed: HOUR,
  placementStillExcluded: HOUR,
  blocksRotated: DAY,
  listFull: DAY,
};

const FOR_THE_OWNER_ALONE: NotificationKind[] = ['webhookGone', 'webhookFailing', 'serverKeyExposed'];

/** Tells the domain's owner and members, in the app and by push. */
export async function notify(deps: Dependencies, notice: Notice, transaction?: Transaction): Promise<void> {
  const { db, clock } = deps;
  if (!transaction) return db.transaction((own) => notify(deps, notice, own));
  const { domainId, kind, targetId, count = 1, ...details } = notice;

  const gatheredFor = GATHERED_FOR[kind];
  const joined =
    gatheredFor === undefined
      ? []
      : await select<{ id: string }>(
          db,
          `update notifications
          set count = count + $count, target_id = $targetId, details = details || $details::jsonb, read = false
        where domain_id = $domainId and kind = $kind and created_at > $since
    returning id`,
          {
            domainId,
            kind,
            targetId,
            count,
            details: JSON.stringify(details),
            since: shift(clock.now(), -gatheredFor),
          },
          transaction,
        );
  if (joined.length > 0)
    return notificationsJoined.publish(deps, { kind, notificationIds: map(joined, 'id') }, transaction);

  const domain = await domains(db).findOne({ where: { id: domainId, deletingSince: null }, transaction });
  if (!domain) return;
  const facts = { kind, count, details: { ...details, hostname: domain.hostname } };
  const copies = (await listPeopleOf(db, domainId, transaction))
    .filter(({ role }) => role === 'owner' || !FOR_THE_OWNER_ALONE.includes(kind))
    .map(({ id }) => ({ ...facts, userId: id, domainId, targetId, createdAt: clock.now() }));
  const notificationIds = map(await notifications(db).bulkCreate(copies, { transaction }), 'id');
  for (const notificationId of notificationIds) await enqueue(deps, sendPush, { notificationId }, { transaction });
  await notified.publish(deps, { domainId, facts, notificationIds }, transaction);
}
