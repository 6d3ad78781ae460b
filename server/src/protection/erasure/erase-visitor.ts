import type { Transaction } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
import { notifications } from '../../accounts/notifications/model';
import { inBatches } from '../../core/db/batches';
import { execute } from '../../core/db/sql';
import type { Parts } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { forgetExclusions } from '../../platforms/meta/exclusions';
import { blocks } from '../blocks/model';
import { queueChanges } from '../rollups/changes';
import { eraseHistory } from '../scoring/history/erase';
import { withClicks } from '../traffic/clicks';
import { deleteSessions } from '../traffic/delete-sessions';
import { sessions, type VisitorRow } from '../traffic/model';

const SESSIONS_PER_BATCH = 1000;

type VisitorKey = Pick<VisitorRow, 'domainId' | 'id'>;

/** The sessions leave the totals too, so that the ledger and the Dashboard still agree. True when more may be left. */
async function eraseSomeSessions(
  parts: Parts,
  { domainId, id }: VisitorKey,
  transaction: Transaction,
): Promise<boolean> {
  const { db } = parts;
  const where = { domainId, visitorId: id };
  const found = await sessions(db).findAll({ where, limit: SESSIONS_PER_BATCH, raw: true, transaction });
  const erased = await withClicks(db, found, transaction);
  await deleteSessions(db, domainId, erased, transaction);
  const changes = erased.map((before) => ({ before, after: null }));
  await queueChanges(parts, changes, transaction);
  return erased.length === SESSIONS_PER_BATCH;
}

export const eraseRemainingSessions: Job<VisitorKey> = {
  name: 'eraseRemainingSessions',
  lane: 'bulk',
  async run(parts, visitor) {
    const isDone = await inBatches(() =>
      parts.db.transaction(async (transaction) => {
        const domain = await lockDomain(parts.db, visitor.domainId, transaction);
        return domain !== null && eraseSomeSessions(parts, visitor, transaction);
      }),
    );
    if (!isDone) await enqueue(parts, eraseRemainingSessions, visitor);
  },
};

export function eraseVisitor(parts: Parts, visitor: VisitorRow): Promise<void> {
  const { db } = parts;
  const { domainId, id } = visitor;
  return db.transaction(async (transaction) => {
    if (!(await lockDomain(db, domainId, transaction))) return;
    await execute(db, 'delete from visitors where domain_id = $domainId and id = $id', { domainId, id }, transaction);
    await eraseHistory(parts, visitor, transaction);
    await forgetExclusions(parts, domainId, [id], transaction);
    await blocks(db).update({ visitorId: null }, { where: { domainId, visitorId: id }, transaction });
    await notifications(db).destroy({ where: { domainId, targetId: id }, transaction });
    if (await eraseSomeSessions(parts, visitor, transaction)) {
      await enqueue(parts, eraseRemainingSessions, { domainId, id }, { transaction });
    }
  });
}
