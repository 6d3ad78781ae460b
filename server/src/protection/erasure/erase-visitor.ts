import type { Transaction } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
import { notifications } from '../../accounts/notifications/model';
import { inBatches } from '../../core/db/batches';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { blocks } from '../blocks/model';
import { queueChanges } from '../rollups/changes';
import { eraseHistory } from '../scoring/history/erase';
import { withClicks } from '../traffic/clicks';
import { deleteSessions } from '../traffic/delete-sessions';
import { visitorErased } from '../traffic/events';
import { sessions, type VisitorRow } from '../traffic/model';

const SESSIONS_PER_BATCH = 1000;

type VisitorKey = Pick<VisitorRow, 'domainId' | 'id'>;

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
  const changes = erased.map((before) => ({ before, after: null }));
  await queueChanges(deps, changes, transaction);
  return erased.length === SESSIONS_PER_BATCH;
}

export const eraseRemainingSessions: Job<VisitorKey> = {
  name: 'eraseRemainingSessions',
  queue: 'bulk',
  async run(deps, visitor) {
    const isDone = await inBatches(() =>
      deps.db.transaction(async (transaction) => {
        const domain = await lockDomain(deps.db, visitor.domainId, transaction);
        return domain !== null && eraseSomeSessions(deps, visitor, transaction);
      }),
    );
    if (!isDone) await enqueue(deps, eraseRemainingSessions, visitor);
  },
};

export function eraseVisitor(deps: Dependencies, visitor: VisitorRow): Promise<void> {
  const { db } = deps;
  const { domainId, id } = visitor;
  return db.transaction(async (transaction) => {
    if (!(await lockDomain(db, domainId, transaction))) return;
    await execute(db, 'delete from visitors where domain_id = $domainId and id = $id', { domainId, id }, transaction);
    await eraseHistory(deps, visitor, transaction);
    await visitorErased.publish(deps, visitor, transaction);
    await blocks(db).update({ visitorId: null }, { where: { domainId, visitorId: id }, transaction });
    await notifications(db).destroy({ where: { domainId, targetId: id }, transaction });
    if (await eraseSomeSessions(deps, visitor, transaction)) {
      await enqueue(deps, eraseRemainingSessions, { domainId, id }, { transaction });
    }
  });
}
