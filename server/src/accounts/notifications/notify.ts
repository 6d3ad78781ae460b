import type { NotificationKind } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { DAY, HOUR, shift } from '../../core/clock';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue } from '../../core/jobs/job';
import { domains } from '../domains/model';
import { listPeopleOf } from '../domains/roles';
import { notifications, type NotificationDetails } from './model';
import { sendPush } from './push';

export interface Notice extends Omit<NotificationDetails, 'hostname'> {
  domainId: string;
  kind: NotificationKind;
  targetId: string;
  count?: number;
}

/** Notices of these kinds join the domain's last notification for this long. It becomes unread, without a new push. */
const GATHERED_FOR: Partial<Record<NotificationKind, number>> = {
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

/** Tells the domain's owner and members, in the app and by push. */
export async function notify(deps: Dependencies, notice: Notice, transaction?: Transaction): Promise<void> {
  const { db, clock } = deps;
  if (!transaction) return db.transaction((own) => notify(deps, notice, own));
  const { domainId, kind, targetId, count = 1, ...details } = notice;

  const gatheredFor = GATHERED_FOR[kind];
  const joined =
    gatheredFor &&
    (await execute(
      db,
      `update notifications
          set count = count + $count, target_id = $targetId, details = details || $details::jsonb, read = false
        where domain_id = $domainId and kind = $kind and created_at > $since`,
      { domainId, kind, targetId, count, details: JSON.stringify(details), since: shift(clock.now(), -gatheredFor) },
      transaction,
    ));
  if (joined) return;

  const domain = await domains(db).findOne({ where: { id: domainId, deletingSince: null }, transaction });
  if (!domain) return;
  const { hostname } = domain;
  const content = { domainId, kind, targetId, count, details: { ...details, hostname }, createdAt: clock.now() };
  const copies = (await listPeopleOf(db, domainId, transaction)).map(({ id }) => ({ ...content, userId: id }));
  for (const { id } of await notifications(db).bulkCreate(copies, { transaction })) {
    await enqueue(deps, sendPush, { notificationId: id }, { transaction });
  }
}
