import { map } from 'lodash-es';
import { Op, type Sequelize, type Transaction } from 'sequelize';
import { NIL } from 'uuid';
import { eraseFromActivity } from '../../accounts/activity/forget';
import { recordActivity } from '../../accounts/activity/record';
import { withDomainLock } from '../../accounts/domains/model';
import { notifications } from '../../accounts/notifications/model';
import type { Actor } from '../../accounts/users/actor';
import { HOUR, shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { blocks } from '../blocks/model';
import { queueChanges } from '../rollups/changes';
import { lineOf } from '../scoring/address';
import { withClicks } from '../traffic/clicks';
import { deleteSessions } from '../traffic/delete-sessions';
import { visitorErased } from '../traffic/events';
import { FORWARDING_PREFIX } from '../traffic/ids';
import { sessions, views, visitors, type VisitorRow } from '../traffic/model';
import { deleteUnusedPlaces } from '../traffic/places';
import { eraseClickRecords } from './click-records';
import { eraseFromSharedRecords } from './shared-records';

const SESSIONS_PER_BATCH = 1000;
const LAST_FORWARDING_ID = `${FORWARDING_PREFIX}ffff-ffffffffffff`;

type VisitorKey = Pick<VisitorRow, 'domainId' | 'id'>;

/** A forwarding view's id is a fingerprint. A page view's is random, and stays so that its late hits are dropped. */
async function eraseViews(
  db: Sequelize,
  domainId: string,
  sessionId: string[],
  transaction: Transaction,
): Promise<void> {
  const where = { domainId, sessionId };
  await views(db).destroy({ where: { ...where, id: { [Op.lte]: LAST_FORWARDING_ID } }, transaction });
  await views(db).update({ sessionId: NIL, seconds: null, interactions: null }, { where, transaction });
}

/** The sessions leave the totals too, so that the ledger and the Dashboard still agree. True when more may be left. */
async function eraseSomeSessions(
  deps: Dependencies,
  { domainId, id }: VisitorKey,
  transaction: Transaction,
): Promise<boolean> {
  const { db } = deps;
  const where = { domainId, visitorId: id };
  const found = await sessions(db).findAll({ where, limit: SESSIONS_PER_BATCH, raw: true, transaction });
  const erased = await withClicks(db, found, transaction);
  await deleteSessions(db, domainId, erased, transaction);
  await eraseViews(db, domainId, map(erased, 'id'), transaction);
  await eraseClickRecords(db, domainId, erased, transaction);
  const changes = erased.map((before) => ({ before, after: null }));
  await queueChanges(deps, changes, transaction);
  return erased.length === SESSIONS_PER_BATCH;
}

export const eraseRemainingSessions: Job<VisitorKey> = {
  name: 'eraseRemainingSessions',
  queue: 'bulk',
  async run(deps, visitor) {
    const erase = (transaction: Transaction): Promise<boolean> => eraseSomeSessions(deps, visitor, transaction);
    const isDone = await inBatches(() => withDomainLock(deps.db, visitor.domainId, erase));
    if (!isDone) await enqueue(deps, eraseRemainingSessions, visitor);
  },
};

/** A notification may gather an hour's blocks, or tell of a shared one. It then passes to another of its offenders. */
async function eraseFromNotifications(
  db: Sequelize,
  { domainId, id }: VisitorKey,
  transaction: Transaction,
): Promise<void> {
  for (const notification of await notifications(db).findAll({ where: { domainId, targetId: id }, transaction })) {
    const { count, details, createdAt } = notification;
    const itsBlocks = count > 1 ? { createdAt: { [Op.lt]: shift(createdAt, HOUR) } } : { value: details.value ?? '' };
    const where = { domainId, visitorId: { [Op.ne]: null }, ...itsBlocks };
    const { visitorId, value } =
      (await blocks(db).findOne({ where, order: [['createdAt', 'desc']], transaction })) ?? {};
    const rest = { count: Math.max(1, count - 1), details: { ...details, value } };
    if (visitorId) await notification.update({ targetId: visitorId, ...rest }, { transaction });
    else await notification.destroy({ transaction });
  }
}

export async function eraseVisitor(deps: Dependencies, actor: Actor, visitor: VisitorRow): Promise<void> {
  const { db } = deps;
  const { domainId, id } = visitor;
  await withDomainLock(db, domainId, async (transaction) => {
    if ((await visitors(db).destroy({ where: { domainId, id }, transaction })) === 0) return;
    await deleteUnusedPlaces(db, domainId, [visitor], transaction);
    await eraseFromSharedRecords(db, visitor, transaction);
    await eraseFromNotifications(db, visitor, transaction);
    const identifiers = [id, visitor.ip, lineOf(visitor.ip), visitor.deviceFingerprint];
    await eraseFromActivity(db, { domainId, value: identifiers }, transaction);
    await recordActivity(deps, actor, { domainId, action: 'visitor.erased' }, transaction);
    await visitorErased.publish(deps, { domainId, id, identifiers }, transaction);
    if (await eraseSomeSessions(deps, visitor, transaction)) {
      await enqueue(deps, eraseRemainingSessions, { domainId, id }, { transaction });
    }
  });
}
